import { expect, test } from "vitest";
import { logOf } from "../testing/sampleLog";
import { sampleRecord } from "../testing/sampleRecords";
import { nextPointNumber, pointNumbers } from "./points";

const chamber = sampleRecord("chamber");
const logWith = (numbers) =>
  logOf([chamber, ...numbers.map((number) => sampleRecord("readingPoint", { chamberId: chamber.id, number }))]);

test.each([
  ["from 1.0.0", [null, null, null], [1, 2, 3]],
  ["from 1.0.0, then new, then from a phone still on it", [null, null, 3, null], [1, 2, 3, 4]],
  ["with one deleted", [1, 3], [1, 3]],
  ["that two phones numbered alike", [1, 2, 2], [1, 2, 3]],
  ["numbered alike, and one added afterwards", [1, 2, 2, 4], [1, 2, 3, 4]],
  ["numbered alike, one phone having gone on", [1, 1, 2], [1, 3, 2]],
])("points %s", (_, stored, shown) => {
  const log = logWith(stored);
  expect([...pointNumbers(log).values()]).toEqual(shown);
  expect(nextPointNumber(log)).toBe(Math.max(...shown) + 1);
});
