// Unlocks a job with what the company already has: its free unlock, or its oldest credit.
import { AppError } from "@restoration/core/protocol/errors";
import { and, eq, isNull } from "drizzle-orm";
import { findRecord } from "../sync/readRecords";
import { paymentsOf, readEntitlement } from "./entitlement";
import { eligibleJob, unlockJob, type BillingContext } from "./jobUnlocks";
import { paymentNamed } from "./ledger";
import { ledger } from "./tables";

async function spendFreeUnlock({ commit }: BillingContext) {
  const company = await findRecord(commit.tx, commit.companyId, "company", commit.companyId);
  if (!company || company.freeUnlockUsed) throw new AppError("free_unlock_used");
  await commit.write([{ ...company, freeUnlockUsed: true }]);
}

async function spendCredit({ context, commit: { tx, companyId } }: BillingContext, jobId: string) {
  const unspent = and(eq(ledger.product, "jobUnlock"), isNull(ledger.jobId), isNull(ledger.refundedAt));
  const [credit] = await tx
    .select()
    .from(ledger)
    .where(and(paymentsOf(context, companyId), unspent))
    .orderBy(ledger.paidAt)
    .limit(1);
  if (!credit) throw new AppError("no_credit");
  await tx.update(ledger).set({ jobId }).where(paymentNamed(credit.store, credit.transactionId));
}

export async function spendUnlock(billing: BillingContext, jobId: string, source: "free" | "credit") {
  const { context, commit } = billing;
  const entitlement = () => readEntitlement(context, commit.tx, commit.companyId);
  const job = await eligibleJob(commit, jobId, await entitlement());
  await (source === "free" ? spendFreeUnlock(billing) : spendCredit(billing, jobId));
  return { unlock: await unlockJob(billing, job, source), entitlement: await entitlement() };
}
