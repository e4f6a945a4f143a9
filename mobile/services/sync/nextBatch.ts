// What one request carries, within the server's limits.
import { versionedEntity } from "@restoration/core/protocol/sync";
import type { SyncedRecord } from "@restoration/core/records/entities";
import { limits } from "@restoration/core/records/limits";
import { sql } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { queuedChanges } from "@/database/tables/records";
import { isSendable, type QueuedChange } from "../records/changeQueue";
import { withVersionsNeeded } from "./heldChanges";
import { rowsToOffer } from "./recovery";

export interface Batch {
  /** `needs` is the oldest schema version that stores all of the change. */
  changes: (QueuedChange & { sequence: number; needs: number })[];
  recovered: SyncedRecord[];
}

export const emptyBatch: Batch = { changes: [], recovered: [] };

export const asSent = ({ changes, recovered }: Batch) => ({
  changes: changes.map((change) => ({
    ...change,
    entity: versionedEntity(change.entity, change.needs),
    needs: undefined,
  })),
  recovered,
});

/** No character takes more than three bytes, which leaves a quarter for the rest of the request. */
const mostCharacters = limits.syncBytes / 4;

/** As many as fit, and always the first. */
function fitting<Item>(items: Item[], textOf: (item: Item) => string, share: number) {
  let characters = 0;
  const firstOver = items.findIndex((item) => (characters += textOf(item).length) > mostCharacters * share);
  return firstOver < 0 ? items : items.slice(0, Math.max(1, firstOver));
}

const countFor = (share: number) => Math.ceil(limits.syncChanges * share);

/** `share` is the part of a full request to fill. */
export async function nextChanges(db: Queries, share: number, afterSequence = 0): Promise<Batch> {
  const entries = await db.values<[number, string]>(sql`
    select sequence, change from ${queuedChanges}
    where sequence > ${afterSequence} and ${isSendable} order by sequence limit ${countFor(share)}`);
  const changes = fitting(entries, ([, text]) => text, share).map(([sequence, text]) =>
    Object.assign(JSON.parse(text) as QueuedChange, { sequence }),
  );
  return { changes: await withVersionsNeeded(db, changes, afterSequence), recovered: [] };
}

export async function nextRecovered(db: Queries, share: number): Promise<Batch> {
  const texts = fitting(await rowsToOffer(db, countFor(share)), (text) => text, share);
  return { changes: [], recovered: texts.map((text) => JSON.parse(text) as SyncedRecord) };
}
