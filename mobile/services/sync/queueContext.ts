// The records that some queued changes speak of, including those that exist only as a rejected change.
import { loadWithLineage, referencesOf } from "@restoration/core/records/lineage";
import { mergeEdit, type Author } from "@restoration/core/records/mergeEdit";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import { asShown, type QueueEntry } from "../records/changeQueue";
import { isAmong, selectRows } from "../records/localRows";

export async function recordsBehind(db: Queries, author: Author, entries: readonly QueueEntry[]) {
  const named = entries.flatMap(({ change, jobId }) => [change.id, ...referencesOf({ ...change.fields, jobId })]);
  const known = await loadWithLineage(named, (ids) => selectRows(db, isAmong(localRecords.id, ids)));
  for (const { change, creates, jobId } of entries) {
    if (!creates || known.has(change.id)) continue;
    const { edit, madeAt } = asShown(change);
    known.set(change.id, mergeEdit(undefined, edit, { author, madeAt, jobId }));
  }
  return known;
}
