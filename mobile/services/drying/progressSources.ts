// Reads just enough of a job for its row in the jobs list.
import type { Job } from "@restoration/core/records/job";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { sql } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import { parseRow } from "../records/localRows";

/** Chambers, points, equipment and visits, with only the first and last reading of each point and of each chamber's air. */
export async function readProgressSources(db: Queries, job: Job) {
  const { id, data, entity, jobId, deleted } = localRecords;
  const live = sql`from ${localRecords} where ${jobId} = ${job.id} and not ${deleted}`;
  // Beside one min() or max(), SQLite gives the other columns of the row that holds it.
  const endOfEachSeries = (end: "min" | "max") => sql`
    select ${data}, ${sql.raw(end)}(json_extract(${data}, '$.takenAt') || ${id})
    ${live} and ${entity} in ('reading', 'airReading')
    group by coalesce(json_extract(${data}, '$.pointId'), json_extract(${data}, '$.chamberId'))`;

  const rows = await db.values<[string]>(sql`
    select ${data}, null ${live} and ${entity} in ('chamber', 'readingPoint', 'equipment', 'visit')
    union all ${endOfEachSeries("min")}
    union all ${endOfEachSeries("max")}`);
  return assembleJobLog([job, ...rows.map(([json]) => parseRow(json))]) ?? null;
}
