import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";
import { CloudOff, ImageOff, Smartphone } from "@/constants/icons";
import { colors, radius, sizes, space } from "@/constants/theme";
import { usePhotoUri } from "@/hooks/usePhotoUri";
import type { ShownPhoto } from "@/services/photos/createPhotoFiles";

const absences = {
  elsewhere: { icon: Smartphone, words: "On a colleague's phone" },
  offline: { icon: CloudOff, words: "Connect to see it" },
  failed: { icon: ImageOff, words: "Could not be loaded" },
};

interface Props {
  photo: ShownPhoto;
  /** Without one it is a square as wide as its parent, with room to say why a photo is missing. */
  size?: number;
}

export function PhotoThumbnail({ photo, size }: Props) {
  const { uri, absence } = usePhotoUri(photo, "thumbnail");
  return (
    <View style={[styles.frame, { width: size ?? "100%" }]}>
      {uri ? (
        <Image source={uri} accessibilityLabel="" recyclingKey={photo.id} cachePolicy="memory" style={styles.image} />
      ) : null}
      {absence && <PhotoAbsence absence={absence} withWords={!size} />}
    </View>
  );
}

export function PhotoAbsence({ absence, withWords }: { absence: keyof typeof absences; withWords: boolean }) {
  const { icon, words } = absences[absence];
  return (
    <>
      <Icon icon={icon} size={sizes.icon} color={colors.textSecondary} />
      {withWords && (
        <AppText variant="caption" color="textSecondary" style={styles.words}>
          {words}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    overflow: "hidden",
    borderRadius: radius.field,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.neutralTint,
  },
  image: { width: "100%", height: "100%" },
  words: { paddingHorizontal: space.xs, textAlign: "center" },
});
