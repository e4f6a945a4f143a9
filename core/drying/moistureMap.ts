// A room's map, and what is pinned on it.
import { equipmentName } from "../records/equipment";
import type { JobLog } from "../records/jobLog";
import type { Photo } from "../records/photo";
import type { Pin } from "../records/pin";
import type { Room } from "../records/room";
import { dryStateLabels, type DryState } from "./dryStatus";
import { roomOf } from "./points";
import { allPlacements } from "./unitHistory";

export interface RoomMap {
  room: Room;
  /** With none, the map is the outline, whose length runs across. */
  photo: Photo | undefined;
  /** Width over height. */
  aspect: number;
  isToScale: boolean;
}

/** A thinner outline would have no room for a pin. */
const mostAspect = 12;

export function mapOf({ photos }: Pick<JobLog, "photos">, room: Room): RoomMap {
  const photo = photos.find(({ id }) => id === room.mapPhotoId);
  if (photo) return { room, photo, aspect: photo.width / photo.height, isToScale: false };
  const measured = room.lengthM && room.widthM ? room.lengthM / room.widthM : undefined;
  const aspect = Math.min(mostAspect, Math.max(1 / mostAspect, measured ?? 4 / 3));
  return { room, photo, aspect, isToScale: aspect === measured };
}

export const describeMap = ({ photo, isToScale }: RoomMap) =>
  photo ? "Photo" : `Outline, ${isToScale ? "to scale" : "not to scale"}`;

export interface Pinnable {
  chamberId: string;
  roomId: string | null;
  pin: Pin | null;
}

/** Where a point or a placement is on its room's map as that is now, if anywhere. */
export function pinOf(log: Pick<JobLog, "rooms">, placed: Pinnable) {
  const room = roomOf(log, placed);
  return room && placed.pin && (placed.pin.photoId ?? null) === room.mapPhotoId ? placed.pin : undefined;
}

const toFraction = (value: number) => Math.round(Math.min(1, Math.max(0, value)) * 10_000) / 10_000;

/** A spot beyond the edge lands on it. */
export const pinAt = ({ photo }: RoomMap, { x, y }: Pin): Pin => ({
  x: toFraction(x),
  y: toFraction(y),
  ...(photo && { photoId: photo.id }),
});

/** "30% from the left, 80% from the top" */
export const describePin = ({ x, y }: Pin) =>
  `${Math.round(x * 100)}% from the left, ${Math.round(y * 100)}% from the top`;

export interface Marker {
  id: string;
  shape: DryState | "equipment";
  /** A point's number, or a unit's letter. */
  text: string;
  pin: Pin;
}

export const shapeLabels: Record<Marker["shape"], string> = { ...dryStateLabels, equipment: "Equipment" };

export const shapesAmong = (markers: readonly Marker[]) =>
  (Object.keys(shapeLabels) as Marker["shape"][]).filter((shape) => markers.some((marker) => marker.shape === shape));

const lettersFor = (index: number): string =>
  (index >= 26 ? lettersFor(Math.floor(index / 26) - 1) : "") + String.fromCharCode(65 + (index % 26));

/** The placements that are pinned in a room, each with its letter on that map. */
export const pinnedEquipment = (log: Pick<JobLog, "rooms" | "equipment">, room: Room) =>
  allPlacements(log)
    .flatMap((placement) => {
      const pin = placement.roomId === room.id && pinOf(log, placement);
      return pin ? { placement, pin } : [];
    })
    .map(({ placement, pin }, index) => ({
      placement,
      name: equipmentName(placement),
      marker: { id: placement.id, shape: "equipment", text: lettersFor(index), pin } satisfies Marker,
    }));
