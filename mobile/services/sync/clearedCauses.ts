// Finds the rejected changes that the server would now accept: their job is unlocked, or their parent has arrived.
import { jobAccess } from "@restoration/core/access/jobAccess";
import type { SyncReply } from "@restoration/core/protocol/sync";
import type { SyncedRecord } from "@restoration/core/records/entities";
import { and, eq, inArray } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { prepared } from "@/database/prepared";
import { localRecords, queuedChanges } from "@/database/tables/records";
import { isRejected } from "../records/changeQueue";
import { serverRowText } from "../records/localRows";

const waitingQuery = prepared((db) => {
  const { sequence, refusalCode, causeId } = queuedChanges;
  return db
    .select({ sequence, refusalCode, causeText: serverRowText })
    .from(queuedChanges)
    .innerJoin(localRecords, eq(localRecords.id, causeId))
    .where(and(isRejected, inArray(refusalCode, ["job_locked", "not_found"])));
});

export async function sequencesWithClearedCause(db: Queries, { entitlement, serverTime }: SyncReply) {
  const waiting = await waitingQuery(db).all();
  const cleared = waiting.filter((entry) => {
    const cause = JSON.parse(entry.causeText) as SyncedRecord | null;
    if (entry.refusalCode === "not_found" || cause?.entity !== "job") return cause !== null;
    // Under a deleted job the answer changes too: the work can then only be moved.
    return cause.deletedAt !== null || jobAccess(cause, entitlement, Date.parse(serverTime)).canEdit;
  });
  return cleared.map((entry) => entry.sequence);
}
