// One unit's time in one chamber, with the hours and days of the unit's whole stay.
import { formatShortDateTime } from "@restoration/core/drying/calendar";
import { equipmentName, isRunning, type EquipmentUnit } from "@restoration/core/drying/equipmentTime";
import { formatFigure } from "@restoration/core/drying/units";
import type { Equipment } from "@restoration/core/records/equipment";
import { countOf } from "@restoration/core/records/labels";
import AirVent from "lucide-react-native/icons/air-vent";
import DropletOff from "lucide-react-native/icons/droplet-off";
import Fan from "lucide-react-native/icons/fan";
import Heater from "lucide-react-native/icons/heater";
import LogOut from "lucide-react-native/icons/log-out";
import Plug from "lucide-react-native/icons/plug";
import { IconButton } from "@/components/shared/IconButton";
import { ListRow } from "@/components/shared/ListRow";

const icons = { dehumidifier: DropletOff, air_mover: Fan, air_scrubber: AirVent, heater: Heater, other: Plug };

interface Props {
  placement: Equipment;
  unit: EquipmentUnit;
  timeZone: string;
  canEdit: boolean;
  onEdit: () => void;
  onTakeOut: () => void;
}

export function PlacementRow({ placement, unit, timeZone, canEdit, onEdit, onTakeOut }: Props) {
  const { placedAt, removedAt, type } = placement;
  const name = equipmentName(placement);
  const time = (instant: string) => formatShortDateTime(instant, timeZone);
  const stay = removedAt ? `${time(placedAt)} to ${time(removedAt)}` : `Running since ${time(placedAt)}`;
  const total = `${formatFigure(unit.hours)} h · ${countOf(unit.days, "day")}${unit.placements.length > 1 ? " in all" : ""}`;
  const running = isRunning(placement);
  return (
    <ListRow
      icon={icons[type]}
      tone={running ? "progress" : "neutral"}
      title={name}
      detail={`${stay}\n${placement === unit.latest ? total : "Moved to another chamber"}`}
      onPress={canEdit ? onEdit : undefined}
      trailing={
        running && <IconButton icon={LogOut} label={`Move or remove ${name}`} disabled={!canEdit} onPress={onTakeOut} />
      }
    />
  );
}
