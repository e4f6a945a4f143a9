// Unlocks a job with what the company already has: its free unlock, or its oldest credit.
import { AppError } from "@restoration/core/protocol/errors";
import { findRecord } from "../sync/readRecords";
import { spendCredit } from "./credits";
import { readEntitlement } from "./entitlement";
import { eligibleJob, unlockJob, type BillingContext } from "./jobUnlocks";

async function spendFreeUnlock({ commit }: BillingContext) {
  const company = await findRecord(commit.tx, commit.companyId, "company", commit.companyId);
  if (!company || company.freeUnlockUsed) throw new AppError("free_unlock_used");
  await commit.write([{ ...company, freeUnlockUsed: true }]);
}

export async function spendUnlock(billing: BillingContext, jobId: string, source: "free" | "credit") {
  const { context, commit } = billing;
  const entitlement = () => readEntitlement(context, commit.tx, commit.companyId);
  const job = await eligibleJob(commit, jobId, await entitlement());
  if (source === "free") await spendFreeUnlock(billing);
  else if (!(await spendCredit(context, commit, jobId))) throw new AppError("no_credit");
  return { unlock: await unlockJob(billing, job, source), entitlement: await entitlement() };
}
