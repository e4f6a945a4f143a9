// What is, or could be, pinned in a room.
import { pointStatuses } from "@restoration/core/drying/dryStatus";
import { pinnedEquipment, pinOf, shapeLabels, type Marker } from "@restoration/core/drying/moistureMap";
import { roomOf } from "@restoration/core/drying/points";
import { allPlacements, isRunning } from "@restoration/core/drying/unitHistory";
import type { Edit } from "@restoration/core/records/entities";
import { equipmentName } from "@restoration/core/records/equipment";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { Pin } from "@restoration/core/records/pin";
import type { ReadingPoint } from "@restoration/core/records/readingPoint";
import type { Room } from "@restoration/core/records/room";
import { correctPlacement } from "@/services/drying/placementCorrections";
import { pinPoint } from "@/services/drying/pointEdits";
import type { EditContext } from "@/services/editContext";

export interface RoomItem extends Omit<Marker, "pin"> {
  name: string;
  detail: string;
  pin: Pin | undefined;
  /** Otherwise it is in the room's chamber, and in no room yet. */
  isInRoom: boolean;
  point?: ReadingPoint;
  pinEdits(context: EditContext, pin: Pin | null): Edit[];
}

export function roomItems(log: JobLog, room: Room): RoomItem[] {
  const isAtHand = (placed: Pick<ReadingPoint, "chamberId" | "roomId">) =>
    placed.chamberId === room.chamberId && (roomOf(log, placed) ?? room).id === room.id;

  const points = pointStatuses(log)
    .filter(({ point }) => isAtHand(point))
    .map(({ point, state, number, label }) => ({
      id: point.id,
      shape: state,
      text: String(number),
      name: label,
      detail: shapeLabels[state],
      pin: pinOf(log, point),
      isInRoom: point.roomId === room.id,
      point,
      pinEdits: (_: EditContext, pin: Pin | null) => pinPoint(point, { roomId: room.id, pin }),
    }));

  const markers = new Map(pinnedEquipment(log, room).map(({ marker }) => [marker.id, marker]));
  const units = allPlacements(log)
    .filter((placement) => isAtHand(placement) && (isRunning(placement) || markers.has(placement.id)))
    .map((placement) => {
      const { id } = placement;
      const { text = "", pin } = markers.get(id) ?? {};
      return {
        id,
        shape: "equipment" as const,
        text,
        name: [text, equipmentName(placement)].filter(Boolean).join(" · "),
        detail: isRunning(placement) ? "Running" : "Taken out",
        pin,
        isInRoom: placement.roomId === room.id,
        pinEdits: (context: EditContext, to: Pin | null) =>
          correctPlacement(context, placement, { roomId: room.id, pin: to }),
      };
    });
  return [...points, ...units];
}
