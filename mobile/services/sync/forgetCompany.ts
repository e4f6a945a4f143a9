// A removed member's phone drops the company's records, and keeps its own unsent work in case they are invited back.
import { cursorCheckEndpoint } from "@restoration/core/protocol/sync";
import { sql } from "drizzle-orm";
import { localRecords } from "@/database/tables/records";
import type { ServiceBase } from "../ports";
import type { SyncedRecordStore } from "../records/createRecordStore";
import { removeRows } from "../records/localRows";
import { savedProgress } from "../records/syncProgress";

interface Dependencies extends Pick<ServiceBase, "identity" | "api" | "database"> {
  records?: Pick<SyncedRecordStore, "announce">;
}

/**
 * A restore from backup can also end a membership, and then this phone may hold the only copy of some work.
 * So nothing is dropped unless the server still has everything that the phone received. Gives whether it was.
 */
export async function forgetCompany({ identity, api, database, records }: Dependencies) {
  const progress = await database.read(savedProgress.read);
  if (!progress || progress.recovering) return false;
  const body = { companyId: identity.companyId, cursor: progress.cursor };
  if (!(await api.call(cursorCheckEndpoint, { body })).known) return false;

  await database.write(async (tx) => {
    const dropped = await removeRows(tx.db, sql`${localRecords.serverCopy} is not 'null'`);
    await savedProgress.clear(tx.db);
    records?.announce(tx, dropped);
  });
  return true;
}
