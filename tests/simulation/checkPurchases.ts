// Each charge that the store took and kept has given one grant, and nothing paid exists without one.
import assert from "node:assert/strict";
import { readEntitlement } from "@restoration/server/billing/entitlement";
import { ledger } from "@restoration/server/billing/tables";

const sorted = (items, field) => items.map((item) => item[field]).sort();

function checkUnlocks({ refundedByHand, owner }, payments, credits, records) {
  const jobs = records.filter(({ entity }) => entity === "job");
  const isLive = (jobId) => jobs.some(({ id, deletedAt }) => id === jobId && !deletedAt);
  const kept = payments.filter(({ product, refundedAt }) => product === "jobUnlock" && !refundedAt);

  assert.deepEqual(
    sorted(
      jobs.filter(({ id, unlockType }) => unlockType === "purchase" && isLive(id)),
      "id",
    ),
    sorted(
      kept.filter(({ jobId }) => isLive(jobId)),
      "jobId",
    ),
    "Paid unlocks and payments do not pair up",
  );
  assert.equal(credits, kept.filter(({ jobId }) => !jobId).length, "Credits and payments do not pair up");
  for (const { transactionId, jobId, refundedAt } of payments) {
    assert(!(jobId && refundedAt) || refundedByHand.has(transactionId), "A granted unlock was never acknowledged");
  }
  const { freeUnlockUsed } = records.find(({ id }) => id === owner.companyId);
  const freeUnlocks = jobs.filter(({ unlockType }) => unlockType === "free").length;
  assert.equal(freeUnlocks, Number(freeUnlockUsed), "The free unlock was doubled or wasted");
}

/** Cover can only begin or end at one of these times, so agreeing at each of them is agreeing always. */
function checkPeriods(purchases, { periods }) {
  const paid = purchases
    .filter((charges) => charges.some(({ refundedAt }) => !refundedAt))
    .flat()
    .filter(({ until }) => until)
    .map(({ paidAt, until, refundedAt }) => ({ from: paidAt, until: [until, refundedAt ?? until].sort()[0] }));
  const covering = (spans, time) => spans.filter(({ from, until }) => from <= time && time < until).length;
  for (const time of [...paid, ...periods].flatMap(({ from, until }) => [from, until])) {
    assert.equal(covering(periods, time), covering(paid, time), `At ${time}, access is not what was paid for, once`);
  }
}

export async function checkPurchases(world, records) {
  const { server, owner, stranger, customer, phones, freshPhone, tally } = world;
  const { db } = server.context;
  // Read straight from the database, and first: asking the API would make the server catch up.
  const everyPayment = await db.select().from(ledger);
  const payments = everyPayment.filter(({ companyId }) => companyId === owner.companyId);
  const entitlement = await readEntitlement(server.context, db, owner.companyId);
  const charges = await customer.charges();
  for (const { until, refundedAt } of charges)
    tally(`${refundedAt ? "refunded" : "kept"} ${until ? "period" : "unlock"}`);

  const standing = (items) => items.filter(({ refundedAt }) => !refundedAt);
  assert.deepEqual(
    sorted(standing(payments), "transactionId"),
    sorted(standing(charges), "id"),
    "The ledger and the store's charges differ",
  );
  assert(!everyPayment.some(({ companyId }) => companyId === stranger.companyId), "Another company got a payment");
  checkUnlocks(world, payments, entitlement.credits, records);
  const isRecorded = ({ id }) => payments.some(({ transactionId }) => transactionId === id);
  const { purchases } = await customer.panel();
  checkPeriods(
    purchases.map(({ charges }) => charges.filter(isRecorded)),
    entitlement,
  );

  assert.deepEqual((await customer.holdings()).unfinished, [], "A purchase was left unfinished");
  for (const { name, workspace } of [...phones, freshPhone]) {
    const held = { ...workspace.access.state.getState().entitlement, lastVerifiedAt: entitlement.lastVerifiedAt };
    assert.deepEqual(held, entitlement, `${name} holds another entitlement than the server's`);
  }
}
