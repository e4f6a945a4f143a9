// Works out a company's entitlement from the ledger. It is stored nowhere, so it cannot disagree with the payments.
import { accessTime, joinPeriods, type Entitlement } from "@restoration/core/access/entitlement";
import { dayMs } from "@restoration/core/drying/calendar";
import { toInstant } from "@restoration/core/records/fields";
import { and, eq, inArray, isNull, sql, type Placeholder } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";
import { prepared } from "../database/prepared";
import { readClockShifts } from "../test-store/companyClock";
import { operatorStore, storeNames, storesOf } from "./stores";
import { ledger, storePurchases } from "./tables";

/** How long a renewal is presumed while its store cannot be asked. */
const presumedRenewalMs = 3 * dayMs;

/** Payments made in a store that has since been switched off do not count. */
export const paymentsOf = (context: ServerContext, companyId: string | Placeholder) =>
  and(eq(ledger.companyId, companyId), inArray(ledger.store, [operatorStore, ...storeNames(context)]));

/** Whether the company has ever paid, or been granted anything, that was not refunded. */
export const hasPaid = async (context: ServerContext, queries: Database, companyId: string) =>
  (await queries.$count(ledger, and(paymentsOf(context, companyId), isNull(ledger.refundedAt)))) > 0;

const paymentsQuery = prepared((db, context: ServerContext) =>
  db
    .select({
      purchaseId: ledger.purchaseId,
      paidAt: ledger.paidAt,
      until: ledger.until,
      refundedAt: ledger.refundedAt,
      status: storePurchases.subscription,
    })
    .from(ledger)
    .leftJoin(storePurchases, and(eq(storePurchases.store, ledger.store), eq(storePurchases.id, ledger.purchaseId)))
    .where(and(paymentsOf(context, sql.placeholder("companyId")), isNull(ledger.jobId))),
);

export async function readEntitlement(
  context: ServerContext,
  queries: Database,
  companyId: string,
): Promise<Entitlement> {
  const [payments, clockShifts] = await Promise.all([
    paymentsQuery(queries, context).execute({ companyId }),
    readClockShifts(context, queries, companyId),
  ]);
  const realNow = context.now();
  const now = accessTime(realNow, { clockShifts });

  // A subscription whose every period was refunded never ran, and so locks nothing.
  const keptPurchases = new Set(payments.flatMap(({ purchaseId, refundedAt }) => (refundedAt ? [] : purchaseId)));
  const paidTime = payments.flatMap(({ purchaseId, paidAt, until, refundedAt, status }) => {
    if (!until || !keptPurchases.has(purchaseId)) return [];
    const end = Math.min(until.getTime(), refundedAt?.getTime() ?? Infinity);
    return [{ start: paidAt.getTime(), end, status }];
  });
  const current = new Set(paidTime.flatMap(({ end, status }) => (now < end + presumedRenewalMs ? status : [])));
  const willRenew = current.has("active") || current.has("grace");
  const periods = joinPeriods(paidTime.map(({ start, end }) => ({ from: toInstant(start), until: toInstant(end) })));

  return {
    companyId,
    subscriptionActive: willRenew || paidTime.some(({ start, end }) => start <= now && now < end),
    expiresAt: periods.at(-1)?.until ?? null,
    lastVerifiedAt: toInstant(realNow),
    willRenew,
    renewalFailed: willRenew && !current.has("active"),
    hasStore: storesOf(context).length > 0,
    credits: payments.filter(({ until, refundedAt }) => !until && !refundedAt).length,
    periods,
    clockShifts,
  };
}
