// One run: requests until nothing is left to send or receive. Each leaves while the reply before it is being written.
import { hasCode } from "@restoration/core/protocol/errors";
import { syncEndpoint, type SyncReply } from "@restoration/core/protocol/sync";
import { toInstant } from "@restoration/core/records/fields";
import { confirmClock, readClock, type ClockReading } from "@restoration/core/sync/clocks";
import { schemaVersion } from "@restoration/core/sync/schemaVersions";
import type { Queries, Transaction } from "@/database/LocalDatabase";
import type { ServiceBase } from "../ports";
import type { SyncedRecordStore } from "../records/createRecordStore";
import { rebaseUnsentEdits } from "../records/rebaseUnsentEdits";
import { savedDeviceId, savedProgress, type SyncProgress } from "../records/syncProgress";
import { applyReply, assertAnswers } from "./applyReply";
import type { News } from "./ChangeWatch";
import { sequencesWithClearedCause } from "./clearedCauses";
import { releaseHeld, withHolds } from "./heldChanges";
import { laterStamps } from "./laterStamps";
import { asSent, emptyBatch, nextChanges, nextRecovered, type Batch } from "./nextBatch";
import { rowsToOffer, settleUnrecovered } from "./recovery";
import { markRejected, requeueRejected } from "./rejectedChanges";
import type { RequestSize } from "./RequestSize";
import type { WantedJobs } from "./WantedJobs";

interface RunDependencies extends Pick<ServiceBase, "identity" | "api" | "clock" | "database" | "newId"> {
  records: SyncedRecordStore;
  size: RequestSize;
  signal: AbortSignal;
  wanted: WantedJobs;
  /** Each is called inside the reply's transaction. */
  onReply(tx: Transaction, reply: SyncReply, progress: SyncProgress): Promise<void>;
  onRecovered(tx: Transaction): Promise<void>;
}

interface Answered {
  sent: Batch;
  reply: SyncReply;
  clock: ClockReading;
  onWritten?: () => void;
}

type Standing = Pick<SyncProgress, "cursor" | "backlog" | "pullComplete" | "recovering">;

const neverSynced: Standing = { cursor: null, pullComplete: false, recovering: false };

const standingAfter = ({ cursor, backlog, hasMore, restored }: SyncReply, before = neverSynced): Standing => ({
  cursor,
  backlog,
  pullComplete: !hasMore,
  recovering: restored || before.recovering,
});

/** Unlike Promise.all, it waits for both even when one fails, so that nothing outlives its run. */
async function allOf<First, Second>(first: First, second: Second) {
  await Promise.allSettled([first, second]);
  return [await first, await second] as const;
}

export class SyncRun {
  private deviceId = "";
  private progress: SyncProgress | undefined;
  private isAnswered = false;
  /** A change goes back by itself once in a run at most, so a phone that disagrees with the server cannot spin. */
  private readonly requeued = new Set<number>();

  constructor(private readonly deps: RunDependencies) {}

  async toEnd(news?: News) {
    await this.load();
    if (news) await this.takeInNews(news);
    for (;;) {
      const batch = await this.deps.database.read((db) => this.batchAtRest(db));
      const isEmpty = batch.changes.length + batch.recovered.length === 0;
      if (isEmpty && this.isAnswered && this.progress?.pullComplete)
        return { ...this.progress, deviceId: this.deviceId };
      await this.stream(batch);
    }
  }

  private async load() {
    const { database, newId } = this.deps;
    this.progress = await database.read(savedProgress.read);
    this.deviceId = (await database.read(savedDeviceId.read)) ?? "";
    if (this.deviceId) return;
    this.deviceId = newId();
    await database.write(({ db }) => savedDeviceId.write(db, this.deviceId));
  }

  /** A reply that came with a wait's answer saves a request. One that is in any doubt is left, and asked for again. */
  private async takeInNews({ from, reply }: News) {
    const { database } = this.deps;
    if (!reply || this.progress?.cursor !== from.cursor || this.progress.recovering) return;
    const clock = confirmClock(this.progress.clock, Date.parse(reply.serverTime), this.deps.clock.now());
    if (!clock) return;
    await database.write((tx) => this.takeIn(tx, { sent: emptyBatch, reply, clock }));
    this.isAnswered = true;
  }

  private async batchAtRest(db: Queries) {
    const { share } = this.deps.size;
    if (!this.progress?.recovering) return nextChanges(db, share);
    return this.progress.pullComplete ? nextRecovered(db, share) : emptyBatch;
  }

