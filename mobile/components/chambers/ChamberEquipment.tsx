// A chamber's equipment, running units first and then by name.
import { byTypeAndIdentifier } from "@restoration/core/drying/companyUnits";
import type { EquipmentUnit } from "@restoration/core/drying/equipmentTime";
import { roomOf } from "@restoration/core/drying/points";
import { isRunning, type Placement } from "@restoration/core/drying/unitHistory";
import type { JobLog } from "@restoration/core/records/jobLog";
import { PlacementRow } from "./PlacementRow";

export type EquipmentTask =
  | { sheet: "place"; chamberId: string }
  | { sheet: "placement"; placement: Placement }
  | { sheet: "dayRule" }
  | { sheet: "departure"; unitId?: string };

interface Props {
  log: JobLog;
  chamberId: string;
  units: EquipmentUnit[];
  canEdit: boolean;
  onOpen: (task: EquipmentTask) => void;
}

export function ChamberEquipment({ log, chamberId, units, canEdit, onOpen }: Props) {
  return units
    .flatMap((unit) =>
      unit.placements.flatMap((placement) => (placement.chamberId === chamberId ? { placement, unit } : [])),
    )
    .sort(
      ({ placement: left }, { placement: right }) =>
        Number(isRunning(right)) - Number(isRunning(left)) || byTypeAndIdentifier(left, right),
    )
    .map(({ placement, unit }) => (
      <PlacementRow
        key={placement.id}
        {...{ placement, unit, canEdit }}
        job={log.job}
        roomName={roomOf(log, placement)?.name}
        onEdit={() => onOpen({ sheet: "placement", placement })}
        onTakeOut={() => onOpen({ sheet: "departure", unitId: unit.id })}
      />
    ));
}
