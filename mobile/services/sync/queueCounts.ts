// How much is waiting and how much was rejected, counted as a technician would count it.
import { sql, type SQL } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { prepared } from "@/database/prepared";
import { queuedChanges } from "@/database/tables/records";
import { isHeld, isPending, isRejected } from "../records/changeQueue";

export interface QueueCounts {
  pendingCount: number;
  rejectedCount: number;
  /** The new photos among the pending, which the upload queue counts as well. */
  pendingPhotos: number;
  /** The new jobs among the pending. */
  pendingJobs: number;
  /** Those of the pending that wait for the server to be upgraded. */
  heldCount: number;
}

export const noneQueued: QueueCounts = {
  pendingCount: 0,
  rejectedCount: 0,
  pendingPhotos: 0,
  pendingJobs: 0,
  heldCount: 0,
};

/** Changes that are alike are counted first, along their index, so that a long queue is not weighed row by row. */
const alike = sql`(
  select job_id, refusal_code, automatic, creates, entity, count(*) as count from ${queuedChanges} group by 1, 2, 3, 4, 5
) as ${queuedChanges}`;

const countOf = (which: SQL) => sql`sum((${which}) * count)`.mapWith(Number);

/** Three readings are three things, not six; but an automatic Activity entry left by itself is still unsent. */
const countOfWork = (which: SQL) =>
  sql`max(${countOf(sql`${which} and not automatic`)}, max(${which}))`.mapWith(Number);

const countsQuery = prepared((db) =>
  db
    .select({
      jobId: sql<string | null>`job_id`,
      pendingCount: countOfWork(isPending),
      rejectedCount: countOfWork(isRejected),
      heldCount: countOfWork(isHeld),
      pendingPhotos: countOf(sql`${isPending} and creates and entity = 'photo'`),
      pendingJobs: countOf(sql`${isPending} and creates and entity = 'job'`),
    })
    .from(alike)
    .groupBy(queuedChanges.jobId),
);

export async function countQueue(db: Queries) {
  const jobs = await countsQuery(db).all();
  const totalOf = (kind: keyof QueueCounts) => jobs.reduce((total, job) => total + job[kind], 0);
  return {
    pendingCount: totalOf("pendingCount"),
    rejectedCount: totalOf("rejectedCount"),
    pendingPhotos: totalOf("pendingPhotos"),
    pendingJobs: totalOf("pendingJobs"),
    heldCount: totalOf("heldCount"),
    byJob: Object.fromEntries(jobs.map(({ jobId, ...counts }) => [jobId ?? "", counts])),
  };
}
