// What the owner sees of the company's payments.
import { subscriptionStatus } from "@restoration/core/protocol/billing";
import { and, desc, eq, inArray } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";
import { paymentsOf, readEntitlement } from "./entitlement";
import { operatorStore, storeNames } from "./stores";
import { ledger, storePurchases } from "./tables";

/** The liveliest of the company's subscriptions, or null if it has had none. */
export async function subscriptionStatusOf(context: ServerContext, queries: Database, companyId: string) {
  const found = await queries
    .selectDistinct({ status: storePurchases.subscription })
    .from(storePurchases)
    .where(and(eq(storePurchases.companyId, companyId), inArray(storePurchases.store, storeNames(context))));
  return subscriptionStatus.options.find((option) => found.some(({ status }) => status === option)) ?? null;
}

export async function readOverview(context: ServerContext, companyId: string) {
  const { db, settings } = context;
  const rows = await db.select().from(ledger).where(paymentsOf(context, companyId)).orderBy(desc(ledger.paidAt));
  return {
    entitlement: await readEntitlement(context, db, companyId),
    subscription: await subscriptionStatusOf(context, db, companyId),
    payments: rows.map(({ store, transactionId, product, paidAt, until, refundedAt, jobId }) => ({
      id: transactionId,
      product,
      paidAt: paidAt.toISOString(),
      until: until?.toISOString() ?? null,
      refundedAt: refundedAt?.toISOString() ?? null,
      jobId,
      granted: store === operatorStore,
    })),
    billingContact: settings.billingContact ?? `whoever runs ${new URL(settings.publicUrl).hostname}`,
    termsUrl: settings.termsUrl,
    privacyUrl: settings.privacyUrl,
  };
}
