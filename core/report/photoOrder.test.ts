import { expect, test } from "vitest";
import { january, logOf } from "../testing/sampleLog";
import { sampleRecord } from "../testing/sampleRecords";
import { largePhotos, photoGroups, photoNumbers } from "./photoOrder";

const photo = (caption, day, fields) => sampleRecord("photo", { caption, takenAt: january(day), ...fields });
const numbered = (log) =>
  [...photoNumbers(log)].map(([id, n]) => `${n} ${log.photos.find((p) => p.id === id).caption}`);

test("photos are numbered by place, then stage, then time, without those left out", () => {
  const [basement, hall] = [sampleRecord("chamber"), sampleRecord("chamber", { name: "Hall" })];
  const point = sampleRecord("readingPoint", { chamberId: hall.id });
  const log = logOf([
    basement,
    hall,
    point,
    photo("unfiled", 1),
    photo("at the point", 2, { pointId: point.id, chamberId: basement.id }),
    photo("no stage", 3, { chamberId: basement.id }),
    photo("finished", 4, { chamberId: basement.id, stage: "finished" }),
    photo("left out", 5, { chamberId: basement.id, stage: "arrival", inReport: false }),
    photo("later cause", 7, { chamberId: basement.id, stage: "cause" }),
    photo("cause", 6, { chamberId: basement.id, stage: "cause" }),
  ]);
  expect(numbered(log)).toEqual([
    "1 cause",
    "2 later cause",
    "3 finished",
    "4 no stage",
    "5 at the point",
    "6 unfiled",
  ]);
});

test("rooms come before the rest of their chamber, and a room's map is printed large instead of numbered", () => {
  const chamber = sampleRecord("chamber");
  const inChamber = { chamberId: chamber.id };
  const plan = photo("plan", 1, { ...inChamber, inReport: false });
  const sketch = photo("sketch", 1, inChamber);
  const laundry = sampleRecord("room", { ...inChamber, name: "Laundry", mapPhotoId: plan.id });
  const den = sampleRecord("room", { ...inChamber, name: "Den", mapPhotoId: sketch.id });
  const point = sampleRecord("readingPoint", { ...inChamber, roomId: laundry.id });
  const log = logOf([
    ...[chamber, laundry, den, point, plan, sketch],
    photo("stairs", 2, inChamber),
    photo("den", 3, { ...inChamber, roomId: den.id }),
    photo("moved with its point", 4, { ...inChamber, roomId: den.id, pointId: point.id }),
  ]);
  expect(numbered(log)).toEqual(["1 moved with its point", "2 den", "3 stairs"]);
  expect(photoGroups(log).map(({ name }) => name)).toEqual(["Basement · Laundry", "Basement · Den", "Basement"]);
  expect(largePhotos(log)).toEqual([plan, sketch]);
});
