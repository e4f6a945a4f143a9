// What the app needs from a store. The test store implements it, and a real store's adapter would.
import type { Order, ProductId } from "@restoration/core/protocol/billing";

interface Product {
  id: ProductId;
  /** As the store writes it, with its currency. */
  price: string;
}

export interface Receipt {
  /** The name under which the server knows the store. */
  store: string;
  purchaseId: string;
  receipt: string;
}

/** Only "cancelled" proves that nothing was charged: a store can report a failure and take the money anyway. */
export type BillingError = { outcome: "offline" | "cancelled" } | { outcome: "refused"; reason: string };

export type BillingResult<Value> = { outcome: "done"; value: Value } | BillingError;

/** A pending purchase is not paid. If it is ever approved, it turns up as unfinished. */
export type PurchaseResult = BillingResult<Receipt> | { outcome: "pending" };

export interface Billing {
  getProducts(): Promise<BillingResult<Product[]>>;
  buyJobUnlock(jobId: string): Promise<PurchaseResult>;
  subscribeMonthly(): Promise<PurchaseResult>;
  /** Running subscriptions. Stores do not restore finished job unlocks; the server's ledger keeps those. */
  restore(): Promise<BillingResult<Receipt[]>>;
  /** Paid purchases, delivered again and again until they are finished, and those that await approval. */
  unfinished(): Promise<BillingResult<{ receipts: Receipt[]; pending: ProductId[] }>>;
  finish(receipt: Receipt): Promise<BillingResult<unknown>>;
  /** Hears of changes that no call is waiting for. The function returned stops listening. */
  onPurchasesChanged(listener: () => void): () => void;
}

/**
 * Handed to an adapter, which must call it before it shows the store's sheet, give the token to the store with the
 * purchase, and on an error start nothing.
 */
export type AccountTokenSource = (order: Order) => Promise<BillingResult<string>>;
