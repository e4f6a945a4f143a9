// Overview's first card: how far the drying has come, and the way into today's visit.
import { useNavigation } from "@react-navigation/native";
import { formatShortDateTime } from "@restoration/core/drying/calendar";
import { isDryingDone } from "@restoration/core/drying/dryStatus";
import { dryingProgress } from "@restoration/core/drying/progress";
import type { JobLog } from "@restoration/core/records/jobLog";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { FigureStrip, type Figure } from "@/components/shared/FigureStrip";
import { ProgressBar } from "@/components/shared/ProgressBar";
import { Plus } from "@/constants/icons";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useNow } from "@/hooks/useNow";
import { StartVisitButton } from "./StartVisitButton";

export function DryingSummary({ log }: { log: JobLog }) {
  const navigation = useNavigation();
  const { canEdit } = useJobAccess(log.job);
  const progress = dryingProgress(log, useNow());
  const { day, dry, removed, total, running } = progress;
  const latest = log.readings.at(-1);
  const addPoints = () => navigation.navigate("PointForm", { jobId: log.job.id });
  const hasPoints = log.points.length > 0;
  const figures: Figure[] = [
    { caption: "Day", value: day === null ? "–" : String(day) },
    { caption: "Points dry", value: `${dry} of ${total}`, tone: isDryingDone(progress) ? "progress" : undefined },
    ...(removed > 0 ? [{ caption: "Removed", value: String(removed) }] : []),
    { caption: "Units running", value: String(running) },
  ];
  const note = hasPoints
    ? latest && `Last read ${formatShortDateTime(latest.takenAt, log.job)}`
    : "Add the points that you will read each day. A visit then walks you through them.";

  return (
    <Card title="Drying">
      {(hasPoints || day !== null) && <FigureStrip figures={figures} />}
      {total > 0 && <ProgressBar label="Points dry" fraction={(dry + removed) / total} />}
      {note ? (
        <AppText variant="detail" color="textSecondary">
          {note}
        </AppText>
      ) : null}
      {!hasPoints && <Button icon={Plus} label="Add reading points" disabled={!canEdit} onPress={addPoints} />}
      {log.chambers.length > 0 && <StartVisitButton log={log} variant={hasPoints ? undefined : "secondary"} />}
    </Card>
  );
}
