// A save: each edit judged as the server will judge it, then its row and its queue entry written together.
import { AppError } from "@restoration/core/protocol/errors";
import { applyEdit, parseEdit, Refusal } from "@restoration/core/records/applyEdit";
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

/** A field that is saved as it stood is no edit, and must not overwrite a colleague's. */
function editedPart(edit: Edit, current: Record<string, unknown> = {}) {
  const fields = Object.entries(edit.fields).filter(([name, value]) => value !== undefined && value !== current[name]);
  return { ...edit, fields: Object.fromEntries(fields) } as Edit;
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
    const edited = editedPart(orThrow(parseEdit(given)), current);
    if (current && Object.keys(edited.fields).length === 0) return [];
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
