// Adding, changing and deleting a room, and choosing its map.
import { describeSize, floorOf } from "@restoration/core/drying/roomSize";
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import type { Edit, FieldsOf } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { roomEntity, type Room } from "@restoration/core/records/room";
import { correctionEntry, differences, eventEntry, inChamber, type EditContext } from "../editContext";

type RoomDetails = Omit<FieldsOf<"room">, "chamberId" | "deletedAt" | "mapPhotoId">;

const describe = ({ log, company }: EditContext, room: Room) =>
  [inChamber(log, room.name, room.chamberId), describeSize(room, company.lengthUnit)].filter(Boolean).join(", ");

export function addRoom(context: EditContext, chamberId: string, details: RoomDetails, id = context.newId()): Edit[] {
  const room = { ...roomEntity.defaults, ...details, chamberId } as Room;
  return [
    { entity: "room", id, fields: { chamberId, ...details } },
    eventEntry(context, "equipment", `Room added: ${describe(context, room)}`),
  ];
}

/** Equipment and work are billed against these figures, so replacing one is a correction. */
export function changeRoom(context: EditContext, room: Room, wanted: RoomDetails): Edit[] {
  const fields = changedFields<RoomDetails>(room, wanted);
  if (isEmpty(fields)) return [];
  const altersFigure = Object.keys(fields).some((name) => name !== "name" && room[name as keyof Room]);
  const entry = altersFigure ? correctionEntry : eventEntry;
  return [
    { entity: "room", id: room.id, fields },
    entry(context, "equipment", `Room ${room.name} changed: ${differences(context, room, fields)}`),
  ];
}

export const setRoomMap = ({ id, mapPhotoId: current }: Room, mapPhotoId: string | null): Edit[] =>
  mapPhotoId === current ? [] : [{ entity: "room", id, fields: { mapPhotoId } }];

/** Deleting a measured room takes its figures out of the sizing, so that is a correction too. */
export function deleteRoom(context: EditContext, room: Room): Edit[] {
  const entry = floorOf(room) ? correctionEntry : eventEntry;
  return [
    { entity: "room", id: room.id, fields: { deletedAt: toInstant(context.now) } },
    entry(context, "equipment", `Room deleted: ${describe(context, room)}`),
  ];
}
