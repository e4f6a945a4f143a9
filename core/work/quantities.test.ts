import { expect, test } from "vitest";
import { renderReport } from "../report/renderReport";
import { january, logOf } from "../testing/sampleLog";
import { sampleRecord } from "../testing/sampleRecords";
import { citeDates, citeNumbers, citePlaces } from "./citations";
import { quantities } from "./quantities";
import { beyondRoom, offeredQuantities, workForm } from "./workForm";
import { listedItems, tearOutFor } from "./workItems";

const foot = 0.3048;
const now = Date.parse(january(20));
const chamber = sampleRecord("chamber");
const inChamber = { chamberId: chamber.id };
const size = { lengthM: 12 * foot, widthM: 14 * foot, heightM: 8 * foot, wetWallM: 2 * foot };
const den = sampleRecord("room", { ...inChamber, name: "Den", ...size });
const point = sampleRecord("readingPoint", { ...inChamber, roomId: den.id });
const photo = sampleRecord("photo", { stage: "damage" });
const dryingPhoto = sampleRecord("photo", { ...inChamber, stage: "drying" });
const leftOut = sampleRecord("photo", { inReport: false });
const place = [chamber, den, point, photo, dryingPhoto, leftOut];
const drywall = (squareFeet, fields = {}) =>
  sampleRecord("work", { name: "Remove drywall", category: "tear_out", quantity: squareFeet * foot ** 2, ...fields });
const rowsOf = (records, lengthUnit = "ft") => quantities(logOf([...place, ...records]), { lengthUnit }, now);

test("like work is added up in the company's unit, and cites its evidence", () => {
  const work = [
    drywall(104, { pointId: point.id, photoIds: [photo.id, leftOut.id], performedAt: january(5) }),
    drywall(20.5, { ...inChamber, performedAt: january(6) }),
  ];
  const evidence = { dates: ["2027-01-05", "2027-01-06"], rooms: ["Den", "Basement"], points: [1], photos: [2] };
  expect(rowsOf(work)).toMatchObject([{ name: "Remove drywall", quantity: 124.5, unit: "ft²", ...evidence }]);
  // 9.66 and 1.9 as printed; the exact sum would round to 11.57.
  expect(rowsOf(work, "m")).toMatchObject([{ quantity: 11.56, unit: "m²" }]);
});

test("a photo that is a room's map has no number, and is cited as that map", () => {
  const records = [chamber, { ...den, mapPhotoId: photo.id }, photo, drywall(10, { photoIds: [photo.id] })];
  expect(quantities(logOf(records), { lengthUnit: "ft" }, now).map(citePlaces)).toEqual(["Map of Den"]);
});

test("another code, and work after hours, have rows of their own", () => {
  const rows = rowsOf([drywall(1), drywall(2, { code: "DW" }), drywall(4, { afterHours: true }), drywall(8)]);
  expect(rows.map(({ quantity, code, detail }) => [quantity, code, detail])).toEqual([
    [9, "", ""],
    [2, "DW", ""],
    [4, "", "After hours"],
  ]);
});

test("equipment days are counted by size", () => {
  const times = { placedAt: january(4, 16), removedAt: january(7, 10) };
  const unit = (label, capacity) => sampleRecord("equipment", { ...inChamber, ...times, label, capacity, kind: "lgr" });
  expect(rowsOf([unit("A", 35), unit("B", 60), unit("C", 36)])).toMatchObject([
    { name: "Dehumidifier, 70 to 109 pints", detail: "2 units: A, C", quantity: 6, points: [1], photos: [1] },
    { name: "Dehumidifier, 110 to 159 pints", quantity: 3, dates: { length: 4 }, rooms: ["Basement"] },
  ]);
});

test("work outlives its room and its point", () => {
  const gone = [chamber, { ...den, deletedAt: january(9) }, { ...point, deletedAt: january(9) }];
  const log = logOf([...gone, drywall(10, { roomId: den.id, pointId: point.id })]);
  expect(quantities(log, { lengthUnit: "ft" }, now)).toMatchObject([{ quantity: 10, rooms: [], points: [] }]);
});

test.each([
  ["extraction", "168", null],
  ["extraction", "1680", "Den has 168 ft² of floor."],
  ["tear_out", "752", null],
  ["tear_out", "760 sq ft", "Den has 752 ft² of floor, walls and ceiling."],
  ["tear_out", "wet", null],
])("%s of %j in a 12 by 14 ft room is questioned with %j", (category, typed, words) => {
  expect(beyondRoom(den, { category, unit: "area" }, typed, "ft")).toBe(words);
});

test("runs are cited by their ends", () => {
  expect(citeNumbers([1, 2, 3, 5, 7, 8])).toBe("1–3, 5, 7, 8");
  expect(citeDates(["2027-01-30", "2027-01-31", "2027-02-01"], logOf([]).job)).toBe("Jan 30–Feb 1");
});

test("quantities are offered from the room's size", () => {
  const labels = (unit, lengthUnit) => offeredQuantities(den, unit, lengthUnit).map(({ label }) => label);
  expect(labels("area", "ft")).toEqual(["Floor 168 ft²", "Wet walls 104 ft²", "Walls 416 ft²"]);
  expect(labels("length", "m")).toEqual(["Perimeter 15.85 m", "Length 3.66 m", "Width 4.27 m"]);
  expect(labels("hours", "ft")).toEqual([]);
});

test.each([
  ["area", "100", 9.290304],
  ["area", "100 sq ft", 9.290304],
  ["length", `12'6"`, 3.81],
  ["hours", "1,5 hrs", 1.5],
  ["area", "−5", "A quantity cannot be negative"],
  ["length", "-3", "A quantity cannot be negative"],
  ["each", "0", "Enter more than 0"],
  ["each", "", "Enter the quantity"],
  ["area", "5 m2", "Enter a number in ft²"],
])("%s typed as %j gives %j", (unit, typed, outcome) => {
  const { data, error } = workForm(unit, "ft", now).shape.quantity.safeParse(typed);
  expect(error?.issues[0].message ?? Number(data.toFixed(9))).toBe(outcome);
});

test("the owner's version of a shipped item takes its place, and their own items join the list", () => {
  const shipped = listedItems([]);
  const coded = sampleRecord("workItem", { ...shipped[1], code: "DW" });
  const listed = listedItems([sampleRecord("workItem"), coded]);
  expect(listed.map(({ name }) => name)).toEqual([...shipped.map(({ name }) => name), "Sample item"]);
  expect(tearOutFor(listed, " Drywall").code).toBe("DW");
  expect(tearOutFor(listed, "carpet").name).toBe("Remove carpet");
  expect(tearOutFor(listed, "")).toBeUndefined();
});

test("the report prints work as text, and leaves both sections out of a job with none", () => {
  const data = { company: sampleRecord("company"), members: [], generatedAt: now, logo: null, pictures: new Map() };
  const htmlOf = (records) => renderReport({ ...data, log: logOf(records) }).html;
  const html = htmlOf([drywall(1, { name: "<u>Cut</u>", code: "<u>", note: "<u>" })]);
  expect(html).toMatch(/<h2>Work performed<\/h2>.*<h2>Quantities<\/h2>/s);
  expect(html).toContain("&lt;u&gt;Cut");
  expect(html).not.toContain("<u>");
  expect(htmlOf([])).not.toMatch(/Work performed|Quantities/);
});
