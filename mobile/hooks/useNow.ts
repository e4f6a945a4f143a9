import { useEffect, useState } from "react";
import { useWorkspace } from "./useWorkspace";

/** The time, renewed on the minute, for hours run and the day of drying. */
export function useNow() {
  const { clock } = useWorkspace();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    // A covered list is not drawn, so the time that it is drawn with on its return may be hours old.
    const age = Math.abs(clock.now() - now);
    return clock.schedule(Math.max(0, 60_000 - (now % 60_000) - age), () => setNow(clock.now()));
  }, [clock, now]);
  return now;
}
