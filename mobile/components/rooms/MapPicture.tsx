// A room's outline or photo, with its markers. It takes no touches.
import { markerFontSize, markerPaths, markerReach } from "@restoration/core/drying/mapLayout";
import type { PlacedMarker, Size } from "@restoration/core/drying/mapLayout";
import type { RoomMap } from "@restoration/core/drying/moistureMap";
import type { Photo } from "@restoration/core/records/photo";
import { Image } from "expo-image";
import { Platform, StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line, Path, Rect, Text } from "react-native-svg";
import { PhotoAbsence } from "@/components/photos/PhotoThumbnail";
import { colors } from "@/constants/theme";
import { usePhotoUri } from "@/hooks/usePhotoUri";
import type { PhotoSize } from "@/services/photos/createPhotoFiles";

export const markerLooks = {
  wet: { fill: colors.attention, edge: colors.card, ink: colors.onPrimary },
  dry: { fill: colors.progressTint, edge: colors.progress, ink: colors.text },
  removed: { fill: colors.line, edge: colors.textSecondary, ink: colors.text },
  unread: { fill: colors.card, edge: colors.primary, ink: colors.text },
  equipment: { fill: colors.primary, edge: colors.card, ink: colors.onPrimary },
};

// A browser's SVG text would be a serif.
const fontFamily = Platform.OS === "web" ? "system-ui, sans-serif" : undefined;

interface Props {
  map: RoomMap;
  frame: Size;
  markers: readonly PlacedMarker[];
  radius: number;
  /** Gets a ring. */
  chosenId?: string;
  photoSize?: PhotoSize;
}

export function MapPicture({ map, frame, markers, radius, chosenId, photoSize = "full" }: Props) {
  const margin = radius * markerReach;
  const [width, height] = [frame.width + 2 * margin, frame.height + 2 * margin];
  return (
    <View aria-hidden style={[styles.picture, { width, height, padding: margin }]}>
      {map.photo && <MapPhoto photo={map.photo} size={photoSize} />}
      <Svg {...{ width, height }} viewBox={`${-margin} ${-margin} ${width} ${height}`} style={StyleSheet.absoluteFill}>
        {!map.photo && <Rect {...frame} fill={colors.page} stroke={colors.primary} strokeWidth={radius / 5} />}
        {markers.map(
          ({ id, spot, at, isAside }) =>
            isAside && (
              <G key={id}>
                <Line x1={spot.x} y1={spot.y} x2={at.x} y2={at.y} stroke={colors.card} strokeWidth={3.5} />
                <Line x1={spot.x} y1={spot.y} x2={at.x} y2={at.y} stroke={colors.text} strokeWidth={1.5} />
                <Circle cx={spot.x} cy={spot.y} r={3.5} fill={colors.text} stroke={colors.card} />
              </G>
            ),
        )}
        {markers.map((marker) => {
          const { fill, edge, ink } = markerLooks[marker.shape];
          const fontSize = markerFontSize(marker, radius);
          return (
            <G key={marker.id} transform={`translate(${marker.at.x} ${marker.at.y})`}>
              {marker.id === chosenId && <Circle r={margin} fill={colors.onPrimaryAccent} />}
              <Path
                d={markerPaths[marker.shape]}
                transform={`scale(${radius})`}
                fill={fill}
                stroke={edge}
                strokeWidth={0.13}
              />
              <Text {...{ fontSize, fontFamily }} y={fontSize * 0.36} fill={ink} fontWeight="700" textAnchor="middle">
                {marker.text}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

/** The frame has the photo's own shape, so filling it puts each pin on its spot. */
function MapPhoto({ photo, size }: { photo: Photo; size: PhotoSize }) {
  const { uri, absence } = usePhotoUri(photo, size);
  return (
    <View style={styles.photo}>
      {uri ? (
        <Image source={uri} contentFit="fill" accessibilityLabel="" draggable={false} style={StyleSheet.absoluteFill} />
      ) : null}
      {absence && <PhotoAbsence absence={absence} withWords={size === "full"} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: "none" },
  photo: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.neutralTint },
});
