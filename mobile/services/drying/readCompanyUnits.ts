// Reads the company's units from an index, at a cost that goes by its units and active jobs, not by its history.
import { companyUnits } from "@restoration/core/drying/companyUnits";
import { doubleBookings } from "@restoration/core/drying/doubleBookings";
import { groupBy } from "@restoration/core/drying/groupBy";
import { foldIdentifier } from "@restoration/core/input/identifier";
import { jobIdOf } from "@restoration/core/records/entities";
import type { Equipment } from "@restoration/core/records/equipment";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { sql } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import { isAmong, parseRow, selectRows } from "../records/localRows";

/** Every key, or those of one identifier. A key is the folded identifier, a space and the type. */
const keysOf = (folded?: string) =>
  folded === undefined ? { after: "", before: "\u{10FFFF}" } : { after: `${folded} `, before: `${folded}!` };

type Keys = ReturnType<typeof keysOf>;

/** SQLite reads every entry of an index to find its distinct keys, unless it is made to hop from each to the next. */
async function latestRecords(db: Queries, { after, before }: Keys) {
  const rows = await db.values<[string | null]>(sql`
    with recursive units(key) as (
      select ${after}
      union all
      select (select min(unit_key) from records where unit_key > key and unit_key < ${before})
      from units where key is not null)
    select (
      select placed.data from records placed indexed by records_by_unit
      cross join records job on job.id = placed.job_id and not job.deleted
      cross join records chamber on chamber.id = placed.data ->> 'chamberId' and not chamber.deleted
      where placed.unit_key = units.key order by placed.unit_order desc limit 1)
    from units where key is not null`);
  return rows.flatMap(([json]) => (json ? (parseRow(json) as Equipment) : []));
}

async function activeJobsWith(db: Queries, { after, before }: Keys) {
  const rows = await db.values<[string]>(sql`
    select job.id from records job indexed by jobs_list
    where job.list_status in ('open', 'drying') and job.list_status is not null and exists (
      select 1 from records placed indexed by records_by_job
      where placed.job_id = job.id and placed.entity = 'equipment'
        and placed.unit_key > ${after} and placed.unit_key < ${before} and placed.data ->> 'removedAt' is null)`);
  return rows.flat();
}

/** Logs with only chambers and equipment, and for `bareJobIds` with nothing. */
async function readEquipmentLogs(db: Queries, jobIds: string[], bareJobIds: string[] = []) {
  const { id, jobId, entity } = localRecords;
  const records = [
    ...(await selectRows(db, isAmong(id, [...jobIds, ...bareJobIds]))),
    ...(await selectRows(db, sql`${isAmong(jobId, jobIds)} and ${entity} in ('chamber', 'equipment')`)),
  ];
  return [...groupBy(records, jobIdOf).values()].flatMap((ofJob) => assembleJobLog(ofJob) ?? []);
}

/** A finished job is read only while it holds a unit that was never taken out, and that has not been placed since. */
export async function readCompanyUnits(db: Queries, folded?: string) {
  const keys = keysOf(folded);
  const latest = await latestRecords(db, keys);
  if (latest.length === 0) return [];
  const mayBeRunning = [
    ...(await activeJobsWith(db, keys)),
    ...latest.flatMap(({ jobId, removedAt }) => (removedAt === null ? jobId : [])),
  ];
  const lastJobIds = latest.map(({ jobId }) => jobId);
  return companyUnits(latest, await readEquipmentLogs(db, mayBeRunning, lastJobIds));
}

/**
 * It reads the job that had each unit just before, if that kept it, and the first few that took it meanwhile. A unit
 * that was never taken out would otherwise bring in all of the company's later history.
 */
export async function readDoubleBookings(db: Queries, jobId: string) {
  const rows = await db.values<[string]>(sql`
    with own(key, since, until) as (
      select unit_key, min(data ->> 'placedAt'), max(coalesce(data ->> 'removedAt', 'never'))
      from records indexed by records_by_job
      where job_id = ${jobId} and entity = 'equipment' and unit_key is not null group by unit_key)
    select distinct other.job_id from own cross join records other where other.rowid in (
      select rowid from records indexed by records_by_unit
      where unit_key = key and unit_order < until
        and unit_order >= coalesce(
          (select max(unit_order) from records where unit_key = key and unit_order < since), since)
        and job_id != ${jobId} and coalesce(data ->> 'removedAt', 'never') > since
      order by unit_order limit 5)`);
  if (rows.length === 0) return [];
  const logs = await readEquipmentLogs(db, [jobId, ...rows.flat()]);
  const own = logs.find(({ job }) => job.id === jobId);
  const others = logs.filter((log) => log !== own);
  return own ? doubleBookings(own, others) : [];
}

/** The jobs on which the unit with this identifier is running or, if it is free, the one that it last left. */
export async function jobsOfUnit(db: Queries, identifier: string) {
  const folded = foldIdentifier(identifier);
  const units = folded ? await readCompanyUnits(db, folded) : [];
  return units.flatMap(({ running, last }) =>
    running.length > 0 ? running.map(({ log }) => log.job.id) : last.job.id,
  );
}
