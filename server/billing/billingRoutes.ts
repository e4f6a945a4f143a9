// Unlocks, intents, verification and store notifications.
import {
  createIntentEndpoint,
  dropIntentEndpoint,
  notificationEndpoint,
  purchasesEndpoint,
  unlockEndpoint,
  verifyEndpoint,
} from "@restoration/core/protocol/billing";
import type { FastifyInstance } from "fastify";
import { addRoute } from "../http/addRoute";
import type { CompanyMember } from "../http/caller";
import { inCompanyCommit } from "../sync/companyCommit";
import { createIntent, dropIntent } from "./intents";
import type { BillingContext } from "./jobUnlocks";
import { retryMs } from "./ledger";
import { logFailure } from "./logFailure";
import { readOverview } from "./overview";
import { recheckCompany, recheckStores } from "./recheck";
import { settlePurchase } from "./settlePurchase";
import { spendUnlock } from "./spendUnlock";
import { storeNamed } from "./stores";
import { verifyReceipt } from "./verifyReceipt";

export async function billingRoutes(app: FastifyInstance) {
  const { context } = app;

  /** Whether to spend or buy turns on the subscription, so its store is asked first. */
  async function inBilling<Result>(
    { companyId, userId }: CompanyMember,
    work: (billing: BillingContext) => Promise<Result>,
  ) {
    await recheckCompany(context, companyId, { early: true });
    return inCompanyCommit(context.db, companyId, (commit) => work({ context, commit, userId }));
  }

  addRoute(app, unlockEndpoint, ({ caller, params, body }) =>
    inBilling(caller, (billing) => spendUnlock(billing, params.id, body.source)),
  );
  addRoute(app, createIntentEndpoint, ({ caller, body }) =>
    inBilling(caller, (billing) => createIntent(billing, body.order, body.deviceId)),
  );
  addRoute(app, dropIntentEndpoint, ({ caller, params }) => dropIntent(context.db, caller.companyId, params.deviceId));
  addRoute(app, verifyEndpoint, ({ caller, body }) => verifyReceipt(context, caller, body));
  addRoute(app, purchasesEndpoint, async ({ caller }) => {
    await recheckCompany(context, caller.companyId, { early: true });
    return readOverview(context, caller.companyId);
  });
  addRoute(app, notificationEndpoint, async ({ params, body }) => {
    const store = storeNamed(context, params.store);
    await settlePurchase(context, store, await store.readNotification(body.signedPayload));
  });

  let round: Promise<void> | undefined;
  const timer = setInterval(() => {
    round ??= recheckStores(context)
      .catch((error: unknown) => logFailure(context, "to check purchases", error))
      .finally(() => (round = undefined));
  }, retryMs).unref();
  app.addHook("onClose", async () => {
    clearInterval(timer);
    await round;
  });
}
