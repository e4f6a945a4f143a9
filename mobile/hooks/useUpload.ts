import { useStore } from "zustand";
import { useWorkspace } from "./useWorkspace";

/** Where one file stands in this phone's queue. Nothing once it is sent, or if it is not this phone's to send. */
export function useUpload(id: string) {
  const { state } = useWorkspace().uploads;
  const upload = useStore(state, ({ unsent }) => unsent.find((candidate) => candidate.id === id));
  const progress = useStore(state, ({ progress }) => progress[id] ?? 0);
  return upload && { ...upload, progress };
}
