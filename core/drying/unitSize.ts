// A dehumidifier's rating as a company reads it, and the size by which a unit is billed.
import type { DehumidifierKind, UnitDetails } from "../records/equipment";
import { dehumidifierLabels, equipmentLabels } from "../records/labels";
import type { LengthUnit } from "../records/measures";
import { formatFigure } from "./units";

export const litresPerPint = 0.473176473;
export const cubicMetresPerCubicFoot = 0.3048 ** 3;

/** `stored` is one of the shown unit, in the unit that records hold. */
export function capacityUnit(kind: DehumidifierKind | null, lengthUnit: LengthUnit) {
  if (lengthUnit === "m") return { symbol: kind === "desiccant" ? "m³/h" : "L/day", stored: 1 };
  return kind === "desiccant"
    ? { symbol: "CFM", stored: cubicMetresPerCubicFoot * 60 }
    : { symbol: "pints/day", stored: litresPerPint };
}

/** "70 pints/day". Pints are whole, as units are rated and billed. */
export function formatCapacity(capacity: number, kind: DehumidifierKind | null, lengthUnit: LengthUnit) {
  const { symbol, stored } = capacityUnit(kind, lengthUnit);
  return `${formatFigure(capacity / stored, stored === litresPerPint ? 0 : 1)} ${symbol}`;
}

/** "LGR, 70 pints/day". Empty when neither is known. */
export function describeSize({ type, kind, capacity }: UnitDetails, lengthUnit: LengthUnit) {
  if (type !== "dehumidifier") return "";
  const parts = [kind && dehumidifierLabels[kind], capacity !== null && formatCapacity(capacity, kind, lengthUnit)];
  return parts.filter(Boolean).join(", ");
}

/** "Sample 7000 · LGR, 70 pints/day" */
export const describeUnit = (unit: UnitDetails, lengthUnit: LengthUnit) =>
  [unit.model, describeSize(unit, lengthUnit)].filter(Boolean).join(" · ");

const bands = [
  { fromPints: 0, ft: "up to 69 pints", m: "up to 32 L" },
  { fromPints: 70, ft: "70 to 109 pints", m: "33 to 51 L" },
  { fromPints: 110, ft: "110 to 159 pints", m: "52 to 75 L" },
  { fromPints: 160, ft: "160 pints or more", m: "76 L or more" },
];

/** "Dehumidifier, 70 to 109 pints". A unit with no size goes by its type alone. `rank` orders the sizes of one type. */
export function billingSize({ type, kind, capacity }: UnitDetails, lengthUnit: LengthUnit) {
  const name = equipmentLabels[type];
  if (type === "dehumidifier" && kind === "desiccant") {
    const airflow = capacity === null ? "" : `, ${formatCapacity(capacity, kind, lengthUnit)}`;
    return { label: `${name}, desiccant${airflow}`, rank: bands.length + (capacity ?? 0) };
  }
  const pints = type === "dehumidifier" && capacity !== null ? Math.round(capacity / litresPerPint) : -1;
  const rank = bands.findLastIndex(({ fromPints }) => pints >= fromPints);
  const band = bands[rank];
  return { label: band ? `${name}, ${band[lengthUnit]}` : name, rank };
}
