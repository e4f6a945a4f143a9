// A plain connection for backup and restore, which must see the database as it is and not migrate it.
import pg from "pg";
import { cannotOpenDatabase } from "../launch/LaunchError";

export async function withPostgres<Result>(databaseUrl: string, work: (client: pg.Client) => Promise<Result>) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: unknown) => {
    throw cannotOpenDatabase("at DATABASE_URL", error);
  });
  return work(client).finally(() => client.end());
}

/** False too when there is no such table. */
export async function holdsRows(client: pg.Client, table: string) {
  const found = await client.query("select where to_regclass($1) is not null", [table]);
  return found.rowCount === 1 && (await client.query(`select from ${table} limit 1`)).rowCount === 1;
}
