// What every edit is built from, and the Activity entries that go with one.
import type { Activity } from "@restoration/core/records/activity";
import type { Company } from "@restoration/core/records/company";
import type { Edit, FieldsOf } from "@restoration/core/records/entities";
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

export const activityEntry = (
  { now, newId }: Pick<EditContext, "now" | "newId">,
  { text, ...fields }: FieldsOf<"activity"> & Pick<Activity, "jobId" | "kind" | "text">,
): Edit => ({
  entity: "activity",
  id: newId(),
  fields: { at: toInstant(now), text: text.slice(0, limits.notesCharacters), ...fields },
});

const entryMarked = (mark: Activity["mark"]) => (context: EditContext, kind: Activity["kind"], text: string) =>
  activityEntry(context, { jobId: context.log.job.id, kind, mark, text });

export const eventEntry = entryMarked(null);
/** Corrections are printed in the report. */
export const correctionEntry = entryMarked("correction");

/** "value from 41 % WME to 14 % WME", or nothing for a field that was not edited. */
export function changeOf<Value>(
  name: string,
  before: Value | null,
  after: Value | null | undefined,
  show: (value: Value) => string,
) {
  if (after === undefined) return [];
  const shown = (value: Value | null) => (value === null || value === "" ? "none" : show(value));
  return [`${name} from ${shown(before)} to ${shown(after)}`];
}

export const chamberNameIn = ({ chambers }: Pick<JobLog, "chambers">, chamberId: string | null) =>
  chambers.find(({ id }) => id === chamberId)?.name;

/** "North wall in Basement" */
export function inChamber(log: Pick<JobLog, "chambers">, name: string, chamberId: string | null) {
  const chamberName = chamberNameIn(log, chamberId);
  return chamberName === undefined ? name : `${name} in ${chamberName}`;
}
