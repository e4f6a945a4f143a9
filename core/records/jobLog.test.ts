import { expect, test } from "vitest";
import { sampleRecord, sampleTime } from "../testing/sampleRecords";
import { assembleJobLog } from "./jobLog";

const job = sampleRecord("job");
const chamber = sampleRecord("chamber");
const point = sampleRecord("readingPoint", { chamberId: chamber.id });
const reading = (fields) => sampleRecord("reading", { pointId: point.id, ...fields });

test("readings run by time, then by id", () => {
  const [later, first, second] = [reading({ takenAt: "2027-01-05T09:00:00Z" }), reading(), reading()];
  expect(assembleJobLog([second, later, job, first, chamber, point]).readings).toEqual([first, second, later]);
});

test("a deleted chamber hides what was recorded in it, but its photos stay with the job", () => {
  const inChamber = ["photo", "equipment", "airReading"].map((entity) =>
    sampleRecord(entity, { chamberId: chamber.id }),
  );
  const log = assembleJobLog([job, { ...chamber, deletedAt: sampleTime }, point, reading(), ...inChamber]);
  expect(log).toMatchObject({ chambers: [], points: [], readings: [], equipment: [], airReadings: [] });
  expect(log.photos).toMatchObject([{ chamberId: null }]);
});

test("a deleted job has no log", () => {
  expect(assembleJobLog([{ ...job, deletedAt: sampleTime }, chamber])).toBeUndefined();
});
