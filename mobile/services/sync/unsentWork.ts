// What the Sync screen lists: the oldest waiting changes, and the rejected ones gathered under their cause.
import { kindOf } from "@restoration/core/records/entities";
import type { FindRecord } from "@restoration/core/records/lineage";
import type { Author } from "@restoration/core/records/mergeEdit";
import { and, eq } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { queuedChanges } from "@/database/tables/records";
import { isPending, isRejected, readQueue, type QueueEntry } from "../records/changeQueue";
import { describeChange, wordingFor, type Units } from "./describeChange";
import { isLostRow } from "./lostRows";
import { movableAmong } from "./moveRejected";
import { recordsBehind } from "./queueContext";
import { describeRefusedDeletion } from "./refusedDeletion";

const mostWaitingListed = 30;

/** Each group is led by the change whose rejection explains the rest. */
function groupByCause(rejected: readonly QueueEntry[]) {
  const creations = new Map(rejected.filter(({ creates }) => creates).map((entry) => [entry.recordId, entry]));
  const byChangeId = new Map(rejected.map((entry) => [entry.change.changeId, entry]));
  const leaderOf = (entry: QueueEntry): QueueEntry => {
    const described = entry.change.describes?.map(({ changeId }) => byChangeId.get(changeId)).find(Boolean);
    if (described) return leaderOf(described);
    const parent = entry.refusalCode === "not_found" ? creations.get(entry.causeId ?? "") : undefined;
    if (parent && isLostRow(parent)) return parent;
    return parent && parent.sequence < entry.sequence ? leaderOf(parent) : entry;
  };

  const groups = new Map<string, { leader: QueueEntry; entries: QueueEntry[] }>();
  for (const entry of rejected) {
    const leader = leaderOf(entry);
    const isLost = leader.refusalCode === "not_found" && isLostRow(leader);
    const key = `${leader.refusalCode} ${isLost ? `lost ${leader.jobId}` : (leader.causeId ?? leader.sequence)}`;
    const group = groups.get(key) ?? { leader, entries: [] };
    group.entries.push(entry);
    groups.set(key, group);
  }
  return [...groups.values()];
}

function explanationOf(leader: QueueEntry, find: FindRecord, causeName: string | undefined) {
  const { refusalCode, refusalReason, causeId } = leader;
  const cause = find(causeId ?? "");
  const reason = (refusalReason ?? "The server gave no reason").replace(/\.$/, "");
  if (refusalCode === "deleted" && cause) {
    const deleted = `The ${kindOf(cause.entity).noun}${causeName ? ` “${causeName}”` : ""} was deleted`;
    return isLostRow(leader)
      ? `${deleted} after a restore from backup lost this work. It may be a colleague's: moving it puts it under your name.`
      : `${deleted} before this work was sent.`;
  }
  if (isLostRow(leader)) return `${reason}. Retry sends it again under your name.`;
  if (refusalCode === "job_locked") return `${reason}. This work is sent by itself once the job can be edited again.`;
  return refusalCode === "not_found" ? `${reason}. This work is sent by itself when that arrives.` : `${reason}.`;
}

export async function readUnsentWork(db: Queries, author: Author, units: Units, now: number) {
  const rejected = await readQueue(db, isRejected);
  const waiting = await readQueue(db, and(isPending, eq(queuedChanges.automatic, false)), mostWaitingListed);
  const known = await recordsBehind(db, author, [...rejected, ...waiting]);
  const find = (id: string) => known.get(id);
  const titleIn = (entry: QueueEntry, id: string | null) => wordingFor(entry, find, units).titleOf(id);
  const describe = (entry: QueueEntry) => describeChange(entry, find, units);
  const groups = groupByCause(rejected);
  const deletions = await Promise.all(groups.map(({ leader }) => describeRefusedDeletion(db, leader, units, now)));

  return {
    waiting: waiting.map((entry) => ({ ...describe(entry), jobName: titleIn(entry, entry.jobId) })),
    rejected: groups.map(({ leader, entries }, index) => {
      const byHand = entries.filter(({ automatic }) => !automatic);
      const listed = byHand.length > 0 ? byHand : entries;
      const movable = new Set(leader.refusalCode === "deleted" || isLostRow(leader) ? movableAmong(entries) : []);
      const movableCount = listed.filter((entry) => movable.has(entry)).length;
      return {
        key: leader.sequence,
        code: leader.refusalCode,
        jobId: leader.jobId,
        title: titleIn(leader, leader.jobId) ?? (leader.jobId ? "Job" : "Company details"),
        explanation: explanationOf(leader, find, titleIn(leader, leader.causeId)),
        canMove: movableCount > 0,
        movableCount,
        deletion: deletions[index],
        sequences: entries.map(({ sequence }) => sequence),
        changes: listed.map(describe),
      };
    }),
  };
}

export type UnsentWork = Awaited<ReturnType<typeof readUnsentWork>>;
export type RejectedGroup = UnsentWork["rejected"][number];
