// The only way to write synced records. Writers take turns on the company's counter, so no cursor can skip a row.
import { randomBytes } from "node:crypto";
import { AppError } from "@restoration/core/protocol/errors";
import { jobIdOf, type SyncedRecord } from "@restoration/core/records/entities";
import { eq, sql } from "drizzle-orm";
import { PgTransaction } from "drizzle-orm/pg-core";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";
import { liftStatementTimeout } from "../database/openPool";
import { createTurns } from "../http/turns";
import { notifyDevices } from "./notices";
import { sealedText, sealKeyFor } from "./seals";
import { commits, companyCounters, records, sealKeys, type RecordHistory } from "./tables";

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
  /**
   * As `write`, for records that are all different; a null `number` says that one is known to be new. Gives back
   * each one's text, as devices receive it.
   */
  store(entries: readonly { row: SyncedRecord; history?: RecordHistory; number?: number | null }[]): Promise<string[]>;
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

/** Left out when every row is new, because it makes PostgreSQL look for each one first. */
const replacingHeld = sql`on conflict (company_id, id) do update
  set number = excluded.number, data = excluded.data, history = coalesce(excluded.history, records.history)`;

/** A whole column as one parameter, which PostgreSQL splits faster than it parses an array. JSON holds no line feed. */
const column = (values: readonly (string | null | undefined)[]) =>
  sql`string_to_array(${values.join("\n")}, E'\n', '')`;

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
  let head: number | undefined;
  const result = await inTransaction(db, companyId, async (tx) => {
    const [counter] = await tx
      .select({ startNumber: companyCounters.lastNumber, sealKey: sealKeys.key })
      .from(companyCounters)
      .innerJoin(sealKeys, eq(sealKeys.companyId, companyCounters.companyId))
      .where(eq(companyCounters.companyId, companyId))
      .for("no key update", { of: companyCounters });
    if (!counter) throw new AppError("no_company");

    const store: SyncCommit["store"] = async (entries) => {
      if (entries.length === 0) return [];
      const texts = entries.map(({ row }) => sealedText(row, counter.sealKey));
      await tx.execute(sql`
        with counter as (
          update ${companyCounters} set last_number = last_number + ${entries.length}
          where company_id = ${companyId} returning company_id, last_number
        ), tagged as (
          insert into ${commits} select company_id, last_number, ${randomBytes(9).toString("base64url")} from counter
        )
        insert into ${records} (company_id, id, entity, job_id, number, data, history)
        select company_id, id::uuid, entity, job_id::uuid, last_number - ${entries.length} + place, data::json, history::json
        from counter, unnest(
          ${column(entries.map(({ row }) => row.id))},
          ${column(entries.map(({ row }) => row.entity))},
          ${column(entries.map(({ row }) => jobIdOf(row)))},
          ${column(texts)},
          ${column(entries.map(({ history }) => history && JSON.stringify(history)))}
        ) with ordinality as given (id, entity, job_id, data, history, place)
        ${entries.every(({ number }) => number === null) ? undefined : replacingHeld}`);
      head = (head ?? counter.startNumber) + entries.length;
      return texts;
    };
    const write = async (changed: readonly SyncedRecord[]) => {
      await store([...new Map(changed.map((row) => [row.id, { row }])).values()]);
    };
    return work({ tx, companyId, write, store, ...counter });
  });
  if (head === undefined) return result;
  // After the commit: inside it, a notice holds one lock for all companies while the log is flushed.
  const notifying = notifyDevices(db, companyId, { head, deviceId });
  if (db instanceof PgTransaction) await notifying;
  else void Promise.allSettled([notifying]);
  return result;
}
