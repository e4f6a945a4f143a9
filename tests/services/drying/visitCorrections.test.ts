import { airLog } from "@restoration/core/drying/airLog";
import { visitsOf } from "@restoration/core/drying/visits";
import { expect, test } from "vitest";
import { addReading, correctReadingAir } from "@/services/drying/readingEdits";
import { addPastVisit, changeVisit, deleteVisit } from "@/services/drying/visitCorrections";
import { correctionsIn, dryingPhones } from "./dryingPhone";
import { atFirstPoint, enter, valuesIn } from "./visitSteps";

const openPhone = dryingPhones();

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
  const { phone, visit } = await atFirstPoint(openPhone);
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
