// A deletion that the server refused because of work that its author had not seen, and the choice to delete anyway.
import { describeLoss } from "@restoration/core/drying/deletionLoss";
import { Refusal } from "@restoration/core/records/applyEdit";
import { countRecords } from "@restoration/core/records/deletion";
import { describeFields } from "@restoration/core/records/describeRecord";
import { jobIdOf, kindOf, type Edit, type SyncedRecord } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import type { Author } from "@restoration/core/records/mergeEdit";
import { photoEntity } from "@restoration/core/records/photo";
import { revisionOf, type Row } from "@restoration/core/sync/fieldVersions";
import { isUnseen, isWork } from "@restoration/core/sync/unseenWork";
import { loadWithLineage } from "@restoration/core/records/lineage";
import { eq } from "drizzle-orm";
import type { Queries, Transaction } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import type { ServiceBase } from "../ports";
import { readQueue, type QueueEntry } from "../records/changeQueue";
import { selectUnder } from "../records/deletedRecords";
import { isAmong, selectRows } from "../records/localRows";
import type { RecordStore } from "../records/RecordStore";
import { savedDeviceId } from "../records/syncProgress";
import { titleOfChange, wordingFor, type DescribedChange, type Units } from "./describeChange";
import { addRejected, discardRejected, rejectedAmong } from "./rejectedChanges";

const isRefusedDeletion = ({ refusalCode, automatic }: QueueEntry) => refusalCode === "unseen_work" && !automatic;

/** A deletion lost in a restore is not taken back over work done since. Its author is asked again. */
export async function reopenDeletions(db: Queries, author: Author, offered: readonly Row[], received: readonly Row[]) {
  const liveIds = new Set(received.filter(({ deletedAt }) => !deletedAt).map(({ id }) => id));
  for (const row of offered) {
    const { entity, id, deletedAt, updatedAt, stamps } = row;
    if (!liveIds.has(id) || stamps?.deletedAt?.userId !== author.userId) continue;
    const change = { changeId: `${id} ${deletedAt}`, entity, id, updatedAt, seenRevision: 0, fields: { deletedAt } };
    await addRejected(
      db,
      change,
      jobIdOf(row),
      new Refusal("unseen_work", "Another device has worked on it since", id),
    );
  }
}

/** Nothing once the record is gone after all. Of a deletion that did not say what it saw, all that it would take. */
async function readArrived(db: Queries, { change }: QueueEntry) {
  const lineage = await loadWithLineage([change.id], (ids) => selectRows(db, isAmong(localRecords.id, ids)));
  const target = lineage.get(change.id);
  if (!target || target.deletedAt) return undefined;
  const deviceId = await savedDeviceId.read(db);
  const seen = change.seen ?? { [target.id]: change.seenRevision ?? revisionOf(target) };
  const under = await selectUnder(db, target);
  const arrived: Row[] = [target, ...under].filter((row) => isWork(row) && isUnseen(row, seen, deviceId));
  return { target, arrived, seen, known: new Map([...lineage, ...under.map((row) => [row.id, row] as const)]) };
}

export async function describeRefusedDeletion(db: Queries, entry: QueueEntry, units: Units, now: number) {
  const found = isRefusedDeletion(entry) && (await readArrived(db, entry));
  if (!found) return undefined;
  const { target, arrived, seen, known } = found;
  const find = (id: string) => known.get(id);
  const context = wordingFor(entry, find, units);
  const log = assembleJobLog(await selectRows(db, eq(localRecords.jobId, entry.jobId ?? "")));

  const describe = (row: Row, index: number): DescribedChange => {
    const revision = seen[row.id];
    const isNews = ({ field }: { field: string }) =>
      revision === undefined || (row.stamps?.[field]?.revision ?? 0) > revision;
    const told = describeFields(row, row, context).filter(
      (each) =>
        isNews(each) &&
        (revision !== undefined || (each.text !== "none" && kindOf(row.entity).times?.[each.field] !== "stamped")),
    );
    return {
      sequence: index,
      entity: row.entity,
      title: titleOfChange(revision === undefined ? "New" : "Edited", row, find, context),
      content: told.map(({ label, text }) => `${label}: ${text}`).join(" · "),
      madeAt: row.updatedAt,
      photo: context.lookup(photoEntity, row.id),
    };
  };
  return {
    noun: kindOf(target.entity).noun,
    name: context.titleOf(target.id),
    isExact: entry.change.seen !== undefined,
    arrived: arrived.map(describe),
    loss: log ? describeLoss(log, target.id, now) : "",
  };
}

export type RefusedDeletion = NonNullable<Awaited<ReturnType<typeof describeRefusedDeletion>>>;

/** Its Activity entry counted what the author saw then, and must now own up to the rest. */
function withArrivals({ change }: QueueEntry, arrived: SyncedRecord[], at: string): Edit {
  const { entity, id, fields } = change;
  if (change.fields.deletedAt) return { entity, id, fields: { deletedAt: at } };
  if (change.entity !== "activity" || arrived.length === 0) return { entity, id, fields } as Edit;
  const text = `${change.fields.text}; and, added or changed meanwhile, ${countRecords(arrived)}`;
  return { entity: "activity", id, fields: { ...change.fields, text, at, mark: "correction" } };
}

/** Saves the deletion again, as having seen what the phone now holds. */
export async function deleteAnyway(
  tx: Transaction,
  { records, clock }: Pick<ServiceBase, "clock"> & { records: RecordStore },
  sequences: readonly number[],
) {
  const entries = await readQueue(tx.db, rejectedAmong(sequences));
  const deletion = entries.find(isRefusedDeletion);
  const found = deletion && (await readArrived(tx.db, deletion));
  await discardRejected(tx.db, sequences);
  if (!found) return;
  // The record may have been deleted twice, and refused both times.
  const own = entries.filter(
    (entry) => entry === deletion || (entry.automatic && entry.sequence === deletion.sequence + 1),
  );
  await records.saveWithin(
    tx,
    own.map((entry) => withArrivals(entry, found.arrived, toInstant(clock.now()))),
  );
}
