// The order of steps in a purchase, with any store behind the Billing interface.
import { hasOneOffUnlock } from "@restoration/core/access/jobAccess";
import { purchasesEndpoint, unlockEndpoint, type Grant, type Order } from "@restoration/core/protocol/billing";
import { AppError, hasCode } from "@restoration/core/protocol/errors";
import pLimit from "p-limit";
import type { AccessService } from "@/services/access/createAccessService";
import { backoffDelay } from "@/services/backoff";
import type { ServiceBase } from "@/services/ports";
import type { RecordStore } from "@/services/records/RecordStore";
import type { SyncService } from "@/services/sync/createSyncService";
import type { Billing, Receipt } from "./Billing";
import { asError, asResult, connectToVerify, valueOf } from "./billingResults";
import { createConfirmer } from "./createConfirmer";

export interface PurchaseDependencies extends ServiceBase {
  records: Pick<RecordStore, "find">;
  access: AccessService;
  sync: Pick<SyncService, "wake" | "catchUp" | "onServerRestored">;
}

interface Dependencies extends PurchaseDependencies {
  billing: Billing;
  dropIntent(): Promise<unknown>;
}

/** "confirming" is paid, and goes on by itself until our server has answered. */
export type PurchaseOutcome = Grant | "confirming" | "pending" | "cancelled";

export function createPurchaseFlow(dependencies: Dependencies) {
  const { identity, api, clock, random, reportError, records, access, sync, billing, dropIntent } = dependencies;
  const confirmer = createConfirmer(dependencies);
  const alone = pLimit(1);
  let running = false;
  let checkWaiting = false;
  let failures = 0;
  let cancelRetry: (() => void) | undefined;
  let stopListening: (() => void) | undefined;

  /** One thing at a time, so that a check never races the purchase whose receipt it would find. */
  function inTurn<Result>(work: () => Promise<Result>) {
    return alone(work).catch((error: unknown) => {
      throw hasCode(error, "offline", "unavailable") ? connectToVerify() : error;
    });
  }

  function retryLater() {
    cancelRetry?.();
    if (running) cancelRetry = clock.schedule(backoffDelay(failures++, random), wake);
  }

  /** For work that must get done in the end, whether or not anyone waits for it. */
  function failedForNow(error: unknown) {
    if (running && !(error instanceof AppError)) reportError(error);
    retryLater();
    return null;
  }

  async function confirmLeftovers() {
    const { grants, allFinished, changed } = await confirmer.confirmLeftovers();
    // A store need not say when it approves a payment, and does not say when it declines one.
    if (allFinished && confirmer.state.getState().pending.length === 0) failures = 0;
    else retryLater();
    if (changed) sync.wake();
    return grants;
  }

  function wake() {
    if (!running || checkWaiting) return;
    checkWaiting = true;
    inTurn(async () => {
      checkWaiting = false;
      if (running) await confirmLeftovers();
    }).catch(failedForNow);
  }

  /** The grant stands even if this fails: the job then arrives with a later sync. */
  const pullGrant = () => asResult(sync.catchUp());

  async function isDelivered(order: Order) {
    if (order.product === "monthly") return false;
    const job = await records.find("job", order.jobId);
    return job !== undefined && hasOneOffUnlock(job);
  }

  async function confirmPaid(receipt: Receipt): Promise<PurchaseOutcome> {
    const confirmed = await confirmer.confirm([receipt]).catch(failedForNow);
    if (!confirmed) return "confirming";
    if (!confirmed.allFinished) retryLater();
    const [grant] = confirmed.grants;
    if (!grant) throw new AppError("receipt_refused", "The server refused the receipt. The store will refund it");
    await pullGrant();
    return grant;
  }

  async function buy(order: Order): Promise<PurchaseOutcome> {
    // An earlier try may have been charged after all, and must not be paid for again.
    const earlier = await confirmLeftovers();
    await sync.catchUp(order.product === "monthly" ? undefined : order.jobId);
    if (order.product === "monthly" && earlier.includes("subscription")) return "subscription";
    if (await isDelivered(order)) return "unlock";

    const result = await (order.product === "monthly" ? billing.subscribeMonthly() : billing.buyJobUnlock(order.jobId));
    if (result.outcome === "done") return confirmPaid(result.value);
    if (result.outcome === "cancelled") {
      await dropIntent();
      return "cancelled";
    }

    const grants = await confirmLeftovers().catch(failedForNow);
    const [grant] = grants ?? [];
    if (grant) await pullGrant();
    if (grant || result.outcome === "pending") return grant ?? "pending";
    if (confirmer.state.getState().confirming) return "confirming";
    if (grants && !confirmer.state.getState().pending.includes(order.product)) await dropIntent();
    throw asError(result);
  }

  async function unlock(jobId: string, source: "free" | "credit") {
    await sync.catchUp(jobId);
    // The reply to an earlier try may have been lost.
    if (await isDelivered({ product: "jobUnlock", jobId })) return;
    const { entitlement } = await api.call(unlockEndpoint, { params: { id: jobId }, body: { source } });
    await access.keep(entitlement);
    await pullGrant();
  }

  async function restore() {
    const receipts = valueOf(await billing.restore());
    await confirmLeftovers();
    let foreign = 0;
    for (const receipt of receipts) if (!(await confirmer.verify(receipt))) foreign++;
    await sync.catchUp();
    return { ...(await readOverview()), belongsElsewhere: foreign > 0 };
  }

  async function readOverview() {
    const overview = await api.call(purchasesEndpoint, {});
    await access.keep(overview.entitlement);
    return overview;
  }

  sync.onServerRestored(async (tx) => {
    await confirmer.presentAllAgain(tx);
    tx.afterCommit(wake);
  });

  return {
    state: confirmer.state,
    /** Confirms whatever is unfinished. For launch, foreground and reconnect. */
    wake,
    getProducts: () => billing.getProducts(),
    readOverview,
    buy: (order: Order) => inTurn(() => buy(order)),
    unlock: (jobId: string, source: "free" | "credit") => inTurn(() => unlock(jobId, source)),
    restore: () => inTurn(restore),

    start() {
      // Only the owner buys, so only the owner's phone has anything to confirm.
      running = identity.role === "owner";
      stopListening = billing.onPurchasesChanged(wake);
      wake();
    },

    async stop() {
      running = false;
      cancelRetry?.();
      stopListening?.();
      await alone(() => undefined);
    },
  };
}
