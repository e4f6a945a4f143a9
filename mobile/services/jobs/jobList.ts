// The jobs list's two queries. Both are answered from one index, and only the jobs shown are parsed.
import { searchWords } from "@restoration/core/input/searchText";
import { isFinished, jobStatus, type Job, type JobStatus } from "@restoration/core/records/job";
import { byTime } from "@restoration/core/records/jobLog";
import { and, count, eq, isNotNull, or, sql, type SQL } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import { jobsOfUnit } from "../drying/readCompanyUnits";
import { isAmong, rowsFrom, selectRows } from "../records/localRows";

export type JobCounts = Record<JobStatus, number>;

const { listStatus, listOrder, listText } = localRecords;

export const byStatus = <Value>(valueOf: (status: JobStatus) => Value) =>
  Object.fromEntries(jobStatus.options.map((status) => [status, valueOf(status)])) as Record<JobStatus, Value>;

const newestFirst = (left: Job, right: Job) => byTime("createdAt")(right, left);

/**
 * Every word must be found, in any field and any order, or the whole search be the identifier of a unit on the job.
 * Unlike LIKE, instr gives no character a meaning.
 */
async function matching(db: Queries, search: string) {
  const words = searchWords(search).map((spellings) =>
    or(...spellings.map((word) => sql`instr(${listText}, ${word}) > 0`)),
  );
  const withUnit = await jobsOfUnit(db, search);
  return withUnit.length > 0 ? or(and(...words), isAmong(localRecords.id, withUnit)) : and(...words);
}

async function countJobs(db: Queries, found: SQL | undefined): Promise<JobCounts> {
  const rows = await db
    .select({ status: listStatus, jobs: count() })
    .from(localRecords)
    .where(and(isNotNull(listStatus), found))
    .groupBy(listStatus);
  return byStatus((status) => rows.find((row) => row.status === status)?.jobs ?? 0);
}

/** Active ones first, then the newest. It grows with the company, so it is for a question on saving and no screen. */
export async function everyJob(db: Queries) {
  const jobs = (await selectRows(db, isNotNull(listStatus))) as Job[];
  return jobs.sort((left, right) => Number(isFinished(left)) - Number(isFinished(right)) || newestFirst(left, right));
}

async function newestJobs(db: Queries, found: SQL | undefined, limits: JobCounts) {
  const pages = jobStatus.options.map(
    (status) => sql`select data from (
      select data from ${localRecords} where ${and(eq(listStatus, status), found)}
      order by ${listOrder} desc limit ${limits[status]})`,
  );
  const jobs = ((await rowsFrom(db, sql.join(pages, sql` union all `))) as Job[]).sort(newestFirst);
  return byStatus((status) => jobs.filter((job) => job.status === status));
}

/** The top of every tab at once, so that a change of tab waits for no query. */
export async function listJobs(db: Queries, search: string, limits: JobCounts) {
  const found = await matching(db, search);
  const [jobs, counts] = await Promise.all([newestJobs(db, found, limits), countJobs(db, found)]);
  return { search, jobs, counts };
}
