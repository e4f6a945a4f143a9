import { useStore } from "zustand";
import type { SyncState } from "@/services/sync/syncState";
import { useWorkspace } from "./useWorkspace";

export const useSyncState = <Value>(select: (state: SyncState) => Value) => useStore(useWorkspace().sync.state, select);
