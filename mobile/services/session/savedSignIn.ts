// What the keychain holds. The account is kept with the tokens, so that the app opens with no network.
import { accountSchema, tokenPair } from "@restoration/core/protocol/accounts";
import { z } from "zod";

export interface TokenVault {
  /** Throws while the keychain is locked. */
  read(): Promise<string | null>;
  write(text: string | null): Promise<void>;
}

const savedSignIn = tokenPair.extend({
  account: accountSchema,
  /** Former companies that this phone has cleared away, and how much unsent work it keeps for each. */
  cleared: z.array(z.object({ companyId: z.string(), erased: z.boolean(), unsentCount: z.number() })).default([]),
});

export type SavedSignIn = z.infer<typeof savedSignIn>;

/** Invitations are fetched when they are shown, which keeps the entry small enough for any keychain. */
export const encodeSignIn = (saved: SavedSignIn) =>
  JSON.stringify({ ...saved, account: { ...saved.account, invitations: [] } });

/** A damaged entry is no sign-in. */
export function decodeSignIn(text: string | null) {
  try {
    return savedSignIn.safeParse(JSON.parse(text ?? "null")).data ?? null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}
