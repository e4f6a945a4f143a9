// A room's map, on which a tap makes a point of the material that is picked.
import type { Material } from "@restoration/core/drying/materials";
import { describeMap, mapOf } from "@restoration/core/drying/moistureMap";
import { formatMoisture } from "@restoration/core/drying/units";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { Pin } from "@restoration/core/records/pin";
import type { Room } from "@restoration/core/records/room";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { Choice } from "@/components/shared/Choice";
import { Row } from "@/components/shared/Row";
import { space } from "@/constants/theme";
import { useMaterials } from "@/hooks/useMaterials";
import { MapEditor } from "./MapEditor";
import { MapKey } from "./MapKey";
import { MapSheet } from "./MapSheet";
import type { RoomItem } from "./roomItems";

interface Props {
  log: JobLog;
  room: Room;
  items: readonly RoomItem[];
  chosenId: string | undefined;
  canEdit: boolean;
  onTap: (pin: Pin, material: Material | undefined) => void;
  onChoose: (id: string) => void;
  onMove: (id: string, pin: Pin) => Promise<void>;
}

export function MapCard({ log, room, items, onTap, ...editor }: Props) {
  const materials = useMaterials(log);
  const [pickedName, setPickedName] = useState("");
  const [isChoosingMap, setIsChoosingMap] = useState(false);
  const picked = materials.find(({ material }) => material === pickedName);
  const map = mapOf(log, room);
  const markers = items.flatMap(({ pin, ...item }) => (pin ? { ...item, pin } : []));
  const options = [
    ...materials.map(({ material }) => ({ value: material, label: material })),
    { value: "", label: "Other…" },
  ];
  const setUp = picked && [picked.material, `goal ${formatMoisture(picked.dryGoal, picked.scale)}`, picked.meter];

  return (
    <Card>
      <View style={styles.map}>
        <MapEditor {...{ map, markers }} {...editor} onTap={(pin) => onTap(pin, picked)} />
      </View>
      {editor.canEdit && (
        <>
          {materials.length > 0 && (
            <Choice label="Material" variant="chips" options={options} value={pickedName} onChange={setPickedName} />
          )}
          <AppText variant="label">
            {setUp ? `Each tap adds a point: ${setUp.filter(Boolean).join(", ")}` : "Tap the map to add a point there."}
          </AppText>
        </>
      )}
      {markers.length > 0 && <MapKey markers={markers} />}
      <Row>
        <AppText variant="detail" color="textSecondary" style={styles.words}>
          {describeMap(map)}
        </AppText>
        <Button
          compact
          variant="secondary"
          label="Change map"
          disabled={!editor.canEdit}
          onPress={() => setIsChoosingMap(true)}
        />
      </Row>
      {isChoosingMap && <MapSheet {...{ log, room }} onClose={() => setIsChoosingMap(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { margin: -space.md },
  words: { flex: 1 },
});
