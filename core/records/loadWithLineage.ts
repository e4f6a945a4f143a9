// Gathers what `applyEdit` needs to see, in a few bulk reads.
import type { SyncedRecord } from "./entities";

/** The ids of the records that these fields name. */
export const referencesOf = ({ jobId, chamberId, pointId }: Record<string, unknown>) =>
  [pointId, chamberId, jobId].filter((id) => typeof id === "string");

/** Loads the records with these ids and, round by round, all that they belong to. */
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
