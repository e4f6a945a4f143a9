import { expect, test } from "vitest";
import { january } from "../testing/sampleLog";
import { sampleRecord } from "../testing/sampleRecords";
import { equipmentDaysByType, equipmentUnits, roundHoursUp } from "./equipmentTime";

const chamberId = sampleRecord("chamber").id;
const placed = (placedAt, removedAt, fields) =>
  sampleRecord("equipment", { chamberId, placedAt, removedAt, ...fields });
const timesOf = (placements, now = january(20)) =>
  equipmentUnits(placements, Date.parse(now)).map(({ hours, days }) => [hours, days]);

test("Monday 16:00 to Thursday 10:00 is 66 hours and 3 days, even with a move on Tuesday", () => {
  const first = placed(january(4, 16), january(5, 18));
  expect(timesOf([placed(january(4, 16), january(7, 10))])).toEqual([[66, 3]]);
  expect(timesOf([first, placed(january(5, 18), january(7, 10), { unitId: first.id })])).toEqual([[66, 3]]);
});

test("a day starts with its first minute", () => {
  const ends = [january(4, 12), january(4, 12, 1), january(5, 12), january(5, 12, 1)];
  expect(timesOf(ends.map((end) => placed(january(4, 12), end))).map(([, days]) => days)).toEqual([0, 1, 1, 2]);
});

test("a change of daylight-saving time does not alter the hours run", () => {
  const spring = placed("2027-03-13T12:00:00-06:00", "2027-03-14T12:00:00-05:00");
  const autumn = placed("2027-11-06T12:00:00-05:00", "2027-11-07T12:00:00-06:00");
  expect(timesOf([spring, autumn])).toEqual([
    [23, 1],
    [25, 2],
  ]);
});

test("a running unit counts until now, and never below zero", () => {
  expect(timesOf([placed(january(4), null), placed(january(6), null)], january(5, 18))).toEqual([
    [30, 2],
    [0, 1],
  ]);
});

test("a unit that two phones moved at once is not billed twice", () => {
  const first = placed(january(4), january(5));
  const moves = [
    placed(january(5), january(7), { unitId: first.id }),
    placed(january(5, 13), january(7), { unitId: first.id }),
  ];
  expect(timesOf([first, ...moves])).toEqual([[72, 3]]);
});

test("units with one label stay apart, and each is rounded before the total", () => {
  const mover = () => placed(january(4, 8), january(4, 10), { type: "air_mover", label: "AM" });
  expect(equipmentDaysByType(equipmentUnits([mover(), mover(), placed(january(4), january(7))], 0))).toEqual([
    { type: "dehumidifier", units: 1, days: 3 },
    { type: "air_mover", units: 2, days: 2 },
  ]);
});

test("hours are shown rounded up, so that they never seem too few for the days", () => {
  expect([24, 24 + 1 / 60, 1.1, 66].map(roundHoursUp)).toEqual([24, 24.1, 1.1, 66]);
});
