import { z } from "zod";
import { formatMoisture, moistureSymbols } from "../drying/units";
import { defineEntity } from "./defineEntity";
import { instant, nameText, recordId } from "./fields";
import { isWithin, moistureScale, moistureValue, rangeMessage, ranges, type MoistureScale } from "./measures";
import { pin } from "./pin";

export function scaleProblem(field: string, value: number | null, scale: MoistureScale) {
  if (value === null || isWithin(value, ranges[scale])) return null;
  return { field, message: rangeMessage(ranges[scale], moistureSymbols[scale]) };
}

const inOwnScale = (value: number, _context: unknown, { scale }: { scale: MoistureScale }) =>
  formatMoisture(value, scale);

export const readingPointEntity = defineEntity({
  name: "readingPoint",
  noun: "reading point",
  countedAs: () => "point",
  writable: {
    chamberId: recordId,
    /** The chambers that it has left, oldest first. Air that was read with it stays where it was read. */
    formerChambers: z
      .array(z.object({ chamberId: recordId, untilMs: z.int() }))
      .max(100, "This point has changed chamber 100 times. Add a new one"),
    roomId: recordId.nullable(),
    pin: pin.nullable(),
    /** As its phone gave it. Read it through `pointNumbers`. */
    number: z.int().min(1).max(1_000_000).nullable(),
    /** Its place in the walk through its room, where that is not its number. */
    order: z.number().nullable(),
    name: nameText.min(1, "Enter the point's name"),
    material: nameText,
    meter: nameText,
    dryGoal: moistureValue,
    scale: moistureScale,
    /** What the same material reads where it never got wet. */
    dryStandard: moistureValue.nullable(),
    /** When the material was torn out. */
    retiredAt: instant.nullable(),
    retiredReason: nameText,
  },
  defaults: {
    formerChambers: [],
    roomId: null,
    pin: null,
    number: null,
    order: null,
    meter: "",
    material: "",
    dryStandard: null,
    retiredAt: null,
    retiredReason: "",
  },
  owned: { jobId: recordId },
  parents: { chamberId: "chamber" },
  links: { roomId: "room" },
  list: { name: "points", by: "createdAt" },
  times: { retiredAt: "either" },
  samePlace: ["name", "number", "material", "scale", "dryGoal", "retiredAt"],
  fromCompany: ({ moistureScale: scale }) => ({ scale }),
  problem: ({ dryGoal, dryStandard, scale }) =>
    scaleProblem("dryGoal", dryGoal, scale) ?? scaleProblem("dryStandard", dryStandard, scale),
  title: ({ name }) => name,
  wording: {
    name: "Name",
    number: "Number",
    chamberId: "Chamber",
    roomId: "Room",
    pin: ["Pin", () => "placed"],
    order: ["Order", () => "changed"],
    material: "Material",
    meter: "Meter",
    dryGoal: ["Dry goal", inOwnScale],
    dryStandard: ["Dry standard", inOwnScale],
    retiredAt: "Removed",
    retiredReason: "Reason",
  },
});

export type ReadingPoint = z.infer<typeof readingPointEntity.record>;
