// What a user can see: the company's own records, and each job's log as its screens and its report receive it.
import { allKinds, isEntityName, jobIdOf, kindOf, withDefaults } from "@restoration/core/records/entities";
import { groupBy } from "@restoration/core/drying/groupBy";
import { assembleJobLog } from "@restoration/core/records/jobLog";

export const byId = (records) => new Map(records.map((record) => [record.id, record]));

export const recordsOfLog = (log) => (log ? [log.job, ...allKinds.flatMap(({ list }) => log[list?.name] ?? [])] : []);

export const companyRecords = (rows) =>
  rows
    .filter(
      ({ entity, deletedAt }) => isEntityName(entity) && entity !== "job" && !kindOf(entity).parents && !deletedAt,
    )
    .map(withDefaults);

export function visibleAmong(rows) {
  const logs = [...groupBy(rows, jobIdOf).values()].map((ofJob) => assembleJobLog(ofJob.map(withDefaults)));
  return byId([...companyRecords(rows), ...logs.flatMap(recordsOfLog)]);
}

/** Read as the screens read it. */
export async function visibleOn(phone) {
  const logs = await Promise.all(phone.liveJobs().map(({ id }) => phone.logOf(id)));
  return byId([...companyRecords(phone.held()), ...logs.flatMap(recordsOfLog)]);
}
