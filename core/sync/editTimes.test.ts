import fc from "fast-check";
import { expect, test } from "vitest";
import { dayMs, hourMs } from "../drying/calendar";
import { trueEditTimes } from "./editTimes";

const lastSync = { serverTime: Date.UTC(2028, 1, 27, 8), offsetMs: 0 };
const request = { serverTime: lastSync.serverTime + 5 * dayMs, offsetMs: 0 };
const threeDays = [1, 25, 49].map((hours) => lastSync.serverTime + hours * hourMs);
const timesOf = (stamps) =>
  trueEditTimes(
    stamps.map((stampedAt) => ({ stampedAt, clock: lastSync })),
    request,
  );
const gapsOf = (times) => times.slice(1).map((time, index) => time - times[index]);

test.each([365, -365, 366, -3650])("work stamped %d days out keeps its spacing and its time of day", (days) => {
  const times = timesOf(threeDays.map((time) => time + days * dayMs));
  expect(gapsOf(times.map(({ madeAt }) => madeAt))).toEqual([dayMs, dayMs]);
  expect(times.map(({ madeAt, guessedWith }) => [madeAt % dayMs, guessedWith])).toEqual(Array(3).fill([9 * hourMs, 0]));
});

test("a wrong year alone is put right exactly", () => {
  const [first] = threeDays;
  expect(timesOf([new Date(first).setUTCFullYear(2027)])).toEqual([{ madeAt: first, guessedWith: 0 }]);
});

test("a few seconds' overshoot is taken back without a question", () => {
  expect(timesOf([request.serverTime + 10_000])).toEqual([{ madeAt: request.serverTime }]);
});

test("whatever the clock does, edits lie between the two syncs and in their order", () => {
  const wrongBy = fc.oneof(fc.constant(0), fc.integer({ min: 11, max: 9000 }), fc.integer({ min: -9000, max: -11 }));
  const spells = fc.array(fc.record({ days: wrongBy, edits: fc.integer({ min: 1, max: 4 }) }), { maxLength: 6 });
  const check = (given) => {
    let time = lastSync.serverTime;
    const stamps = given.flatMap(({ days, edits }) =>
      Array.from({ length: edits }, () => (time += 3 * hourMs) + days * dayMs),
    );
    const times = [lastSync.serverTime, ...timesOf(stamps).map(({ madeAt }) => madeAt), request.serverTime];
    expect(gapsOf(times).filter((gap) => gap < 0)).toEqual([]);
  };
  fc.assert(fc.property(spells, check), { seed: 7, numRuns: 500 });
});
