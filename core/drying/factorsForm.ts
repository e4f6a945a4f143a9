// The owner's sizing factors, as they are shown and typed in the company's units.
import { z } from "zod";
import { optionalTypedNumber, requiredTypedNumber, type Quantity } from "../input/typedNumber";
import type { DehumidifierKind } from "../records/equipment";
import { equipmentDayRule } from "../records/equipmentRules";
import type { LengthUnit } from "../records/measures";
import { cubicFootPerPint, type SizingFactors } from "../records/sizingFactors";
import { areaSymbols, formatFigure, toMetres, toSquareMetres } from "./units";

const scaled = (unit: string, stored: number): Quantity => ({
  unit,
  range: { min: 0.1, max: 1_000 },
  toStored: (shown) => shown * stored,
});

export function factorQuantities(unit: LengthUnit) {
  const perRating = unit === "m" ? scaled("m³", 1) : scaled("ft³", cubicFootPerPint);
  return {
    area: scaled(areaSymbols[unit], toSquareMetres(1, unit)),
    length: scaled(unit, toMetres(1, unit)),
    conventional: perRating,
    lgr: perRating,
    desiccant: scaled("/h", 1),
  };
}

const shownAs = ({ toStored }: Quantity, stored: number | null) =>
  stored === null ? "" : formatFigure(stored / toStored(1), 2);

export function shownFactors(factors: SizingFactors, unit: LengthUnit) {
  const quantities = factorQuantities(unit);
  const { area, length } = quantities;
  const span = ({ from, to }: SizingFactors["floorSqm"]) => ({ from: shownAs(area, from), to: shownAs(area, to) });
  const byClass = (kind: DehumidifierKind) => {
    const shown = (stored: number | null) => shownAs(quantities[kind], stored);
    const { class1, class2, class3, class4 } = factors[kind];
    return { class1: shown(class1), class2: shown(class2), class3: shown(class3), class4: shown(class4) };
  };
  return {
    floorSqm: span(factors.floorSqm),
    upperSqm: span(factors.upperSqm),
    lowerWallM: shownAs(length, factors.lowerWallM),
    smallRoomSqm: shownAs(area, factors.smallRoomSqm),
    conventional: byClass("conventional"),
    lgr: byClass("lgr"),
    desiccant: byClass("desiccant"),
  };
}

/** A factor is shown rounded, so one that still reads as one of `exact` does keeps that value. */
export function equipmentRulesForm(unit: LengthUnit, ...exact: SizingFactors[]) {
  const quantities = factorQuantities(unit);
  function unrounded(quantity: Quantity, read: (factors: SizingFactors) => number | null): Quantity {
    const held = (shown: number) => exact.map(read).find((stored) => shownAs(quantity, stored) === String(shown));
    return { ...quantity, toStored: (shown) => held(shown) ?? quantity.toStored(shown) };
  }
  const required = (...field: Parameters<typeof unrounded>) =>
    requiredTypedNumber(unrounded(...field), "Enter a number");
  const span = (name: "floorSqm" | "upperSqm") =>
    z
      .object({
        from: required(quantities.area, (factors) => factors[name].from),
        to: required(quantities.area, (factors) => factors[name].to),
      })
      .refine(({ from, to }) => from <= to, { path: ["to"], message: "This cannot be less than the first figure" });
  const byClass = (kind: DehumidifierKind) => {
    const field = (name: keyof SizingFactors["lgr"]) =>
      optionalTypedNumber(unrounded(quantities[kind], (factors) => factors[kind][name]));
    return z.object({
      class1: field("class1"),
      class2: field("class2"),
      class3: field("class3"),
      class4: field("class4"),
    });
  };
  return z.object({
    equipmentDayRule,
    factors: z.object({
      floorSqm: span("floorSqm"),
      upperSqm: span("upperSqm"),
      lowerWallM: required(quantities.length, ({ lowerWallM }) => lowerWallM),
      smallRoomSqm: required(quantities.area, ({ smallRoomSqm }) => smallRoomSqm),
      conventional: byClass("conventional"),
      lgr: byClass("lgr"),
      desiccant: byClass("desiccant"),
    }),
  });
}
