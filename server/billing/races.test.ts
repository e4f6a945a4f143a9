// Races between two servers on one database. The embedded database has one connection, so these need PostgreSQL.
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { buildServer } from "../app";
import { openContext } from "../context";
import { callServer } from "../testing/callServer";
import { codeOf, customerFor, newCustomer } from "../testing/customer";
import { realPostgresUrl } from "../testing/testDatabase";
import { startTestServer } from "../testing/testServer";

describe.skipIf(!realPostgresUrl)("on real PostgreSQL", () => {
  let server, twin, twinUrl;
  beforeAll(async () => {
    server = await startTestServer();
    twin = await buildServer(await openContext(server.settings));
    twinUrl = await twin.listen({ host: "127.0.0.1", port: 0 });
  });
  afterAll(async () => {
    await twin.close();
    await twin.context.close();
    await server.close();
  });

  let company, viaTwin;
  beforeEach(async () => {
    company = await newCustomer(server, { notifications: "never" });
    viaTwin = customerFor({ call: (route, request) => callServer(twinUrl, route, request) }, company.owner);
  });

  const twenty = (work) =>
    Promise.all(Array.from({ length: 20 }, (_, index) => work(index % 2 ? company : viaTwin, index)));
  const tally = (replies) => replies.map(codeOf).sort();
  const oneOk = (refusal) => ["ok", ...Array(19).fill(refusal)].sort();

  test("parallel verifications: 20 at once give one grant", async () => {
    const jobId = await company.addJob();
    const { receipt } = await company.pay(jobId);
    const replies = await twenty((caller) => caller.verify(receipt));
    expect(new Set(replies.map(({ body }) => JSON.stringify([body.unlock, body.credits]))).size).toBe(1);
    expect(replies[0].body).toMatchObject({ unlock: { jobId }, credits: 0 });
    expect(await company.unlockEntries()).toHaveLength(1);
    expect((await company.overview()).payments).toHaveLength(1);
  });

  test("20 free unlocks at once, on 20 jobs, give one", async () => {
    const jobIds = await twenty((caller) => caller.addJob());
    expect(tally(await twenty((caller, index) => caller.unlock(jobIds[index])))).toEqual(oneOk("free_unlock_used"));
    expect((await company.records()).filter(({ unlockType }) => unlockType === "free")).toHaveLength(1);
  });

  test("one credit spent on 20 jobs at once unlocks one", async () => {
    const jobIds = await twenty((caller) => caller.addJob());
    const doomed = await company.addJob();
    const { receipt } = await company.pay(doomed);
    await company.deleteJob(doomed);
    await company.verify(receipt);
    expect(tally(await twenty((caller, index) => caller.unlock(jobIds[index], "credit")))).toEqual(oneOk("no_credit"));
  });

  test("20 paywalls opened at once let one subscribe", async () => {
    const replies = await twenty((caller) => caller.intend(undefined, randomUUID()));
    expect(tally(replies)).toEqual(oneOk("purchase_in_progress"));
  });

  test("a free and a paid unlock racing on one job waste neither", async () => {
    for (let round = 0; round < 12; round++) {
      const racer = await newCustomer(server, { notifications: "never" });
      const jobId = await racer.addJob();
      const { receipt } = await racer.pay(jobId);
      // Verifying has further to go, so it is given a growing head start and both get to win.
      const free = new Promise((resolve) => setTimeout(resolve, round * 3)).then(() => racer.unlock(jobId));
      await Promise.all([free, racer.verify(receipt)]);

      const { unlockType } = await racer.job(jobId);
      const { freeUnlockUsed } = await racer.job(racer.owner.companyId);
      expect([
        { unlockType: "free", freeUnlockUsed: true, credits: 1 },
        { unlockType: "purchase", freeUnlockUsed: false, credits: 0 },
      ]).toContainEqual({ unlockType, freeUnlockUsed, credits: (await racer.entitlement()).credits });
    }
  });

  test("a refund racing replays of its receipt stays a refund", async () => {
    await company.adjust({ notifications: "twice" });
    const jobId = await company.addJob();
    const sale = await company.buy(jobId);
    await twenty((caller, index) => (index === 10 ? caller.act(sale, "refund") : caller.verify(sale.receipt)));
    expect(await company.rights(jobId)).toBe("edit");
    expect(await company.unlockEntries()).toHaveLength(2);
  });
});
