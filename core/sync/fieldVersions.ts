// Which of two edits to one field stands. A record carries, as `stamps`, a version for each field edited since it was made.
import type { SyncedRecord } from "../records/entities";

export interface FieldVersion {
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
export type Row = SyncedRecord & { stamps?: Record<string, FieldVersion>; seal?: string };

export interface IncomingVersion extends Omit<FieldVersion, "revision"> {
  seenRevision?: number;
}

export const revisionOf = ({ stamps = {} }: Row) => Math.max(0, ...Object.values(stamps).map((each) => each.revision));

const creationVersion = (at: number): FieldVersion => ({ at, revision: 0, by: "" });

/** A `createdAt` may run a little ahead, to keep records in order. It must not outrank the edits that follow it. */
export const versionedAsNew = (record: SyncedRecord, madeAt: number, now: number): Row =>
  madeAt > now ? { ...record, stamps: { createdAt: creationVersion(now) } } : record;

export const versionOf = ({ stamps, createdAt }: Row, field: string): FieldVersion =>
  stamps?.[field] ?? stamps?.createdAt ?? creationVersion(Date.parse(createdAt));

export const hasSeen = ({ seenRevision = -1 }: IncomingVersion, held: FieldVersion) => held.revision <= seenRevision;

/** Clocks decide only between edits made unaware of each other. */
export function replaces(edit: IncomingVersion, held: FieldVersion) {
  if (hasSeen(edit, held)) return true;
  if (edit.by === held.by && edit.sequence !== undefined && held.sequence !== undefined) {
    return edit.sequence > held.sequence;
  }
  return edit.at >= held.at;
}

export const isLater = (left: FieldVersion, right: FieldVersion) =>
  (left.at - right.at || left.revision - right.revision) > 0;
