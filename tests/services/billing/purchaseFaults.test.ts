// Ways in which other products have lost or doubled a payment on the phone.
import { startTestServer } from "@restoration/server/testing/testServer";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { systemClock } from "@/services/systemClock";
import { companyWithPhone, eventually, networkFailure, openPhone } from "./ownerPhone";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const newestPurchase = async (company) => ({ purchaseId: (await company.panel()).purchases[0].id });

test("finished before the grant: killed at each step, then relaunched, there is one unlock", async () => {
  const { company, phone } = await companyWithPhone(server);
  const outcomes = new Set();
  let jobs = 0;

  for (let killAt = 1, survived = false; !survived; killAt++) {
    const jobId = await company.addJob();
    jobs++;
    await phone.sync();
    // A step is the moment before a call, the moment after the server has acted on it, or the moment before a commit.
    let steps = 0;
    const inFlight = [];
    const killed = new Promise((resolve) => {
      const step = () => ++steps === killAt && resolve(phone.device.kill());
      phone.device.beforeStatement = (sql) => sql === "commit" && step();
      phone.intercept = (_route, send) => {
        step();
        if (steps >= killAt) return networkFailure();
        inFlight.push(send().finally(step));
        return inFlight.at(-1);
      };
    });
    survived = (await Promise.race([phone.buy(jobId), killed])) === "unlock";
    await Promise.allSettled(inFlight);
    phone.device.beforeStatement = () => {};
    phone.intercept = (_route, send) => send();

    const charged = (await company.charges()).length === jobs;
    outcomes.add(`${charged ? "charged" : "not charged"}, ${(await company.job(jobId)).unlockType}`);
    await phone.relaunch();
    if (!charged) expect(await phone.buy(jobId)).toBe("unlock");
    await phone.untilUnlocked(jobId);
    await eventually(async () => expect((await company.holdings()).unfinished).toEqual([]));
  }

  expect(outcomes).toEqual(new Set(["not charged, none", "charged, none", "charged, purchase"]));
  expect(await company.charges()).toHaveLength(jobs);
  expect(await company.unlockEntries()).toHaveLength(jobs);
  expect((await company.entitlement()).credits).toBe(0);
});

test("an error, but charged: the unlock arrives", async () => {
  const { company, phone, jobId } = await companyWithPhone(server);
  await company.adjust({ nextOutcome: "errorButCharged" });
  expect(await phone.buy(jobId)).toBe("unlock");
  expect(await phone.job(jobId)).toMatchObject({ unlockType: "purchase" });
});

test.each(["a job", "the subscription"])("charged twice after a retry, for %s: there is one charge", async (what) => {
  const stoppedClock = { now: Date.now, schedule: () => () => {} };
  const { company, phone, jobId } = await companyWithPhone(server, { clock: stoppedClock });
  const wanted = what === "a job" ? jobId : undefined;
  phone.intercept = async (route, send) => {
    if (route !== "POST /test-store/purchases") return send();
    await send();
    phone.device.online = false;
    return networkFailure();
  };
  await expect(phone.buy(wanted)).rejects.toThrow("Connect to the internet to verify purchases");
  phone.device.online = true;

  expect(await phone.buy(wanted)).toBe(wanted ? "unlock" : "subscription");
  expect(await company.charges()).toHaveLength(1);
  expect(phone.sheetsShown).toBe(1);
});

test("approved while the app was closed: granted at launch, with no event", async () => {
  const { company, phone, jobId } = await companyWithPhone(server);
  await company.adjust({ nextOutcome: "pending" });
  expect(await phone.buy(jobId)).toBe("pending");
  phone.device.kill();
  await company.act(await newestPurchase(company), "approve");
  expect((await company.job(jobId)).unlockType).toBe("none");
  await phone.relaunch();
  await phone.untilUnlocked(jobId);
});

test("pending taken as paid: it is never granted, and Buy works again", async () => {
  const { company, phone, jobId } = await companyWithPhone(server);
  await company.adjust({ nextOutcome: "pending", notifications: "once" });
  expect(await phone.buy(jobId)).toBe("pending");
  expect(phone.payments()).toEqual({ confirming: false, pending: ["jobUnlock"] });
  await expect(phone.buy(jobId)).rejects.toThrow("waiting for approval");

  await company.act(await newestPurchase(company), "decline");
  expect(await company.rights(jobId)).toBe("edit");
  expect(await phone.buy(jobId)).toBe("unlock");
  expect(await company.charges()).toHaveLength(1);
  expect(phone.payments().pending).toEqual([]);
});

test("two open paywalls, two subscriptions: the second phone is refused before its sheet opens", async () => {
  const { company, phone } = await companyWithPhone(server);
  const tablet = await openPhone(server, company.owner);
  await tablet.device.workspace.purchases.testStore.switchAccount("another account");
  phone.confirms = undefined;
  const first = phone.buy();
  await eventually(() => expect(phone.sheetsShown).toBe(1));

  await expect(tablet.buy()).rejects.toThrow("open on another device");
  phone.device.workspace.purchases.testStore.state.getState().sheet.answer(true);
  expect(await first).toBe("subscription");
  await expect(tablet.buy()).rejects.toThrow("already has a subscription");
  expect([tablet.sheetsShown, (await company.charges()).length]).toEqual([0, 1]);
});

test("a sheet left open until another device has bought the same makes no second charge", async () => {
  let aheadMs = 0;
  const now = () => Date.now() + aheadMs;
  const { company, phone, jobId } = await companyWithPhone(server, { clock: { ...systemClock, now } });
  const tablet = await openPhone(server, company.owner);
  phone.confirms = undefined;
  const first = phone.buy(jobId);
  await eventually(() => expect(phone.sheetsShown).toBe(1));
  aheadMs = 11 * 60_000;
  server.now = now;
  onTestFinished(() => void (server.now = Date.now));

  expect(await tablet.buy(jobId)).toBe("unlock");
  phone.device.workspace.purchases.testStore.state.getState().sheet.answer(true);
  await expect(first).rejects.toThrow("already unlocked");
  expect(await company.charges()).toHaveLength(1);
});

test("a payment that our server cannot confirm stays unfinished, is shown, and is confirmed with no tap", async () => {
  const { company, phone, jobId } = await companyWithPhone(server);
  phone.intercept = (route, send) => (route === "POST /purchases/verify" ? networkFailure() : send());
  expect(await phone.buy(jobId)).toBe("confirming");
  expect(phone.payments().confirming).toBe(true);
  expect((await company.holdings()).unfinished).toHaveLength(1);

  phone.intercept = (_route, send) => send();
  await phone.untilUnlocked(jobId);
  expect(phone.payments().confirming).toBe(false);
});
