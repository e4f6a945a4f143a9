// The jobs list's two queries. Both are answered from one index, and only the jobs shown are parsed.
import { searchWords } from "@restoration/core/input/searchText";
import type { Job, JobStatus } from "@restoration/core/records/job";
import { and, count, desc, eq, isNotNull, or, sql } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import { parseRow } from "../records/localRows";

export type JobCounts = Record<JobStatus, number>;

const { listStatus, listOrder, listText } = localRecords;

/** Every word must be found, in any field and any order. Unlike LIKE, instr gives no character a meaning. */
const matching = (search: string) =>
  searchWords(search).map((spellings) => or(...spellings.map((word) => sql`instr(${listText}, ${word}) > 0`)));

export async function countJobs(db: Queries, search: string): Promise<JobCounts> {
  const rows = await db
    .select({ status: listStatus, jobs: count() })
    .from(localRecords)
    .where(and(isNotNull(listStatus), ...matching(search)))
    .groupBy(listStatus);
  const under = (status: JobStatus) => rows.find((row) => row.status === status)?.jobs ?? 0;
  return { open: under("open"), drying: under("drying"), completed: under("completed"), archived: under("archived") };
}

export async function newestJobs(db: Queries, status: JobStatus, search: string, limit: number): Promise<Job[]> {
  const rows = await db
    .select({ data: localRecords.data })
    .from(localRecords)
    .where(and(eq(listStatus, status), ...matching(search)))
    .orderBy(desc(listOrder))
    .limit(limit);
  return rows.map(({ data }) => parseRow(data) as Job);
}
