// Calls made as the signed-in user: a bearer header, and after a 401 one refresh and one more try.
import { companyHeader } from "@restoration/core/protocol/accounts";
import { AppError, hasCode } from "@restoration/core/protocol/errors";
import type { Api, Identity } from "../ports";
import type { HeldSignIn, SignInStore } from "./SignInStore";
import type { Transport } from "./transport";

interface Dependencies {
  signIns: SignInStore;
  transport: Transport;
  onNoCompany(): Promise<unknown>;
  /** Ties every call to this user and company, whoever has signed in since. */
  identity?: Identity;
}

export function createSignedApi({ signIns, transport, onNoCompany, identity }: Dependencies): Api {
  function headersOf(held: HeldSignIn) {
    const { accessToken, account } = held.saved;
    if (held !== signIns.held || (identity && identity.userId !== account.userId)) throw new AppError("unauthorized");
    return { authorization: `Bearer ${accessToken}`, ...(identity && { [companyHeader]: identity.companyId }) };
  }

  async function signed<Result>(attempt: (headers: Record<string, string>) => Promise<Result>) {
    const { held } = signIns;
    if (!held) throw new AppError("unauthorized");
    const { accessToken } = held.saved;
    const headers = headersOf(held);
    try {
      return await attempt(headers);
    } catch (error) {
      if (!hasCode(error, "unauthorized") || held !== signIns.held) throw error;
    }
    await signIns.refresh(held, accessToken);
    return attempt(headersOf(held));
  }

  return {
    async call(endpoint, request, options) {
      if (endpoint.caller === "anyone") return transport.send(endpoint, request, options);
      try {
        return await signed((headers) => transport.send(endpoint, request, { ...options, headers }));
      } catch (error) {
        if (hasCode(error, "no_company")) await onNoCompany();
        throw error;
      }
    },

    transfer(endpoint, address, attempt) {
      let tries = 0;
      return signed(async (headers) => {
        const outcome = await attempt({ url: transport.urlOf(endpoint, address), method: endpoint.method, headers });
        if (outcome.status === 401 && ++tries === 1) throw new AppError("unauthorized");
        return outcome;
      });
    },
  };
}
