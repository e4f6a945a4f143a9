import type { Job } from "@restoration/core/records/job";
import { countOf } from "@restoration/core/records/labels";
import { Badge } from "@/components/shared/Badge";
import { FileLock, Lock, LockOpen } from "@/constants/icons";
import { useJobAccess } from "@/hooks/useJobAccess";
import { warningDays } from "./LockBanner";

export function LockBadge({ job }: { job: Job }) {
  const { canEdit, canDownload, daysLeft } = useJobAccess(job);
  if (!canEdit) return <Badge icon={Lock} tone="attention" label="Locked" />;
  if (!canDownload) return <Badge icon={FileLock} label="Not unlocked" />;
  if (daysLeft === null) return <Badge icon={LockOpen} tone="progress" label="Unlocked" />;
  const tone = daysLeft <= warningDays ? "attention" : "progress";
  return <Badge icon={LockOpen} tone={tone} label={`${countOf(daysLeft, "day")} left`} />;
}
