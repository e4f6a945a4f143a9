// Lengths as people type them: 12'6", 12 ft 6, 12.5, 3,8 or 380 cm.
import { formatFigure, fromMetres, toMetres } from "../drying/units";
import { isWithin, rangeMessage, ranges, type LengthUnit } from "../records/measures";
import { readTypedNumber, toPlainCharacters, typedField, type Quantity, type TypedNumber } from "./typedNumber";

const metresIn = { ft: 0.3048, in: 0.0254, m: 1, cm: 0.01, mm: 0.001 };
type PartUnit = keyof typeof metresIn;

const spellings: [RegExp, PartUnit][] = [
  [/''|["”“″]|inch(?:es)?|ins?/g, "in"],
  [/'|f(?:ee|oo)?t/g, "ft"],
  [/centimet(?:re|er)s?/g, "cm"],
  [/millimet(?:re|er)s?/g, "mm"],
  [/met(?:re|er)s?/g, "m"],
];
const fractions: Record<string, string> = { "¼": " 1/4", "½": " 1/2", "¾": " 3/4" };
const examples: Record<LengthUnit, string> = { ft: `12' 6" or 12.5`, m: "3.8 or 380 cm" };

const figure = String.raw`(\d+/[1-9]\d*|\d+[ -]\d+/[1-9]\d*|\d+[.,]?\d*|[.,]\d+)`;
const lengthParts = new RegExp(`^${figure} ?(?:(ft|in|cm|mm|m)\\.?(?:[ ,-]*${figure} ?(?:(in|cm)\\.?)?)?)?$`);

const anyFigure: Quantity = { unit: "", range: { min: 0, max: Infinity }, toStored: (shown) => shown };

function readFigure(text: string): TypedNumber {
  const [, whole = 0, over, under] = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/.exec(text) ?? [];
  return under ? { value: Number(whole) + Number(over) / Number(under) } : readTypedNumber(text, anyFigure);
}

export const lengthQuantity = (unit: LengthUnit): Quantity => ({
  unit,
  range: { min: ranges.lengthM.min, max: Math.floor(fromMetres(ranges.lengthM.max, unit)) },
  toStored: (shown) => toMetres(shown, unit),
});

/** In metres. A bare number is in the company's unit, and a unit that is typed holds in any company. */
export function readTypedLength(typed: string, unit: LengthUnit): TypedNumber {
  const plain = toPlainCharacters(typed.replace(/[¼½¾]/g, (sign) => fractions[sign] ?? sign))
    .toLowerCase()
    .replace(/[‘’′´`]/g, "'")
    .replace(/\s+/g, " ");
  if (plain === "") return { value: null };
  const text = spellings.reduce((spelt, [pattern, name]) => spelt.replace(pattern, name), plain);
  const unreadable = { problem: `Enter a length, such as ${examples[unit]}` };

  const [, first, firstUnit = unit, second, secondUnit] = lengthParts.exec(text) ?? [];
  if (first === undefined) return unreadable;
  const smaller = firstUnit === "ft" ? "in" : "cm";
  if (second !== undefined) {
    // "3 m 8" could be 3.8 or 3.08.
    const isClear = firstUnit === "ft" || (firstUnit === "m" && (secondUnit !== undefined || /^\d\d$/.test(second)));
    if (!isClear || (secondUnit ?? smaller) !== smaller) return unreadable;
  }
  const [large, small] = [readFigure(first), readFigure(second ?? "")];
  if (large.problem !== undefined) return large;
  if (small.problem !== undefined) return small;
  if ((small.value ?? 0) >= (smaller === "in" ? 12 : 100)) return unreadable;

  const value = (large.value ?? 0) * metresIn[firstUnit as PartUnit] + (small.value ?? 0) * metresIn[smaller];
  return isWithin(value, ranges.lengthM) ? { value } : { problem: rangeMessage(lengthQuantity(unit).range, unit) };
}

export const optionalTypedLength = (unit: LengthUnit) => typedField((typed) => readTypedLength(typed, unit));

/** A stored length as its field shows it. */
export const shownLength = (metres: number | null | undefined, unit: LengthUnit) =>
  typeof metres === "number" ? formatFigure(fromMetres(metres, unit), 3) : "";
