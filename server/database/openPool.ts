// Connections to PostgreSQL that nothing can hold for ever.
import { AppError } from "@restoration/core/protocol/errors";
import { sql } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Database } from "./openDatabase";

const silentHolderMs = 15_000;

/** PostgreSQL enforces these itself, so they also end the hold of a server process that has frozen. */
const timeouts = {
  lock_timeout: 5_000,
  statement_timeout: 25_000,
  idle_in_transaction_session_timeout: silentHolderMs,
  options: `-c tcp_user_timeout=${silentHolderMs}`,
};

/** For a transaction whose work grows with a company's data, such as deleting all of it. */
export const liftStatementTimeout = (tx: Database) => tx.execute(sql`set local statement_timeout = 0`);

export function openPool(connectionString: string, onConnectionLost: () => void) {
  const pool = new pg.Pool({
    connectionString,
    max: 20,
    // Statements that a transaction makes together then share a round trip.
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: silentHolderMs,
    ...timeouts,
  });
  // Unheard, these events would end the process whenever PostgreSQL restarts. A busy connection's query fails too.
  pool.on("error", onConnectionLost);
  pool.on("connect", (client) => client.on("error", onConnectionLost));

  const db = drizzle(pool);
  const sessions = new WeakMap<pg.PoolClient, NodePgDatabase>();
  // On a pool, drizzle's own never gives back a connection that fails at "begin".
  db.transaction = async (work, config) => {
    const client = await pool.connect().catch((cause: unknown) => {
      throw new AppError("unavailable", undefined, { cause });
    });
    try {
      const session = sessions.get(client) ?? drizzle(client);
      sessions.set(client, session);
      return await session.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return { db, close: () => pool.end() };
}
