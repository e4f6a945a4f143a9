// The record store on the phone's database.
import { asKnown } from "@restoration/core/records/choices";
import type { EntityName, RecordOf, SyncedRecord } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { allowedLeadMs } from "@restoration/core/sync/clocks";
import { and, eq, isNull, or, type SQL } from "drizzle-orm";
import type { Transaction } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import type { ServiceBase } from "../ports";
import { selectRows } from "./localRows";
import type { RecordStore } from "./RecordStore";
import { saveChanges } from "./saveChanges";
import { savedProgress } from "./syncProgress";

/** What the sync service needs besides. */
export interface SyncedRecordStore extends RecordStore {
  /** Tells the subscribers once the transaction has committed. */
  announce(tx: Transaction, changed: readonly SyncedRecord[]): void;
  /** After each commit that added to the queue. */
  onSaved(listener: () => void): () => void;
}

type Dependencies = Pick<ServiceBase, "identity" | "clock" | "database" | "newId" | "reportError">;

export function createRecordStore({ identity, clock, database, newId, reportError }: Dependencies): SyncedRecordStore {
  type Listener = (changed: readonly SyncedRecord[]) => void;
  const subscribers = new Set<Listener>();
  const saveListeners = new Set<Listener>();
  let lastStamp = 0;

  /** Rises by at least a millisecond, unless the clock has been set back. */
  function nextStamp() {
    const now = clock.now();
    const lead = lastStamp - now;
    lastStamp = lead < 0 || lead > allowedLeadMs ? now : Math.min(lastStamp + 1, now + allowedLeadMs);
    return toInstant(lastStamp);
  }

  /** The work is committed by now, so a listener's failure must not look like a failed save. */
  function tell(listeners: Set<Listener>, changed: readonly SyncedRecord[]) {
    for (const listener of changed.length > 0 ? [...listeners] : []) {
      try {
        listener(changed);
      } catch (error) {
        reportError(error);
      }
    }
  }

  const listenTo = (listeners: Set<Listener>) => (listener: Listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };

  const select = <Name extends EntityName>(where: SQL | undefined) =>
    database.read((db) => selectRows(db, where)) as Promise<RecordOf<Name>[]>;

  const store: SyncedRecordStore = {
    save: (edits) => database.write((tx) => store.saveWithin(tx, edits)),

    async saveWithin(tx, edits) {
      const lastSync = (await savedProgress.read(tx.db))?.clock;
      const changes = edits.map((edit) => ({ ...edit, changeId: newId(), updatedAt: nextStamp(), clock: lastSync }));
      const changed = await saveChanges(tx.db, identity, changes);
      store.announce(tx, changed);
      tx.afterCommit(() => tell(saveListeners, changed));
    },

    find: async <Name extends EntityName>(entity: Name, id: string) =>
      (await select<Name>(and(eq(localRecords.id, id), eq(localRecords.entity, entity))))[0],

    ofCompany: () => select(isNull(localRecords.jobId)),

    ofJob: (jobId) =>
      select(and(eq(localRecords.jobId, jobId), or(eq(localRecords.deleted, false), eq(localRecords.id, jobId)))),

    announce: (tx, changed) => tx.afterCommit(() => tell(subscribers, changed.map(asKnown))),
    subscribe: listenTo(subscribers),
    onSaved: listenTo(saveListeners),
  };
  return store;
}
