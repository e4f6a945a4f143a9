import { useSyncExternalStore } from "react";
import type { LiveRecords } from "@/services/jobs/LiveRecords";

/** A failed read goes to the error boundary, whose way back reads again. */
export function useLiveRecords<View>(live: LiveRecords<View>) {
  const snapshot = useSyncExternalStore(live.subscribe, live.getSnapshot);
  if (snapshot.failure) throw snapshot.failure;
  return snapshot;
}
