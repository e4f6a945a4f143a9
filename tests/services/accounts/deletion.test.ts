import { existsSync } from "node:fs";
import { authorName } from "@restoration/core/records/labels";
import { outcomeOf, shareAccountServer } from "@restoration/server/accounts/testing/accountServer";
import { storedPath } from "@restoration/server/media/mediaFolder";
import {
  addTechnician,
  removeTechnician,
  sampleEmail,
  signUpOwner,
  signUpUser,
} from "@restoration/server/testing/accounts";
import { copyTables } from "@restoration/server/testing/backup";
import { expect, test } from "vitest";
import { createSampleCompany } from "../../permissions/sampleCompany";
import { seedJob } from "../../support/sampleJob";
import { pullRecords } from "../../support/seedRecords";

const shared = shareAccountServer();
const deleteAccount = (user, password = user.password) =>
  shared.call("DELETE /account", { as: user, body: { password } });
const tablesHolding = async (text) =>
  (await copyTables(shared.server)).filter(({ json }) => json.includes(text)).map(({ name }) => name);

test("an owner's deletion takes the company, its records and its files, and nobody else's", async () => {
  const { owner, callers, things } = await createSampleCompany(shared.server);
  const { photoIds } = await seedJob(shared.server, callers.outsider, { photos: 1 });
  const folder = storedPath(shared.server.context, owner.companyId);
  expect(existsSync(folder)).toBe(true);

  expect(outcomeOf(await deleteAccount(owner))).toBe("ok");
  expect([await shared.account(owner), await shared.refresh(owner)].map(outcomeOf)).toEqual([
    "unauthorized",
    "unauthorized",
  ]);
  await expect.poll(() => existsSync(folder), { timeout: 60_000 }).toBe(false);
  for (const trace of [owner.email, owner.userId, things.jobId, things.invited.email])
    expect(await tablesHolding(trace)).toEqual([]);

  expect((await shared.account(callers.technician)).body).toMatchObject({
    membership: null,
    formerCompanyIds: [owner.companyId],
  });
  expect(outcomeOf(await shared.call(`GET /photos/${photoIds[0]}`, { as: callers.outsider }))).toBe("ok");
  expect((await signUpUser(shared.server, owner.email)).userId).not.toBe(owner.userId);
});

test("a technician's records stay, and their address goes from every company that they have been in", async () => {
  const [earlier, owner] = [await signUpOwner(shared.server), await signUpOwner(shared.server)];
  const first = await addTechnician(shared.server, earlier);
  await removeTechnician(shared.server, earlier, first);
  const technician = await addTechnician(shared.server, owner, first.email);
  const { jobId } = await seedJob(shared.server, technician);

  expect(outcomeOf(await deleteAccount(technician))).toBe("ok");
  expect(await tablesHolding(technician.email)).toEqual([]);
  const job = (await pullRecords(shared.server, owner)).find(({ id }) => id === jobId);
  expect(job).toMatchObject({ createdBy: technician.userId, deletedAt: null });
  expect(authorName(await shared.members(owner), job.createdBy)).toBe("Former member");
});

test("guessing the password here counts against the sign-in limit", async () => {
  const user = await signUpUser(shared.server);
  for (let guess = 0; guess < 10; guess++) expect(outcomeOf(await deleteAccount(user, ""))).toBe("wrong_password");
  expect([await deleteAccount(user), await shared.account(user)].map(outcomeOf)).toEqual(["rate_limited", "ok"]);
});

test("an account with no password and no company can be deleted too", async () => {
  const { body } = await shared.redeemLink(await shared.askForMail(sampleEmail()));
  expect(outcomeOf(await deleteAccount(body, ""))).toBe("ok");
  expect(await tablesHolding(body.account.email)).toEqual([]);
});
