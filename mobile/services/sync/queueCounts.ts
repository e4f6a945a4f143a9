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

/** Three readings are three things, not six; but an automatic Activity entry left by itself is still unsent. */
const countOfWork = (which: SQL) => sql`max(sum(${which} and not automatic), max(${which}))`.mapWith(Number);

const countsQuery = prepared((db) =>
  db
    .select({
      jobId: queuedChanges.jobId,
      pendingCount: countOfWork(isPending),
      rejectedCount: countOfWork(isRejected),
      heldCount: countOfWork(isHeld),
      pendingPhotos: sql`sum(${isPending} and creates and entity = 'photo')`.mapWith(Number),
      pendingJobs: sql`sum(${isPending} and creates and entity = 'job')`.mapWith(Number),
    })
    .from(queuedChanges)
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
