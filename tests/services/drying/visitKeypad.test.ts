import { airLog } from "@restoration/core/drying/airLog";
import { visitsOf } from "@restoration/core/drying/visits";
import { expect, test } from "vitest";
import { retirePoint } from "@/services/drying/pointEdits";
import { correctionsIn, dryingPhones } from "./dryingPhone";
import { atFirstPoint, enter, nameOf, stepOf, textsOf, valuesIn } from "./visitSteps";

const openPhone = dryingPhones();

test("walks each chamber's air, outlet and points in use, then the air to compare with", async () => {
  const phone = await openPhone({ chambers: 2, points: 3 });
  await phone.save((context, { points }) =>
    retirePoint(context, points[0], { retiredAt: new Date(context.now).toISOString(), retiredReason: "Cut out" }),
  );
  const { steps } = (await phone.openVisit()).state.getState();
  expect(steps.map(nameOf)).toEqual([
    "chamber",
    "outlet",
    "East wall",
    "chamber",
    "outlet",
    "Subfloor",
    "unaffected",
    "outside",
  ]);
});

test("values typed faster than they are stored all reach the server, in °C", async () => {
  const phone = await openPhone({ points: 3, days: 0 });
  const visit = await phone.openVisit();
  enter(visit, 68, 50, 95, 20, 31, 0, 14.5, 70, 40, -4, 100);
  await visit.finish(true);
  await phone.device.workspace.sync.runToEnd();

  const log = await phone.log();
  expect(phone.device.workspace.sync.state.getState()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  expect(valuesIn(log)).toEqual([[31], [0], [14.5]]);
  expect(log.airReadings.find(({ place }) => place === "chamber")).toMatchObject({
    tempC: 20,
    gpp: expect.closeTo(50.82, 2),
  });
  expect(log.airReadings.find(({ place }) => place === "outside")).toMatchObject({
    tempC: -20,
    rhPct: 100,
    chamberId: null,
  });
  expect(visitsOf(log)).toMatchObject([
    {
      record: { endedAt: expect.any(String), visitedBy: log.job.createdBy },
      readings: { length: 3 },
      airReadings: { length: 4 },
    },
  ]);
  expect(log.activities.map(({ text }) => text).sort()).toEqual([
    "Visit finished: 3 moisture readings, 4 air readings",
    "Visit started",
  ]);
});

test("an earlier value is never filled in, and Next twice skips nothing", async () => {
  const visit = await (await openPhone({ points: 2, days: 2 })).openVisit();
  enter(visit, 68, 50, 95, 20, "");
  expect([nameOf(stepOf(visit)), textsOf(visit)]).toEqual(["North wall", [""]]);
});

test("a value out of range stays as typed, with the range beside it", async () => {
  const { visit } = await atFirstPoint(openPhone);
  enter(visit, 145);
  expect([textsOf(visit), visit.state.getState().problem]).toEqual([["145"], "Enter 0 to 100 % WME"]);
});

test("going back corrects the reading, and Next returns to where the visit was", async () => {
  const { phone, visit } = await atFirstPoint(openPhone);
  enter(visit, 41, 22);
  await visit.flush();
  visit.back();
  visit.back();
  enter(visit, 14);
  await visit.flush();
  expect(nameOf(stepOf(visit))).toBe("East wall");
  expect(valuesIn(await phone.log())).toEqual([[14], [22], []]);
  expect(correctionsIn(await phone.log())).toEqual([expect.stringContaining("moisture from 41 % WME to 14 % WME")]);
});

test("a slip fixed before it is stored makes one reading", async () => {
  const { phone, visit } = await atFirstPoint(openPhone);
  enter(visit, 41);
  visit.back();
  enter(visit, 14);
  await visit.flush();
  expect(valuesIn(await phone.log())).toEqual([[14], [], []]);
});

test("fixing the humidity leaves the temperature exactly as it was", async () => {
  const phone = await openPhone();
  const visit = await phone.openVisit();
  enter(visit, "70.123", 55);
  await visit.flush();
  visit.back();
  enter(visit, "", 45);
  await visit.flush();
  const log = await phone.log();
  expect(log.airReadings).toMatchObject([{ tempC: ((70.123 - 32) * 5) / 9, rhPct: 45 }]);
  expect(correctionsIn(log)).toEqual([expect.stringMatching(/corrected: humidity from 55% to 45%$/)]);
});

test("two dehumidifiers in a chamber each get an outlet reading", async () => {
  const phone = await openPhone({ points: 1, days: 0 });
  await phone.save(({ newId, now }, { chambers: [{ id: chamberId }] }) => [
    {
      entity: "equipment",
      id: newId(),
      fields: { chamberId, type: "dehumidifier", label: "DH-9", placedAt: new Date(now).toISOString() },
    },
  ]);
  const visit = await phone.openVisit();
  enter(visit, 68, 50, 95, 20, 104, 10);
  await visit.flush();
  const outlets = airLog(await phone.log())[0].entries.filter(({ unit }) => unit);
  expect(Object.fromEntries(outlets.map(({ unit, tempC }) => [unit.name, tempC]))).toEqual({ "DH-1": 35, "DH-9": 40 });
});

test("Skip asks before it loses a temperature, and a double tap passes one step", async () => {
  const phone = await openPhone({ points: 2, days: 0 });
  const visit = await phone.openVisit();
  enter(visit, 68);
  visit.skip();
  visit.skip();
  expect([textsOf(visit), visit.state.getState().question?.yes]).toEqual([["68", ""], "Skip anyway"]);
  visit.answerYes();
  expect(nameOf(stepOf(visit))).toBe("outlet");

  await expect.poll(() => visit.state.getState().justSkipped).toBe(false);
  visit.skip();
  visit.skip();
  expect(nameOf(stepOf(visit))).toBe("North wall");
  await visit.flush();
});

test("a value far from the last is queried: Next does not keep it, typing replaces it, and its button keeps it", async () => {
  const phone = await openPhone({ points: 2, days: 1 });
  const visit = await phone.openVisit();
  enter(visit, 68, 50, 95, 20, 81, "");
  expect(visit.state.getState().question).toMatchObject({ message: expect.stringContaining("81 after 12?") });
  enter(visit, 18, 81);
  visit.answerYes();
  await visit.flush();
  expect(valuesIn(await phone.log())).toEqual([
    [12, 18],
    [13, 81],
  ]);
});

test("a failed save stops the keypad and keeps the values until they are stored", async () => {
  const { phone, visit } = await atFirstPoint(openPhone);
  phone.device.beforeStatement = (sql) => {
    if (sql.startsWith("insert")) throw new Error("database or disk is full");
  };
  enter(visit, 31, 32);
  await visit.flush();
  enter(visit, 33);
  expect(visit.state.getState()).toMatchObject({
    failure: expect.stringContaining("storage is full"),
    unsaved: { length: 2 },
  });
  await expect(visit.finish(true)).rejects.toThrow("storage is full");

  phone.device.beforeStatement = () => {};
  await visit.flush();
  expect(visit.state.getState().failure).toBeNull();
  expect(valuesIn(await phone.log())).toEqual([[31], [32], []]);
});
