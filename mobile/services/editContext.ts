// What every edit is built from, and the Activity entries that go with one.
import { entryTopics, type Activity, type EntryTopic } from "@restoration/core/records/activity";
import type { Company } from "@restoration/core/records/company";
import type { Fields } from "@restoration/core/records/defineEntity";
import { describeDifferences, wordingContext } from "@restoration/core/records/describeRecord";
import { kindOf, type Edit, type FieldsOf, type SyncedRecord } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import { limits } from "@restoration/core/records/limits";

/** For a new job, and for records that belong to no job. */
export interface CompanyEditContext {
  company: Pick<Company, "id" | "tempUnit" | "lengthUnit">;
  now: number;
  newId(): string;
}

export interface EditContext extends CompanyEditContext {
  log: JobLog;
}

type EntryFields = Omit<FieldsOf<"activity">, "kind" | "topic"> &
  Pick<Activity, "jobId" | "text"> & { topic: EntryTopic };

export function activityEntry(
  { now, newId }: Pick<EditContext, "now" | "newId">,
  { topic, text, at, ...fields }: EntryFields,
): Edit {
  const kind = entryTopics[topic];
  const told = { kind, topic: topic === kind ? null : topic, text: text.slice(0, limits.notesCharacters) };
  return { entity: "activity", id: newId(), fields: { at: at ?? toInstant(now), ...told, ...fields } };
}

/** `at` is when it happened, if that was not now. */
export const eventEntry = (context: EditContext, topic: EntryTopic, text: string, at?: string) =>
  activityEntry(context, { jobId: context.log.job.id, topic, text, at });

/** Corrections are printed in the report. */
export const correctionEntry = (context: EditContext, topic: EntryTopic, text: string) =>
  activityEntry(context, { jobId: context.log.job.id, topic, text, mark: "correction" });

/** Says in each edit which of its times are among those that a person picked, so that no wrong clock moves them. */
export const withPicked = (edits: readonly Edit[], times: readonly unknown[]): Edit[] =>
  edits.map((edit) => {
    const fields: Fields = edit.fields;
    const isPicked = (name: string) => typeof fields[name] === "string" && times.includes(fields[name]);
    return {
      ...edit,
      picked: [...(edit.picked ?? []), ...Object.keys(kindOf(edit.entity).times ?? {}).filter(isPicked)],
    };
  });

/** "moisture from 41 % WME to 14 % WME", in the words of the record's kind. */
export function differences({ log, company }: EditContext, record: SyncedRecord, wanted: Fields) {
  const records: SyncedRecord[] = Object.values(log).flat();
  const find = (id: string) => records.find((each) => each.id === id);
  return describeDifferences(record, wanted, wordingContext(find, { ...company, timeZone: log.job.timeZone }));
}

export const chamberNameIn = ({ chambers }: Pick<JobLog, "chambers">, chamberId: string | null) =>
  chambers.find(({ id }) => id === chamberId)?.name;

/** "North wall in Basement" */
export function inChamber(log: Pick<JobLog, "chambers">, name: string, chamberId: string | null) {
  const chamberName = chamberNameIn(log, chamberId);
  return chamberName === undefined ? name : `${name} in ${chamberName}`;
}
