// Backs up a test server's database and puts it back, on either kind of PostgreSQL.
import { sql } from "drizzle-orm";

/** Every table's rows, as JSON text. From one snapshot, as `pg_dump` takes them, since a sync may be committing. */
export const copyTables = (server) =>
  server.context.db.transaction(
    async (tx) => {
      const { rows: tables } = await tx.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
      const copies = [];
      for (const { tablename } of tables) {
        const table = sql.identifier(tablename);
        const { rows } = await tx.execute(sql`select coalesce(json_agg(t), '[]')::text as json from ${table} t`);
        copies.push({ name: tablename, table, json: rows[0].json });
      }
      return copies;
    },
    { isolationLevel: "repeatable read" },
  );

/** Resolves to the function that restores this moment. Files are left as they are. */
export async function backUpDatabase(server) {
  const copies = await copyTables(server);
  return () =>
    server.context.db.transaction(async (tx) => {
      // Foreign keys are not checked in this role, so the tables can go back in any order.
      await tx.execute(sql`set local session_replication_role = replica`);
      for (const { table, json } of copies) {
        await tx.execute(sql`delete from ${table}`);
        await tx.execute(
          sql`insert into ${table} overriding system value select * from json_populate_recordset(null::${table}, ${json}::text::json)`,
        );
      }
    });
}
