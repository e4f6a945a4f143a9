// Tells a database that cannot serve just now from a query that is wrong.
import { AppError } from "@restoration/core/protocol/errors";
import { DrizzleQueryError } from "drizzle-orm";

const diskFull = "53100";
/** By SQLSTATE: a lost connection, a deadlock, a lack of resources, a timeout or shutdown, or a read-only database. */
const passing = /^(08|40|53|57|58|55P03|25P03|25006)/;

export function databaseTrouble(error: unknown) {
  if (!(error instanceof DrizzleQueryError)) return undefined;
  const { cause } = error;
  // What has no severity did not come from PostgreSQL, which was not reached.
  const state = cause && "severity" in cause && "code" in cause ? String(cause.code) : undefined;
  if (state === diskFull) return serverDiskFull(error);
  return !state || passing.test(state) ? new AppError("unavailable", undefined, { cause: error }) : undefined;
}

export const serverDiskFull = (cause?: unknown) =>
  new AppError("storage_full", "The server's disk is full. Tell whoever runs the server", { cause });
