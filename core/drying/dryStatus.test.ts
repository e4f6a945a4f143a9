import { describe, expect, test } from "vitest";
import { dailyReadings, january, logOf } from "../testing/sampleLog";
import { sampleRecord } from "../testing/sampleRecords";
import { countDry, dryingOutcome, isFarFromLast, pointStatuses } from "./dryStatus";
import { findGaps } from "./gaps";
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

describe("gaps", () => {
  const gapsIn = (records, now) =>
    findGaps(logOf([chamber, sampleRecord("photo"), ...records], { claimNumber: "C-1" }), now);

  test("a whole log has none", () => {
    expect(gapsIn([point, ...dailyReadings(point, [30, 20, 14]), unit({ removedAt: january(6) })], at(20))).toEqual([]);
  });

  test("an empty job lacks photos and a claim number; a photo left out of the report does not count", () => {
    const log = logOf([sampleRecord("photo", { inReport: false })]);
    expect(findGaps(log, at(4))).toEqual([{ kind: "noPhotos" }, { kind: "noClaimNumber" }]);
  });

  test("running equipment needs a reading each day up to today", () => {
    const running = unit();
    const air = sampleRecord("airReading", { takenAt: january(6) });
    expect(gapsIn([running, air], at(7))).toEqual([
      { kind: "unreadDays", days: ["2027-01-04", "2027-01-05", "2027-01-07"] },
      { kind: "runningEquipment", equipment: [expect.objectContaining(running)] },
    ]);
  });

  test("days between placements, and a removal at midnight, need no reading", () => {
    const placements = [unit({ removedAt: january(5, 0) }), unit({ placedAt: january(8), removedAt: january(8, 15) })];
    expect(gapsIn(placements, at(20))).toEqual([{ kind: "unreadDays", days: ["2027-01-04", "2027-01-08"] }]);
  });

  test("days still to come need no reading, however far ahead a placement lies", () => {
    const [soon, never] = ["9000-01-01T00:00:00.000Z", "9999-01-01T00:00:00.000Z"];
    const placements = [unit({ removedAt: soon }), unit({ placedAt: soon, removedAt: never })];
    expect(gapsIn(placements, at(5))).toEqual([{ kind: "unreadDays", days: ["2027-01-04", "2027-01-05"] }]);
  });

  test("overlapping placements list each day once", () => {
    const spans = [
      [4, 7],
      [5, 6],
      [7, 8],
    ];
    const placements = spans.map(([from, until]) => unit({ placedAt: january(from), removedAt: january(until) }));
    expect(gapsIn(placements, at(20))[0].days.map((day) => day.slice(8))).toEqual(["04", "05", "06", "07", "08"]);
  });

  test("names the points missed on the last visit and those still wet, but no retired one", () => {
    const [missed, neverRead, retired] = [pointWith(), pointWith(), pointWith({ retiredAt: january(5) })];
    const readings = [
      ...dailyReadings(point, [30, 20]),
      ...dailyReadings(missed, [12]),
      ...dailyReadings(retired, [50]),
    ];
    expect(gapsIn([point, missed, neverRead, retired, ...readings], at(5))).toEqual([
      { kind: "missedPoints", day: "2027-01-05", points: [missed, neverRead] },
      { kind: "wetPoints", points: [point] },
    ]);
  });
});
