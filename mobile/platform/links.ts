import type { LinkingOptions } from "@react-navigation/native";
import * as Linking from "expo-linking";

/** Tells the address that the app was opened with, then each later one. The function returned stops it. */
export function watchLinks(listener: (address: string) => void): () => void {
  const hear = (url: string | null) => {
    if (!url) return;
    Linking.clearInitialURL();
    listener(url);
  };
  hear(Linking.getLinkingURL());
  const subscription = Linking.addEventListener("url", ({ url }) => hear(url));
  return () => subscription.remove();
}

/** Hands a link to the installed app. Null where there can be none, and here, because this is it. */
export const openInApp: ((address: string) => void) | null = null;

/** Ties the screens to a browser's history. A phone has none. */
export const screenHistory: LinkingOptions<ReactNavigation.RootParamList> | undefined = undefined;
