import { expect, test } from "vitest";
import { january, logOf } from "../testing/sampleLog";
import { sampleRecord } from "../testing/sampleRecords";
import { correctionForm, departureForm, placingForm } from "./equipmentForms";
import { unitHistories } from "./unitHistory";

const now = Date.parse(january(9));
const problemsOf = ({ error }) =>
  Object.fromEntries(error?.issues.map(({ path, message }) => [path.join("."), message]) ?? []);
const unit = { roomId: null, type: "heater", model: "", kind: null, capacity: "" };

function place(changes, lengthUnit = "ft", records = []) {
  const typed = { ...unit, picked: [], labels: [""], placedAt: january(5), removedAt: null, ...changes };
  return placingForm(typed, lengthUnit, now, logOf(records)).safeParse(typed);
}

test("a removal cannot be before its placement's minute, or in the future", () => {
  const tooEarly = "The removal cannot be before the placement";
  expect(problemsOf(place({ placedAt: "2027-01-05T12:00:35Z", removedAt: january(5) }))).toEqual({});
  expect(problemsOf(place({ removedAt: january(4) }))).toEqual({ removedAt: tooEarly });
  expect(problemsOf(place({ removedAt: january(10) }))).toEqual({ removedAt: "That time is in the future" });
  expect(
    problemsOf(departureForm(now, january(5)).safeParse({ chamberId: null, roomId: null, at: january(4) })),
  ).toEqual({
    at: tooEarly,
  });
});

test("one identifier cannot be given to two units, however it is spelt", () => {
  expect(problemsOf(place({ labels: ["dh-1", "", "", "1-11", "11-1", " DH 01 "] }))).toEqual({
    "labels.5": "Give each unit its own identifier, or none",
  });
});

test("a unit cannot be placed over a stay of its own that has ended", () => {
  const chamber = sampleRecord("chamber");
  const stay = sampleRecord("equipment", {
    chamberId: chamber.id,
    type: "heater",
    label: "H-1",
    removedAt: january(6),
  });
  const problems = (times) => problemsOf(place({ labels: ["h1"], ...times }, "ft", [chamber, stay]));
  expect(problems({}).placedAt).toMatch(/^Heater H-1 is logged here until Jan 6, 12:00 PM/);
  expect(problems({ placedAt: january(6) })).toEqual({});
  expect(problems({ placedAt: january(2), removedAt: january(3) })).toEqual({});
});

test("a capacity is stored in metric, and only for a dehumidifier", () => {
  const capacityOf = (changes, lengthUnit) => place({ type: "dehumidifier", ...changes }, lengthUnit).data.capacity;
  expect(capacityOf({ kind: "lgr", capacity: "70 pints" })).toBeCloseTo(33.12, 2);
  expect(capacityOf({ kind: "lgr", capacity: "33,5" }, "m")).toBe(33.5);
  expect(capacityOf({ kind: "desiccant", capacity: "300" })).toBeCloseTo(509.7, 1);
  expect(place({ kind: "lgr", capacity: "lots" }).data).toMatchObject({ kind: null, capacity: null });
  expect(problemsOf(place({ type: "dehumidifier", capacity: "-70" }))).toEqual({
    capacity: "Enter 3 to 2113 pints/day",
  });
});

test("a move stays between the unit's placement and its removal, and an identifier stays its own", () => {
  const [kitchen, hallway] = [sampleRecord("chamber"), sampleRecord("chamber")];
  const record = (fields) =>
    sampleRecord("equipment", { type: "heater", chamberId: kitchen.id, removedAt: january(7), ...fields });
  const first = record({ placedAt: january(4) });
  const move = record({ chamberId: hallway.id, placedAt: january(5), unitId: first.id, arrival: "moved" });
  const log = logOf([kitchen, hallway, first, move, record({ label: "H-2", placedAt: january(6) })]);
  const [own, others] = unitHistories(log).map(({ placements }) => placements);
  function correct(index, changes) {
    const typed = { ...own[index], ...unit, alone: false, ...changes };
    return problemsOf(
      correctionForm(typed, "ft", now, { placement: own[index], own, others, job: log.job }).safeParse(typed),
    );
  }
  expect(correct(1, { placedAt: january(3) }).placedAt).toMatch(/^Choose Jan 4, 12:00 PM or later/);
  expect(correct(0, { removedAt: january(8) }).removedAt).toMatch(/^Choose Jan 7, 12:00 PM or earlier/);
  expect(correct(0, { removedAt: null }).removedAt).toMatch(/^Enter a time/);
  expect(correct(1, { removedAt: january(5, 18) }).removedAt).toMatch(/^One of the other units was placed later/);
  expect(correct(1, { removedAt: january(5, 18), alone: true })).toEqual({});
  expect(correct(0, { label: "h2" })).toEqual({ label: "Another unit on this job has that identifier" });
});
