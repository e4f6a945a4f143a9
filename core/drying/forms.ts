// What the drying forms accept. A form's fields are named after the record's, and hold what was typed.
import { z } from "zod";
import {
  areaQuantity,
  humidityQuantity,
  moistureQuantity,
  optionalTypedNumber,
  requiredTypedNumber,
  temperatureQuantity,
} from "../input/typedNumber";
import { airPlace } from "../records/airReading";
import { chamberEntity } from "../records/chamber";
import { changedFields } from "../records/changedFields";
import { instant, nameText } from "../records/fields";
import { moistureScale, tempUnit, type LengthUnit, type MoistureScale, type TempUnit } from "../records/measures";
import { visitEntity } from "../records/visit";

/** Chosen in place of a chamber's or a point's id. */
export const newRecord = "new";

const chamberName = chamberEntity.fields.shape.name;

/** A time that the record already holds passes, even if the phone that stamped it ran fast. */
export const pastTime = (now: number, held?: string | null) =>
  z
    .string()
    .nullable()
    .pipe(z.string("Enter a date and time"))
    .pipe(instant)
    .refine((time) => time === held || Date.parse(time) <= now, "That time is in the future");

export const chamberForm = (unit: LengthUnit) =>
  z.object({ name: chamberName, areaSqm: optionalTypedNumber(areaQuantity(unit)) });

const pointFields = (typed: { chamberId: string; scale: MoistureScale }) => ({
  chamberId: z.string(),
  chamberName: typed.chamberId === newRecord ? chamberName : z.string(),
  name: nameText,
  material: nameText,
  meter: nameText,
  scale: moistureScale,
  dryGoal: requiredTypedNumber(moistureQuantity(typed.scale), "Enter the dry goal"),
});

export const pointForm = (typed: { chamberId: string; scale: MoistureScale }) =>
  z.object({
    ...pointFields(typed),
    roomId: z.string().nullable(),
    dryStandard: optionalTypedNumber(moistureQuantity(typed.scale)),
  });

export const removalForm = (now: number) =>
  z.object({ retiredReason: nameText.min(1, "Say why it was removed"), retiredAt: pastTime(now) });

/** `lastsMs` is how long the visit took: all of it moves with its start. */
export const visitForm = (now: number, held?: { startedAt: string; lastsMs: number }) =>
  z.object({
    startedAt: pastTime(now, held?.startedAt).refine(
      (time) => !held || time === held.startedAt || Date.parse(time) + held.lastsMs <= now,
      "The visit would then end in the future",
    ),
    note: visitEntity.fields.shape.note,
  });

const optionalAir = (typed: { tempUnit: TempUnit }) => ({
  tempUnit,
  tempC: optionalTypedNumber(temperatureQuantity(typed.tempUnit)),
  rhPct: optionalTypedNumber(humidityQuantity),
});

export const readingAirForm = (typed: { tempUnit: TempUnit }) => z.object(optionalAir(typed));

export const readingForm = (
  typed: { chamberId: string; pointId: string; scale: MoistureScale; tempUnit: TempUnit },
  now: number,
  heldTime?: string,
) =>
  z.object({
    ...pointFields(typed),
    pointId: z.string().min(1, "Choose a point"),
    value: requiredTypedNumber(moistureQuantity(typed.scale), "Enter the moisture value"),
    ...optionalAir(typed),
    takenAt: pastTime(now, heldTime),
  });

export const airReadingForm = (typed: { tempUnit: TempUnit }, now: number, heldTime?: string) =>
  z.object({
    place: airPlace,
    chamberId: z.string().nullable(),
    unitId: z.string().nullable().default(null),
    tempUnit,
    tempC: requiredTypedNumber(temperatureQuantity(typed.tempUnit), "Enter the temperature"),
    rhPct: requiredTypedNumber(humidityQuantity, "Enter the relative humidity"),
    takenAt: pastTime(now, heldTime),
  });

/**
 * The valid values of the fields whose text changed. A field shows its figure rounded and in the company's unit,
 * so saving one that was not touched would alter it.
 */
export function touchedValues<Valid extends object>(
  valid: Valid,
  shown: object | undefined,
  typed: object,
): Partial<Valid> {
  const touched = new Set(Object.keys(changedFields<object>(shown ?? {}, typed)));
  if (touched.has("tempUnit")) touched.add("tempC");
  return Object.fromEntries(Object.entries(valid).filter(([name]) => touched.has(name))) as Partial<Valid>;
}
