// One small chart a point, over real time. Side by side they need no colours or legend, and print in black and white.
import { dayMs, dayOf, daysFromTo, formatMonthDay, noonOf } from "../drying/calendar";
import { meetsGoal, type PointStatus } from "../drying/dryStatus";
import { formatFigure, moistureSymbols } from "../drying/units";
import { markup, typed } from "./markup";
import { subline } from "./parts";

const plot = { left: 16, right: 158, top: 5, bottom: 63 };
const mostDayLabels = 4;

/** A round figure at or above the value, whose half is round too. */
function axisTop(value: number) {
  const step = [2, 10, 20, 100, 200].find((candidate) => value <= candidate * 6) ?? 200;
  return Math.max(1, Math.ceil(value / step)) * step;
}

function timeAxis(statuses: readonly PointStatus[], timeZone: string) {
  const readDays = statuses.flatMap(({ readings }) => readings.map(({ takenAt }) => dayOf(takenAt, timeZone))).sort();
  const [first = "", last = first] = [readDays[0], readDays.at(-1)];
  const from = noonOf(first, timeZone) - dayMs / 2;
  const until = noonOf(last, timeZone) + dayMs / 2;
  const x = (time: number) => plot.left + ((time - from) / (until - from)) * (plot.right - plot.left);

  const days = daysFromTo(first, last);
  const every = Math.ceil(days.length / mostDayLabels);
  const labels = days
    .filter((_, index) => index % every === 0)
    .map((day) => {
      const at = formatFigure(x(noonOf(day, timeZone)));
      return markup`<path class="axis" d="M${at} ${plot.bottom}v2.5"/>
        <text x="${at}" y="${plot.bottom + 10}" text-anchor="middle">${formatMonthDay(day)}</text>`;
    });
  return { x, labels };
}

function chart({ point, number, readings }: PointStatus, time: ReturnType<typeof timeAxis>, top: number) {
  const y = (value: number) => formatFigure(plot.bottom - (value / top) * (plot.bottom - plot.top));
  const across = (kind: string, value: number) =>
    markup`<path class="${kind}" d="M${plot.left} ${y(value)}H${plot.right}"/>`;
  const levels = [0, top / 2, top].map(
    (value) => markup`${across(value === 0 ? "axis" : "level", value)}
      <text x="${plot.left - 3}" y="${y(value)}" dy="2.2" text-anchor="end">${value}</text>`,
  );
  const marks = readings.map(({ takenAt, value }) => ({
    x: formatFigure(time.x(Date.parse(takenAt))),
    y: y(value),
    kind: meetsGoal(value, point) ? "at-goal" : "above-goal",
  }));
  const radius = readings.length > 14 ? 1.3 : 2;
  const values = [readings[0], ...readings.slice(1).slice(-1)].map((reading) => reading?.value).join(" to ");

  return markup`<figure><figcaption>#${number} <b>${typed(point.name)}</b>
      ${subline(`${values} ${moistureSymbols[point.scale]}, goal ${point.dryGoal}`)}</figcaption>
    <svg viewBox="0 0 162 76" role="img">
      <path class="dry-zone" d="M${plot.left} ${y(point.dryGoal)}H${plot.right}V${plot.bottom}H${plot.left}z"/>
      ${levels}${time.labels}${across("goal", point.dryGoal)}
      <polyline points="${marks.map((mark) => `${mark.x},${mark.y} `)}"/>
      ${marks.map((mark) => markup`<circle class="${mark.kind}" cx="${mark.x}" cy="${mark.y}" r="${radius}"/>`)}
    </svg></figure>`;
}

/** A chamber's charts share their time axis, and those of one scale share their height. */
export function dryingCharts(statuses: readonly PointStatus[], timeZone: string) {
  const read = statuses.filter(({ readings }) => readings.length > 0);
  if (read.length === 0) return [];
  const time = timeAxis(read, timeZone);
  const highest = { WME: 0, REF: 0 };
  for (const { point, readings } of read) {
    for (const { value } of readings) highest[point.scale] = Math.max(highest[point.scale], point.dryGoal, value);
  }
  return read.map((status) => chart(status, time, axisTop(highest[status.point.scale])));
}
