// A step's words.
import { airPlaceName } from "@restoration/core/drying/outlets";
import { formatMoisture } from "@restoration/core/drying/units";
import type { VisitStep } from "@restoration/core/drying/visitPlan";
import type { TempUnit } from "@restoration/core/records/measures";
import { describeAir } from "@/components/readings/airFigures";
import { enteredValues, hasDraft, type VisitState } from "@/services/drying/visitState";

export const stepTitle = (step: VisitStep) => (step.kind === "point" ? step.point.name : airPlaceName(step));

export const stepPlace = ({ chamber }: VisitStep) => chamber?.name ?? "Around the site";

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
