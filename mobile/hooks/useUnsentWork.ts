import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { readUnsentWork } from "@/services/sync/unsentWork";
import { useCompany } from "./useCompany";
import { useWorkspace } from "./useWorkspace";

const everyQuery = { queryKey: ["unsentWork"] };

/** The queue in words, read again whenever it is counted again. */
export function useUnsentWork() {
  const { database, identity, sync } = useWorkspace();
  const { tempUnit, lengthUnit } = useCompany();
  const client = useQueryClient();

  useEffect(
    () =>
      sync.state.subscribe((state, before) => {
        if (state.byJob === before.byJob) return;
        void client.cancelQueries(everyQuery).then(() => client.invalidateQueries(everyQuery));
      }),
    [sync, client],
  );

  return useQuery({
    queryKey: [...everyQuery.queryKey, tempUnit, lengthUnit],
    queryFn: () => database.read((db) => readUnsentWork(db, identity, { tempUnit, lengthUnit })),
    gcTime: 0,
    throwOnError: true,
  }).data;
}
