// NetInfo listens for a change in the kind of connection, which a browser need not report on coming back online.
import type { onWakeSignal as onPhone } from "./wakeSignals";

export const isInFront = () => !document.hidden;

export const onWakeSignal: typeof onPhone = (wake, leaveFront) => {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener("online", wake, { signal });
  document.addEventListener("visibilitychange", () => (document.hidden ? leaveFront() : wake()), { signal });
  return () => listening.abort();
};
