// What can be done with changes that the server rejected. Each function gives the records that it changed.
import type { Refusal } from "@restoration/core/records/applyEdit";
import type { Author } from "@restoration/core/records/mergeEdit";
import { and, max } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { queuedChanges } from "@/database/tables/records";
import { enqueue, isRejected, type QueuedChange } from "../records/changeQueue";
import { layUnsentEdits } from "../records/layUnsentEdits";
import { isAmong } from "../records/localRows";
import { markRejected } from "./applyReply";

export const rejectedAmong = (sequences: readonly number[]) =>
  and(isRejected, isAmong(queuedChanges.sequence, sequences));

export async function requeueRejected(db: Queries, author: Author, sequences: readonly number[]) {
  const entries = await db
    .update(queuedChanges)
    .set({ refusalCode: null, refusalReason: null, causeId: null })
    .where(rejectedAmong(sequences))
    .returning({ id: queuedChanges.recordId });
  return layUnsentEdits(db, author, [...new Set(entries.map(({ id }) => id))]);
}

export async function discardRejected(db: Queries, sequences: readonly number[]) {
  await db.delete(queuedChanges).where(rejectedAmong(sequences));
}

export async function addRejected(db: Queries, change: QueuedChange, jobId: string | null, refusal: Refusal) {
  await enqueue(db, [{ change, jobId }]);
  const [added] = await db.select({ sequence: max(queuedChanges.sequence) }).from(queuedChanges);
  await markRejected(db, [{ sequence: added?.sequence ?? 0, ...refusal }]);
}
