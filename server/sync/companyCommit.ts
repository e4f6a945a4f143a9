// The only way to write synced records. Writers take turns on the company's counter, so no cursor can skip a row.
import { AppError } from "@restoration/core/protocol/errors";
import type { SyncedRecord } from "@restoration/core/records/entities";
import { eq, sql } from "drizzle-orm";
import { PgTransaction } from "drizzle-orm/pg-core";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";
import { liftStatementTimeout } from "../database/openPool";
import { prepared } from "../database/prepared";
import { createTurns } from "../http/turns";
import type { Cursor } from "./cursor";
import { insertRecords, type RecordToStore } from "./insertRecords";
import { notifyDevices } from "./notices";
import { sealKeyFor } from "./seals";
import { companyCounters, records, sealKeys } from "./tables";

export interface CompanyCommit {
  tx: Database;
  companyId: string;
  /** Stores whole records, each under the company's next number. */
  write(changed: readonly SyncedRecord[]): Promise<void>;
}

export interface SyncCommit extends CompanyCommit {
  sealKey: string;
  /** Where the counter stood when the turn began. */
  startNumber: number;
  /** As `write`, for records that are all different. Gives back each one's text, as devices receive it. */
  store(entries: readonly RecordToStore[]): Promise<string[]>;
  /** The cursor of a device that has everything, once this turn has written something. */
  written(): Cursor | undefined;
}

export async function createCompanyCounter(context: ServerContext, tx: Database, companyId: string) {
  await tx.insert(companyCounters).values({ companyId });
  await tx.insert(sealKeys).values({ companyId, key: sealKeyFor(context, companyId) });
}

/** The counter goes first, so that a writer still at work finishes and no other can start. */
export async function deleteCompanyData(tx: Database, companyId: string) {
  await liftStatementTimeout(tx);
  await tx.delete(companyCounters).where(eq(companyCounters.companyId, companyId));
  await tx.delete(records).where(eq(records.companyId, companyId));
}

const lockQuery = prepared((db) =>
  db
    .select({ startNumber: companyCounters.lastNumber, sealKey: sealKeys.key })
    .from(companyCounters)
    .innerJoin(sealKeys, eq(sealKeys.companyId, companyCounters.companyId))
    .where(eq(companyCounters.companyId, sql.placeholder("companyId")))
    .for("no key update", { of: companyCounters }),
);

/** One writer and the next. The rest wait without a connection, or one blocked company could take them all. */
const writers = createTurns({ each: 2, longestWaitMs: 15_000 });

function inTransaction<Result>(db: Database, companyId: string, work: (tx: Database) => Promise<Result>) {
  const transact = () => db.transaction(work);
  return db instanceof PgTransaction ? transact() : writers.run(companyId, transact);
}

/** `db` may itself be a transaction. Every waiting device but `deviceId` hears of what is written. */
export async function inCompanyCommit<Result>(
  db: Database,
  companyId: string,
  work: (commit: SyncCommit) => Promise<Result>,
  deviceId?: string,
): Promise<Result> {
  let newest: Cursor | undefined;
  const result = await inTransaction(db, companyId, async (tx) => {
    const [counter] = await lockQuery(tx).execute({ companyId });
    if (!counter) throw new AppError("no_company");

    const store: SyncCommit["store"] = async (entries) => {
      if (entries.length === 0) return [];
      const { texts, tag } = await insertRecords(tx, companyId, counter.sealKey, entries);
      const head = (newest?.head ?? counter.startNumber) + entries.length;
      newest = { position: head, head, tag };
      return texts;
    };
    const write = async (changed: readonly SyncedRecord[]) => {
      await store([...new Map(changed.map((row) => [row.id, { row }])).values()]);
    };
    return work({ tx, companyId, write, store, written: () => newest, ...counter });
  });
  if (!newest) return result;
  // After the commit: inside it, a notice holds one lock for all companies while the log is flushed.
  const notifying = notifyDevices(db, companyId, { head: newest.head, deviceId });
  if (db instanceof PgTransaction) await notifying;
  else void Promise.allSettled([notifying]);
  return result;
}
