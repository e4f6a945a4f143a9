// A room's points and equipment as a list, and those of its chamber that are in no room yet.
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { IconButton } from "@/components/shared/IconButton";
import { ListRow } from "@/components/shared/ListRow";
import { MapPin, MapPinPlus, Plus } from "@/constants/icons";
import type { RoomItem } from "./roomItems";

interface Props {
  items: readonly RoomItem[];
  canEdit: boolean;
  onChoose: (id: string) => void;
  /** With no id, for a new point. */
  onEditPoint: (pointId?: string) => void;
}

export function RoomContents({ items, canEdit, onChoose, onEditPoint }: Props) {
  const rowOf = ({ id, name, detail, pin, point }: RoomItem) => (
    <ListRow
      key={id}
      title={name}
      detail={pin ? detail : `${detail} · not on the map`}
      onPress={canEdit && point ? () => onEditPoint(id) : undefined}
      trailing={
        <IconButton
          icon={pin ? MapPin : MapPinPlus}
          label={pin ? `Move the pin of ${name}` : `Put ${name} on the map`}
          disabled={!canEdit}
          onPress={() => onChoose(id)}
        />
      }
    />
  );
  const elsewhere = items.filter(({ isInRoom }) => !isInRoom);
  return (
    <>
      <Card title="In this room">
        {items.filter(({ isInRoom }) => isInRoom).map(rowOf)}
        <Button
          compact
          icon={Plus}
          variant="secondary"
          label="Add point"
          disabled={!canEdit}
          onPress={() => onEditPoint()}
        />
      </Card>
      {elsewhere.length > 0 && <Card title="In no room yet">{elsewhere.map(rowOf)}</Card>}
    </>
  );
}
