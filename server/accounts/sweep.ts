import { lte } from "drizzle-orm";
import type { ServerContext } from "../context";
import { attempts, proofs, signIns } from "./tables";

/** Only tidies: each of these rows already counts for nothing once it has expired. */
export async function sweepExpired(context: ServerContext) {
  for (const table of [attempts, proofs, signIns])
    await context.db.delete(table).where(lte(table.expiresAt, context.now()));
}
