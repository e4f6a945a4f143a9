import type { JobLog } from "@restoration/core/records/jobLog";
import { createContext, use, useState } from "react";
import type { LiveRecords } from "@/services/jobs/LiveRecords";
import { liveJobLog } from "@/services/jobs/liveViews";
import type { RecordStore } from "@/services/records/RecordStore";
import { useLiveRecords } from "./useLiveRecords";
import { useWorkspace } from "./useWorkspace";

const logsByStore = new WeakMap<RecordStore, Map<string, LiveRecords<JobLog>>>();

function sharedLog(records: RecordStore, jobId: string) {
  const logs = logsByStore.get(records) ?? new Map<string, LiveRecords<JobLog>>();
  const log = logs.get(jobId) ?? liveJobLog(records, jobId);
  logsByStore.set(records, logs.set(jobId, log));
  return log;
}

/** Tells a job that is still loading from one that is gone. All screens share one copy, so a second has it at once. */
export function useJobLogState(jobId: string) {
  const { view: log, loaded } = useLiveRecords(sharedLog(useWorkspace().records, jobId));
  return { log, gone: loaded && !log };
}

/** For a screen with forms on it: a job that is gone stays as it was last seen, so that they stay too. */
export function useHeldJobLog(jobId: string) {
  const { log, gone } = useJobLogState(jobId);
  const [held, setHeld] = useState(log);
  if (log && log !== held) setHeld(log);
  return { log: log ?? (held?.job.id === jobId ? held : undefined), gone };
}

export const useJobLog = (jobId: string): JobLog | undefined => useHeldJobLog(jobId).log;

export const OpenJobContext = createContext<JobLog | null>(null);

/** The job whose tab this is. */
export function useOpenJob(): JobLog {
  const log = use(OpenJobContext);
  if (!log) throw new Error("useOpenJob is only for the tabs of Job Detail");
  return log;
}
