// A restore can lose the account or the company that this phone's work is stored under. The phone therefore keeps a
// list of its workspaces, and asks the server whether those of the same address belong in the open one.
import { deletedCompaniesEndpoint } from "@restoration/core/protocol/accounts";
import { earlierWorkEndpoint } from "@restoration/core/protocol/earlierWork";
import { AppError, hasCode } from "@restoration/core/protocol/errors";
import pLimit from "p-limit";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Workspace } from "../openWorkspace";
import { takeOverWork, type StoredWork } from "../sync/takeOverWork";
import type { Session } from "./createSession";
import { isSameMembership, type Membership } from "./createWorkspaceHost";
import { readLiveMembers } from "./leaveCompany";
import type { TokenVault } from "./savedSignIn";

const workspaceList = z.array(z.object({ userId: z.string(), companyId: z.string(), email: z.string() }));
type Listed = z.infer<typeof workspaceList>[number];

interface Dependencies {
  session: Session;
  /** It outlives every sign-in. */
  list: TokenVault;
  openStored(membership: Membership): Promise<StoredWork>;
  erase(membership: Membership): Promise<void>;
  reportError(error: unknown): void;
}

export function createEarlierWork({ session, list, openStored, reportError, ...storage }: Dependencies) {
  const state = createStore(() => ({ needsProof: false }));
  const inTurn = pLimit(1);

  const readList = async () => workspaceList.parse(JSON.parse((await list.read()) ?? "[]"));
  const writeList = (listed: Listed[]) => list.write(JSON.stringify(listed));

  async function erase(membership: Membership) {
    await storage.erase(membership);
    await writeList((await readList()).filter((each) => !isSameMembership(each, membership)));
  }

  async function offer(workspace: Workspace, earlier: Listed, signal: AbortSignal) {
    const stored = await openStored(earlier);
    try {
      const body = {
        email: earlier.email,
        companyId: earlier.companyId,
        owners: (await stored.database.read(readLiveMembers)).filter(({ role }) => role === "owner"),
      };
      const { belongsHere } = await workspace.api.call(earlierWorkEndpoint, { body }, { signal });
      if (belongsHere) await takeOverWork(workspace, earlier, stored);
      return belongsHere;
    } finally {
      await stored.database.close();
    }
  }

  /** Adds the workspace to the list, and gives the others of the same address. */
  async function enlist({ userId, companyId }: Membership, email: string) {
    const listed = await readList();
    const others = listed.filter((each) => !isSameMembership(each, { userId, companyId }));
    if (others.length === listed.length) await writeList([...listed, { userId, companyId, email }]);
    return others.filter((each) => each.email === email);
  }

  /** Asks after each sync and each change of account, until the server has answered. */
  function follow(workspace: Workspace): Workspace {
    const closing = new AbortController();
    let unasked: Set<Listed> | undefined;

    async function askAll() {
      const email = session.signIns.held?.saved.account.email;
      if (!email || !isSameMembership(workspace.identity, session.identity())) return;
      unasked ??= new Set(await enlist(workspace.identity, email));
      if (workspace.sync.state.getState().lastSuccessAt === null) return;
      for (const earlier of unasked) {
        if (await offer(workspace, earlier, closing.signal)) await erase(earlier);
        unasked.delete(earlier);
      }
      state.setState({ needsProof: false });
    }

    function noteFailure(error: unknown) {
      if (hasCode(error, "proof_required")) state.setState({ needsProof: true });
      else if (!(error instanceof AppError)) reportError(error);
    }

    function ask() {
      if (unasked?.size !== 0 && inTurn.pendingCount === 0) void inTurn(() => askAll().catch(noteFailure));
    }

    ask();
    const subscriptions = [
      session.state.subscribe(ask),
      workspace.sync.state.subscribe((now, before) => now.lastSuccessAt !== before.lastSuccessAt && ask()),
    ];
    return {
      ...workspace,
      async close() {
        for (const unsubscribe of subscriptions) unsubscribe();
        closing.abort();
        await inTurn(() => state.setState({ needsProof: false }));
        await workspace.close();
      },
    };
  }

  /** For those who have signed out here, and may have no account left to sign in to. The host sees to the user's own. */
  async function eraseDeletedCompanies() {
    const isOthers = ({ userId }: Listed) => userId !== session.signIns.held?.saved.account.userId;
    const others = (await readList()).filter(isOthers);
    if (others.length === 0) return;
    const body = { companyIds: others.map(({ companyId }) => companyId) };
    const { deletedIds } = await session.api.call(deletedCompaniesEndpoint, { body });
    for (const each of others) {
      if (deletedIds.includes(each.companyId)) await inTurn(async () => isOthers(each) && erase(each));
    }
  }

  session.state.subscribe(({ status }, before) => {
    if (status === before.status || (status !== "signedIn" && status !== "signedOut")) return;
    eraseDeletedCompanies().catch((error: unknown) => error instanceof AppError || reportError(error));
  });

  return { state, follow, erase };
}
