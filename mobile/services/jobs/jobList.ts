// The jobs list's two queries. Both are answered from one index, and only the jobs shown are parsed.
import { searchWords } from "@restoration/core/input/searchText";
import { isFinished, type Job, type JobStatus } from "@restoration/core/records/job";
import { byTime } from "@restoration/core/records/jobLog";
import { and, count, desc, eq, isNotNull, or, sql, type SQL } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import { jobsOfUnit } from "../drying/readCompanyUnits";
import { isAmong, parseRow, selectRows } from "../records/localRows";

export type JobCounts = Record<JobStatus, number>;

const { listStatus, listOrder, listText } = localRecords;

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
  const under = (status: JobStatus) => rows.find((row) => row.status === status)?.jobs ?? 0;
  return { open: under("open"), drying: under("drying"), completed: under("completed"), archived: under("archived") };
}

/** Active ones first, then the newest. It grows with the company, so it is for a question on saving and no screen. */
export async function everyJob(db: Queries) {
  const jobs = (await selectRows(db, isNotNull(listStatus))) as Job[];
  return jobs.sort(
    (left, right) => Number(isFinished(left)) - Number(isFinished(right)) || byTime("createdAt")(right, left),
  );
}

async function newestJobs(db: Queries, status: JobStatus, found: SQL | undefined, limit: number): Promise<Job[]> {
  const rows = await db
    .select({ data: localRecords.data })
    .from(localRecords)
    .where(and(eq(listStatus, status), found))
    .orderBy(desc(listOrder))
    .limit(limit);
  return rows.map(({ data }) => parseRow(data) as Job);
}

export async function listJobs(db: Queries, status: JobStatus, search: string, limit: number) {
  const found = await matching(db, search);
  return { status, search, jobs: await newestJobs(db, status, found, limit), counts: await countJobs(db, found) };
}

export type ListedJobs = Awaited<ReturnType<typeof listJobs>>;
