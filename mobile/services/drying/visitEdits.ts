// The edits that a visit makes. It leaves one Activity entry at each end, not one for every value.
import type { VisitStep } from "@restoration/core/drying/visitPlan";
import type { AirReading } from "@restoration/core/records/airReading";
import type { Edit } from "@restoration/core/records/entities";
import { countOf } from "@restoration/core/records/labels";
import type { Reading } from "@restoration/core/records/reading";
import { eventEntry, type EditContext } from "../editContext";
import { correctAirReading, correctReading } from "./readingEdits";

export type Taken = Reading | AirReading;

export interface VisitEntry {
  step: VisitStep;
  /** A point's value, or the air's °C and RH. */
  values: number[];
  takenAt: string;
}

export const valuesOf = (taken: Taken) => (taken.entity === "reading" ? [taken.value] : [taken.tempC, taken.rhPct]);

/** A step entered again corrects the reading that it made before. */
export function enterStep(
  context: EditContext,
  { step, values, takenAt }: VisitEntry,
  earlier: Taken | undefined,
): Edit[] {
  if (step.kind === "point") {
    const [value] = values;
    if (earlier?.entity === "reading") return correctReading(context, step.point, earlier, { value });
    return [{ entity: "reading", id: context.newId(), fields: { pointId: step.point.id, value, takenAt } }];
  }
  const [tempC, rhPct] = values;
  if (earlier?.entity === "airReading") return correctAirReading(context, earlier, { tempC, rhPct });
  const where = { jobId: context.log.job.id, place: step.place, chamberId: step.chamber?.id ?? null };
  return [{ entity: "airReading", id: context.newId(), fields: { ...where, tempC, rhPct, takenAt } }];
}

export const visitStarted = (context: EditContext) => eventEntry(context, "visit", "Visit started");

export function visitFinished(context: EditContext, taken: readonly Taken[]) {
  const moisture = taken.filter(({ entity }) => entity === "reading").length;
  const counts = `${countOf(moisture, "moisture reading")}, ${countOf(taken.length - moisture, "air reading")}`;
  return eventEntry(context, "visit", `Visit finished: ${counts}`);
}
