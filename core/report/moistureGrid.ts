// A chamber's every moisture reading: points down, room by room, and visits across.
import { dayOf, formatShortDay, formatTime, weekdayOf, type JobCalendar } from "../drying/calendar";
import { dryStateLabels, meetsGoal, type PointStatus } from "../drying/dryStatus";
import { groupBy } from "../drying/groupBy";
import { materialBeside, roomOf } from "../drying/points";
import { formatMoisture } from "../drying/units";
import { gridColumns, type LoggedVisit } from "../drying/visits";
import type { JobLog } from "../records/jobLog";
import type { Reading } from "../records/reading";
import { markup, typed } from "./markup";
import { chunks, noFigure, subline, table, type Column } from "./parts";
import { chamberName } from "./reportData";

const mostVisitsAcross = 8;

export const gridKey = markup`<p class="key"><span class="dry">Bold</span> is at or below the goal.
  <span class="dry first">Boxed</span> is the first dry reading, with none wet after it. A dash is no reading.</p>`;

function visitCell({ point, drySince }: PointStatus, readings: Reading[] | undefined, timeZone: string) {
  if (!readings) return noFigure;
  return readings.map((reading) => {
    const marks = [meetsGoal(reading.value, point) && "dry", reading === drySince && " first"];
    return markup`<p><span class="${marks}">${reading.value}</span>
      <small class="time">${formatTime(reading.takenAt, timeZone)}</small></p>`;
  });
}

const visitHead = ({ day, record, startedAt }: LoggedVisit, job: JobCalendar) => [
  subline(weekdayOf(day)),
  formatShortDay(day, job),
  record && markup`<small class="time">${formatTime(startedAt, job.timeZone)}</small>`,
];

function stateCell({ point, state, drySince }: PointStatus, job: JobCalendar) {
  const since = point.retiredAt ?? drySince?.takenAt;
  return [
    markup`<b class="${state}">${dryStateLabels[state]}</b>`,
    subline(since && formatShortDay(dayOf(since, job.timeZone), job)),
  ];
}

/** Its earlier readings are printed in this chamber's grid, but were taken in another. */
const formerPlaces = ({ point, readings: [first] }: PointStatus, log: JobLog) =>
  point.formerChambers.map(({ chamberId, untilMs }) => {
    const name = first && Date.parse(first.takenAt) <= untilMs && chamberName(log, chamberId);
    return subline(name && ["In ", typed(name), ` until ${formatShortDay(dayOf(untilMs, log.job.timeZone), log.job)}`]);
  });

/** A long job's visits continue in further tables of about equal width. The last one ends with each point's state. */
export function moistureGrids(
  chamberNumber: number,
  statuses: readonly PointStatus[],
  visits: readonly LoggedVisit[],
  log: JobLog,
) {
  const { job } = log;
  const { timeZone } = job;
  const byRoom = groupBy(statuses, ({ point }) => roomOf(log, point));
  const hasRooms = [...byRoom.keys()].some(Boolean);
  const read = gridColumns(visits, statuses);
  const tableCount = Math.ceil(read.length / mostVisitsAcross);
  const spans = tableCount === 0 ? [[]] : chunks(read, Math.ceil(read.length / tableCount));

  return spans.map((span, index) => {
    const last = index === spans.length - 1;
    const columns: Column[] = [
      { head: [subline(`Chamber ${chamberNumber}`), "Point and material"], width: span.length > 5 ? 23 : 30 },
      { head: "Dry goal", width: 13 },
      ...span.map(({ visit }) => ({ head: visitHead(visit, job), align: "center" as const })),
      ...(last ? [{ head: "Status", width: 10, align: "right" as const }] : []),
    ];
    const rowOf = (status: PointStatus) => {
      const { name, meter, retiredReason, dryGoal, dryStandard, scale } = status.point;
      return [
        [
          markup`#${status.number} <b>${typed(name)}</b>`,
          subline(typed(materialBeside(status.point))),
          subline(meter && ["Meter: ", typed(meter)]),
          formerPlaces(status, log),
          subline(status.state === "removed" && retiredReason && ["Removed: ", typed(retiredReason)]),
        ],
        [formatMoisture(dryGoal, scale), subline(dryStandard !== null && `Dry standard ${dryStandard}`)],
        ...span.map(({ byPoint }) => visitCell(status, byPoint.get(status.point.id), timeZone)),
        ...(last ? [stateCell(status, job)] : []),
      ];
    };
    const groups = [...byRoom].map(([room, inRoom]) => ({
      title: hasRooms && (room ? typed(room.name) : "In no room"),
      rows: inRoom.map(rowOf),
    }));
    return table(columns, groups);
  });
}
