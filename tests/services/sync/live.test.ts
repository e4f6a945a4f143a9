import { setImmediate as nextTurn } from "node:timers/promises";
import { AppError } from "@restoration/core/protocol/errors";
import { expect, test, vi } from "vitest";
import { SyncLoop } from "@/services/sync/SyncLoop";
import { VirtualTime } from "../../simulation/VirtualTime";
import { withCrews } from "./crew";

const newCrew = withCrews();

test("in front, a colleague's reading arrives with no timer, and with no sync unless the clock has changed", async () => {
  const { office, technician, point, phoneOf } = await newCrew();
  const van = await phoneOf(technician, { schedule: () => () => {} });
  await van.device.workspace.start();
  van.device.workspace.sync.setInFront(true);
  await van.sync();
  van.intercept = vi.fn(van.intercept);
  for (const [wrongBy, syncsSoFar] of [
    [0, 0],
    [3_600_000, 1],
    [3_600_000, 1],
  ]) {
    van.wrongBy = wrongBy;
    const reading = office.reading(point);
    await office.save(reading);
    await office.sync();
    await vi.waitFor(async () => expect(await van.find(reading)).toBeDefined(), 30_000);
    expect(van.intercept).toHaveBeenCalledTimes(syncsSoFar);
    expect(van.state().serverOffsetMs / 60_000).toBeCloseTo(-wrongBy / 60_000, 0);
  }
});

test("what came with a wait's answer is left if the phone has synced since it asked", async () => {
  const time = new VirtualTime(0);
  const answer = () => time.sleep(5_000).then(() => ({ changed: true, sync: "rows" }));
  const taken = [];
  const base = { api: { call: answer }, clock: time, random: () => 1, reportError: expect.fail };
  const loop = new SyncLoop(base, async (_, news) => (taken.push(news?.reply), { cursor: "1.1.tag" }));
  loop.start();
  loop.setInFront(true);
  for (let second = 0; second < 13; second++) {
    if (second === 8) await loop.runToEnd();
    await time.advance(1_000);
  }
  await loop.stop();
  expect(taken.slice(-3)).toEqual(["rows", undefined, undefined]);
});

/** How often a phone in front syncs and waits, when each wait goes as `answer` says. */
async function requestsIn(seconds, answer, waitFrom = (_syncs) => ({ cursor: "1.1.tag" })) {
  const time = new VirtualTime(0);
  const made = { syncs: 0, waits: 0 };
  const api = { call: () => (made.waits++, answer(time)) };
  const loop = new SyncLoop({ api, clock: time, random: () => 1, reportError: expect.fail }, async () =>
    waitFrom(made.syncs++),
  );
  loop.start();
  loop.setInFront(true);
  for (let second = 0; second < seconds; second++) await time.advance(1_000);
  await loop.stop();
  return made;
}

const failure = (code) => Promise.reject(new AppError(code));

test("an idle phone makes 14 requests in ten minutes, where polling makes 20", async () => {
  const quiet = (time) => time.sleep(50_000).then(() => ({ changed: false }));
  expect(await requestsIn(599, quiet)).toEqual({ syncs: 2, waits: 12 });
  expect(await requestsIn(599, quiet, () => undefined)).toEqual({ syncs: 20, waits: 0 });
});

test("a proxy that cuts each wait at 30 s leaves the phone listening", async () => {
  const cut = (time) => time.sleep(30_000).then(() => failure("offline"));
  expect(await requestsIn(599, cut)).toEqual({ syncs: 2, waits: 20 });
});

test("a phone that cannot wait polls every 30 s, and tries ever more rarely", async () => {
  expect(await requestsIn(599, () => failure("not_found"))).toEqual({ syncs: 20, waits: 9 });
});

test("endless news is fetched four times a second at most", async () => {
  const { syncs } = await requestsIn(
    9,
    () => nextTurn({ changed: true }),
    (cursor) => ({ cursor }),
  );
  expect(syncs).toBeGreaterThan(8);
  expect(syncs).toBeLessThanOrEqual(41);
});
