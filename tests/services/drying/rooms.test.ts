import { airLog } from "@restoration/core/drying/airLog";
import { pointStatuses } from "@restoration/core/drying/dryStatus";
import { offeredMaterials } from "@restoration/core/drying/materials";
import { pinOf } from "@restoration/core/drying/moistureMap";
import { planVisit } from "@restoration/core/drying/visitPlan";
import { toInstant } from "@restoration/core/records/fields";
import { expect, test } from "vitest";
import { addPoint, changePoint, deletePoint, pinPoint, reorderPoint } from "@/services/drying/pointEdits";
import { addReading } from "@/services/drying/readingEdits";
import { addRoom, changeRoom, deleteRoom, setRoomMap } from "@/services/drying/roomEdits";
import { readUsedMaterials } from "@/services/drying/usedMaterials";
import { deletePhoto } from "@/services/photos/photoEdits";
import { correctionsIn, dryingPhones } from "./dryingPhone";

const openPhone = dryingPhones();
const labelsIn = (log) => pointStatuses(log).map(({ label }) => label);
const pine = { name: "", material: "Pine", dryGoal: 16, dryStandard: 11, scale: "WME", meter: "Pin 1" };

async function expectAllTaken({ device: { workspace } }) {
  await workspace.sync.runToEnd();
  expect(workspace.sync.state.getState()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
}

test("air read with a point stays in the chamber where it was read, when the point moves", async () => {
  const phone = await openPhone({ chambers: 2, points: 1, days: 2 });
  await phone.save((context, { points, chambers }) => changePoint(context, points[0], { chamberId: chambers[1].id }));
  phone.clock.aheadMs = 1_000;
  const log = await phone.save((context, { points }) =>
    addReading(context, points[0], { value: 12, tempC: 25, rhPct: 30, takenAt: toInstant(context.now) }),
  );
  const [from, to] = log.chambers.map(({ id }) => id);
  expect(airLog(log).flatMap(({ entries }) => entries.map(({ chamberId }) => chamberId))).toEqual([from, from, to]);
  expect(pointStatuses(log)).toMatchObject([{ point: { chamberId: to }, readings: { length: 3 } }]);
  await expectAllTaken(phone);
});

test("numbers from 1.0.0 stay when points are added, reordered and deleted", async () => {
  const phone = await openPhone({ points: 3, days: 0 });
  await phone.save((context, { chambers }) => addPoint(context, { ...pine, chamberId: chambers[0].id }));
  for (const step of [-1, -1]) await phone.save((context, { points }) => reorderPoint(context, points[3], step));
  const log = await phone.save((context, { points }) => deletePoint(context, points[0]));
  expect(labelsIn(log)).toEqual(["#4 Pine", "#2 Subfloor", "#3 East wall"]);
  expect(planVisit(log).flatMap(({ name }) => name ?? [])).toEqual(["#4 Pine", "Subfloor", "East wall"]);

  const renamed = await phone.save((context, { points }) => changePoint(context, points[2], { material: "Oak" }));
  expect(labelsIn(renamed)[0]).toBe("#4 Oak");
  await expectAllTaken(phone);
});

test("a pin shows only on the map where it was put, and its point outlives the photo and the room", async () => {
  const phone = await openPhone({ points: 1, days: 1, photos: 1 });
  await phone.save((context, { chambers }) =>
    addRoom(context, chambers[0].id, { name: "Den", lengthM: 3.048, widthM: 3 }),
  );
  await phone.save((context, { rooms }) => changeRoom(context, rooms[0], { lengthM: 3.81 }));
  await phone.save((_, { rooms, photos }) => setRoomMap(rooms[0], photos[0].id));
  let log = await phone.save((_, { points, rooms, photos }) =>
    pinPoint(points[0], { roomId: rooms[0].id, pin: { x: 0.2, y: 0.9, photoId: photos[0].id } }),
  );
  expect(pinOf(log, log.points[0])).toMatchObject({ x: 0.2, y: 0.9 });
  expect(correctionsIn(log)).toEqual(["Room Den changed: length from 10 ft to 12 ft 6 in"]);

  log = await phone.save((context, { photos }) => deletePhoto(context, photos[0].id));
  expect(log.points).toMatchObject([{ roomId: log.rooms[0].id }]);
  expect(pinOf(log, log.points[0])).toBeUndefined();

  log = await phone.save((context, { rooms }) => deleteRoom(context, rooms[0]));
  expect(log).toMatchObject({ rooms: [], points: [{ roomId: null }], readings: { length: 1 } });
  expect(correctionsIn(log).at(-1)).toMatch(/^Room deleted: Den in Kitchen, 12 ft 6 in × /);
  await expectAllTaken(phone);
});

test("materials are learnt from any job's points, the latest of each, and a dry standard stays in its job", async () => {
  const phone = await openPhone({ points: 2, days: 0 });
  const add = (fields) =>
    phone.save((context, { chambers }) => addPoint(context, { ...pine, chamberId: chambers[0].id, ...fields }));
  await add({ material: "pine", dryGoal: 20 });
  await add({ material: "" });
  await add({});
  await add({ material: "Typo" });
  const log = await phone.save((context, { points }) => deletePoint(context, points.at(-1)));
  const used = await phone.device.workspace.database.read(readUsedMaterials);

  expect(used).toHaveLength(2);
  expect(offeredMaterials({ points: [] }, used)).toEqual([
    { material: "Drywall", dryGoal: 15, scale: "WME", meter: "", dryStandard: null },
    { material: "Pine", dryGoal: 16, scale: "WME", meter: "Pin 1", dryStandard: null },
  ]);
  expect(offeredMaterials(log, used, "pi")).toMatchObject([{ material: "Pine", dryStandard: 11 }]);
});
