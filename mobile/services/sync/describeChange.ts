// One queued change in plain words, with all that was typed, so that a rejected one can be read before it is discarded.
import type { Company } from "@restoration/core/records/company";
import type { Fields, WordingContext } from "@restoration/core/records/defineEntity";
import { describeFields, wordingContext } from "@restoration/core/records/describeRecord";
import { kindOf, type SyncedRecord } from "@restoration/core/records/entities";
import { jobEntity } from "@restoration/core/records/job";
import { lookupIn, type FindRecord } from "@restoration/core/records/lineage";
import { photoEntity } from "@restoration/core/records/photo";
import { format } from "date-fns/format";
import { asShown, type QueueEntry } from "../records/changeQueue";

export type Units = Pick<Company, "tempUnit" | "lengthUnit">;

export const formatMoment = (time: string | number) => format(new Date(time), "MMM d, h:mm a");

export const wordingFor = ({ jobId }: QueueEntry, find: FindRecord, units: Units): WordingContext =>
  wordingContext(find, { ...units, timeZone: lookupIn(find)(jobEntity, jobId)?.timeZone ?? "UTC" });

export function describeChange(entry: QueueEntry, find: FindRecord, units: Units) {
  const { sequence, change, creates } = entry;
  const { edit, madeAt } = asShown(change);
  const { noun, defaults, times } = kindOf(edit.entity);
  const fields: Fields = edit.fields;
  const context = wordingFor(entry, find, units);
  // A removed member's phone holds an edit without its record.
  const record = find(edit.id) ?? ({ ...defaults, ...fields, entity: edit.entity } as SyncedRecord);
  const name = context.titleOf(edit.id);
  const verb = creates ? "New" : edit.fields.deletedAt ? "Deleted" : "Edited";

  const isStamped = (field: string) => times?.[field] === "stamped" && !change.picked?.includes(field);
  const goesWithoutSaying = (field: string) =>
    creates && (isStamped(field) || fields[field] === defaults[field] || fields[field] === name);
  const told = describeFields(record, fields, context).filter(({ field }) => !goesWithoutSaying(field));
  return {
    sequence,
    entity: edit.entity,
    title: `${verb} ${noun}${name ? `: ${name}` : ""}`,
    content: told.map(({ label, text }) => `${label}: ${text}`).join(" · "),
    madeAt,
    photo: lookupIn(find)(photoEntity, edit.id),
  };
}

export type DescribedChange = ReturnType<typeof describeChange>;
