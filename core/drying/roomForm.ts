// What a room's form accepts and shows. A wet floor or ceiling that is whole follows the room's size.
import { z } from "zod";
import { optionalTypedLength, shownLength } from "../input/typedLength";
import { areaQuantity, optionalTypedNumber } from "../input/typedNumber";
import { ranges, type LengthUnit } from "../records/measures";
import { roomEntity, type Room } from "../records/room";
import { floorOf, roomProblem, roundingSlack } from "./roomSize";
import { formatFigure, fromSquareMetres } from "./units";

const extent = z.enum(["dry", "part", "whole"]).nullable();
export type Extent = z.infer<typeof extent>;

const wetSurfaces = [
  { extent: "floorExtent", area: "wetFloorSqm" },
  { extent: "ceilingExtent", area: "wetCeilingSqm" },
] as const;

export const offsetsQuantity = { unit: "", range: ranges.offsets, toStored: (shown: number) => shown };

const wetArea = (chosen: Extent, part: number | null, whole: number | null) =>
  chosen && { dry: 0, part, whole }[chosen];

export function roomForm(typed: Record<"floorExtent" | "ceilingExtent", Extent>, unit: LengthUnit) {
  const isAboveZero = [(value: number | null) => value !== 0, "Enter more than 0"] as const;
  const side = optionalTypedLength(unit).refine(...isAboveZero);
  const area = optionalTypedNumber(areaQuantity(unit));
  const part = (chosen: Extent) =>
    chosen === "part" ? area.refine((value) => value !== null, "Enter the wet area") : z.string().transform(() => null);
  return z
    .object({
      name: roomEntity.fields.shape.name,
      lengthM: side,
      widthM: side,
      heightM: side,
      areaSqm: area.refine(...isAboveZero),
      floorExtent: extent,
      wetFloorSqm: part(typed.floorExtent),
      wetWallM: optionalTypedLength(unit),
      ceilingExtent: extent,
      wetCeilingSqm: part(typed.ceilingExtent),
      offsets: optionalTypedNumber(offsetsQuantity)
        .transform((count) => count ?? 0)
        .pipe(roomEntity.fields.shape.offsets),
      mainlyLowerWalls: z.boolean(),
    })
    .superRefine((room, context) => {
      const unsized = wetSurfaces.find((surface) => room[surface.extent] === "whole" && floorOf(room) === null);
      const problem = unsized
        ? { field: unsized.extent, message: "Give the room's length and width, or its area" }
        : roomProblem(room);
      if (problem) context.addIssue({ code: "custom", path: [problem.field], message: problem.message });
    });
}

export type TypedRoom = z.input<ReturnType<typeof roomForm>>;
export type ValidRoom = z.output<ReturnType<typeof roomForm>>;

function extentOf(room: Room | undefined, wetSqm: number | null | undefined): Extent {
  if (!room || typeof wetSqm !== "number") return null;
  if (wetSqm === 0) return "dry";
  return wetSqm >= (floorOf(room) ?? Infinity) - roundingSlack ? "whole" : "part";
}

/** A new room starts with the given height, since a building's ceilings seldom differ. */
export function shownRoom(room: Room | undefined, unit: LengthUnit, usualHeightM?: number | null): TypedRoom {
  const area = (sqm: number | null | undefined) => (sqm ? formatFigure(fromSquareMetres(sqm, unit), 2) : "");
  return {
    name: room?.name ?? "",
    lengthM: shownLength(room?.lengthM, unit),
    widthM: shownLength(room?.widthM, unit),
    heightM: shownLength(room ? room.heightM : usualHeightM, unit),
    areaSqm: area(room?.areaSqm),
    floorExtent: extentOf(room, room?.wetFloorSqm),
    wetFloorSqm: area(room?.wetFloorSqm),
    wetWallM: shownLength(room?.wetWallM, unit),
    ceilingExtent: extentOf(room, room?.wetCeilingSqm),
    wetCeilingSqm: area(room?.wetCeilingSqm),
    offsets: room?.offsets ? String(room.offsets) : "",
    mainlyLowerWalls: room?.mainlyLowerWalls ?? false,
  };
}

/** The record's fields. For a room that exists, `touched` is what was changed in the form. */
export function roomFields(valid: ValidRoom, touched: Partial<ValidRoom> = valid, room?: Room) {
  const { floorExtent: _floor, ceilingExtent: _ceiling, ...fields } = touched;
  const floor = floorOf({ ...(room ?? valid), ...fields });
  const isResized = room !== undefined && floor !== floorOf(room);
  for (const { extent: chosen, area } of wetSurfaces) {
    if (chosen in touched || area in touched || (isResized && valid[chosen] === "whole")) {
      fields[area] = wetArea(valid[chosen], valid[area], floor);
    }
  }
  return fields;
}
