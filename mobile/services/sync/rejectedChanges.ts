// Sets rejected changes aside in the queue, and puts them back or discards them.
import type { ChangeResult } from "@restoration/core/protocol/sync";
import type { Refusal } from "@restoration/core/records/applyEdit";
import { referenceFields } from "@restoration/core/records/lineage";
import type { Author } from "@restoration/core/records/mergeEdit";
import { and, max, sql } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { queuedChanges } from "@/database/tables/records";
import { enqueue, isPending, isRejected, type QueuedChange } from "../records/changeQueue";
import { rebaseUnsentEdits } from "../records/rebaseUnsentEdits";
import { isAmong } from "../records/localRows";

export const rejectedAmong = (sequences: readonly number[]) =>
  and(isRejected, isAmong(queuedChanges.sequence, sequences));

export async function markRejected(
  db: Queries,
  rejections: readonly (Pick<ChangeResult, "code" | "reason" | "causeId"> & { sequence: number })[],
) {
  if (rejections.length === 0) return;
  await db.run(sql`
    update ${queuedChanges}
    set refusal_code = coalesce(value ->> 'code', 'invalid'), refusal_reason = value ->> 'reason', cause_id = value ->> 'causeId'
    from json_each(${JSON.stringify(rejections)}) where sequence = value ->> 'sequence'`);
}

/** What is made on a rejected record cannot be accepted either, and must stay with it. Gives the records' ids. */
export async function rejectDependants(db: Queries) {
  const ids: string[] = [];
  for (const path of [...referenceFields.map((field) => `$.fields.${field}`), "$.id"]) {
    const marked = await db.values<[string]>(sql`
      update ${queuedChanges}
      set refusal_code = 'not_found', refusal_reason = 'What it belongs to was not accepted', cause_id = change ->> ${path}
      where ${isPending}
        and change ->> ${path} in (select record_id from ${queuedChanges} where ${isRejected} and creates)
      returning record_id`);
    ids.push(...marked.flat());
  }
  return ids;
}

/** Gives the records as they now stand. */
export async function requeueRejected(db: Queries, author: Author, sequences: readonly number[]) {
  const entries = await db
    .update(queuedChanges)
    .set({ refusalCode: null, refusalReason: null, causeId: null })
    .where(rejectedAmong(sequences))
    .returning({ id: queuedChanges.recordId });
  return rebaseUnsentEdits(db, author, [...new Set(entries.map(({ id }) => id))]);
}

export async function discardRejected(db: Queries, sequences: readonly number[]) {
  await db.delete(queuedChanges).where(rejectedAmong(sequences));
}

export async function addRejected(db: Queries, change: QueuedChange, jobId: string | null, refusal: Refusal) {
  await enqueue(db, [{ change, jobId }]);
  const [added] = await db.select({ sequence: max(queuedChanges.sequence) }).from(queuedChanges);
  await markRejected(db, [{ sequence: added?.sequence ?? 0, ...refusal }]);
}
