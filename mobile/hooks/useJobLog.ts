import type { JobLog } from "@restoration/core/records/jobLog";
import { createContext, use } from "react";
import { jobLogQuery } from "@/services/live/queries";
import { useLastKnown, useLiveQuery } from "./useLiveQuery";

/** Tells a job that is still loading from one that is gone. */
export function useJobLogState(jobId: string) {
  const answer = useLiveQuery(jobLogQuery(jobId));
  return { log: answer?.view, gone: answer !== undefined && !answer.view };
}

/** For a screen with forms on it: a job that is gone stays as it was last seen, so that they stay too. */
export function useHeldJobLog(jobId: string) {
  const { log, gone } = useJobLogState(jobId);
  const held = useLastKnown(log);
  return { log: held?.job.id === jobId ? held : undefined, gone };
}

export const useJobLog = (jobId: string): JobLog | undefined => useHeldJobLog(jobId).log;

export const OpenJobContext = createContext<JobLog | null>(null);

/** The job whose tab this is. */
export function useOpenJob(): JobLog {
  const log = use(OpenJobContext);
  if (!log) throw new Error("useOpenJob is only for the tabs of Job Detail");
  return log;
}
