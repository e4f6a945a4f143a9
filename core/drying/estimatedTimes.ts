// Work whose times are a guess, because the phone's clock was wrong while it had no signal.
import { isAutomatic, type Activity } from "../records/activity";
import type { Fields } from "../records/defineEntity";
import { kindOf, type SyncedRecord } from "../records/entities";
import type { JobLog } from "../records/jobLog";
import { countOf } from "../records/labels";
import { formatDateTime } from "./calendar";
import { groupBy } from "./groupBy";

/** A time that someone has set since is no longer a guess. */
function estimateOf(entry: Activity, log: JobLog) {
  const records = new Map<string, SyncedRecord & Fields>(
    Object.values(log)
      .flat()
      .map((record) => [record.id, record]),
  );
  const times = entry.estimatedTimes.flatMap(({ id, field, at }) => {
    const record = records.get(id);
    return record?.[field] === at ? { record, field, at } : [];
  });
  const ofWork = times.filter(({ record }) => !isAutomatic(record.entity, record));
  const sorted = ofWork.map(({ at }) => at).sort();
  const [first, last] = [sorted[0], sorted.at(-1)];
  if (!first || !last) return [];

  const byNoun = groupBy([...new Set(ofWork.map(({ record }) => record))], (record) => {
    const { countedAs, noun } = kindOf(record.entity);
    return countedAs?.(record) ?? noun;
  });
  const work = [...byNoun].map(([noun, { length }]) => countOf(length, noun)).join(", ");
  const span = [...new Set([first, last].map((time) => formatDateTime(time, log.job.timeZone)))].join(" to ");
  return { entry, times, first, last, work, span };
}

/** Those that nobody has confirmed, oldest first. */
export const openEstimates = (log: JobLog) =>
  log.activities.filter(({ estimatedTimes }) => estimatedTimes.length > 0).flatMap((entry) => estimateOf(entry, log));

export type Estimate = ReturnType<typeof openEstimates>[number];
