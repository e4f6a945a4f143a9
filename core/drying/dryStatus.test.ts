import { describe, expect, test } from "vitest";
import { dailyReadings, january, logOf } from "../testing/sampleLog";
import { sampleRecord } from "../testing/sampleRecords";
import { countDry, dryingOutcome, isFarFromLast, pointStatuses } from "./dryStatus";
import { dryingProgress } from "./progress";

const chamber = sampleRecord("chamber");
const pointWith = (fields) => sampleRecord("readingPoint", { chamberId: chamber.id, dryGoal: 15, ...fields });
const point = pointWith();
const statusOf = (readings) => pointStatuses(logOf([chamber, point, ...readings]))[0];
const unit = (fields) => sampleRecord("equipment", { chamberId: chamber.id, placedAt: january(4), ...fields });
const at = (...time) => Date.parse(january(...time));

describe("dry status", () => {
  test.each([
    [[], "unread"],
    [[30, 14], "dry"],
    [[15], "dry"],
    [[0], "dry"],
    [[15.01], "wet"],
    [[14, 22], "wet"],
  ])("%j against a goal of 15 is %s", (values, state) => {
    expect(statusOf(dailyReadings(point, values)).state).toBe(state);
  });

  test.each([
    [81, 18, "WME", true],
    [41, 14, "WME", true],
    [18, 81, "WME", true],
    [2, 25, "WME", true],
    [20, 41, "WME", false],
    [24, 18, "WME", false],
    [12, 5, "WME", false],
    [165, 410, "REF", false],
    [16, 165, "REF", true],
  ])("%d after %d %s is queried: %s", (value, last, scale, isFar) => {
    expect(isFarFromLast(value, last, scale)).toBe(isFar);
  });

  test("a backdated reading does not become the latest", () => {
    const backdated = sampleRecord("reading", { pointId: point.id, value: 40, takenAt: january(2) });
    expect(statusOf([...dailyReadings(point, [14]), backdated]).state).toBe("dry");
  });

  test("a point that got wet again is dry only since it dried again", () => {
    expect(statusOf(dailyReadings(point, [30, 14, 19, 15, 12])).drySince.takenAt).toBe(january(7));
    expect(statusOf(dailyReadings(point, [14, 19])).drySince).toBeUndefined();
  });

  test("a removed point keeps its history, is not wet, and is counted apart", () => {
    const retired = pointWith({ retiredAt: january(6) });
    const statuses = pointStatuses(
      logOf([chamber, point, retired, ...dailyReadings(point, [12]), ...dailyReadings(retired, [40, 38])]),
    );
    expect(statuses[1]).toMatchObject({ state: "removed", readings: { length: 2 } });
    expect(countDry(statuses)).toEqual({ dry: 1, removed: 1, total: 2 });
    expect(dryingOutcome(countDry(statuses))).toBe("1 of 2 points dried to goal; 1 was removed");
    expect(dryingOutcome({ dry: 7, removed: 3, total: 10 })).toBe("7 of 10 points dried to goal; 3 were removed");
  });
});

describe("progress", () => {
  test("has no day before anything is read or placed", () => {
    expect(dryingProgress(logOf([chamber, point]), at(9))).toEqual({
      day: null,
      dry: 0,
      removed: 0,
      total: 1,
      running: 0,
    });
  });

  test("counts calendar days at the site from the first placement", () => {
    const log = logOf([chamber, unit({ placedAt: january(5, 5) })], { timeZone: "America/Chicago" });
    expect(dryingProgress(log, at(5, 7))).toMatchObject({ day: 2, running: 1 });
  });

  test("stops counting once the job is completed, or dry with its equipment out", () => {
    const work = (values) => [chamber, point, ...dailyReadings(point, values), unit({ removedAt: january(7) })];
    expect(dryingProgress(logOf(work([30, 20])), at(20)).day).toBe(17);
    expect(dryingProgress(logOf(work([30, 20]), { status: "completed" }), at(20)).day).toBe(4);
    expect(dryingProgress(logOf(work([30, 12])), at(20)).day).toBe(4);
  });
});
