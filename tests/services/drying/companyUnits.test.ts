import { randomUUID } from "node:crypto";
import { asRemembered, inService, likelyUnit, runningElsewhere } from "@restoration/core/drying/companyUnits";
import { explaining, findGaps } from "@restoration/core/drying/gaps";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { expect, test } from "vitest";
import { retireUnit } from "@/services/drying/equipmentEdits";
import { clashOf, describeClash, placeKnownUnits } from "@/services/drying/placeKnownUnits";
import { readCompanyUnits, readDoubleBookings } from "@/services/drying/readCompanyUnits";
import { byStatus, listJobs } from "@/services/jobs/jobList";
import { upgradeJobList } from "@/services/jobs/upgradeJobList";
import { edited, made, site, withCrews } from "../sync/crew";

const newCrew = withCrews();
const day = (number) => new Date(Date.UTC(2026, 0, number, 12)).toISOString();
const blank = { type: "dehumidifier", model: "", kind: null, capacity: null };

async function twoJobs() {
  const crew = await newCrew();
  const { van } = crew;
  const other = site("Other Client");
  await van.save(...other.all);
  const read = (work) => van.device.workspace.database.read(work);
  return {
    ...{ ...crew, other, read },
    record: ({ chamber }, label, placed, fields) =>
      made("equipment", { chamberId: chamber.id, type: "dehumidifier", label, placedAt: day(placed), ...fields }),
    whereabouts: async () =>
      (await read(readCompanyUnits)).map(({ label, running, last }) =>
        running.length > 0
          ? `${label} on ${running.map(({ log }) => log.job.clientName).join(" and ")}`
          : `${label} free since ${last.removedAt.slice(8, 10)}`,
      ),
    /** Places a typed identifier on the first job, and gives what was asked. */
    async place(label, placed, { canEdit = true, chamberId = crew.chamber.id } = {}) {
      const known = await read(readCompanyUnits);
      const units = [asRemembered({ ...blank, label }, known)];
      const arrivals = { chamberId, placedAt: day(placed), removedAt: null, units };
      const clashes = runningElsewhere(units, known, null).map((at) =>
        clashOf(at, arrivals, crew.job.id, () => canEdit),
      );
      const log = assembleJobLog(await van.device.workspace.records.ofJob(crew.job.id));
      await van.save(...placeKnownUnits({ log, now: Date.now(), newId: randomUUID }, arrivals, clashes));
      return clashes.map((clash) => describeClash(clash, crew.job.id)).join();
    },
  };
}

test("units are learnt from identifiers however they were typed, and keep their model and size", async () => {
  const crew = await twoJobs();
  const { van, office, other, record, whereabouts, place, read } = crew;
  const size = { model: "Sample 7000", kind: "lgr", capacity: 33 };
  await van.save(
    record(other, "DH 1", 1, { removedAt: day(2) }),
    record(other, "dh-1", 3, { removedAt: day(4), ...size }),
    record(other, "DH-10", 3),
    record(other, "DH-2", 3, { removedAt: day(5) }),
    record(other, "", 3),
  );
  expect(await whereabouts()).toEqual(["dh-1 free since 04", "DH-2 free since 05", "DH-10 on Other Client"]);
  expect(await place(" DH1 ", 6)).toBe("");
  expect((await read(readCompanyUnits))[0]).toMatchObject({ label: "dh-1", ...size, running: { length: 1 } });

  await crew.settle(van, office);
  expect(await office.device.workspace.database.read(readCompanyUnits)).toHaveLength(3);
});

test("an identifier with letters is recognised under the wrong type, and a bare number is not", async () => {
  const { van, other, record, read } = await twoJobs();
  await van.save(...["DH-1", "7", "A1"].map((label) => record(other, label, 1)));
  await van.save(record(other, "A1", 1, { type: "air_mover" }));
  const known = await read(readCompanyUnits);
  const typeOf = (label) => likelyUnit({ type: "air_mover", label }, known)?.type;
  expect(["dh 01", "7", "a-1", ""].map(typeOf)).toEqual(["dehumidifier", undefined, "air_mover", undefined]);
});

test("placements that an earlier release stored are indexed on opening", async () => {
  const { van, other, record, whereabouts } = await twoJobs();
  await van.save(record(other, "DH-1", 1));
  van.device.sqliteFile.run("update records set unit_key = null, unit_order = null");
  van.device.sqliteFile.run("delete from device_values where name = 'jobListVersion'");
  await upgradeJobList(van.device.workspace.database);
  expect(await whereabouts()).toEqual(["DH-1 on Other Client"]);
});

test("a unit that is running on another job is ended there, even if that job was completed", async () => {
  const { van, other, record, whereabouts, place, settle } = await twoJobs();
  const there = record(other, "DH-1", 1);
  await van.save(there, edited(other.job, { status: "completed" }));
  expect(await place("dh1", 3)).toMatch(
    /^Dehumidifier DH-1 has been running on the job for Other Client \(Basement\) since Jan 1/,
  );
  expect(await whereabouts()).toEqual(["DH-1 on Sample Client"]);
  expect((await settle(van))[there.id].removedAt).toBe(day(3));
});

