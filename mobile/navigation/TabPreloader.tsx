import { useIsFocused, type NavigationHelpers, type TabNavigationState } from "@react-navigation/native";
import { createContext, useEffect, useState, type ReactNode } from "react";
import { firstRows } from "@/components/shared/List";
import { afterDrawing } from "@/hooks/useIsDrawn";
import { useOpenJob } from "@/hooks/useJobLog";
import type { JobTabRoutes } from "./routes";

const lists = [
  { tab: "Readings", list: "readings" },
  { tab: "Activity", list: "activities" },
  { tab: "Photos", list: "photos" },
] as const;
/** A shorter list is quick enough to draw when it is asked for. */
const longList = 25;
/** Few, so that a touch meanwhile does not wait for them all. */
const rowsPerFrame = 6;
/** For the rest of the tab that is in view. */
const headStartMs = 30;

/** The rows that each tab has drawn ahead, or null for one that the user has seen. */
type RowsByTab = Partial<Record<keyof JobTabRoutes, number | null>>;

export const RowsByTabContext = createContext<RowsByTab>({});

interface Props {
  state: TabNavigationState<JobTabRoutes>;
  navigation: NavigationHelpers<JobTabRoutes>;
  children: ReactNode;
}

/** While the user looks at one tab, it has the job's long lists drawn underneath, one after another. */
export function TabPreloader({ state, navigation, children }: Props) {
  const log = useOpenJob();
  const isFocused = useIsFocused();
  const chosen = state.routes[state.index]?.name ?? "Overview";
  const [rows, setRows] = useState<RowsByTab>({ [chosen]: null });
  if (rows[chosen] !== null) setRows({ ...rows, [chosen]: null });
  const isUnfilled = (tab: keyof JobTabRoutes) => rows[tab] !== null && (rows[tab] ?? 0) < firstRows;
  const next = lists.find(({ tab, list }) => isUnfilled(tab) && log[list].length >= longList)?.tab;

  // It starts again when another tab is chosen, so that a step waits for that tab's first frame.
  useEffect(() => {
    if (!isFocused || !next) return;
    const drawn = rows[next] ?? 0;
    const drawMore = () => {
      setRows({ ...rows, [next]: drawn + rowsPerFrame });
      if (drawn === 0) navigation.preload(next);
    };
    return afterDrawing(drawMore, drawn === 0 ? headStartMs : 0);
  }, [navigation, isFocused, chosen, next, rows]);
  return <RowsByTabContext value={rows}>{children}</RowsByTabContext>;
}
