// Adding, re-dating and deleting a whole visit afterwards, each with at most one correction entry.
import { formatDateTime } from "@restoration/core/drying/calendar";
import type { LoggedVisit } from "@restoration/core/drying/visits";
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import type { Edit } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { correctionEntry, withPicked, type EditContext } from "../editContext";
import { describeTaken } from "./readingEdits";
import { countTaken, visitTitle } from "./visitEdits";

type VisitDetails = Pick<LoggedVisit, "startedAt" | "note">;

export const takenIn = ({ readings, airReadings }: LoggedVisit) => [...readings, ...airReadings];

/** Its correction entry comes with its first reading. */
export const addPastVisit = ({ log }: EditContext, id: string, details: VisitDetails) =>
  withPicked([{ entity: "visit", id, fields: { jobId: log.job.id, ...details } }], [details.startedAt]);

/** Its readings keep their distance from its start. A day's readings that had no visit become one. */
export function changeVisit(context: EditContext, visit: LoggedVisit, wanted: Partial<VisitDetails>): Edit[] {
  const changed = changedFields<VisitDetails>(visit, wanted);
  if (isEmpty(changed)) return [];
  const { record } = visit;
  const { startedAt = visit.startedAt } = changed;
  const shiftMs = Date.parse(startedAt) - Date.parse(visit.startedAt);
  const shifted = (time: string) => toInstant(Date.parse(time) + shiftMs);
  const visitId = record?.id ?? context.newId();
  const taken = takenIn(visit);

  const endedAt = record?.endedAt ? shifted(record.endedAt) : null;
  const fields = record ? { ...changed, endedAt } : { ...changed, startedAt, jobId: context.log.job.id };
  const edits = withPicked(
    [
      { entity: "visit", id: visitId, fields, startedFrom: { note: visit.note } },
      ...taken.map(({ entity, id, takenAt }): Edit => ({ entity, id, fields: { visitId, takenAt: shifted(takenAt) } })),
    ],
    [startedAt, endedAt, ...taken.map(({ takenAt }) => shifted(takenAt))],
  );
  if (shiftMs === 0) return edits;
  const text = `${visitTitle(context, visit)} re-dated to ${formatDateTime(startedAt, context.log.job.timeZone)}`;
  return [...edits, correctionEntry(context, "visit", `${text}, with ${countTaken(taken)}`)];
}

/** Deletes the readings that it shows, and keeps their figures in the entry. Any that arrive later stay in the log. */
export function deleteVisit(context: EditContext, visit: LoggedVisit): Edit[] {
  const taken = takenIn(visit);
  const fields = { deletedAt: toInstant(context.now) };
  const figures = taken.map((each) => `${describeTaken(context, each)}.`);
  return [
    ...[...taken, ...(visit.record ? [visit.record] : [])].map(({ entity, id }): Edit => ({ entity, id, fields })),
    correctionEntry(
      context,
      "visit",
      [`${visitTitle(context, visit)} deleted, with ${countTaken(taken)}.`, ...figures].join(" "),
    ),
  ];
}
