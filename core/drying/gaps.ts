// What an insurer would query in a job's log. None of it blocks a report.
import type { Equipment } from "../records/equipment";
import type { JobLog } from "../records/jobLog";
import type { ReadingPoint } from "../records/readingPoint";
import { dayOf } from "./calendar";
import { pointStatuses } from "./dryStatus";
import { datesRunning } from "./equipmentTime";
import { allPlacements, isRunning } from "./unitHistory";
import { hasReadings, visitsOf } from "./visits";

export type Gap =
  | { kind: "unreadDays"; days: string[] }
  | { kind: "missedPoints"; day: string | undefined; points: ReadingPoint[] }
  | { kind: "wetPoints"; points: ReadingPoint[] }
  | { kind: "runningEquipment"; equipment: Equipment[] }
  | { kind: "noPhotos" }
  | { kind: "noClaimNumber" };

export function findGaps(log: JobLog, now: number): Gap[] {
  const visits = visitsOf(log).filter(hasReadings);
  const { day: lastVisit, endedAt } = visits.at(-1) ?? {};
  const visited = visits.map(({ day }) => day);
  // A visit that ran past midnight counts on the day it began, but today is not yet a missed one.
  const today = dayOf(now, log.job.timeZone);
  if (endedAt && dayOf(endedAt, log.job.timeZone) === today) visited.push(today);
  const lastRead = new Set(
    visits.filter(({ day }) => day === lastVisit).flatMap(({ readings }) => readings.map(({ pointId }) => pointId)),
  );
  const statuses = pointStatuses(log).filter(({ state }) => state !== "removed");

  const placements = allPlacements(log);
  const days = datesRunning(placements, log.job.timeZone, now).filter((day) => !visited.includes(day));
  const missed = statuses.filter(({ point }) => !lastRead.has(point.id));
  const wet = statuses.filter(({ state }) => state === "wet");
  const running = placements.filter(isRunning);

  const gaps: (Gap | false)[] = [
    days.length > 0 && { kind: "unreadDays", days },
    missed.length > 0 && { kind: "missedPoints", day: lastVisit, points: missed.map(({ point }) => point) },
    wet.length > 0 && { kind: "wetPoints", points: wet.map(({ point }) => point) },
    running.length > 0 && { kind: "runningEquipment", equipment: running },
    !log.photos.some(({ inReport }) => inReport) && { kind: "noPhotos" },
    log.job.claimNumber === "" && { kind: "noClaimNumber" },
  ];
  return gaps.filter((gap) => gap !== false);
}
