// Where a visit stands, and what each key does to that. Nothing here is stored.
import { isFarFromLast } from "@restoration/core/drying/dryStatus";
import { formatFigure, fromCelsius } from "@restoration/core/drying/units";
import type { VisitStep } from "@restoration/core/drying/visitPlan";
import {
  humidityQuantity,
  moistureQuantity,
  readTypedNumber,
  temperatureQuantity,
} from "@restoration/core/input/typedNumber";
import type { JobLog } from "@restoration/core/records/jobLog";
import { isStanding, valuesOf, type Taken, type VisitEntry } from "./visitEdits";
import type { RememberedVisit } from "./visitMemory";

export interface VisitState extends Pick<RememberedVisit, "stepKey" | "field" | "tempUnit" | "drafts"> {
  steps: VisitStep[];
  /** The start of a visit that is being entered afterwards. */
  past: string | undefined;
  /** What became of the step on screen meanwhile. It stays, so that digits meant for it reach no other. */
  leftPlan: "removed" | "deleted" | null;
  /** Only its own button answers yes, so a double tap cannot. */
  question: { about: "skipping" | "farValue"; message: string; yes: string } | null;
  /** Skip rests for a moment, so that a double tap passes one step. */
  justSkipped: boolean;
  /** The visit on screen lapsed, and this one took its place. */
  restarted: boolean;
  /** By step: the readings stored. */
  taken: Partial<Record<string, Taken>>;
  /** Entered, and on their way to the database. */
  unsaved: VisitEntry[];
  /** Why the field's text cannot be entered. */
  problem: string | null;
  /** Why the unsaved entries are stuck. The keypad waits until they are stored. */
  failure: string | null;
}

const longestNumber = 6;

export const currentStep = ({ steps, stepKey }: VisitState) => steps.find(({ key }) => key === stepKey);

/** The summary comes after the last step. */
export const positionOf = ({ steps, stepKey }: VisitState) =>
  stepKey === null ? steps.length : steps.findIndex(({ key }) => key === stepKey);

export const previousStep = (state: VisitState) => state.steps[positionOf(state) - 1];

export const hasDraft = ({ drafts }: VisitState, { key }: VisitStep) => drafts[key]?.some(Boolean) ?? false;

export function enteredValues({ unsaved, taken }: VisitState, { key }: VisitStep) {
  const stored = taken[key];
  return unsaved.findLast(({ step }) => step.key === key)?.values ?? (stored && valuesOf(stored));
}

/** Each field of a step, with what is typed in it or else what this visit entered. Earlier visits never fill one in. */
export function fieldsOf(state: VisitState, step: VisitStep) {
  const entered = enteredValues(state, step);
  const kinds =
    step.kind === "point"
      ? [{ label: "Moisture", quantity: moistureQuantity(step.point.scale), show: String }]
      : [
          {
            label: "Temperature",
            quantity: temperatureQuantity(state.tempUnit),
            show: (tempC: number) => formatFigure(fromCelsius(tempC, state.tempUnit), 2),
          },
          { label: "Humidity", quantity: humidityQuantity, show: String },
        ];
  return kinds.map(({ label, quantity, show }, index) => {
    const draft = state.drafts[step.key]?.[index] ?? null;
    const held = entered?.[index];
    if (draft === null)
      return { label, quantity, text: held === undefined ? "" : show(held), value: held ?? null, problem: undefined };
    const { value = null, problem } = readTypedNumber(draft, quantity);
    return { label, quantity, text: draft, value, problem };
  });
}

export type VisitField = ReturnType<typeof fieldsOf>[number];

function afterKey(text: string, key: string, signed: boolean) {
  if (key === "erase") return text.slice(0, -1);
  if (key === "-") return text.startsWith("-") ? text.slice(1) : `${signed ? "-" : ""}${text}`;
  if (text.length >= longestNumber || (key === "." && text.includes("."))) return text;
  return text + key;
}

/** Takes a digit, ".", "-" or "erase". A digit typed over an entered or queried value replaces it. */
export function typeKey(state: VisitState, key: string): Partial<VisitState> {
  const step = currentStep(state);
  const field = step && fieldsOf(state, step)[state.field];
  if (!step || !field) return {};
  const [first = null, second = null] = state.drafts[step.key] ?? [];
  const draft = [first, second];
  const typedSoFar = state.question?.about === "farValue" ? null : draft[state.field];
  const before = typedSoFar ?? (key === "erase" || key === "-" ? field.text : "");
  draft[state.field] = afterKey(before, key, field.quantity.range.min < 0);
  return { drafts: { ...state.drafts, [step.key]: draft }, problem: null };
}

