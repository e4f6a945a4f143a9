// The viewer's black stage: the thumbnail at once, the full photo when it is here, and a way to its neighbours.
import type { Photo } from "@restoration/core/records/photo";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/shared/IconButton";
import { Notice } from "@/components/shared/Notice";
import { ChevronLeft, ChevronRight } from "@/constants/icons";
import { colors, radius, space } from "@/constants/theme";
import { usePhotoUri } from "@/hooks/usePhotoUri";
import { ZoomableImage } from "./ZoomableImage";

const absences = {
  elsewhere: "This photo is still on a colleague's phone. It appears here once that phone has uploaded it.",
  offline: "Connect to the internet to get this photo at full size.",
  failed: "This photo could not be loaded. It is tried again after each sync; check that this phone has free space.",
};

interface Props {
  photo: Photo;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: 1 | -1) => void;
}

export function PhotoStage({ photo, hasPrevious, hasNext, onStep }: Props) {
  const thumbnail = usePhotoUri(photo, "thumbnail");
  const { uri, absence } = usePhotoUri(photo, "full");

  return (
    <View style={styles.stage}>
      <ZoomableImage
        key={photo.id}
        uri={uri ?? thumbnail.uri}
        label={photo.caption || "Photo with no caption"}
        aspect={photo.width / photo.height}
        onSwipe={onStep}
      />
      <View style={styles.status}>
        {!uri && !absence && <ActivityIndicator aria-label="Loading the photo" color={colors.onPrimary} />}
        <Notice message={absence && absences[absence]} />
      </View>
      {hasPrevious && (
        <View style={[styles.step, styles.previous]}>
          <IconButton onDark icon={ChevronLeft} label="Previous photo" onPress={() => onStep(-1)} />
        </View>
      )}
      {hasNext && (
        <View style={[styles.step, styles.next]}>
          <IconButton onDark icon={ChevronRight} label="Next photo" onPress={() => onStep(1)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.photoBackdrop },
  status: { position: "absolute", top: space.md, left: space.gutter, right: space.gutter, pointerEvents: "none" },
  step: { position: "absolute", bottom: space.md, borderRadius: radius.pill, backgroundColor: colors.scrim },
  previous: { left: space.gutter },
  next: { right: space.gutter },
});
