// What an active job needs today.
import type { JobLog } from "../records/jobLog";
import { countOf } from "../records/labels";
import { addDays, dayOf, daysBetween, formatWeekday } from "./calendar";
import { countDry, isDryingDone, pointStatuses } from "./dryStatus";
import { pointLabel } from "./points";
import { allPlacements, isRunning } from "./unitHistory";
import { hasReadings, visitsOf } from "./visits";
import { dryButRunning, wetTrends } from "./warningSigns";

/** The most pressing first. */
const needs = ["overdue", "notDrying", "dryButRunning", "due", "readyToFinish", "done", "later"] as const;
export type Need = (typeof needs)[number];

export const needLabels: Record<Need, string> = {
  overdue: "Visit overdue",
  notDrying: "Not drying",
  dryButRunning: "Dry, equipment still running",
  due: "Due today",
  readyToFinish: "Ready to finish",
  done: "Done today",
  later: "Not due yet",
};

/** All that a need follows from, besides the time. The log need hold only each point's last three days of readings. */
export function standingOf(log: JobLog) {
  const { job } = log;
  const statuses = pointStatuses(log);
  const visits = visitsOf(log).filter(hasReadings);
  const running = allPlacements(log).filter(isRunning);
  const lastDay = visits.at(-1)?.day;
  const onLastDay = visits.filter(({ day }) => day === lastDay);
  const read = new Set(onLastDay.flatMap(({ readings }) => readings.map(({ pointId }) => pointId)));
  const [firstPlaced] = running.map(({ placedAt }) => placedAt).sort();
  return {
    job,
    count: countDry(statuses),
    running: running.length,
    placedDay: firstPlaced && dayOf(firstPlaced, job.timeZone),
    lastDay,
    who: [...new Set(onLastDay.flatMap(({ who }) => who))].sort(),
    unread: statuses.filter(({ point, state }) => state !== "removed" && !read.has(point.id)).length,
    stalled: wetTrends(statuses, visits).flatMap(({ point, isStalled }) => (isStalled ? pointLabel(log, point) : [])),
    idle: dryButRunning(log, statuses, running).map(({ chamber, running }) => ({
      name: chamber.name,
      units: running.length,
    })),
  };
}

export type Standing = ReturnType<typeof standingOf>;

function visitNeed(standing: Standing, now: number, nameOf: (userId: string) => string): [Need, string, late?: number] {
  const { job, lastDay, placedDay, count, running, who, unread } = standing;
  const today = dayOf(now, job.timeZone);
  const since = lastDay ?? placedDay;
  const isOver = running === 0 && isDryingDone(count);
  if (lastDay && lastDay >= today) {
    const missed = unread > 0 ? `; ${countOf(unread, "point")} not read` : "";
    return [isOver ? "readyToFinish" : "done", `Done today by ${who.map(nameOf).join(", ")}${missed}`];
  }
  if (isOver) return ["readyToFinish", "Nothing is left to dry, and no unit is running"];
  const days = since ? daysBetween(since, today) : 0;
  const late = days - job.visitIntervalDays;
  if (!lastDay) return [late > 0 ? "overdue" : "due", "No readings yet", late];
  const lastRead = days === 1 ? "Last read yesterday" : `Last read ${days} days ago`;
  if (late >= 0) return [late > 0 ? "overdue" : "due", lastRead, late];
  return ["later", `${lastRead}; due ${formatWeekday(addDays(lastDay, job.visitIntervalDays), job)}`, late];
}

/** The job's most pressing need, and a line for each that it has, so that a stalled job still says who read it. */
export function needOf(standing: Standing, now: number, nameOf: (userId: string) => string) {
  const { job, stalled, idle } = standing;
  const [forVisit, visitLine, late = 0] = visitNeed(standing, now, nameOf);
  const found: [Need, string][] = [
    [forVisit, visitLine],
    ...idle.map(({ name, units }): [Need, string] => [
      "dryButRunning",
      `${name} is dry, with ${countOf(units, "unit")} still running`,
    ]),
  ];
  if (stalled.length > 0) {
    const points = stalled.length === 1 ? `${stalled[0]} is` : `${stalled.length} wet points are`;
    found.push(["notDrying", `${points} no lower than two visits ago`]);
  }
  found.sort(([left], [right]) => needs.indexOf(left) - needs.indexOf(right));
  return { job, standing, need: found[0]?.[0] ?? forVisit, late, lines: found.map(([need, text]) => ({ need, text })) };
}

export type JobNeed = ReturnType<typeof needOf>;

/** Within a need, the job that has waited longest comes first. */
export const byNeed = (left: JobNeed, right: JobNeed) =>
  needs.indexOf(left.need) - needs.indexOf(right.need) ||
  right.late - left.late ||
  (left.job.createdAt + left.job.id < right.job.createdAt + right.job.id ? -1 : 1);
