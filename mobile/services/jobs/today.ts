// Where each active job stands. Finished jobs are never touched, and of the readings only the last few are loaded.
import { offsetMs } from "@restoration/core/drying/calendar";
import { standingOf, type Standing } from "@restoration/core/drying/need";
import { jobIdOf } from "@restoration/core/records/entities";
import type { Job } from "@restoration/core/records/job";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { inArray, sql } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import type { Query } from "../live/LiveQuery";
import { isAmong, parseRow, selectRows } from "../records/localRows";

const wholeKinds = ["chamber", "readingPoint", "equipment", "visit"];
const usedKinds = ["job", "reading", "airReading", ...wholeKinds];

/** With each point's readings of the last three days on which it was read, and the air of each chamber's last day. */
async function readStanding(db: Queries, job: Job, now: number) {
  const { data, entity, jobId, deleted } = localRecords;
  const live = sql`from ${localRecords} where ${jobId} = ${job.id} and not ${deleted}`;
  const day = sql`date(${data} ->> 'takenAt', ${`${offsetMs(now, job.timeZone) / 1000} seconds`})`;
  const lastDays = (kind: string, series: string, days: number) => sql`
    select data from (
      select ${data}, dense_rank() over (partition by ${data} ->> ${series} order by ${day} desc) as age
      ${live} and ${entity} = ${kind}
    ) where age <= ${days}`;
  const rows = await db.values<[string]>(sql`
    select ${data} ${live} and ${isAmong(entity, wholeKinds)}
    union all ${lastDays("reading", "pointId", 3)}
    union all ${lastDays("airReading", "chamberId", 1)}`);
  const log = assembleJobLog([job, ...rows.map(([json]) => parseRow(json))]);
  return log && standingOf(log);
}

/** After a change, only the jobs that it touched are read again. */
export function todayQuery(): Query<Standing[]> {
  const known = new Map<string, Standing | undefined>();
  const changedJobs = new Set<string>();
  return {
    key: "today",
    async read({ database, clock }) {
      for (const id of changedJobs) known.delete(id);
      changedJobs.clear();
      const active = inArray(localRecords.listStatus, ["open", "drying"]);
      const jobs = (await database.read((db) => selectRows(db, active))) as Job[];
      // One read for each, so that a save never waits behind them all.
      for (const job of jobs) {
        if (!known.has(job.id)) known.set(job.id, await database.read((db) => readStanding(db, job, clock.now())));
      }
      return jobs.flatMap(({ id }) => known.get(id) ?? []);
    },
    watch({ records }, changed) {
      known.clear();
      return records.subscribe((heard) => {
        const ids = heard.flatMap((record) => (usedKinds.includes(record.entity) && jobIdOf(record)) || []);
        for (const id of ids) changedJobs.add(id);
        if (ids.length > 0) changed();
      });
    },
  };
}
