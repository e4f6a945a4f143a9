// Opens PostgreSQL, or its embedded build, and brings it up to date.
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Settings } from "../settings";
import { listenerOn } from "./listenerOn";
import { openPool } from "./openPool";

/**
 * The database, or a transaction on it. The embedded database has one connection, so code inside a transaction
 * must query through that transaction or it waits for ever.
 */
export type Database = PgDatabase<PgQueryResultHKT>;

export interface OpenDatabase {
  db: Database;
  /** Hears the channel's notices until `onLost`. Resolves with the function that stops it. */
  listen(channel: string, onNotice: (payload: string) => void, onLost: () => void): Promise<() => Promise<void>>;
  close(): Promise<void>;
}

export const migrationsFolder = fileURLToPath(new URL("migrations", import.meta.url));

async function openPostgres(connectionString: string, onConnectionLost: () => void): Promise<OpenDatabase> {
  // Apart from the pool, whose timeouts would cut a long migration short.
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 }).on("error", onConnectionLost);
  await client.connect();
  try {
    // Processes that start together take turns; the lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
  return { ...openPool(connectionString, onConnectionLost), listen: listenerOn(connectionString) };
}

// Loaded on demand, so that a production server does not carry a second database in memory.
const openEmbedded = async (folder: string): Promise<OpenDatabase> =>
  (await import("./openEmbedded")).openEmbedded(folder, migrationsFolder);

export const openDatabase = (
  { databaseUrl, dataDir }: Pick<Settings, "databaseUrl" | "dataDir">,
  onConnectionLost: () => void,
) => (databaseUrl ? openPostgres(databaseUrl, onConnectionLost) : openEmbedded(join(dataDir, "database")));
