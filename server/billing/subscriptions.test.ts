// A subscription through its whole life, however its notifications arrive.
import { dayMs } from "@restoration/core/drying/calendar";
import fc from "fast-check";
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from "vitest";
import { codeOf, newCustomer } from "../testing/customer";
import { startTestServer } from "../testing/testServer";
import { recheckStores } from "./recheck";
import { settlePurchase } from "./settlePurchase";
import { storeNamed } from "./stores";
import { ledger } from "./tables";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
afterEach(() => {
  vi.restoreAllMocks();
  server.now = Date.now;
});

const lengthsInDays = ({ periods }) => periods.map(({ from, until }) => (Date.parse(until) - Date.parse(from)) / dayMs);

describe.each(["once", "twice", "late", "never"])("with notifications sent %s", (notifications) => {
  let company, jobId, subscription;
  beforeEach(async () => {
    company = await newCustomer(server, { notifications });
    jobId = await company.addJob();
    subscription = await company.subscribe();
  });

  test("each renewal gives one period", async () => {
    await company.advanceDays(95);
    expect(lengthsInDays(await company.entitlement())).toEqual([120]);
    expect((await company.overview()).payments).toHaveLength(4);
    expect(await company.charges()).toHaveLength(4);
  });

  test("cancelled keeps access until expiry", async () => {
    await company.act(subscription, "cancel");
    await company.advanceDays(29);
    expect(await company.entitlement()).toMatchObject({ subscriptionActive: true, willRenew: false });
    await company.advanceDays(1);
    expect(await company.rights(jobId)).toBe("neither");
  });

  test("grace keeps access, hold does not, and a fixed payment brings it back", async () => {
    await company.act(subscription, "failRenewal");
    await company.advanceDays(36);
    expect([await company.rights(jobId), (await company.overview()).subscription]).toEqual(["edit, download", "grace"]);
    expect(await company.entitlement()).toMatchObject({ renewalFailed: true });
    await company.advanceDays(2);
    expect([await company.rights(jobId), (await company.overview()).subscription]).toEqual(["neither", "hold"]);
    expect(codeOf(await company.intend())).toBe("already_subscribed");

    await company.act(subscription, "fixPayment");
    await company.adjust({ advanceHours: 1 });
    expect(lengthsInDays(await company.entitlement())).toEqual([37, 30]);
    expect(await company.entitlement()).toMatchObject({ renewalFailed: false });
    expect(await company.rights(jobId)).toBe("edit, download");
  });

  test("a refund of its only period ends it within a day and locks nothing, and its receipt does not bring it back", async () => {
    await company.act(subscription, "refund");
    await company.advanceDays(1);
    expect(await company.rights(jobId)).toBe("edit");
    expect((await company.verify(subscription.receipt)).body).toMatchObject({
      grant: "refunded",
      subscriptionActive: false,
    });
  });

  test("a refund of a later period is a lapse", async () => {
    await company.advanceDays(35);
    await company.act(subscription, "refund");
    await company.advanceDays(1);
    expect(await company.rights(jobId)).toBe("neither");
  });
});

test("the server asks the store at expiry with no phone and no notification", async () => {
  const company = await newCustomer(server, { notifications: "never" });
  const { expiresAt, purchaseId } = await company.subscribe();
  server.now = () => Date.parse(expiresAt);
  await recheckStores(server.context);
  const payments = await server.context.db.select().from(ledger);
  expect(payments.filter((payment) => payment.purchaseId === purchaseId)).toHaveLength(2);
});

test("while the store cannot be asked about a renewal, capture stays open for three days", async () => {
  const company = await newCustomer(server, { notifications: "never" });
  const jobId = await company.addJob();
  await company.subscribe();
  const lookUp = vi.spyOn(storeNamed(server.context, "test"), "lookUp").mockRejectedValue(new Error("Store is down"));
  await company.advanceDays(32);
  expect(await company.rights(jobId)).toBe("edit");
  await company.advanceDays(1);
  expect(await company.rights(jobId)).toBe("neither");
  lookUp.mockRestore();
  await company.adjust({ advanceHours: 0.02 });
  expect(await company.rights(jobId)).toBe("edit, download");
});

test("a late expiry ends a newer period: every order of events ends in one state", async () => {
  const store = storeNamed(server.context, "test");
  const orders = fc.sample(fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }), { seed: 5, numRuns: 8 });
  for (const order of [[0, 1, 2, 3, 4], [4, 3, 2, 1, 0], ...orders]) {
    const start = Date.now();
    server.now = () => start;
    const company = await newCustomer(server, { notifications: "never" });
    // What the store would have answered after each event, had the server asked then.
    const answers = [];
    const ask = async ({ purchaseId }) => answers.push(await store.lookUp(purchaseId));
    const tokens = [await company.intend(), await company.intend()].map(({ body }) => body.accountToken);

    const first = await company.checkout("monthly", tokens[0]);
    await store.acknowledge(first.purchaseId);
    await ask(first);
    await company.advanceDays(35);
    await ask(first);
    await company.act(first, "expire");
    await ask(first);
    await company.advanceDays(2);
    const second = await company.checkout("monthly", tokens[1]);
    await ask(second);
    await company.act(second, "cancel");
    await ask(second);

    for (const answer of order.map((index) => answers[index])) {
      await settlePurchase(server.context, { ...store, lookUp: async () => answer }, answer.id);
    }
    const entitlement = await company.entitlement();
    expect(entitlement).toMatchObject({ subscriptionActive: true, willRenew: false });
    expect(lengthsInDays(entitlement)).toEqual([35, 30]);
  }
});
