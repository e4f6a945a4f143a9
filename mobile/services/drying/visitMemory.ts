// What a phone remembers of a visit under way, so that a killed app resumes where it was.
import { dayOf, hourMs } from "@restoration/core/drying/calendar";
import type { Job } from "@restoration/core/records/job";
import { tempUnit } from "@restoration/core/records/measures";
import { z } from "zod";
import { deviceValue } from "@/database/deviceValue";
import type { Queries } from "@/database/LocalDatabase";

const rememberedVisit = z.object({
  touchedAt: z.number(),
  /** Null at the summary. */
  stepKey: z.string().nullable(),
  field: z.int(),
  tempUnit,
  /** By step: the reading that this visit made. Entering the step again corrects it. */
  recordIds: z.record(z.string(), z.string()),
  /** By step and field: text typed but not yet entered. */
  drafts: z.record(z.string(), z.array(z.string().nullable())),
});

export type RememberedVisit = z.infer<typeof rememberedVisit>;

export const visitMemory = (jobId: string) => deviceValue(`visit ${jobId}`, rememberedVisit);

const longestPauseOverMidnightMs = 2 * hourMs;

/** Yesterday's unfinished visit is over: today's values must not overwrite its readings. */
export const isSameVisit = (then: number, now: number, timeZone: string) =>
  dayOf(then, timeZone) === dayOf(now, timeZone) || Math.abs(now - then) < longestPauseOverMidnightMs;

export async function visitUnderWay(db: Queries, job: Pick<Job, "id" | "timeZone">, now: number) {
  const visit = await visitMemory(job.id).read(db);
  return visit && isSameVisit(visit.touchedAt, now, job.timeZone) ? visit : null;
}
