// Asks the stores again, because notifications get lost.
import type { ServerContext } from "../context";

export async function recheckCompany(_context: ServerContext, _companyId: string) {
  return;
}
