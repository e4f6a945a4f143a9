// What the server needs from a store. The test store implements it, and a real store's adapter would.
import type { ProductId, SubscriptionStatus } from "@restoration/core/protocol/billing";
import type { Charge } from "@restoration/core/protocol/testStore";

/** A purchase as its store describes it now. */
export interface StorePurchase {
  /** The same through all of a subscription's renewals. */
  id: string;
  product: ProductId;
  accountToken: string;
  /** Rises with every change, so that a slow answer cannot undo a newer one. */
  revision: number;
  subscription: SubscriptionStatus | null;
  /** Oldest first. Empty while payment is pending, and after it is declined. */
  charges: Charge[];
  acknowledged: boolean;
}

/**
 * Receipts and notifications only say which purchase to look up: nothing is granted on their content, so their age
 * and order do not matter. No method is called inside a database transaction.
 */
export interface StoreVerifier {
  name: string;
  /** The id of the purchase. Throws `receipt_refused` unless this store signed it for this deployment. */
  readReceipt(receipt: string): Promise<string>;
  /** The same, for a notification. */
  readNotification(signedPayload: string): Promise<string>;
  /** Throws `receipt_refused` for a purchase that the store does not know. */
  lookUp(purchaseId: string): Promise<StorePurchase>;
  /** Tells the store that the grant is made, so that it does not refund. Safe to repeat. */
  acknowledge(purchaseId: string): Promise<void>;
  /** The ids of purchases with a charge refunded since that time. */
  refundedSince(time: number): Promise<string[]>;
}
