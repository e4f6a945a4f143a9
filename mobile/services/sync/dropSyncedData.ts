// A removed member's phone drops the company's records, and keeps its own unsent work in case they are invited back.
import { sql } from "drizzle-orm";
import type { LocalDatabase } from "@/database/LocalDatabase";
import { unverifiedRecords, localRecords } from "@/database/tables/records";
import { savedProgress } from "../records/syncProgress";

/** Only for a database whose services are stopped. */
export const dropSyncedData = (database: LocalDatabase) =>
  database.write(async ({ db }) => {
    await db.delete(localRecords).where(sql`${localRecords.serverCopy} is not 'null'`);
    await db.delete(unverifiedRecords);
    await savedProgress.clear(db);
  });
