import { expect, test } from "vitest";
import { january } from "../testing/sampleLog";
import { newRecord, readingForm, touchedValues } from "./forms";

const now = Date.parse(january(6));
const typed = {
  chamberId: "c",
  chamberName: "",
  pointId: "p",
  name: "",
  material: "",
  meter: "",
  scale: "WME",
  dryGoal: "15",
  value: "14,5",
  tempUnit: "F",
  tempC: "68",
  rhPct: "",
  takenAt: january(6),
};
const parseReading = (changes, heldTime) =>
  readingForm({ ...typed, ...changes }, now, heldTime).safeParse({ ...typed, ...changes });
const problemsOf = ({ error }) =>
  Object.fromEntries((error?.issues ?? []).map(({ path, message }) => [path[0], message]));

test("a reading is stored in °C, with an empty humidity as no value", () => {
  expect(parseReading().data).toMatchObject({ value: 14.5, tempC: 20, rhPct: null });
});

test.each([
  [{ value: "" }, { value: "Enter the moisture value" }],
  [{ value: "101" }, { value: "Enter 0 to 100 % WME" }],
  [{ value: "101", scale: "REF" }, {}],
  [{ tempC: "68", tempUnit: "C" }, { tempC: "Enter -20 to 60 °C" }],
  [{ pointId: "" }, { pointId: "Choose a point" }],
  [{ pointId: newRecord, chamberId: newRecord }, { chamberName: "Enter the chamber's name" }],
  [{ takenAt: january(6, 12, 1) }, { takenAt: "That time is in the future" }],
  [{ takenAt: null }, { takenAt: "Enter a date and time" }],
])("a reading with %j gets %j", (changes, problems) => {
  expect(problemsOf(parseReading(changes))).toEqual(problems);
});

test("a time that a fast clock stamped does not block a correction", () => {
  expect(parseReading({ takenAt: january(7) }, january(7)).success).toBe(true);
});

test("only touched fields are saved, and switching the unit touches the temperature", () => {
  const touchedBy = (changes) =>
    touchedValues(parseReading(changes).data, { ...typed, tempC: "50" }, { ...typed, ...changes });
  expect(touchedBy({ tempC: "50", value: "12" })).toEqual({ value: 12 });
  expect(touchedBy({ tempC: "50", tempUnit: "C" })).toEqual({ tempC: 50, tempUnit: "C" });
});
