import { describe, expect, test } from "vitest";
import { certificateBasis } from "../signing/standing";
import { dailyReadings, january, logOf } from "../testing/sampleLog";
import { sampleRecord } from "../testing/sampleRecords";
import { finishSteps } from "./finishing";
import { explaining, findGaps } from "./gaps";

const company = sampleRecord("company");
const chamber = sampleRecord("chamber");
const room = sampleRecord("room", { chamberId: chamber.id, lengthM: 3, widthM: 3, heightM: 2.4, wetFloorSqm: 9 });
const described = { roomId: room.id, pin: { x: 0.5, y: 0.5 }, dryStandard: 10, material: "Drywall", meter: "Pin" };
const pointWith = (fields) => sampleRecord("readingPoint", { chamberId: chamber.id, ...described, ...fields });
const point = pointWith();
const unit = (fields) => sampleRecord("equipment", { chamberId: chamber.id, placedAt: january(4), ...fields });
const read = (of, values) => dailyReadings(of, values).map((each) => ({ ...each, tempC: 20, rhPct: 50, gpp: 51 }));
const readOn = (...days) => days.map((day) => sampleRecord("airReading", { takenAt: january(day) }));
const papers = [chamber, room, sampleRecord("photo"), sampleRecord("signedForm")];

const logWith = (records, job) => logOf([...papers, ...records], { claimNumber: "C-1", ...job });
const gapsOn = (day, records, job) => findGaps(logWith(records, job), company, Date.parse(january(day, 13)));
const kindsOn = (...args) => gapsOn(...args).map(({ kind }) => kind);
const gapOf = (kind, ...args) => gapsOn(...args).find((gap) => gap.kind === kind);
const labelsOf = (...args) => gapOf(...args)?.facts.map(({ label }) => label) ?? [];
const reasonFor = (...args) => sampleRecord("reason", explaining(gapOf(...args)));
const certificateOf = (records) =>
  sampleRecord("signedForm", { type: "certificate", signedAt: january(6, 14), ...certificateBasis(logWith(records)) });

const dried = [point, ...read(point, [30, 20, 14]), unit({ removedAt: january(6) })];

describe("the stage of the job", () => {
  const firstDay = [point, ...read(point, [30]), unit()];

  test("wet points and running units are no gap until the job ends", () => {
    expect(kindsOn(4, firstDay)).toEqual([]);
    expect(kindsOn(4, firstDay, { status: "completed" })).toEqual(["runningEquipment", "wetPoints", "noCertificate"]);
    expect(kindsOn(4, [point, ...read(point, [30]), unit({ removedAt: january(4, 13) })])).toContain("wetPoints");
  });

  test("a whole log has none, and an empty one lacks its papers", () => {
    expect(kindsOn(20, [...dried, certificateOf(dried)])).toEqual([]);
    const empty = findGaps(logOf([sampleRecord("photo", { inReport: false })]), company, 0);
    expect(empty.map(({ kind }) => kind)).toEqual(["unauthorized", "noPhotos", "noClaimNumber"]);
  });
});

describe("days with no reading", () => {
  const days = (...args) => labelsOf("unreadDays", ...args).map((label) => Number(label.split(" ")[2]));

  test("running equipment needs a reading each day up to today", () => {
    expect(days(7, [unit(), ...readOn(6)])).toEqual([4, 5, 7]);
  });

  test("a longer interval needs the first day, each due day and the last", () => {
    const job = { visitIntervalDays: 3 };
    expect(days(12, [unit(), ...readOn(4, 7, 10)], job)).toEqual([]);
    expect(days(12, [unit(), ...readOn(5, 12)], job)).toEqual([4, 8, 11]);
    expect(days(20, [unit({ removedAt: january(9) }), ...readOn(4, 7)], job)).toEqual([9]);
  });

  test("days between placements, and a removal at midnight, need none", () => {
    const placements = [unit({ removedAt: january(5, 0) }), unit({ placedAt: january(8), removedAt: january(8, 15) })];
    expect(days(20, placements)).toEqual([4, 8]);
  });

  test("days still to come need none, however far ahead a placement lies", () => {
    const [soon, never] = ["9000-01-01T00:00:00.000Z", "9999-01-01T00:00:00.000Z"];
    expect(days(5, [unit({ removedAt: soon }), unit({ placedAt: soon, removedAt: never })])).toEqual([4, 5]);
  });

  test("overlapping placements list each day once", () => {
    const span = (from, until) => unit({ placedAt: january(from), removedAt: january(until) });
    expect(days(20, [span(4, 7), span(5, 6), span(7, 8)])).toEqual([4, 5, 6, 7, 8]);
  });
});

