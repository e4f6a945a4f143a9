import type { Edit } from "@restoration/core/records/entities";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { CompanyEditContext, EditContext } from "@/services/editContext";
import { useCompany } from "./useCompany";
import { useWorkspace } from "./useWorkspace";

export type BuildEdits<Context = EditContext> = (context: Context) => Edit[];

/** How a screen saves: whatever a builder in services/ makes, in one transaction. Work on a job passes its log. */
export function useSaveEdits(): (build: BuildEdits<CompanyEditContext>) => Promise<void>;
export function useSaveEdits(log: JobLog): (build: BuildEdits) => Promise<void>;
export function useSaveEdits(log?: JobLog) {
  const { records, clock, newId } = useWorkspace();
  const company = useCompany();
  return async (build: BuildEdits) => {
    const edits = build({ log, company, newId, now: clock.now() } as EditContext);
    if (edits.length > 0) await records.save(edits);
  };
}
