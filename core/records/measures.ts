// What a meter can read. Everything here is metric; drying/units converts for display.
import { z } from "zod";

export const tempUnit = z.enum(["C", "F"]);
export const lengthUnit = z.enum(["m", "ft"]);
export const moistureScale = z.enum(["WME", "REF"]);
export type TempUnit = z.infer<typeof tempUnit>;
export type LengthUnit = z.infer<typeof lengthUnit>;
export type MoistureScale = z.infer<typeof moistureScale>;

export interface Range {
  min: number;
  max: number;
}

export const ranges = {
  tempC: { min: -20, max: 60 },
  rhPct: { min: 0, max: 100 },
  areaSqm: { min: 0, max: 1_000_000 },
  capacity: { min: 1, max: 100_000 },
  lengthM: { min: 0, max: 1_000 },
  offsets: { min: 0, max: 99 },
  workQuantity: { min: 0, max: 1_000_000 },
  WME: { min: 0, max: 100 },
  REF: { min: 0, max: 999 },
} satisfies Record<string, Range>;

export const isWithin = (value: number, { min, max }: Range) => value >= min && value <= max;

export const rangeMessage = ({ min, max }: Range, unit = "") => `Enter ${min} to ${max} ${unit}`.trim();

export const numberWithin = (range: Range, unit?: string) =>
  z.number().min(range.min, rangeMessage(range, unit)).max(range.max, rangeMessage(range, unit));

export const temperatureC = numberWithin(ranges.tempC, "°C");
export const relativeHumidity = numberWithin(ranges.rhPct, "%");
/** The wider of the two scales; `scaleProblem` holds a value to its own point's. */
export const moistureValue = numberWithin(ranges.REF);
