import type { Job } from "@restoration/core/records/job";
import { countOf } from "@restoration/core/records/labels";
import { AppText } from "@/components/shared/AppText";
import { useJobProgress } from "@/hooks/useJobProgress";

/** "Day 3 · 4 of 6 dry · 5 units running". Nothing for a job with no drying yet. */
export function JobProgressLine({ job }: { job: Job }) {
  const progress = useJobProgress(job);
  if (!progress || progress.day === null) return null;
  const { day, dry, total, running } = progress;
  const parts = [
    `Day ${day}`,
    total > 0 && `${dry} of ${total} dry`,
    running > 0 && `${countOf(running, "unit")} running`,
  ];
  return (
    <AppText variant="label" color="progress">
      {parts.filter(Boolean).join(" · ")}
    </AppText>
  );
}
