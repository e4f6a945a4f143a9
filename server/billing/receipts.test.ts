// What verification grants, and what it refuses.
import { generateKeyPairSync, randomUUID } from "node:crypto";
import { decodeJwt, decodeProtectedHeader, SignJWT, UnsecuredJWT } from "jose";
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from "vitest";
import { sign } from "../test-store/signing";
import { testPurchases } from "../test-store/tables";
import { samplePassword } from "../testing/accounts";
import { backUpDatabase } from "../testing/backup";
import { codeOf, newCustomer } from "../testing/customer";
import { startTestServer } from "../testing/testServer";
import { recheckStores } from "./recheck";
import { storeNamed } from "./stores";

let server;
beforeAll(async () => {
  // These tests make the server's rounds themselves.
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  server = await startTestServer();
});
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

let company, jobId;
beforeEach(async () => {
  company = await newCustomer(server, { notifications: "never" });
  jobId = await company.addJob();
});

const notify = (signedPayload) => server.call("POST /purchases/notifications/test", { body: { signedPayload } });

async function restartWith(settings) {
  await server.stop();
  Object.assign(server.settings, settings);
  await server.start();
}

test("a receipt gives the entitlement's fields and the unlock, and a replay changes nothing", async () => {
  const { receipt } = await company.pay(jobId);
  expect(decodeProtectedHeader(receipt).alg).toBe("ES256");
  const { body } = await company.verify(receipt);
  expect(body).toMatchObject({ subscriptionActive: false, expiresAt: null, unlock: { jobId, unlockType: "purchase" } });

  const records = await company.records();
  const replay = await company.verify(receipt, await company.addJob({ empty: true }));
  expect(replay.body).toEqual({ ...body, lastVerifiedAt: expect.any(String) });
  expect((await company.records()).slice(0, -1)).toEqual(records);
  expect((await company.overview()).payments).toHaveLength(1);
});

test("a forged, altered, unsigned, oversized or foreign receipt grants nothing and gets a typed refusal", async () => {
  const { receipt, purchaseId } = await company.pay(jobId);
  const [header, payload, signature] = receipt.split(".");
  const claims = decodeJwt(receipt);
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const otherDeployment = { settings: { secret: randomUUID() } };
  const nextLetter = String.fromCharCode(signature.charCodeAt(signature.length - 1) + 1);

  const bad = {
    forged: await new SignJWT(claims).setProtectedHeader({ alg: "ES256" }).sign(privateKey),
    altered: `${header}.${Buffer.from(JSON.stringify({ ...claims, product: "monthly" })).toString("base64url")}.${signature}`,
    spareBits: receipt.slice(0, -1) + nextLetter,
    unsigned: new UnsecuredJWT(claims).encode(),
    cut: `${header}.${payload}`,
    otherDeployment: await sign(otherDeployment, "receipt", claims),
    notification: await sign(server.context, "notification", { sub: purchaseId }),
    empty: "",
    nonsense: "\0 wet 💧",
  };
  for (const [kind, text] of Object.entries(bad)) {
    expect([kind, codeOf(await company.verify(text))]).toEqual([kind, "receipt_refused"]);
  }
  expect(codeOf(await company.verify("a".repeat(40_000)))).toBe("too_large");
  expect(codeOf(await company.verify("a".repeat(1_100_000)))).toBe("too_large");
  expect(codeOf(await company.verify({ receipt }))).toBe("invalid");
  expect(codeOf(await company.call("POST /purchases/verify", { receipt, store: "other" }))).toBe("receipt_refused");
  expect(codeOf(await notify(receipt))).toBe("receipt_refused");
  expect(codeOf(await notify(await sign(otherDeployment, "notification", { sub: purchaseId })))).toBe(
    "receipt_refused",
  );
  expect((await company.overview()).payments).toEqual([]);
});

test("another company's receipt grants nothing, before or after its owner presents it", async () => {
  const other = await newCustomer(server);
  const { receipt } = await company.pay();
  expect(codeOf(await other.verify(receipt))).toBe("receipt_refused");
  expect((await company.verify(receipt)).body.subscriptionActive).toBe(true);
  expect(codeOf(await other.verify(receipt))).toBe("receipt_refused");
  expect((await other.entitlement()).subscriptionActive).toBe(false);
});

test("a checkout that the network repeats is one sale", async () => {
  const { accountToken } = (await company.intend(jobId)).body;
  const [first, second] = await Promise.all([1, 2].map(() => company.checkout("jobUnlock", accountToken)));
  expect(second.purchaseId).toBe(first.purchaseId);
  expect(await company.charges()).toHaveLength(1);
});

test("a notification alone makes the grant", async () => {
  await company.adjust({ notifications: "twice" });
  await company.pay(jobId);
  expect(await company.unlockEntries()).toMatchObject([{ jobId }]);
  expect((await company.entitlement()).credits).toBe(0);
});

