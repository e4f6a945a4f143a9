// Where the step's point is, beside its name. A tap enlarges it.
import { fitFrame, layOutMarkers, markerReach } from "@restoration/core/drying/mapLayout";
import { describePin, type Marker, type RoomMap } from "@restoration/core/drying/moistureMap";
import { memo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MapPicture } from "@/components/rooms/MapPicture";
import { Sheet } from "@/components/shared/Sheet";
import { Touchable } from "@/components/shared/Touchable";
import { sizes, space } from "@/constants/theme";

interface Props {
  map: RoomMap;
  marker: Marker;
  width: number;
  height: number;
}

function Fitted({ map, marker, width, height }: Props) {
  const isSmall = width < 200;
  const radius = isSmall ? 10 : 14;
  const margins = 2 * radius * markerReach;
  const frame = fitFrame(map.aspect, { width: width - margins, height: height - margins });
  return (
    <MapPicture
      {...{ map, frame, radius }}
      markers={layOutMarkers([marker], frame, radius)}
      chosenId={marker.id}
      photoSize={isSmall ? "thumbnail" : "full"}
    />
  );
}

export const StepMap = memo(function StepMap(props: Props) {
  const { map, marker } = props;
  const [isEnlarged, setIsEnlarged] = useState(false);
  const screen = useWindowDimensions();
  return (
    <>
      <Touchable
        aria-label={`Map of ${map.room.name}: ${describePin(marker.pin)}`}
        accessibilityHint="Enlarges the map"
        onPress={() => setIsEnlarged(true)}
        style={styles.centred}
      >
        <Fitted {...props} />
      </Touchable>
      {isEnlarged && (
        <Sheet title={map.room.name} onClose={() => setIsEnlarged(false)}>
          <View style={styles.centred}>
            <Fitted
              {...props}
              width={Math.min(screen.width, sizes.column) - 2 * space.gutter}
              height={screen.height * 0.65}
            />
          </View>
        </Sheet>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
});
