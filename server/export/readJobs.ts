// Reads a company in short queries, so that an export holds no connection while it waits for its reader.
import { asKnown } from "@restoration/core/records/choices";
import type { Job } from "@restoration/core/records/job";
import { and, eq, gt, isNull, type SQL } from "drizzle-orm";
import type { Database } from "../database/openDatabase";
import { records } from "../sync/tables";

const jobsPerPage = 100;

const select = (db: Database, companyId: string, ...conditions: (SQL | undefined)[]) =>
  db
    .select({ data: records.data })
    .from(records)
    .where(and(eq(records.companyId, companyId), ...conditions));

/** Deleted ones too. With a null job, those that belong to none. */
export async function recordsOf(db: Database, companyId: string, jobId: string | null) {
  const rows = await select(db, companyId, jobId === null ? isNull(records.jobId) : eq(records.jobId, jobId));
  return rows.map(({ data }) => asKnown(data));
}

/** By id, which no edit changes, so a job that is edited meanwhile is neither missed nor given twice. */
export async function* liveJobs(db: Database, companyId: string) {
  let last: Job | undefined;
  do {
    const after = last && gt(records.jobId, last.id);
    const rows = await select(db, companyId, eq(records.entity, "job"), isNull(records.gone), after)
      .orderBy(records.jobId)
      .limit(jobsPerPage);
    const jobs = rows.map(({ data }) => asKnown(data as Job));
    yield* jobs;
    last = jobs[jobsPerPage - 1];
  } while (last);
}
