import { useIsFocused } from "@react-navigation/native";
import { hourMs } from "@restoration/core/drying/calendar";
import { dryingProgress } from "@restoration/core/drying/progress";
import { jobIdOf } from "@restoration/core/records/entities";
import type { Job } from "@restoration/core/records/job";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { readProgressSources } from "@/services/drying/progressSources";
import { useWorkspace } from "./useWorkspace";

/** For a row of the jobs list. While the list is covered, a change is only noted, and read on return. */
export function useJobProgress(job: Job) {
  const { database, records, clock } = useWorkspace();
  const client = useQueryClient();
  const { data } = useQuery({
    queryKey: ["jobProgress", job.id, job.status],
    queryFn: async () => {
      const sources = await database.read((db) => readProgressSources(db, job));
      return sources && dryingProgress(sources, clock.now());
    },
    enabled: useIsFocused(),
    // Changes are heard only while the row exists; apart from them, only the day moves on.
    gcTime: 0,
    staleTime: hourMs,
    refetchInterval: hourMs,
    throwOnError: true,
  });

  useEffect(
    () =>
      records.subscribe((changed) => {
        if (!changed.some((record) => jobIdOf(record) === job.id)) return;
        void client.invalidateQueries({ queryKey: ["jobProgress", job.id] });
      }),
    [records, client, job.id],
  );
  return data;
}
