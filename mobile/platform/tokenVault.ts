import * as SecureStore from "expo-secure-store";
import type { TokenVault } from "@/services/session/savedSignIn";

// Readable by the background task while the phone is locked, and never restored onto another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const vaultAt = (key: string): TokenVault => ({
  read: () => SecureStore.getItemAsync(key, options),
  write: (text) =>
    text === null ? SecureStore.deleteItemAsync(key, options) : SecureStore.setItemAsync(key, text, options),
});

export const tokenVault = vaultAt("signIn");
export const workspaceListVault = vaultAt("workspaces");
