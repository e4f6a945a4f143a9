// Rebuilds what screens show of some records: the server's row, with the edits still to be sent laid on top.
import { withDefaults, type SyncedRecord } from "@restoration/core/records/entities";
import { mergeEdit, type Author } from "@restoration/core/records/mergeEdit";
import { and } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords, queuedChanges } from "@/database/tables/records";
import { asShown, isPending, readQueue } from "./changeQueue";
import { isTombstone } from "./deletedRecords";
import { isAmong, removeRows, serverRowText, writeEditedRows, writeServerRows } from "./localRows";

/** Gives the records as they now stand. Rejected changes are not laid on: the Sync screen shows those. */
export async function rebaseUnsentEdits(db: Queries, author: Author, ids: readonly string[]) {
  if (ids.length === 0) return [];
  const held = await db.select({ text: serverRowText }).from(localRecords).where(isAmong(localRecords.id, ids));
  const serverRows = new Map(
    held.flatMap(({ text }) => (JSON.parse(text) as SyncedRecord | null) ?? []).map((row) => [row.id, row]),
  );

  // Nothing can be laid on these, and they may still carry content that rejected work needs.
  const tombstoned = new Set([...serverRows.values()].filter(isTombstone).map(({ id }) => id));

  const edited = new Map<string, SyncedRecord>();
  for (const entry of await readQueue(db, and(isPending, isAmong(queuedChanges.recordId, ids)))) {
    const current = edited.get(entry.recordId) ?? serverRows.get(entry.recordId);
    if (tombstoned.has(entry.recordId) || entry.creates === (current !== undefined)) continue;
    const { edit, madeAt } = asShown(entry.change);
    edited.set(
      entry.recordId,
      mergeEdit(current && withDefaults(current), edit, { author, madeAt, jobId: entry.jobId }),
    );
  }

  const unedited = [...serverRows.values()].filter(({ id }) => !edited.has(id) && !tombstoned.has(id));
  const goneIds = ids.filter((id) => !edited.has(id) && !serverRows.has(id));
  await writeServerRows(db, unedited);
  await writeEditedRows(db, [...edited.values()]);
  const gone = goneIds.length > 0 ? await removeRows(db, isAmong(localRecords.id, goneIds)) : [];
  return [...unedited, ...edited.values(), ...gone];
}
