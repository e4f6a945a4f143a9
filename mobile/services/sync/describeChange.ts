// One queued change in plain words, with all that was typed, so that a rejected one can be read before it is discarded.
import { minuteMs } from "@restoration/core/drying/calendar";
import type { Company } from "@restoration/core/records/company";
import type { Fields, WordingContext } from "@restoration/core/records/defineEntity";
import { describeFields, wordingContext } from "@restoration/core/records/describeRecord";
import { kindOf, type SyncedRecord } from "@restoration/core/records/entities";
import { jobEntity } from "@restoration/core/records/job";
import { lookupIn, parentOf, type FindRecord } from "@restoration/core/records/lineage";
import { photoEntity } from "@restoration/core/records/photo";
import { format } from "date-fns/format";
import { asShown, type QueueEntry } from "../records/changeQueue";

export type Units = Pick<Company, "tempUnit" | "lengthUnit">;

export const formatMoment = (time: string | number) => format(new Date(time), "MMM d, h:mm a");

export const wordingFor = ({ jobId }: QueueEntry, find: FindRecord, units: Units): WordingContext =>
  wordingContext(find, { ...units, timeZone: lookupIn(find)(jobEntity, jobId)?.timeZone ?? "UTC" });

/** What the record lies in below its job, outermost first. */
function placesOf(record: SyncedRecord | undefined, find: FindRecord, context: WordingContext): string[] {
  const parent = record && parentOf(record.entity, record);
  if (!parent || parent.entity === "job") return [];
  return [...placesOf(find(parent.id), find, context), context.titleOf(parent.id) ?? ""];
}

/** "New reading: Cellar · Stud". A reading is titled by its point, which is also where it lies. */
export function titleOfChange(verb: string, record: SyncedRecord, find: FindRecord, context: WordingContext) {
  const path = [...new Set([...placesOf(record, find, context), context.titleOf(record.id)])]
    .filter(Boolean)
    .join(" · ");
  return `${verb} ${kindOf(record.entity).noun}${path && `: ${path}`}`;
}

export function describeChange(entry: QueueEntry, find: FindRecord, units: Units) {
  const { sequence, change, creates } = entry;
  const { edit, madeAt } = asShown(change);
  const { defaults, times } = kindOf(edit.entity);
  const fields: Fields = edit.fields;
  const context = wordingFor(entry, find, units);
  // A removed member's phone holds an edit without its record.
  const record = find(edit.id) ?? ({ ...defaults, ...fields, entity: edit.entity } as SyncedRecord);
  const name = context.titleOf(edit.id);
  const verb = creates ? "New" : edit.fields.deletedAt ? "Deleted" : "Edited";

  const isStamped = (field: string) =>
    times?.[field] === "stamped" && Math.abs(Date.parse(String(fields[field])) - Date.parse(madeAt)) < minuteMs;
  const goesWithoutSaying = (field: string) =>
    creates && (isStamped(field) || fields[field] === defaults[field] || fields[field] === name);
  const told = describeFields(record, fields, context).filter(({ field }) => !goesWithoutSaying(field));
  return {
    sequence,
    entity: edit.entity,
    title: titleOfChange(verb, record, find, context),
    content: told.map(({ label, text }) => `${label}: ${text}`).join(" · "),
    madeAt,
    photo: lookupIn(find)(photoEntity, edit.id),
  };
}

export type DescribedChange = ReturnType<typeof describeChange>;
