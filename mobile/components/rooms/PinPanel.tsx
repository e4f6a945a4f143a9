// The chosen pin's controls, which place and move it with no dragging.
import { describePin } from "@restoration/core/drying/moistureMap";
import type { Pin } from "@restoration/core/records/pin";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { IconButton } from "@/components/shared/IconButton";
import { Row } from "@/components/shared/Row";
import { ArrowDown, ArrowLeft, ArrowRight, ArrowUp, X } from "@/constants/icons";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { RoomItem } from "./roomItems";

const step = 0.05;
const nudges = [
  { icon: ArrowLeft, label: "Move left", x: -step, y: 0 },
  { icon: ArrowUp, label: "Move up", x: 0, y: -step },
  { icon: ArrowDown, label: "Move down", x: 0, y: step },
  { icon: ArrowRight, label: "Move right", x: step, y: 0 },
];

interface Props {
  item: RoomItem;
  onPin: (spot: Pin | null) => void;
  onClose: () => void;
}

export function PinPanel({ item: { name, pin }, onPin, onClose }: Props) {
  const where = pin ? describePin(pin) : "Tap the map where it is.";
  useAnnouncement(`${name}: ${where}`);
  return (
    <>
      <Row>
        <View aria-live="polite" style={styles.wide}>
          <AppText variant="strong" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {where}
          </AppText>
        </View>
        <IconButton icon={X} label="Done with this pin" onPress={onClose} />
      </Row>
      <Row gap="xxs">
        {pin &&
          nudges.map(({ x, y, ...button }) => (
            <IconButton key={button.label} {...button} onPress={() => onPin({ x: pin.x + x, y: pin.y + y })} />
          ))}
        <Button
          compact
          variant="secondary"
          label={pin ? "Unpin" : "Put it in the middle"}
          onPress={() => onPin(pin ? null : { x: 0.5, y: 0.5 })}
          style={styles.wide}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  wide: { flex: 1 },
});
