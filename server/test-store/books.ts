// Reads and writes the test store's purchases. Time is applied to a purchase whenever it is opened.
import { isDeepStrictEqual } from "node:util";
import { AppError } from "@restoration/core/protocol/errors";
import { desc, eq, type SQL } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";
import { companyTime } from "./companyClock";
import { caughtUp, type TestPurchase } from "./lifecycle";
import { testNotifications, testPurchases } from "./tables";

type Change = (purchase: TestPurchase, now: number) => TestPurchase;

const news = ({ status, charges }: TestPurchase) => ({ status, charges });

export async function announce(tx: Database, { companyId, id }: TestPurchase) {
  await tx.insert(testNotifications).values({ companyId, purchaseId: id });
}

export async function addPurchase(queries: Database, data: TestPurchase) {
  const { id, account, companyId } = data;
  await queries.insert(testPurchases).values({ id, account, companyId, data }).onConflictDoNothing();
}

/** Every purchase that matches, newest first, brought up to date and then changed. */
export function openPurchases(context: ServerContext, queries: Database, which: SQL | undefined, change?: Change) {
  return queries.transaction(async (tx) => {
    const rows = await tx.select().from(testPurchases).where(which).orderBy(desc(testPurchases.number)).for("update");
    const opened: TestPurchase[] = [];
    const times = new Map<string, number>();
    for (const { id, companyId, data: before, refundListedAt } of rows) {
      const now = times.get(companyId) ?? (await companyTime(context, tx, companyId));
      times.set(companyId, now);
      const current = caughtUp(before, now);
      const after = change ? caughtUp(change(current, now), now) : current;
      if (isDeepStrictEqual(before, after)) {
        opened.push(before);
        continue;
      }
      const data = { ...after, revision: before.revision + 1 };
      const refunded = data.charges.some(({ refundedAt }) => refundedAt !== null);
      await tx
        .update(testPurchases)
        .set({ data, refundListedAt: refundListedAt ?? (refunded ? new Date(context.now()) : null) })
        .where(eq(testPurchases.id, id));
      if (!isDeepStrictEqual(news(before), news(data))) await announce(tx, data);
      opened.push(data);
    }
    return opened;
  });
}

export async function openPurchase(context: ServerContext, id: string, change?: Change) {
  const [purchase] = await openPurchases(context, context.db, eq(testPurchases.id, id), change);
  if (!purchase) throw new AppError("receipt_refused", "The store does not know that purchase");
  return purchase;
}
