// NetInfo listens for a change in the kind of connection, which a browser need not report on coming back online.
import type { onWakeSignal as onPhone } from "./wakeSignals";

export const onWakeSignal: typeof onPhone = (wake) => {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener("online", wake, { signal });
  document.addEventListener("visibilitychange", () => document.hidden || wake(), { signal });
  return () => listening.abort();
};
