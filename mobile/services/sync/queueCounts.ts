// How much is waiting and how much was rejected, counted as a technician would count it.
import { count, sql } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { queuedChanges } from "@/database/tables/records";
import { isRejected } from "../records/changeQueue";

export interface QueueCounts {
  pendingCount: number;
  rejectedCount: number;
}

export const noneQueued: QueueCounts = { pendingCount: 0, rejectedCount: 0 };

export async function countQueue(db: Queries) {
  const { jobId, automatic } = queuedChanges;
  const groups = await db
    .select({ jobId, rejected: isRejected.mapWith(Boolean), all: count(), automatic: sql<number>`sum(${automatic})` })
    .from(queuedChanges)
    .groupBy(jobId, isRejected);

  const total = { ...noneQueued };
  const byJob: Record<string, QueueCounts | undefined> = {};
  for (const group of groups) {
    // Three readings are three things, not six; but an automatic entry left by itself is still unsent.
    const counted = Math.max(1, group.all - group.automatic);
    const kind = group.rejected ? "rejectedCount" : "pendingCount";
    total[kind] += counted;
    if (group.jobId) byJob[group.jobId] = { ...noneQueued, ...byJob[group.jobId], [kind]: counted };
  }
  return { ...total, byJob };
}
