import * as Linking from "expo-linking";
import * as SecureStore from "expo-secure-store";
import { watchLinks } from "@/platform/links";
import { tokenVault } from "@/platform/tokenVault";

// Only the native half is replaced, so that the library's own checks of keys and values still run.
jest.mock("expo-secure-store/build/ExpoSecureStore", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: jest.fn(),
  setValueWithKeyAsync: jest.fn(),
  deleteValueWithKeyAsync: jest.fn(),
}));
jest.mock("expo-linking", () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));

const keychain = jest.requireMock("expo-secure-store/build/ExpoSecureStore");

test("tokens are stored so that a locked phone can still read them, and removed on sign-out", async () => {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  await tokenVault.write("tokens");
  expect(keychain.setValueWithKeyAsync).toHaveBeenCalledWith("tokens", "signIn", options);
  await tokenVault.write(null);
  expect(keychain.deleteValueWithKeyAsync).toHaveBeenCalledWith("signIn", options);
});

test("a keychain that refuses is not mistaken for an empty one", async () => {
  keychain.getValueWithKeyAsync.mockRejectedValueOnce(new Error("User interaction is not allowed"));
  await expect(tokenVault.read()).rejects.toThrow("not allowed");
});

test("the link that launched the app is heard, then each later one, until the watch stops", () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  Linking.getLinkingURL.mockReturnValue("restorationjobs://sign-in#first");
  Linking.addEventListener.mockReturnValue({ remove });
  const stop = watchLinks(listener);
  Linking.addEventListener.mock.calls[0][1]({ url: "restorationjobs://sign-in#second" });

  expect(listener.mock.calls).toEqual([["restorationjobs://sign-in#first"], ["restorationjobs://sign-in#second"]]);
  expect(Linking.clearInitialURL).toHaveBeenCalledTimes(2);
  stop();
  expect(remove).toHaveBeenCalled();
});
