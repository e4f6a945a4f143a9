// Brings the ledger into line with what a store says of one purchase. Doing it again changes nothing.
import { dayMs, hourMs } from "@restoration/core/drying/calendar";
import { hasOneOffUnlock } from "@restoration/core/access/jobAccess";
import type { Charge } from "@restoration/core/protocol/testStore";
import { and, eq } from "drizzle-orm";
import { findRecord } from "../sync/readRecords";
import { companyTime } from "../test-store/companyClock";
import { notifyDevices } from "../sync/notices";
import { takeBackUnlock, unlockJob, type BillingContext } from "./jobUnlocks";
import { listUnpaidUnlocks, reinstateUnlock } from "./recoverUnlocks";
import type { StorePurchase } from "./storeVerifier";
import { ledger, paymentNamed, purchaseIntents, recoveredUnlockOf, recoveredUnlocks, storePurchases } from "./tables";

export const retryMs = 60_000;

export const purchaseNamed = (store: string, id: string) =>
  and(eq(storePurchases.store, store), eq(storePurchases.id, id));

const dateOrNull = (instant: string | null) => (instant === null ? null : new Date(instant));

/** A running subscription is asked about daily, an hour before it ends, and as it ends. */
export function nextCheck({ acknowledged, subscription, charges }: StorePurchase, now: number) {
  const last = charges.at(-1);
  if (!acknowledged && !last?.refundedAt) return new Date(now + retryMs);
  if (!last?.until || subscription === "expired") return null;
  const end = Date.parse(last.until);
  if (end <= now) return new Date(now + (subscription === "hold" ? hourMs : retryMs));
  return new Date(Math.min(now + dayMs, now < end - hourMs ? end - hourMs : end));
}

/** The job that took the unlock, or null for a credit: it may have been deleted or unlocked since it was ordered. */
async function grantUnlock(billing: BillingContext, jobId: string | null, paidAt: Date) {
  const { commit } = billing;
  const unpaid = await listUnpaidUnlocks(commit);
  // A payment made after the unlock is a new one, and earns new dates.
  const paidFor = unpaid.find((unlock) => unlock.jobId === jobId && paidAt <= unlock.unlockedAt);
  if (paidFor) return reinstateUnlock(commit, paidFor);

  const job = jobId === null ? undefined : await findRecord(commit.tx, commit.companyId, "job", jobId);
  if (job && !job.deletedAt && !hasOneOffUnlock(job)) return (await unlockJob(billing, job, "purchase")).jobId;
  return unpaid[0] ? reinstateUnlock(commit, unpaid[0]) : null;
}

interface Report {
  store: string;
  purchase: StorePurchase;
  /** The job that it was ordered for. */
  jobId: string | null;
}

async function recordCharge(billing: BillingContext, { store, purchase, jobId }: Report, charge: Charge) {
  const { tx, companyId } = billing.commit;
  const [until, refundedAt] = [dateOrNull(charge.until), dateOrNull(charge.refundedAt)];
  const [known] = await tx.select().from(ledger).where(paymentNamed(store, charge.id));
  if (known?.refundedAt) return;
  if (known) {
    await tx.update(ledger).set({ until, refundedAt }).where(paymentNamed(store, charge.id));
    if (refundedAt && known.jobId) await takeBackUnlock(billing, known.jobId);
    return;
  }
  const paidAt = new Date(charge.paidAt);
  // Its payment is gone, so an unlock that a phone handed back must not wait for another.
  if (refundedAt && jobId) await tx.delete(recoveredUnlocks).where(recoveredUnlockOf(companyId, jobId));
  await tx.insert(ledger).values({
    store,
    transactionId: charge.id,
    purchaseId: purchase.id,
    companyId,
    product: purchase.product,
    paidAt,
    until,
    refundedAt,
    jobId: purchase.product === "jobUnlock" && !refundedAt ? await grantUnlock(billing, jobId, paidAt) : null,
  });
}

export async function recordPurchase(billing: BillingContext, report: Report) {
  const { context, commit, userId } = billing;
  const { tx, companyId } = commit;
  const { store, purchase } = report;
  const { id, revision, subscription, accountToken } = purchase;

  const [known] = await tx.select().from(storePurchases).where(purchaseNamed(store, id));
  if (known && known.revision > revision) return;
  const checkAt = nextCheck(purchase, await companyTime(context, tx, companyId));
  await tx
    .insert(storePurchases)
    .values({ store, id, companyId, userId, revision, subscription, checkAt })
    .onConflictDoUpdate({
      target: [storePurchases.store, storePurchases.id],
      set: { revision, subscription, checkAt },
    });
  if (known?.revision === revision) return;

  for (const charge of purchase.charges) await recordCharge(billing, report, charge);
  await tx.update(purchaseIntents).set({ reservedUntil: null }).where(eq(purchaseIntents.accountToken, accountToken));
  await notifyDevices(tx, companyId);
}
