// The checks made before money moves. Afterwards it is too late: money taken is never refused.
import { reservedMinutes, type Order } from "@restoration/core/protocol/billing";
import { AppError } from "@restoration/core/protocol/errors";
import { and, eq, gt, isNotNull, isNull } from "drizzle-orm";
import type { Database } from "../database/openDatabase";
import { newAccountToken } from "./accountToken";
import { readEntitlement } from "./entitlement";
import { eligibleJob, type BillingContext } from "./jobUnlocks";
import { subscriptionStatusOf } from "./overview";
import { storesOf } from "./stores";
import { purchaseIntents } from "./tables";

async function checkOrder({ context, commit }: BillingContext, order: Order) {
  const entitlement = await readEntitlement(context, commit.tx, commit.companyId);
  if (order.product === "jobUnlock") {
    await eligibleJob(commit, order.jobId, entitlement);
    if (entitlement.credits > 0) throw new AppError("credit_available");
  } else if (entitlement.subscriptionActive) {
    throw new AppError("already_subscribed");
  } else if ((await subscriptionStatusOf(context, commit.tx, commit.companyId)) === "hold") {
    // The store is still trying to renew it, and would charge for both.
    throw new AppError("already_subscribed", "The subscription is on hold. Update the payment method in the store");
  }
}

export async function dropIntent(queries: Database, companyId: string, deviceId: string) {
  const ofDevice = and(eq(purchaseIntents.companyId, companyId), eq(purchaseIntents.deviceId, deviceId));
  await queries
    .update(purchaseIntents)
    .set({ reservedUntil: null })
    .where(and(ofDevice, isNotNull(purchaseIntents.reservedUntil)));
}

export async function createIntent(billing: BillingContext, order: Order, deviceId: string) {
  const { context, commit, userId } = billing;
  const { tx, companyId } = commit;
  if (storesOf(context).length === 0) throw new AppError("purchases_unavailable");
  await checkOrder(billing, order);

  // A device shows one payment sheet at a time, so its earlier one is closed.
  await dropIntent(tx, companyId, deviceId);
  const jobId = order.product === "jobUnlock" ? order.jobId : null;
  const rivals = await tx.$count(
    purchaseIntents,
    and(
      eq(purchaseIntents.companyId, companyId),
      jobId === null ? isNull(purchaseIntents.jobId) : eq(purchaseIntents.jobId, jobId),
      gt(purchaseIntents.reservedUntil, new Date(context.now())),
    ),
  );
  if (rivals > 0) {
    const advice = `Finish or cancel it there, or try again in ${reservedMinutes} minutes`;
    throw new AppError("purchase_in_progress", `This purchase is open on another device. ${advice}`);
  }

  const accountToken = newAccountToken(context, companyId);
  const reservedUntil = new Date(context.now() + reservedMinutes * 60_000);
  await tx.insert(purchaseIntents).values({ accountToken, companyId, userId, deviceId, jobId, reservedUntil });
  return { accountToken };
}
