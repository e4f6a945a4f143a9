// What every drying edit is built from, and the Activity entries that go with one.
import { toInstant } from "@restoration/core/records/fields";
import type { Company } from "@restoration/core/records/company";
import type { Edit } from "@restoration/core/records/entities";
import type { JobLog } from "@restoration/core/records/jobLog";
import { limits } from "@restoration/core/records/limits";

export interface EditContext {
  log: JobLog;
  company: Pick<Company, "tempUnit" | "lengthUnit">;
  now: number;
  newId(): string;
}

type Kind = "reading" | "equipment";

const entryMarked =
  (mark: "correction" | null) =>
  ({ log, now, newId }: EditContext, kind: Kind, text: string): Edit => ({
    entity: "activity",
    id: newId(),
    fields: { jobId: log.job.id, kind, mark, text: text.slice(0, limits.notesCharacters), at: toInstant(now) },
  });

export const eventEntry = entryMarked(null);
/** Corrections are printed in the report. */
export const correctionEntry = entryMarked("correction");

/** Only what differs is sent, so that a colleague's changes to the other fields stand. */
export const differing = <Fields extends object>(record: NoInfer<Fields>, wanted: Partial<Fields>) =>
  Object.fromEntries(
    Object.entries(wanted).filter(([name, value]) => value !== undefined && value !== record[name as keyof Fields]),
  ) as Partial<Fields>;

export const isEmpty = (fields: object) => Object.keys(fields).length === 0;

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
