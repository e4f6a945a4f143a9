// Where a job's drying stands.
import type { JobLog } from "../records/jobLog";
import { dayOf, daysBetween } from "./calendar";
import { countDry, pointStatuses } from "./dryStatus";
import { isRunning, unitIdOf } from "./equipmentTime";

interface DryingProgress {
  /** Day 1 is the day of the first reading or placement; null before there is either. */
  day: number | null;
  dry: number;
  total: number;
  running: number;
}

/** Progress needs only each point's latest reading and the job's first and last, so a list may load just those. */
type ProgressSources = Pick<JobLog, "job" | "points" | "readings" | "airReadings" | "equipment">;

/** The days on which anything was read, oldest first. */
export const visitDays = ({ job, readings, airReadings }: Pick<JobLog, "job" | "readings" | "airReadings">) =>
  [...new Set([...readings, ...airReadings].map(({ takenAt }) => dayOf(takenAt, job.timeZone)))].sort();

export function dryingProgress(log: ProgressSources, now: number): DryingProgress {
  const { job, readings, airReadings, equipment } = log;
  const { dry, total } = countDry(pointStatuses(log));
  const running = new Set(equipment.filter(isRunning).map(unitIdOf)).size;

  const days = [
    ...[readings[0], readings.at(-1), airReadings[0], airReadings.at(-1)].map((reading) => reading?.takenAt),
    ...equipment.flatMap(({ placedAt, removedAt }) => [placedAt, removedAt]),
  ].flatMap((time) => (time ? [dayOf(time, job.timeZone)] : []));
  // The count stops once the work is over, so that an old job does not read "Day 400".
  const over = job.status === "completed" || job.status === "archived" || (running === 0 && total > 0 && dry === total);
  if (days.length > 0 && !over) days.push(dayOf(now, job.timeZone));

  const [first] = days.sort();
  return { day: first === undefined ? null : daysBetween(first, days.at(-1) ?? first) + 1, dry, total, running };
}
