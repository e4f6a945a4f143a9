// Numbers as people type them, turned into stored values or a message for beside the field.
import { z } from "zod";
import {
  areaSymbols,
  fromCelsius,
  fromSquareMetres,
  moistureSymbols,
  tempSymbols,
  toCelsius,
  toSquareMetres,
} from "../drying/units";
import {
  isWithin,
  rangeMessage,
  ranges,
  type LengthUnit,
  type MoistureScale,
  type Range,
  type TempUnit,
} from "../records/measures";

/** What a field measures. Its range is in the unit shown. */
export interface Quantity {
  unit: string;
  range: Range;
  toStored(shown: number): number;
}

const unchanged = (shown: number) => shown;

export const humidityQuantity: Quantity = { unit: "%", range: ranges.rhPct, toStored: unchanged };

export const moistureQuantity = (scale: MoistureScale): Quantity => ({
  unit: moistureSymbols[scale],
  range: ranges[scale],
  toStored: unchanged,
});

export const temperatureQuantity = (unit: TempUnit): Quantity => ({
  unit: tempSymbols[unit],
  range: { min: fromCelsius(ranges.tempC.min, unit), max: fromCelsius(ranges.tempC.max, unit) },
  toStored: (shown) => toCelsius(shown, unit),
});

export const areaQuantity = (unit: LengthUnit): Quantity => ({
  unit: areaSymbols[unit],
  range: { min: ranges.areaSqm.min, max: Math.floor(fromSquareMetres(ranges.areaSqm.max, unit)) },
  toStored: (shown) => toSquareMetres(shown, unit),
});

export type TypedNumber = { value: number | null; problem?: never } | { problem: string; value?: never };

const numberThenUnit = /^([+-]?(?:\d+[.,]?\d*|[.,]\d+))([^\d.,]*)$/;
const thousandsOrDecimal = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const symbolsOf = (unit: string): string[] =>
  unit
    .replace(/[º˚]/g, "°")
    .toLowerCase()
    .match(/[a-z]+|\S/g) ?? [];

/** Keypads in other scripts give full-width, Arabic or Persian digits; each of those runs starts at a multiple of 16. */
export const toPlainCharacters = (typed: string) =>
  typed
    .replace(/[０-９٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[−–－]/g, "-")
    .replace(/[．٫]/g, ".")
    .replace(/％/g, "%")
    .trim();

/** An empty field gives null, never 0. */
export function readTypedNumber(typed: string, { unit, range, toStored }: Quantity): TypedNumber {
  const text = toPlainCharacters(typed).replace(/sq\.? ?(ft|m)\.?|(ft|m)2$/i, "$1$2²");
  if (text === "") return { value: null };

  const [, digits, typedUnit = ""] = numberThenUnit.exec(text) ?? [];
  if (digits === undefined) return { problem: "Enter a number, such as 14.5" };
  if (!symbolsOf(typedUnit).every((symbol) => symbolsOf(unit).includes(symbol)))
    return { problem: `Enter a number in ${unit}` };
  if (thousandsOrDecimal.test(digits)) {
    const [whole, decimal] = [digits.replace(",", ""), Number(digits.replace(",", "."))];
    return { problem: `The comma could mean ${whole} or ${decimal}. Write one of those` };
  }

  // Adding 0 turns a typed "-0" into 0.
  const shown = Number(digits.replace(",", ".")) + 0;
  return isWithin(shown, range) ? { value: toStored(shown) } : { problem: rangeMessage(range, unit) };
}

export const typedField = (read: (typed: string) => TypedNumber) =>
  z.string().transform((typed, context) => {
    const { value, problem } = read(typed);
    if (problem === undefined) return value;
    context.addIssue(problem);
    return z.NEVER;
  });

export const optionalTypedNumber = (quantity: Quantity) => typedField((typed) => readTypedNumber(typed, quantity));

export const requiredTypedNumber = (quantity: Quantity, whenEmpty: string) =>
  optionalTypedNumber(quantity).pipe(z.number(whenEmpty));
