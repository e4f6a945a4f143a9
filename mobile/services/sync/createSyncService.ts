// Sends this phone's changes and receives everybody's, for as long as it is started.
import { AppError, messageFor } from "@restoration/core/protocol/errors";
import type { SyncReply } from "@restoration/core/protocol/sync";
import type { Refusal } from "@restoration/core/records/applyEdit";
import type { Edit } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { createStore } from "zustand/vanilla";
import type { Transaction } from "@/database/LocalDatabase";
import type { ServiceBase } from "../ports";
import type { SyncedRecordStore } from "../records/createRecordStore";
import { forgetDeleted } from "../records/deletedRecords";
import { savedProgress } from "../records/syncProgress";
import type { News } from "./ChangeWatch";
import { moveRejected, type MoveTarget } from "./moveRejected";
import { countQueue } from "./queueCounts";
import { deleteAnyway } from "./refusedDeletion";
import { addRejected, discardRejected, requeueRejected } from "./rejectedChanges";
import { RequestSize } from "./RequestSize";
import { SyncLoop } from "./SyncLoop";
import { SyncRun } from "./SyncRun";
import { initialSyncState, isJobWhole, stateOfProgress, type SyncState } from "./syncState";
import { WantedJobs } from "./WantedJobs";

type Hook<Args extends unknown[] = []> = (tx: Transaction, ...args: Args) => Promise<unknown>;

export type SyncService = ReturnType<typeof createSyncService>;

export function createSyncService(deps: ServiceBase & { records: SyncedRecordStore }) {
  const { identity, clock, database, newId, records } = deps;
  const state = createStore<SyncState>(() => initialSyncState);
  const size = new RequestSize();
  const wanted = new WantedJobs();
  const replyHooks: Hook<[SyncReply]>[] = [];
  const restoreHooks: Hook[] = [];
  const discardHooks: Hook[] = [];

  async function callHooks<Args extends unknown[]>(hooks: Hook<Args>[], tx: Transaction, ...args: Args) {
    for (const hook of hooks) await hook(tx, ...args);
  }

  async function publish(tx: Transaction, more: Partial<SyncState> = {}) {
    const counts = await countQueue(tx.db);
    tx.afterCommit(() => state.setState({ ...counts, ...more }));
  }

  const load = () =>
    database.read(async (db) =>
      state.setState({ ...stateOfProgress(await savedProgress.read(db)), ...(await countQueue(db)) }),
    );

  async function run(signal: AbortSignal, news?: News) {
    state.setState({ isRunning: true });
    try {
      const { cursor, deviceId, serverVersion } = await new SyncRun({
        ...deps,
        size,
        signal,
        wanted,
        onRecovered: (tx) => callHooks(restoreHooks, tx),
        async onReply(tx, reply, progress) {
          await callHooks(replyHooks, tx, reply);
          if (!progress.recovering) records.announce(tx, await forgetDeleted(tx.db));
          await publish(tx, { ...stateOfProgress(progress), pullProgress: reply.progress, failure: null });
        },
      }).toEnd(news);
      // Version 1 has no call to wait on.
      return cursor && serverVersion > 1 ? { cursor, deviceId } : undefined;
    } catch (error) {
      size.shrink();
      state.setState({
        failure: { code: error instanceof AppError ? error.code : "internal", message: messageFor(error) },
      });
      throw error;
    } finally {
      state.setState({ isRunning: false });
    }
  }

  const loop = new SyncLoop(deps, run);

  async function changeQueue(work: (tx: Transaction) => Promise<unknown>) {
    await database.write(async (tx) => {
      await work(tx);
      if (!(await savedProgress.read(tx.db))?.recovering) records.announce(tx, await forgetDeleted(tx.db));
      await publish(tx);
    });
    loop.wake();
  }

  /** A complete pull is left to the run's end, which comes once what it has freed to be sent again is answered. */
  function isOnlyHistoryLeft(jobId?: string) {
    const now = state.getState();
    return now.wholeJobIds !== null && now.pendingCount === now.heldCount && (!jobId || isJobWhole(now, jobId));
  }

  function catchUp(jobId?: string) {
    let endWish: () => void;
    return new Promise<void>((resolve, reject) => {
      endWish = wanted.add({ jobId, onReply: () => isOnlyHistoryLeft(jobId) && resolve() });
      loop.runToEnd().then(resolve, reject);
    }).finally(() => endWish());
  }

  records.onSaved(() => {
    load().catch(deps.reportError);
    loop.wake();
  });

  return {
    state,
    /** Resolves once `state` holds what was saved before. It does not wait for the network. */
    async start() {
      await load();
      loop.start();
    },
    stop: () => loop.stop(),
    wake: () => loop.wake(),
    /** Resolves once everything sendable is sent and everything new is received. Throws when that cannot be done. */
    runToEnd: () => loop.runToEnd(),
    /** As `runToEnd`, but of the company's history it waits only for this job. */
    catchUp,
    /** Puts a job that is still arriving before all others, until the function returned is called. */
    fetchFirst(jobId: string) {
      const endWish = wanted.add({ jobId });
      loop.wake();
      return endWish;
    },
    /** In front, the phone hears of a colleague's change at once. */
    setInFront: (isInFront: boolean) => loop.setInFront(isInFront),

    /** For work that changes what a run goes by. */
    async betweenRuns(work: () => Promise<void>) {
      await loop.betweenRuns(() => work().finally(load));
      loop.wake();
    },

    /** Runs inside each reply's transaction, after its rows are written. */
    onReply: (hook: Hook<[SyncReply]>) => void replyHooks.push(hook),
    /** Runs once the records that a restore lost are back on the server, while the lost reports' rows are still here. */
    onServerRestored: (hook: Hook) => void restoreHooks.push(hook),
    /** Runs inside the transaction in which the user discards or moves rejected changes. */
    onDiscarded: (hook: Hook) => void discardHooks.push(hook),

    /** For work that the server refused by another road, such as a photo's bytes under a deleted job. */
    async addRejected(tx: Transaction, edit: Edit, jobId: string, refusal: Refusal) {
      await addRejected(tx.db, { ...edit, changeId: newId(), updatedAt: toInstant(clock.now()) }, jobId, refusal);
      await publish(tx);
    },
    retry: (sequences: readonly number[]) =>
      changeQueue(async (tx) => records.announce(tx, await requeueRejected(tx.db, identity, sequences))),
    /** Saves the work again in another job or chamber. What cannot move, such as an edit to a deleted record, stays. */
    move: (sequences: readonly number[], target: MoveTarget) =>
      changeQueue(async (tx) => {
        records.announce(tx, await moveRejected(tx.db, deps, sequences, target));
        await callHooks(discardHooks, tx);
      }),
    /** For a refused deletion and its Activity entry. Discarding them keeps the record. */
    deleteAnyway: (sequences: readonly number[]) => changeQueue((tx) => deleteAnyway(tx, deps, sequences)),
    discard: (sequences: readonly number[]) =>
      changeQueue(async (tx) => {
        await discardRejected(tx.db, sequences);
        await callHooks(discardHooks, tx);
      }),
  };
}
