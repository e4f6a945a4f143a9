import type { Photo } from "@restoration/core/records/photo";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";
import { Touchable } from "@/components/shared/Touchable";
import { Square, SquareCheck } from "@/constants/icons";
import { colors, radius, space } from "@/constants/theme";

const thumbnailSize = 72;
const boxSize = 28;

interface Props {
  photo: Photo;
  title: string;
  detail: string;
  isChosen: boolean;
  onChange: (photos: Photo[], isChosen: boolean) => void;
}

export const PhotoChoice = memo(function PhotoChoice({ photo, title, detail, isChosen, onChange }: Props) {
  const box = isChosen ? SquareCheck : Square;
  return (
    <Touchable role="checkbox" aria-checked={isChosen} onPress={() => onChange([photo], !isChosen)} style={styles.row}>
      <PhotoThumbnail photo={photo} size={thumbnailSize} />
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {photo.inReport ? detail : `Left out · ${detail}`}
        </AppText>
      </View>
      <Icon icon={box} size={boxSize} color={isChosen ? colors.progress : colors.textSecondary} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginVertical: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
});
