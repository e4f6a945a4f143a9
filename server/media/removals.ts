// A deletion notes its files in the same transaction, so that no crash can leave them behind.
import { kindOf, type SyncedRecord } from "@restoration/core/records/entities";
import { eq, isNull, lt, or } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";
import type { CompanyCommit } from "../sync/companyCommit";
import { removeStored } from "./mediaFolder";
import { jobKey, fileKey, thumbnailKey } from "./storageKeys";
import { fileRemovals, removedCompanies } from "./tables";

const retryAfterMs = 60_000;

export function keysOf(record: SyncedRecord) {
  if (record.entity === "job") return [jobKey(record.companyId, record.id)];
  return "jobId" in record && kindOf(record.entity).file ? [fileKey(record), thumbnailKey(record)] : [];
}

export async function queueFileRemoval({ tx }: CompanyCommit, deletedRecords: readonly SyncedRecord[]) {
  const keys = deletedRecords.flatMap(keysOf);
  if (keys.length > 0) await tx.insert(fileRemovals).values(keys.map((key) => ({ key })));
}

export async function queueCompanyFileRemoval(tx: Database, companyId: string) {
  await tx.insert(fileRemovals).values({ key: companyId });
  await tx.insert(removedCompanies).values({ id: companyId }).onConflictDoNothing();
}

/** Removing twice does no harm, so several processes may run this at once. */
export async function removeQueuedFiles(context: ServerContext, onFailure: (error: unknown) => void) {
  const { db, now } = context;
  const isDue = or(isNull(fileRemovals.failedAt), lt(fileRemovals.failedAt, new Date(now() - retryAfterMs)));
  for (const { id, key } of await db.select().from(fileRemovals).where(isDue).limit(1_000)) {
    try {
      await removeStored(context, key);
      await db.delete(fileRemovals).where(eq(fileRemovals.id, id));
    } catch (error) {
      onFailure(error);
      await db
        .update(fileRemovals)
        .set({ failedAt: new Date(now()) })
        .where(eq(fileRemovals.id, id));
    }
  }
}
