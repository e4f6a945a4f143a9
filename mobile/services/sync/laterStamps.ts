// A poor signal cuts a backlog into small requests. If its clock was wrong, the server must know how far it goes on.
import { hourMs } from "@restoration/core/drying/calendar";
import { mostLaterStamps } from "@restoration/core/protocol/sync";
import { allowedLeadMs } from "@restoration/core/sync/clocks";
import { and, gt } from "drizzle-orm";
import type { LocalDatabase } from "@/database/LocalDatabase";
import { queuedChanges } from "@/database/tables/records";
import { isSendable, readQueue, type QueuedChange } from "../records/changeQueue";
import type { Batch } from "./nextBatch";

function hasJumped({ updatedAt, clock }: QueuedChange, now: number) {
  const stampedAt = Date.parse(updatedAt);
  return (
    clock !== undefined && (stampedAt > now + allowedLeadMs || stampedAt + clock.offsetMs < clock.serverTime - hourMs)
  );
}

/** Only the two ends of each spell of work. */
export async function laterStamps(database: LocalDatabase, { changes }: Batch, now: number) {
  const last = changes.at(-1);
  if (!last || !hasJumped(last, now)) return undefined;
  const later = await database.read((db) => readQueue(db, and(isSendable, gt(queuedChanges.sequence, last.sequence))));
  const times = later.map(({ change }) => Date.parse(change.updatedAt));
  const isWithinSpell = (index: number) =>
    [times[index - 1], times[index + 1]].every((near = Infinity) => Math.abs(near - (times[index] ?? 0)) < hourMs);
  return later
    .flatMap(({ change: { updatedAt, clock } }, index) => (isWithinSpell(index) ? [] : { updatedAt, clock }))
    .slice(0, mostLaterStamps);
}
