// What the form for work accepts, and the quantities that it offers.
import { z } from "zod";
import { pastTime } from "../drying/forms";
import { roomSize, roundingSlack } from "../drying/roomSize";
import { formatArea, formatFigure } from "../drying/units";
import { readTypedLength } from "../input/typedLength";
import { readTypedNumber, toPlainCharacters, typedField, type Quantity, type TypedNumber } from "../input/typedNumber";
import { ranges, type LengthUnit } from "../records/measures";
import type { Room } from "../records/room";
import { workEntity } from "../records/work";
import type { ItemDetails, WorkUnit } from "../records/workItem";
import { shownUnit } from "./workUnits";

export function workQuantity(unit: WorkUnit, lengthUnit: LengthUnit): Quantity {
  const { symbol, stored } = shownUnit(unit, lengthUnit);
  return { unit: symbol, range: ranges.workQuantity, toStored: (shown) => shown * stored };
}

const tooSmall = "Enter more than 0";

function readQuantity(typed: string, unit: WorkUnit, lengthUnit: LengthUnit): TypedNumber {
  if (toPlainCharacters(typed).startsWith("-")) return { problem: "A quantity cannot be negative" };
  if (unit === "length") return readTypedLength(typed, lengthUnit);
  return readTypedNumber(typed.replace(/h(?:ou)?rs?/i, "h"), workQuantity(unit, lengthUnit));
}

/** `unit` is the chosen item's. */
export const workForm = (unit: WorkUnit, lengthUnit: LengthUnit, now: number, heldTime?: string | null) =>
  workEntity.fields
    .pick({ chamberId: true, roomId: true, pointId: true, afterHours: true, photoIds: true, note: true })
    .extend({
      itemId: z.string().min(1, "Choose what was done"),
      quantity: typedField((typed) => readQuantity(typed, unit, lengthUnit)).pipe(
        z.number("Enter the quantity").positive(tooSmall),
      ),
      performedAt: pastTime(now, heldTime),
    });

/** Says what a typed area exceeds: the room's floor for extraction, and else all its surfaces. Null if it fits. */
export function beyondRoom(room: Room, { unit, category }: ItemDetails, typed: string, lengthUnit: LengthUnit) {
  if (unit !== "area") return null;
  const { floorSqm, surfaceSqm } = roomSize(room);
  const [parts, most] = category === "extraction" ? ["floor", floorSqm] : ["floor, walls and ceiling", surfaceSqm];
  const { value } = readQuantity(typed, unit, lengthUnit);
  return value && most && value > most + roundingSlack
    ? `${room.name} has ${formatArea(most, lengthUnit)} of ${parts}.`
    : null;
}

/** Each figure is in the company's unit, rounded as the room shows it. Of two that are equal, the first is kept. */
export function offeredQuantities(room: Room, unit: WorkUnit, lengthUnit: LengthUnit) {
  const size = roomSize(room);
  const offers: Partial<Record<WorkUnit, Record<string, number | null>>> = {
    area: {
      Floor: size.floorSqm,
      "Wet floor": size.wetFloorSqm,
      "Wet walls": size.wetWallsSqm,
      "Wet ceiling": size.wetCeilingSqm,
      "All wet parts": size.wetSqm,
      Walls: size.wallsSqm,
    },
    length: { Perimeter: size.perimeterM, Length: room.lengthM, Width: room.widthM },
  };
  const { symbol, stored } = shownUnit(unit, lengthUnit);
  return Object.entries(offers[unit] ?? {})
    .flatMap(([name, metric]) =>
      metric ? { name, figure: formatFigure(metric / stored, unit === "area" ? 1 : 2) } : [],
    )
    .filter(({ figure }, index, all) => all.findIndex((other) => other.figure === figure) === index)
    .map(({ name, figure }) => ({ value: figure, label: `${name} ${figure} ${symbol}` }));
}
