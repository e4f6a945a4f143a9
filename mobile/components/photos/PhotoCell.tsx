import { photoStageLabels } from "@restoration/core/records/labels";
import type { Photo } from "@restoration/core/records/photo";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Badge } from "@/components/shared/Badge";
import { Icon } from "@/components/shared/Icon";
import { ProgressBar } from "@/components/shared/ProgressBar";
import { Touchable } from "@/components/shared/Touchable";
import { EyeOff, Square, SquareCheck } from "@/constants/icons";
import { colors, radius, sizes, space } from "@/constants/theme";
import { useUpload } from "@/hooks/useUpload";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { uploadLooks } from "./uploadLooks";

interface Props {
  photo: Photo;
  /** Stands in for a missing caption. */
  time: string;
  /** Left out unless photos are being selected. */
  isSelected?: boolean;
  onOpen: (photoId: string) => void;
  onSelect: (photoIds: string[], isOn: boolean) => void;
}

export const PhotoCell = memo(function PhotoCell({ photo, time, isSelected, onOpen, onSelect }: Props) {
  const upload = useUpload(photo.id);
  const look = upload ? uploadLooks[upload.state] : photo.remoteKey ? uploadLooks.done : undefined;
  const stage = photo.stage && photoStageLabels[photo.stage];
  const box = isSelected ? SquareCheck : Square;
  const use =
    isSelected === undefined
      ? { onPress: () => onOpen(photo.id) }
      : ({ role: "checkbox", "aria-checked": isSelected, onPress: () => onSelect([photo.id], !isSelected) } as const);
  const label = ["Photo", photo.caption || time, stage, look?.label, !photo.inReport && "left out of the report"];

  return (
    <Touchable aria-label={label.filter(Boolean).join(", ")} {...use} style={styles.cell}>
      <View>
        <PhotoThumbnail photo={photo} />
        <View aria-hidden style={styles.marks}>
          {upload?.state === "uploading" && (
            <View style={styles.progress}>
              <ProgressBar label="Uploading" fraction={upload.progress} />
            </View>
          )}
          {look && upload && upload.state !== "uploading" && <Badge {...look} />}
          {look && !upload && (
            <View style={styles.mark}>
              <Icon icon={look.icon} size={sizes.smallIcon} color={colors.progress} />
            </View>
          )}
        </View>
        {isSelected !== undefined && (
          <View style={[styles.box, isSelected && styles.ticked]}>
            <Icon icon={box} size={sizes.icon} color={isSelected ? colors.onPrimary : colors.textSecondary} />
          </View>
        )}
        {!photo.inReport && (
          <View style={[styles.mark, styles.leftOut]}>
            <Icon icon={EyeOff} size={sizes.smallIcon} color={colors.attention} />
          </View>
        )}
      </View>
      <AppText variant="caption" color={photo.caption ? "text" : "textSecondary"} numberOfLines={2}>
        {photo.caption || time}
      </AppText>
      {stage && (
        <AppText variant="caption" color="textSecondary">
          {stage}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { gap: space.xxs, paddingHorizontal: space.xs, paddingBottom: space.md },
  marks: { position: "absolute", left: space.xs, right: space.xs, bottom: space.xs, alignItems: "flex-end" },
  progress: { alignSelf: "stretch" },
  mark: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.card },
  box: {
    position: "absolute",
    top: space.xs,
    left: space.xs,
    padding: space.xxs,
    borderRadius: space.xs,
    backgroundColor: colors.card,
  },
  ticked: { backgroundColor: colors.primary },
  leftOut: { position: "absolute", top: space.xs, right: space.xs },
});
