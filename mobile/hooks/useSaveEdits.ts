import type { Edit } from "@restoration/core/records/entities";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { EditContext } from "@/services/drying/editContext";
import { useCompany } from "./useCompany";
import { useWorkspace } from "./useWorkspace";

export type BuildEdits = (context: EditContext) => Edit[];

/** Saves what one of services/drying's functions builds, in one transaction. */
export function useSaveEdits(log: JobLog) {
  const { records, clock, newId } = useWorkspace();
  const company = useCompany();
  return async (build: BuildEdits) => {
    const edits = build({ log, company, newId, now: clock.now() });
    if (edits.length > 0) await records.save(edits);
  };
}
