import type { JobLog } from "@restoration/core/records/jobLog";
import { createContext, use } from "react";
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

/** Tells a job that is still loading from one that is gone. */
export function useJobLogState(jobId: string) {
  const { view: log, loaded } = useLiveRecords(sharedLog(useWorkspace().records, jobId));
  return { log, gone: loaded && !log };
}

/** All screens share one copy of a job, so a screen opened over Job Detail has it at once. */
export const useJobLog = (jobId: string): JobLog | undefined => useJobLogState(jobId).log;

export const OpenJobContext = createContext<JobLog | null>(null);

/** The job whose tab this is. */
export function useOpenJob(): JobLog {
  const log = use(OpenJobContext);
  if (!log) throw new Error("useOpenJob is only for the tabs of Job Detail");
  return log;
}
