import { entities } from "@restoration/core/records/entities";
import { addTechnician } from "@restoration/server/testing/accounts";
import { backUpDatabase } from "@restoration/server/testing/backup";
import { expect, onTestFinished, test } from "vitest";
import { callOrThrow } from "../../support/seedRecords";
import { edited, made, site, withCrews } from "./crew";

const newCrew = withCrews();

test("server restored, phones never resend: nothing is missing, though the counter has passed their cursors", async () => {
  const { server, owner, office, van, job, chamber, point, phoneOf, settle } = await newCrew();
  const restore = await backUpDatabase(server);
  const other = site("Second Client");
  await van.save(...other.all, van.reading(other.point), edited(job, { status: "drying" }));
  await office.save(office.reading(point), office.deletion(chamber));
  const before = await settle(office, van);

  await restore();
  const fresh = await phoneOf(owner);
  const later = site("Third Client");
  await fresh.save(...later.all, ...Array.from({ length: 30 }, () => fresh.reading(later.point)));
  await fresh.sync();
  let hookCalls = 0;
  office.device.workspace.sync.onServerRestored(async () => hookCalls++);
  const heard = [];
  office.device.workspace.records.subscribe((changed) => heard.push(...changed.filter(({ id }) => id === chamber.id)));

  // The owner's phone alone brings back the technician's records too, under the technician's name.
  expect(await settle(office, fresh)).toMatchObject(before);
  expect(hookCalls).toBe(1);
  expect(heard.filter(({ deletedAt }) => !deletedAt)).toEqual([]);
  await settle(van, office);
});

test("lost edits, edits made on the restored server and unsent edits all merge, field by field", async () => {
  const { server, owner, office, van, job, wait, phoneOf, settle } = await newCrew();
  const restore = await backUpDatabase(server);
  await office.save(edited(job, { cause: "Old", insurer: "Lost", notes: "First draft" }));
  await settle(office, van);
  await office.save(edited(job, { cause: "Newer", notes: "Lost notes" }));
  await office.sync();
  await restore();

  await wait(1_000);
  const fresh = await phoneOf(owner);
  await fresh.sync();
  await fresh.save(edited(job, { insurer: "After the restore", notes: "Notes after the restore" }));
  await fresh.sync();
  await van.save(edited(job, { adjuster: "Unsent" }));

  const rows = await settle(office, van, fresh);
  const merged = { cause: "Newer", insurer: "After the restore", adjuster: "Unsent", notes: "Notes after the restore" };
  expect(rows[job.id]).toMatchObject(merged);
  expect(Object.values(rows).filter(({ mark }) => mark)).toMatchObject([{ text: "Lost notes" }]);
});

test.each([false, true])(
  "text that loses again after a restore is kept once (its note deleted: %s)",
  async (deletes) => {
    const { server, office, van, job, wait, phoneOf, owner, settle } = await newCrew();
    const restore = await backUpDatabase(server);
    await van.save(edited(job, { notes: "Losing notes" }));
    const { intercept } = van;
    van.intercept = (_, pass) => pass().then(() => Promise.reject(new Error("Lost")));
    await expect(van.sync()).rejects.toMatchObject({ code: "offline" });
    van.intercept = intercept;
    const witness = await phoneOf(owner);
    await witness.sync();
    await restore();

    await wait(1_000);
    await office.save(edited(job, { notes: "Winning notes" }));
    const keptIn = (rows) => Object.values(rows).filter(({ mark }) => mark);
    const [kept] = keptIn(await settle(office, van));
    expect(kept.text).toBe("Losing notes");
    if (deletes) await office.save(office.deletion(kept));
    expect(keptIn(await settle(office, witness, van))).toEqual(deletes ? [] : [kept]);
  },
);

test("points moved out of a chamber before its deletion outlive it, when rows go back one at a time", async () => {
  const { server, office, job, chamber, point, settle } = await newCrew();
  const attic = made("chamber", { jobId: job.id, name: "Attic" });
  const points = [point, ...["Sill", "Stud", "Joist"].map((name) => made("readingPoint", { ...point.fields, name }))];
  await office.save(attic, ...points.slice(1), ...points.map((each) => office.reading(each)));
  await office.sync();
  const restore = await backUpDatabase(server);
  await office.save(...points.map((each) => edited(each, { chamberId: attic.id })), office.deletion(chamber));
  const before = await settle(office);
  await restore();

  office.intercept = (request, pass) =>
    JSON.parse(request.body).recovered.length > 1 ? new Response("", { status: 413 }) : pass();
  expect(await settle(office)).toEqual(before);
});

test.each([
  ["with the chamber", () => []],
  ["and then the chamber", (phone, point) => [phone.deletion(point)]],
])("a point moved to another chamber, and deleted %s, stays deleted", async (_name, firstDeletions) => {
  const { server, owner, office, job, point, phoneOf, settle } = await newCrew();
  await office.save(office.reading(point));
  await office.sync();
  const restore = await backUpDatabase(server);
  const attic = made("chamber", { jobId: job.id, name: "Attic" });
  await office.save(attic, edited(point, { chamberId: attic.id }));
  await office.sync();
  await office.save(...firstDeletions(office, point), office.deletion(attic));
  await office.sync();
  const fresh = await phoneOf(owner);
  const before = await settle(office, fresh);
  await restore();

  expect(await settle(fresh)).toEqual(before);
  expect(await settle(office)).toEqual(before);
});