  /** Gives nothing when the batch was too large and must be made again. */
  private async send(sent: Batch, from: Standing): Promise<Answered | undefined> {
    const { api, clock, database, size, signal, wanted } = this.deps;
    const { cursor, backlog, pullComplete, recovering } = from;
    const { firstJobIds, onWritten } = wanted.forRequest();
    // Recovery compares every row with the server's, so it gains nothing from their order.
    const order = pullComplete || recovering ? {} : { firstJobIds, backlog };
    const later = { laterStamps: await laterStamps(database, sent, clock.now()) };
    const sentAt = clock.now();
    const pageSize = size.pageSize;
    const sender = { schemaVersion, deviceId: this.deviceId, deviceNow: toInstant(sentAt) };
    try {
      const reply = await api.call(
        syncEndpoint,
        { body: { cursor, pageSize, ...sender, ...order, ...asSent(sent), ...later } },
        { signal },
      );
      assertAnswers(reply, sent);
      this.isAnswered = true;
      return { sent, reply, onWritten, clock: readClock(Date.parse(reply.serverTime), sentAt, clock.now()) };
    } catch (error) {
      if (!hasCode(error, "too_large")) throw error;
      await this.makeSmaller(error, sent);
      return undefined;
    }
  }

  /** If a write fails, the reply after it is dropped unread; its changes are still queued, and a retry is harmless. */
  private async stream(first: Batch) {
    const { database, size } = this.deps;
    let sentUpTo = 0;
    /** Read while `sent` is away, so that it can leave the moment the reply is in. */
    const readFollowing = (sent: Batch) => {
      sentUpTo = sent.changes.at(-1)?.sequence ?? sentUpTo;
      return database.read((db) => nextChanges(db, size.share, sentUpTo));
    };

    let [answered, following] = await allOf(this.send(first, this.progress ?? neverSynced), readFollowing(first));
    while (answered) {
      const current: Answered = answered;
      const { reply } = current;
      size.grow();
      const standing = standingAfter(reply, this.progress);
      const batch = standing.recovering ? emptyBatch : following;
      const next = reply.hasMore || batch.changes.length > 0 ? this.send(batch, standing) : undefined;
      const written = database.write((tx) => this.takeIn(tx, current));
      [following, answered] = await allOf(
        written.then(() => readFollowing(batch)),
        next,
      );
    }
  }

  private async takeIn(tx: Transaction, { sent, reply, clock, onWritten }: Answered) {
    const { identity, records, onReply, onRecovered } = this.deps;
    const { db } = tx;
    const standing = standingAfter(reply, this.progress);
    let { recovering } = standing;
    const serverVersion = reply.schemaVersion;
    if (serverVersion > (this.progress?.serverVersion ?? 0)) await releaseHeld(db);
    const results = await withHolds(db, sent, reply);
    records.announce(tx, await applyReply(db, identity, sent, { ...reply, results }, recovering));

    if (recovering && !reply.hasMore && (await rowsToOffer(db, 1)).length === 0) {
      recovering = false;
      await onRecovered(tx);
      records.announce(tx, await settleUnrecovered(db, identity));
    }
    const isCaughtUp = !reply.hasMore && !recovering;
    if (isCaughtUp) await this.requeueCleared(tx, reply);

    const lastSuccessAt = isCaughtUp ? this.deps.clock.now() : (this.progress?.lastSuccessAt ?? null);
    const progress = { ...standing, recovering, serverVersion, clock, lastSuccessAt };
    await savedProgress.write(db, progress);
    await onReply(tx, reply, progress);
    tx.afterCommit(() => (this.progress = progress));
    if (onWritten) tx.afterCommit(onWritten);
  }

  private async requeueCleared(tx: Transaction, reply: SyncReply) {
    const cleared = (await sequencesWithClearedCause(tx.db, reply)).filter((each) => !this.requeued.has(each));
    if (cleared.length === 0) return;
    for (const sequence of cleared) this.requeued.add(sequence);
    this.deps.records.announce(tx, await requeueRejected(tx.db, this.deps.identity, cleared));
  }

  /** Something on the way has a lower limit than ours. A change that cannot pass even alone steps aside. */
  private async makeSmaller(error: Error, { changes, recovered }: Batch) {
    const { database, identity, records, size } = this.deps;
    const count = changes.length + recovered.length;
    if (count > 1) return size.keepBelow(count);
    const [first] = changes;
    if (!first) throw error;
    await database.write(async (tx) => {
      await markRejected(tx.db, [{ sequence: first.sequence, reason: "It is too large for this connection to carry" }]);
      records.announce(tx, await rebaseUnsentEdits(tx.db, identity, [first.id]));
    });
  }
}
