// What a phone remembers of a visit under way, so that a killed app resumes where it was.
import { hourMs } from "@restoration/core/drying/calendar";
import { fitsVisit } from "@restoration/core/drying/visits";
import { toInstant } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import { tempUnit } from "@restoration/core/records/measures";
import type { Visit } from "@restoration/core/records/visit";
import { z } from "zod";
import { deviceValue } from "@/database/deviceValue";
import type { Queries } from "@/database/LocalDatabase";

const rememberedVisit = z.object({
  /** Null until its first value is stored, and in a visit that 1.0.0 began. */
  visitId: z.string().nullable().default(null),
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

/** Takes the job's id, or that of a visit which is being entered afterwards. */
export const visitMemory = (id: string) => deviceValue(`visit ${id}`, rememberedVisit);

const longestPauseMs = 2 * hourMs;

/** After a long pause, values are new readings: they must not overwrite the earlier ones, or pair with them. */
export const hasLapsed = (visit: Visit | undefined, touchedAt: number, now: number, timeZone: string) =>
  Math.abs(now - touchedAt) >= longestPauseMs || (visit !== undefined && !fitsVisit(visit, toInstant(now), timeZone));

export async function visitUnderWay(db: Queries, { job, visits }: Pick<JobLog, "job" | "visits">, now: number) {
  const remembered = await visitMemory(job.id).read(db);
  const visit = visits.find(({ id }) => id === remembered?.visitId);
  return remembered && !hasLapsed(visit, remembered.touchedAt, now, job.timeZone) ? remembered : undefined;
}
