// A step's words.
import { mapOf, pinOf } from "@restoration/core/drying/moistureMap";
import { airPlaceName } from "@restoration/core/drying/outlets";
import { materialBeside, pointNumbers, roomOf } from "@restoration/core/drying/points";
import { formatMoisture } from "@restoration/core/drying/units";
import type { VisitStep } from "@restoration/core/drying/visitPlan";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { TempUnit } from "@restoration/core/records/measures";
import { describeAir } from "@/components/readings/airFigures";
import { enteredValues, hasDraft, type VisitState } from "@/services/drying/visitState";

export const stepTitle = (step: VisitStep) => (step.kind === "point" ? step.name : airPlaceName(step));

export const stepPlace = ({ chamber }: VisitStep) => chamber?.name ?? "Around the site";

/** Where a step is read: in words, and on its room's map if it has a pin. */
export function stepPosition(log: JobLog, step: VisitStep) {
  if (step.kind !== "point") return { place: stepPlace(step) };
  const point = log.points.find(({ id }) => id === step.point.id) ?? step.point;
  const [room, pin] = [roomOf(log, point), pinOf(log, point)];
  const text = String(pointNumbers(log).get(point.id) ?? "");
  const words = [room?.name ?? stepPlace(step), materialBeside(point), point.meter];
  return {
    place: words.filter(Boolean).join(" · "),
    spot: room && pin && { map: mapOf(log, room), marker: { id: point.id, shape: "unread" as const, text, pin } },
  };
}

export function describeValues(step: VisitStep, [first = 0, second = 0]: number[], unit: TempUnit) {
  return step.kind === "point"
    ? formatMoisture(first, step.point.scale)
    : describeAir({ tempC: first, rhPct: second }, unit);
}

export function describeOutcome(state: VisitState, step: VisitStep) {
  if (hasDraft(state, step)) return "Typed, but not entered with Next";
  const values = enteredValues(state, step);
  return values ? describeValues(step, values, state.tempUnit) : "Not read";
}
