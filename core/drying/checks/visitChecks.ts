import { countOf } from "../../records/labels";
import { addDays, dayOf, daysBetween, formatShortDateTime, formatWeekday } from "../calendar";
import { pointLabel } from "../points";
import { isRunning } from "../unitHistory";
import type { Check, Checked } from "./check";

/** A placement with a mistyped year leaves thousands. */
const mostDaysListed = 60;

/** The days on which a visit fell due, by the job's interval, and the day on which the equipment left. */
function missedDays({ log: { job }, today, visits, placements, runningDays }: Checked) {
  const visited = new Set(visits.map(({ day }) => day));
  // A visit that ran past midnight counts on the day it began, but today is not yet a missed one.
  const endedAt = visits.at(-1)?.endedAt;
  if (endedAt && dayOf(endedAt, job.timeZone) === today) visited.add(today);
  const goesOn = placements.some(isRunning);
  let last: string | undefined;
  return runningDays.filter((day, index) => {
    const isFinal = runningDays[index + 1] !== addDays(day, 1) && !(goesOn && day === today);
    const isDue = last === undefined || isFinal || daysBetween(last, day) >= job.visitIntervalDays;
    if (isDue || visited.has(day)) last = isFinal ? undefined : day;
    return isDue && !visited.has(day);
  });
}

export const visitChecks = {
  unreadDays: {
    title: (count) => `${countOf(count, "day")} with equipment running and no reading`,
    subject: "No reading on",
    advice: "Choose a day to enter the readings taken then.",
    find: (checked) =>
      missedDays(checked)
        .slice(-mostDaysListed)
        .map((day) => ({ keys: [day], label: formatWeekday(day, checked.log.job), fix: { to: "pastVisit", day } })),
  },
  missedPoints: {
    title: (count) => `${countOf(count, "point")} not read on the last visit`,
    subject: "Not read",
    advice: "Choose a point to read it. If its material was torn out, retire it with the pencil on its chart.",
    find({ log, inPlace, visits }) {
      const lastDay = visits.at(-1)?.day;
      if (!lastDay) return [];
      const read = new Set(
        visits.flatMap(({ day, readings }) => (day === lastDay ? readings.map(({ pointId }) => pointId) : [])),
      );
      return inPlace
        .filter(({ point }) => !read.has(point.id))
        .map(({ point }) => ({
          keys: [`${point.id} ${lastDay}`],
          label: `${pointLabel(log, point)} (${formatWeekday(lastDay, log.job)})`,
          fix: { to: "reading", pointId: point.id },
        }));
    },
  },
  noReadings: {
    title: (count) => `${countOf(count, "point")} not read yet`,
    subject: "No first reading",
    advice: "The first readings show how wet it was before you began.",
    find: ({ log, inPlace, visits, today }) =>
      (visits.length > 0 ? [] : inPlace).map(({ point }) => ({
        keys: [`${point.id} ${today}`],
        label: pointLabel(log, point),
        fix: { to: "reading", pointId: point.id },
      })),
  },
  noAir: {
    title: (count) => `${countOf(count, "visit")} with no air reading`,
    subject: "No air reading at the visit of",
    advice: "Temperature and humidity show that the equipment was needed, and working.",
    find: ({ log, visits }) =>
      visits.flatMap(({ id, record, startedAt, readings, airReadings }) => {
        const [first] = readings;
        if (!first || airReadings.length > 0 || readings.some(({ gpp }) => gpp !== null)) return [];
        const fix = { to: "air", visitId: record?.id, readingId: first.id } as const;
        return { keys: [id], label: formatShortDateTime(startedAt, log.job), fix };
      }),
  },
} satisfies Record<string, Check>;
