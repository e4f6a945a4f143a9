// What can be done with the job as things stand.
import { hasOneOffUnlock } from "@restoration/core/access/jobAccess";
import type { Job } from "@restoration/core/records/job";
import { Notice } from "@/components/shared/Notice";
import { Lock, LockOpen } from "@/constants/icons";
import { useJobAccess } from "@/hooks/useJobAccess";
import { dateOf } from "@/services/billing/billingWords";

export function JobStanding({ job, subscribed }: { job: Job; subscribed: boolean }) {
  const { lockReason, canDownload } = useJobAccess(job);
  if (lockReason) {
    const way = hasOneOffUnlock(job)
      ? "Its report can still be downloaded. A job takes one unlock, so only the subscription opens it again."
      : "An unlock or the subscription opens it again.";
    return <Notice tone="attention" icon={Lock} message={`${lockReason} ${way}`} />;
  }
  if (!canDownload) return null;
  const message =
    subscribed || !job.editUntil
      ? "The subscription covers this job."
      : `This job is unlocked. It can be edited until ${dateOf(job.editUntil)}, and its report downloaded at any time.`;
  return <Notice tone="progress" icon={LockOpen} message={message} />;
}
