// How many air movers a room's wet surfaces suggest.
import type { Room } from "../records/room";
import type { SizingFactors } from "../records/sizingFactors";
import { roomSize } from "./roomSize";
import { toMetres } from "./units";

export interface Count {
  least: number;
  most: number;
}

/** `amount` is in m², m or offsets. */
export type AirMoverPart = Count & {
  basis: "room" | "smallRoom" | "floor" | "upper" | "offsets" | "lowerWalls";
  amount: number;
};

/** Walls up to here are dried by the floor's air movers. */
export const lowerWallHeightM = toMetres(2, "ft");

/** Feet come back from metric with a little noise, which must not add a unit. */
export const roundUp = (figure: number) => Math.max(0, Math.ceil(figure - 1e-6));

export const addCounts = (counts: readonly Count[]): Count => ({
  least: counts.reduce((sum, { least }) => sum + least, 0),
  most: counts.reduce((sum, { most }) => sum + most, 0),
});

const exactly = (basis: AirMoverPart["basis"], count: number, amount = count) => ({
  basis,
  amount,
  least: count,
  most: count,
});

const onePer = (basis: AirMoverPart["basis"], amount: number, { from, to }: SizingFactors["floorSqm"]) => ({
  basis,
  amount,
  least: roundUp(amount / Math.max(from, to)),
  most: roundUp(amount / Math.min(from, to)),
});

/** Empty for a room in which nothing is wet, and null for one that lacks a measurement. */
export function airMoverParts(room: Room, factors: SizingFactors): AirMoverPart[] | null {
  const { floorSqm, perimeterM, wetFloorSqm, wetWallM, wetCeilingSqm } = roomSize(room);
  const wetParts = [wetFloorSqm, wetWallM, wetCeilingSqm];
  if (!room.mainlyLowerWalls && !wetParts.some(Boolean)) return wetParts.every((part) => part === null) ? null : [];
  if (floorSqm !== null && floorSqm < factors.smallRoomSqm - 1e-6) return [exactly("smallRoom", 1)];
  if (room.mainlyLowerWalls) {
    return perimeterM === null ? null : [exactly("lowerWalls", roundUp(perimeterM / factors.lowerWallM), perimeterM)];
  }

  // 2 ft is typed as 0.61 m, which is not meant to be above it.
  const aboveM = (wetWallM ?? 0) - lowerWallHeightM;
  const hasUpperWall = aboveM > 0.005;
  if (hasUpperWall && perimeterM === null) return null;
  const upperSqm = (wetCeilingSqm ?? 0) + (hasUpperWall ? aboveM * (perimeterM ?? 0) : 0);
  return [
    exactly("room", 1),
    onePer("floor", wetFloorSqm ?? 0, factors.floorSqm),
    onePer("upper", upperSqm, factors.upperSqm),
    exactly("offsets", room.offsets),
  ].filter(({ most }) => most > 0);
}
