import type { TokenVault } from "@/services/session/savedSignIn";

const key = "signIn";

/** A browser has no keychain. The page's content security policy keeps other scripts away from its storage. */
export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(key),
  write: async (text) => (text === null ? localStorage.removeItem(key) : localStorage.setItem(key, text)),
};
