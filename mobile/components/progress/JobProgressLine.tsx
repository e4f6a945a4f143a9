import { useIsFocused } from "@react-navigation/native";
import { formatDryCount } from "@restoration/core/drying/dryStatus";
import { dryingProgress } from "@restoration/core/drying/progress";
import type { Job } from "@restoration/core/records/job";
import { countOf } from "@restoration/core/records/labels";
import { AppText } from "@/components/shared/AppText";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useNow } from "@/hooks/useNow";
import { progressQuery } from "@/services/live/queries";

/** "Day 3 · 4 of 6 dry · 5 units running". Nothing for a job with no drying yet. */
export function JobProgressLine({ job }: { job: Job }) {
  const sources = useLiveQuery(progressQuery(job), { inView: useIsFocused() });
  const now = useNow();
  const progress = sources && dryingProgress({ ...sources, job }, now);
  if (!progress || progress.day === null) return null;
  const { day, total, running } = progress;
  const parts = [
    `Day ${day}`,
    total > 0 && formatDryCount(progress),
    running > 0 && `${countOf(running, "unit")} running`,
  ];
  return (
    <AppText variant="label" color="progress">
      {parts.filter(Boolean).join(" · ")}
    </AppText>
  );
}
