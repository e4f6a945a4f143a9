// What the Unlock screen says about purchases and their results.
import type { Entitlement } from "@restoration/core/access/entitlement";
import type { SubscriptionStatus } from "@restoration/core/protocol/billing";
import { countOf } from "@restoration/core/records/labels";
import { format } from "date-fns/format";
import type { PurchaseOutcome } from "./createPurchaseFlow";
import type { PurchaseService } from "./createPurchaseService";

export const dateOf = (time: string | number) => format(time, "MMM d, yyyy");

const outcomes = {
  unlock: "The job is unlocked.",
  credit: "The job no longer needed unlocking, so the payment is kept as a credit for another.",
  subscription: "Subscribed. Every job can be edited and its report downloaded.",
  ended: "That subscription has already ended.",
  refunded: "The store has refunded that payment.",
  cancelled: "Purchase cancelled. Nothing was charged.",
  // These two last, so they are shown from the service's state for as long as they do.
  confirming: null,
  pending: null,
};

export const describeOutcome = (outcome: PurchaseOutcome) => outcomes[outcome];

export function describeRestore({
  entitlement,
  payments,
  belongsElsewhere,
}: Awaited<ReturnType<PurchaseService["restore"]>>) {
  const unlocks = payments.filter(({ jobId, refundedAt }) => jobId && !refundedAt).length;
  const found = [
    entitlement.subscriptionActive && "the subscription",
    unlocks > 0 && countOf(unlocks, "job unlock"),
    entitlement.credits > 0 && countOf(entitlement.credits, "credit"),
  ].filter(Boolean);
  const result = found.length > 0 ? `Restored: ${found.join(", ")}.` : "There are no purchases to restore.";
  return belongsElsewhere ? `${result} This store account's subscription belongs to another company.` : result;
}

/** Where the subscription stands, or null if there has never been one. Offline, the status is not known. */
export function describeSubscription(entitlement: Entitlement, status: SubscriptionStatus | null | undefined) {
  if (!entitlement.expiresAt) return null;
  const date = dateOf(entitlement.expiresAt);
  if (!entitlement.subscriptionActive) {
    return status === "hold"
      ? `On hold since ${date}, because a renewal failed. Update the payment method in the store.`
      : `Ended on ${date}.`;
  }
  if (entitlement.renewalFailed) return `A renewal failed. Update the payment method in the store by ${date}.`;
  if (entitlement.willRenew) return `Active. Renews on ${date}.`;
  return status === "cancelled" ? `Cancelled. It runs until ${date}.` : `Active until ${date}. It does not renew.`;
}
