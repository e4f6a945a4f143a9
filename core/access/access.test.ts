import fc from "fast-check";
import { expect, test } from "vitest";
import { dayMs } from "../drying/calendar";
import { toInstant } from "../records/fields";
import { sampleRecord, sampleTime } from "../testing/sampleRecords";
import { joinPeriods, neverSubscribed } from "./entitlement";
import { reportBlocker } from "./entitlementCache";
import { jobAccess, needsEditRight } from "./jobAccess";
import { unlockFields } from "./unlocking";

const start = Date.parse(sampleTime);
const day = (number) => start + number * dayMs;
const period = ([from, until]) => ({ from: toInstant(day(from)), until: toInstant(day(until)) });
const plainJob = sampleRecord("job");
const unlockedJob = { ...plainJob, ...unlockFields("free", start) };
const none = { ...neverSubscribed(plainJob.companyId), lastVerifiedAt: sampleTime };
const subscribed = (days, willRenew) => ({
  ...none,
  subscriptionActive: true,
  willRenew,
  periods: [period([0, days])],
});

test("days left count to the later of the unlock's end and a cancelled subscription's", () => {
  const daysLeft = (job, entitlement, time) => jobAccess(job, entitlement, time).daysLeft;
  expect([start, day(27), day(28) - 1, day(28)].map((time) => daysLeft(unlockedJob, none, time))).toEqual([
    28,
    1,
    1,
    null,
  ]);
  expect(daysLeft(unlockedJob, subscribed(10, false), start)).toBe(28);
  expect(daysLeft(unlockedJob, subscribed(40, false), start)).toBe(40);
  expect(daysLeft(plainJob, subscribed(10, false), start)).toBe(10);
  expect(daysLeft(unlockedJob, subscribed(10, true), start)).toBeNull();
  expect(daysLeft(plainJob, none, start)).toBeNull();
});

test("after a failed renewal the days are counted, and capture still waits for the server's word to lock", () => {
  const inGrace = { ...subscribed(37, true), renewalFailed: true };
  expect(jobAccess(plainJob, inGrace, day(31))).toMatchObject({ canEdit: true, daysLeft: 6 });
  expect(jobAccess(plainJob, inGrace, day(38)).canEdit).toBe(true);
});

test("a null unlockType is the same as none", () => {
  expect(jobAccess({ ...plainJob, unlockType: null }, none, start)).toEqual(jobAccess(plainJob, none, start));
});

test("a job made before the company's clock was advanced past a lapse locks, and one made after does not", () => {
  const lapsed = {
    ...none,
    periods: [period([0, 30])],
    clockShifts: [{ from: toInstant(day(1)), offsetMs: 40 * dayMs }],
  };
  const madeAt = (time) => jobAccess({ ...plainJob, createdAt: toInstant(time) }, lapsed, day(2)).canEdit;
  expect([madeAt(day(1) - 1), madeAt(day(1))]).toEqual([false, true]);
});

test("the cache lasts to the millisecond, forgives a nudged clock, and says why it is refused", () => {
  const cached = { entitlement: none, receivedAt: start, latestSeenAt: start };
  const blocker = (time) => reportBlocker(unlockedJob, cached, time)?.message;
  expect([blocker(day(1) - 1), blocker(start - 60_000)]).toEqual([undefined, undefined]);
  expect(blocker(day(1))).toMatch(/^Connect to the internet to verify purchases\. .*24 hours/);
  expect(blocker(start - 60_001)).toMatch(/set back/);
});

test("joining periods changes no instant's cover, and leaves none touching", () => {
  const spans = fc.array(fc.tuple(fc.nat(30), fc.nat(10)).map(([from, days]) => period([from, from + days])));
  const covers = (periods, time) => periods.some(({ from, until }) => from <= time && time < until);
  fc.assert(
    fc.property(spans, fc.nat(40), (periods, number) => {
      const joined = joinPeriods(periods);
      expect(covers(joined, toInstant(day(number)))).toBe(covers(periods, toInstant(day(number))));
      expect(joined.slice(1).every(({ from }, index) => joined[index].until < from)).toBe(true);
    }),
    { seed: 1 },
  );
});

test.each([
  ["job", { status: "archived" }, false],
  ["job", { deletedAt: sampleTime }, false],
  ["job", { status: "archived", notes: "More" }, true],
  ["job", { status: "drying" }, true],
  ["photo", { inReport: false }, false],
  ["photo", { deletedAt: sampleTime }, true],
  ["activity", { kind: "report" }, false],
  ["activity", { kind: "note" }, true],
  ["reading", { value: 12 }, true],
])("changing a %s's %o needs the right to edit: %s", (entity, fields, needed) => {
  expect(needsEditRight({ entity, id: plainJob.id, fields })).toBe(needed);
});
