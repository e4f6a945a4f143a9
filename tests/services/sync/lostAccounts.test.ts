// Restores that lose an account, a company or a removal.
import { randomUUID } from "node:crypto";
import { authorName } from "@restoration/core/records/labels";
import {
  addTechnician,
  confirmAddress,
  removeTechnician,
  signUpConfirmedOwner,
  signUpUser,
} from "@restoration/server/testing/accounts";
import { backUpDatabase } from "@restoration/server/testing/backup";
import { customerFor } from "@restoration/server/testing/customer";
import { describe, expect, test, vi } from "vitest";
import { pullRecords } from "../../support/seedRecords";
import { edited, site, withCrews } from "./crew";
import { openPhone } from "./hostedPhone";

const newCrew = withCrews();
const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 100 });
const ofKind = (rows, entity) => rows.filter((row) => row.entity === entity);

async function expectWorkIn(server, owner, phone, author) {
  await eventually(() => expect([...phone.stores.keys()].join()).not.toContain(author.userId));
  await phone.catchUp();
  const rows = await pullRecords(server, owner);
  const members = ofKind(rows, "member");
  const readings = ofKind(rows, "reading").map(({ value, takenBy }) => [value, authorName(members, takenBy)]);
  expect(readings.sort()).toEqual([
    [21, author.email],
    [22, author.email],
  ]);
  const downloads = ofKind(rows, "photo").map(({ id }) => server.call(`GET /photos/${id}`, { as: owner }));
  expect((await Promise.all(downloads)).map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect(rows.filter(({ companyId }) => companyId !== owner.companyId)).toEqual([]);
  expect(phone.workspace.sync.state.getState()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  return rows;
}

async function startAgain(server, { email }) {
  const user = await signUpUser(server, email);
  const { body } = await server.call("POST /company", { as: user, body: { name: "Started Again" } });
  return { ...user, companyId: body.id };
}

describe("a technician invited after the backup", () => {
  async function lostTechnician() {
    const crew = await newCrew();
    const restore = await backUpDatabase(crew.server);
    const late = await addTechnician(crew.server, crew.owner);
    const phone = await openPhone(crew.server);
    await phone.signIn(late);
    await phone.work(crew);
    await restore();
    await phone.isSignedOut();
    return { ...crew, late, phone };
  }

  test("is invited again under a new user id, and all of the phone's work arrives under their name", async () => {
    const { server, owner, late, phone } = await lostTechnician();
    const again = await addTechnician(server, owner, late.email);
    expect(again.userId).not.toBe(late.userId);
    await phone.signIn(again);
    await expectWorkIn(server, owner, phone, late);
  });

  test("a failure before the old copy is erased sends nothing twice", async () => {
    const { server, owner, late, phone } = await lostTechnician();
    phone.beforeErase = vi.fn().mockRejectedValueOnce(new Error("Interrupted"));
    await phone.signIn(await addTechnician(server, owner, late.email));
    await eventually(() => expect(phone.errors.splice(0)).toHaveLength(1));
    await phone.catchUp();
    await expectWorkIn(server, owner, phone, late);
  });

  test("sends none of it to another company, to their own, or as a colleague who uses the phone", async () => {
    const { server, owner, technician, late, phone } = await lostTechnician();
    const rival = await signUpConfirmedOwner(server);
    const hired = await addTechnician(server, rival, late.email);
    await phone.signIn(hired);
    await phone.signOut();
    await removeTechnician(server, rival, hired);
    await server.call("POST /company", { as: hired, body: { name: "Their Own" } });
    await phone.signIn(hired);
    await phone.signIn(technician);
    await phone.signOut();
    for (const as of [rival, hired, owner]) expect(ofKind(await pullRecords(server, as), "reading")).toEqual([]);
    expect(phone.stores.size).toBe(4);
  });
});

describe("a company made after the backup", () => {
  async function lostCompany() {
    const { server } = await newCrew();
    const restore = await backUpDatabase(server);
    const owner = await signUpConfirmedOwner(server);
    const technician = await addTechnician(server, owner);
    const [office, van] = [await openPhone(server), await openPhone(server)];
    const here = site();
    await office.signIn(owner);
    await office.workspace.records.save(here.all);
    await office.catchUp();
    await van.signIn(technician);
    return { server, restore, owner, technician, office, van, here };
  }

  test("its work reaches the owner's new company once the address is proved, and not before", async () => {
    const { server, restore, owner, office, here } = await lostCompany();
    await office.work(here);
    await office.workspace.records.save([edited({ entity: "company", id: owner.companyId }, { phone: "555 0100" })]);
    await restore();
    await office.isSignedOut();

    const again = await startAgain(server, owner);
    await office.signIn(again);
    const later = site("Second Client");
    await office.workspace.records.save(later.all);
    await office.catchUp();
    await eventually(() => expect(office.needsProof()).toBe(true));
    expect(ofKind(await pullRecords(server, again), "job")).toHaveLength(1);

    await confirmAddress(server, again);
    await office.catchUp();
    const rows = await expectWorkIn(server, again, office, owner);
    expect(ofKind(rows, "job")).toHaveLength(2);
    expect(ofKind(rows, "company")).toMatchObject([{ name: "Started Again", phone: "555 0100" }]);
    expect(office.needsProof()).toBe(false);
  });

  test("a report that had been uploaded comes with it", async () => {
    const { server, restore, owner, office, here } = await lostCompany();
    await office.work(here);
    await office.catchUp();
    await customerFor(server, owner).unlock(here.job.id);
    const bytes = Buffer.from("%PDF-1.4\n%%EOF\n");
    const report = { id: randomUUID(), jobId: here.job.id, generatedAt: new Date().toISOString() };
    await office.workspace.reportFiles.keep({ ...report, bytes });
    await office.catchUp();
    await restore();
    await office.isSignedOut();

    const again = await confirmAddress(server, await startAgain(server, owner));
    await office.signIn(again);
    await expectWorkIn(server, again, office, owner);
    expect((await server.call(`GET /jobs/${here.job.id}/report`, { as: again })).body).toEqual(bytes);
  });

  test("a technician's phone brings it to that owner alone", async () => {
    const { server, restore, owner, technician, van, here } = await lostCompany();
    await van.work(here);
    const held = await van.workspace.records.ofJob(here.job.id);
    await restore();
    await van.isSignedOut();

    const rival = await signUpConfirmedOwner(server);
    const hired = await addTechnician(server, rival, technician.email);
    await van.signIn(hired);
    await van.signOut();
    await server.call("POST /sync", { as: hired, body: { recovered: held } });
    expect(ofKind(await pullRecords(server, rival), "job")).toEqual([]);
    await removeTechnician(server, rival, hired);

    const again = await startAgain(server, owner);
    await van.signIn(await addTechnician(server, again, technician.email));
    await expectWorkIn(server, again, van, technician);
  });
});

describe("a member removed after the backup", () => {
  const mayRead = async (server, as) => (await server.call("POST /sync", { as, body: {} })).status === 200;

  test("is removed again by any phone that saw it, and so is a withdrawn invitation", async () => {
    const { server, owner, office, van, settle } = await newCrew();
    const leaver = await addTechnician(server, owner);
    const { member } = (await server.call("POST /members", { as: owner, body: { email: "later@example.com" } })).body;
    const restore = await backUpDatabase(server);
    await removeTechnician(server, owner, leaver);
    await removeTechnician(server, owner, { memberId: member.id });
    const before = await settle(van);
    await restore();
    expect(await mayRead(server, leaver)).toBe(true);

    await van.sync();
    expect(await mayRead(server, leaver)).toBe(false);
    expect((await server.call("GET /account", { as: leaver })).body.formerCompanyIds).toEqual([owner.companyId]);
    expect((await server.call(`POST /members/${member.id}/resend`, { as: owner })).status).toBe(404);
    expect(await settle(van, office)).toEqual(before);
  });

  test("keeps their place if they had been invited back, and a forged removal does nothing", async () => {
    const { server, owner, technician, office, settle } = await newCrew();
    const restore = await backUpDatabase(server);
    const row = office.rows()[technician.memberId];
    await removeTechnician(server, owner, technician);
    await addTechnician(server, owner, technician.email);
    await settle(office);
    await restore();

    await settle(office);
    await server.call("POST /sync", { as: owner, body: { recovered: [{ ...row, deletedAt: office.nowText() }] } });
    expect(await mayRead(server, technician)).toBe(true);
  });
});

describe("a member removed before the backup, and invited back after it", () => {
  async function rehired() {
    const crew = await newCrew();
    const { server, owner, technician } = crew;
    await removeTechnician(server, owner, technician);
    const restore = await backUpDatabase(server);
    const again = await addTechnician(server, owner, technician.email);
    const phone = await openPhone(server);
    await phone.signIn(again);
    await phone.work(crew);
    return { ...crew, restore, again, phone };
  }

  test("their phone keeps what the restore lost, and sends it when they are invited once more", async () => {
    const { server, owner, restore, again, phone } = await rehired();
    await restore();
    await phone.learnsOfRemoval();
    await phone.signIn(await addTechnician(server, owner, again.email));
    await phone.catchUp();
    const readings = ofKind(await pullRecords(server, owner), "reading");
    expect(readings.map(({ value }) => value).sort()).toEqual([21, 22]);
  });

  test("with no restore, a second removal drops the company's data", async () => {
    const { server, owner, again, phone } = await rehired();
    await removeTechnician(server, owner, again);
    await phone.learnsOfRemoval();
    const [{ sqlite }] = phone.stores.values();
    expect(sqlite.run("select id from records where entity = 'job'")).toEqual([]);
  });
});

test("a signed-out phone erases a company that was deleted, and keeps one that a restore lost", async () => {
  const { server, owner } = await newCrew();
  const restore = await backUpDatabase(server);
  const lost = await signUpConfirmedOwner(server);
  const phone = await openPhone(server);
  for (const account of [lost, owner]) {
    await phone.signIn(account);
    await phone.signOut();
  }
  await restore();
  await server.call("DELETE /account", { as: owner, body: { password: owner.password } });

  await phone.launch();
  await eventually(() => expect([...phone.stores.keys()]).toEqual([`${lost.userId}-${lost.companyId}`]));
});
