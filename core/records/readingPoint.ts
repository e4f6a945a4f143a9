import type { z } from "zod";
import { formatMoisture, moistureSymbols } from "../drying/units";
import { defineEntity } from "./defineEntity";
import { instant, nameText, recordId } from "./fields";
import { isWithin, moistureScale, moistureValue, rangeMessage, ranges, type MoistureScale } from "./measures";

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
    name: nameText.min(1, "Enter the point's name"),
    material: nameText,
    dryGoal: moistureValue,
    scale: moistureScale,
    /** What the same material reads where it never got wet. */
    dryStandard: moistureValue.nullable(),
    /** When the material was torn out. */
    retiredAt: instant.nullable(),
    retiredReason: nameText,
  },
  defaults: { material: "", dryStandard: null, retiredAt: null, retiredReason: "" },
  owned: { jobId: recordId },
  parents: { chamberId: "chamber" },
  list: { name: "points", by: "createdAt" },
  times: { retiredAt: "either" },
  samePlace: ["name", "material", "scale", "dryGoal", "retiredAt"],
  fromCompany: ({ moistureScale: scale }) => ({ scale }),
  problem: ({ dryGoal, dryStandard, scale }) =>
    scaleProblem("dryGoal", dryGoal, scale) ?? scaleProblem("dryStandard", dryStandard, scale),
  title: ({ name }) => name,
  wording: {
    name: "Name",
    material: "Material",
    dryGoal: ["Dry goal", inOwnScale],
    dryStandard: ["Dry standard", inOwnScale],
    retiredAt: "Removed",
    retiredReason: "Reason",
  },
});

export type ReadingPoint = z.infer<typeof readingPointEntity.record>;
