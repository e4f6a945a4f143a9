import { useQuery } from "@tanstack/react-query";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { visitUnderWay } from "@/services/drying/visitMemory";
import { openVisit, type VisitRun } from "@/services/drying/visitRun";
import { useCompany } from "./useCompany";
import { useIsDrawn } from "./useIsDrawn";
import { useNow } from "./useNow";
import { useWorkspace } from "./useWorkspace";

/** Starts or resumes the job's visit, and keeps it in step with the log. */
export function useVisit(log: JobLog, pastId: string | undefined) {
  const workspace = useWorkspace();
  const company = useCompany();
  const [first] = useState({ log, company });
  const [{ visit, failure }, setOpened] = useState<{ visit?: VisitRun; failure?: unknown }>({});

  useEffect(() => {
    const opening = openVisit(workspace, first, pastId).then(
      (opened) => {
        setOpened({ visit: opened });
        return opened;
      },
      (error: unknown) => setOpened({ failure: error }),
    );
    return () => void opening.then((opened) => opened?.close()).catch(workspace.reportError);
  }, [workspace, first, pastId]);
  useEffect(() => visit?.follow({ log, company }), [visit, log, company]);
  // Timers stand still while the app is suspended, so waking it checks too.
  const now = useNow();
  useEffect(() => void visit?.restartIfOver(), [visit, now]);
  useEffect(() => {
    const waking = AppState.addEventListener("change", () => visit?.restartIfOver());
    return () => waking.remove();
  }, [visit]);

  if (failure) throw failure;
  return visit;
}

/** Read again each time that the screen comes back into view. */
export function useVisitLabel({ job, visits }: JobLog) {
  const { database, clock } = useWorkspace();
  const [isFocused, isDrawn] = [useIsFocused(), useIsDrawn()];
  const { data: underWay } = useQuery({
    queryKey: ["visitUnderWay", job.id],
    queryFn: async () => {
      const visit = await database.read((db) => visitUnderWay(db, { job, visits }, clock.now()));
      return Object.keys(visit?.recordIds ?? {}).length > 0;
    },
    enabled: isFocused && isDrawn,
    staleTime: 0,
    gcTime: 0,
  });
  return underWay ? "Resume visit" : "Start visit";
}
