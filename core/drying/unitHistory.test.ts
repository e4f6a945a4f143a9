import fc from "fast-check";
import { expect, test } from "vitest";
import { january, logOf } from "../testing/sampleLog";
import { sampleRecord } from "../testing/sampleRecords";
import { equipmentUnits } from "./equipmentTime";

const chambers = ["A", "B", "C"].map((name) => sampleRecord("chamber", { name }));
const hour = (hours) => (hours === null ? null : january(4, hours));
const unitsOf = (records) => equipmentUnits(logOf([...chambers, ...records]), Date.parse(hour(100)));

/** One unit's records, from [chamber, placed, removed, arrival]. */
function chain(...stops) {
  const records = [];
  for (const [chamber, from, until, arrival = null] of stops) {
    const times = { placedAt: hour(from), removedAt: hour(until) };
    const unitId = arrival === "placed" ? null : (records[0]?.id ?? null);
    records.push(
      sampleRecord("equipment", { chamberId: chambers[chamber].id, label: "DH-1", ...times, unitId, arrival }),
    );
  }
  return records;
}

test.each([
  [
    "a move",
    [
      [0, 0, 26],
      [1, 26, 66],
    ],
    66,
    2,
  ],
  [
    "a pause between chambers",
    [
      [0, 0, 26],
      [1, 50, 66],
    ],
    42,
    2,
  ],
  [
    "a pause, and still running",
    [
      [0, 0, 26],
      [1, 50, null],
    ],
    76,
    2,
  ],
  [
    "a first half corrected too far",
    [
      [0, 0, 50],
      [1, 26, 66],
    ],
    66,
    2,
  ],
  [
    "the same, and still running",
    [
      [0, 0, 50],
      [1, 26, null],
    ],
    100,
    2,
  ],
  [
    "one move from two phones",
    [
      [0, 0, 27],
      [1, 26, null],
      [1, 27, null],
    ],
    100,
    2,
  ],
  [
    "the same, with one copy removed",
    [
      [0, 0, 27],
      [1, 26, 66],
      [1, 27, null],
    ],
    66,
    2,
  ],
])("1.0.0's records of %s", (_name, stops, hours, placements) => {
  expect(unitsOf(chain(...stops))).toMatchObject([{ hours, placements: { length: placements } }]);
});

test("1.0.0's Remove all ends a unit that another phone had moved", () => {
  const units = unitsOf([...chain([0, 0, 66], [1, 26, null]), ...chain([0, 0, 66])]);
  expect(units.map(({ hours, running }) => [hours, running])).toEqual([
    [66, false],
    [66, false],
  ]);
});

test("whatever was written, a unit is in one place at a time", () => {
  const stop = fc
    .tuple(fc.nat(2), fc.nat(50), fc.option(fc.nat(40)), fc.constantFrom(null, "placed", "moved"))
    .map(([chamber, from, length, arrival]) => [chamber, from, length === null ? null : from + length, arrival]);
  const isInOnePlace = (stops) => {
    for (const { placements } of unitsOf(chain(...stops))) {
      const times = placements.flatMap(({ placedAt, removedAt }) => [placedAt, removedAt ?? "never"]);
      expect(times).toEqual(times.toSorted());
    }
  };
  fc.assert(fc.property(fc.array(stop, { minLength: 1, maxLength: 6 }), isInOnePlace), { seed: 1, numRuns: 1500 });
});
