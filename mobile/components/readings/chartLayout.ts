// Where a point's readings fall on its chart. The chart library spaces by index, so time becomes a gap after each dot.
import { dayMs, dayOf, daysFromTo, formatMonthDay, noonOf } from "@restoration/core/drying/calendar";
import type { Reading } from "@restoration/core/records/reading";

const roundSteps = [1, 2, 5, 10, 15, 20, 25, 50, 100, 150, 200, 250, 300];
const mostSections = 4;
export const dayLabelWidth = 52;

/** From zero, in round steps, with room above the highest value. */
export function valueAxis(values: readonly number[]) {
  const top = Math.max(1, ...values) * 1.08;
  const stepValue = roundSteps.find((step) => step * mostSections >= top) ?? top;
  const noOfSections = Math.ceil(top / stepValue);
  return { stepValue, noOfSections, maxValue: stepValue * noOfSections };
}

/** Runs over whole days at the site, each named under its noon. Takes at least one reading, oldest first. */
export function timeAxis(readings: readonly Pick<Reading, "takenAt">[], timeZone: string, width: number) {
  const times = readings.map(({ takenAt }) => Date.parse(takenAt));
  const [earliest, latest] = [Math.min(...times), Math.max(...times)];
  const [firstDay, lastDay] = [dayOf(earliest, timeZone), dayOf(latest, timeZone)];
  const from = Math.min(earliest, noonOf(firstDay, timeZone) - dayMs / 2);
  const until = Math.max(latest, noonOf(lastDay, timeZone) + dayMs / 2);
  const xOf = (time: number) => ((time - from) / (until - from)) * width;

  const days = daysFromTo(firstDay, lastDay);
  const everyNth = Math.ceil((days.length * dayLabelWidth) / width);
  return {
    xs: times.map(xOf),
    labels: days
      .filter((_, index) => index % everyNth === 0)
      .map((day) => ({ day, text: formatMonthDay(day), x: xOf(noonOf(day, timeZone)) })),
  };
}
