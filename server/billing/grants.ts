// What an operator gives a company by hand. Each grant is a row of the ledger, like a store's payment.
import { randomUUID } from "node:crypto";
import type { ServerContext } from "../context";
import { inCompanyCommit, type CompanyCommit } from "../sync/companyCommit";
import { companyTime } from "../test-store/companyClock";
import { notifyDevices } from "../sync/notices";
import { readEntitlement } from "./entitlement";
import { listUnpaidUnlocks, reinstateUnlock } from "./recoverUnlocks";
import { operatorStore } from "./stores";
import { ledger } from "./tables";

/** From the 31st, a shorter month ends on its last day. */
function monthsAfter(start: number, months: number) {
  const end = new Date(start);
  const day = end.getUTCDate();
  end.setUTCMonth(end.getUTCMonth() + months);
  if (end.getUTCDate() !== day) end.setUTCDate(0);
  return end;
}

function newPayment({ companyId }: CompanyCommit, paidAt: number) {
  const id = randomUUID();
  return { store: operatorStore, transactionId: id, purchaseId: id, companyId, paidAt: new Date(paidAt) };
}

/** Months follow on from a subscription that is running. Gives the entitlement as it then stands. */
export function grant(context: ServerContext, companyId: string, { months = 0, credits = 0 }) {
  return inCompanyCommit(context.db, companyId, async (commit) => {
    const { tx } = commit;
    const now = await companyTime(context, tx, companyId);
    if (months > 0) {
      const { expiresAt } = await readEntitlement(context, tx, companyId);
      const start = Math.max(now, expiresAt ? Date.parse(expiresAt) : 0);
      await tx
        .insert(ledger)
        .values({ ...newPayment(commit, start), product: "monthly", until: monthsAfter(start, months) });
    }

    const unpaid = await listUnpaidUnlocks(commit);
    for (let count = 0; count < credits; count++) {
      const owed = unpaid[count];
      const jobId = owed && (await reinstateUnlock(commit, owed));
      await tx.insert(ledger).values({ ...newPayment(commit, now), product: "jobUnlock", jobId });
    }
    await notifyDevices(tx, companyId);
    return readEntitlement(context, tx, companyId);
  });
}
