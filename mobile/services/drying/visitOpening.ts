// The state in which a visit opens: fresh, as it was left, or with what a past visit already holds.
import { airStepKey, planVisit } from "@restoration/core/drying/visitPlan";
import { visitsOf } from "@restoration/core/drying/visits";
import type { Visit } from "@restoration/core/records/visit";
import type { Taken, Visited } from "./visitEdits";
import type { RememberedVisit } from "./visitMemory";
import type { VisitState } from "./visitState";

const stepKeyOf = (taken: Taken) =>
  taken.entity === "reading" ? taken.pointId : airStepKey(taken.place, taken.chamberId, taken.unitId);

export function openingState({ log, company }: Visited, remembered?: RememberedVisit, past?: Visit): VisitState {
  const steps = planVisit(log, past?.startedAt);
  // An outlet that names no unit, as 1.0.0's do not, stands for the chamber's first.
  const inPlan = (stepKey: string) => steps.find(({ key }) => `${key} `.startsWith(`${stepKey} `))?.key ?? stepKey;
  const byStep = <Value>(entries: [string, Value][]) =>
    Object.fromEntries(entries.map(([key, value]) => [inPlan(key), value]));

  const { readings = [], airReadings = [] } = (past ? visitsOf(log).find(({ id }) => id === past.id) : log) ?? {};
  const ownIds = new Set(Object.values(remembered?.recordIds ?? {}));
  const own = [...readings, ...airReadings].filter(({ id }) => past ?? ownIds.has(id));
  const taken = byStep(own.map((reading) => [stepKeyOf(reading), reading]));

  const leftAt = remembered?.stepKey && inPlan(remembered.stepKey);
  const resumes = leftAt === null || steps.some(({ key }) => key === leftAt);
  return {
    steps,
    taken,
    past: past?.startedAt,
    stepKey: (resumes ? leftAt : steps.find(({ key }) => !taken[key])?.key) ?? null,
    field: (resumes && remembered?.field) || 0,
    drafts: byStep(Object.entries(remembered?.drafts ?? {})),
    tempUnit: remembered?.tempUnit ?? company.tempUnit,
    leftPlan: null,
    unsaved: [],
    question: null,
    justSkipped: false,
    restarted: false,
    problem: null,
    failure: null,
  };
}
