// Takes in one reply: verdicts, rows, and unsent edits laid back on top. The caller makes it one transaction.
import { AppError } from "@restoration/core/protocol/errors";
import type { ChangeResult, SyncReply } from "@restoration/core/protocol/sync";
import type { SyncedRecord } from "@restoration/core/records/entities";
import type { Author } from "@restoration/core/records/mergeEdit";
import { and } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { queuedChanges } from "@/database/tables/records";
import { isPending } from "../records/changeQueue";
import { isTombstone, writeTombstones } from "../records/deletedRecords";
import { rebaseUnsentEdits } from "../records/rebaseUnsentEdits";
import { isAmong, writeServerRows } from "../records/localRows";
import type { Batch } from "./nextBatch";
import { markAllUnverified, verifyRows } from "./recovery";
import { reopenDeletions } from "./refusedDeletion";
import { markRejected, rejectDependants } from "./rejectedChanges";
import { rejectEntriesOfRejected } from "./sharedVerdicts";

/** Whether the reply judges exactly the changes that were sent. Anything else is some other request's reply. */
export function assertAnswers({ results, restored }: SyncReply, { changes }: Batch) {
  if (!restored && changes.some(({ changeId }, index) => results[index]?.changeId !== changeId)) {
    throw new AppError("offline");
  }
}

/** By change, never by record: an edit made while the request was away is still to be sent. */
async function acknowledge(db: Queries, { changes }: Batch, results: readonly ChangeResult[]) {
  if (results.length === 0) return;
  const judged = changes.map(({ sequence }, index) => ({ sequence, ...results[index] }));
  const settled = judged.filter(({ outcome }) => outcome !== "rejected").map(({ sequence }) => sequence);
  await db.delete(queuedChanges).where(isAmong(queuedChanges.sequence, settled));
  await markRejected(
    db,
    judged.filter(({ outcome }) => outcome === "rejected"),
  );
}

async function idsWithUnsentEdits(db: Queries, ids: readonly string[]) {
  const [anyQueued] = await db.select({ id: queuedChanges.recordId }).from(queuedChanges).limit(1);
  if (!anyQueued) return [];
  const entries = await db
    .select({ id: queuedChanges.recordId })
    .from(queuedChanges)
    .where(and(isPending, isAmong(queuedChanges.recordId, ids)));
  return entries.map(({ id }) => id);
}

/** Gives the records that changed, each as it now stands. */
export async function applyReply(db: Queries, author: Author, sent: Batch, reply: SyncReply, recovering: boolean) {
  if (reply.restored) await markAllUnverified(db);
  const offeredIds = reply.restored ? [] : sent.recovered.map(({ id }) => id);
  const rows: readonly SyncedRecord[] = recovering ? await verifyRows(db, reply, offeredIds) : reply.rows;

  await acknowledge(db, sent, reply.results);
  await writeServerRows(
    db,
    rows.filter((row) => !isTombstone(row)),
  );
  await writeTombstones(db, rows.filter(isTombstone));
  if (offeredIds.length > 0) await reopenDeletions(db, author, sent.recovered, rows);
  const hasRejection = reply.results.some(({ outcome }) => outcome === "rejected");
  const orphaned = hasRejection ? [...(await rejectDependants(db)), ...(await rejectEntriesOfRejected(db))] : [];

  const changed = new Map(rows.map((row) => [row.id, row]));
  const unanswered = sent.changes.map(({ id }) => id).filter((id) => !changed.has(id));
  const toRebuild = new Set([...unanswered, ...orphaned, ...(await idsWithUnsentEdits(db, [...changed.keys()]))]);
  for (const record of await rebaseUnsentEdits(db, author, [...toRebuild])) changed.set(record.id, record);
  return [...changed.values()];
}