test("never acknowledged, so refunded: verified, the app never reopened, 73 hours on there is no refund", async () => {
  await company.verify((await company.pay(jobId)).receipt);
  const unverified = await company.pay(await company.addJob());
  await company.adjust({ advanceHours: 73 });

  expect((await company.charges()).map(({ refundedAt }) => refundedAt !== null)).toEqual([true, false]);
  expect((await company.verify(unverified.receipt)).body).toMatchObject({ grant: "refunded", unlock: null });
  expect(await company.unlockEntries()).toMatchObject([{ jobId }]);
});

test("an acknowledgement that fails is tried again by the server itself", async () => {
  vi.spyOn(storeNamed(server.context, "test"), "acknowledge").mockRejectedValueOnce(new Error("Store is down"));
  expect((await company.verify((await company.pay(jobId)).receipt)).body.grant).toBe("unlock");
  await company.setServerTime(Date.now() + 61_000);
  await recheckStores(server.context);
  await company.adjust({ advanceHours: 73 });
  expect(await company.charges()).toMatchObject([{ refundedAt: null }]);
  server.now = Date.now;
});

test("a refund dropped as a duplicate: it stays revoked when the receipt is replayed", async () => {
  await company.adjust({ notifications: "once" });
  const sale = await company.buy(jobId);
  await company.act(sale, "refund");
  expect(await company.rights(jobId)).toBe("edit");
  expect((await company.verify(sale.receipt, jobId)).body).toMatchObject({ grant: "refunded", credits: 0 });
  expect(await company.job(jobId)).toMatchObject({ unlockType: "none", editUntil: null });

  await company.buy(jobId);
  await company.verify(sale.receipt, jobId);
  expect(await company.rights(jobId)).toBe("edit, download");
});

test("a refund whose notification never comes is found in the store's list", async () => {
  await company.act(await company.buy(jobId), "refund");
  expect(await company.rights(jobId)).toBe("edit, download");
  await recheckStores(server.context);
  expect(await company.rights(jobId)).toBe("edit");
});

test("after a restore has lost the intent, a receipt is honoured for its own company alone", async () => {
  const other = await newCustomer(server);
  const restore = await backUpDatabase(server);
  const { receipt } = await company.buy(jobId);
  await restore();
  expect(codeOf(await other.verify(receipt, await other.addJob()))).toBe("receipt_refused");
  expect((await company.verify(receipt, jobId)).body).toMatchObject({ unlock: { jobId }, credits: 0 });
});

test("a refund that a restore has lost still stands, with a store that keeps its own books", async () => {
  const restore = await backUpDatabase(server);
  const sale = await company.buy(jobId);
  await company.act(sale, "refund");
  const books = await server.context.db.select().from(testPurchases);
  await restore();
  await server.context.db.insert(testPurchases).values(books).onConflictDoNothing();
  expect((await company.verify(sale.receipt, jobId)).body).toMatchObject({ grant: "refunded", credits: 0 });
  expect(await company.rights(jobId)).toBe("edit");
});

test("a deleted company's purchases go to no one, and do not break the store or the ledger", async () => {
  await company.adjust({ notifications: "late" });
  const bought = await company.buy(jobId);
  const subscription = await company.subscribe();
  await company.act(bought, "refund");
  const heir = await newCustomer(server);
  expect(codeOf(await company.call("DELETE /account", { password: samplePassword }))).toBe("ok");

  server.printed.length = 0;
  await recheckStores(server.context);
  expect(codeOf(await notify(await sign(server.context, "notification", { sub: subscription.purchaseId })))).toBe("ok");
  expect(server.printed).toEqual([]);
  expect(codeOf(await heir.verify(subscription.receipt))).toBe("receipt_refused");
  expect((await heir.subscribe()).subscriptionActive).toBe(true);
});

test("test receipts count in production: with the store off they are refused, and the free unlock works", async () => {
  const { receipt, purchaseId } = await company.subscribe();
  await company.advanceDays(1);
  await restartWith({ testStore: false });
  try {
    expect(codeOf(await company.verify(receipt))).toBe("purchases_unavailable");
    expect(codeOf(await company.intend(jobId))).toBe("purchases_unavailable");
    expect(codeOf(await notify(await sign(server.context, "notification", { sub: purchaseId })))).toBe(
      "purchases_unavailable",
    );
    expect(codeOf(await company.call("POST /test-store/panel", { advanceHours: 1 }))).toBe("not_found");
    expect(await company.entitlement()).toMatchObject({ subscriptionActive: false, periods: [], clockShifts: [] });
    expect(codeOf(await company.unlock(jobId))).toBe("ok");
  } finally {
    await restartWith({ testStore: true });
  }
});
