// Archiving and deleting, neither of which is an edit: both work on a locked job.
import { describeLoss } from "@restoration/core/drying/deletionLoss";
import type { JobLog } from "@restoration/core/records/jobLog";
import { Button } from "@/components/shared/Button";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { Notice } from "@/components/shared/Notice";
import { useConfirmDeletion } from "@/components/shared/useConfirmDeletion";
import { Archive, Trash } from "@/constants/icons";
import { useAction } from "@/hooks/useAction";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { deleteJob, setJobStatus } from "@/services/jobs/jobEdits";
import { useSaveWithStatus } from "./useSetStatus";

function deletionWarning(log: JobLog, now: number) {
  const { job } = log;
  return [
    `The job for ${job.clientName} will be deleted for the whole company. This cannot be undone.`,
    describeLoss(log, job.id, now),
    job.unlockType !== "none" && "Its unlock is not given back.",
  ]
    .filter(Boolean)
    .join("\n\n");
}

export function JobEnding({ log, locked }: { log: JobLog; locked: boolean }) {
  const { job } = log;
  const save = useSaveEdits(log);
  const saveWithStatus = useSaveWithStatus(log);
  const confirm = useConfirm();

  const archive = useAction(async () => {
    const message = "This job is locked, so it cannot leave the archive until it can be edited again.";
    if (locked && !(await confirm({ title: "Archive this job?", message, confirmLabel: "Archive" }))) return false;
    return saveWithStatus("archived", (context) => setJobStatus(context, "archived"));
  });
  const confirmDeletion = useConfirmDeletion("job", (now) => deletionWarning(log, now));
  const remove = useAction(async () => (await confirmDeletion()) && save(deleteJob));

  return (
    <>
      <Notice tone="attention" message={archive.error ?? remove.error} />
      {job.status !== "archived" && (
        <Button variant="secondary" icon={Archive} label="Archive job" onPress={archive.run} />
      )}
      <Button variant="danger" icon={Trash} label="Delete job" onPress={remove.run} />
    </>
  );
}
