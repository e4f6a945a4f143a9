// Whether each point is dry: its latest value at or below its goal.
import type { JobLog } from "../records/jobLog";
import type { Reading } from "../records/reading";
import type { ReadingPoint } from "../records/readingPoint";
import { groupBy } from "./groupBy";

export type DryState = "unread" | "wet" | "dry" | "retired";

export const dryStateLabels: Record<DryState, string> = {
  unread: "Not read",
  wet: "Wet",
  dry: "Dry",
  retired: "Retired",
};

export interface PointStatus {
  point: ReadingPoint;
  state: DryState;
  /** Oldest first. */
  readings: Reading[];
  latest: Reading | undefined;
  /** The first reading of the unbroken dry run that reaches the latest. A point that got wet again starts afresh. */
  drySince: Reading | undefined;
}

export const meetsGoal = (value: number, { dryGoal }: Pick<ReadingPoint, "dryGoal">) => value <= dryGoal;

function stateOf(point: ReadingPoint, latest: Reading | undefined): DryState {
  if (point.retiredAt !== null) return "retired";
  if (!latest) return "unread";
  return meetsGoal(latest.value, point) ? "dry" : "wet";
}

/** In the order of the log's points. */
export function pointStatuses(log: Pick<JobLog, "points" | "readings">): PointStatus[] {
  const readingsByPoint = groupBy(log.readings, (reading) => reading.pointId);
  return log.points.map((point) => {
    const readings = readingsByPoint.get(point.id) ?? [];
    const latest = readings.at(-1);
    const lastWet = readings.findLastIndex(({ value }) => !meetsGoal(value, point));
    return { point, state: stateOf(point, latest), readings, latest, drySince: readings[lastWet + 1] };
  });
}

/** Retired points count as neither wet nor dry, and are left out of the total. */
export function countDry(statuses: readonly PointStatus[]) {
  const count = (wanted: DryState) => statuses.filter(({ state }) => state === wanted).length;
  return { dry: count("dry"), total: statuses.length - count("retired") };
}
