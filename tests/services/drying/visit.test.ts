import { dayMs } from "@restoration/core/drying/calendar";
import { expect, test } from "vitest";
import { addPoint, deletePoint, retirePoint } from "@/services/drying/pointEdits";
import { deleteReading } from "@/services/drying/readingEdits";
import { currentStep, fieldsOf } from "@/services/drying/visitState";
import { correctionsIn, dryingPhones } from "./dryingPhone";

const openPhone = dryingPhones();

function enter(visit, ...figures) {
  for (const figure of figures) {
    for (const key of String(figure)) visit.type(key);
    visit.next();
  }
}
const stepOf = (visit) => currentStep(visit.state.getState());
const nameOf = (step) => step?.point?.name ?? step?.place;
const textsOf = (visit) => fieldsOf(visit.state.getState(), stepOf(visit)).map(({ text }) => text);
const valuesIn = ({ points, readings }) =>
  points.map(({ id }) => readings.filter(({ pointId }) => pointId === id).map(({ value }) => value));

/** One chamber with three points never read, and its visit at the first of them. */
async function atFirstPoint() {
  const phone = await openPhone({ points: 3, days: 0 });
  const visit = await phone.openVisit();
  visit.skip();
  visit.skip();
  return { phone, visit };
}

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
  const { visit } = await atFirstPoint();
  enter(visit, 145);
  expect([textsOf(visit), visit.state.getState().problem]).toEqual([["145"], "Enter 0 to 100 % WME"]);
});

test("going back corrects the reading, and Next returns to where the visit was", async () => {
  const { phone, visit } = await atFirstPoint();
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
  const { phone, visit } = await atFirstPoint();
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

test("killed at any statement, it resumes at the first point with no reading", async () => {
  const phone = await openPhone({ points: 3, days: 0 });
  for (let killAt = 1, stored = false; !stored; killAt++) {
    const visit = await phone.openVisit();
    visit.goTo((await phone.log()).points[0].id);
    await visit.flush();
    let statements = 0;
    await new Promise((resolve) => {
      phone.device.beforeStatement = () => ++statements === killAt && resolve(phone.device.kill());
      enter(visit, 31);
      visit.flush().then(resolve);
    });
    phone.device.beforeStatement = () => {};
    await phone.device.restart();

    const [values] = valuesIn(await phone.log());
    stored = values.length > 0;
    expect([values, nameOf(stepOf(await phone.openVisit()))]).toEqual(stored ? [[31], "Subfloor"] : [[], "North wall"]);
  }
});

test("a temperature waiting for its humidity survives a kill", async () => {
  const phone = await openPhone();
  const visit = await phone.openVisit();
  enter(visit, 68);
  await visit.flush();
  await phone.device.restart();
  const resumed = await phone.openVisit();
  expect([textsOf(resumed), resumed.state.getState().field]).toEqual([["68", ""], 1]);
});

test("the temperature unit can be switched, and stays so after a kill", async () => {
  const phone = await openPhone();
  const visit = await phone.openVisit();
  visit.switchUnit();
  enter(visit, 20);
  await visit.flush();
  await phone.device.restart();
  const resumed = await phone.openVisit();
  enter(resumed, 50);
  await resumed.flush();
  expect((await phone.log()).airReadings).toMatchObject([{ tempC: 20, rhPct: 50 }]);
});

test("yesterday's unfinished visit is not resumed, so its readings stand", async () => {
  const { phone, visit } = await atFirstPoint();
  enter(visit, 31);
  await visit.close();
  phone.clock.aheadMs = dayMs;
  const today = await phone.openVisit();
  enter(today, 68, 50, 95, 20, 25);
  await today.flush();
  expect(valuesIn(await phone.log())).toEqual([[31, 25], [], []]);
});

test("a visit left open overnight does not overwrite yesterday's readings either", async () => {
  const { phone, visit } = await atFirstPoint();
  enter(visit, 31);
  await visit.flush();
  phone.clock.aheadMs = dayMs;
  visit.back();
  enter(visit, 25);
  await visit.flush();
  expect(valuesIn(await phone.log())).toEqual([[31, 25], [], []]);
});

test("a failed save stops the keypad and keeps the values until they are stored", async () => {
  const { phone, visit } = await atFirstPoint();
  phone.device.beforeStatement = (sql) => {
    if (sql.startsWith("insert")) throw new Error("database or disk is full");
  };
  enter(visit, 31, 32);
  await visit.flush();
  enter(visit, 33);
  expect(visit.state.getState()).toMatchObject({
    failure: expect.stringContaining("not saved"),
    unsaved: { length: 2 },
  });
  await expect(visit.finish(true)).rejects.toThrow("not saved");

  phone.device.beforeStatement = () => {};
  await visit.flush();
  expect(visit.state.getState().failure).toBeNull();
  expect(valuesIn(await phone.log())).toEqual([[31], [32], []]);
});

test("a point deleted under the keypad takes its digits with it, and a new one joins the walk", async () => {
  const { phone, visit } = await atFirstPoint();
  visit.type("2");
  await phone.save((context, { points: [first] }) => [
    ...deletePoint(context, first),
    ...addPoint(context, {
      chamberId: first.chamberId,
      name: "Stair",
      material: "",
      dryGoal: 12,
      dryStandard: null,
      scale: "REF",
    }),
  ]);
  visit.follow(await phone.visited());
  enter(visit, 5, 17, 18, 450);
  await visit.flush();
  expect(valuesIn(await phone.log())).toEqual([[17], [18], [450]]);
});

test("a reading deleted meanwhile is read anew, not corrected", async () => {
  const { phone, visit } = await atFirstPoint();
  enter(visit, 31);
  await visit.flush();
  await phone.save((context, { points, readings }) => deleteReading(context, points[0], readings[0]));
  visit.back();
  enter(visit, 29);
  await visit.flush();
  expect(valuesIn(await phone.log())).toEqual([[29], [], []]);
});
