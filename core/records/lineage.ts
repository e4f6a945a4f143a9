// What a record belongs to and what it names, as its kind's description gives them.
import type { Fields, Lookup } from "./defineEntity";
import { allKinds, kindOf, type EntityName, type SyncedRecord } from "./entities";

export type FindRecord = (id: string) => SyncedRecord | undefined;

export const lookupIn =
  (find: FindRecord): Lookup =>
  <Found>({ name }: { name: string }, id: string | null) => {
    const record = id === null ? undefined : find(id);
    return record?.entity === name ? (record as Found) : undefined;
  };

/** The record whose deletion hides this one. */
export function parentOf(entity: EntityName, fields: Fields) {
  const { parents } = kindOf(entity);
  for (const field in parents) {
    const id = fields[field];
    if (typeof id === "string") return { field, id, entity: parents[field] as EntityName };
  }
  return undefined;
}

/** Every field, of any kind, that holds another record's id. */
export const referenceFields = [
  ...new Set(allKinds.flatMap(({ parents, links }) => Object.keys({ ...parents, ...links }))),
];

/** The ids of the records that these fields name. */
export const referencesOf = (fields: Fields) =>
  referenceFields.map((field) => fields[field]).filter((id) => typeof id === "string");

/** Loads the records with these ids and, round by round, all that they belong to or name. */
export async function loadWithLineage(
  ids: Iterable<string>,
  load: (ids: string[]) => PromiseLike<readonly SyncedRecord[]>,
) {
  const asked = new Set(ids);
  const found = new Map<string, SyncedRecord>();
  for (let wanted = [...asked]; wanted.length > 0;) {
    const loaded = await load(wanted);
    wanted = [...new Set(loaded.flatMap(referencesOf))].filter((id) => !asked.has(id));
    for (const record of loaded) found.set(record.id, record);
    for (const id of wanted) asked.add(id);
  }
  return found;
}
