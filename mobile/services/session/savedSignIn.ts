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
  /** Former companies whose synced data this phone has already dropped. */
  droppedCompanyIds: z.array(z.string()),
  /** The server was asked to delete the account, and may have done so even if no answer came. */
  deletionAsked: z.boolean(),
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
