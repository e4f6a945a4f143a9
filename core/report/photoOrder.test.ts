import { expect, test } from "vitest";
import { january, logOf } from "../testing/sampleLog";
import { sampleRecord } from "../testing/sampleRecords";
import { photoNumbers } from "./photoOrder";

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
