// After the server is restored from a backup, every row that the phone holds is unverified. It pulls everything again,
// and hands back the rows that did not come, or came different.
import type { SyncedRecord } from "@restoration/core/records/entities";
import type { Author } from "@restoration/core/records/mergeEdit";
import type { Row } from "@restoration/core/sync/fieldVersions";
import { eq, sql } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { unverifiedRecords, localRecords } from "@/database/tables/records";
import { rebaseUnsentEdits } from "../records/rebaseUnsentEdits";
import { isAmong, serverRowText } from "../records/localRows";

export async function markAllUnverified(db: Queries) {
  await db.run(sql`
    insert or replace into ${unverifiedRecords} (id) select id from ${localRecords} where server_copy is not 'null'`);
}

/** The rows that may be written. One that differs from a unverified row is held off until that has been handed back. */
export async function verifyRows(db: Queries, rows: readonly Row[], offeredIds: readonly string[]) {
  await db.update(unverifiedRecords).set({ offered: true }).where(isAmong(unverifiedRecords.id, offeredIds));
  const unverified = await db
    .select({
      id: unverifiedRecords.id,
      offered: unverifiedRecords.offered,
      seal: sql<string>`${serverRowText} ->> 'seal'`,
    })
    .from(unverifiedRecords)
    .innerJoin(localRecords, eq(localRecords.id, unverifiedRecords.id))
    .where(
      isAmong(
        unverifiedRecords.id,
        rows.map(({ id }) => id),
      ),
    );

  const unofferedSeals = new Map(unverified.filter(({ offered }) => !offered).map(({ id, seal }) => [id, seal]));
  const accepted = rows.filter(({ id, seal }) => (unofferedSeals.get(id) ?? seal) === seal);
  await db.delete(unverifiedRecords).where(
    isAmong(
      unverifiedRecords.id,
      accepted.map(({ id }) => id),
    ),
  );
  return accepted;
}

export async function rowsToOffer(db: Queries, limit: number) {
  const rows = await db
    .select({ text: serverRowText })
    .from(unverifiedRecords)
    .innerJoin(localRecords, eq(localRecords.id, unverifiedRecords.id))
    .where(eq(unverifiedRecords.offered, false))
    .limit(limit);
  return rows.map(({ text }) => text);
}

/** Forgets the rows that the server would not take back: members and reports. */
export async function dropUnrecovered(db: Queries, author: Author): Promise<SyncedRecord[]> {
  const ids = (await db.delete(unverifiedRecords).returning()).map(({ id }) => id);
  await db.update(localRecords).set({ serverCopy: "null" }).where(isAmong(localRecords.id, ids));
  return rebaseUnsentEdits(db, author, ids);
}