/** Null goes to the summary. */
export function goToStep(state: VisitState, stepKey: string | null): Partial<VisitState> {
  if (stepKey === state.stepKey) return {};
  const steps = state.leftPlan ? state.steps.filter(({ key }) => key !== state.stepKey) : state.steps;
  return { steps, stepKey, field: 0, leftPlan: null, restarted: false, problem: null };
}

/** The next step that has no value yet, so that fixing a slip leads back to where the visit was. */
export const followingStep = (state: VisitState) =>
  state.steps.slice(positionOf(state) + 1).find((step) => !enteredValues(state, step));

/** Forgets what was typed, and moves on. */
function leaveStep(state: VisitState): Partial<VisitState> {
  const drafts = Object.fromEntries(Object.entries(state.drafts).filter(([key]) => key !== state.stepKey));
  return { ...goToStep(state, followingStep(state)?.key ?? null), drafts };
}

/** The point's reading before this visit's. */
export const lastReading = ({ taken, past }: VisitState, { readings }: JobLog, pointId: string) =>
  readings.findLast(
    (reading) =>
      reading.pointId === pointId && reading.id !== taken[pointId]?.id && reading.takenAt <= (past ?? reading.takenAt),
  );

function enterValues(state: VisitState, step: VisitStep, takenAt: string): Partial<VisitState> {
  const values = fieldsOf(state, step).flatMap(({ value }) => value ?? []);
  const unsaved = state.drafts[step.key] ? [...state.unsaved, { step, values, takenAt }] : state.unsaved;
  return { ...leaveStep(state), unsaved };
}

/** With nothing typed it stays put: a double tap must not skip a point and shift every value after it. */
export function pressNext(state: VisitState, takenAt: string, log: JobLog): Partial<VisitState> {
  const step = currentStep(state);
  if (!step) return {};
  if (state.leftPlan === "deleted") return leaveStep(state);

  const fields = fieldsOf(state, step);
  const field = fields[state.field];
  if (!field || field.value === null) return { problem: field?.problem ?? "Type the value, or tap Skip" };
  if (state.field < fields.length - 1) return { field: state.field + 1, problem: null };
  const unfilled = fields.findIndex(({ value }) => value === null);
  if (unfilled >= 0) return { field: unfilled, problem: fields[unfilled]?.problem ?? null };

  const last = step.kind === "point" && hasDraft(state, step) && lastReading(state, log, step.point.id);
  if (last && isFarFromLast(field.value, last.value, step.point.scale)) {
    const message = `${field.value} after ${last.value}? If not, type it again.`;
    return { question: { about: "farValue", message, yes: `Keep ${field.value}` } };
  }
  return enterValues(state, step, takenAt);
}

export function pressSkip(state: VisitState): Partial<VisitState> {
  const step = currentStep(state);
  if (!step || state.leftPlan === "deleted" || !hasDraft(state, step)) return leaveStep(state);
  return { question: { about: "skipping", message: "Lose what you typed?", yes: "Skip anyway" }, problem: null };
}

export function answerYes(state: VisitState, takenAt: string): Partial<VisitState> {
  const step = currentStep(state);
  if (!step || !state.question) return {};
  return state.question.about === "farValue" ? enterValues(state, step, takenAt) : leaveStep(state);
}

/** Takes in chambers, points and equipment that changed during the visit. */
export function followPlan(state: VisitState, plan: VisitStep[], log: JobLog): Partial<VisitState> {
  const step = currentStep(state);
  if (!step || plan.some(({ key }) => key === step.key)) return { steps: plan, leftPlan: null };
  const later = new Set(state.steps.slice(positionOf(state)).map(({ key }) => key));
  const firstLater = plan.findIndex(({ key }) => later.has(key));
  const position = firstLater < 0 ? plan.length : firstLater;
  const steps = [...plan.slice(0, position), step, ...plan.slice(position)];
  return isStanding(log, step) ? { steps, leftPlan: "removed" } : { steps, leftPlan: "deleted", question: null };
}
