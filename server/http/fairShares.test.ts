import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { holdsTooManyValues } from "./holdsTooManyValues";
import { createMemoryBudget } from "./memoryBudget";
import { createTurns } from "./turns";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test("a newcomer waits for one turn of a crowd, not for all of them", async () => {
  const turns = createTurns({ each: 1, all: 1, longestWaitMs: 1_000 });
  const order = [];
  await Promise.all([..."aaaab"].map((holder) => turns.run(holder, async () => order.push(holder))));
  expect(order.join("")).toBe("abaaa");
});

test("a wait that is too long is refused, says whose crowd it was, and leaves no turn taken", async () => {
  const turns = createTurns({ each: 1, all: 1, longestWaitMs: 1_000 });
  const end = await turns.begin("a");
  const waits = Promise.allSettled([turns.begin("a"), turns.begin("b")]);
  await vi.advanceTimersByTimeAsync(1_000);
  expect((await waits).map(({ reason }) => reason.status)).toEqual([429, 503]);
  end();
  expect(await turns.run("a", async () => "served")).toBe("served");
});

test("a line that is too long is refused at once", async () => {
  const turns = createTurns({ each: 1, longestWaitMs: 1_000 });
  const outcomes = await Promise.allSettled(Array.from({ length: 300 }, () => turns.run("a", async () => {})));
  expect(outcomes.filter(({ reason }) => reason?.status === 429)).toHaveLength(300 - 256);
});

test("memory is limited for each holder and for all, until it is let go", () => {
  const hold = createMemoryBudget();
  const bytes = 16 * 1024 * 1024;
  const [letGo] = [..."abcd"].map((holder) => hold(holder, bytes));
  expect(() => hold("a", bytes)).toThrow("Too many requests");
  expect(() => hold("e", bytes)).toThrow("The server is busy");
  letGo();
  expect(() => hold("e", bytes)).not.toThrow();
});

test("punctuation in users' text does not count as values", () => {
  const json = (value) => Buffer.from(JSON.stringify(value));
  expect(holdsTooManyValues(json(["\\", '"{[,'.repeat(100)]), 2)).toBe(false);
  expect(holdsTooManyValues(json(["\\", {}]), 2)).toBe(true);
});
