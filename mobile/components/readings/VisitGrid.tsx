// A chamber's points down and its visits across, newest first. Only the columns in view are drawn.
import { useNavigation } from "@react-navigation/native";
import { formatShortDay, formatTime } from "@restoration/core/drying/calendar";
import { dryStateLabels, meetsGoal, type PointStatus } from "@restoration/core/drying/dryStatus";
import { formatMoisture } from "@restoration/core/drying/units";
import type { GridColumn } from "@restoration/core/drying/visits";
import type { Job } from "@restoration/core/records/job";
import { memo } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { Icon } from "@/components/shared/Icon";
import { Touchable } from "@/components/shared/Touchable";
import { Check } from "@/constants/icons";
import { colors, space } from "@/constants/theme";

const rowHeight = 52;
const columnWidth = 76;
/** Rows have one height, so that the columns line up. */
const fitted = { maxFontSizeMultiplier: 1.2, numberOfLines: 1 };

interface Props {
  statuses: PointStatus[];
  columns: GridColumn[];
  job: Job;
  canEdit: boolean;
}

export const VisitGrid = memo(function VisitGrid({ columns, ...props }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.points}>
        <View style={styles.point} />
        {props.statuses.map(({ point, label, state }) => (
          <View key={point.id} style={styles.point}>
            <AppText variant="label" {...fitted}>
              {label}
            </AppText>
            <AppText variant="caption" color="textSecondary" {...fitted}>
              {state === "removed" ? dryStateLabels.removed : `Goal ${formatMoisture(point.dryGoal, point.scale)}`}
            </AppText>
          </View>
        ))}
      </View>
      <FlatList
        horizontal
        data={columns}
        keyExtractor={({ visit }) => visit.id}
        initialNumToRender={4}
        windowSize={3}
        renderItem={({ item }) => <VisitColumn {...item} {...props} />}
        style={styles.visits}
      />
    </Card>
  );
});

function VisitColumn({ visit, byPoint, statuses, job, canEdit }: GridColumn & Omit<Props, "columns">) {
  const navigation = useNavigation();
  const [day, time] = [formatShortDay(visit.day, job), formatTime(visit.startedAt, job.timeZone)];
  const edit = () => navigation.navigate("VisitForm", { jobId: job.id, visitId: visit.id });
  const heading = (
    <>
      <AppText variant="label" {...fitted}>
        {day}
      </AppText>
      <AppText variant="caption" color="textSecondary" {...fitted}>
        {time}
      </AppText>
    </>
  );
  return (
    <View>
      {canEdit ? (
        <Touchable aria-label={`Edit the visit of ${day}, ${time}`} onPress={edit} style={styles.cell}>
          {heading}
        </Touchable>
      ) : (
        <View style={styles.cell}>{heading}</View>
      )}
      {statuses.map(({ point, label }) => {
        const values = byPoint.get(point.id)?.map(({ value }) => value) ?? [];
        const isDry = meetsGoal(values.at(-1) ?? Infinity, point);
        const spoken = values.length === 0 ? "not read" : `${values.join(", then ")}, ${isDry ? "dry" : "wet"}`;
        return (
          <View
            key={point.id}
            accessible
            role="img"
            aria-label={`${label}, ${day}, ${time}: ${spoken}`}
            style={[styles.cell, styles.value]}
          >
            <AppText
              variant={values.length > 1 ? "caption" : "strong"}
              color={isDry ? "progress" : "text"}
              {...fitted}
              numberOfLines={2}
            >
              {values.join(", ") || "–"}
            </AppText>
            {isDry && <Icon icon={Check} size={space.lg} color={colors.progress} />}
          </View>
        );
      })}
    </View>
  );
}

const row = {
  height: rowHeight,
  justifyContent: "center",
  borderBottomWidth: 1,
  borderColor: colors.neutralTint,
} as const;

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 0, marginBottom: space.md, paddingVertical: space.xs },
  points: { width: "44%" },
  point: { ...row, paddingRight: space.xs },
  visits: { flex: 1 },
  cell: { ...row, width: columnWidth, alignItems: "center" },
  value: { flexDirection: "row", gap: space.xxs },
});