test.each([
  ["is locked", 1, false, "That job is locked"],
  ["took it later", 5, true, "That is after this placement"],
])("it is not ended on a job that %s", async (_name, since, canEdit, words) => {
  const { van, other, record, whereabouts, place } = await twoJobs();
  await van.save(record(other, "DH-1", since));
  expect(await place("DH-1", 3, { canEdit })).toContain(words);
  expect((await whereabouts())[0]).toMatch(/on \w+ Client and \w+ Client/);
});

test("a unit that is running on this job is moved, and never listed twice", async () => {
  const { van, job, place, read } = await twoJobs();
  const hallway = made("chamber", { jobId: job.id, name: "Hallway" });
  await van.save(hallway);
  await place("DH-1", 1);
  await place("DH-1", 2);
  await place("DH-1", 3, { chamberId: hallway.id });
  const [{ running }] = await read(readCompanyUnits);
  expect(running).toMatchObject([
    { placement: { chamberId: hallway.id, movedIn: true }, log: { equipment: { length: 2 } } },
  ]);
});

test.each([
  ["both running", [1, null], [3, null], true],
  ["one stay inside the other", [1, 9], [3, 4], true],
  ["overlapping, and long over", [1, 4], [3, 6], true],
  ["handed over in one minute", [1, 3], [3, null], false],
  ["one after the other", [1, 2], [3, 4], false],
])("a unit on two jobs, %s, is raised in each job's check only if they overlap", async (_, here, there, isRaised) => {
  const crew = await twoJobs();
  const { van, other, record, read } = crew;
  const stay = (on, label, [from, until]) => record(on, label, from, { removedAt: until && day(until) });
  await van.save(stay(crew, "DH-1", here), stay(other, "dh 01", there), stay(crew, "", here), stay(other, "", here));

  for (const [{ job }, otherClient] of [
    [crew, "Other Client"],
    [other, "Sample Client"],
  ]) {
    const log = assembleJobLog(await van.device.workspace.records.ofJob(job.id));
    const gaps = findGaps(log, {}, Date.parse(day(10)), await read((db) => readDoubleBookings(db, job.id)));
    const raised = gaps.filter(({ kind }) => kind === "onTwoJobs");
    const facts = [{ label: expect.stringContaining("from Jan 3"), aside: expect.stringContaining(otherClient) }];
    expect(raised).toMatchObject(isRaised ? [{ facts }] : []);
    expect(JSON.stringify(raised.map(explaining))).not.toContain(otherClient);
  }
});

test("a unit that was never taken out is checked against the next few jobs, not all history", async () => {
  const crew = await twoJobs();
  const { van, job, record, read } = crew;
  const later = Array.from({ length: 12 }, (_, index) => site(`Client ${index + 2}`));
  await van.save(record(crew, "DH-1", 1), ...later.flatMap((on, index) => [...on.all, record(on, "DH-1", index + 2)]));
  const bookings = await read((db) => readDoubleBookings(db, job.id));
  expect(bookings.map(({ otherJob }) => otherJob.clientName).sort()).toEqual([2, 3, 4, 5, 6].map((n) => `Client ${n}`));
});

test("a deleted job or chamber holds no unit", async () => {
  const crew = await twoJobs();
  const { van, other, record, whereabouts } = crew;
  await van.save(record(crew, "DH-1", 1, { removedAt: day(2) }), record(other, "DH-1", 3), van.deletion(other.job));
  expect(await whereabouts()).toEqual(["DH-1 free since 02"]);
  await van.save(van.deletion(crew.chamber));
  expect(await whereabouts()).toEqual([]);
});

test("a retired unit leaves every phone's list until it is placed again", async () => {
  const { van, office, other, record, place, settle } = await twoJobs();
  const listed = async ({ device: { workspace } }) => {
    const retired = (await workspace.records.ofCompany()).filter(({ entity }) => entity === "retiredUnit");
    return inService(await workspace.database.read(readCompanyUnits), retired).map(({ label }) => label);
  };
  await van.save(record(other, "DH-1", 1, { removedAt: day(2) }), record(other, "DH-2", 1, { removedAt: day(2) }));
  await office.save(...retireUnit({ newId: randomUUID, now: Date.parse(day(3)) }, { ...blank, label: "dh 1" }));
  await settle(office, van);
  expect(await listed(van)).toEqual(["DH-2"]);

  await van.save(record(other, "DH-1", 4, { removedAt: day(5) }));
  expect(await listed(van)).toEqual(["DH-1", "DH-2"]);
  await office.save(...retireUnit({ newId: randomUUID, now: Date.parse(day(8)) }, { ...blank, label: "DH-2" }));
  await place("DH-2", 7);
  await settle(office, van);
  expect(await listed(office)).toEqual(["DH-1", "DH-2"]);
});

test("the jobs search finds the job that a unit is on, or last left", async () => {
  const crew = await twoJobs();
  const { van, other, record, read } = crew;
  await van.save(record(crew, "DH-1", 1, { removedAt: day(2) }), record(other, "DH-1", 3));
  await van.save(record(crew, "DH-12", 1, { removedAt: day(2) }));
  const found = async (search) =>
    (
      await read((db) =>
        listJobs(
          db,
          search,
          byStatus(() => 9),
        ),
      )
    ).jobs.open.map((job) => job.clientName);
  expect(await Promise.all(["dh 1", "DH12", "DH-3", "client"].map(found))).toEqual([
    ["Other Client"],
    ["Sample Client"],
    [],
    ["Other Client", "Sample Client"],
  ]);
});
