// Days and times as they read at the job's site, whatever zone the phone is in. A day is text: "2027-01-04".
export const hourMs = 3_600_000;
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
    return Date.UTC(year, month - 1, day, hourOfDay, minute) - Math.floor(time / 60_000) * 60_000;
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
  return lookup(toMs(time));
}

/** A date whose UTC fields are the site's wall clock. */
const wallClock = (time: Time, timeZone: string) => new Date(toMs(time) + offsetMs(time, timeZone));

export const dayOf = (time: Time, timeZone: string) => wallClock(time, timeZone).toISOString().slice(0, 10);

export const addDays = (day: string, count: number) => new Date(toMs(day) + count * dayMs).toISOString().slice(0, 10);

export const daysBetween = (first: string, last: string) => (toMs(last) - toMs(first)) / dayMs;

/** Both ends included. */
export const daysFromTo = (first: string, last: string) =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDays(first, index));

export function noonOf(day: string, timeZone: string) {
  const noonInUtc = toMs(day) + dayMs / 2;
  return noonInUtc - offsetMs(noonInUtc - offsetMs(noonInUtc, timeZone), timeZone);
}

const months = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];
const weekdays = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];

/** "Jan 4" */
export const formatShortDay = (day: string) => `${months[Number(day.slice(5, 7)) - 1]} ${Number(day.slice(8))}`;

/** "Jan 4, 2027" */
export const formatDay = (day: string) => `${formatShortDay(day)}, ${day.slice(0, 4)}`;

/** "Mon, Jan 4" */
export const formatWeekday = (day: string) => `${weekdays[new Date(day).getUTCDay()]}, ${formatShortDay(day)}`;

/** "4:05 PM" */
export function formatTime(time: Time, timeZone: string) {
  const clock = wallClock(time, timeZone);
  const hour = clock.getUTCHours();
  return `${hour % 12 || 12}:${String(clock.getUTCMinutes()).padStart(2, "0")} ${hour < 12 ? "AM" : "PM"}`;
}

/** "Jan 4, 4:05 PM" */
export const formatShortDateTime = (time: Time, timeZone: string) =>
  `${formatShortDay(dayOf(time, timeZone))}, ${formatTime(time, timeZone)}`;

/** "Jan 4, 2027, 4:05 PM" */
export const formatDateTime = (time: Time, timeZone: string) =>
  `${formatDay(dayOf(time, timeZone))}, ${formatTime(time, timeZone)}`;
