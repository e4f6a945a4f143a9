// Settles the purchase behind a receipt, and says what it stands for now.
import { longestReceipt, type verifyEndpoint } from "@restoration/core/protocol/billing";
import type { ParsedRequestOf, ReplyOf } from "@restoration/core/protocol/endpoint";
import { AppError } from "@restoration/core/protocol/errors";
import { and, desc, eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { CompanyMember } from "../http/caller";
import { findRecord } from "../sync/readRecords";
import { readEntitlement } from "./entitlement";
import { purchaseNamed } from "./ledger";
import { settlePurchase } from "./settlePurchase";
import { storeNamed } from "./stores";
import { ledger, storePurchases } from "./tables";

type Verified = ReplyOf<typeof verifyEndpoint>;

async function grantOf(
  { db }: ServerContext,
  store: string,
  purchaseId: string,
  companyId: string,
): Promise<Pick<Verified, "grant" | "unlock">> {
  const [latest] = await db
    .select({ jobId: ledger.jobId, refundedAt: ledger.refundedAt, subscription: storePurchases.subscription })
    .from(ledger)
    .innerJoin(storePurchases, purchaseNamed(store, purchaseId))
    .where(and(eq(ledger.companyId, companyId), eq(ledger.store, store), eq(ledger.purchaseId, purchaseId)))
    .orderBy(desc(ledger.paidAt))
    .limit(1);
  if (!latest) throw new AppError("receipt_refused", "That purchase has not been paid");

  const { jobId, refundedAt, subscription } = latest;
  if (refundedAt) return { grant: "refunded", unlock: null };
  if (subscription) {
    return { grant: subscription === "expired" || subscription === "hold" ? "ended" : "subscription", unlock: null };
  }
  if (!jobId) return { grant: "credit", unlock: null };
  const { unlockedAt, editUntil } = (await findRecord(db, companyId, "job", jobId)) ?? {};
  const unlock = unlockedAt && editUntil ? { jobId, unlockType: "purchase" as const, unlockedAt, editUntil } : null;
  return { grant: "unlock", unlock };
}

export async function verifyReceipt(
  context: ServerContext,
  { companyId, userId }: CompanyMember,
  { receipt, store: storeName, jobId = null }: ParsedRequestOf<typeof verifyEndpoint>["body"],
): Promise<Verified> {
  const store = storeNamed(context, storeName);
  if (receipt.length > longestReceipt) {
    throw new AppError("too_large", `A receipt has at most ${longestReceipt.toLocaleString("en-US")} characters`);
  }
  const purchaseId = await store.readReceipt(receipt);
  await settlePurchase(context, store, purchaseId, { companyId, userId, jobId });
  const granted = await grantOf(context, store.name, purchaseId, companyId);
  return { ...(await readEntitlement(context, context.db, companyId)), ...granted };
}
