import { describe, expect, test } from "vitest";
import { defaultFactors } from "../records/sizingFactors";
import { january, logOf } from "../testing/sampleLog";
import { sampleRecord } from "../testing/sampleRecords";
import { describeWetShare, sizingLines } from "./describeSizing";
import { equipmentRulesForm, shownFactors } from "./factorsForm";
import { classOfShare, sizeChamber } from "./sizing";
import { litresPerPint } from "./unitSize";

const chamber = sampleRecord("chamber");
const placed = (type, fields) => sampleRecord("equipment", { chamberId: chamber.id, type, ...fields });
const lgr = (pints, fields) => placed("dehumidifier", { kind: "lgr", capacity: pints * litresPerPint, ...fields });

/** A metric company measures the same rooms to the centimetre. */
const inMetres = { ft: (feet) => feet * 0.3048, m: (feet) => Math.round(feet * 30.48) / 100 };

function site(unit) {
  const length = inMetres[unit];
  const room = (long, wide, { wall = null, ...more } = {}) =>
    sampleRecord("room", {
      ...{ chamberId: chamber.id, name: "Den", lengthM: length(long), widthM: length(wide), heightM: length(8) },
      ...{ wetFloorSqm: length(long) * length(wide), wetWallM: wall && length(wall), ...more },
    });
  const size = (records, { waterClass = 2, sizingFactors = null } = {}) =>
    sizeChamber(logOf([chamber, ...records], { waterClass }), chamber, { sizingFactors });
  return { room, size, lines: (...given) => sizingLines(size(...given), unit) };
}

describe.each([
  ["ft", "3,008 ft³ ÷ 50 (class 2) = 61 pints/day", "240 ft² of 672 ft², 35.7%"],
  ["m", "85.3 m³ ÷ 2.99 (class 2) = 29 L/day", "22.3 m² of 62.5 m², 35.7%"],
])("the worked cases in %s", (unit, dehumidifierWorking, wetShare) => {
  const { room, size, lines } = site(unit);

  test("a 12 × 14 ft room with its whole floor wet takes 4 to 5 air movers", () => {
    expect(lines([room(12, 14)])[0].suggested).toBe("4 to 5");
  });

  test("three rooms of class 2 take 10 to 12 air movers and 61 pints", () => {
    const [movers, dehumidifiers] = lines([room(12, 14), room(4, 16), room(12, 12)]);
    expect([movers.suggested, dehumidifiers.working[0].text]).toEqual(["10 to 12", dehumidifierWorking]);
  });

  test("a 12 × 12 × 8 ft room, wet on the floor and 2 ft up, is in class 2's range and has no wet upper wall", () => {
    const sizing = size([room(12, 12, { wall: 2 })], { waterClass: null });
    expect(describeWetShare(sizing, unit)).toContain(wetShare);
    expect([classOfShare(sizing.wet.share), sizing.airMovers.suggested]).toEqual([2, { least: 4, most: 4 }]);
  });
});

const { room, size, lines } = site("ft");

test.each([
  ["exactly 100 ft² of floor", room(10, 10), "3"],
  ["a closet", room(4, 6, { wall: 8 }), "1"],
  ["mainly lower walls", room(12, 16, { mainlyLowerWalls: true }), "4"],
  ["a ceiling, high walls and two offsets", room(10, 10, { wall: 5, wetCeilingSqm: 9.290304, offsets: 2 }), "7 to 8"],
  ["a dry room", room(10, 10, { wetFloorSqm: 0 }), "0"],
  ["no wet area given", room(10, 10, { wetFloorSqm: null }), null],
  ["wet walls of unknown length", room(10, 10, { lengthM: null, areaSqm: 10, wall: 4 }), null],
])("air movers for %s", (_name, measured, suggested) => {
  expect(lines([measured])[0].suggested).toBe(suggested);
});

test("the working names each part", () => {
  expect(lines([room(12, 14)])[0].working).toEqual([
    { room: "Den", text: "1 for the room + 3 to 4 for 168 ft² of wet floor (one per 50 to 70 ft²) = 4 to 5" },
  ]);
});

test.each([
  ["conventional", 3, "3,000 ft³ ÷ 30 (class 3) = 100 pints/day"],
  ["conventional", 4, "3,000 ft³. This kind is unsuited to class 4"],
  ["desiccant", 2, "3,000 ft³ × 2 air changes an hour ÷ 60 (class 2) = 100 CFM"],
  ["lgr", null, "3,000 ft³. Needs the job's class"],
])("a %s dehumidifier in class %s", (kind, waterClass, text) => {
  expect(lines([room(15, 25), placed("dehumidifier", { kind })], { waterClass })[1].working).toEqual([{ text }]);
});

test("a swap is not counted as two, and only running units can be in excess", () => {
  const swapped = [lgr(70, { removedAt: january(5) }), lgr(110, { placedAt: january(5) }), placed("dehumidifier")];
  const movers = [null, null, null, null, null, null, january(6)].map((removedAt) =>
    placed("air_mover", { removedAt }),
  );
  const records = [room(12, 14), ...swapped, ...movers];
  expect(lines(records).map((line) => line.placed)).toEqual(["7", "2 units, 110 pints/day, 1 unrated"]);
  expect(size(records).excess).toEqual({ airMovers: 1, dehumidifiers: 0 });
  expect(size([...records, lgr(70)]).excess.dehumidifiers).toBe(1);
  expect(size([...records, lgr(70), sampleRecord("room", { chamberId: chamber.id })]).excess).toEqual({
    airMovers: 0,
    dehumidifiers: 0,
  });
});

test.each([
  ["ft", "25", "121 pints/day"],
  ["m", "1,5", "57 L/day"],
])("an owner who works in %s changes one factor, and the rest stay exact", (unit, typed, suggested) => {
  const shown = shownFactors(defaultFactors, unit);
  const parse = (changes) =>
    equipmentRulesForm(unit, defaultFactors).safeParse({
      equipmentDayRule: "exact",
      factors: { ...shown, ...changes },
    });
  expect(parse({}).data.factors).toEqual(defaultFactors);
  const sizingFactors = parse({ lgr: { ...shown.lgr, class2: typed } }).data.factors;
  expect(sizingLines(size([room(16, 23.5)], { sizingFactors }), unit)[1].suggested).toBe(suggested);
  expect(parse({ lowerWallM: "0", floorSqm: { from: "9", to: "8" } }).error.issues).toHaveLength(2);
});
