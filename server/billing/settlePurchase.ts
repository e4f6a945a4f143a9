// The one path from a store to the ledger. Receipts, notifications and the server's own checks all take it.
import { AppError } from "@restoration/core/protocol/errors";
import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import { inCompanyCommit } from "../sync/companyCommit";
import { companyTime } from "../test-store/companyClock";
import { wasIssuedTo } from "./accountToken";
import { nextCheck, purchaseNamed, recordPurchase } from "./ledger";
import { logFailure } from "./logFailure";
import type { StorePurchase, StoreVerifier } from "./storeVerifier";
import { purchaseIntents, storePurchases } from "./tables";

interface Buyer {
  companyId: string;
  userId: string;
  jobId: string | null;
}

/** Whose purchase it is. The claim of whoever presents it counts only if the token was made for their company. */
async function findBuyer(context: ServerContext, store: string, purchase: StorePurchase, claim?: Buyer) {
  const { id, accountToken } = purchase;
  const [known] = await context.db.select().from(storePurchases).where(purchaseNamed(store, id));
  if (known) return { ...known, jobId: null };
  const [intent] = await context.db
    .select()
    .from(purchaseIntents)
    .where(eq(purchaseIntents.accountToken, accountToken));
  return intent ?? (claim && wasIssuedTo(context, claim.companyId, accountToken) ? claim : undefined);
}

/** Only after the grant is committed. If it fails, the purchase stays due for another check. */
async function acknowledge(context: ServerContext, store: StoreVerifier, purchase: StorePurchase, companyId: string) {
  try {
    await store.acknowledge(purchase.id);
  } catch (error) {
    return logFailure(context, "to acknowledge a purchase", error, companyId);
  }
  const checkAt = nextCheck({ ...purchase, acknowledged: true }, await companyTime(context, context.db, companyId));
  await context.db
    .update(storePurchases)
    .set({ checkAt })
    .where(and(purchaseNamed(store.name, purchase.id), eq(storePurchases.revision, purchase.revision)));
}

/** A purchase that no company here made is left unacknowledged, so that its store refunds it. */
export async function settlePurchase(context: ServerContext, store: StoreVerifier, purchaseId: string, claim?: Buyer) {
  const purchase = await store.lookUp(purchaseId);
  const buyer = await findBuyer(context, store.name, purchase, claim);
  if (claim && buyer?.companyId !== claim.companyId) {
    throw new AppError("receipt_refused", "That purchase belongs to another company");
  }
  if (!buyer || purchase.charges.length === 0) return;

  const { companyId, userId, jobId } = buyer;
  await inCompanyCommit(context.db, companyId, (commit) =>
    recordPurchase({ context, commit, userId }, { store: store.name, purchase, jobId }),
  );
  if (!purchase.acknowledged) await acknowledge(context, store, purchase, companyId);
}
