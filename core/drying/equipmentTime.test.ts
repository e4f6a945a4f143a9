import { expect, test } from "vitest";
import { january, logOf } from "../testing/sampleLog";
import { sampleRecord } from "../testing/sampleRecords";
import { equipmentDaysBySize, equipmentUnits, roundHoursUp } from "./equipmentTime";
import { billingSize, describeSize } from "./unitSize";

const chamber = sampleRecord("chamber");
const placed = (placedAt, removedAt, fields) =>
  sampleRecord("equipment", { chamberId: chamber.id, placedAt, removedAt, ...fields });
const unitsOf = (placements, now = january(20), job = {}) =>
  equipmentUnits(logOf([chamber, ...placements], job), Date.parse(now));
const timesOf = (...given) => unitsOf(...given).map(({ hours, days }) => [hours, days]);

test.each([
  ["periods", 3],
  ["exact", 2.75],
  ["dates", 4],
])("Monday 16:00 to Thursday 10:00, counted by %s, is %d days", (equipmentDayRule, days) => {
  const first = placed(january(4, 16), january(7, 10));
  const move = placed(january(5, 18), january(7, 10), { unitId: first.id, arrival: "moved" });
  expect(timesOf([first, move], undefined, { equipmentDayRule })).toEqual([[66, days]]);
});

test("calendar dates are the site's, and leave out those between two stays", () => {
  const stays = [placed(january(5, 3), january(5, 6)), placed(january(8, 3), january(8, 7))];
  const unit = stays.map((stay) => ({ ...stay, label: "DH-1", arrival: "placed" }));
  expect(timesOf(unit, undefined, { equipmentDayRule: "dates", timeZone: "America/Chicago" })).toEqual([[7, 3]]);
});

test("in at 09:00:05 and out three days later at 09:00:35 is 72 hours and 3 days", () => {
  expect(timesOf([placed("2027-01-04T09:00:05Z", "2027-01-07T09:00:35Z")])).toEqual([[72, 3]]);
});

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
  expect(equipmentDaysBySize(unitsOf([mover(), mover(), placed(january(4), january(7))]), "ft")).toMatchObject([
    { label: "Dehumidifier", units: { length: 1 }, days: 3 },
    { label: "Air mover", units: { length: 2 }, days: 2 },
  ]);
});

test("dehumidifiers are totalled by billing size, in either unit system", () => {
  const rated = [160, 69, 70, 109, 110, 159].map((pints) => ({ kind: "lgr", capacity: pints * 0.473176473 }));
  const units = unitsOf(
    [{ kind: "desiccant", capacity: 510 }, ...rated].map((size) => placed(january(4), january(6), size)),
  );
  const totals = (lengthUnit) =>
    equipmentDaysBySize(units, lengthUnit).map(({ label, days }) => `${label.slice(14)}: ${days}`);
  expect(totals("ft")).toEqual([
    "up to 69 pints: 2",
    "70 to 109 pints: 4",
    "110 to 159 pints: 4",
    "160 pints or more: 2",
    "desiccant, 300.2 CFM: 2",
  ]);
  expect(totals("m")).toEqual([
    "up to 32 L: 2",
    "33 to 51 L: 4",
    "52 to 75 L: 4",
    "76 L or more: 2",
    "desiccant, 510 m³/h: 2",
  ]);
});

test("a rating in litres prints the pints that its billing size goes by", () => {
  const unit = { type: "dehumidifier", kind: "lgr", capacity: 33 };
  expect(describeSize(unit, "ft")).toBe("LGR, 70 pints/day");
  expect(billingSize(unit, "ft").label).toBe("Dehumidifier, 70 to 109 pints");
});

test("hours are shown rounded up, so that they never seem too few for the days", () => {
  expect([24, 24 + 1 / 60, 1.1, 66].map(roundHoursUp)).toEqual([24, 24.1, 1.1, 66]);
});
