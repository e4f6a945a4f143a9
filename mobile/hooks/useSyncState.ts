import { useStore } from "zustand";
import { isJobWhole, type SyncState } from "@/services/sync/syncState";
import { useWorkspace } from "./useWorkspace";

export const useSyncState = <Value>(select: (state: SyncState) => Value) => useStore(useWorkspace().sync.state, select);

/** Whether some of the job may have yet to reach this phone. */
export const useIsArriving = (jobId: string) => useSyncState((state) => !isJobWhole(state, jobId));
