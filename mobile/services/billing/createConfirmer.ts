// Takes receipts to our server. A purchase is finished in the store only after the server has granted it, so
// whenever the app dies, the store delivers the receipt again.
import { verifyEndpoint, type Grant, type ProductId } from "@restoration/core/protocol/billing";
import { hasCode } from "@restoration/core/protocol/errors";
import { eq } from "drizzle-orm";
import { createStore } from "zustand/vanilla";
import type { Transaction } from "@/database/LocalDatabase";
import { keptReceipts } from "@/database/tables/receipts";
import type { AccessService } from "@/services/access/createAccessService";
import type { ServiceBase } from "@/services/ports";
import type { SyncService } from "@/services/sync/createSyncService";
import type { Billing, Receipt } from "./Billing";
import { valueOf } from "./billingResults";

interface Dependencies extends Pick<ServiceBase, "api" | "database"> {
  billing: Billing;
  access: Pick<AccessService, "keep">;
  sync: Pick<SyncService, "catchUp">;
}

interface Payments {
  /** Money has been taken, and our server has not answered for it yet. */
  confirming: boolean;
  /** What the store has yet to approve. */
  pending: ProductId[];
}

export function createConfirmer({ api, database, billing, access, sync }: Dependencies) {
  const state = createStore<Payments>(() => ({ confirming: false, pending: [] }));

  /** Null when the receipt is not this company's. It then stays unfinished, for the company that it belongs to. */
  async function verify({ store, purchaseId, receipt }: Receipt, hintedJobId: string | null = null) {
    try {
      const body = { store, receipt, jobId: hintedJobId };
      const { grant, unlock, ...entitlement } = await api.call(verifyEndpoint, { body });
      await access.keep(entitlement);
      const kept = { purchaseId, store, receipt, jobId: unlock?.jobId ?? null, presentAgain: false };
      await database.write(({ db }) =>
        db.insert(keptReceipts).values(kept).onConflictDoUpdate({ target: keptReceipts.purchaseId, set: kept }),
      );
      return grant;
    } catch (error) {
      if (hasCode(error, "receipt_refused", "purchases_unavailable")) return null;
      throw error;
    }
  }

  /** Gives the grant of each receipt that the server honoured, and whether the store still has to be told of any. */
  async function confirm(receipts: Receipt[]) {
    const grants: Grant[] = [];
    let allFinished = true;
    state.setState({ confirming: receipts.length > 0 });
    for (const receipt of receipts) {
      const grant = await verify(receipt);
      if (!grant) continue;
      grants.push(grant);
      if ((await billing.finish(receipt)).outcome !== "done") allFinished = false;
    }
    state.setState({ confirming: false });
    return { grants, allFinished };
  }

  async function presentKeptReceipts() {
    const waiting = await database.read((db) =>
      db.select().from(keptReceipts).where(eq(keptReceipts.presentAgain, true)),
    );
    // The jobs go first, or their unlocks would come back as credits.
    if (waiting.length > 0) await sync.catchUp();
    for (const kept of waiting) {
      if (await verify(kept, kept.jobId)) continue;
      await database.write(({ db }) =>
        db.update(keptReceipts).set({ presentAgain: false }).where(eq(keptReceipts.purchaseId, kept.purchaseId)),
      );
    }
    return waiting.length;
  }

  return {
    state,
    verify,
    confirm,

    /** Everything that a crash, a lost reply, a late approval or a server's restore left over. */
    async confirmLeftovers() {
      const { receipts, pending } = valueOf(await billing.unfinished());
      state.setState({ pending });
      const { grants, allFinished } = await confirm(receipts);
      return { grants, allFinished, changed: grants.length + (await presentKeptReceipts()) > 0 };
    },

    async presentAllAgain({ db }: Transaction) {
      await db.update(keptReceipts).set({ presentAgain: true });
    },
  };
}
