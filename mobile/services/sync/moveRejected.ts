// Saves rejected work again under another job or chamber, with its own times, bringing the places that it needs.
import { AppError } from "@restoration/core/protocol/errors";
import { kindOf, type SyncedRecord } from "@restoration/core/records/entities";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { isWhollyKnown } from "@restoration/core/sync/schemaVersions";
import { eq } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import type { ServiceBase } from "../ports";
import { readQueue, type QueueEntry } from "../records/changeQueue";
import { selectRows } from "../records/localRows";
import { saveChanges } from "../records/saveChanges";
import { isLostRow } from "./lostRows";
import { Move } from "./Move";
import { recordsBehind } from "./queueContext";
import { discardRejected, rejectedAmong } from "./rejectedChanges";

export interface MoveTarget {
  jobId: string;
  /** Without one, the work goes into chambers named as its own were. */
  chamberId?: string;
}

function isMovable({ creates, jobId, recordId, change }: QueueEntry) {
  const isInJob = jobId !== null && jobId !== recordId;
  return creates && isInJob && !kindOf(change.entity).staysInJob?.(change.fields);
}

/** New records, and later edits to them. An edit to a record that the server has cannot go anywhere else, nor its entry. */
export function movableAmong(entries: readonly QueueEntry[]) {
  const created = new Set(entries.filter(isMovable).map(({ recordId }) => recordId));
  return entries.filter(({ change }) => [change, ...(change.describes ?? [])].every(({ id }) => created.has(id)));
}

/** A row that a restore lost may say more than this version could save again. */
const holdsUnknown = (entry: QueueEntry) =>
  isLostRow(entry) && !isWhollyKnown({ ...entry.change.fields, entity: entry.change.entity } as SyncedRecord);

/** Gives the records that it made. */
export async function moveRejected(
  db: Queries,
  { identity, newId }: Pick<ServiceBase, "identity" | "newId">,
  sequences: readonly number[],
  { jobId, chamberId = "" }: MoveTarget,
) {
  const log = assembleJobLog(await selectRows(db, eq(localRecords.jobId, jobId)));
  if (!log) throw new AppError("deleted", "That job has been deleted too. Choose another");
  const { job, ...lists } = log;
  const shown = new Map(
    Object.values<SyncedRecord[]>(lists).flatMap((list) => list.map((each) => [each.id, each] as const)),
  );
  if (chamberId && !shown.has(chamberId))
    throw new AppError("deleted", "That chamber has been deleted. Choose another");

  const entries = movableAmong(await readQueue(db, rejectedAmong(sequences)));
  if (entries.some(holdsUnknown))
    throw new AppError(
      "app_outdated",
      "Part of this work is from a newer version of the app. Update the app to move it",
    );
  const sources = await recordsBehind(db, identity, entries);
  for (const { recordId, change, creates } of entries) {
    if (!creates) sources.set(recordId, { ...sources.get(recordId), ...change.fields } as SyncedRecord);
  }

  const move = new Move(sources, { job, shown, chosen: shown.get(chamberId) }, newId);
  for (const entry of inOrderOfMaking(entries)) move.add(entry);
  await discardRejected(
    db,
    entries.map(({ sequence }) => sequence),
  );
  return saveChanges(db, identity, move.changes);
}

/** A row that a restore lost joins the queue after the edits that were waiting on it. */
const inOrderOfMaking = (entries: readonly QueueEntry[]) => [
  ...entries.filter(isLostRow),
  ...entries.filter((entry) => !isLostRow(entry)),
];
