// The map under a finger: a tap gives a spot, and a pin can be chosen or dragged.
import { fitFrame, layOutMarkers, markerReach } from "@restoration/core/drying/mapLayout";
import { describePin, pinAt, type Marker, type RoomMap } from "@restoration/core/drying/moistureMap";
import type { Pin } from "@restoration/core/records/pin";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { Touchable } from "@/components/shared/Touchable";
import { sizes } from "@/constants/theme";
import { MapPicture } from "./MapPicture";

const radius = 14;
const margin = radius * markerReach;
/** Less than a scroll view waits for, so that a pin takes the drag first. */
const dragAfter = 7;

interface Props {
  map: RoomMap;
  markers: readonly (Marker & { name: string })[];
  chosenId: string | undefined;
  canEdit: boolean;
  onTap: (pin: Pin) => void;
  onChoose: (id: string) => void;
  onMove: (id: string, pin: Pin) => Promise<void>;
}

export function MapEditor({ map, markers, chosenId, canEdit, onTap, onChoose, onMove }: Props) {
  const [width, setWidth] = useState(0);
  const [dragged, setDragged] = useState<{ id: string; pin: Pin }>();
  const grip = useSharedValue({ x: 0, y: 0 });
  const frame = fitFrame(map.aspect, { width: width - 2 * margin, height: useWindowDimensions().height * 0.45 });
  const resting = layOutMarkers(markers, frame, radius);
  const moved = markers.map((marker) => (marker.id === dragged?.id ? { ...marker, ...dragged } : marker));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(canEdit)
    .maxDistance(10)
    .onEnd(({ x, y }, isTap) => {
      if (isTap) onTap(pinAt(map, { x: (x - margin) / frame.width, y: (y - margin) / frame.height }));
    });

  function dragOf({ id, pin }: Marker) {
    // A pan's own translation leaves out the distance that it took to start, so the pin would trail the finger.
    const pinAfter = ({ x, y }: Pin) =>
      pinAt(map, { x: pin.x + (x - grip.get().x) / frame.width, y: pin.y + (y - grip.get().y) / frame.height });
    return Gesture.Pan()
      .runOnJS(true)
      .enabled(canEdit)
      .minDistance(dragAfter)
      .onBegin(({ x, y }) => grip.set({ x, y }))
      .onUpdate((drag) => setDragged({ id, pin: pinAfter(drag) }))
      .onEnd((drag, isDropped) => {
        // It stays where it was dropped until the save has put it there.
        void Promise.resolve(isDropped && onMove(id, pinAfter(drag))).then(() => setDragged(undefined));
      });
  }

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {frame.width > 0 && (
        <View>
          <GestureDetector gesture={tap} touchAction="pan-y">
            <View accessible role="img" aria-label={`Map of ${map.room.name}`} collapsable={false}>
              <MapPicture
                {...{ map, frame, radius }}
                markers={dragged ? layOutMarkers(moved, frame, radius) : resting}
                chosenId={dragged?.id ?? chosenId}
              />
            </View>
          </GestureDetector>
          {resting.map((marker, index) => (
            <GestureDetector key={marker.id} gesture={dragOf(marker)}>
              <View collapsable={false} style={[styles.pin, { left: marker.at.x, top: marker.at.y }]}>
                <Touchable
                  aria-label={`Pin ${markers[index]?.name}, ${describePin(marker.pin)}`}
                  onPress={() => onChoose(marker.id)}
                />
              </View>
            </GestureDetector>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { alignItems: "center" },
  pin: { position: "absolute", margin: margin - sizes.target / 2 },
});
