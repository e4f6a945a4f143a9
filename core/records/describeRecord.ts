// Records and edits in plain words, as each kind's description words them.
import { formatDateTime } from "../drying/calendar";
import { changedFields } from "./changedFields";
import type { Fields, WordingContext } from "./defineEntity";
import { isBare } from "./deletion";
import { kindOf, type SyncedRecord } from "./entities";
import { lookupIn, type FindRecord } from "./lineage";

/** `find` must know the records that the described ones name. */
export function wordingContext(
  find: FindRecord,
  { tempUnit, lengthUnit, timeZone }: Pick<WordingContext, "tempUnit" | "lengthUnit" | "timeZone">,
): WordingContext {
  const context: WordingContext = {
    tempUnit,
    lengthUnit,
    timeZone,
    lookup: lookupIn(find),
    titleOf(id) {
      const record = id === null ? undefined : find(id);
      return record && !isBare(record) ? kindOf(record.entity).title?.(record, context) : undefined;
    },
  };
  return context;
}

function describeValue(record: SyncedRecord, field: string, value: unknown, context: WordingContext) {
  const { wording, times, parents, links } = kindOf(record.entity);
  const words = wording?.[field];
  if (value === null || value === undefined || value === "") return "none";
  if (typeof words === "object") return words[1](value, context, record);
  if (typeof value === "boolean") return value ? "yes" : "no";
  if (typeof value !== "string") return String(value);
  if (times?.[field]) return formatDateTime(value, context.timeZone);
  return (parents?.[field] ?? links?.[field]) ? (context.titleOf(value) ?? "none") : value;
}

/** Those of the fields that the record's kind tells, each with its label and its value as a person reads it. */
export const describeFields = (record: SyncedRecord, fields: Fields, context: WordingContext) =>
  Object.entries(kindOf(record.entity).wording ?? {}).flatMap(([field, words]) => {
    if (words === undefined || fields[field] === undefined) return [];
    const label = typeof words === "string" ? words : words[0];
    return { field, label, text: describeValue(record, field, fields[field], context) };
  });

/** "moisture from 41 % WME to 14 % WME; humidity from none to 50%". Empty when nothing that is told differs. */
export function describeDifferences(record: SyncedRecord & Fields, wanted: Fields, context: WordingContext) {
  const fields = changedFields<Fields>(record, wanted);
  const changes = describeFields({ ...record, ...fields }, fields, context).map(
    ({ field, label, text }) =>
      `${label.toLowerCase()} from ${describeValue(record, field, record[field], context)} to ${text}`,
  );
  return changes.join("; ");
}
