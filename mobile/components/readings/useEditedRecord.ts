import type { JobLog } from "@restoration/core/records/jobLog";
import { useState } from "react";
import { useJobAccess } from "@/hooks/useJobAccess";

/** The record that a form edits, and why the form cannot be saved. One deleted meanwhile stays on screen as it was. */
export function useEditedRecord<Item extends { id: string }>(
  log: JobLog,
  items: readonly Item[],
  id: string | undefined,
) {
  const { lockReason } = useJobAccess(log.job);
  const live = items.find((item) => item.id === id);
  const [opened] = useState(live);
  return { record: live ?? opened, blockedReason: lockReason ?? (opened && !live ? "This has been deleted." : null) };
}
