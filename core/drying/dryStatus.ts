// Whether each point is dry: its latest value at or below its goal.
import type { JobLog } from "../records/jobLog";
import { countOf } from "../records/labels";
import { ranges, type MoistureScale } from "../records/measures";
import type { Reading } from "../records/reading";
import type { ReadingPoint } from "../records/readingPoint";
import { cached } from "./cached";
import { groupBy } from "./groupBy";
import { pointLabel, pointNumbers, pointsInOrder } from "./points";

export type DryState = "unread" | "wet" | "dry" | "removed";

export const dryStateLabels: Record<DryState, string> = {
  unread: "Not read",
  wet: "Wet",
  dry: "Dry",
  removed: "Removed",
};

export interface PointStatus {
  point: ReadingPoint;
  number: number;
  /** "#3 North wall" */
  label: string;
  state: DryState;
  /** Oldest first. */
  readings: Reading[];
  latest: Reading | undefined;
  /** The first reading of the unbroken dry run that reaches the latest. A point that got wet again starts afresh. */
  drySince: Reading | undefined;
}

export const meetsGoal = (value: number, { dryGoal }: Pick<ReadingPoint, "dryGoal">) => value <= dryGoal;

/** Likely a slip of the thumb, as 81 after 18 or 2 after 25. Drying can halve a value in a day, so a fall has more room. */
export const isFarFromLast = (value: number, last: number, scale: MoistureScale) =>
  Math.abs(value - last) > ranges[scale].max / 10 && (value > 2 * last || value < last / 3);

function stateOf(point: ReadingPoint, latest: Reading | undefined): DryState {
  if (point.retiredAt !== null) return "removed";
  if (!latest) return "unread";
  return meetsGoal(latest.value, point) ? "dry" : "wet";
}

/** In walking order. */
export const pointStatuses = (log: Pick<JobLog, "points" | "readings">): PointStatus[] => [...statusesOf(log)];

const statusesOf = cached((log: Pick<JobLog, "points" | "readings">): PointStatus[] => {
  const readingsByPoint = groupBy(log.readings, (reading) => reading.pointId);
  return pointsInOrder(log).map((point) => {
    const readings = readingsByPoint.get(point.id) ?? [];
    const latest = readings.at(-1);
    const lastWet = readings.findLastIndex(({ value }) => !meetsGoal(value, point));
    const named = { number: pointNumbers(log).get(point.id) ?? 0, label: pointLabel(log, point) };
    return { point, ...named, state: stateOf(point, latest), readings, latest, drySince: readings[lastWet + 1] };
  });
});

export function stateAt({ point, readings }: PointStatus, time: string) {
  const retiredAt = point.retiredAt !== null && point.retiredAt <= time ? point.retiredAt : null;
  return stateOf(
    { ...point, retiredAt },
    readings.findLast(({ takenAt }) => takenAt <= time),
  );
}

export interface DryCount {
  dry: number;
  removed: number;
  /** Removed points too: they are often the wettest, and "7 of 7" would hide them. */
  total: number;
}

export function countDry(statuses: readonly PointStatus[]): DryCount {
  const count = (wanted: DryState) => statuses.filter(({ state }) => state === wanted).length;
  return { dry: count("dry"), removed: count("removed"), total: statuses.length };
}

/** No point is left to dry. */
export const isDryingDone = ({ dry, removed, total }: DryCount) => total > 0 && dry + removed === total;

/** "7 of 10 dry · 3 removed" */
export const formatDryCount = ({ dry, removed, total }: DryCount) =>
  `${dry} of ${total} dry${removed > 0 ? ` · ${removed} removed` : ""}`;

/** "7 of 10 points dried to goal; 3 were removed" */
export const dryingOutcome = ({ dry, removed, total }: DryCount) =>
  `${dry} of ${countOf(total, "point")} dried to goal` +
  (removed > 0 ? `; ${countOf(removed, "was", "were")} removed` : "");
