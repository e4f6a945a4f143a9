// One entry of the air log.
import { useNavigation } from "@react-navigation/native";
import type { AirEntry } from "@restoration/core/drying/airLog";
import { formatTime } from "@restoration/core/drying/calendar";
import { airPlaceName } from "@restoration/core/drying/outlets";
import type { Job } from "@restoration/core/records/job";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { FigureStrip } from "@/components/shared/FigureStrip";
import { space } from "@/constants/theme";
import { useCompany } from "@/hooks/useCompany";
import { depressionFigures, derivedFigures, measuredFigures } from "./airFigures";

interface Props {
  entry: AirEntry;
  chamberName: string | undefined;
  job: Job;
  canEdit: boolean;
}

export const AirCard = memo(function AirCard({ entry, chamberName, job, canEdit }: Props) {
  const navigation = useNavigation();
  const { tempUnit } = useCompany();
  const edit = () =>
    entry.source === "reading"
      ? navigation.navigate("AirReadingForm", { jobId: job.id, readingId: entry.id })
      : navigation.navigate("AirReadingForm", { jobId: job.id, airReadingId: entry.id });

  return (
    <Card onPress={canEdit ? edit : undefined} style={styles.card}>
      <View>
        <AppText variant="strong">{airPlaceName(entry)}</AppText>
        <AppText variant="detail" color="textSecondary">
          {[formatTime(entry.takenAt, job.timeZone), chamberName].filter(Boolean).join(" · ")}
        </AppText>
      </View>
      <FigureStrip
        figures={[
          ...measuredFigures(entry, tempUnit),
          ...derivedFigures(entry, tempUnit),
          ...depressionFigures(entry.grainDepression),
        ]}
      />
      {entry.place === "outlet" && entry.grainDepression === null && (
        <AppText variant="detail" color="textSecondary">
          {chamberName ? "Read this chamber's air" : "Give it a chamber"} to get the grain depression.
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, marginBottom: space.md },
});
