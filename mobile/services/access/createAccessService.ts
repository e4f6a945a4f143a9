// Keeps the entitlement that came with the last reply, and judges jobs by it, online or not.
import { entitlementSchema, neverSubscribed, type Entitlement } from "@restoration/core/access/entitlement";
import {
  clockNudgeMs,
  clockWarning,
  judgingTime,
  reportBlocker,
  type CachedEntitlement,
} from "@restoration/core/access/entitlementCache";
import { jobAccess, type UnlockState } from "@restoration/core/access/jobAccess";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { deviceValue } from "@/database/deviceValue";
import type { Transaction } from "@/database/LocalDatabase";
import type { ServiceBase } from "@/services/ports";
import type { SyncService } from "@/services/sync/createSyncService";

interface Dependencies extends Pick<ServiceBase, "identity" | "database" | "clock" | "reportError"> {
  sync: Pick<SyncService, "onReply">;
}

const savedCache = deviceValue<CachedEntitlement>(
  "entitlement",
  z.object({ entitlement: entitlementSchema, receivedAt: z.number(), latestSeenAt: z.number() }),
);

const tickMs = 5_000;
/** No reply is this slow, so one that seems older than this means that the server's clock was put back. */
const slowestReplyMs = 120_000;

function wasOvertaken(incoming: Entitlement, held: Entitlement) {
  const olderByMs = Date.parse(held.lastVerifiedAt) - Date.parse(incoming.lastVerifiedAt);
  return olderByMs > 0 && olderByMs < slowestReplyMs;
}

export async function createAccessService({ identity, database, clock, sync, reportError }: Dependencies) {
  const unverified = { entitlement: neverSubscribed(identity.companyId), receivedAt: 0, latestSeenAt: 0 };
  const saved = await database.read(savedCache.read);
  const state = createStore<CachedEntitlement>(() => saved ?? unverified);

  async function keepWithin(tx: Transaction, entitlement: Entitlement) {
    if (wasOvertaken(entitlement, state.getState().entitlement)) return;
    const now = clock.now();
    const cached = { entitlement, receivedAt: now, latestSeenAt: now };
    await savedCache.write(tx.db, cached);
    tx.afterCommit(() => state.setState(cached));
  }

  /** Remembers how late it has been, across restarts, so that winding the clock back revives nothing. */
  function noteTime() {
    const now = clock.now();
    if (now < state.getState().latestSeenAt + clockNudgeMs) return;
    state.setState({ latestSeenAt: now });
    database.write(({ db }) => savedCache.write(db, state.getState())).catch(reportError);
  }

  const watchers = new Set<() => void>();
  let cancelTick: (() => void) | undefined;
  function tick() {
    cancelTick = clock.schedule(tickMs, tick);
    noteTime();
    for (const watcher of watchers) watcher();
  }

  noteTime();
  sync.onReply((tx, reply) => keepWithin(tx, reply.entitlement));
  const now = () => judgingTime(state.getState(), clock.now());

  return {
    state,
    /** The later of the phone's time and the server's. */
    now,
    forJob: (job: UnlockState) => jobAccess(job, state.getState().entitlement, now()),
    clockWarning: () => clockWarning(state.getState(), clock.now()),

    /** Why the job's report may not be built now. A sync clears `entitlement_stale`. */
    reportBlocker(job: UnlockState) {
      noteTime();
      return reportBlocker(job, state.getState(), clock.now());
    },

    /** For an entitlement that came with something other than a sync. */
    keep: (entitlement: Entitlement) => database.write((tx) => keepWithin(tx, entitlement)),

    /** Calls back whenever an answer may have changed: with a new entitlement, and as time passes. */
    watch(watcher: () => void) {
      if (watchers.size === 0) cancelTick = clock.schedule(tickMs, tick);
      noteTime();
      watchers.add(watcher);
      const unsubscribe = state.subscribe(watcher);
      return () => {
        unsubscribe();
        watchers.delete(watcher);
        if (watchers.size === 0) cancelTick?.();
      };
    },
  };
}

export type AccessService = Awaited<ReturnType<typeof createAccessService>>;
