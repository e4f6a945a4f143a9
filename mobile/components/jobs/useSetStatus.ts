import { unitHistories } from "@restoration/core/drying/unitHistory";
import { toInstant } from "@restoration/core/records/fields";
import { isFinished, type JobStatus } from "@restoration/core/records/job";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { useAction } from "@/hooks/useAction";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useSaveEdits, type BuildEdits } from "@/hooks/useSaveEdits";
import { removeAllEquipment } from "@/services/drying/equipmentEdits";
import { setJobStatus } from "@/services/jobs/jobEdits";

/** Saves edits that give the job this status, asking first if that ends it with units running. False if called off. */
export function useSaveWithStatus(log: JobLog) {
  const confirm = useConfirm();
  const save = useSaveEdits(log);
  const { canEdit } = useJobAccess(log.job);

  return async (status: JobStatus, build: BuildEdits) => {
    const ends = status !== log.job.status && isFinished({ status });
    const running = ends ? unitHistories(log).filter((unit) => unit.running).length : 0;
    let takesOut = false;
    const question = {
      title: `${countOf(running, "unit is", "units are")} still running`,
      message: canEdit
        ? "Equipment days are counted until a unit is taken out. If that was earlier, give the time under Chambers."
        : "Equipment days go on being counted, and no unit can be taken out while the job is locked.",
      confirmLabel: status === "completed" ? "Complete anyway" : "Archive anyway",
      alternative: canEdit ? { label: "Take all out now", onChosen: () => void (takesOut = true) } : undefined,
    };
    if (running > 0 && !(await confirm(question))) return false;
    return save((context) => [
      ...(takesOut ? removeAllEquipment(context, toInstant(context.now)) : []),
      ...build(context),
    ]);
  };
}

export function useSetStatus(log: JobLog) {
  const save = useSaveWithStatus(log);
  return useAction(
    async (status: JobStatus) => status !== log.job.status && save(status, (context) => setJobStatus(context, status)),
  );
}
