// The only way to write synced records. Writers take turns on the company's counter, so no cursor can skip a row.
import { AppError } from "@restoration/core/protocol/errors";
import { jobIdOf, type SyncedRecord } from "@restoration/core/records/entities";
import { eq, sql } from "drizzle-orm";
import type { Database } from "../database/openDatabase";
import { companyCounters, records } from "./tables";

export interface CompanyCommit {
  tx: Database;
  companyId: string;
  /** Stores whole records, each under the company's next number. */
  write(changed: readonly SyncedRecord[]): Promise<void>;
}

export async function createCompanyCounter(tx: Database, companyId: string) {
  await tx.insert(companyCounters).values({ companyId });
}

/** `db` may itself be a transaction. */
export function inCompanyCommit<Result>(
  db: Database,
  companyId: string,
  work: (commit: CompanyCommit) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const ofCompany = eq(companyCounters.companyId, companyId);
    const [counter] = await tx.select().from(companyCounters).where(ofCompany).for("no key update");
    if (!counter) throw new AppError("no_company");

    let { lastNumber } = counter;
    const write = async (changed: readonly SyncedRecord[]) => {
      if (changed.length === 0) return;
      const rows = changed.map((data) => {
        return { companyId, id: data.id, entity: data.entity, jobId: jobIdOf(data), number: ++lastNumber, data };
      });
      await tx
        .insert(records)
        .values(rows)
        .onConflictDoUpdate({
          target: [records.companyId, records.id],
          set: { number: sql`excluded.number`, data: sql`excluded.data` },
        });
      await tx.update(companyCounters).set({ lastNumber }).where(ofCompany);
    };
    return work({ tx, companyId, write });
  });
}
