// Puts a one-off unlock on a job, or takes it off, and says so in the job's Activity.
import { randomUUID } from "node:crypto";
import type { Entitlement } from "@restoration/core/access/entitlement";
import { editingDays } from "@restoration/core/access/jobAccess";
import { unlockFields, unlockRefusal } from "@restoration/core/access/unlocking";
import type { Unlock } from "@restoration/core/protocol/billing";
import { AppError } from "@restoration/core/protocol/errors";
import type { Activity } from "@restoration/core/records/activity";
import type { SyncedRecord } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import type { Job } from "@restoration/core/records/job";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import type { ServerContext } from "../context";
import type { CompanyCommit } from "../sync/companyCommit";
import { findRecord, listRecords } from "../sync/readRecords";
import { companyTime } from "../test-store/companyClock";
import { recoveredUnlockOf, recoveredUnlocks } from "./tables";

/** One owner's business with the ledger, inside the company's commit. */
export interface BillingContext {
  context: ServerContext;
  commit: CompanyCommit;
  userId: string;
}

const paidWith = { free: "the free unlock", credit: "a credit", purchase: "a purchase" };

function entry({ context, userId }: BillingContext, job: Job, text: string): Activity {
  const at = toInstant(context.now());
  const stamps = { at, createdAt: at, updatedAt: at, deletedAt: null };
  const place = { id: randomUUID(), companyId: job.companyId, jobId: job.id };
  return {
    entity: "activity",
    kind: "unlock",
    topic: null,
    heldChanges: [],
    edition: null,
    estimatedTimes: [],
    mark: null,
    text,
    userId,
    ...place,
    ...stamps,
  };
}

/** The job, if an unlock may be spent on it. Otherwise throws the reason. */
export async function eligibleJob({ tx, companyId }: CompanyCommit, jobId: string, entitlement: Entitlement) {
  const job = await findRecord(tx, companyId, "job", jobId);
  if (!job) throw new AppError("not_found", "That job could not be found");
  const records: SyncedRecord[] = [job];
  for (const entity of ["photo", "chamber", "readingPoint", "reading", "airReading"] as const) {
    for (const record of await listRecords(tx, companyId, entity, jobId)) records.push(record);
  }
  const log = assembleJobLog(records);
  if (!log) throw new AppError("deleted", "That job has been deleted");
  const refusal = unlockRefusal(log, entitlement);
  if (refusal) throw refusal;
  return job;
}

export async function unlockJob(billing: BillingContext, job: Job, source: keyof typeof paidWith): Promise<Unlock> {
  const { context, commit } = billing;
  const grantedAt = await companyTime(context, commit.tx, commit.companyId);
  const fields = unlockFields(source === "free" ? "free" : "purchase", grantedAt);
  const text = `Unlocked with ${paidWith[source]}, for ${editingDays} days of editing`;
  await commit.tx.delete(recoveredUnlocks).where(recoveredUnlockOf(commit.companyId, job.id));
  await commit.write([{ ...job, ...fields }, entry(billing, job, text)]);
  return { jobId: job.id, ...fields };
}

export async function takeBackUnlock(billing: BillingContext, jobId: string) {
  const { commit } = billing;
  const job = await findRecord(commit.tx, commit.companyId, "job", jobId);
  if (!job || job.deletedAt) return;
  await commit.write([
    { ...job, unlockType: "none", unlockedAt: null, editUntil: null },
    entry(billing, job, "Unlock taken back: its payment was refunded"),
  ]);
}
