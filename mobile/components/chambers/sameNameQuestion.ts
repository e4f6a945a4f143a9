import { foldForSearch } from "@restoration/core/input/searchText";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { Question } from "@/components/shared/ConfirmDialog";

const folded = (name: string) => foldForSearch(name).replace(/\s+/g, "");

/** Two chambers of one name split its readings and its equipment. `ownId` is the chamber that is being renamed. */
export function sameNameQuestion({ chambers }: JobLog, typed: string, ownId?: string): Question | null {
  const twins = chambers.filter(({ name }) => folded(name) === folded(typed));
  if (!twins[0] || twins.some(({ id }) => id === ownId)) return null;
  return {
    title: `Make a second “${twins[0].name}”?`,
    message: "This job already has a chamber of that name, and the report would not tell them apart.",
    confirmLabel: "Keep this name",
    cancelLabel: "Change it",
  };
}
