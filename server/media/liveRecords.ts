// Finds the record that a file belongs to. Another company's answers as a missing one does.
import { AppError } from "@restoration/core/protocol/errors";
import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../database/openDatabase";
import { prepared } from "../database/prepared";
import { findRecord } from "../sync/readRecords";
import { inCompany, records } from "../sync/tables";

const deletedJob = () => new AppError("deleted", "That job has been deleted");

export async function liveJob(db: Database, companyId: string, id: string) {
  const job = await findRecord(db, companyId, "job", id);
  if (!job) throw new AppError("not_found");
  if (job.deletedAt) throw deletedJob();
  return job;
}

const jobDeletedAt = sql<string | null>`(
  select job.data ->> 'deletedAt' from ${records} job where job.company_id = records.company_id and job.id = records.job_id
)`;

const photoQuery = prepared(
  (db) =>
    db
      .select({ data: records.data, jobDeletedAt })
      .from(records)
      .where(and(inCompany(sql.placeholder("companyId")), eq(records.id, sql.placeholder("id")))),
  { plannedEachTime: true },
);

/** One query, because every upload makes it while holding the company's lock. */
export async function livePhoto(db: Database, companyId: string, id: string) {
  const [found] = await photoQuery(db).execute({ companyId, id });
  if (found?.data.entity !== "photo") throw new AppError("not_found");
  if (found.jobDeletedAt) throw deletedJob();
  if (found.data.deletedAt) throw new AppError("deleted", "That photo has been deleted");
  return found.data;
}
