import { assembleJobLog } from "@restoration/core/records/jobLog";
import { addTechnician, removeTechnician } from "@restoration/server/testing/accounts";
import { customerFor } from "@restoration/server/testing/customer";
import { expect, test } from "vitest";
import { dropSyncedData } from "@/services/sync/dropSyncedData";
import { edited, made, site, withCrews } from "./crew";

const newCrew = withCrews();
const day = 86_400_000;
const logOf = (rows, job) => assembleJobLog(Object.values(rows).filter((row) => (row.jobId ?? row.id) === job.id));

test("work under a job that a colleague deleted stays on the phone, through restarts, until it is discarded", async () => {
  const { office, van, job, point, settle } = await newCrew();
  const reading = van.reading(point, 14.5);
  await van.save(edited(reading, { ...reading.fields, tempC: 20 }), edited(job, { notes: "Mould behind the stairs" }));
  await office.save(office.deletion(job));
  await settle(office, van);
  await van.device.restart();
  await settle(van);

  const { rejected } = await van.unsentWork();
  expect(van.state()).toMatchObject({ pendingCount: 0, rejectedCount: 2 });
  expect(rejected).toMatchObject([
    {
      explanation: "The job “Sample Client” was deleted before this work was sent.",
      changes: [
        { title: "New reading: Basement · North wall", content: "Moisture: 14.5 % WME · Temperature: 68 °F" },
        { title: "Edited job: Sample Client", content: "Notes: Mould behind the stairs" },
      ],
    },
  ]);
  await van.device.workspace.sync.retry(rejected[0].sequences);
  await settle(van);
  expect(van.state().rejectedCount).toBe(2);
  await van.device.workspace.sync.discard(rejected[0].sequences);
  expect([van.queued(), van.state().rejectedCount]).toEqual([0, 0]);
});

test("it moves to another job with its times, its corrections, and the chambers and points that it needs", async () => {
  const { office, van, technician, job, chamber, point, wait, settle } = await newCrew();
  const attic = made("chamber", { jobId: job.id, name: "Attic" });
  const rafter = made("readingPoint", { chamberId: attic.id, name: "Rafter", dryGoal: 12 });
  const readings = [van.reading(point, 21), van.reading(rafter, 22)];
  const unit = made("equipment", { chamberId: chamber.id, type: "heater", placedAt: van.nowText() });
  await van.save(attic, rafter, ...readings, unit, edited(readings[1], { value: 23 }), edited(rafter, { dryGoal: 11 }));
  await van.save(edited(job, { cause: "Roof leak" }));
  const other = site("Second Client");
  await office.save(office.deletion(job), ...other.all);
  await settle(office, van);
  await wait(day);

  const [group, ...others] = (await van.unsentWork()).rejected;
  expect([group.canMove, others]).toEqual([true, []]);
  await van.device.workspace.sync.move(group.sequences, { jobId: other.job.id });
  const log = logOf(await settle(van, office), other.job);

  expect(log.chambers.map(({ name }) => name).sort()).toEqual(["Attic", "Basement"]);
  const movedRafter = log.points.find(({ name }) => name === "Rafter");
  expect([log.points.length, movedRafter.dryGoal]).toEqual([2, 11]);
  expect(log.readings.toSorted((a, b) => a.value - b.value)).toMatchObject([
    { value: 21, pointId: other.point.id, takenAt: readings[0].fields.takenAt, takenBy: technician.userId },
    { value: 23, pointId: movedRafter.id },
  ]);
  expect(log.equipment).toMatchObject([{ chamberId: other.chamber.id }]);
  expect((await van.unsentWork()).rejected).toMatchObject([
    { canMove: false, changes: [{ content: "Cause: Roof leak" }] },
  ]);
});

test("a reading moves though its point names a room that was deleted long before", async () => {
  const { office, van, job, chamber, point, settle } = await newCrew();
  const room = made("room", { chamberId: chamber.id, name: "Pantry", areaSqm: 4 });
  await office.save(room, edited(point, { roomId: room.id }));
  await office.save(office.deletion(room));
  await settle(office, van);
  const other = made("job", { clientName: "Second Client", address: "2 Example Street" });
  await van.save(van.reading(point, 21));
  await office.save(office.deletion(job), other);
  await settle(office, van);

  await van.device.workspace.sync.move((await van.unsentWork()).rejected[0].sequences, { jobId: other.id });
  const log = logOf(await settle(van), other);
  expect(log).toMatchObject({ rooms: [], points: [{ roomId: null }], readings: [{ value: 21 }] });
});

test("a reading moves though its point was deleted with a chamber that the phone never held", async () => {
  const { office, van, job, chamber, point, settle } = await newCrew();
  await van.save(van.reading(point, 21));
  const attic = made("chamber", { jobId: job.id, name: "Attic" });
  await office.save(attic, edited(point, { chamberId: attic.id }));
  await office.save(office.deletion(attic));
  await office.sync();
  await van.sync();

  const [{ explanation, sequences }] = (await van.unsentWork()).rejected;
  expect(explanation).toBe("The chamber has been deleted.");
  await van.device.workspace.sync.move(sequences, { jobId: job.id });
  const log = logOf(await settle(van, office), job);
  expect(log).toMatchObject({ points: [{ chamberId: chamber.id }], readings: [{ value: 21 }] });
});

