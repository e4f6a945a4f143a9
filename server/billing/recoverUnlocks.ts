// After a restore from backup, a job's sealed row proves when it was unlocked. The unlock comes back with those dates
// once a payment stands behind it: a credit that the backup held, a receipt presented again, or a grant made again.
import { hasOneOffUnlock } from "@restoration/core/access/jobAccess";
import { unlockFields } from "@restoration/core/access/unlocking";
import type { Job } from "@restoration/core/records/job";
import { and, eq, isNotNull } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { CompanyCommit } from "../sync/companyCommit";
import { findRecord } from "../sync/readRecords";
import type { UnitOfWork } from "../sync/UnitOfWork";
import { spendCredit } from "./credits";
import { ledger, recoveredUnlockOf, recoveredUnlocks } from "./tables";

/** The free unlock has no payment. It comes back unless it has been spent again since. */
function recoverFreeUnlock(unit: UnitOfWork, job: Job, unlockedAt: number) {
  const company = unit.find(job.companyId);
  if (company?.entity !== "company" || company.freeUnlockUsed || hasOneOffUnlock(job)) return;
  unit.put({ ...job, ...unlockFields("free", unlockedAt) });
  unit.put({ ...company, freeUnlockUsed: true });
}

async function recoverPaidUnlock(
  context: ServerContext,
  commit: CompanyCommit,
  unit: UnitOfWork,
  job: Job,
  unlockedAt: number,
) {
  const { tx, companyId } = commit;
  // A receipt that came before the row has unlocked the job already, with later dates.
  const isPaid = job.unlockType === "purchase";
  if (job.unlockType === "free" || (isPaid && Date.parse(job.unlockedAt ?? "") <= unlockedAt)) return;
  const refunded = and(eq(ledger.companyId, companyId), eq(ledger.jobId, job.id), isNotNull(ledger.refundedAt));
  if ((await tx.$count(ledger, refunded)) > 0) return;

  if (isPaid || (await spendCredit(context, commit, job.id))) {
    unit.put({ ...job, ...unlockFields("purchase", unlockedAt) });
  } else {
    const waiting = { companyId, jobId: job.id, unlockedAt: new Date(unlockedAt) };
    await tx.insert(recoveredUnlocks).values(waiting).onConflictDoNothing();
  }
}

/** Call it once the rows, whose seals must be genuine, have been merged into `unit` without their unlocks. */
export async function recoverUnlocks(context: ServerContext, commit: CompanyCommit, unit: UnitOfWork, rows: Job[]) {
  for (const { id, unlockType, unlockedAt } of rows) {
    const job = unit.find(id);
    if (job?.entity !== "job" || !unlockedAt) continue;
    if (unlockType === "free") recoverFreeUnlock(unit, job, Date.parse(unlockedAt));
    if (unlockType === "purchase") await recoverPaidUnlock(context, commit, unit, job, Date.parse(unlockedAt));
  }
}

/** The company's recovered unlocks that no payment stands behind yet, oldest first. */
export const listUnpaidUnlocks = ({ tx, companyId }: CompanyCommit) =>
  tx
    .select()
    .from(recoveredUnlocks)
    .where(eq(recoveredUnlocks.companyId, companyId))
    .orderBy(recoveredUnlocks.unlockedAt);

/** For the job that a payment has just been given to. Its Activity entry comes back from the phones. */
export async function reinstateUnlock(commit: CompanyCommit, unlock: { jobId: string; unlockedAt: Date }) {
  const { tx, companyId } = commit;
  await tx.delete(recoveredUnlocks).where(recoveredUnlockOf(companyId, unlock.jobId));
  const job = await findRecord(tx, companyId, "job", unlock.jobId);
  if (job && !job.deletedAt) await commit.write([{ ...job, ...unlockFields("purchase", unlock.unlockedAt.getTime()) }]);
  return unlock.jobId;
}
