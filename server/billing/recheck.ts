// Asks the stores again, because notifications get lost. Any number of processes can do it at once.
import { hourMs } from "@restoration/core/drying/calendar";
import { and, eq, inArray, isNotNull, lte, sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import { prepared } from "../database/prepared";
import { companyTime } from "../test-store/companyClock";
import { purchaseNamed, retryMs } from "./ledger";
import { logFailure } from "./logFailure";
import { settlePurchase } from "./settlePurchase";
import { storeNamed, storeNames, storesOf } from "./stores";
import type { StoreVerifier } from "./storeVerifier";
import { refundMarks, storePurchases } from "./tables";

const watchedQuery = prepared((db, context: ServerContext) => {
  const { companyId, store, id, checkAt } = storePurchases;
  return db
    .select({ store, id, checkAt })
    .from(storePurchases)
    .where(and(eq(companyId, sql.placeholder("companyId")), inArray(store, storeNames(context)), isNotNull(checkAt)));
});

/**
 * Settles the company's purchases that are due for a check, or with `early` all that await one. A store that
 * cannot be reached is asked again a minute later, and fails nothing. Call it outside any transaction.
 */
export async function recheckCompany(context: ServerContext, companyId: string, { early = false } = {}) {
  const { db } = context;
  const watched = await watchedQuery(db, context).execute({ companyId });
  if (watched.length === 0) return;

  const now = await companyTime(context, db, companyId);
  for (const { store, id, checkAt } of watched) {
    if (!early && Number(checkAt) > now) continue;
    try {
      await settlePurchase(context, storeNamed(context, store), id);
    } catch (error) {
      logFailure(context, "to check a purchase with its store", error, companyId);
      await db
        .update(storePurchases)
        .set({ checkAt: new Date(now + retryMs) })
        .where(purchaseNamed(store, id));
    }
  }
}

async function readRefunds(context: ServerContext, store: StoreVerifier) {
  const readUntil = new Date(context.now());
  const [mark] = await context.db.select().from(refundMarks).where(eq(refundMarks.store, store.name));
  // The overlap allows for a store that lists a refund late.
  const since = mark ? mark.readUntil.getTime() - hourMs : 0;
  for (const purchaseId of await store.refundedSince(since)) await settlePurchase(context, store, purchaseId);
  await context.db
    .insert(refundMarks)
    .values({ store: store.name, readUntil })
    .onConflictDoUpdate({ target: refundMarks.store, set: { readUntil } });
}

/** One round for every company, whether or not its phones are in use. */
export async function recheckStores(context: ServerContext) {
  for (const store of storesOf(context)) {
    const due = await context.db
      .selectDistinct({ companyId: storePurchases.companyId })
      .from(storePurchases)
      .where(and(eq(storePurchases.store, store.name), lte(storePurchases.checkAt, new Date(context.now()))));
    for (const { companyId } of due) await recheckCompany(context, companyId);
    await readRefunds(context, store).catch((error: unknown) => logFailure(context, "to read refunds", error));
  }
}