test.each(["chamber", "point"])(
  "readings under a deleted %s move to a chosen chamber of the same job",
  async (deleted) => {
    const crew = await newCrew();
    const { office, van, job, point, settle } = crew;
    const kitchen = made("chamber", { jobId: job.id, name: "Kitchen" });
    await van.save(van.reading(point, 18), van.reading(point, 17));
    await office.save(office.deletion(crew[deleted]), kitchen);
    await settle(office, van);

    const [{ sequences }] = (await van.unsentWork()).rejected;
    await van.device.workspace.sync.move(sequences, { jobId: job.id, chamberId: kitchen.id });
    const log = logOf(await settle(van), job);
    expect(log.points).toMatchObject([{ name: "North wall", dryGoal: 15, chamberId: kitchen.id }]);
    expect([log.readings.length, van.queued()]).toEqual([2, 0]);
  },
);

test("a child that was not yet sent stays with its rejected parent", async () => {
  const { office, van, job, chamber } = await newCrew();
  const sill = made("readingPoint", { chamberId: chamber.id, name: "Sill", dryGoal: 12 });
  await van.save(sill);
  await office.save(office.deletion(job));
  await office.sync();
  van.intercept = async (_, pass) => {
    await van.save(van.reading(sill));
    van.device.online = false;
    return pass();
  };
  // Whether a second request is tried depends on when the next batch was read.
  await Promise.allSettled([van.sync()]);
  expect(await van.unsentWork()).toMatchObject({
    waiting: [],
    rejected: [
      { changes: [{ title: "New reading point: Basement · Sill" }, { title: "New reading: Basement · Sill" }] },
    ],
  });
});

async function unlockedCrew() {
  const crew = await newCrew();
  const { server, owner, office, van, job, point, settle } = crew;
  await office.save(office.reading(point));
  await office.sync();
  await server.call(`POST /jobs/${job.id}/unlock`, { as: owner, body: { source: "free" } });
  await settle(office, van);
  return crew;
}

test("a lock is judged by when the edit was made, and winding the clock back does not open it", async () => {
  const { van, job, point, wait, settle } = await unlockedCrew();
  await wait(27 * day);
  const inTime = van.reading(point);
  await van.save(inTime);
  await wait(2 * day);
  const tooLate = van.reading(point);
  await van.save(tooLate, edited(job, { status: "archived" }));
  await van.sync();
  van.wrongBy = -10 * day;
  await van.save(van.reading(point));

  const rows = await settle(van);
  expect([inTime.id in rows, tooLate.id in rows, rows[job.id].status]).toEqual([true, false, "archived"]);
  expect((await van.unsentWork()).rejected).toMatchObject([{ code: "job_locked", sequences: { length: 2 } }]);
});

test("work refused by a lock is sent by itself once the company subscribes", async () => {
  const { server, owner, van, chamber, wait, settle } = await unlockedCrew();
  await wait(29 * day);
  const sill = made("readingPoint", { chamberId: chamber.id, name: "Sill", dryGoal: 12 });
  const reading = van.reading(sill);
  await van.save(sill, reading, edited(reading, { value: 11 }));
  await van.sync();
  expect(van.state().rejectedCount).toBe(3);

  await customerFor(server, owner).subscribe();
  await van.sync();
  expect(van.queued()).toBe(0);
  expect((await settle(van))[reading.id].value).toBe(11);
});

test("a removed member's phone drops the company's records, and sends its own work if they are invited back", async () => {
  const { server, owner, technician, van, job, chamber, point, settle } = await newCrew();
  const reading = van.reading(point);
  await van.save(reading, edited(job, { cause: "Burst pipe" }));
  await removeTechnician(server, owner, technician);
  await expect(van.sync()).rejects.toMatchObject({ code: "no_company" });
  await dropSyncedData(van.device.workspace.database);
  expect(new Set(Object.keys(van.rows()))).toEqual(new Set([reading.id, point.id, chamber.id]));

  await addTechnician(server, owner, technician.email);
  await van.device.restart();
  expect(await settle(van)).toMatchObject({ [reading.id]: { value: 30 }, [job.id]: { cause: "Burst pipe" } });
});

test("work under a job that was deleted while its author was out of the company can still be moved", async () => {
  const { server, owner, technician, office, van, job, point, settle } = await newCrew();
  await van.save(van.reading(point, 14.5));
  await removeTechnician(server, owner, technician);
  await dropSyncedData(van.device.workspace.database);
  const other = site("Second Client");
  await office.save(office.deletion(job), other.job);
  await office.sync();

  await addTechnician(server, owner, technician.email);
  await van.device.restart();
  await settle(van);
  const [{ sequences }] = (await van.unsentWork()).rejected;
  await van.device.workspace.sync.move(sequences, { jobId: other.job.id });
  const { points, readings } = logOf(await settle(van, office), other.job);
  expect(points).toMatchObject([{ name: point.fields.name, dryGoal: point.fields.dryGoal }]);
  expect(readings).toMatchObject([{ value: 14.5, pointId: points[0].id }]);
});

test("an edit to a visit that was deleted while its author was out of the company is listed", async () => {
  const { server, owner, technician, office, van, job, settle } = await newCrew();
  const visit = made("visit", { jobId: job.id, startedAt: office.nowText() });
  await office.save(visit);
  await settle(office, van);
  await van.save(edited(visit, { note: "Tenant at home" }));
  await removeTechnician(server, owner, technician);
  await dropSyncedData(van.device.workspace.database);
  await office.save(office.deletion(visit));
  await office.sync();

  await addTechnician(server, owner, technician.email);
  await van.device.restart();
  await settle(van);
  expect((await van.unsentWork()).rejected).toMatchObject([
    { changes: [{ title: "Edited visit", content: "Note: Tenant at home" }] },
  ]);
});
