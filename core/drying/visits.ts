// A job's visits, which are the columns of its grid. Readings that belong to no visit make one for each day.
import type { AirReading } from "../records/airReading";
import { byTime, type JobLog } from "../records/jobLog";
import type { Reading } from "../records/reading";
import type { Visit } from "../records/visit";
import { cached } from "./cached";
import { dayOf, formatTime, hourMs } from "./calendar";
import type { PointStatus } from "./dryStatus";
import { groupBy } from "./groupBy";

export type VisitSources = Pick<JobLog, "job" | "visits" | "readings" | "airReadings">;

export interface LoggedVisit {
  /** The record's id, or else the day. */
  id: string;
  record: Visit | undefined;
  /** The day on which it began. */
  day: string;
  startedAt: string;
  endedAt: string;
  /** User ids. */
  who: string[];
  note: string;
  readings: Reading[];
  airReadings: AirReading[];
}

const longestOverMidnightMs = 6 * hourMs;
const nearVisitMs = hourMs / 2;

/** A visit can run past midnight, but a reading that was re-dated to another day has left it. */
export function fitsVisit({ startedAt }: Pick<Visit, "startedAt">, time: string, timeZone: string) {
  const sinceStart = Date.parse(time) - Date.parse(startedAt);
  return (
    (sinceStart >= 0 && sinceStart <= longestOverMidnightMs) || dayOf(time, timeZone) === dayOf(startedAt, timeZone)
  );
}

const gathered = cached(gatherVisits);

/** Oldest first. A visit with neither a reading nor a note is left out. */
export const visitsOf = (log: VisitSources): LoggedVisit[] => [...gathered(log)];

function gatherVisits({ job: { timeZone }, visits, readings, airReadings }: VisitSources): LoggedVisit[] {
  const records = new Map(visits.map((visit) => [visit.id, visit]));
  function idOf({ visitId, takenAt }: Reading | AirReading) {
    const visit = records.get(visitId ?? "");
    return visit && fitsVisit(visit, takenAt, timeZone) ? visit.id : dayOf(takenAt, timeZone);
  }
  const [moisture, air] = [groupBy(readings, idOf), groupBy(airReadings, idOf)];
  const noted = visits.filter(({ note }) => note !== "").map(({ id }) => id);

  const logged = [...new Set([...moisture.keys(), ...air.keys(), ...noted])].map((id) => {
    const record = records.get(id);
    const own = { readings: moisture.get(id) ?? [], airReadings: air.get(id) ?? [] };
    const taken = [...own.readings, ...own.airReadings];
    const times = [record?.startedAt, record?.endedAt, ...taken.map(({ takenAt }) => takenAt)];
    const [startedAt = "", ...later] = times.filter((time) => typeof time === "string").sort();
    const who = taken.length === 0 && record ? [record.visitedBy] : [...new Set(taken.map(({ takenBy }) => takenBy))];
    const day = dayOf(startedAt, timeZone);
    return { id, record, day, startedAt, endedAt: later.at(-1) ?? startedAt, who, note: record?.note ?? "", ...own };
  });
  return logged.sort(byTime("startedAt"));
}

export interface GridColumn {
  visit: LoggedVisit;
  byPoint: Map<string, Reading[]>;
}

/** The visits that read any of these points. */
export function gridColumns(visits: readonly LoggedVisit[], statuses: readonly PointStatus[]): GridColumn[] {
  const pointIds = new Set(statuses.map(({ point }) => point.id));
  return visits.flatMap((visit) => {
    const readings = visit.readings.filter(({ pointId }) => pointIds.has(pointId));
    return readings.length === 0 ? [] : { visit, byPoint: groupBy(readings, ({ pointId }) => pointId) };
  });
}

export const hasReadings = ({ readings, airReadings }: LoggedVisit) => readings.length + airReadings.length > 0;

/** The visit that a single reading joins: one that was going on within half an hour of it. */
export function visitIdAt(log: VisitSources, time: string) {
  const isNear = ({ record, startedAt, endedAt }: LoggedVisit) =>
    record !== undefined &&
    fitsVisit(record, time, log.job.timeZone) &&
    Date.parse(time) >= Date.parse(startedAt) - nearVisitMs &&
    Date.parse(time) <= Date.parse(endedAt) + nearVisitMs;
  const near = visitsOf(log).filter(isNear);
  return (near.findLast(({ startedAt }) => startedAt <= time) ?? near[0])?.id ?? null;
}

/** "11:52 PM to 12:05 AM", or the one time of a visit that took no longer. */
export const formatVisitHours = ({ startedAt, endedAt }: LoggedVisit, timeZone: string) =>
  [...new Set([formatTime(startedAt, timeZone), formatTime(endedAt, timeZone)])].join(" to ");
