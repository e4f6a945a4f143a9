// A removed member's phone drops the company's records, and keeps its own unsent work in case they are invited back.
import { jobIdOf } from "@restoration/core/records/entities";
import { loadWithLineage, referencesOf } from "@restoration/core/records/lineage";
import { and, eq, not, sql } from "drizzle-orm";
import type { LocalDatabase, Queries } from "@/database/LocalDatabase";
import { unverifiedRecords, localRecords, queuedChanges } from "@/database/tables/records";
import { readQueue } from "../records/changeQueue";
import { isAmong, selectRows } from "../records/localRows";
import { savedProgress } from "../records/syncProgress";

/**
 * The chambers and points of new work, but never its job, which names the client. If they are deleted meanwhile the
 * server will not send them again, and a reading cannot be moved without its point's goal and scale.
 */
async function placesOfUnsentWork(db: Queries) {
  const made = new Set((await readQueue(db, eq(queuedChanges.creates, true))).map(({ recordId }) => recordId));
  const changes = await readQueue(db, isAmong(queuedChanges.recordId, [...made]));
  const named = changes.flatMap(({ change }) => referencesOf(change.fields));
  const lineage = await loadWithLineage(named, (ids) => selectRows(db, isAmong(localRecords.id, ids)));
  return [...lineage.values()].filter((row) => row.entity !== "job" && jobIdOf(row) !== null).map(({ id }) => id);
}

/** Only for a database whose services are stopped. */
export const dropSyncedData = (database: LocalDatabase) =>
  database.write(async ({ db }) => {
    const isKept = isAmong(localRecords.id, await placesOfUnsentWork(db));
    await db.delete(localRecords).where(and(sql`${localRecords.serverCopy} is not 'null'`, not(isKept)));
    await db.delete(unverifiedRecords);
    await savedProgress.clear(db);
  });
