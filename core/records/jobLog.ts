// Everything recorded for one job, in order, without what a deletion hides.
import { groupBy } from "../drying/groupBy";
import type { Fields } from "./defineEntity";
import { allKinds, kindOf, type entities, type EntityName, type RecordOf, type SyncedRecord } from "./entities";
import type { Job } from "./job";
import { parentOf } from "./lineage";

type ListName<Name extends EntityName> = NonNullable<(typeof entities)[Name]["list"]>["name"];

/** Each kind's list, under the name that its description gives. Each runs from oldest to newest. */
export type JobLog = { job: Job } & { [Name in EntityName as ListName<Name>]: RecordOf<Name>[] };

const compareText = (left: string, right: string) => (left < right ? -1 : Number(left > right));

/** Orders by a time and then by id, so that every device agrees on which record is the latest. */
export const byTime =
  <Field extends string>(field: Field) =>
  (left: Record<Field | "id", string>, right: Record<Field | "id", string>) =>
    compareText(left[field], right[field]) || compareText(left.id, right.id);

/** A link to a record of the job that is deleted or hidden reads as none: a deleted chamber's photos stay with the job. */
function withLiveLinks(record: SyncedRecord & Fields, shownIds: Set<string>) {
  const { links } = kindOf(record.entity);
  let shown = record;
  for (const field in links) {
    const id = record[field];
    const isOfJob = kindOf(links[field] as EntityName).parents !== undefined;
    if (isOfJob && typeof id === "string" && !shownIds.has(id)) shown = { ...shown, [field]: null };
  }
  return shown;
}

/** Takes a job and the records under it. Gives nothing when the job is missing or deleted. */
export function assembleJobLog(records: Iterable<SyncedRecord>): JobLog | undefined {
  const live = groupBy(
    [...records].filter((record) => record.deletedAt === null),
    ({ entity }) => entity,
  );
  const [job] = live.get("job") ?? [];
  if (!job) return undefined;

  const shownIds = new Set<string>();
  const lists = allKinds.flatMap(({ name, list }) => {
    if (!list) return [];
    const shown = (live.get(name) ?? []).filter((record) => {
      const parent = parentOf(name, record);
      return parent?.entity === "job" || shownIds.has(parent?.id ?? "");
    });
    for (const { id } of shown) shownIds.add(id);
    return { list, shown };
  });
  const entries = lists.map(({ list, shown }) => {
    const linked = shown.map((record) => withLiveLinks(record, shownIds)) as Record<string, string>[];
    return [list.name, linked.sort(byTime(list.by))];
  });
  return { job, ...Object.fromEntries(entries) } as JobLog;
}
