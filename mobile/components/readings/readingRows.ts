// The rows of the Readings tab's views. The newest visit comes first.
import { airLog, type AirEntry } from "@restoration/core/drying/airLog";
import { formatTime, formatWeekday } from "@restoration/core/drying/calendar";
import { countDry, formatDryCount, pointStatuses, type PointStatus } from "@restoration/core/drying/dryStatus";
import { groupBy } from "@restoration/core/drying/groupBy";
import { pointName, pointsInOrder } from "@restoration/core/drying/points";
import { gridColumns, visitsOf, type GridColumn, type LoggedVisit } from "@restoration/core/drying/visits";
import type { Job } from "@restoration/core/records/job";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { Reading } from "@restoration/core/records/reading";
import type { ReadingPoint } from "@restoration/core/records/readingPoint";
import { chamberNameIn } from "@/services/editContext";

export type ReadingsRow = { key: string } & (
  | { kind: "heading"; title: string; detail?: string }
  | { kind: "reading"; reading: Reading; point: ReadingPoint; name: string; first: boolean; last: boolean }
  | { kind: "grid"; statuses: PointStatus[]; columns: GridColumn[] }
  | { kind: "visit"; visit: LoggedVisit }
  | { kind: "point"; status: PointStatus }
  | { kind: "air"; entry: AirEntry; chamberName: string | undefined }
);

const visitHeading = ({ day, record, startedAt }: LoggedVisit, job: Job) =>
  formatWeekday(day, job) + (record ? `, ${formatTime(startedAt, job.timeZone)}` : "");

function listRows(log: JobLog) {
  const { job, chambers } = log;
  const named = pointsInOrder(log).map((point) => ({ point, name: pointName(log, point) }));
  const pointsByChamber = groupBy(named, ({ point }) => point.chamberId);
  return visitsOf(log)
    .reverse()
    .flatMap((visit) => {
      const byPoint = groupBy(visit.readings, ({ pointId }) => pointId);
      return chambers.flatMap(({ id, name }): ReadingsRow[] => {
        const read = (pointsByChamber.get(id) ?? []).flatMap(({ point, name }) =>
          (byPoint.get(point.id) ?? []).map((reading) => ({ reading, point, name })),
        );
        if (read.length === 0) return [];
        return [
          { kind: "heading", key: visit.id + id, title: name, detail: visitHeading(visit, job) },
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

function chamberRows(log: JobLog, rowsOf: (statuses: PointStatus[], chamberId: string) => ReadingsRow[]) {
  const byChamber = groupBy(pointStatuses(log), ({ point }) => point.chamberId);
  return log.chambers.flatMap(({ id, name }): ReadingsRow[] => {
    const statuses = byChamber.get(id);
    const rows = statuses && rowsOf(statuses, id);
    if (!statuses || !rows?.length) return [];
    return [{ kind: "heading", key: id, title: name, detail: formatDryCount(countDry(statuses)) }, ...rows];
  });
}

const chartRows = (log: JobLog) =>
  chamberRows(log, (statuses) => statuses.map((status) => ({ kind: "point", key: status.point.id, status })));

function visitRows(log: JobLog): ReadingsRow[] {
  const visits = visitsOf(log).reverse();
  if (visits.length === 0) return [];
  return [
    ...chamberRows(log, (statuses, chamberId) => {
      const columns = gridColumns(visits, statuses);
      return columns.length === 0 ? [] : [{ kind: "grid", key: `grid ${chamberId}`, statuses, columns }];
    }),
    { kind: "heading", key: "visits", title: "Visits" },
    ...visits.map((visit): ReadingsRow => ({ kind: "visit", key: visit.id, visit })),
  ];
}

const airRows = (log: JobLog) =>
  airLog(log)
    .reverse()
    .flatMap(({ entries, ...visit }): ReadingsRow[] => [
      { kind: "heading", key: visit.id, title: visitHeading(visit, log.job) },
      ...entries.map((entry): ReadingsRow => ({
        kind: "air",
        key: entry.id,
        entry,
        chamberName: chamberNameIn(log, entry.chamberId),
      })),
    ]);

export const rowsOfView = { list: listRows, visits: visitRows, charts: chartRows, air: airRows };
