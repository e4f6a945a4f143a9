// The rows of the Readings tab's three views. The newest day comes first.
import { airLog, type AirEntry } from "@restoration/core/drying/airLog";
import { dayOf, formatWeekday } from "@restoration/core/drying/calendar";
import { countDry, formatDryCount, pointStatuses, type PointStatus } from "@restoration/core/drying/dryStatus";
import { groupBy } from "@restoration/core/drying/groupBy";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { Reading } from "@restoration/core/records/reading";
import type { ReadingPoint } from "@restoration/core/records/readingPoint";
import { chamberNameIn } from "@/services/editContext";

export type ReadingsRow = { key: string } & (
  | { kind: "heading"; title: string; detail?: string }
  | { kind: "reading"; reading: Reading; point: ReadingPoint; first: boolean; last: boolean }
  | { kind: "point"; status: PointStatus }
  | { kind: "air"; entry: AirEntry; chamberName: string | undefined }
);

function listRows({ job, chambers, points, readings }: JobLog) {
  const pointsByChamber = groupBy(points, ({ chamberId }) => chamberId);
  const days = [...groupBy(readings, ({ takenAt }) => dayOf(takenAt, job.timeZone))].reverse();
  return days.flatMap(([day, ofDay]) => {
    const byPoint = groupBy(ofDay, ({ pointId }) => pointId);
    return chambers.flatMap(({ id, name }): ReadingsRow[] => {
      const read = (pointsByChamber.get(id) ?? []).flatMap((point) =>
        (byPoint.get(point.id) ?? []).map((reading) => ({ reading, point })),
      );
      if (read.length === 0) return [];
      return [
        { kind: "heading", key: day + id, title: name, detail: formatWeekday(day, job) },
        ...read.map((row, index): ReadingsRow => ({
          kind: "reading",
          key: row.reading.id,
          ...row,
          first: index === 0,
          last: index === read.length - 1,
        })),
      ];
    });
  });
}

function chartRows(log: JobLog) {
  const byChamber = groupBy(pointStatuses(log), ({ point }) => point.chamberId);
  return log.chambers.flatMap(({ id, name }): ReadingsRow[] => {
    const statuses = byChamber.get(id);
    if (!statuses) return [];
    return [
      { kind: "heading", key: id, title: name, detail: formatDryCount(countDry(statuses)) },
      ...statuses.map((status): ReadingsRow => ({ kind: "point", key: status.point.id, status })),
    ];
  });
}

const airRows = (log: JobLog) =>
  airLog(log)
    .reverse()
    .flatMap(({ day, entries }): ReadingsRow[] => [
      { kind: "heading", key: day, title: formatWeekday(day, log.job) },
      ...entries.map((entry): ReadingsRow => ({
        kind: "air",
        key: entry.id,
        entry,
        chamberName: chamberNameIn(log, entry.chamberId),
      })),
    ]);

export const rowsOfView = { list: listRows, charts: chartRows, air: airRows };