test("text that comes back is kept, if it then loses to an edit made without it", async () => {
  const { server, owner, office, job, wait, phoneOf, settle } = await newCrew();
  const restore = await backUpDatabase(server);
  await office.save(edited(job, { cause: "Burst pipe" }));
  await office.sync();
  await restore();

  await wait(1_000);
  const fresh = await phoneOf(owner);
  await fresh.sync();
  await fresh.save(edited(job, { insurer: "Example Mutual" }));
  await fresh.sync();
  await fresh.save(edited(job, { cause: "Roof leak" }));
  await office.sync();

  const rows = await settle(fresh, office);
  expect(rows[job.id].cause).toBe("Roof leak");
  expect(Object.values(rows).filter(({ mark }) => mark === "replacedNotes")).toMatchObject([
    { text: "Cause: Burst pipe" },
  ]);
});

test("a report that comes back does not share a version with one uploaded since", async () => {
  const { server, owner, office, job, point, settle } = await newCrew();
  await office.save(office.reading(point));
  await office.sync();
  await callOrThrow(server, `POST /jobs/${job.id}/unlock`, { as: owner, body: { source: "free" } });
  const upload = (text) =>
    callOrThrow(server, `POST /jobs/${job.id}/report`, {
      as: owner,
      type: "application/pdf",
      body: Buffer.from(`%PDF-1.7\n${text}\n%%EOF\n`),
    });
  const restore = await backUpDatabase(server);
  await upload("Lost");
  await office.sync();
  await restore();
  await upload("Later");

  const reports = Object.values(await settle(office)).filter(({ entity }) => entity === "report");
  expect(reports.map(({ version }) => version).sort()).toEqual([1, 2]);
});

test("a change acknowledged while the phone was still paging is not lost", async () => {
  const { server, owner, phoneOf, settle } = await newCrew();
  const restore = await backUpDatabase(server);
  const fresh = await phoneOf(owner);
  const { intercept } = fresh;
  const { job } = site("Second Client");
  await fresh.save(job);
  fresh.intercept = (request, pass) => {
    fresh.device.online = false;
    return pass({ ...request, body: JSON.stringify({ ...JSON.parse(request.body), pageSize: 1 }) });
  };
  await expect(fresh.sync()).rejects.toMatchObject({ code: "offline" });
  expect([fresh.queued(), fresh.state().pullComplete]).toEqual([0, false]);

  await restore();
  fresh.device.online = true;
  fresh.intercept = intercept;
  expect(await settle(fresh)).toHaveProperty(job.id);
});

test("recovery survives lost replies, restarts and a second restore", async () => {
  const { server, van, point, settle } = await newCrew();
  const restore = await backUpDatabase(server);
  await van.save(...Array.from({ length: 1_200 }, () => van.reading(point)));
  const before = await settle(van);
  await restore();

  const { intercept } = van;
  for (const lostCall of [1, 2, 3, 2]) {
    let calls = 0;
    van.intercept = (_, pass) =>
      pass().then((reply) => (++calls === lostCall ? Promise.reject(new Error("Lost")) : reply));
    await Promise.allSettled([van.sync()]);
    if (lostCall === 3) await restore();
    await van.device.restart();
  }
  van.intercept = intercept;
  expect(await settle(van)).toEqual(before);
});

test("the free unlock comes back with its dates, and a member who joined after the backup does not", async () => {
  const { server, owner, office, job, point, settle } = await newCrew();
  const restore = await backUpDatabase(server);
  await office.save(office.reading(point));
  await office.sync();
  await server.call(`POST /jobs/${job.id}/unlock`, { as: owner, body: { source: "free" } });
  await addTechnician(server, owner);
  const { unlockedAt, editUntil } = (await settle(office))[job.id];
  await restore();

  const rows = await settle(office);
  expect(rows[job.id]).toMatchObject({ unlockType: "free", unlockedAt, editUntil });
  expect(rows[owner.companyId].freeUnlockUsed).toBe(true);
  expect(Object.values(rows).filter(({ entity, deletedAt }) => entity === "member" && !deletedAt)).toHaveLength(2);
});

test("a row that was altered, or is another company's, is not taken back", async () => {
  const stranger = await newCrew();
  const { server, owner, technician, van, point, settle, onServer } = await newCrew();
  const restore = await backUpDatabase(server);
  const reading = van.reading(point);
  await van.save(reading);
  const row = (await settle(van))[reading.id];
  await restore();
  const before = await onServer();

  const recovered = [
    { ...row, takenBy: owner.userId },
    { ...row, seal: undefined },
    { entity: "job", id: "not an id", seal: 7 },
    await stranger.van.find(stranger.job),
  ];
  expect((await server.call("POST /sync", { as: technician, body: { recovered } })).status).toBe(200);
  expect(await onServer()).toEqual(before);
});

test("rows stored before a field was added read with its default, and all come back after a restore", async () => {
  const { server, office, van, point, settle } = await newCrew();
  const restore = await backUpDatabase(server);
  const readings = [21, 22, 23].map((value) => van.reading(point, value));
  await van.save(...readings);
  await settle(van, office);

  const { defaults } = entities.reading;
  defaults.depthMm = 6;
  onTestFinished(() => void delete defaults.depthMm);
  await van.save(edited(readings[0], { value: 20 }));
  await restore();

  const rows = await settle(van, office);
  expect(readings.map(({ id }) => rows[id].value)).toEqual([20, 22, 23]);
  for (const reading of readings) expect(await office.find(reading)).toMatchObject({ depthMm: 6 });
  expect([van.queued(), office.queued()]).toEqual([0, 0]);
});
