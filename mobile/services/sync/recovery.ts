// After the server is restored from a backup, every row that the phone holds is unverified. It pulls everything again,
// and hands back the rows that did not come, or came different.
import type { SyncReply } from "@restoration/core/protocol/sync";
import { isEntityName, type SyncedRecord } from "@restoration/core/records/entities";
import type { Author } from "@restoration/core/records/mergeEdit";
import type { Row } from "@restoration/core/sync/fieldVersions";
import { desc, eq, sql } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { unverifiedRecords, localRecords } from "@/database/tables/records";
import { rebaseUnsentEdits } from "../records/rebaseUnsentEdits";
import { isAmong, serverRowText } from "../records/localRows";
import { keepLostEdits, keepLostRows } from "./lostRows";

export async function markAllUnverified(db: Queries) {
  await db.run(sql`
    insert or replace into ${unverifiedRecords} (id) select id from ${localRecords} where server_copy is not 'null'`);
}

/** The rows that may be written. One that differs from a unverified row is held off until that has been handed back. */
export async function verifyRows(db: Queries, reply: SyncReply, offeredIds: readonly string[]) {
  const rows: readonly Row[] = reply.rows;
  await db.update(unverifiedRecords).set({ offered: true }).where(isAmong(unverifiedRecords.id, offeredIds));
  const unverified = await db
    .select({
      id: unverifiedRecords.id,
      offered: unverifiedRecords.offered,
      offeredText: sql<string | null>`iif(${unverifiedRecords.offered}, ${serverRowText}, null)`,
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
  const answers = new Map(rows.map((row) => [row.id, row]));
  for (const { id, offeredText } of unverified) {
    const answer = answers.get(id);
    const stranded = reply.strandedEdits?.find((each) => each.id === id);
    if (offeredText && answer) await keepLostEdits(db, JSON.parse(offeredText) as Row, answer, stranded);
  }
  await db.delete(unverifiedRecords).where(
    isAmong(
      unverifiedRecords.id,
      accepted.map(({ id }) => id),
    ),
  );
  return accepted;
}

/**
 * Members first, so that a removal returns soonest and together with any later invitation. Deletions last, or one
 * would hide for good what had been moved out from under it.
 */
export async function rowsToOffer(db: Queries, limit: number) {
  const rows = await db
    .select({ text: serverRowText })
    .from(unverifiedRecords)
    .innerJoin(localRecords, eq(localRecords.id, unverifiedRecords.id))
    .where(eq(unverifiedRecords.offered, false))
    .orderBy(desc(eq(localRecords.entity, "member")), localRecords.deleted)
    .limit(limit);
  return rows.map(({ text }) => text);
}

/** The rows that the server would not take back become rejected work. One of a later version's kinds is left as it is. */
export async function settleUnrecovered(db: Queries, author: Author): Promise<SyncedRecord[]> {
  const left = await db
    .select({ text: serverRowText })
    .from(unverifiedRecords)
    .innerJoin(localRecords, eq(localRecords.id, unverifiedRecords.id));
  const rows = left
    .flatMap(({ text }) => (JSON.parse(text) as Row | null) ?? [])
    .filter(({ entity }) => isEntityName(entity));
  const ids = rows.map(({ id }) => id);
  await keepLostRows(db, rows);
  await db.delete(unverifiedRecords);
  await db.update(localRecords).set({ serverCopy: "null" }).where(isAmong(localRecords.id, ids));
  return rebaseUnsentEdits(db, author, ids);
}
