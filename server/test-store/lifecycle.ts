// The life of one purchase in the test store: what time does to it, and what people can.
import { dayMs } from "@restoration/core/drying/calendar";
import { productId } from "@restoration/core/protocol/billing";
import { charge, purchaseStatus, type Charge, type StoreAction } from "@restoration/core/protocol/testStore";
import { instant, recordId, toInstant } from "@restoration/core/records/fields";
import { z } from "zod";

export const testPurchase = z.object({
  id: recordId,
  account: z.string(),
  companyId: recordId,
  product: productId,
  accountToken: recordId,
  orderedAt: instant,
  revision: z.int(),
  status: purchaseStatus,
  charges: z.array(charge),
  renewalFails: z.boolean(),
  /** Stops the automatic refund. Our server or the app can do it. */
  acknowledged: z.boolean(),
  /** Stops delivery to the app. Only the app can do it. */
  finished: z.boolean(),
});
export type TestPurchase = z.infer<typeof testPurchase>;

const periodMs = 30 * dayMs;
const graceMs = 7 * dayMs;
const holdMs = 30 * dayMs;
const patienceMs = 3 * dayMs;

function charged(purchase: TestPurchase, at: number): TestPurchase {
  const renews = purchase.product === "monthly";
  const next = {
    id: `${purchase.id}.${purchase.charges.length}`,
    paidAt: toInstant(at),
    until: renews ? toInstant(at + periodMs) : null,
    refundedAt: null,
  };
  return { ...purchase, status: renews ? "active" : "paid", charges: [...purchase.charges, next] };
}

function withLastCharge(purchase: TestPurchase, status: TestPurchase["status"], change: Partial<Charge>) {
  const last = purchase.charges.length - 1;
  const charges = purchase.charges.map((paid, index) => (index === last ? { ...paid, ...change } : paid));
  return { ...purchase, status, charges };
}

const refunded = (purchase: TestPurchase, at: number) =>
  withLastCharge(purchase, purchase.product === "monthly" ? "expired" : "paid", { refundedAt: toInstant(at) });

/** The next thing that time alone will do, and when. */
function nextEvent(purchase: TestPurchase): { at: number; result: TestPurchase } | null {
  const { status, charges, acknowledged, renewalFails, orderedAt } = purchase;
  const becomes = (at: number, next: TestPurchase["status"]) => ({ at, result: { ...purchase, status: next } });
  if (status === "pending") return becomes(Date.parse(orderedAt) + patienceMs, "declined");

  const last = charges.at(-1);
  if (!last || last.refundedAt) return null;
  if (!acknowledged) {
    const at = Date.parse(last.paidAt) + patienceMs;
    return { at, result: refunded(purchase, at) };
  }
  if (!last.until) return null;

  const at = Date.parse(last.until);
  switch (status) {
    case "active":
      if (!renewalFails) return { at, result: charged(purchase, at) };
      return { at, result: withLastCharge(purchase, "grace", { until: toInstant(at + graceMs) }) };
    case "cancelled":
      return becomes(at, "expired");
    case "grace":
      return becomes(at, "hold");
    case "hold":
      return becomes(at + holdMs, "expired");
    default:
      return null;
  }
}

export function caughtUp(purchase: TestPurchase, now: number) {
  let current = purchase;
  for (let event = nextEvent(current); event && event.at <= now; event = nextEvent(current)) current = event.result;
  return current;
}

export const isRunning = ({ status }: TestPurchase) => ["active", "cancelled", "grace"].includes(status);

export function actionsFor(purchase: TestPurchase): StoreAction[] {
  const { status, charges, renewalFails } = purchase;
  if (status === "pending") return ["approve", "decline"];
  const offered: [StoreAction, boolean][] = [
    ["cancel", status === "active" || status === "grace"],
    ["failRenewal", status === "active" && !renewalFails],
    ["fixPayment", renewalFails && ["active", "grace", "hold"].includes(status)],
    ["expire", isRunning(purchase) || status === "hold"],
    ["refund", charges.at(-1)?.refundedAt === null],
  ];
  return offered.flatMap(([action, possible]) => (possible ? [action] : []));
}

/** `action` must be one of `actionsFor(purchase)`. A refund is of the latest charge, and ends a subscription. */
export function afterAction(purchase: TestPurchase, action: StoreAction, now: number): TestPurchase {
  const endedNow = isRunning(purchase) ? { until: toInstant(now) } : {};
  switch (action) {
    case "approve":
      return charged(purchase, now);
    case "decline":
      return { ...purchase, status: "declined" };
    case "cancel":
      return { ...purchase, status: "cancelled" };
    case "failRenewal":
      return { ...purchase, renewalFails: true };
    case "fixPayment": {
      const fixed = { ...purchase, renewalFails: false };
      return purchase.status === "active" ? fixed : charged(withLastCharge(fixed, "active", endedNow), now);
    }
    case "expire":
      return withLastCharge(purchase, "expired", endedNow);
    case "refund":
      return refunded(purchase, now);
  }
}
