import { useEffect, useState } from "react";
import { useWorkspace } from "./useWorkspace";

/** The time, renewed on the minute, for hours run and the day of drying. */
export function useNow() {
  const { clock } = useWorkspace();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => clock.schedule(60_000 - (now % 60_000), () => setNow(clock.now())), [clock, now]);
  return now;
}
