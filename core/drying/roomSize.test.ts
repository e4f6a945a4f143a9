import { expect, test } from "vitest";
import { sampleRecord } from "../testing/sampleRecords";
import { describeSize, describeWetParts, roomProblem, roomSize } from "./roomSize";
import { fromSquareMetres, toMetres, toSquareMetres } from "./units";

const feet = (length) => toMetres(length, "ft");
const roomWith = (fields) => ({ ...sampleRecord("room", { chamberId: sampleRecord("chamber").id }), ...fields });
const bedroom = roomWith({
  lengthM: feet(12),
  widthM: feet(12),
  heightM: feet(8),
  wetFloorSqm: toSquareMetres(144, "ft"),
  wetWallM: feet(2),
});

test("a 12 × 12 × 8 ft room, wet on the floor and 2 ft up, has 240 of 672 ft² wet", () => {
  const { wetSqm, surfaceSqm, volumeCum } = roomSize(bedroom);
  expect(fromSquareMetres(wetSqm, "ft")).toBeCloseTo(240, 9);
  expect(fromSquareMetres(surfaceSqm, "ft")).toBeCloseTo(672, 9);
  expect(volumeCum).toBeCloseTo(32.62, 2);
  expect(roomProblem(bedroom)).toBeNull();
});

test("it is told in either unit", () => {
  expect(describeSize(bedroom, "ft")).toBe("12 ft × 12 ft, 8 ft high, 144 ft²");
  expect(describeSize(bedroom, "m")).toBe("3.66 m × 3.66 m, 2.44 m high, 13.4 m²");
  expect(describeWetParts(bedroom, "ft")).toBe("floor 144 ft², walls to 2 ft");
});

test("an area gives a volume but no walls, and no measurements give nothing", () => {
  expect(roomSize(roomWith({ areaSqm: 20, heightM: 2.5, wetWallM: 0.5 }))).toMatchObject({
    volumeCum: 50,
    wallsSqm: null,
    wetWallsSqm: null,
    wetSqm: null,
  });
  expect(new Set(Object.values(roomSize(roomWith({}))))).toEqual(new Set([null]));
});

test.each([
  ["wetFloorSqm", 14],
  ["wetCeilingSqm", 14],
  ["wetWallM", 2.5],
])("%s cannot exceed the room", (field, value) => {
  expect(roomProblem({ ...bedroom, [field]: value }).field).toBe(field);
});

test("the floor's area typed back as it was shown is the whole floor", () => {
  const room = { ...bedroom, wetFloorSqm: 13.4 };
  expect(roomProblem(room)).toBeNull();
  expect(roomSize(room).wetFloorSqm).toBe(roomSize(room).floorSqm);
});
