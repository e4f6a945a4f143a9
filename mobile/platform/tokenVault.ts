import * as SecureStore from "expo-secure-store";
import type { TokenVault } from "@/services/session/savedSignIn";

const key = "signIn";

// Readable by the background task while the phone is locked, and never restored onto another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(key, options),
  write: (text) =>
    text === null ? SecureStore.deleteItemAsync(key, options) : SecureStore.setItemAsync(key, text, options),
};
