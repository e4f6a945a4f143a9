// Holds the one sign-in, keeps the keychain in step with it, and refreshes its tokens.
import { accountFateEndpoint, refreshEndpoint, type Account, type SignedIn } from "@restoration/core/protocol/accounts";
import { hasCode } from "@restoration/core/protocol/errors";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { Clock } from "../ports";
import { decodeSignIn, encodeSignIn, type SavedSignIn, type TokenVault } from "./savedSignIn";
import type { Transport } from "./transport";

const lockedRetryMs = 2_000;

export type SignOutReason = "refused" | "deleted";

export type SignInState =
  | { status: "loading" | "locked" }
  | { status: "signedOut"; reason?: SignOutReason }
  | { status: "signedIn"; account: Account }
  /** The account is gone from the server, and its data has yet to be erased here. */
  | { status: "deleted"; account: Account };

/** Late answers find their own sign-in through this, and so can never touch a later one. */
export interface HeldSignIn {
  saved: SavedSignIn;
  refreshing?: Promise<void>;
}

export interface SignInPorts {
  vault: TokenVault;
  clock: Clock;
  reportError(error: unknown): void;
}

export class SignInStore {
  readonly state = createStore<SignInState>(() => ({ status: "loading" }));
  held: HeldSignIn | null = null;
  private readonly inTurn = pLimit(1);
  private cancelRetry?: () => void;

  constructor(
    private readonly ports: SignInPorts,
    private readonly transport: Transport,
  ) {}

  load() {
    return this.inTurn(async () => {
      const text = await this.ports.vault.read().catch(() => undefined);
      if (text !== undefined) return this.hold(decodeSignIn(text));
      // A locked keychain says nothing about who is signed in.
      this.state.setState({ status: "locked" }, true);
      this.cancelRetry?.();
      this.cancelRetry = this.ports.clock.schedule(lockedRetryMs, () => void this.load());
    });
  }

  begin(signedIn: SignedIn) {
    return this.inTurn(async () => {
      const saved = { ...signedIn, cleared: [] };
      await this.ports.vault.write(encodeSignIn(saved));
      this.hold(saved);
    });
  }

  amend(held: HeldSignIn, change: (saved: SavedSignIn) => Partial<SavedSignIn>) {
    return this.inTurn(async () => {
      if (held !== this.held) return;
      const next = { ...held.saved, ...change(held.saved) };
      try {
        await this.ports.vault.write(encodeSignIn(next));
      } catch (error) {
        // The keychain's refresh token dies once its successor is used, so an unsaved successor is never used.
        next.refreshToken = held.saved.refreshToken;
        this.ports.reportError(error);
      }
      this.update(held, next);
    });
  }

  forget(held: HeldSignIn | null, reason?: SignOutReason) {
    return this.inTurn(async () => {
      if (held !== this.held) return;
      await this.ports.vault.write(null);
      this.hold(null, reason);
    });
  }

  markDeleted(held: HeldSignIn) {
    if (held === this.held) this.state.setState({ status: "deleted", account: held.saved.account }, true);
  }

  /** Calls that were refused together share one refresh. */
  async refresh(held: HeldSignIn, refusedToken: string) {
    if (held.saved.accessToken !== refusedToken) return;
    await (held.refreshing ??= this.exchangeTokens(held).finally(() => delete held.refreshing));
  }

  private async exchangeTokens(held: HeldSignIn) {
    try {
      const tokens = await this.transport.send(refreshEndpoint, { body: { refreshToken: held.saved.refreshToken } });
      await this.amend(held, () => tokens);
    } catch (error) {
      if (!hasCode(error, "unauthorized")) throw error;
      if (await this.takeUpNewer(held)) return;
      if (await this.wasDeleted(held)) this.markDeleted(held);
      else await this.forget(held, "refused");
      throw error;
    }
  }

  /** With no answer this throws, and the sign-in is kept so that the question is asked again. */
  private async wasDeleted({ saved: { refreshToken } }: HeldSignIn) {
    try {
      return (await this.transport.send(accountFateEndpoint, { body: { refreshToken } })).deleted;
    } catch (error) {
      // A server that is older than the app cannot say.
      if (hasCode(error, "not_found")) return false;
      throw error;
    }
  }

  /** A browser's tabs share one vault, so the refused token may be one that another tab has replaced. */
  private takeUpNewer(held: HeldSignIn) {
    return this.inTurn(async () => {
      const stored = decodeSignIn(await this.ports.vault.read());
      if (held !== this.held || !stored || stored.refreshToken === held.saved.refreshToken) return false;
      if (stored.account.userId === held.saved.account.userId) this.update(held, stored);
      else this.hold(stored);
      return true;
    });
  }

  private update(held: HeldSignIn, saved: SavedSignIn) {
    held.saved = saved;
    if (this.state.getState().status === "signedIn") this.state.setState({ account: saved.account });
  }

  private hold(saved: SavedSignIn | null, reason?: SignOutReason) {
    this.cancelRetry?.();
    this.held = saved && { saved };
    this.state.setState(saved ? { status: "signedIn", account: saved.account } : { status: "signedOut", reason }, true);
  }
}
