// One moisture reading, as a slice of its chamber's card.
import { useNavigation } from "@react-navigation/native";
import { formatTime } from "@restoration/core/drying/calendar";
import { materialBeside } from "@restoration/core/drying/points";
import { moistureSymbols } from "@restoration/core/drying/units";
import type { Reading } from "@restoration/core/records/reading";
import type { ReadingPoint } from "@restoration/core/records/readingPoint";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Row } from "@/components/shared/Row";
import { Touchable } from "@/components/shared/Touchable";
import { colors, radius, space } from "@/constants/theme";
import { useCompany } from "@/hooks/useCompany";
import { describeAir } from "./airFigures";
import { DryBadge, dryStateOf } from "./DryBadge";

interface Props {
  reading: Reading;
  point: ReadingPoint;
  name: string;
  first: boolean;
  last: boolean;
  timeZone: string;
  canEdit: boolean;
}

export const ReadingRow = memo(function ReadingRow({ reading, point, name, first, last, timeZone, canEdit }: Props) {
  const navigation = useNavigation();
  const air = describeAir(reading, useCompany().tempUnit);
  const edit = () => navigation.navigate("ReadingForm", { jobId: reading.jobId, readingId: reading.id });
  const style = [styles.row, first ? styles.first : styles.divided, last && styles.last];
  const content = (
    <>
      <Row>
        <View style={styles.words}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="detail" color="textSecondary">
            {[formatTime(reading.takenAt, timeZone), materialBeside(point)].filter(Boolean).join(" · ")}
          </AppText>
        </View>
        <View style={styles.value}>
          <AppText variant="title">{reading.value}</AppText>
          <AppText variant="caption" color="textSecondary">
            {moistureSymbols[point.scale]}
          </AppText>
        </View>
        <View style={styles.mark}>
          <DryBadge state={point.retiredAt ? "removed" : dryStateOf(reading.value, point)} />
        </View>
      </Row>
      {air ? <AppText variant="label">{air}</AppText> : null}
    </>
  );
  return canEdit ? (
    <Touchable accessibilityHint="Correct or delete this reading" onPress={edit} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md, backgroundColor: colors.card },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  divided: { borderTopWidth: 1, borderTopColor: colors.neutralTint },
  last: { marginBottom: space.md, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  words: { flex: 1 },
  value: { alignItems: "flex-end" },
  mark: { minWidth: 60, alignItems: "flex-end" },
});
