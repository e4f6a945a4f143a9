import { useSyncState } from "./useSyncState";

/** What the server does not have yet: of one job, or of the whole company. */
export function useUnsent(jobId?: string) {
  const waiting = useSyncState((state) => (jobId ? state.byJob[jobId] : state)?.pendingCount ?? 0);
  const rejected = useSyncState((state) => (jobId ? state.byJob[jobId] : state)?.rejectedCount ?? 0);
  return { waiting, rejected };
}

export function useUnsentCount() {
  const { waiting, rejected } = useUnsent();
  return waiting + rejected;
}
