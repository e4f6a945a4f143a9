// The coded values that each kind's fields can hold, and how a row is read when it holds one that this version lacks.
import { z } from "zod";
import type { Fields } from "./defineEntity";
import { allKinds, kindOf, withDefaults, type SyncedRecord } from "./entities";

/** For a list, the values of its items. Null for a field that is not coded. */
export function choicesOf(schema: z.core.$ZodType): unknown[] | null {
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional || schema instanceof z.ZodArray) {
    return choicesOf(schema.unwrap());
  }
  if (schema instanceof z.ZodEnum) return schema.options;
  return schema instanceof z.ZodLiteral ? [...schema.values] : null;
}

export const isAmongChoices = (value: unknown, choices: readonly unknown[]): boolean =>
  Array.isArray(value) ? value.every((item) => choices.includes(item)) : value === null || choices.includes(value);

const codedFields = new Map<string, { field: string; choices: unknown[] }[]>(
  allKinds.map(({ name, record }) => [
    name,
    Object.entries(record.shape).flatMap(([field, schema]) => {
      const choices = field === "entity" ? null : choicesOf(schema);
      return choices ? { field, choices } : [];
    }),
  ]),
);

function standInFor(value: unknown, choices: unknown[], byDefault: unknown) {
  if (Array.isArray(value)) return choices.filter((choice) => value.includes(choice));
  if (choices.includes("other")) return "other";
  return byDefault === undefined ? choices[0] : byDefault;
}

/**
 * A stored row as screens read it. A value from a later version reads as "other", or else as the field's default or
 * its first choice. An edit carries only the fields that it changes, so the stand-in never replaces the true value.
 */
export function asKnown<Row extends SyncedRecord>(stored: Row): Row {
  let row: Row & Fields = withDefaults(stored);
  for (const { field, choices } of codedFields.get(row.entity) ?? []) {
    if (isAmongChoices(row[field], choices)) continue;
    row = { ...row, [field]: standInFor(row[field], choices, kindOf(row.entity).defaults[field]) };
  }
  return row;
}
