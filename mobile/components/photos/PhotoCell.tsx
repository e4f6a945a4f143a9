import type { Photo } from "@restoration/core/records/photo";
import EyeOff from "lucide-react-native/icons/eye-off";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Badge } from "@/components/shared/Badge";
import { ProgressBar } from "@/components/shared/ProgressBar";
import { Touchable } from "@/components/shared/Touchable";
import { colors, radius, sizes, space } from "@/constants/theme";
import { useUpload } from "@/hooks/useUpload";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { uploadLooks } from "./uploadLooks";

interface Props {
  photo: Photo;
  /** Stands in for a missing caption. */
  time: string;
  onOpen: (photoId: string) => void;
}

export const PhotoCell = memo(function PhotoCell({ photo, time, onOpen }: Props) {
  const upload = useUpload(photo.id);
  const look = upload ? uploadLooks[upload.state] : photo.remoteKey ? uploadLooks.done : undefined;
  const label = ["Photo", photo.caption || time, look?.label, !photo.inReport && "left out of the report"];

  return (
    <Touchable aria-label={label.filter(Boolean).join(", ")} onPress={() => onOpen(photo.id)} style={styles.cell}>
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
              <look.icon size={sizes.smallIcon} color={colors.progress} />
            </View>
          )}
        </View>
        {!photo.inReport && (
          <View style={[styles.mark, styles.leftOut]}>
            <EyeOff size={sizes.smallIcon} color={colors.attention} />
          </View>
        )}
      </View>
      <AppText variant="caption" color={photo.caption ? "text" : "textSecondary"} numberOfLines={1}>
        {photo.caption || time}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { gap: space.xs, paddingHorizontal: space.xs, paddingBottom: space.md },
  marks: { position: "absolute", left: space.xs, right: space.xs, bottom: space.xs, alignItems: "flex-end" },
  progress: { alignSelf: "stretch" },
  mark: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.card },
  leftOut: { position: "absolute", top: space.xs, right: space.xs },
});
