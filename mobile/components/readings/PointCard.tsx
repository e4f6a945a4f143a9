// A point with its status, figures and chart.
import { useNavigation } from "@react-navigation/native";
import { dayOf, formatShortDay, type JobCalendar } from "@restoration/core/drying/calendar";
import type { PointStatus } from "@restoration/core/drying/dryStatus";
import { materialBeside, typedName } from "@restoration/core/drying/points";
import { formatMoisture } from "@restoration/core/drying/units";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { FigureStrip } from "@/components/shared/FigureStrip";
import { IconButton } from "@/components/shared/IconButton";
import { Row } from "@/components/shared/Row";
import { Pencil } from "@/constants/icons";
import { space } from "@/constants/theme";
import { DryBadge } from "./DryBadge";
import { DryingChart } from "./DryingChart";

interface Props {
  status: PointStatus;
  job: JobCalendar;
  canEdit: boolean;
}

export const PointCard = memo(function PointCard({ status, job, canEdit }: Props) {
  const navigation = useNavigation();
  const { point, label, state, latest, drySince } = status;
  const since = point.retiredAt ?? drySince?.takenAt;
  const figure = (caption: string, value: number | null | undefined) =>
    typeof value === "number" ? [{ caption, value: formatMoisture(value, point.scale) }] : [];
  const edit = () => navigation.navigate("PointForm", { jobId: point.jobId, pointId: point.id });

  return (
    <Card
      title={label}
      action={
        <IconButton icon={Pencil} label={`Edit ${typedName(point) || label}`} disabled={!canEdit} onPress={edit} />
      }
      style={styles.card}
    >
      <Row wrap>
        <DryBadge state={state} />
        <AppText variant="detail" color="textSecondary" style={styles.detail}>
          {[
            since && `since ${formatShortDay(dayOf(since, job.timeZone), job)}`,
            point.retiredReason,
            materialBeside(point),
            point.meter,
          ]
            .filter(Boolean)
            .join(" · ")}
        </AppText>
      </Row>
      <FigureStrip
        figures={[
          ...figure("Latest", latest?.value),
          ...figure(latest ? "Goal (dashed)" : "Dry goal", point.dryGoal),
          ...figure("Dry standard", point.dryStandard),
        ]}
      />
      {latest && <DryingChart status={status} timeZone={job.timeZone} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
  detail: { flexShrink: 1 },
});
