// A row's quantity and evidence in few words, the same on screen and in the report.
import { daysBetween, formatShortDay, type JobCalendar } from "../drying/calendar";
import type { Evidence, QuantityRow } from "./quantities";

/** Three or more in a row are given by their ends. */
function inRuns<Item>(
  items: readonly Item[],
  follows: (one: Item, next: Item) => boolean,
  show: (item: Item) => string,
) {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1) ?? [];
    const last = run.at(-1);
    if (last !== undefined && follows(last, item)) run.push(item);
    else runs.push([item]);
  }
  return runs
    .map((run) => run.map(show))
    .map((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.join(", ")))
    .join(", ");
}

/** "1–3, 7" */
export const citeNumbers = (numbers: readonly number[]) => inRuns(numbers, (one, next) => next === one + 1, String);

export const citeDates = (days: readonly string[], job: JobCalendar) =>
  inRuns(
    days,
    (one, next) => daysBetween(one, next) === 1,
    (day) => formatShortDay(day, job),
  );

const named = (noun: string, numbers: number[]) =>
  numbers.length > 0 && `${noun}${numbers.length > 1 ? "s" : ""} ${citeNumbers(numbers)}`;

export const citeMap = (room: string) => `Map of ${room}`;

/** "Kitchen · Point 3 · Photos 4–6" */
export const citePlaces = ({ rooms, points, photos, maps }: Evidence) =>
  [rooms.join(", "), named("Point", points), named("Photo", photos), ...maps.map(citeMap)].filter(Boolean).join(" · ");

export const formatTotal = ({ quantity, unit }: QuantityRow) => `${quantity} ${unit}`;
