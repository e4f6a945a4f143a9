// Buying, unlocking and restoring from a phone, against the real server.
import { addTechnician } from "@restoration/server/testing/accounts";
import { backUpDatabase } from "@restoration/server/testing/backup";
import { newCustomer } from "@restoration/server/testing/customer";
import { startTestServer } from "@restoration/server/testing/testServer";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { companyWithPhone, eventually, networkFailure, openPhone } from "./ownerPhone";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const connect = "Connect to the internet to verify purchases";

test("the Billing interface gives products, a receipt, and each typed error", async () => {
  const { company, phone, jobId } = await companyWithPhone(server);
  const { billing } = phone.device.workspace.purchases.testStore;
  expect((await billing.getProducts()).value.map(({ id }) => id)).toEqual(["jobUnlock", "monthly"]);
  for (const outcome of ["offline", "cancelled", "refused"]) {
    await company.adjust({ nextOutcome: outcome });
    expect(await billing.buyJobUnlock(jobId)).toMatchObject({ outcome });
  }
  expect(await company.charges()).toEqual([]);

  const { value } = await billing.subscribeMonthly();
  expect((await company.verify(value.receipt)).body.subscriptionActive).toBe(true);
  expect((await billing.restore()).value).toMatchObject([{ purchaseId: value.purchaseId }]);
  phone.device.online = false;
  for (const call of ["getProducts", "subscribeMonthly", "restore"]) {
    expect(await billing[call]()).toEqual({ outcome: "offline" });
  }
});

test("offline, nothing starts and nothing is charged", async () => {
  const { company, phone, jobId } = await companyWithPhone(server);
  const { purchases } = phone.device.workspace;
  phone.device.online = false;
  for (const attempt of [() => phone.buy(jobId), phone.buy, purchases.restore, () => purchases.unlock(jobId, "free")]) {
    await expect(attempt()).rejects.toThrow(connect);
  }
  phone.device.online = true;
  phone.intercept = (route, send) => (route === "POST /purchases/intents" ? networkFailure() : send());
  await expect(phone.buy(jobId)).rejects.toThrow(connect);
  expect([phone.sheetsShown, await company.charges()]).toEqual([0, []]);
});

test.each(["cancelled", "refused"])("a purchase that is %s leaves another phone free to buy", async (nextOutcome) => {
  const { company, phone, jobId } = await companyWithPhone(server);
  await company.adjust({ nextOutcome });
  expect(await phone.buy(jobId).catch(({ message }) => message)).toMatch(/^cancelled$|declined/);
  expect(await (await openPhone(server, company.owner)).buy(jobId)).toBe("unlock");
});

test("a job made offline is sent before its free unlock, and a lost reply spends nothing twice", async () => {
  const { phone } = await companyWithPhone(server);
  const { records, purchases, newId } = phone.device.workspace;
  const jobId = newId();
  phone.device.online = false;
  await records.save([
    { entity: "job", id: jobId, fields: { clientName: "Sample Client", address: "2 Example Street" } },
    { entity: "photo", id: newId(), fields: { jobId, takenAt: new Date().toISOString(), width: 8, height: 6 } },
  ]);
  phone.device.online = true;
  phone.intercept = (route, send) => (route.endsWith("/unlock") ? send().then(networkFailure) : send());
  await expect(purchases.unlock(jobId, "free")).rejects.toThrow(connect);
  await purchases.unlock(jobId, "free");
  expect(await phone.job(jobId)).toMatchObject({ unlockType: "free" });
});

test("a new phone gets job unlocks back from the ledger, and the subscription from the store", async () => {
  const { company, phone, jobId } = await companyWithPhone(server);
  await phone.buy(jobId);
  await phone.buy();
  const replacement = await openPhone(server, company.owner);
  expect(await replacement.device.workspace.purchases.restore()).toMatchObject({
    entitlement: { subscriptionActive: true },
    payments: [{ product: "monthly" }, { jobId }],
    belongsElsewhere: false,
  });
  expect(await replacement.job(jobId)).toMatchObject({ unlockType: "purchase" });
});

test("a shared store account moves nothing to another company, and leaves its receipt unfinished", async () => {
  const first = await newCustomer(server, { notifications: "never" });
  await first.pay();
  const { company: second, phone } = await companyWithPhone(server);
  const { purchases } = phone.device.workspace;
  await purchases.testStore.switchAccount(first.owner.userId);

  expect(await purchases.restore()).toMatchObject({ belongsElsewhere: true, payments: [] });
  expect((await second.entitlement()).subscriptionActive).toBe(false);
  expect(phone.payments().confirming).toBe(false);
  await openPhone(server, first.owner);
  await eventually(async () => expect((await first.entitlement()).subscriptionActive).toBe(true));
});

test("after the server is restored from a backup, the owner's phone presents its receipts again", async () => {
  const { company, phone, jobId: olderJob } = await companyWithPhone(server);
  const restore = await backUpDatabase(server);
  const newerJob = await company.addJob();
  for (const jobId of [olderJob, newerJob, undefined]) await phone.buy(jobId);
  phone.device.kill();
  await restore();
  expect((await company.overview()).payments).toEqual([]);

  await phone.relaunch();
  await eventually(async () => expect((await company.overview()).payments).toHaveLength(3));
  expect(await company.entitlement()).toMatchObject({ subscriptionActive: true, credits: 0 });
  for (const jobId of [olderJob, newerJob]) await phone.untilUnlocked(jobId);
});

test("a technician's phone never calls the store, and learns of the subscription by sync", async () => {
  const { company, jobId } = await companyWithPhone(server);
  const phone = await openPhone(server, await addTechnician(server, company.owner), { idle: true });
  const routes = new Set();
  phone.intercept = (route, send) => routes.add(route) && send();
  await phone.device.workspace.start();
  await company.subscribe();
  phone.device.workspace.wake();
  await phone.sync();
  expect(phone.device.workspace.access.forJob(await phone.job(jobId)).canDownload).toBe(true);
  expect([...routes].filter((route) => /store|purchases/.test(route))).toEqual([]);
});

test("with the test store off, purchases are unavailable and the free unlock works", async () => {
  const production = await startTestServer({ testStore: false });
  onTestFinished(() => production.close());
  const company = await newCustomer(production);
  const jobId = await company.addJob();
  const phone = await openPhone(production, company.owner);
  const { purchases } = phone.device.workspace;

  expect(await purchases.getProducts()).toEqual({ outcome: "refused", reason: "Purchases are unavailable" });
  for (const attempt of [() => phone.buy(jobId), phone.buy, purchases.restore]) {
    await expect(attempt()).rejects.toThrow("Purchases are unavailable");
  }
  await purchases.unlock(jobId, "free");
  expect([phone.sheetsShown, (await phone.job(jobId)).unlockType]).toEqual([0, "free"]);
});
