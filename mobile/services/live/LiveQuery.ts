// An answer from the phone's database, held in memory and kept current for as long as somebody is subscribed.
import type { Workspace } from "../openWorkspace";

export type Sources = Pick<Workspace, "clock" | "database" | "identity" | "records" | "sync">;
type Patch<Data> = (held: Data) => Data;

export interface Query<Data> {
  /** Queries with the same key share one answer, so it names all that `read` depends on. */
  key: string;
  read(sources: Sources): Promise<Data>;
  /** Calls `changed` with a patch to the answer, or with nothing to have it read again. */
  watch(sources: Sources, changed: (patch?: Patch<Data>) => void): () => void;
}

export class LiveQuery<Data> {
  private snapshot: { data?: Data; failure?: unknown } = {};
  private readonly listeners = new Set<() => void>();
  private unwatch?: () => void;
  private viewers = 0;
  private stale = true;
  /** Set during a read: the patches that it may have missed. */
  private missed?: Patch<Data>[];

  constructor(
    private readonly sources: Sources,
    private readonly query: Query<Data>,
    private readonly onUnused?: () => void,
  ) {}

  readonly getSnapshot = () => this.snapshot;

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    this.unwatch ??= this.query.watch(this.sources, (patch) => this.follow(patch));
    return () => {
      this.listeners.delete(listener);
      // When one screen replaces another, React lets go of the old just before it subscribes the new.
      void Promise.resolve().then(() => this.releaseIfUnused());
    };
  };

  private releaseIfUnused() {
    if (this.listeners.size > 0 || !this.unwatch) return;
    this.unwatch();
    this.unwatch = this.missed = undefined;
    this.snapshot = {};
    this.stale = true;
    this.onUnused?.();
  }

  /** For a subscriber that is in view. With none, a change is only noted, and is read on their return. */
  keepFresh() {
    this.viewers++;
    void this.refresh();
    return () => void this.viewers--;
  }

  private follow(patch?: Patch<Data>) {
    const { data } = this.snapshot;
    if (!patch) {
      this.stale = true;
      void this.refresh();
    } else if (this.missed) this.missed.push(patch);
    else if (data !== undefined) this.publish({ data: patch(data) });
  }

  /** However many changes come during a read, they cost one more. */
  private async refresh() {
    if (!this.stale || this.missed || this.viewers === 0) return;
    const missed: Patch<Data>[] = (this.missed = []);
    this.stale = false;
    const answer = await this.query.read(this.sources).then(
      (data) => ({ data }),
      (failure: unknown) => ({ failure }),
    );
    if (this.missed !== missed) return;
    this.missed = undefined;
    this.publish("data" in answer ? { data: missed.reduce((data, patch) => patch(data), answer.data) } : answer);
    await this.refresh();
  }

  private publish(snapshot: typeof this.snapshot) {
    if (snapshot.data === this.snapshot.data && snapshot.failure === this.snapshot.failure) return;
    this.snapshot = snapshot;
    for (const listener of this.listeners) listener();
  }
}
