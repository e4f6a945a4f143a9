import { airLog } from "@restoration/core/drying/airLog";
import { hourMs } from "@restoration/core/drying/calendar";
import { visitsOf } from "@restoration/core/drying/visits";
import { expect, test } from "vitest";
import { addPoint, deletePoint, retirePoint } from "@/services/drying/pointEdits";
import { addReading, correctReadingAir, deleteReading } from "@/services/drying/readingEdits";
import { addPastVisit, changeVisit, deleteVisit } from "@/services/drying/visitCorrections";
import { visitMemory } from "@/services/drying/visitMemory";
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
  visit.goTo((await phone.log()).points[0].id);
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

const setClock = ({ clock }, time) => void (clock.aheadMs = Date.parse(`${time}-06:00`) - Date.now());
const columnsIn = (log) => visitsOf(log).map(({ day, readings }) => [day, ...readings.map(({ value }) => value)]);

test("a visit that passes midnight is one visit", async () => {
  const phone = await openPhone({ points: 2, days: 0 });
  setClock(phone, "2026-03-04T23:52");
  const visit = await phone.openVisit();
  enter(visit, 68, 50);
  await visit.flush();
  setClock(phone, "2026-03-05T00:05");
  enter(visit, 95, 20, 31, 32);
  await visit.finish(true);
  expect(columnsIn(await phone.log())).toEqual([expect.arrayContaining(["2026-03-04", 31, 32])]);
  expect(airLog(await phone.log())).toMatchObject([{ entries: [{}, { grainDepression: expect.closeTo(1.96, 1) }] }]);
});

test.each([-48 * hourMs, 48 * hourMs])("a visit goes on under a clock known to be %d ms out", async (aheadMs) => {
  const phone = await openPhone({ points: 2, days: 0 });
  phone.clock.aheadMs = aheadMs;
  await phone.device.workspace.sync.runToEnd();
  const visit = await phone.openVisit();
  for (const figure of [68, 50, 95, 20, 31, 32]) {
    enter(visit, figure);
    await visit.flush();
  }
  expect(valuesIn(await phone.log())).toEqual([[31], [32]]);
  expect(visitsOf(await phone.log())).toHaveLength(1);
});

test("41 at 09:30 with no Done, then 20 at 17:00, are two visits", async () => {
  const phone = await openPhone({ points: 1, days: 0 });
  for (const [time, value] of [
    ["09:30", 41],
    ["17:00", 20],
  ]) {
    setClock(phone, `2026-03-04T${time}`);
    const visit = await phone.openVisit();
    visit.goTo((await phone.log()).points[0].id);
    enter(visit, value);
    await visit.close();
  }
  expect(columnsIn(await phone.log())).toEqual([
    ["2026-03-04", 41],
    ["2026-03-04", 20],
  ]);
  expect(correctionsIn(await phone.log())).toEqual([]);
});

test("a temperature left on screen overnight is not paired with the morning's humidity", async () => {
  const phone = await openPhone({ points: 1, days: 0 });
  const visit = await phone.openVisit();
  enter(visit, 68);
  await visit.flush();
  phone.clock.aheadMs = 11 * hourMs;
  visit.type("5");
  expect([textsOf(visit), visit.state.getState()]).toMatchObject([["", ""], { field: 0, restarted: true }]);
  await visit.flush();
  expect((await phone.log()).airReadings).toEqual([]);
});

test("a visit that 1.0.0 began at an outlet goes on there, and keeps its readings", async () => {
  const phone = await openPhone({ points: 1, days: 0 });
  const {
    job,
    chambers: [{ id: chamberId }],
  } = await phone.log();
  const takenAt = new Date(Date.now() - 60_000).toISOString();
  const { airReadings } = await phone.save(({ newId }) => [
    { entity: "airReading", id: newId(), fields: { jobId: job.id, chamberId, tempC: 20, rhPct: 50, takenAt } },
  ]);
  const stepKey = `outlet ${chamberId}`;
  const recordIds = { [`chamber ${chamberId}`]: airReadings[0].id };
  const remembered = {
    touchedAt: Date.now(),
    stepKey,
    field: 1,
    tempUnit: "F",
    recordIds,
    drafts: { [stepKey]: ["95", null] },
  };
  await phone.device.workspace.database.write(({ db }) => visitMemory(job.id).write(db, remembered));

  const visit = await phone.openVisit();
  enter(visit, 20, 31);
  await visit.flush();
  expect(airLog(await phone.log())).toMatchObject([
    { record: { startedAt: takenAt }, readings: [{ value: 31 }], entries: [{ tempC: 20 }, { tempC: 35, rhPct: 20 }] },
  ]);
});

