// Adds a room, or measures, renames or deletes one. Only its name is needed.
import { offsetsQuantity, roomFields, roomForm, shownRoom } from "@restoration/core/drying/roomForm";
import type { TypedRoom, ValidRoom } from "@restoration/core/drying/roomForm";
import { areaQuantity } from "@restoration/core/input/typedNumber";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { DeleteButton } from "@/components/readings/DeleteButton";
import { useEditedRecord } from "@/components/readings/useEditedRecord";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { FormSheet } from "@/components/shared/FormSheet";
import { LengthField } from "@/components/shared/LengthField";
import { NumberField } from "@/components/shared/NumberField";
import { Row } from "@/components/shared/Row";
import { TextField } from "@/components/shared/TextField";
import { useCompany } from "@/hooks/useCompany";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import { addRoom, changeRoom, deleteRoom } from "@/services/drying/roomEdits";
import { inChamber } from "@/services/editContext";

const extents = [
  { value: "dry", label: "Dry" },
  { value: "part", label: "Partly wet" },
  { value: "whole", label: "All wet" },
];
const yesOrNo = [
  { value: false, label: "No" },
  { value: true, label: "Yes" },
];

interface Props {
  log: JobLog;
  chamberId: string;
  roomId?: string;
  onClose: () => void;
  onDeleted?: () => void;
}

export function RoomSheet({ log, chamberId, roomId, onClose, onDeleted }: Props) {
  const { record: room, blockedReason } = useEditedRecord(log, log.rooms, roomId);
  const { lengthUnit } = useCompany();
  const save = useSaveEdits(log);
  const { form, touched } = useTypedForm<TypedRoom, ValidRoom>(
    (typed) => roomForm(typed, lengthUnit),
    shownRoom(room, lengthUnit, log.rooms.at(-1)?.heightM),
  );
  const { control } = form;
  const [floor, ceiling] = useWatch({ control, name: ["floorExtent", "ceilingExtent"] });
  const area = { control, quantity: areaQuantity(lengthUnit) };

  return (
    <FormSheet
      {...{ form, onClose, blockedReason }}
      title={room ? "Edit room" : inChamber(log, "Add room", chamberId)}
      submitLabel="Save room"
      onSubmit={(valid) =>
        save((context) =>
          room
            ? changeRoom(context, room, roomFields(valid, touched(valid), room))
            : addRoom(context, chamberId, roomFields(valid)),
        )
      }
    >
      <TextField control={control} name="name" label="Room name" placeholder="Kitchen" autoFocus={!room} />
      <Row style={styles.pair}>
        <LengthField control={control} name="lengthM" label="Length" style={styles.half} />
        <LengthField control={control} name="widthM" label="Width" style={styles.half} />
      </Row>
      <LengthField control={control} name="heightM" label="Ceiling height" optional />
      <NumberField {...area} name="areaSqm" label="Floor area" hint="Only if it is not length × width." optional />
      <ChoiceField control={control} name="floorExtent" label="Floor" options={extents} optional />
      {floor === "part" && <NumberField {...area} name="wetFloorSqm" label="Wet floor" />}
      <LengthField control={control} name="wetWallM" label="Walls wet up to" optional />
      <ChoiceField control={control} name="mainlyLowerWalls" label="Mainly the lower walls are wet" options={yesOrNo} />
      <ChoiceField control={control} name="ceilingExtent" label="Ceiling" options={extents} optional />
      {ceiling === "part" && <NumberField {...area} name="wetCeilingSqm" label="Wet ceiling" />}
      <NumberField
        control={control}
        name="offsets"
        label="Insets and offsets"
        hint={`How many are deeper than ${lengthUnit === "ft" ? "18 in" : "45 cm"}.`}
        quantity={offsetsQuantity}
        optional
      />
      {room && (
        <DeleteButton
          {...{ form, log, onDeleted }}
          what="room"
          id={room.id}
          message="Its points, photos, equipment and work stay with the job. Its size and its pins are lost."
          disabled={blockedReason !== null}
          build={(context) => deleteRoom(context, room)}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: "flex-start" },
  half: { flex: 1 },
});
