// Archiving and deleting, neither of which is an edit: both work on a locked job.
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import Archive from "lucide-react-native/icons/archive";
import Trash from "lucide-react-native/icons/trash";
import { Button } from "@/components/shared/Button";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { Notice } from "@/components/shared/Notice";
import { useAction } from "@/hooks/useAction";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { deleteJob, setJobStatus } from "@/services/jobs/jobEdits";

function deletionWarning({ job, photos, readings, airReadings, chambers, reports }: JobLog) {
  const counts = {
    photo: photos.length,
    reading: readings.length + airReadings.length,
    chamber: chambers.length,
    report: reports.length,
  };
  const contents = Object.entries(counts).flatMap(([noun, count]) => (count > 0 ? [countOf(count, noun)] : []));
  return [
    `The job for ${job.clientName} will be deleted for the whole company. This cannot be undone.`,
    contents.length > 0 && `Deleted with it: ${contents.join(", ")}.`,
    job.unlockType !== "none" && "Its unlock is not given back.",
  ]
    .filter(Boolean)
    .join("\n\n");
}

export function JobEnding({ log, locked }: { log: JobLog; locked: boolean }) {
  const { job } = log;
  const save = useSaveEdits(log);
  const confirm = useConfirm();

  const archive = useAction(async () => {
    const message = "This job is locked, so it cannot leave the archive until it can be edited again.";
    if (locked && !(await confirm({ title: "Archive this job?", message, confirmLabel: "Archive" }))) return false;
    return save((context) => setJobStatus(context, "archived"));
  });
  const remove = useAction(async () => {
    const question = { title: "Delete this job?", message: deletionWarning(log), confirmLabel: "Delete", danger: true };
    return (await confirm(question)) && save(deleteJob);
  });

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
