// A save: each edit judged as the server will judge it, then its row and its queue entry written together.
import { AppError } from "@restoration/core/protocol/errors";
import { applyEdit, parseEdit, Refusal } from "@restoration/core/records/applyEdit";
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import { jobIdOf, type Edit, type SyncedRecord } from "@restoration/core/records/entities";
import { loadWithLineage, referencesOf } from "@restoration/core/records/lineage";
import { withCompanyDefaults, type Author } from "@restoration/core/records/mergeEdit";
import { revisionOf } from "@restoration/core/sync/fieldVersions";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import { asShown, enqueue, type QueuedChange } from "./changeQueue";
import { isAmong, selectRows, writeEditedRows } from "./localRows";

function orThrow<Value>(outcome: Value | Refusal) {
  if (outcome instanceof Refusal) throw new AppError(outcome.code, outcome.reason);
  return outcome;
}

/** Gives the records as they now stand. */
export async function saveChanges(db: Queries, author: Author, changes: readonly QueuedChange[]) {
  const named = changes.flatMap(({ id, fields }) => [id, ...referencesOf(fields)]);
  const known = await loadWithLineage([author.companyId, ...named], (ids) =>
    selectRows(db, isAmong(localRecords.id, ids)),
  );
  const changed = new Map<string, SyncedRecord>();

  const entries = changes.flatMap((given) => {
    const current = known.get(given.id);
    const parsed = orThrow(parseEdit(given));
    const edited = { ...parsed, fields: changedFields<object>(current ?? {}, parsed.fields) } as Edit;
    if (current && isEmpty(edited.fields)) return [];
    // The company's defaults are taken now, because they may have changed by the time the record is sent.
    const change = current
      ? { ...given, ...edited, seenRevision: revisionOf(current) }
      : { ...given, ...withCompanyDefaults(edited, known.get(author.companyId)) };

    const { edit, madeAt } = asShown(change);
    const record = orThrow(applyEdit(edit, author, madeAt, (id) => known.get(id)));
    known.set(record.id, record);
    changed.set(record.id, record);
    return { change, jobId: jobIdOf(record) };
  });

  await writeEditedRows(db, [...changed.values()]);
  await enqueue(db, entries);
  return [...changed.values()];
}
