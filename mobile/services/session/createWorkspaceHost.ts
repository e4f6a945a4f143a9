// Keeps exactly the signed-in member's workspace open, and clears away what a user may no longer hold.
import type { Account } from "@restoration/core/protocol/accounts";
import { AppError } from "@restoration/core/protocol/errors";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { Api, Identity } from "../ports";
import type { Session } from "./createSession";

/** Names one user's data for one company on this phone. */
export type Membership = Pick<Identity, "userId" | "companyId">;

interface Closable {
  identity: Identity;
  close(): Promise<void>;
}

interface Dependencies<Opened> {
  session: Session;
  open(identity: Identity, api: Api): Promise<Opened>;
  /** Keeps unsent work, and counts it. */
  dropSynced(membership: Membership, removedAt: string | undefined): Promise<number>;
  erase(membership: Membership): Promise<void>;
  reportError(error: unknown): void;
}

interface HostState<Opened> {
  workspace: Opened | null;
  failure: unknown;
  /** Unsent work that this phone keeps for companies that the user has left. */
  keptUnsent: number;
}

export const isSameMembership = (one?: Membership | null, other?: Membership | null) =>
  one?.userId === other?.userId && one?.companyId === other?.companyId;

const companiesOf = ({ membership, formerCompanyIds }: Account) =>
  membership ? [...formerCompanyIds, membership.companyId] : formerCompanyIds;

export function createWorkspaceHost<Opened extends Closable>(dependencies: Dependencies<Opened>) {
  const { session, open, dropSynced, erase, reportError } = dependencies;
  const { signIns } = session;
  const state = createStore<HostState<Opened>>(() => ({ workspace: null, failure: null, keptUnsent: 0 }));
  const inTurn = pLimit(1);

  async function eraseDeletedAccount() {
    const { held } = signIns;
    if (!held || session.state.getState().status !== "deleted") return;
    const { account } = held.saved;
    for (const companyId of companiesOf(account)) await erase({ userId: account.userId, companyId });
    await signIns.forget(held, "deleted");
  }

  /** Only on the server's word that the user has left, or the company is deleted. A restored server gives neither. */
  async function clearFormerCompanies() {
    const { held } = signIns;
    if (!held) return;
    const { userId, membership, formerCompanyIds, deletedCompanyIds, removedAt } = held.saved.account;
    for (const companyId of formerCompanyIds) {
      const erased = deletedCompanyIds.includes(companyId);
      const isDone = held.saved.cleared.some((done) => done.companyId === companyId && done.erased === erased);
      if (isDone || companyId === membership?.companyId) continue;
      if (erased) await erase({ userId, companyId });
      const unsentCount = erased ? 0 : await dropSynced({ userId, companyId }, removedAt[companyId]);
      await signIns.amend(held, ({ cleared }) => ({
        cleared: [...cleared.filter((done) => done.companyId !== companyId), { companyId, erased, unsentCount }],
      }));
    }
  }

  async function followSession() {
    const { workspace } = state.getState();
    if (workspace && isSameMembership(workspace.identity, session.identity())) return;
    state.setState({ workspace: null, failure: null });
    await workspace?.close();
    await eraseDeletedAccount();
    await clearFormerCompanies().catch(reportError);
    const cleared = signIns.held?.saved.cleared ?? [];
    state.setState({ keptUnsent: cleared.reduce((total, { unsentCount }) => total + unsentCount, 0) });
    const identity = session.identity();
    if (identity) state.setState({ workspace: await open(identity, session.apiFor(identity)) });
  }

  function noteFailure(failure: unknown) {
    if (!(failure instanceof AppError)) reportError(failure);
    state.setState({ failure });
  }

  const follow = () => inTurn(() => followSession().catch(noteFailure));
  session.state.subscribe(() => void follow());

  return {
    state,
    /** Waits for a removal that is being cleared away, whose work is not counted yet. */
    countKept: () => inTurn(() => state.getState().keptUnsent),
    /** The open workspace, once any change under way has settled. Null for anyone but a signed-in member. */
    async current() {
      const { status } = session.state.getState();
      if (status === "loading" || status === "locked") await session.load();
      await follow();
      return state.getState().workspace;
    },
  };
}
