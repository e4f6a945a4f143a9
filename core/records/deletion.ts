// What a deletion takes with it, and what is left of a deleted record, as the kinds' descriptions give them.
import { groupBy } from "../drying/groupBy";
import type { Row } from "../sync/fieldVersions";
import type { Fields } from "./defineEntity";
import { allKinds, kindOf, type EntityName, type SyncedRecord } from "./entities";
import { countOf } from "./labels";
import { parentOf, type FindRecord } from "./lineage";

/** The kinds that can lie under this one, at any depth. */
export function kindsUnder(entity: EntityName) {
  const names = [entity];
  for (const { name, parents = {} } of allKinds) {
    if (names.some((above) => Object.values(parents).includes(above))) names.push(name);
  }
  return names.slice(1);
}

/** Those of the records that belong to one of these ids, at any depth. A deleted record shelters what is under it. */
export function recordsUnder<Found extends SyncedRecord>(ids: readonly string[], records: readonly Found[]) {
  const children = groupBy(records, (record) => parentOf(record.entity, record)?.id);
  const found = new Set(ids.flatMap((id) => children.get(id) ?? []));
  for (const { id, deletedAt } of found) if (!deletedAt) for (const child of children.get(id) ?? []) found.add(child);
  return [...found].filter(({ deletedAt }) => !deletedAt);
}

/** The nearest deleted record that this one belongs to. Where a parent is missing, its job still tells. */
export function deletedAbove(record: SyncedRecord & Fields, find: FindRecord): SyncedRecord | undefined {
  const link = parentOf(record.entity, record);
  const parent = link && (find(link.id) ?? find(String(record.jobId)));
  return parent && (parent.deletedAt ? parent : deletedAbove(parent, find));
}

/** A removed member is sent whole, so that their work keeps their name. */
export function leavesTombstone(entity: EntityName) {
  const { writtenBy, parents } = kindOf(entity);
  return writtenBy !== "server" || parents !== undefined;
}

/**
 * A restore can put a moved record back where it was, out of reach of the deletion above it. So it is deleted in its
 * own right, and its tombstone is never hidden.
 */
export const wasMoved = ({ entity, stamps = {} }: Row) =>
  Object.keys(kindOf(entity).parents ?? {}).some((field) => field !== "jobId" && field in stamps);

export const isLastingTombstone = (row: Row) => row.stamps?.deletedAt !== undefined && wasMoved(row);

const placeFields = ["entity", "id", "companyId", "jobId", "createdAt", "updatedAt", "deletedAt"];

const only = (fields: Fields, names: string[]) =>
  Object.fromEntries(names.filter((name) => name in fields).map((name) => [name, fields[name]]));

/** Where the record stood, and who deleted it and when, with nothing that anybody typed or measured. */
export function tombstoneOf(row: Row & Fields) {
  const { parents = {}, inTombstone = [] } = kindOf(row.entity);
  const names = [...placeFields, ...Object.keys(parents), ...inTombstone];
  const stamps = row.stamps?.deletedAt && only(row.stamps, ["deletedAt", ...Object.keys(parents)]);
  return { ...only(row, names), ...(stamps && { stamps }) } as Row;
}

/** A tombstone with none of its record's content laid over it. */
export function isBare(record: SyncedRecord) {
  const { fields, defaults, parents = {} } = kindOf(record.entity);
  const content = Object.keys(fields.shape).filter((name) => !(name in defaults || name in parents));
  return content.length > 0 && content.every((name) => !(name in record));
}

/** "2 points, 8 readings, 1 note", in the order of the kinds. Empty when there is nothing to count. */
export function countRecords(records: readonly SyncedRecord[]) {
  const byKind = groupBy(records, ({ entity }) => entity);
  const counts = allKinds.flatMap(({ name, noun, plural, countedAs }) =>
    [...groupBy(byKind.get(name) ?? [], (record) => (countedAs ? countedAs(record) : noun))].flatMap(([word, same]) =>
      word === null ? [] : countOf(same.length, word, plural),
    ),
  );
  return counts.join(", ");
}
