import { airLog } from "@restoration/core/drying/airLog";
import { hourMs } from "@restoration/core/drying/calendar";
import { visitsOf } from "@restoration/core/drying/visits";
import { expect, test } from "vitest";
import { visitMemory } from "@/services/drying/visitMemory";
import { correctionsIn, dryingPhones } from "./dryingPhone";
import { columnsIn, enter, nameOf, setClock, stepOf, textsOf, valuesIn } from "./visitSteps";

const openPhone = dryingPhones();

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
