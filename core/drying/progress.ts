// Where a job's drying stands.
import { isFinished } from "../records/job";
import type { JobLog } from "../records/jobLog";
import { dayOf, daysBetween } from "./calendar";
import { countDry, isDryingDone, pointStatuses, type DryCount } from "./dryStatus";
import { allPlacements, isRunning } from "./unitHistory";
import { hasReadings, visitsOf, type VisitSources } from "./visits";

interface DryingProgress extends DryCount {
  /** Day 1 is the day of the first reading or placement; null before there is either. */
  day: number | null;
  running: number;
}

/** Progress needs only each point's latest reading and the job's first and last, so a list may load just those. */
type ProgressSources = VisitSources & Pick<JobLog, "points" | "equipment">;

/** The days on which a visit began and read anything, oldest first. */
export const visitDays = (log: VisitSources) => [
  ...new Set(
    visitsOf(log)
      .filter(hasReadings)
      .map(({ day }) => day),
  ),
];

export function dryingProgress(log: ProgressSources, now: number): DryingProgress {
  const { job } = log;
  const equipment = allPlacements(log);
  const count = countDry(pointStatuses(log));
  const running = equipment.filter(isRunning).length;

  const days = equipment
    .flatMap(({ placedAt, removedAt }) => [placedAt, removedAt])
    .flatMap((time) => (time ? [dayOf(time, job.timeZone)] : []))
    .concat(visitDays(log));
  // The count stops once the work is over, so that an old job does not read "Day 400".
  const over = isFinished(job) || (running === 0 && isDryingDone(count));
  if (days.length > 0 && !over) days.push(dayOf(now, job.timeZone));

  const [first] = days.sort();
  return { day: first === undefined ? null : daysBetween(first, days.at(-1) ?? first) + 1, ...count, running };
}
