import { useStore } from "zustand";
import { countWaiting } from "@/services/sync/countUnsent";
import type { QueueCounts } from "@/services/sync/queueCounts";
import { useSyncState } from "./useSyncState";
import { useWorkspace } from "./useWorkspace";

const useQueueCount = (kind: keyof QueueCounts, jobId: string | undefined) =>
  useSyncState((state) => (jobId ? state.byJob[jobId] : state)?.[kind] ?? 0);

/** What the server does not have yet: of one job, or of the whole company. */
export function useUnsent(jobId?: string) {
  const changes = useQueueCount("pendingCount", jobId);
  const newPhotos = useQueueCount("pendingPhotos", jobId);
  const rejected = useQueueCount("rejectedCount", jobId);
  const files = useStore(useWorkspace().uploads.state, ({ unsent }) =>
    jobId ? unsent.filter((file) => file.jobId === jobId).length : unsent.length,
  );
  return { waiting: countWaiting(changes, newPhotos, files), rejected };
}

export function useUnsentCount() {
  const { waiting, rejected } = useUnsent();
  return waiting + rejected;
}
