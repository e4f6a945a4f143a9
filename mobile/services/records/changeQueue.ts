// The queue of changes: adding to it, and reading it back.
import type { Change } from "@restoration/core/protocol/sync";
import { isAutomatic } from "@restoration/core/records/activity";
import type { Edit } from "@restoration/core/records/entities";
import { correctTimes, likelyOffset } from "@restoration/core/sync/clocks";
import { sql, type SQLWrapper } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { queuedChanges } from "@/database/tables/records";

export type QueuedChange = Omit<Change, "entity" | "fields"> & Edit;

export async function enqueue(db: Queries, entries: readonly { change: QueuedChange; jobId: string | null }[]) {
  const columns = entries.map(({ change, jobId }) => {
    const creates = change.seenRevision === undefined;
    return [
      change.id,
      change.entity,
      jobId,
      Number(creates),
      Number(isAutomatic(change.entity, change.fields)),
      change,
    ];
  });
  await db.run(sql`
    insert into ${queuedChanges} (record_id, entity, job_id, creates, automatic, change)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value -> 5
    from json_each(${JSON.stringify(columns)})`);
}

export const isSendable = sql`${queuedChanges.refusalCode} is null`;
/** It waits for the server to be upgraded. */
export const isHeld = sql`${queuedChanges.refusalCode} is 'server_outdated'`;
export const isPending = sql`(${isSendable} or ${isHeld})`;
export const isRejected = sql`(${queuedChanges.refusalCode} is not null and not ${isHeld})`;

/** Oldest first. */
export async function readQueue(db: Queries, where: SQLWrapper | undefined, limit = -1) {
  const entries = await db
    .select()
    .from(queuedChanges)
    .where(where?.getSQL())
    .orderBy(queuedChanges.sequence)
    .limit(limit);
  return entries.map((entry) => ({ ...entry, change: JSON.parse(entry.change) as QueuedChange }));
}

export type QueueEntry = Awaited<ReturnType<typeof readQueue>>[number];

/** The change with its times as the server will probably set them, so that a wrong clock does not misplace it on screen. */
export function asShown(change: QueuedChange) {
  const stampedAt = Date.parse(change.updatedAt);
  const madeAt = stampedAt + likelyOffset(stampedAt, change.clock);
  return { edit: correctTimes(change, stampedAt, madeAt), madeAt: new Date(madeAt).toISOString() };
}
