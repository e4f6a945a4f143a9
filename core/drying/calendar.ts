// Days and times as they read at the job's site, whatever zone the phone is in. A day is text: "2027-01-04".
export const minuteMs = 60_000;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

type Time = string | number;
const toMs = (time: Time) => (typeof time === "number" ? time : Date.parse(time));

/** Asks Intl only for a plain numeric date: Hermes lacks the "longOffset" names that date libraries read. */
function clockIn(timeZone: string) {
  const parts = { year: "numeric", month: "numeric", day: "numeric", hour: "numeric", minute: "numeric" } as const;
  try {
    return new Intl.DateTimeFormat("en-US", { ...parts, timeZone });
  } catch (error) {
    // An older phone may not know a colleague's name for the zone, such as Europe/Kyiv. Its own is the best guess.
    if (error instanceof RangeError) return new Intl.DateTimeFormat("en-US", parts);
    throw error;
  }
}

function createOffsetLookup(timeZone: string) {
  const clock = clockIn(timeZone);
  const ask = (time: number) => {
    const text = clock.format(time);
    const [month = 1, day, year = 1970, hour = 0, minute] = (text.match(/\d+/g) ?? []).map(Number);
    // An iPhone set to 24-hour time leaves out AM and PM, even for en-US.
    const hourOfDay = /[AP]M/i.test(text) ? (hour % 12) + (/PM/i.test(text) ? 12 : 0) : hour % 24;
    return Date.UTC(year, month - 1, day, hourOfDay, minute) - Math.floor(time / minuteMs) * minuteMs;
  };

  // Intl is slow, and an offset that is the same at both ends of a day holds all through it.
  const atMidnights = new Map<number, number>();
  const atMidnight = (dayNumber: number) => {
    const offset = atMidnights.get(dayNumber) ?? ask(dayNumber * dayMs);
    atMidnights.set(dayNumber, offset);
    return offset;
  };
  return (time: number) => {
    const dayNumber = Math.floor(time / dayMs);
    const offset = atMidnight(dayNumber);
    return offset === atMidnight(dayNumber + 1) ? offset : ask(time);
  };
}

const offsetLookups = new Map<string, (time: number) => number>();

export function offsetMs(time: Time, timeZone: string) {
  const lookup = offsetLookups.get(timeZone) ?? createOffsetLookup(timeZone);
  offsetLookups.set(timeZone, lookup);
  // A year that is being typed passes through 0002 and 0020, which Date.UTC would take for 1902 and 1920.
  return lookup(Math.max(0, toMs(time)));
}

/** A date whose UTC fields are the site's wall clock. */
const wallClock = (time: Time, timeZone: string) => new Date(toMs(time) + offsetMs(time, timeZone));

/** Writing a date out is slow, and a job's thousands of times fall on a few days. */
const writtenDays = new Map<number, string>();

export function dayOf(time: Time, timeZone: string) {
  const ms = toMs(time);
  const dayNumber = Math.floor((ms + offsetMs(ms, timeZone)) / dayMs);
  const day = writtenDays.get(dayNumber) ?? new Date(dayNumber * dayMs).toISOString().slice(0, 10);
  writtenDays.set(dayNumber, day);
  return day;
}

export const addDays = (day: string, count: number) => new Date(toMs(day) + count * dayMs).toISOString().slice(0, 10);

export const daysBetween = (first: string, last: string) => (toMs(last) - toMs(first)) / dayMs;

/** Both ends included. */
export const daysFromTo = (first: string, last: string) =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDays(first, index));

/** "2027-01-04T16:05" */
export const wallTimeOf = (time: Time, timeZone: string) => wallClock(time, timeZone).toISOString().slice(0, 16);

/** When the site's clocks read "2027-01-04T16:05". Not a number for text that is no time. */
export function timeAt(wallTime: string, timeZone: string) {
  const inUtc = Date.parse(`${wallTime}Z`);
  return inUtc && inUtc - offsetMs(inUtc - offsetMs(inUtc, timeZone), timeZone);
}

export const noonOf = (day: string, timeZone: string) => timeAt(`${day}T12:00`, timeZone);

const months = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];
const weekdays = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];

/** What dates need of a job. Its year is the one in which it was made. */
export interface JobCalendar {
  timeZone: string;
  createdAt: string;
}

/** "Jan 4", for a chart's axis. */
export const formatMonthDay = (day: string) => `${months[Number(day.slice(5, 7)) - 1]} ${Number(day.slice(8))}`;

/** "Jan 4, 2027" */
export const formatDay = (day: string) => `${formatMonthDay(day)}, ${day.slice(0, 4)}`;

/** "Jan 4", with the year when it is not the job's. */
export const formatShortDay = (day: string, { createdAt, timeZone }: JobCalendar) =>
  day.slice(0, 4) === dayOf(createdAt, timeZone).slice(0, 4) ? formatMonthDay(day) : formatDay(day);

/** "Mon" */
export const weekdayOf = (day: string) => weekdays[new Date(day).getUTCDay()];

/** "Mon, Jan 4", with the year when it is not the job's. */
export const formatWeekday = (day: string, job: JobCalendar) => `${weekdayOf(day)}, ${formatShortDay(day, job)}`;

/** "Mon, Jan 4, 2027" */
export const formatFullDay = (day: string) => `${weekdayOf(day)}, ${formatDay(day)}`;

/** "4:05 PM" */
export function formatTime(time: Time, timeZone: string) {
  const clock = wallClock(time, timeZone);
  const hour = clock.getUTCHours();
  return `${hour % 12 || 12}:${String(clock.getUTCMinutes()).padStart(2, "0")} ${hour < 12 ? "AM" : "PM"}`;
}

/** "Jan 4, 4:05 PM", with the year when it is not the job's. */
export const formatShortDateTime = (time: Time, job: JobCalendar) =>
  `${formatShortDay(dayOf(time, job.timeZone), job)}, ${formatTime(time, job.timeZone)}`;

/** "Jan 4, 2027, 4:05 PM" */
export const formatDateTime = (time: Time, timeZone: string) =>
  `${formatDay(dayOf(time, timeZone))}, ${formatTime(time, timeZone)}`;

/** "Los Angeles" */
export const zoneName = (timeZone: string) => timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");

export const phoneTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Whether a day is too far from the job to be taken without a question. A job may be written up long after its loss. */
export function isFarFromJob(day: string, job: JobCalendar & { lossDate?: string | null }) {
  const isWithin = (from: string, least: number, most: number) => {
    const days = daysBetween(from, day);
    return days >= least && days <= most;
  };
  return !isWithin(dayOf(job.createdAt, job.timeZone), -30, 180) && !(job.lossDate && isWithin(job.lossDate, 0, 60));
}
