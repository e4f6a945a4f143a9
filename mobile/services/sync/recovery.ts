// After the server is restored from a backup, the phone doubts every row that it holds. It pulls everything again,
// and hands back the rows that did not come, or came different.
import type { SyncedRecord } from "@restoration/core/records/entities";
import type { Author } from "@restoration/core/records/mergeEdit";
import type { Row } from "@restoration/core/sync/stamps";
import { eq, sql } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { doubtedRecords, localRecords } from "@/database/tables/records";
import { layUnsentEdits } from "../records/layUnsentEdits";
import { isAmong, serverRowText } from "../records/localRows";

export async function doubtEverything(db: Queries) {
  await db.run(sql`
    insert or replace into ${doubtedRecords} (id) select id from ${localRecords} where server_copy is not 'null'`);
}

/** The rows that may be written. One that differs from a doubted row is held off until that has been handed back. */
export async function settleDoubts(db: Queries, rows: readonly Row[], offeredIds: readonly string[]) {
  await db.update(doubtedRecords).set({ offered: true }).where(isAmong(doubtedRecords.id, offeredIds));
  const doubted = await db
    .select({ id: doubtedRecords.id, offered: doubtedRecords.offered, seal: sql<string>`${serverRowText} ->> 'seal'` })
    .from(doubtedRecords)
    .innerJoin(localRecords, eq(localRecords.id, doubtedRecords.id))
    .where(
      isAmong(
        doubtedRecords.id,
        rows.map(({ id }) => id),
      ),
    );

  const unofferedSeals = new Map(doubted.filter(({ offered }) => !offered).map(({ id, seal }) => [id, seal]));
  const accepted = rows.filter(({ id, seal }) => (unofferedSeals.get(id) ?? seal) === seal);
  await db.delete(doubtedRecords).where(
    isAmong(
      doubtedRecords.id,
      accepted.map(({ id }) => id),
    ),
  );
  return accepted;
}

export async function rowsToOffer(db: Queries, limit: number) {
  const rows = await db
    .select({ text: serverRowText })
    .from(doubtedRecords)
    .innerJoin(localRecords, eq(localRecords.id, doubtedRecords.id))
    .where(eq(doubtedRecords.offered, false))
    .limit(limit);
  return rows.map(({ text }) => text);
}

/** Forgets the rows that the server would not take back: members and reports. */
export async function dropUnrecovered(db: Queries, author: Author): Promise<SyncedRecord[]> {
  const ids = (await db.delete(doubtedRecords).returning()).map(({ id }) => id);
  await db.update(localRecords).set({ serverCopy: "null" }).where(isAmong(localRecords.id, ids));
  return layUnsentEdits(db, author, ids);
}
