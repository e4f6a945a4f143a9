// The stores whose payments count on this server. A real store's adapter is added here.
import { AppError } from "@restoration/core/protocol/errors";
import type { ServerContext } from "../context";
import { testStoreVerifier } from "../test-store/testStoreVerifier";
import type { StoreVerifier } from "./storeVerifier";

/** Stands in the ledger where a store's name would, for what the operator granted. */
export const operatorStore = "operator";

const opened = new WeakMap<ServerContext, StoreVerifier[]>();

export function storesOf(context: ServerContext) {
  const stores = opened.get(context) ?? (context.settings.testStore ? [testStoreVerifier(context)] : []);
  opened.set(context, stores);
  return stores;
}

export const storeNames = (context: ServerContext) => storesOf(context).map(({ name }) => name);

export function storeNamed(context: ServerContext, name: string) {
  const stores = storesOf(context);
  const store = stores.find((candidate) => candidate.name === name);
  if (!store) throw new AppError(stores.length > 0 ? "receipt_refused" : "purchases_unavailable");
  return store;
}
