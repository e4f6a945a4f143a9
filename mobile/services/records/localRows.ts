// Reads and writes the local records in bulk: many rows to a statement, in one parameter.
import { asKnown } from "@restoration/core/records/choices";
import { jobIdOf, type SyncedRecord } from "@restoration/core/records/entities";
import type { Row } from "@restoration/core/sync/fieldVersions";
import { sql, type SQLWrapper } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import { unitColumns } from "../drying/unitColumns";
import { jobListColumns } from "../jobs/jobListColumns";

export const isAmong = (column: SQLWrapper, values: readonly (string | number)[]) =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;

/** For reading only. What is handed back to the server must be the stored text, or its seal is broken. */
export const parseRow = (text: string) => asKnown(JSON.parse(text) as Row);

/** The `data` of a selection. It comes as one text, because each value that SQLite hands over has a cost of its own. */
export async function rowsFrom(db: Queries, selection: SQLWrapper) {
  const [[joined] = []] = await db.values<[string | null]>(sql`select group_concat(data) from (${selection})`);
  return (JSON.parse(`[${joined ?? ""}]`) as Row[]).map(asKnown);
}

export const selectRows = (db: Queries, where: SQLWrapper | undefined) =>
  rowsFrom(db, sql`select data from ${localRecords} where ${where}`);

/** The server's own row, whatever is laid over it. It reads "null" for a record that the server does not have. */
export const serverRowText = sql<string>`coalesce(${localRecords.serverCopy}, ${localRecords.data})`;

export async function updateJobsList(db: Queries, rows: readonly SyncedRecord[]) {
  const jobs = rows
    .filter((row) => row.entity === "job")
    .map((job) => ({ id: job.id, ...jobListColumns(asKnown(job)) }));
  if (jobs.length === 0) return;
  await db.run(sql`
    update ${localRecords}
    set list_status = value ->> 'listStatus', list_order = value ->> 'listOrder', list_text = value ->> 'listText'
    from json_each(${JSON.stringify(jobs)}) where records.id = value ->> 'id'`);
}

export async function updateUnitIndex(db: Queries, rows: readonly SyncedRecord[]) {
  const placed = rows.flatMap((row) =>
    row.entity === "equipment" ? { id: row.id, ...unitColumns(asKnown(row)) } : [],
  );
  if (placed.length === 0) return;
  await db.run(sql`
    update ${localRecords} set unit_key = value ->> 'unitKey', unit_order = value ->> 'unitOrder'
    from json_each(${JSON.stringify(placed)}) where records.id = value ->> 'id'`);
}

/** Larger statements are no quicker, and their text lingers in memory. */
const rowsPerStatement = 200;

async function upsert(db: Queries, rows: readonly SyncedRecord[], copyOfNew: string | null, copyOfHeld: SQLWrapper) {
  for (let from = 0; from < rows.length; from += rowsPerStatement) {
    // The other columns are the key, because SQLite would parse the whole row again to take them from beside it.
    const entries = rows
      .slice(from, from + rowsPerStatement)
      .map((row) => [JSON.stringify([row.id, row.entity, jobIdOf(row), Number(Boolean(row.deletedAt))]), row]);
    await db.run(sql`
    insert into ${localRecords} (id, entity, job_id, deleted, data, server_copy)
    select key ->> 0, key ->> 1, key ->> 2, key ->> 3, value, ${copyOfNew}
    from json_each(${JSON.stringify(Object.fromEntries(entries))}) where true
    on conflict (id) do update set deleted = excluded.deleted, data = excluded.data, server_copy = ${copyOfHeld}`);
  }
  await updateJobsList(db, rows);
  await updateUnitIndex(db, rows);
}

export const writeServerRows = (db: Queries, rows: readonly SyncedRecord[]) => upsert(db, rows, null, sql`null`);

/** Keeps the server's row underneath. */
export const writeEditedRows = (db: Queries, rows: readonly SyncedRecord[]) => upsert(db, rows, "null", serverRowText);

/** Gives the records as listeners should hear of them: deleted. */
export async function removeRows(db: Queries, where: SQLWrapper): Promise<SyncedRecord[]> {
  const rows = await selectRows(db, where);
  await db.run(sql`delete from ${localRecords} where ${where}`);
  return rows.map((row) => ({ ...row, deletedAt: row.deletedAt ?? row.updatedAt }));
}
