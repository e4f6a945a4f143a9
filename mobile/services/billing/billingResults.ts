// Translates between thrown errors and the typed results of the Billing interface.
import { AppError, hasCode } from "@restoration/core/protocol/errors";
import type { BillingError, BillingResult } from "./Billing";

export const connectToVerify = () => new AppError("offline", new AppError("entitlement_stale").message);

export async function asResult<Value>(call: Promise<Value>): Promise<BillingResult<Value>> {
  try {
    return { outcome: "done", value: await call };
  } catch (error) {
    if (hasCode(error, "offline", "unavailable")) return { outcome: "offline" };
    if (error instanceof AppError) return { outcome: "refused", reason: error.message };
    throw error;
  }
}

export function asError(error: BillingError) {
  if (error.outcome === "offline") return connectToVerify();
  return new AppError("conflict", error.outcome === "refused" ? error.reason : "The store's request was cancelled");
}

export function valueOf<Value>(result: BillingResult<Value>) {
  if (result.outcome !== "done") throw asError(result);
  return result.value;
}
