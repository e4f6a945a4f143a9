// A credit is a paid job unlock that no job has taken.
import { and, eq, isNull } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { CompanyCommit } from "../sync/companyCommit";
import { paymentsOf } from "./entitlement";
import { ledger, paymentNamed } from "./tables";

/** Gives the company's oldest credit to the job. False if it has none. */
export async function spendCredit(context: ServerContext, { tx, companyId }: CompanyCommit, jobId: string) {
  const unspent = and(eq(ledger.product, "jobUnlock"), isNull(ledger.jobId), isNull(ledger.refundedAt));
  const [credit] = await tx
    .select()
    .from(ledger)
    .where(and(paymentsOf(context, companyId), unspent))
    .orderBy(ledger.paidAt)
    .limit(1);
  if (credit) await tx.update(ledger).set({ jobId }).where(paymentNamed(credit.store, credit.transactionId));
  return credit !== undefined;
}