test.each(["removedAt", "deletedAt"])(
  "an outlet is saved though its dehumidifier gets a %s meanwhile",
  async (field) => {
    const phone = await openPhone({ points: 1, days: 1 });
    const visit = await phone.openVisit();
    enter(visit, 68, 50, 95);
    await phone.save(({ now }, { equipment: [{ id }] }) => [
      { entity: "equipment", id, fields: { [field]: new Date(now).toISOString() } },
    ]);
    visit.follow(await phone.visited());
    enter(visit, 20);
    await visit.flush();
    expect((await phone.log()).airReadings.find(({ place }) => place === "outlet")).toMatchObject({
      tempC: 35,
      rhPct: 20,
    });
    expect(nameOf(stepOf(visit))).toBe("North wall");
  },
);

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

test("a past visit is entered, then re-dated, each with one correction, and its times stay as picked", async () => {
  const phone = await openPhone({ points: 2, days: 0 });
  const [id, startedAt, moved] = [
    phone.device.workspace.newId(),
    "2026-03-04T15:30:00.000Z",
    "2026-03-02T14:00:00.000Z",
  ];
  await phone.save((context) => addPastVisit(context, id, { startedAt, note: "From paper" }));
  phone.clock.aheadMs = -10 * 60_000;
  for (const figures of [[68, 50], [31], [32]]) {
    const visit = await phone.openVisit(id);
    enter(visit, ...figures);
    await visit.close();
  }
  expect(correctionsIn(await phone.log())).toEqual(["Visit of Mar 4, 2026, 9:30 AM: readings entered afterwards"]);

  await phone.save((context, log) => changeVisit(context, visitsOf(log)[0], { startedAt: moved }));
  await phone.device.workspace.sync.runToEnd();
  const log = await phone.log();
  const atMoved = { takenAt: moved };
  expect(visitsOf(log)).toMatchObject([
    { id, startedAt: moved, note: "From paper", readings: [atMoved, atMoved], airReadings: [atMoved] },
  ]);
  expect(correctionsIn(log).slice(1)).toEqual([
    "Visit of Mar 4, 2026, 9:30 AM re-dated to Mar 2, 2026, 8:00 AM, with 2 moisture readings, 1 air reading",
  ]);
});

test("a day's readings with no visit are re-dated as one, and a single reading then joins them", async () => {
  const phone = await openPhone({ points: 2, days: 1 });
  const startedAt = "2026-03-02T14:00:00.000Z";
  await phone.save((context, log) => changeVisit(context, visitsOf(log)[0], { startedAt }));
  const details = { value: 40, tempC: null, rhPct: null, takenAt: "2026-03-02T14:10:00.000Z" };
  const log = await phone.save((context, { points }) => addReading(context, points[0], details));
  expect(visitsOf(log)).toMatchObject([{ record: { startedAt }, readings: { length: 3 } }]);
  expect(correctionsIn(log)).toHaveLength(1);
});

test("deleting a visit notes each figure that goes with it, and spares a reading that it had not seen", async () => {
  const { phone, visit } = await atFirstPoint();
  enter(visit, 31);
  await visit.flush();
  const [seen] = visitsOf(await phone.log());
  enter(visit, 32);
  await visit.close();
  await phone.save((context) => deleteVisit(context, seen));
  await phone.device.workspace.sync.runToEnd();
  const log = await phone.log();
  expect([log.visits, valuesIn(log)]).toEqual([[], [[], [32], []]]);
  expect(correctionsIn(log)).toEqual([
    expect.stringMatching(/deleted, with 1 moisture reading.*North wall in Kitchen: 31 % WME/),
  ]);
});

test("deleting the air that came with moisture readings keeps their values", async () => {
  const phone = await openPhone({ points: 2, days: 1 });
  const log = await phone.save((context, { readings }) =>
    correctReadingAir(context, readings[0], { tempC: null, rhPct: null }),
  );
  expect([airLog(log), valuesIn(log), correctionsIn(log).length]).toEqual([[], [[12], [13]], 1]);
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
    failure: expect.stringContaining("storage is full"),
    unsaved: { length: 2 },
  });
  await expect(visit.finish(true)).rejects.toThrow("storage is full");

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
