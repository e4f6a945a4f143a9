// How screens and services read and save synced records.
import type { Edit, EntityName, RecordOf, SyncedRecord } from "@restoration/core/records/entities";
import type { Transaction } from "@/database/LocalDatabase";

export interface RecordStore {
  /**
   * Validates the edits as the server will, and writes rows and queue entries in one transaction, or throws and
   * writes nothing. Parents come before their children. Records made together keep that order by `createdAt`.
   * An automatic Activity entry shares the verdict of the edits directly before it.
   */
  save(edits: readonly Edit[]): Promise<void>;
  /** The same, inside the caller's transaction. */
  saveWithin(tx: Transaction, edits: readonly Edit[]): Promise<void>;
  /** A deleted record is found too, perhaps as a tombstone. */
  find<Name extends EntityName>(entity: Name, id: string): Promise<RecordOf<Name> | undefined>;
  /** The company and the records that belong to no job, deleted ones too. */
  ofCompany(): Promise<SyncedRecord[]>;
  /** The job itself and the live records under it, for `assembleJobLog`. */
  ofJob(jobId: string): Promise<SyncedRecord[]>;
  /** After each commit, local or pulled, the records that changed. One that is gone comes with `deletedAt` set. */
  subscribe(listener: (changed: readonly SyncedRecord[]) => void): () => void;
}
