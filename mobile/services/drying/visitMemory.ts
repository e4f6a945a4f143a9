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
import { savedProgress } from "../records/syncProgress";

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
  /** For a visit entered afterwards: whether the log says so yet. */
  isNoted: z.boolean().default(false),
  /** By step and field: text typed but not yet entered. */
  drafts: z.record(z.string(), z.array(z.string().nullable())),
});

export type RememberedVisit = z.infer<typeof rememberedVisit>;

/** Takes the job's id, or that of a visit which is being entered afterwards. */
export const visitMemory = (id: string) => deviceValue(`visit ${id}`, rememberedVisit);

const longestPauseMs = 2 * hourMs;

/** The phone's clock, and how far behind the server's it was at the last sync. */
interface PhoneTime {
  now: number;
  serverOffsetMs: number;
}

/**
 * After a long pause, values are new readings: they must not overwrite the earlier ones, or pair with them.
 * A visit's start is corrected for a wrong clock, which may have been put right since.
 */
export const hasLapsed = (visit: Visit | undefined, touchedAt: number, time: PhoneTime, timeZone: string) =>
  Math.abs(time.now - touchedAt) >= longestPauseMs ||
  (visit !== undefined &&
    ![time.now, time.now + time.serverOffsetMs].some((now) => fitsVisit(visit, toInstant(now), timeZone)));

export async function visitUnderWay(db: Queries, { job, visits }: Pick<JobLog, "job" | "visits">, now: number) {
  const remembered = await visitMemory(job.id).read(db);
  const visit = visits.find(({ id }) => id === remembered?.visitId);
  const time = { now, serverOffsetMs: (await savedProgress.read(db))?.clock.offsetMs ?? 0 };
  return remembered && !hasLapsed(visit, remembered.touchedAt, time, job.timeZone) ? remembered : undefined;
}
