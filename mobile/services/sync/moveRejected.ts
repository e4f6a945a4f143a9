// Saves rejected work again under another job or chamber, with its own times, bringing the chambers and points it needs.
import { AppError } from "@restoration/core/protocol/errors";
import type { SyncedRecord } from "@restoration/core/records/entities";
import { assembleJobLog, type JobLog } from "@restoration/core/records/jobLog";
import { eq } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import type { ServiceBase } from "../ports";
import { readQueue, type QueuedChange, type QueueEntry } from "../records/changeQueue";
import { selectRows } from "../records/localRows";
import { saveChanges } from "../records/saveChanges";
import { recordsBehind } from "./queueContext";
import { discardRejected, rejectedAmong } from "./rejectedChanges";

export interface MoveTarget {
  jobId: string;
  /** Without one, the work goes into chambers named as its own were. */
  chamberId?: string;
}

/** New records, and later edits to them. An edit to a record that the server has cannot go anywhere else, nor its entry. */
export function movableAmong(entries: readonly QueueEntry[]) {
  const created = new Set(
    entries.filter(({ creates, entity }) => creates && entity !== "job").map((each) => each.recordId),
  );
  return entries.filter(({ change }) => [change, ...(change.describes ?? [])].every(({ id }) => created.has(id)));
}

type MadeAt = Pick<QueuedChange, "updatedAt" | "clock">;
type Copied = Pick<QueuedChange, "entity" | "id" | "picked"> & { fields: object };

class Move {
  readonly changes: QueuedChange[] = [];
  private readonly newIds = new Map<string, string>();

  constructor(
    private readonly known: Map<string, SyncedRecord>,
    private readonly log: JobLog,
    private readonly chamberId: string | undefined,
    private readonly newId: () => string,
  ) {}

  add({ change, creates }: QueueEntry) {
    const source = this.known.get(change.id);
    if (source?.entity === "activity" && source.kind === "report") return;
    if (source?.entity !== "chamber" && source?.entity !== "readingPoint") return this.copy(change, change);

    const id = this.placeOf(source.id, change);
    // A chamber or point that the job already had is left as it is.
    if (!creates && this.changes.some((made) => made.id === id)) this.copy(change, change);
  }

  private copy({ entity, id, fields, picked }: Copied, { updatedAt, clock }: MadeAt) {
    const moved: Record<string, unknown> = { ...fields };
    const stamp = { updatedAt, clock };
    if (moved.jobId) moved.jobId = this.log.job.id;
    if (typeof moved.unitId === "string") moved.unitId = this.newIds.get(moved.unitId) ?? this.unitInJob(moved.unitId);
    for (const name of ["chamberId", "pointId"]) {
      const oldId = moved[name];
      if (typeof oldId === "string") moved[name] = this.placeOf(oldId, stamp);
    }
    const newId = this.newIds.get(id) ?? this.newId();
    this.newIds.set(id, newId);
    this.changes.push({ ...stamp, changeId: this.newId(), entity, id: newId, fields: moved, picked } as QueuedChange);
  }

  private unitInJob(unitId: string) {
    return this.log.equipment.some(({ id }) => id === unitId) ? unitId : null;
  }

  /** The chamber or point that stands for this one in the new job, made if there is none. */
  private placeOf(id: string, stamp: MadeAt): string | undefined {
    const source = this.known.get(id);
    if (!source) throw new AppError("sync_incomplete");
    const twinId = this.newIds.get(id) ?? this.twinOf(source, stamp);
    if (twinId) this.newIds.set(id, twinId);
    else this.copy({ entity: source.entity, id, fields: { ...source, deletedAt: undefined } }, stamp);
    return this.newIds.get(id);
  }

  private twinOf(source: SyncedRecord, stamp: MadeAt) {
    const { chambers, points } = this.log;
    if (source.entity === "chamber") return this.chamberId ?? chambers.find(({ name }) => name === source.name)?.id;
    if (source.entity !== "readingPoint") return undefined;
    const chamberId = this.placeOf(source.chamberId, stamp);
    const traits = ["name", "material", "scale"] as const;
    return points.find((point) => point.chamberId === chamberId && traits.every((name) => point[name] === source[name]))
      ?.id;
  }
}

/** Gives the records that it made. */
export async function moveRejected(
  db: Queries,
  { identity, newId }: Pick<ServiceBase, "identity" | "newId">,
  sequences: readonly number[],
  { jobId, chamberId }: MoveTarget,
) {
  const log = assembleJobLog(await selectRows(db, eq(localRecords.jobId, jobId)));
  if (!log) throw new AppError("deleted", "That job has been deleted too. Choose another");

  const entries = movableAmong(await readQueue(db, rejectedAmong(sequences)));
  const move = new Move(await recordsBehind(db, identity, entries), log, chamberId, newId);
  for (const entry of entries) move.add(entry);
  await discardRejected(
    db,
    entries.map(({ sequence }) => sequence),
  );
  return saveChanges(db, identity, move.changes);
}
