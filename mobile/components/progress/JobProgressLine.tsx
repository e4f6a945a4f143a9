import { useIsFocused } from "@react-navigation/native";
import { formatDryCount } from "@restoration/core/drying/dryStatus";
import { dryingProgress } from "@restoration/core/drying/progress";
import type { Job } from "@restoration/core/records/job";
import { countOf } from "@restoration/core/records/labels";
import { useMemo } from "react";
import { AppText } from "@/components/shared/AppText";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useNow } from "@/hooks/useNow";
import { progressQuery } from "@/services/live/queries";

/** "Day 3 · 4 of 6 dry · 5 units running". Nothing for a job with no drying yet. */
function describe({ day, running, ...count }: ReturnType<typeof dryingProgress>) {
  if (day === null) return null;
  const parts = [
    `Day ${day}`,
    count.total > 0 && formatDryCount(count),
    running > 0 && `${countOf(running, "unit")} running`,
  ];
  return parts.filter(Boolean).join(" · ");
}

/** Most jobs have the line, so its room is kept while it is read, and the rows below do not jump. */
const unread = "\u00A0";

export function JobProgressLine({ job }: { job: Job }) {
  const sources = useLiveQuery(progressQuery(job), { inView: useIsFocused() });
  const now = useNow();
  const line = useMemo(
    () => (sources === undefined ? unread : sources && describe(dryingProgress({ ...sources, job }, now))),
    [sources, job, now],
  );
  return (
    line && (
      <AppText variant="label" color="progress">
        {line}
      </AppText>
    )
  );
}
