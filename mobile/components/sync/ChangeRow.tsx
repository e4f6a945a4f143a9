// One unsent change, with what it holds.
import type { EntityName } from "@restoration/core/records/entities";
import type { LucideIconData } from "lucide-react-native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { AppText } from "@/components/shared/AppText";
import { IconCircle } from "@/components/shared/IconCircle";
import { Box, Camera, ClipboardList, Droplet, Fan, MapPin, Thermometer } from "@/constants/icons";
import { sizes, space } from "@/constants/theme";
import { formatMoment, type DescribedChange } from "@/services/sync/describeChange";

const icons: Partial<Record<EntityName, LucideIconData>> = {
  photo: Camera,
  chamber: Box,
  equipment: Fan,
  readingPoint: MapPin,
  reading: Droplet,
  airReading: Thermometer,
};

interface Props {
  change: DescribedChange & { jobName?: string };
  /** Shows all of the content, and lets it be copied. */
  whole?: boolean;
}

export const ChangeRow = memo(function ChangeRow({ change, whole }: Props) {
  const { entity, title, content, madeAt, jobName, photo } = change;
  return (
    <View style={styles.row}>
      {photo ? (
        <PhotoThumbnail photo={photo} size={sizes.target} />
      ) : (
        <IconCircle icon={icons[entity] ?? ClipboardList} />
      )}
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {content ? (
          <AppText variant="detail" selectable={whole} numberOfLines={whole ? undefined : 2}>
            {content}
          </AppText>
        ) : null}
        <AppText variant="caption" color="textSecondary">
          {[entity !== "job" && jobName, formatMoment(madeAt)].filter(Boolean).join(" · ")}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.md },
  words: { flex: 1, gap: space.xxs },
});
