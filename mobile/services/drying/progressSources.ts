// Reads just enough of a job for its row in the jobs list.
import { groupBy } from "@restoration/core/drying/groupBy";
import { jobIdOf, type SyncedRecord } from "@restoration/core/records/entities";
import type { Job } from "@restoration/core/records/job";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { sql } from "drizzle-orm";
import type { LocalDatabase, Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import { isAmong, rowsFrom } from "../records/localRows";

/** Chambers, points, equipment and visits, with only the first and last reading of each point and of each chamber's air. */
async function readByJob(db: Queries, jobIds: string[]) {
  const { id, data, entity, jobId, deleted } = localRecords;
  const live = sql`from ${localRecords} where ${isAmong(jobId, jobIds)} and not ${deleted}`;
  // Beside one min() or max(), SQLite gives the other columns of the row that holds it.
  const endOfEachSeries = (end: "min" | "max") => sql`
    select ${data}, ${sql.raw(end)}(json_extract(${data}, '$.takenAt') || ${id})
    ${live} and ${entity} in ('reading', 'airReading')
    group by ${jobId}, coalesce(json_extract(${data}, '$.pointId'), json_extract(${data}, '$.chamberId'))`;

  const rows = await rowsFrom(
    db,
    sql`select ${data}, null ${live} and ${entity} in ('chamber', 'readingPoint', 'equipment', 'visit')
    union all ${endOfEachSeries("min")}
    union all ${endOfEachSeries("max")}`,
  );
  return groupBy(rows, jobIdOf);
}

const nextReads = new WeakMap<LocalDatabase, { jobIds: string[]; byJob: Promise<Map<unknown, SyncedRecord[]>> }>();

/** Rows that ask before the read has had its turn share it, so that the list is laid out once for them all. */
export async function readProgressSources(database: LocalDatabase, job: Job) {
  let next = nextReads.get(database);
  if (!next) {
    const jobIds: string[] = [];
    const byJob = database.read((db) => {
      nextReads.delete(database);
      return readByJob(db, jobIds);
    });
    nextReads.set(database, (next = { jobIds, byJob }));
  }
  next.jobIds.push(job.id);
  return assembleJobLog([job, ...((await next.byJob).get(job.id) ?? [])]) ?? null;
}
