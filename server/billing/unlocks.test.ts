// The free unlock, credits, and the checks made before a purchase.
import { randomUUID } from "node:crypto";
import { hourMs } from "@restoration/core/drying/calendar";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { addTechnician } from "../testing/accounts";
import { codeOf, customerFor, newCustomer } from "../testing/customer";
import { startTestServer } from "../testing/testServer";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

let company, jobId;
beforeEach(async () => {
  company = await newCustomer(server, { notifications: "never" });
  jobId = await company.addJob();
});

async function earnCredit() {
  const doomed = await company.addJob();
  const sale = await company.pay(doomed);
  await company.deleteJob(doomed);
  return { ...sale, ...(await company.verify(sale.receipt)).body };
}

describe("the free unlock", () => {
  test("gives 672 hours, is marked on the company, and leaves an Activity entry", async () => {
    const { unlock } = (await company.unlock(jobId)).body;
    expect(Date.parse(unlock.editUntil) - Date.parse(unlock.unlockedAt)).toBe(672 * hourMs);
    expect(await company.job(jobId)).toMatchObject({ unlockType: "free", editUntil: unlock.editUntil });
    expect(await company.job(company.owner.companyId)).toMatchObject({ freeUnlockUsed: true });
    expect(await company.unlockEntries()).toMatchObject([{ jobId, userId: company.owner.userId }]);
  });

  test("is given once, even after its job is deleted", async () => {
    await company.unlock(jobId);
    await company.deleteJob(jobId);
    expect(await company.unlock(await company.addJob())).toMatchObject({
      status: 409,
      body: { code: "free_unlock_used" },
    });
  });

  test("is not spent on a job that is empty, emptied, deleted, unlocked, unknown or another company's", async () => {
    const emptied = await company.addJob({ empty: true });
    const chamber = company.change("chamber", { jobId: emptied, name: "Basement" });
    const point = company.change("readingPoint", { chamberId: chamber.id, name: "Wall", material: "Wood", dryGoal: 9 });
    const reading = company.change("reading", { pointId: point.id, value: 30, takenAt: chamber.updatedAt });
    await company.send(chamber, point, reading);
    expect(codeOf(await company.intend(emptied))).toBe("ok");
    await company.send(company.change("chamber", { deletedAt: chamber.updatedAt }, chamber.id));

    const [empty, deleted, bought] = [await company.addJob({ empty: true }), await company.addJob(), jobId];
    await company.deleteJob(deleted);
    await company.buy(bought);
    const foreign = await (await newCustomer(server)).addJob();

    const codes = [];
    for (const id of [empty, emptied, deleted, bought, randomUUID(), foreign]) {
      codes.push(codeOf(await company.unlock(id)));
    }
    expect(codes).toEqual(["not_eligible", "not_eligible", "deleted", "already_unlocked", "not_found", "not_found"]);
    expect(codeOf(await company.unlock(await company.addJob()))).toBe("ok");
  });

  test("is left unspent while subscribed", async () => {
    const subscription = await company.subscribe();
    expect(codeOf(await company.unlock(jobId))).toBe("already_subscribed");
    await company.act(subscription, "expire");
    expect(codeOf(await company.unlock(jobId))).toBe("ok");
  });
});

describe("credits", () => {
  test("money for a job deleted meanwhile becomes a credit that does not expire", async () => {
    expect(await earnCredit()).toMatchObject({ grant: "credit", unlock: null, credits: 1 });
    await company.advanceDays(366);
    expect((await company.unlock(jobId, "credit")).body).toMatchObject({
      unlock: { jobId, unlockType: "purchase" },
      entitlement: { credits: 0 },
    });
    expect(codeOf(await company.unlock(await company.addJob(), "credit"))).toBe("no_credit");
  });

  test("money for a job unlocked meanwhile becomes a credit, which is offered before the next purchase", async () => {
    const { receipt } = await company.pay(jobId);
    await company.unlock(jobId);
    expect((await company.verify(receipt)).body).toMatchObject({ grant: "credit", credits: 1 });
    expect(codeOf(await company.intend(await company.addJob()))).toBe("credit_available");
  });

  test("a refund takes back a credit, or the unlock that it was spent on, and leaves the data", async () => {
    await company.adjust({ notifications: "once" });
    const [first, second] = [await company.addJob(), await company.addJob()];
    const tokens = [await company.intend(first), await company.intend(second)].map(({ body }) => body.accountToken);
    for (const id of [first, second]) await company.deleteJob(id);
    const sales = [await company.checkout("jobUnlock", tokens[0]), await company.checkout("jobUnlock", tokens[1])];
    await company.unlock(jobId, "credit");

    await company.act(sales[1], "refund");
    expect([(await company.entitlement()).credits, await company.rights(jobId)]).toEqual([0, "edit, download"]);
    await company.act(sales[0], "refund");
    expect([(await company.entitlement()).credits, await company.rights(jobId)]).toEqual([0, "edit"]);
    const photos = (await company.records()).filter((record) => record.entity === "photo" && record.jobId === jobId);
    expect(photos).toMatchObject([{ deletedAt: null }]);
  });
});

describe("before money moves", () => {
  test("only the owner unlocks, buys, verifies or sees payments", async () => {
    const technician = customerFor(server, await addTechnician(server, company.owner));
    const { receipt } = await company.pay(jobId);
    const replies = await Promise.all([
      technician.unlock(jobId),
      technician.intend(jobId),
      technician.verify(receipt),
      technician.call("GET /purchases"),
      technician.call("POST /test-store/panel", { advanceHours: 1 }),
    ]);
    expect(new Set(replies.map(codeOf))).toEqual(new Set(["owner_only"]));
  });

  test("a running subscription, even a cancelled one, refuses another and any job unlock", async () => {
    await company.act(await company.subscribe(), "cancel");
    expect(codeOf(await company.intend())).toBe("already_subscribed");
    expect(codeOf(await company.intend(jobId))).toBe("already_subscribed");
  });

  test("two open paywalls, two subscriptions: the second is refused before payment", async () => {
    const [phone, tablet] = [randomUUID(), randomUUID()];
    expect(codeOf(await company.intend(undefined, phone))).toBe("ok");
    expect(codeOf(await company.intend(undefined, tablet))).toBe("purchase_in_progress");
    expect(await company.charges()).toEqual([]);

    expect(codeOf(await company.intend(undefined, phone))).toBe("ok");
    await company.call(`DELETE /purchases/intents/${phone}`);
    expect(codeOf(await company.intend(undefined, tablet))).toBe("ok");
  });

  test("a paywall left open holds others back for ten minutes, and its payment still counts later", async () => {
    const opened = Date.now();
    await company.setServerTime(opened);
    const { accountToken } = (await company.intend(jobId, randomUUID())).body;
    await company.setServerTime(opened + 599_999);
    expect(codeOf(await company.intend(jobId))).toBe("purchase_in_progress");
    await company.setServerTime(opened + 600_000);
    await company.buy(jobId);
    const { receipt } = await company.checkout("jobUnlock", accountToken);
    expect((await company.verify(receipt)).body).toMatchObject({ grant: "credit", credits: 1 });
  });
});
