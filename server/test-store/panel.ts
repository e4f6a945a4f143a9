// The controls with which a person plays the store, the bank and the calendar for one company.
import { dayMs, hourMs } from "@restoration/core/drying/calendar";
import type { ProductId } from "@restoration/core/protocol/billing";
import type { ParsedRequestOf } from "@restoration/core/protocol/endpoint";
import { AppError } from "@restoration/core/protocol/errors";
import type { adjustPanelEndpoint, StoreAction } from "@restoration/core/protocol/testStore";
import { toInstant } from "@restoration/core/records/fields";
import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";
import { openPurchases } from "./books";
import { actionsFor, afterAction } from "./lifecycle";
import { testPanels, testPurchases } from "./tables";

export const prices: Record<ProductId, string> = { jobUnlock: "$14.99", monthly: "$49.99" };

const furthestYears = 10;

/** Inside a transaction, this also locks the company's panel. */
export async function panelOf(queries: Database, companyId: string) {
  const [panel] = await queries
    .insert(testPanels)
    .values({ companyId })
    .onConflictDoUpdate({ target: testPanels.companyId, set: { companyId } })
    .returning();
  if (!panel) throw new Error("An upsert returned no row");
  return { ...panel, offsetMs: panel.clockShifts.at(-1)?.offsetMs ?? 0 };
}

/** A chosen outcome is used once. */
export async function takeNextOutcome(tx: Database, companyId: string) {
  const { nextOutcome } = await panelOf(tx, companyId);
  await tx.update(testPanels).set({ nextOutcome: "paid" }).where(eq(testPanels.companyId, companyId));
  return nextOutcome;
}

export async function readPanel(context: ServerContext, companyId: string) {
  const purchases = await openPurchases(context, context.db, eq(testPurchases.companyId, companyId));
  const { nextOutcome, notifications, offsetMs } = await panelOf(context.db, companyId);
  return {
    nextOutcome,
    notifications,
    offsetMs,
    now: toInstant(context.now() + offsetMs),
    purchases: purchases.map((purchase) => {
      const { id, product, status, charges } = purchase;
      return { id, product, status, charges, price: prices[product], actions: actionsFor(purchase) };
    }),
  };
}

export async function adjustPanel(
  context: ServerContext,
  companyId: string,
  { advanceHours, ...choices }: ParsedRequestOf<typeof adjustPanelEndpoint>["body"],
) {
  await context.db.transaction(async (tx) => {
    const { clockShifts, offsetMs: before } = await panelOf(tx, companyId);
    if (advanceHours) {
      const offsetMs = before + Math.round(advanceHours * hourMs);
      if (offsetMs > furthestYears * 366 * dayMs) {
        throw new AppError("invalid", `The clock goes at most ${furthestYears} years ahead`);
      }
      clockShifts.push({ from: toInstant(context.now()), offsetMs });
    }
    await tx
      .update(testPanels)
      .set({ ...choices, clockShifts })
      .where(eq(testPanels.companyId, companyId));
  });
  // Opening the purchases renews, expires and refunds whatever the new time calls for.
  if (advanceHours) await openPurchases(context, context.db, eq(testPurchases.companyId, companyId));
}

export async function applyAction(context: ServerContext, companyId: string, id: string, action: StoreAction) {
  const which = and(eq(testPurchases.companyId, companyId), eq(testPurchases.id, id));
  const changed = await openPurchases(context, context.db, which, (purchase, now) => {
    if (!actionsFor(purchase).includes(action)) throw new AppError("conflict");
    return afterAction(purchase, action, now);
  });
  if (changed.length === 0) throw new AppError("not_found");
}
