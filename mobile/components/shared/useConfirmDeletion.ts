import { useEffect, useRef } from "react";
import { useConfirm } from "./ConfirmDialog";
import { useWorkspace } from "@/hooks/useWorkspace";

/** Asks before a deletion, and asks again if a colleague's work arrived while the question stood open. */
export function useConfirmDeletion(noun: string, warning: (now: number) => string) {
  const confirm = useConfirm();
  const { clock } = useWorkspace();
  const latest = useRef(warning);
  useEffect(() => void (latest.current = warning));

  return async () => {
    const now = clock.now();
    for (let shown = ""; shown !== latest.current(now);) {
      const title = shown ? `More has arrived. Delete this ${noun}?` : `Delete this ${noun}?`;
      shown = latest.current(now);
      if (!(await confirm({ title, message: shown, confirmLabel: "Delete", danger: true }))) return false;
    }
    return true;
  };
}
