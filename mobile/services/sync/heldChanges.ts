// Changes that wait for the server to be upgraded. They stay pending, and so on screen, but are not sent.
import type { ChangeResult, SyncReply } from "@restoration/core/protocol/sync";
import { schemaVersion, versionNeeded } from "@restoration/core/sync/schemaVersions";
import { and, lte, or } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { queuedChanges } from "@/database/tables/records";
import { isHeld, isPending, readQueue, type QueuedChange } from "../records/changeQueue";
import { isAmong } from "../records/localRows";
import type { Batch } from "./nextBatch";

/** Version 1 ignores what a deletion says it saw, and would take a colleague's unseen work with it. */
const ownNeed = (change: QueuedChange) =>
  Math.max(change.seen ? 2 : 1, versionNeeded(change, change.seenRevision === undefined));

const recordsNamed = ({ id, describes = [] }: QueuedChange) => [id, ...describes.map((edit) => edit.id)];

/** A change never overtakes an earlier one to its record, or one that it describes, so it needs what they need. */
export async function withVersionsNeeded(
  db: Queries,
  changes: (QueuedChange & { sequence: number })[],
  sentUpTo: number,
): Promise<Batch["changes"]> {
  if (changes.length === 0) return [];
  const { recordId, sequence } = queuedChanges;
  const ids = changes.flatMap(recordsNamed);
  const ahead = await readQueue(db, and(isPending, or(isHeld, lte(sequence, sentUpTo)), isAmong(recordId, ids)));
  const needs = new Map<string, number>();
  const raise = (change: QueuedChange, need: number) => {
    const highest = Math.max(need, ...recordsNamed(change).map((id) => needs.get(id) ?? 1));
    needs.set(change.id, highest);
    return highest;
  };
  for (const { change, refusalCode } of ahead) raise(change, refusalCode ? schemaVersion : ownNeed(change));
  return changes.map((change) => Object.assign(change, { needs: raise(change, ownNeed(change)) }));
}

/** The reply's verdicts, with a hold for each change that the server is too old for, and for what is made on those. */
export async function withHolds(db: Queries, { changes }: Batch, reply: SyncReply) {
  if (reply.schemaVersion >= schemaVersion) return reply.results;
  const held = await db.select({ id: queuedChanges.recordId }).from(queuedChanges).where(isHeld);
  const heldIds = new Set(held.map(({ id }) => id));
  return reply.results.map((result, index): ChangeResult => {
    const change = changes[index];
    if (!change || result.outcome !== "rejected") return result;
    const isOnHeld = result.code === "not_found" && heldIds.has(result.causeId ?? "");
    if (change.needs <= reply.schemaVersion && !isOnHeld) return result;
    heldIds.add(change.id);
    return { changeId: result.changeId, outcome: "rejected", code: "server_outdated" };
  });
}

export async function releaseHeld(db: Queries) {
  await db.update(queuedChanges).set({ refusalCode: null }).where(isHeld);
}
