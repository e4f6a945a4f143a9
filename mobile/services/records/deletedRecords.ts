// Of a deleted record the phone keeps a tombstone, and of what lay under it nothing, unless unsent work needs more.
import { groupBy } from "@restoration/core/drying/groupBy";
import {
  deletedAbove,
  isLastingTombstone,
  kindsUnder,
  leavesTombstone,
  recordsUnder,
} from "@restoration/core/records/deletion";
import { isEntityName, jobIdOf, type SyncedRecord } from "@restoration/core/records/entities";
import { loadWithLineage, parentOf, referencesOf } from "@restoration/core/records/lineage";
import { and, isNull, or, sql } from "drizzle-orm";
import { z } from "zod";
import { deviceValue } from "@/database/deviceValue";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import { readQueue } from "./changeQueue";
import { isAmong, removeRows, selectRows, serverRowText, writeEditedRows, writeServerRows } from "./localRows";

/** The deleted records of which, or under which, some content may still be held. */
const savedUnforgotten = deviceValue("deletedWithContent", z.array(z.string()));

/** A database from the first release has no such list, and may hold content under any deletion. */
async function readUnforgotten(db: Queries) {
  const saved = await savedUnforgotten.read(db);
  if (saved) return saved;
  const confirmed = await selectRows(db, sql`${localRecords.deleted} and ${serverRowText} ->> 'deletedAt' is not null`);
  const ids = confirmed.filter(isTombstone).map(({ id }) => id);
  await savedUnforgotten.write(db, ids);
  return ids;
}

const selectByIds = (db: Queries, ids: readonly string[]) => selectRows(db, isAmong(localRecords.id, ids));

export const isTombstone = ({ entity, deletedAt }: SyncedRecord) =>
  Boolean(deletedAt) && isEntityName(entity) && leavesTombstone(entity);

/** All that may lie under these records, deleted or not. */
export async function selectAround(db: Queries, rows: readonly SyncedRecord[]) {
  const parents = rows.filter(({ entity }) => kindsUnder(entity).length > 0);
  if (parents.length === 0) return [];
  const jobIds = parents.map(jobIdOf);
  const inJobs = or(
    isAmong(
      localRecords.jobId,
      jobIds.filter((id) => id !== null),
    ),
    jobIds.includes(null) ? isNull(localRecords.jobId) : undefined,
  );
  const kinds = [...groupBy(parents, ({ entity }) => entity).keys()].flatMap(kindsUnder);
  return selectRows(db, and(inJobs, isAmong(localRecords.entity, kinds)));
}

/** The live records that deleting this one would take. */
export const selectUnder = async (db: Queries, row: SyncedRecord) =>
  recordsUnder([row.id], await selectAround(db, [row]));

/**
 * A job only names and dates the work in it. Any other record may have to be made again where that work is moved, so
 * it also keeps its place: the tombstone's may be one that this phone never held.
 */
function withContent(tombstone: SyncedRecord | undefined, held: SyncedRecord) {
  if (held.entity === "job") return { clientName: held.clientName, timeZone: held.timeZone, ...tombstone };
  const parent = parentOf(held.entity, held);
  return { ...held, ...tombstone, ...(parent && { [parent.field]: parent.id }) };
}

/** What was held stays laid over each tombstone until `forgetDeleted`. */
export async function writeTombstones(db: Queries, tombstones: readonly SyncedRecord[]) {
  if (tombstones.length === 0) return;
  const byId = new Map(tombstones.map((row) => [row.id, row]));
  const held = await selectByIds(db, [...byId.keys()]);
  await writeServerRows(db, tombstones);
  await writeEditedRows(
    db,
    held.map((row) => withContent(byId.get(row.id), row) as SyncedRecord),
  );
  await savedUnforgotten.write(db, [...new Set([...(await readUnforgotten(db)), ...byId.keys()])]);
}

/** The records that queued changes name, with all that those belong to: what it takes to read the work and move it. */
async function neededByQueue(db: Queries) {
  const named = (await readQueue(db, undefined)).flatMap(({ change, jobId }) => [
    change.id,
    ...referencesOf({ ...change.fields, jobId }),
  ]);
  return loadWithLineage(named, (ids) => selectByIds(db, ids));
}

/** Gives the records that it removed. Not while recovering from a restore, when a deletion may yet be refused. */
export async function forgetDeleted(db: Queries) {
  const ids = await readUnforgotten(db);
  if (ids.length === 0) return [];
  const deleted = (await selectByIds(db, ids)).filter(({ deletedAt }) => deletedAt);
  const needed = await neededByQueue(db);
  const known = new Map([...deleted, ...(await selectAround(db, deleted))].map((row) => [row.id, row]));
  const deletedIds = new Set(deleted.map(({ id }) => id));
  // Only the deletions that the server has confirmed: one still in the queue may be refused.
  const findConfirmed = (id: string) => {
    const row = known.get(id);
    return row?.deletedAt && !deletedIds.has(id) ? { ...row, deletedAt: null } : row;
  };
  const hidden = [...known.values()].filter(
    (row) => !needed.has(row.id) && !isLastingTombstone(row) && deletedAbove(row, findConfirmed),
  );
  const removed = await removeRows(
    db,
    isAmong(
      localRecords.id,
      hidden.map(({ id }) => id),
    ),
  );

  const unneeded = [...deletedIds].filter((id) => !needed.has(id));
  await db.run(sql`
    update ${localRecords} set data = server_copy, server_copy = null
    where ${isAmong(localRecords.id, unneeded)} and server_copy ->> 'deletedAt' is not null`);
  await savedUnforgotten.write(
    db,
    [...deletedIds].filter((id) => needed.has(id)),
  );
  return removed;
}
