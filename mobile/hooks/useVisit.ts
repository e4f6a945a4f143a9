import { useQuery } from "@tanstack/react-query";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { visitUnderWay } from "@/services/drying/visitMemory";
import { openVisit, type VisitRun } from "@/services/drying/visitRun";
import { useCompany } from "./useCompany";
import { useWorkspace } from "./useWorkspace";

/** Starts or resumes the job's visit, and keeps it in step with the log. */
export function useVisit(log: JobLog) {
  const workspace = useWorkspace();
  const company = useCompany();
  const [first] = useState({ log, company });
  const [{ visit, failure }, setOpened] = useState<{ visit?: VisitRun; failure?: unknown }>({});

  useEffect(() => {
    const opening = openVisit(workspace, first).then(
      (opened) => {
        setOpened({ visit: opened });
        return opened;
      },
      (error: unknown) => setOpened({ failure: error }),
    );
    return () => void opening.then((opened) => opened?.close()).catch(workspace.reportError);
  }, [workspace, first]);
  useEffect(() => visit?.follow({ log, company }), [visit, log, company]);

  if (failure) throw failure;
  return visit;
}

/** Read again each time that the screen comes back into view. */
export function useVisitLabel({ job }: JobLog) {
  const { database, clock } = useWorkspace();
  const { data: underWay } = useQuery({
    queryKey: ["visitUnderWay", job.id],
    queryFn: async () => {
      const visit = await database.read((db) => visitUnderWay(db, job, clock.now()));
      return Object.keys(visit?.recordIds ?? {}).length > 0;
    },
    enabled: useIsFocused(),
    staleTime: 0,
    gcTime: 0,
  });
  return underWay ? "Resume visit" : "Start visit";
}
