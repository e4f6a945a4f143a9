// Where each active job stands. Finished jobs are never touched, and of the readings only the last few are loaded.
import { offsetMs } from "@restoration/core/drying/calendar";
import { groupBy } from "@restoration/core/drying/groupBy";
import { standingOf, type Standing } from "@restoration/core/drying/need";
import { jobIdOf } from "@restoration/core/records/entities";
import type { Job } from "@restoration/core/records/job";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { inArray, sql } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import type { Query } from "../live/LiveQuery";
import { isAmong, rowsFrom, selectRows } from "../records/localRows";

const wholeKinds = ["chamber", "readingPoint", "equipment", "visit"];
const usedKinds = ["job", "reading", "airReading", ...wholeKinds];
/** Few enough that a save never waits long for its turn. */
const jobsPerRead = 25;

/** With each point's readings of the last three days on which it was read, and the air of each chamber's last day. */
async function readStandings(db: Queries, jobs: Job[], offset: number) {
  const { data, entity, jobId, deleted } = localRecords;
  const ids = jobs.map(({ id }) => id);
  const live = sql`from ${localRecords} where ${isAmong(jobId, ids)} and not ${deleted}`;
  const day = sql`date(${data} ->> 'takenAt', ${`${offset / 1000} seconds`})`;
  const lastDays = (kind: string, series: string, days: number) => sql`
    select data from (
      select ${data}, dense_rank() over (partition by ${jobId}, ${data} ->> ${series} order by ${day} desc) as age
      ${live} and ${entity} = ${kind}
    ) where age <= ${days}`;
  const rows = await rowsFrom(
    db,
    sql`
    select ${data} ${live} and ${isAmong(entity, wholeKinds)}
    union all ${lastDays("reading", "pointId", 3)}
    union all ${lastDays("airReading", "chamberId", 1)}`,
  );
  const byJob = groupBy(rows, jobIdOf);
  return jobs.flatMap((job) => assembleJobLog([job, ...(byJob.get(job.id) ?? [])]) ?? []).map(standingOf);
}

/** After a change, only the jobs that it touched are read again. */
export function todayQuery(): Query<Standing[]> {
  const known = new Map<string, Standing>();
  const changedJobs = new Set<string>();
  return {
    key: "today",
    async read({ database, clock }) {
      for (const id of changedJobs) known.delete(id);
      changedJobs.clear();
      const active = inArray(localRecords.listStatus, ["open", "drying"]);
      const jobs = (await database.read((db) => selectRows(db, active))) as Job[];
      const unread = jobs.filter(({ id }) => !known.has(id));
      for (const [offset, alike] of groupBy(unread, ({ timeZone }) => offsetMs(clock.now(), timeZone))) {
        for (let from = 0; from < alike.length; from += jobsPerRead) {
          const some = alike.slice(from, from + jobsPerRead);
          for (const each of await database.read((db) => readStandings(db, some, offset))) known.set(each.job.id, each);
        }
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
