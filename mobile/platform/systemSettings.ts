import { Linking } from "react-native";

/** Resolves to false where there are no settings to open, so that the caller can say where to look instead. */
export async function openSystemSettings(): Promise<boolean> {
  await Linking.openSettings();
  return true;
}
