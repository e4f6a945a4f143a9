// Some records in memory: read once, then kept current from the store's events with no further query.
import type { SyncedRecord } from "@restoration/core/records/entities";
import type { RecordStore } from "../records/RecordStore";

interface LiveRecordsSource<View> {
  records: Pick<RecordStore, "subscribe">;
  load(): Promise<readonly SyncedRecord[]>;
  includes(record: SyncedRecord): boolean;
  assemble(records: SyncedRecord[], previous: View | undefined): View | undefined;
}

interface LiveSnapshot<View> {
  loaded: boolean;
  view?: View;
  failure?: unknown;
}

const unloaded = { loaded: false };

/** Holds its records only while somebody is subscribed. */
export class LiveRecords<View> {
  private snapshot: LiveSnapshot<View> = unloaded;
  private readonly listeners = new Set<() => void>();
  private stop?: () => void;

  constructor(private readonly source: LiveRecordsSource<View>) {}

  readonly getSnapshot = () => this.snapshot;

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    this.stop ??= this.start();
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size > 0) return;
      this.stop?.();
      this.stop = undefined;
      this.snapshot = unloaded;
    };
  };

  private start() {
    const { records, load, includes, assemble } = this.source;
    const held = new Map<string, SyncedRecord>();
    let running = true;
    const publish = (snapshot: LiveSnapshot<View>) => {
      if (!running) return;
      this.snapshot = snapshot;
      for (const listener of this.listeners) listener();
    };
    const reassemble = () =>
      publish({ loaded: true, view: assemble([...held.values()].filter(includes), this.snapshot.view) });

    const unsubscribe = records.subscribe((changed) => {
      // A held record that no longer belongs has been moved. Until the load ends, any record may turn out to be one.
      const ours = changed.filter((record) => !this.snapshot.loaded || held.has(record.id) || includes(record));
      for (const record of ours) held.set(record.id, record);
      if (ours.length > 0 && this.snapshot.loaded) reassemble();
    });
    load()
      .then((loaded) => {
        // An event that came meanwhile is at least as new as what was read.
        for (const record of loaded) if (!held.has(record.id)) held.set(record.id, record);
        reassemble();
      })
      .catch((failure: unknown) => publish({ loaded: false, failure }));

    return () => {
      running = false;
      unsubscribe();
    };
  }
}
