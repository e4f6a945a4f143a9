// Who is signed in on this phone, and everything that changes it.
import {
  accountEndpoint,
  createCompanyEndpoint,
  deleteAccountEndpoint,
  magicLinkEndpoint,
  redeemEndpoint,
  signInEndpoint,
  signOutEndpoint,
  signUpEndpoint,
  type Account,
} from "@restoration/core/protocol/accounts";
import type { Endpoint, RequestOf } from "@restoration/core/protocol/endpoint";
import { AppError, hasCode } from "@restoration/core/protocol/errors";
import { acceptInvitationEndpoint } from "@restoration/core/protocol/members";
import { createStore } from "zustand/vanilla";
import type { Identity } from "../ports";
import { createSignedApi } from "./signedApi";
import { SignInStore, type HeldSignIn, type SignInPorts, type SignInState } from "./SignInStore";
import { createTransport, type TransportPorts } from "./transport";

type BodyOf<Described extends Endpoint> = RequestOf<Described>["body" & keyof Described];

/** What the last link or code left its user to decide. Both can also be done later, in Settings. */
interface Offers {
  userId?: string;
  passwordToken?: string;
  invitationId?: string;
}

export const identityOf = (state: SignInState): Identity | null =>
  state.status === "signedIn" && state.account.membership
    ? { userId: state.account.userId, ...state.account.membership }
    : null;

export function createSession(ports: TransportPorts & SignInPorts) {
  const transport = createTransport(ports);
  const signIns = new SignInStore(ports, transport);
  const reportUnexpected = (error: unknown) => void (error instanceof AppError || ports.reportError(error));
  const onNoCompany = () => reloadAccount().catch(reportUnexpected);
  const api = createSignedApi({ signIns, transport, onNoCompany });
  const offers = createStore<Offers>(() => ({}));
  let accountChanges = 0;

  function requireHeld() {
    if (!signIns.held) throw new AppError("unauthorized");
    return signIns.held;
  }

  const keepAccount = (held: HeldSignIn, account: Account) =>
    signIns.amend(held, ({ cleared }) => ({
      account,
      cleared: cleared.filter(({ companyId }) => companyId !== account.membership?.companyId),
    }));

  async function reloadAccount(): Promise<Account> {
    const [held, changesBefore] = [requireHeld(), accountChanges];
    const account = await api.call(accountEndpoint, {});
    // A slow answer must not undo a company that was made or joined meanwhile.
    if (changesBefore === accountChanges) await keepAccount(held, account);
    return account;
  }

  /** Signing out works offline too: the phone then simply forgets the tokens. */
  function revoke(held: HeldSignIn | null) {
    if (held)
      transport.send(signOutEndpoint, { body: { refreshToken: held.saved.refreshToken } }).catch(reportUnexpected);
  }

  return {
    signIns,
    state: signIns.state,
    offers,
    /** As whoever is signed in. A workspace takes `apiFor` instead. */
    api,
    apiFor: (identity: Identity) => createSignedApi({ signIns, transport, onNoCompany, identity }),
    identity: () => identityOf(signIns.state.getState()),
    load: () => signIns.load(),
    reloadAccount,

    signUp: async (body: BodyOf<typeof signUpEndpoint>) => signIns.begin(await api.call(signUpEndpoint, { body })),
    signIn: async ({ email, password }: BodyOf<typeof signInEndpoint>) =>
      signIns.begin(await api.call(signInEndpoint, { body: { email, password } })),

    /** Someone who is signed in, and wants no new password, can only be confirming their address. */
    requestMail(email: string, setsPassword: boolean) {
      const reason = setsPassword ? "reset" : signIns.held ? "confirm" : "signIn";
      return api.call(magicLinkEndpoint, { body: { email, reason } });
    },

    async redeem(redemption: Omit<BodyOf<typeof redeemEndpoint>, "refreshToken">) {
      const { held } = signIns;
      const body = { ...redemption, refreshToken: held?.saved.refreshToken };
      const { passwordToken, invitationId, ...signedIn } = await api.call(redeemEndpoint, { body });
      const { userId } = signedIn.account;
      offers.setState((open) => ({
        userId,
        passwordToken,
        invitationId: invitationId ?? (open.userId === userId ? open.invitationId : undefined),
      }));
      await signIns.begin(signedIn);
      revoke(held);
    },

    async signOut() {
      const { held } = signIns;
      await signIns.forget(held);
      revoke(held);
    },

    async createCompany(body: BodyOf<typeof createCompanyEndpoint>) {
      const held = requireHeld();
      try {
        const { companyId } = await api.call(createCompanyEndpoint, { body });
        accountChanges++;
        await keepAccount(held, { ...held.saved.account, membership: { companyId, role: "owner" } });
      } catch (error) {
        if (!hasCode(error, "has_company")) throw error;
        // An earlier try made it, and its reply was lost.
        await reloadAccount();
      }
    },

    async acceptInvitation(id: string) {
      const held = requireHeld();
      const account = await api.call(acceptInvitationEndpoint, { params: { id } });
      accountChanges++;
      await keepAccount(held, account);
    },

    async deleteAccount(password: string) {
      const held = requireHeld();
      await api.call(deleteAccountEndpoint, { body: { password } });
      signIns.markDeleted(held);
    },
  };
}

export type Session = ReturnType<typeof createSession>;
