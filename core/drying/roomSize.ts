// A room's surfaces and volume, in metres. Whatever its measurements do not give is null.
import type { Chamber } from "../records/chamber";
import type { JobLog } from "../records/jobLog";
import type { LengthUnit } from "../records/measures";
import { formatArea, formatLength } from "./units";

type Measure = number | null;
export type RoomMeasures = Record<
  "lengthM" | "widthM" | "heightM" | "areaSqm" | "wetFloorSqm" | "wetWallM" | "wetCeilingSqm",
  Measure
>;

const times = (left: Measure, right: Measure) => (left === null || right === null ? null : left * right);
const sum = (parts: Measure[]) =>
  parts.reduce((total, part) => (total === null || part === null ? null : total + part), 0);
// Two phones' edits can leave a wet part larger than its whole.
const atMost = (part: Measure, whole: Measure) => part && Math.min(part, whole ?? part);

export const floorOf = ({ areaSqm, lengthM, widthM }: Pick<RoomMeasures, "areaSqm" | "lengthM" | "widthM">) =>
  areaSqm ?? times(lengthM, widthM);

export function roomSize(room: RoomMeasures) {
  const floorSqm = floorOf(room);
  const perimeterM = times(2, sum([room.lengthM, room.widthM]));
  const wallsSqm = times(perimeterM, room.heightM);
  const wetWallM = atMost(room.wetWallM, room.heightM);
  const wet = {
    wetFloorSqm: atMost(room.wetFloorSqm, floorSqm),
    wetWallsSqm: wetWallM && times(perimeterM, wetWallM),
    wetCeilingSqm: atMost(room.wetCeilingSqm, floorSqm),
  };
  const isWetKnown = Object.values(wet).some((part) => part !== null) && (!wetWallM || perimeterM !== null);
  return {
    floorSqm,
    perimeterM,
    wallsSqm,
    volumeCum: times(floorSqm, room.heightM),
    /** Floor, walls and ceiling. */
    surfaceSqm: sum([floorSqm, wallsSqm, floorSqm]),
    wetWallM,
    ...wet,
    /** Once any part is given, one that is left out counts as dry. */
    wetSqm: isWetKnown ? sum(Object.values(wet).map((part) => part ?? 0)) : null,
  };
}

/** As it was typed, or else its rooms' floors if all of them are measured. */
export const chamberArea = ({ rooms }: Pick<JobLog, "rooms">, { id, areaSqm }: Pick<Chamber, "id" | "areaSqm">) =>
  areaSqm ?? (sum(rooms.filter(({ chamberId }) => chamberId === id).map(floorOf)) || null);

/** Allows for a whole that was shown rounded, and typed back as its wet part. */
export const roundingSlack = 0.05;

export function roomProblem(room: RoomMeasures) {
  const exceeds = (part: Measure, whole: Measure, slack: number) =>
    part !== null && whole !== null && part > whole + slack;
  const field = (["wetFloorSqm", "wetCeilingSqm"] as const).find((name) =>
    exceeds(room[name], floorOf(room), roundingSlack),
  );
  if (field) return { field, message: "The wet area cannot be larger than the room" };
  return exceeds(room.wetWallM, room.heightM, 0.005)
    ? { field: "wetWallM", message: "The wet height cannot be above the ceiling" }
    : null;
}

/** "12 ft × 14 ft, 8 ft high, 168 ft²". Empty for a room that has not been measured. */
export function describeSize(room: RoomMeasures, unit: LengthUnit) {
  const { lengthM, widthM, heightM } = room;
  const floor = floorOf(room);
  return [
    lengthM && widthM && `${formatLength(lengthM, unit)} × ${formatLength(widthM, unit)}`,
    heightM && `${formatLength(heightM, unit)} high`,
    floor && formatArea(floor, unit),
  ]
    .filter(Boolean)
    .join(", ");
}

/** "floor 168 ft², walls to 2 ft". Empty when nothing is given as wet. */
export function describeWetParts(room: RoomMeasures, unit: LengthUnit) {
  const { wetFloorSqm, wetWallM, wetCeilingSqm } = roomSize(room);
  return [
    wetFloorSqm && `floor ${formatArea(wetFloorSqm, unit)}`,
    wetWallM && `walls to ${formatLength(wetWallM, unit)}`,
    wetCeilingSqm && `ceiling ${formatArea(wetCeilingSqm, unit)}`,
  ]
    .filter(Boolean)
    .join(", ");
}
