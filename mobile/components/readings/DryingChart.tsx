// One point's moisture over real time, with its goal line. One point to a chart, so scales never share an axis.
import { dryStateLabels, meetsGoal, type PointStatus } from "@restoration/core/drying/dryStatus";
import { typedName } from "@restoration/core/drying/points";
import { formatMoisture } from "@restoration/core/drying/units";
import { countOf } from "@restoration/core/records/labels";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts/dist/LineChart";
import { AppText } from "@/components/shared/AppText";
import { colors, space, typography } from "@/constants/theme";
import { dayLabelWidth, timeAxis, valueAxis } from "./chartLayout";

const plotHeight = 120;
const valueLabelWidth = 30;
/** Keeps a dot or its word at either end inside the plot. */
const inset = space.md;

/** The word goes under its dot, clear of the goal line, unless the axis is in the way. */
const dryMarkShift = (y: number) => (y < plotHeight - space.xl ? space.lg : -space.lg);

interface Props {
  status: PointStatus;
  timeZone: string;
}

export function DryingChart({ status, timeZone }: Props) {
  const [width, setWidth] = useState(0);
  const { point, readings, latest, state } = status;
  const summary = `${countOf(readings.length, "reading")}, latest ${latest?.value}, goal ${formatMoisture(point.dryGoal, point.scale)}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Drying chart of ${typedName(point) || status.label}: ${summary}. ${dryStateLabels[state]}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && <Plot status={status} timeZone={timeZone} width={width - valueLabelWidth} />}
    </View>
  );
}

function Plot({ status: { point, readings, drySince }, timeZone, width }: Props & { width: number }) {
  const { xs, labels } = timeAxis(readings, timeZone, width - 2 * inset);
  const dots = readings.map((reading, index) => ({
    value: reading.value,
    spacing: (xs[index + 1] ?? xs[index] ?? 0) - (xs[index] ?? 0),
    dataPointColor: meetsGoal(reading.value, point) ? colors.progress : colors.attention,
    ...(reading === drySince && { dataPointRadius: 6 }),
  }));

  const axis = valueAxis([point.dryGoal, ...readings.map(({ value }) => value)]);
  const dryAt = drySince && {
    x: xs[readings.indexOf(drySince)] ?? 0,
    y: plotHeight * (1 - drySince.value / axis.maxValue),
  };
  const centredOn = (x: number) => ({ left: valueLabelWidth + inset + x - dayLabelWidth / 2 });

  return (
    <>
      <LineChart
        data={dots}
        {...axis}
        width={width}
        height={plotHeight}
        initialSpacing={inset + (xs[0] ?? 0)}
        endSpacing={inset}
        spacing={0}
        disableScroll
        showFractionalValues={false}
        color={colors.primary}
        thickness={2}
        dataPointsRadius={readings.length > 20 ? 2.5 : 4}
        rulesType="solid"
        rulesLength={width}
        xAxisLength={width}
        rulesColor={colors.neutralTint}
        xAxisColor={colors.line}
        xAxisLabelsHeight={0}
        yAxisThickness={0}
        yAxisLabelWidth={valueLabelWidth}
        yAxisTextStyle={styles.valueLabel}
        showReferenceLine1
        referenceLine1Position={point.dryGoal}
        referenceLine1Config={{
          color: colors.progress,
          thickness: 1.5,
          type: "dashed",
          dashWidth: 5,
          dashGap: 4,
          width,
        }}
      />
      {dryAt && (
        <AppText
          variant="caption"
          color="progress"
          maxFontSizeMultiplier={1.2}
          style={[styles.label, centredOn(dryAt.x), { top: dryAt.y + dryMarkShift(dryAt.y) }]}
        >
          {dryStateLabels.dry}
        </AppText>
      )}
      {labels.map(({ day, text, x }) => (
        <AppText
          key={day}
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
          style={[styles.label, styles.dayLabel, centredOn(x)]}
        >
          {text}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { height: plotHeight + 40, pointerEvents: "none" },
  valueLabel: { color: colors.textSecondary, fontSize: typography.caption.fontSize },
  label: { position: "absolute", width: dayLabelWidth, textAlign: "center" },
  dayLabel: { bottom: 0, fontWeight: "400" },
});