describe("the reviewer's list", () => {
  const movers = (count, fields) => Array.from({ length: count }, () => unit({ type: "air_mover", ...fields }));
  const tearOut = (fields) => sampleRecord("work", { name: "Remove drywall", category: "tear_out", ...fields });
  const removed = pointWith({ retiredAt: january(5) });
  const hidden = sampleRecord("photo", { inReport: false });
  const wall = "#1 North wall";

  test.each([
    ["notDrying", [point, ...read(point, [30, 35, 30])], [`${wall} at 30 % WME (was 30 % WME)`]],
    ["notDrying", [point, ...read(point, [40, 20, 24])], [`${wall} at 24 % WME (was 20 % WME)`]],
    ["notDrying", [point, ...read(point, [10, 12, 14])], []],
    ["missedPoints", [point, removed, ...read(point, [12]), ...readOn(6)], [`${wall} (Wed, Jan 6)`]],
    ["noReadings", [point], [wall]],
    ["noAir", [point, ...dailyReadings(point, [30, 20]), ...readOn(4)], ["Jan 5, 12:00 PM"]],
    ["dryButRunning", [point, ...read(point, [14]), unit()], ["Basement (1 unit)"]],
    ["ranPastGoal", [point, ...read(point, [14]), unit({ removedAt: january(6) })], ["Basement (2 days after Jan 4)"]],
    ["excessEquipment", movers(3), []],
    ["excessEquipment", movers(5), ["Basement (by 2 air movers)"]],
    ["excessEquipment", movers(5, { removedAt: january(5) }), ["Basement (by 2 air movers)"]],
    ["longDrying", [unit({ placedAt: january(2) })], []],
    ["longDrying", [unit({ placedAt: january(1) })], ["Equipment ran on 6 days"]],
    ["noDryStandard", [pointWith({ dryStandard: null })], [wall]],
    ["noPin", [pointWith({ pin: null })], [wall]],
    ["noMeter", [pointWith({ meter: "" }), unit({ removedAt: january(5) })], [wall]],
    ["tearOutNoPhoto", [hidden, tearOut({ photoIds: [hidden.id] })], ["Remove drywall (Jan 4, 4:00 PM)"]],
    ["tearOutNoPhoto", [tearOut({ photoIds: [papers[2].id] })], []],
    ["tearOutNoQuantity", [removed], [wall]],
    ["tearOutNoQuantity", [removed, tearOut({ pointId: removed.id })], []],
    ["certificateOvertaken", [...dried, certificateOf(dried), pointWith()], ["Certificate of Jan 6, 2:00 PM"]],
  ])("%s, case %#", (kind, records, labels) => {
    expect(labelsOf(kind, 6, records)).toEqual(labels);
  });

  describe("a reason covers the facts that it was given for, and no new one", () => {
    const next = sampleRecord("reading", { pointId: point.id, value: 30, takenAt: january(7) });
    const bare = () => pointWith({ dryStandard: null });
    test.each([
      ["unreadDays", [unit()], 7, []],
      ["notDrying", [point, ...read(point, [30, 30, 30])], 7, [next]],
      ["missedPoints", [point, ...readOn(6)], 7, readOn(7)],
      ["dryButRunning", [point, ...read(point, [14]), unit()], 7, []],
      ["excessEquipment", movers(5), 6, movers(1)],
      ["longDrying", [unit({ placedAt: january(1) })], 13, []],
      ["noDryStandard", [bare()], 6, [bare()]],
      ["tearOutNoPhoto", [tearOut()], 6, [tearOut()]],
      ["certificateOvertaken", [...dried, certificateOf(dried), pointWith()], 7, [next]],
    ])("%s", (kind, records, laterDay, later) => {
      const reason = reasonFor(kind, 6, records);
      expect(kindsOn(6, [...records, reason])).toEqual(kindsOn(6, records).filter((each) => each !== kind));
      expect(labelsOf(kind, laterDay, [...records, reason, ...later])).toHaveLength(1);
      expect(kindsOn(6, [...records, { ...reason, deletedAt: january(6) }])).toContain(kind);
    });

    test("and one for leaving equipment running is not asked for again when it comes out the next day", () => {
      const [dry, left] = [[point, ...read(point, [14])], unit()];
      const reason = reasonFor("dryButRunning", 4, [...dry, left]);
      const outOn = (day) => labelsOf("ranPastGoal", day, [...dry, { ...left, removedAt: january(day) }, reason]);
      expect(outOn(5)).toEqual([]);
      expect(outOn(6)).toEqual(["Basement (2 days after Jan 4)"]);
    });

    test("and still covers an excess that has fallen", () => {
      const five = movers(5);
      expect(kindsOn(6, [...five.slice(1), reasonFor("excessEquipment", 6, five)])).not.toContain("excessEquipment");
    });
  });
});

test("the steps that end a job follow from its log", () => {
  const left = (day, records, job) =>
    finishSteps(logWith(records, job), Date.parse(january(day))).flatMap(({ step, isDone }) => (isDone ? [] : step));
  const drying = [point, ...read(point, [30, 20]), unit()];
  expect(left(6, drying)).toEqual(["readings", "equipment", "certificate", "status", "report"]);
  expect(left(20, dried)).toEqual(["certificate", "status", "report"]);
  expect(left(20, [...dried, certificateOf(dried)], { status: "completed" })).toEqual(["report"]);
});
