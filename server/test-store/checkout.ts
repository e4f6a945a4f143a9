// What the test store does for a customer's phone: sells, and delivers what was bought.
import { randomUUID } from "node:crypto";
import type { ProductId } from "@restoration/core/protocol/billing";
import type { ParsedRequestOf, ReplyOf } from "@restoration/core/protocol/endpoint";
import { AppError } from "@restoration/core/protocol/errors";
import type { checkoutEndpoint } from "@restoration/core/protocol/testStore";
import { toInstant } from "@restoration/core/records/fields";
import { and, eq, sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";
import { addPurchase, announce, openPurchases } from "./books";
import { companyTime } from "./companyClock";
import { afterAction, isRunning, type TestPurchase } from "./lifecycle";
import { takeNextOutcome } from "./panel";
import { sign } from "./signing";
import { testPurchases } from "./tables";

type Basket = ParsedRequestOf<typeof checkoutEndpoint>["body"];

const declined = "The store declined the payment method";
const refused = (reason: string) => ({ outcome: "refused" as const, reason });

/** Leaves out what is over and done with, which is nearly everything that an old account has. */
function livePurchases(context: ServerContext, queries: Database, account: string) {
  const { data } = testPurchases;
  const unsettled = sql`not ((${data}->>'finished')::boolean and ${data}->>'status' in ('paid', 'expired'))`;
  return openPurchases(context, queries, and(eq(testPurchases.account, account), unsettled));
}

async function receiptFor(context: ServerContext, purchase: TestPurchase) {
  return { purchaseId: purchase.id, receipt: await sign(context, "receipt", purchase) };
}

async function resultOf(context: ServerContext, purchase: TestPurchase) {
  if (purchase.status === "pending") return { outcome: "pending" as const };
  if (purchase.status === "declined") return refused(declined);
  return { outcome: "paid" as const, ...(await receiptFor(context, purchase)) };
}

export function checkout(context: ServerContext, companyId: string, basket: Basket) {
  return context.db.transaction(async (tx): Promise<ReplyOf<typeof checkoutEndpoint>> => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`test store ${basket.account}`}))`);
    // A request that the network repeats is not a second sale.
    const sameToken = sql`${testPurchases.data}->>'accountToken' = ${basket.accountToken}`;
    const [sold] = await openPurchases(context, tx, and(eq(testPurchases.account, basket.account), sameToken));
    if (sold) return resultOf(context, sold);

    const held = (await livePurchases(context, tx, basket.account)).filter(({ product }) => product === basket.product);
    if (held.some(({ status }) => status === "pending")) {
      return refused("An earlier payment for this is still waiting for approval");
    }
    if (held.some((purchase) => isRunning(purchase) || purchase.status === "hold")) {
      return refused("This store account already has the subscription");
    }

    const outcome = await takeNextOutcome(tx, companyId);
    if (outcome === "cancelled" || outcome === "offline") return { outcome };
    if (outcome === "refused") return refused(declined);

    const now = await companyTime(context, tx, companyId);
    const ordered: TestPurchase = {
      ...basket,
      id: randomUUID(),
      companyId,
      orderedAt: toInstant(now),
      revision: 0,
      status: "pending",
      charges: [],
      renewalFails: false,
      acknowledged: false,
      finished: false,
    };
    const purchase = outcome === "pending" ? ordered : afterAction(ordered, "approve", now);
    await addPurchase(tx, purchase);
    await announce(tx, purchase);
    if (outcome === "errorButCharged") return refused("The store ran into an unknown error");
    return resultOf(context, purchase);
  });
}

export async function holdingsOf(context: ServerContext, account: string) {
  const purchases = await livePurchases(context, context.db, account);
  const receipts = (wanted: (purchase: TestPurchase) => boolean) =>
    Promise.all(purchases.filter(wanted).map((purchase) => receiptFor(context, purchase)));
  return {
    unfinished: await receipts(({ finished, charges }) => !finished && charges.at(-1)?.refundedAt === null),
    subscriptions: await receipts(isRunning),
    pending: purchases.flatMap(({ status, product }): ProductId[] => (status === "pending" ? [product] : [])),
  };
}

export async function finishPurchase(context: ServerContext, account: string, id: string) {
  const which = and(eq(testPurchases.account, account), eq(testPurchases.id, id));
  const found = await openPurchases(context, context.db, which, (purchase) =>
    purchase.charges.length > 0 ? { ...purchase, acknowledged: true, finished: true } : purchase,
  );
  if (found.length === 0) throw new AppError("not_found");
}
