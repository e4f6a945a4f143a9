import { describeLoss } from "@restoration/core/drying/deletionLoss";
import { dryingProgress } from "@restoration/core/drying/progress";
import { newRecord } from "@restoration/core/drying/forms";
import { expect, test } from "vitest";
import { changeChamber, deleteChamber } from "@/services/drying/chamberEdits";
import { moveEquipment } from "@/services/drying/equipmentEdits";
import { correctPlacement } from "@/services/drying/placementCorrections";
import { addReadingAtNewPoint, addReadingAtPoint } from "@/services/drying/formEdits";
import { deletePoint, retirePoint } from "@/services/drying/pointEdits";
import { readProgressSources } from "@/services/drying/progressSources";
import { addAirReading, correctReading, deleteReading } from "@/services/drying/readingEdits";
import { correctionsIn, dryingPhones } from "./dryingPhone";

const openPhone = dryingPhones();
const monday = "2026-01-05T22:00:00.000Z";
const details = { value: 41, tempC: 20, rhPct: null, takenAt: monday };

test("one save makes a chamber, a point and its reading, and the server takes them", async () => {
  const phone = await openPhone({ chambers: 0 });
  const point = {
    chamberId: newRecord,
    chamberName: "Den",
    name: "Sill",
    material: "Pine",
    dryGoal: 180,
    dryStandard: null,
    scale: "REF",
  };
  const log = await phone.save((context) => addReadingAtNewPoint(context, point, { ...details, value: 640 }));
  await phone.device.workspace.sync.runToEnd();
  expect(log).toMatchObject({ chambers: [{ name: "Den" }], points: [{ scale: "REF" }], readings: [{ value: 640 }] });
  expect(phone.device.workspace.sync.state.getState()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
});

test("a correction gives the old and new figures in the company's units and the site's time", async () => {
  const phone = await openPhone({ points: 1, days: 0 });
  await phone.save((context, { points }) => addReadingAtPoint(context, points[0].id, { dryGoal: 16 }, details));
  const wanted = { value: 14, tempC: 25, rhPct: 40, takenAt: "2026-01-04T15:00:00.000Z" };
  const log = await phone.save((context, { points, readings }) =>
    correctReading(context, points[0], readings[0], wanted),
  );
  expect(correctionsIn(log)).toEqual([
    "North wall in Kitchen changed: dry goal from 15 % WME to 16 % WME",
    "Reading of Jan 5, 2026, 4:00 PM at North wall in Kitchen corrected: moisture from 41 % WME to 14 % WME; " +
      "temperature from 68 °F to 77 °F; humidity from none to 40%; time from Jan 5, 2026, 4:00 PM to Jan 4, 2026, 9:00 AM",
  ]);
});

test("saving what a record already holds writes nothing", async () => {
  const phone = await openPhone();
  const before = await phone.log();
  const after = await phone.save((context, { chambers, points, readings, equipment }) => [
    ...changeChamber(context, chambers[0], { name: chambers[0].name }),
    ...correctReading(context, points[0], readings[0], { value: readings[0].value, tempC: undefined }),
    ...correctPlacement(context, equipment[0], { removedAt: null }),
  ]);
  expect(after).toEqual(before);
});

test("deleting a chamber is a correction that says what went with it", async () => {
  const phone = await openPhone({ points: 2, days: 3 });
  const log = await phone.save((context, { chambers }) => deleteChamber(context, chambers[0]));
  expect(correctionsIn(log)).toEqual(["Chamber deleted: Kitchen, with 1 equipment placement, 2 points, 6 readings"]);
});

test("deleting a chamber that a unit was moved into says where the unit is then counted", async () => {
  const phone = await openPhone({ chambers: 2, points: 0, days: 3 });
  const moved = await phone.save((context, { chambers, equipment }) => {
    const unit = equipment.find(({ chamberId }) => chamberId === chambers[0].id);
    return moveEquipment(context, unit, { chamberId: chambers[1].id }, new Date(context.now).toISOString());
  });
  const words = /Counted in the chamber before, as if never moved: Dehumidifier DH-1\.$/;
  expect(describeLoss(moved, moved.chambers[1].id, Date.now())).toMatch(words);
  const log = await phone.save((context, { chambers }) => deleteChamber(context, chambers[1]));
  expect(correctionsIn(log)).toEqual([expect.stringMatching(words)]);
});

test("the jobs list's few rows give the same progress as the whole log", async () => {
  const phone = await openPhone({ chambers: 2, points: 6, days: 10 });
  const log = await phone.save((context, { points, readings }) => [
    ...deleteReading(
      context,
      points[0],
      readings.findLast(({ pointId }) => pointId === points[0].id),
    ),
    ...deletePoint(context, points[1]),
    ...retirePoint(context, points[5], { retiredAt: new Date(context.now).toISOString(), retiredReason: "Cut out" }),
    ...addAirReading(context, { place: "outside", chamberId: null, tempC: 5, rhPct: 80, takenAt: monday }),
  ]);
  const few = await readProgressSources(phone.device.workspace.database, log.job);
  expect(few.readings).toHaveLength(10);
  expect(dryingProgress(few, Date.now())).toEqual(dryingProgress(log, Date.now()));
});
