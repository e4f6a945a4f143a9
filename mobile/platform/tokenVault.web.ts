import type { TokenVault } from "@/services/session/savedSignIn";

/** A browser has no keychain. The page's content security policy keeps other scripts away from its storage. */
const vaultAt = (key: string): TokenVault => ({
  read: async () => localStorage.getItem(key),
  write: async (text) => (text === null ? localStorage.removeItem(key) : localStorage.setItem(key, text)),
});

export const tokenVault = vaultAt("signIn");
export const workspaceListVault = vaultAt("workspaces");
