import { dayOf, formatDay } from "@restoration/core/drying/calendar";
import { findSameJob } from "@restoration/core/input/sameJob";
import { statusLabels } from "@restoration/core/records/labels";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { JobDetails } from "@/services/jobs/jobEdits";
import { everyJob } from "@/services/jobs/jobList";

/** Asks if a new job repeats one that the company has. Gives whether to make it, or the id of the job to open instead. */
export function useSameJobQuestion() {
  const { database } = useWorkspace();
  const confirm = useConfirm();
  return async (details: JobDetails): Promise<boolean | string> => {
    const found = findSameJob(await database.read(everyJob), details);
    if (!found) return true;
    const { id, clientName, address, claimNumber, status, createdAt, timeZone } = found.job;
    const begun = `${statusLabels[status]}, begun ${formatDay(dayOf(createdAt, timeZone))}`;
    let opens = false;
    const confirmed = await confirm({
      title: `Another job has this ${found.same}`,
      message: [clientName, address, claimNumber && `Claim ${claimNumber}`, begun].filter(Boolean).join("\n"),
      confirmLabel: "Create a separate job",
      alternative: { label: "Open that job instead", onChosen: () => void (opens = true) },
      cancelLabel: "Keep editing",
    });
    return opens ? id : confirmed;
  };
}
