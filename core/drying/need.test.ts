import { expect, test } from "vitest";
import { dailyReadings, january, logOf } from "../testing/sampleLog";
import { sampleRecord } from "../testing/sampleRecords";
import { byNeed, needOf, standingOf } from "./need";

const chamber = sampleRecord("chamber");
const pointIn = ({ id }, fields) => sampleRecord("readingPoint", { chamberId: id, ...fields });
const point = pointIn(chamber);
const unit = (fields) => sampleRecord("equipment", { chamberId: chamber.id, placedAt: january(4), ...fields });
const needOn = (time, records, job) =>
  needOf(standingOf(logOf([chamber, point, ...records], job)), Date.parse(time), () => "Sample Tech");
const told = ({ need, lines }) => [need, ...lines.map(({ text }) => text)];
const stalled = "#1 North wall is no lower than two visits ago";

test.each([
  [[30, 25, 20], 6, 1, ["done", "Done today by Sample Tech"]],
  [[30, 25, 20], 7, 1, ["due", "Last read yesterday"]],
  [[30, 25, 20], 8, 1, ["overdue", "Last read 2 days ago"]],
  [[30, 25, 20], 8, 3, ["later", "Last read 2 days ago; due Sat, Jan 9"]],
  [[30, 25, 20], 9, 3, ["due", "Last read 3 days ago"]],
  [[30, 25, 20], 10, 3, ["overdue", "Last read 4 days ago"]],
  [[30, 30], 5, 1, ["done", "Done today by Sample Tech"]],
  [[30, 20, 30], 6, 1, ["notDrying", stalled, "Done today by Sample Tech"]],
  [[30, 30, 30], 9, 1, ["overdue", "Last read 3 days ago", stalled]],
  [[30, 30, 30, 29], 8, 1, ["due", "Last read yesterday"]],
  [[12, 12, 12], 7, 1, ["dryButRunning", "Basement is dry, with 1 unit still running", "Last read yesterday"]],
  [[], 4, 1, ["due", "No readings yet"]],
  [[], 6, 1, ["overdue", "No readings yet"]],
])("%j from the 4th, on the %ith, read every %i days", (values, day, visitIntervalDays, expected) => {
  expect(told(needOn(january(day, 13), [unit(), ...dailyReadings(point, values)], { visitIntervalDays }))).toEqual(
    expected,
  );
});

test("a dry job with its equipment out is never overdue", () => {
  const records = [unit({ removedAt: january(5) }), ...dailyReadings(point, [30, 12])];
  expect(needOn(january(20), records).need).toBe("readyToFinish");
});

test("a point read three times in one visit, or torn out, is not stalled", () => {
  const again = [9, 10, 11].map((hour) => sampleRecord("reading", { pointId: point.id, takenAt: january(4, hour) }));
  const removed = pointIn(chamber, { retiredAt: january(6) });
  expect(needOn(january(6), [...again, removed, ...dailyReadings(removed, [40, 40, 40])]).standing.stalled).toEqual([]);
});

test("today is the site's, and a visit that left points unread says so", () => {
  const records = [pointIn(chamber), ...dailyReadings(point, [30])];
  expect(told(needOn(january(5, 3), records, { timeZone: "America/Chicago" }))).toEqual([
    "done",
    "Done today by Sample Tech; 1 point not read",
  ]);
  expect(needOn(january(5, 3), records).need).toBe("due");
});

test("jobs go by need, and then by how late they are", () => {
  const on = (day, values) => needOn(january(day), [unit(), ...dailyReadings(point, values)]);
  const inOrder = [on(9, [30]), on(6, [30]), on(6, [30, 30, 30]), on(5, [30, 12]), on(5, [30]), on(4, [30])];
  expect(inOrder.toReversed().sort(byNeed)).toEqual(inOrder);
});
