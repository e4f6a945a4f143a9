import { randomUUID } from "node:crypto";
import { syncEndpoint } from "@restoration/core/protocol/sync";
import { entities } from "@restoration/core/records/entities";
import { afterAll, beforeAll, expect, test } from "vitest";
import { addTechnician, signUpOwner } from "../testing/accounts";
import { startTestServer } from "../testing/testServer";
import { change, edit, iso, minuteMs, siteChanges, sync } from "./testing/syncCalls";

let server, owner, technician;
beforeAll(async () => {
  server = await startTestServer();
  owner = await signUpOwner(server, { moistureScale: "REF" });
  technician = await addTechnician(server, owner);
});
afterAll(() => server.close());

const ago = (minutes) => ({ updatedAt: iso(Date.now() - minutes * minuteMs) });

async function newSite() {
  const site = siteChanges(ago(60));
  const { cursor } = await sync(server, owner, site.all);
  return { ...site, cursor };
}

test("a first change makes a whole record, with defaults, its job, its author and its GPP", async () => {
  const site = siteChanges();
  const reading = site.reading({ tempC: 20, rhPct: 50 });
  const reply = await sync(server, technician, [...site.all, reading]);

  expect(reply.outcomes).toEqual(["applied", "applied", "applied", "applied"]);
  expect(syncEndpoint.reply.safeParse(reply).error).toBeUndefined();
  for (const row of reply.rows) expect(entities[row.entity].record.safeParse(row).error).toBeUndefined();
  expect(reply.row(site.job)).toMatchObject({ status: "open", unlockType: "none", createdBy: technician.userId });
  expect(reply.row(site.point)).toMatchObject({ jobId: site.job.id, scale: "REF" });
  expect(reply.row(reading)).toMatchObject({ jobId: site.job.id, takenBy: technician.userId });
  expect(reply.row(reading).gpp).toBeCloseTo(50.8, 1);
});

test("a retry gives the first verdict and changes nothing", async () => {
  const { job } = await newSite();
  const changes = [edit(job, { status: "drying" }, ago(10)), edit(job, { status: "archived" }, ago(20))];
  expect((await sync(server, owner, changes)).outcomes).toEqual(["applied", "superseded"]);
  const later = await sync(server, owner, [edit(job, { status: "completed" })]);

  const again = [job, ...changes].map((each) => ({ ...each, updatedAt: iso(Date.now()) }));
  const retry = await sync(server, owner, again, { cursor: later.cursor });
  expect(retry.outcomes).toEqual(["applied", "applied", "superseded"]);
  expect(retry.cursor).toBe(later.cursor);
  expect(retry.rows).toEqual([later.row(job)]);
});

test("the later edit wins field by field, in either order of arrival", async () => {
  for (const reversed of [false, true]) {
    const { job } = await newSite();
    const changes = [
      edit(job, { status: "drying", insurer: "Sample Mutual" }, ago(20)),
      edit(job, { status: "completed", cause: "Burst pipe" }, ago(10)),
    ];
    for (const each of reversed ? changes.reverse() : changes) await sync(server, owner, [each]);
    const expected = { status: "completed", insurer: "Sample Mutual", cause: "Burst pipe" };
    expect((await sync(server, owner)).row(job)).toMatchObject(expected);
  }
});

test("a deleted row never comes back, and nothing is added under it", async () => {
  const site = await newSite();
  const { cursor } = await sync(server, owner, [edit(site.job, { cause: "Storm" })]);
  const deletion = await sync(server, owner, [edit(site.job, { deletedAt: iso(Date.now()) }, ago(30))], { cursor });
  const reply = await sync(server, technician, [
    edit(site.job, { deletedAt: null, clientName: "Back again" }),
    { ...site.job, changeId: randomUUID(), ...ago(0) },
    site.reading(),
    edit(site.job, { deletedAt: iso(Date.now()) }),
  ]);

  expect(deletion.outcomes).toEqual(["applied"]);
  expect(reply.outcomes).toEqual(["rejected", "rejected", "rejected", "superseded"]);
  expect(reply.results[2]).toMatchObject({ code: "deleted", causeId: site.job.id, reason: "The job has been deleted" });
  expect(reply.row(site.job)).toEqual(deletion.row(site.job));
});

test("a deleted chamber refuses readings, and its photos stay with the job", async () => {
  const { job, chamber, reading } = await newSite();
  const inChamber = { jobId: job.id, chamberId: chamber.id, takenAt: iso(Date.now()) };
  const { results } = await sync(server, owner, [
    edit(chamber, { deletedAt: iso(Date.now()) }),
    reading(),
    change("airReading", { ...inChamber, tempC: 20, rhPct: 50 }),
    change("photo", { ...inChamber, width: 8, height: 6 }),
  ]);
  expect(results.map(({ outcome, causeId }) => causeId ?? outcome)).toEqual([
    "applied",
    chamber.id,
    chamber.id,
    "applied",
  ]);
});

