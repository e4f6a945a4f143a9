// The moments at which it is worth trying the server again at once. They only ever wake; nothing waits for them.
import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

export const isInFront = () => AppState.currentState !== "background";

/** Calls `wake` on coming to the foreground and on gaining a network. The function returned ends that. */
export function onWakeSignal(wake: () => void, leaveFront: () => void) {
  // Its own check would call a third party's server, and what it found could not be trusted behind a captive portal.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const foreground = AppState.addEventListener("change", (status) => {
    if (status === "active") wake();
    if (status === "background") leaveFront();
  });
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected) wake();
  });
  return () => {
    foreground.remove();
    stopWatchingNetwork();
  };
}
