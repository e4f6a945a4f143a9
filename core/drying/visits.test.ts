import { expect, test } from "vitest";
import { logOf } from "../testing/sampleLog";
import { sampleRecord } from "../testing/sampleRecords";
import { airLog } from "./airLog";
import { findGaps } from "./gaps";
import { airPlaceName } from "./outlets";
import { dryingProgress, visitDays } from "./progress";
import { planVisit } from "./visitPlan";
import { visitIdAt, visitsOf } from "./visits";

const at = (time) => `2027-01-0${time.replace(" ", "T")}:00.000Z`;
const chamber = sampleRecord("chamber");
const [wall, floor] = [1, 2].map(() => sampleRecord("readingPoint", { chamberId: chamber.id }));
const visitAt = (time, fields) => sampleRecord("visit", { startedAt: at(time), ...fields });
const read = (point, value, time, visit) =>
  sampleRecord("reading", { pointId: point.id, value, takenAt: at(time), visitId: visit?.id ?? null });
const air = (time, fields) => sampleRecord("airReading", { chamberId: chamber.id, takenAt: at(time), ...fields });
const dehumidifier = (label, fields) =>
  sampleRecord("equipment", { chamberId: chamber.id, label, placedAt: at("4 08:00"), ...fields });
const logWith = (...records) => logOf([chamber, wall, floor, ...records], { timeZone: "UTC" });
const columnsOf = (log) => visitsOf(log).map(({ day, readings }) => [day.slice(8), ...readings.map((r) => r.value)]);

test("a visit from 23:52 to 00:05 is one visit on the day it began, with no gap and its grain depression", () => {
  const visit = visitAt("4 23:52");
  const log = logWith(
    visit,
    dehumidifier("DH-1"),
    air("4 23:52", { visitId: visit.id }),
    read(wall, 14, "4 23:58", visit),
    air("5 00:01", { visitId: visit.id, place: "outlet", tempC: 35, rhPct: 20 }),
    read(floor, 13, "5 00:05", visit),
  );
  const gapsAt = (time) =>
    findGaps(log, {}, Date.parse(at(time)))
      .filter(({ kind }) => /unreadDays|missedPoints/.test(kind))
      .flatMap(({ facts }) => facts.map(({ label }) => label));
  expect(visitsOf(log)).toMatchObject([{ day: "2027-01-04", startedAt: at("4 23:52"), endedAt: at("5 00:05") }]);
  expect(gapsAt("5 00:06")).toEqual([]);
  expect(gapsAt("6 09:00")).toEqual(["Tue, Jan 5", "Wed, Jan 6"]);
  expect(airLog(log)).toMatchObject([{ entries: [{}, { grainDepression: expect.closeTo(1.96, 1) }] }]);
  expect(dryingProgress({ ...log, job: { ...log.job, status: "completed" } }, Date.parse(at("9 09:00"))).day).toBe(1);
});

test("two visits in a day are two columns and one visit day; readings with no visit group by day", () => {
  const [morning, evening] = [visitAt("5 09:30"), visitAt("5 17:00")];
  const loose = [read(wall, 50, "4 09:00"), read(wall, 45, "4 18:00")];
  const log = logWith(
    morning,
    evening,
    read(wall, 41, "5 09:30", morning),
    read(wall, 20, "5 17:00", evening),
    ...loose,
  );
  expect(columnsOf(log)).toEqual([
    ["04", 50, 45],
    ["05", 41],
    ["05", 20],
  ]);
  expect(visitDays(log)).toEqual(["2027-01-04", "2027-01-05"]);
  expect(["5 09:50", "5 13:00", "5 16:45"].map((time) => visitIdAt(log, at(time)))).toEqual([
    morning.id,
    null,
    evening.id,
  ]);
});

test("a deleted visit's readings stay, and one re-dated to another day leaves its visit", () => {
  const [deleted, visit] = [visitAt("4 09:00", { deletedAt: at("4 10:00") }), visitAt("6 09:00")];
  const readings = [
    read(wall, 41, "4 09:00", deleted),
    read(wall, 30, "5 09:00", visit),
    read(floor, 20, "6 09:01", visit),
  ];
  expect(columnsOf(logWith(deleted, visit, ...readings))).toEqual([
    ["04", 41],
    ["05", 30],
    ["06", 20],
  ]);
});

test("a visit that read nothing shows only for its note, and is no visit day", () => {
  const log = logWith(visitAt("4 09:00"), visitAt("5 09:00", { note: "Nobody home" }));
  expect([columnsOf(log), visitDays(log)]).toEqual([[["05"]], []]);
});

test("each dehumidifier has its outlet, by identifier; an unnamed reading is named only when that is no guess", () => {
  const [first, second] = [dehumidifier("DH-1"), dehumidifier("DH-2", { placedAt: at("5 08:00") })];
  const outlet = (time, unitId = null) => air(time, { place: "outlet", unitId });
  const log = logWith(first, second, outlet("4 09:00"), outlet("5 09:00"), outlet("5 09:01", second.id));
  const outletsIn = (steps) => steps.filter(({ place }) => place === "outlet").map(airPlaceName);
  expect(outletsIn(planVisit(log))).toEqual(["Dehumidifier outlet DH-1", "Dehumidifier outlet DH-2"]);
  expect(outletsIn(planVisit(log, at("4 09:00")))).toEqual(["Dehumidifier outlet DH-1"]);
  expect(airLog(log).flatMap(({ entries }) => entries.map(({ unit }) => unit?.name))).toEqual([
    "DH-1",
    undefined,
    "DH-2",
  ]);
});
