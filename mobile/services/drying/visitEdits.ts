// The edits that a visit makes. It leaves one Activity entry at each end, not one for every value.
import { formatDateTime } from "@restoration/core/drying/calendar";
import type { VisitStep } from "@restoration/core/drying/visitPlan";
import type { AirReading } from "@restoration/core/records/airReading";
import type { Edit } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import type { Reading } from "@restoration/core/records/reading";
import type { Visit } from "@restoration/core/records/visit";
import { correctionEntry, eventEntry, withPicked, type EditContext } from "../editContext";
import { correctAirReading, correctReading } from "./readingEdits";

export type Taken = Reading | AirReading;
export type Visited = Pick<EditContext, "log" | "company">;

export interface VisitEntry {
  step: VisitStep;
  /** A point's value, or the air's °C and RH. */
  values: number[];
  takenAt: string;
}

export const valuesOf = (taken: Taken) => (taken.entity === "reading" ? [taken.value] : [taken.tempC, taken.rhPct]);

/** Whether a step can still take a reading. That of a removed point or dehumidifier can. */
export const isStanding = ({ chambers, points }: JobLog, step: VisitStep) =>
  step.kind === "point"
    ? points.some(({ id }) => id === step.point.id)
    : !step.chamber || chambers.some(({ id }) => id === step.chamber?.id);

/** A step entered again corrects the reading that it made before. */
export function enterStep(
  context: EditContext,
  visitId: string,
  { step, values, takenAt }: VisitEntry,
  earlier: Taken | undefined,
): Edit[] {
  if (step.kind === "point") {
    const [value] = values;
    if (earlier?.entity === "reading") return correctReading(context, step.point, earlier, { value });
    return [{ entity: "reading", id: context.newId(), fields: { pointId: step.point.id, visitId, value, takenAt } }];
  }
  const [tempC, rhPct] = values;
  if (earlier?.entity === "airReading") return correctAirReading(context, earlier, { tempC, rhPct });
  const { place, chamber, unit } = step;
  const where = { jobId: context.log.job.id, visitId, place, chamberId: chamber?.id ?? null, unitId: unit?.id ?? null };
  return [{ entity: "airReading", id: context.newId(), fields: { ...where, tempC, rhPct, takenAt } }];
}

/** A visit begins with its first value. `earlier` are readings that it made with no record, as under 1.0.0. */
export function startVisit(context: EditContext, id: string, entries: VisitEntry[], earlier: Taken[]): Edit[] {
  const [startedAt] = [...earlier, ...entries].map(({ takenAt }) => takenAt).sort();
  const visit: Edit = { entity: "visit", id, fields: { jobId: context.log.job.id, startedAt } };
  if (earlier.length === 0) return [visit, eventEntry(context, "visit", "Visit started")];
  const joined = earlier.map((taken): Edit => ({ entity: taken.entity, id: taken.id, fields: { visitId: id } }));
  // Its start is copied from a reading, and says nothing of what this phone's clock reads now.
  return [...withPicked([visit], [startedAt]), ...joined];
}

export function countTaken(taken: readonly Taken[]) {
  const moisture = taken.filter(({ entity }) => entity === "reading").length;
  return `${countOf(moisture, "moisture reading")}, ${countOf(taken.length - moisture, "air reading")}`;
}

export const finishVisit = (context: EditContext, visit: Visit | undefined, taken: readonly Taken[]): Edit[] => [
  ...(visit ? [{ entity: "visit" as const, id: visit.id, fields: { endedAt: toInstant(context.now) } }] : []),
  eventEntry(context, "visit", `Visit finished: ${countTaken(taken)}`),
];

export const visitTitle = ({ log }: EditContext, { startedAt }: { startedAt: string }) =>
  `Visit of ${formatDateTime(startedAt, log.job.timeZone)}`;

export const enteredAfterwards = (context: EditContext, visit: Visit) =>
  correctionEntry(context, "visit", `${visitTitle(context, visit)}: readings entered afterwards`);
