// Quantities of work are stored metric, and read and typed in the company's units.
import { areaSymbols, formatFigure, toMetres, toSquareMetres } from "../drying/units";
import type { LengthUnit } from "../records/measures";
import type { WorkUnit } from "../records/workItem";

export const workUnitLabels: Record<WorkUnit, string> = {
  area: "Area",
  length: "Length",
  hours: "Hours",
  each: "Count",
};

/** `stored` is one of the shown unit, in the unit that records hold. */
export function shownUnit(unit: WorkUnit, lengthUnit: LengthUnit) {
  if (unit === "area") return { symbol: areaSymbols[lengthUnit], stored: toSquareMetres(1, lengthUnit) };
  if (unit === "length") return { symbol: lengthUnit, stored: toMetres(1, lengthUnit) };
  return { symbol: unit === "hours" ? "h" : "each", stored: 1 };
}

interface Measured {
  quantity: number;
  unit: WorkUnit;
}

export const toPrinted = (figure: number) => Number(formatFigure(figure, 2));

export const shownQuantity = ({ quantity, unit }: Measured, lengthUnit: LengthUnit) =>
  toPrinted(quantity / shownUnit(unit, lengthUnit).stored);

/** "168 ft²" */
export const formatQuantity = (measured: Measured, lengthUnit: LengthUnit) =>
  `${shownQuantity(measured, lengthUnit)} ${shownUnit(measured.unit, lengthUnit).symbol}`;
