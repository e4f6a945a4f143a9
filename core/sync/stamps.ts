// Which of two edits to one field stands. A record carries a stamp for each field edited since it was made.
import type { SyncedRecord } from "../records/entities";

export interface Stamp {
  /** When the edit was made, by the server's clock. */
  at: number;
  /** When the server took it. It rises with each edit of the record, even across a restore. */
  revision: number;
  /** The device, or the request of a client that names none. */
  by: string;
  sequence?: number;
  userId?: string;
}

/** A record as it travels and is stored. The seal proves that the server once held exactly this. */
export type Row = SyncedRecord & { stamps?: Record<string, Stamp>; seal?: string };

export interface Contender extends Omit<Stamp, "revision"> {
  seenRevision?: number;
}

export const revisionOf = ({ stamps = {} }: Row) => Math.max(0, ...Object.values(stamps).map((each) => each.revision));

const creationStamp = (at: number): Stamp => ({ at, revision: 0, by: "" });

/** A `createdAt` may run a little ahead, to keep records in order. It must not outrank the edits that follow it. */
export const stampedAsNew = (record: SyncedRecord, madeAt: number, now: number): Row =>
  madeAt > now ? { ...record, stamps: { createdAt: creationStamp(now) } } : record;

export const stampOf = ({ stamps, createdAt }: Row, field: string): Stamp =>
  stamps?.[field] ?? stamps?.createdAt ?? creationStamp(Date.parse(createdAt));

export const hasSeen = ({ seenRevision = -1 }: Contender, held: Stamp) => held.revision <= seenRevision;

/** Clocks decide only between edits made unaware of each other. */
export function replaces(edit: Contender, held: Stamp) {
  if (hasSeen(edit, held)) return true;
  if (edit.by === held.by && edit.sequence !== undefined && held.sequence !== undefined) {
    return edit.sequence > held.sequence;
  }
  return edit.at >= held.at;
}

export const isLater = (left: Stamp, right: Stamp) => (left.at - right.at || left.revision - right.revision) > 0;
