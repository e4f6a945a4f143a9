// A save: each edit judged as the server will judge it, then its row and its queue entry written together.
import { AppError } from "@restoration/core/protocol/errors";
import { isAutomatic } from "@restoration/core/records/activity";
import { applyEdit, parseEdit, Refusal } from "@restoration/core/records/applyEdit";
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import { recordsUnder } from "@restoration/core/records/deletion";
import type { Fields } from "@restoration/core/records/defineEntity";
import { jobIdOf, kindOf, type Edit, type SyncedRecord } from "@restoration/core/records/entities";
import { loadWithLineage, referencesOf } from "@restoration/core/records/lineage";
import { withCompanyDefaults, type Author } from "@restoration/core/records/mergeEdit";
import { revisionOf, versionOf } from "@restoration/core/sync/fieldVersions";
import { seenOf } from "@restoration/core/sync/unseenWork";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import { asShown, enqueue, type QueuedChange } from "./changeQueue";
import { selectAround } from "./deletedRecords";
import { isAmong, selectRows, writeEditedRows } from "./localRows";

function orThrow<Value>(outcome: Value | Refusal) {
  if (outcome instanceof Refusal) throw new AppError(outcome.code, outcome.reason);
  return outcome;
}

/** Text that arrived while a form was open is on the phone but was never read, so the edit does not claim to have seen it. */
function seenRevisionOf(current: SyncedRecord & Fields, fields: Fields, startedFrom: Fields = {}) {
  const unread = (kindOf(current.entity).freeText ?? []).filter(
    (field) => field in fields && (startedFrom[field] ?? current[field]) !== current[field],
  );
  return Math.min(revisionOf(current), ...unread.map((field) => Math.max(0, versionOf(current, field).revision - 1)));
}

/** Gives the records as they now stand. An automatic entry describes the edits between it and the entry before. */
export async function saveChanges(db: Queries, author: Author, changes: readonly QueuedChange[]) {
  const named = changes.flatMap(({ id, fields }) => [id, ...referencesOf(fields)]);
  const known = await loadWithLineage([author.companyId, ...named], (ids) =>
    selectRows(db, isAmong(localRecords.id, ids)),
  );
  const deleted = changes.flatMap(({ id, fields }) => (fields.deletedAt && known.get(id)) || []);
  for (const record of await selectAround(db, deleted)) known.set(record.id, record);
  const changed = new Map<string, SyncedRecord>();
  const undescribed: NonNullable<QueuedChange["describes"]> = [];

  const entries = changes.flatMap(({ startedFrom, ...given }) => {
    const current = known.get(given.id);
    const parsed = orThrow(parseEdit(given));
    const edited = { ...parsed, fields: changedFields<object>(current ?? {}, parsed.fields) } as Edit;
    if (current && isEmpty(edited.fields)) return [];
    // The company's defaults are taken now, because they may have changed by the time the record is sent.
    const change: QueuedChange = current
      ? { ...given, ...edited, seenRevision: seenRevisionOf(current, edited.fields, startedFrom) }
      : { ...given, ...withCompanyDefaults(edited, known.get(author.companyId)) };
    if (current && change.fields.deletedAt) {
      change.seen = seenOf([current, ...recordsUnder([current.id], [...known.values()])]);
    }
    if (!isAutomatic(change.entity, change.fields)) undescribed.push({ id: change.id, changeId: change.changeId });
    else change.describes = undescribed.splice(0);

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
