import { useIsFocused, type NavigationHelpers, type TabNavigationState } from "@react-navigation/native";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { afterDrawing } from "@/hooks/useIsDrawn";
import { useOpenJob } from "@/hooks/useJobLog";
import { PreloadingContext } from "@/hooks/usePreloading";
import type { JobTabRoutes } from "./routes";

const lists = [
  { tab: "Readings", list: "readings" },
  { tab: "Activity", list: "activities" },
  { tab: "Photos", list: "photos" },
] as const;
/** A shorter list is quick enough to draw when it is asked for. */
const longList = 25;
/** For the rest of the tab that is in view. */
const headStartMs = 30;

interface Props {
  state: TabNavigationState<JobTabRoutes>;
  navigation: NavigationHelpers<JobTabRoutes>;
  children: ReactNode;
}

/** While the user looks at one tab, it has the job's long lists drawn underneath, one after another. */
export function TabPreloader({ state, navigation, children }: Props) {
  const log = useOpenJob();
  const isFocused = useIsFocused();
  const chosen = state.routes[state.index]?.name;
  const [ready, setReady] = useState([chosen]);
  if (!ready.includes(chosen)) setReady([...ready, chosen]);
  const next = lists.find(({ tab, list }) => !ready.includes(tab) && log[list].length >= longList)?.tab;
  const isBegun = state.routes.some(({ name, key }) => name === next && state.preloadedRouteKeys.includes(key));

  useEffect(() => {
    if (isFocused && next && !isBegun) return afterDrawing(() => navigation.preload(next), headStartMs);
  }, [navigation, isFocused, chosen, next, isBegun]);
  const preloading = useMemo(() => ({ onFilled: () => setReady([...ready, chosen, next]) }), [ready, chosen, next]);
  return <PreloadingContext value={preloading}>{children}</PreloadingContext>;
}