test("a change cannot write an author or a field that the server owns", async () => {
  const site = siteChanges();
  const forged = { createdBy: owner.userId, takenBy: owner.userId, companyId: randomUUID(), stamps: { notes: {} } };
  const job = { ...site.job, fields: { ...site.job.fields, ...forged, unlockType: "purchase", editUntil: iso(4e12) } };
  const reading = site.reading({ ...forged, gpp: 1, jobId: randomUUID() });
  const photoFields = { jobId: job.id, takenAt: iso(Date.now()), width: 8, height: 6 };
  const photo = change("photo", { ...photoFields, remoteKey: "other", localUri: "file:///a", uploadState: "done" });
  const reply = await sync(server, technician, [job, site.chamber, site.point, reading, photo]);

  const own = { companyId: owner.companyId, createdBy: technician.userId, unlockType: "none", editUntil: null };
  expect(reply.row(job)).toMatchObject(own);
  expect(reply.row(job).stamps).toBeUndefined();
  expect(reply.row(reading)).toMatchObject({ takenBy: technician.userId, gpp: null, jobId: job.id });
  expect(reply.row(photo).remoteKey).toBeNull();
  expect(Object.keys(reply.row(photo))).not.toEqual(expect.arrayContaining(["localUri"]));

  const member = reply.rows.find((row) => row.entity === "member" && row.userId === technician.userId);
  const attempts = [
    edit(member, { role: "owner" }),
    edit(job, { unlockType: "free" }),
    change("report", { version: 9 }),
  ];
  expect((await sync(server, technician, attempts)).outcomes).toEqual(["rejected", "rejected", "rejected"]);
});

test("only the owner edits the company, and nobody deletes or makes one this way", async () => {
  const company = { entity: "company", id: owner.companyId };
  const refused = await sync(server, technician, [edit(company, { lengthUnit: "ft" })]);
  expect(refused.results[0]).toMatchObject({ outcome: "rejected", code: "owner_only" });

  const reply = await sync(server, owner, [
    edit(company, { lengthUnit: "ft", freeUnlockUsed: true }),
    edit(company, { deletedAt: iso(Date.now()) }),
    change("company", { name: "Second Sample" }),
  ]);
  expect(reply.outcomes).toEqual(["applied", "rejected", "rejected"]);
  expect(reply.row(company)).toMatchObject({ lengthUnit: "ft", freeUnlockUsed: false, deletedAt: null });
});

test("a record stays in its job, and a photo keeps its picture", async () => {
  const [here, there] = [await newSite(), await newSite()];
  const reading = here.reading();
  const picture = { jobId: here.job.id, takenAt: iso(Date.now()), width: 8, height: 6, sha256: "a".repeat(64) };
  const photo = change("photo", picture);
  await sync(server, owner, [reading, photo]);

  const { outcomes } = await sync(server, owner, [
    edit(reading, { pointId: there.point.id }),
    edit(here.chamber, { jobId: there.job.id }),
    edit(photo, { jobId: there.job.id }),
    edit(photo, { chamberId: there.chamber.id }),
    edit(photo, { sha256: "b".repeat(64) }),
    change("airReading", { ...picture, chamberId: there.chamber.id, tempC: 20, rhPct: 50 }),
  ]);
  expect(outcomes).toEqual(Array(6).fill("rejected"));
});

test("children may come before their parents, in one request or a later one", async () => {
  const site = siteChanges();
  const reading = site.reading();
  const early = await sync(server, owner, [reading]);
  expect(early.results[0]).toMatchObject({ outcome: "rejected", code: "not_found", causeId: site.point.id });

  const reply = await sync(server, owner, [edit(reading, { value: 12 }), reading, site.point, site.chamber, site.job]);
  expect(reply.outcomes).toEqual(Array(5).fill("applied"));
  expect(reply.row(reading).value).toBe(12);
});

test("another company's record answers as a missing one does, and is left alone", async () => {
  const site = await newSite();
  const stranger = await signUpOwner(server);
  const reply = await sync(server, stranger, [
    site.reading(),
    siteChanges().reading(),
    edit(site.job, { cause: "Mine" }),
  ]);

  expect(reply.outcomes).toEqual(["rejected", "rejected", "rejected"]);
  expect(reply.results[0].reason).toBe(reply.results[1].reason);
  expect(reply.rows.map((row) => row.entity).sort()).toEqual(["company", "member"]);
  expect((await sync(server, owner, [], { cursor: site.cursor })).rows).toEqual([]);
});

const replacedNotes = ({ rows }, job) =>
  rows.filter((row) => row.jobId === job.id && row.mark === "replacedNotes").map(({ text, userId }) => [text, userId]);

test("notes that collide keep the losing text in Activity, in either order of arrival", async () => {
  for (const reversed of [false, true]) {
    const { job, cursor } = await newSite();
    const calls = [
      [technician, edit(job, { notes: "Wet subfloor" }, ago(20))],
      [owner, edit(job, { notes: "Call the adjuster" }, ago(10))],
    ];
    for (const [as, each] of reversed ? calls.reverse() : calls) await sync(server, as, [each, each], { cursor });

    const reply = await sync(server, owner);
    expect(reply.row(job).notes).toBe("Call the adjuster");
    expect(replacedNotes(reply, job)).toEqual([["Wet subfloor", technician.userId]]);
  }
});

test("notes edited one after another leave nothing in Activity", async () => {
  const { job } = await newSite();
  const { cursor } = await sync(server, owner, [
    edit(job, { notes: "One" }, ago(3)),
    edit(job, { notes: "Two" }, ago(2)),
  ]);
  await sync(server, technician, [edit(job, { notes: "Three" })], { cursor });
  expect(replacedNotes(await sync(server, owner), job)).toEqual([]);
});
