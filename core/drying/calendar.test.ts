import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import {
  addDays,
  dayOf,
  daysFromTo,
  formatDateTime,
  formatDay,
  formatFullDay,
  formatShortDateTime,
  formatTime,
  isFarFromJob,
  noonOf,
  timeAt,
  wallTimeOf,
} from "./calendar";

const zones = [
  "America/Chicago",
  "Europe/London",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
  "America/Santiago",
];
const anyTime = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) });
const holds = (check) => fc.assert(fc.property(anyTime, fc.constantFrom(...zones), check), { seed: 7, numRuns: 400 });

afterEach(() => vi.restoreAllMocks());

test("days and times agree with Intl's own in any zone", () =>
  holds((time, timeZone) => {
    expect(dayOf(time, timeZone)).toBe(new Date(time).toLocaleDateString("sv-SE", { timeZone }));
    const clock = new Date(time).toLocaleTimeString("en-US", { timeZone, timeStyle: "short" });
    expect(formatTime(time, timeZone)).toBe(clock.replace(/\s/, " "));
  }));

test("a day's noon is noon at the site", () =>
  holds((time, timeZone) => {
    const day = dayOf(time, timeZone);
    expect(formatDateTime(noonOf(day, timeZone), timeZone)).toBe(`${formatDay(day)}, 12:00 PM`);
  }));

test("the clock jumps at the very minute that daylight saving starts and ends", () => {
  const inChicago = (times) => times.map((time) => formatTime(time, "America/Chicago"));
  expect(inChicago(["2027-03-14T07:59:59Z", "2027-03-14T08:00:00Z"])).toEqual(["1:59 AM", "3:00 AM"]);
  expect(inChicago(["2027-11-07T06:59:59Z", "2027-11-07T07:00:00Z"])).toEqual(["1:59 AM", "1:00 AM"]);
});

test("an evening reading belongs to the site's day, not to UTC's", () => {
  expect(formatFullDay(dayOf("2027-01-05T02:30:00Z", "America/Chicago"))).toBe("Mon, Jan 4, 2027");
});

test("days run on over a leap day and a year's end", () => {
  expect(daysFromTo("2028-02-28", "2028-03-01")).toEqual(["2028-02-28", "2028-02-29", "2028-03-01"]);
  expect(addDays("2026-12-31", 1)).toBe("2027-01-01");
});

function fakeClockFormat(options) {
  const Real = Intl.DateTimeFormat;
  const format = vi.fn();
  vi.spyOn(Intl, "DateTimeFormat").mockImplementation(function (locale, asked) {
    return { format: format.mockImplementation(new Real(locale, { ...asked, ...options }).format) };
  });
  return format;
}

test("a phone set to 24-hour time gives the same times", () => {
  fakeClockFormat({ hourCycle: "h23" });
  expect(formatDateTime("2027-01-04T23:30:00Z", "America/Denver")).toBe("Jan 4, 2027, 4:30 PM");
});

test("a month of 1,800 readings asks Intl about once a day", () => {
  const format = fakeClockFormat({});
  for (let index = 0; index < 1800; index++) dayOf(Date.UTC(2027, 5, 1) + index * 24 * 60_000, "Europe/Oslo");
  expect(format).toHaveBeenCalledTimes(31);
});

test("a zone that this phone does not know reads as the phone's own", () => {
  expect(formatTime(new Date(2027, 0, 4, 16, 5).getTime(), "Europe/Newly_Named")).toBe("4:05 PM");
});

test("a time picked on the site's clock reads back as picked", () =>
  holds((time, timeZone) => {
    const shown = wallTimeOf(time, timeZone);
    expect(wallTimeOf(timeAt(shown, timeZone), timeZone)).toBe(shown);
  }));

const job = { timeZone: "America/Chicago", createdAt: "2027-01-04T15:00:00.000Z", lossDate: null };

test("a year is shown only when it is not the job's", () => {
  expect(formatShortDateTime("2027-01-04T15:00:00Z", job)).toBe("Jan 4, 9:00 AM");
  expect(formatShortDateTime("2026-01-04T15:00:00Z", job)).toBe("Jan 4, 2026, 9:00 AM");
});

test.each([
  ["2026-01-04", null, true],
  ["2028-01-04", null, true],
  ["2026-12-28", null, false],
  ["2027-03-01", null, false],
  ["2026-10-03", "2026-10-01", false],
  ["2026-01-04", "2026-10-01", true],
])("%s, with the loss on %s, is far from the job: %s", (day, lossDate, expected) => {
  expect(isFarFromJob(day, { ...job, lossDate })).toBe(expected);
});
