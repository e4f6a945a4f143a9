// A chamber's every moisture reading: points down, days across.
import { dayOf, formatShortDay, formatTime, weekdayOf, type JobCalendar } from "../drying/calendar";
import { dryStateLabels, meetsGoal, type PointStatus } from "../drying/dryStatus";
import { groupBy } from "../drying/groupBy";
import { formatMoisture } from "../drying/units";
import type { Reading } from "../records/reading";
import { markup, typed } from "./markup";
import { chunks, noFigure, subline, table, type Column } from "./parts";

const mostDaysAcross = 8;

export const gridKey = markup`<p class="key"><span class="dry">Bold</span> is at or below the goal.
  <span class="dry first">Boxed</span> is the first dry reading, with none wet after it. A dash is no reading.</p>`;

function dayCell({ point, drySince }: PointStatus, readings: Reading[] | undefined, timeZone: string) {
  if (!readings) return noFigure;
  return readings.map((reading) => {
    const marks = [meetsGoal(reading.value, point) && "dry", reading === drySince && " first"];
    return markup`<p><span class="${marks}">${reading.value}</span>
      <small class="time">${formatTime(reading.takenAt, timeZone)}</small></p>`;
  });
}

function stateCell({ point, state, drySince }: PointStatus, job: JobCalendar) {
  const since = point.retiredAt ?? drySince?.takenAt;
  return [
    markup`<b class="${state}">${dryStateLabels[state]}</b>`,
    subline(since && formatShortDay(dayOf(since, job.timeZone), job)),
  ];
}

/** A long job's days continue in further tables of about equal width. The last one ends with each point's state. */
export function moistureGrids(chamberNumber: number, statuses: readonly PointStatus[], job: JobCalendar) {
  const { timeZone } = job;
  const lines = statuses.map((status) => ({
    status,
    byDay: groupBy(status.readings, ({ takenAt }) => dayOf(takenAt, timeZone)),
  }));
  const days = [...new Set(lines.flatMap(({ byDay }) => [...byDay.keys()]))].sort();
  const tableCount = Math.ceil(days.length / mostDaysAcross);
  const spans = tableCount === 0 ? [[]] : chunks(days, Math.ceil(days.length / tableCount));

  return spans.map((span, index) => {
    const last = index === spans.length - 1;
    const columns: Column[] = [
      { head: [subline(`Chamber ${chamberNumber}`), "Point and material"], width: span.length > 5 ? 23 : 30 },
      { head: "Dry goal", width: 13 },
      ...span.map((day) => ({ head: [subline(weekdayOf(day)), formatShortDay(day, job)], align: "center" as const })),
      ...(last ? [{ head: "Status", width: 9, align: "right" as const }] : []),
    ];
    const rows = lines.map(({ status, byDay }) => {
      const { name, material, dryGoal, dryStandard, scale } = status.point;
      return [
        [markup`<b>${typed(name)}</b>`, subline(typed(material))],
        [formatMoisture(dryGoal, scale), subline(dryStandard !== null && `Dry standard ${dryStandard}`)],
        ...span.map((day) => dayCell(status, byDay.get(day), timeZone)),
        ...(last ? [stateCell(status, job)] : []),
      ];
    });
    return table(columns, [{ rows }]);
  });
}
