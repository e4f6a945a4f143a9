import { useNavigation, type NavigationProp, type ParamListBase } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
import { Freeze } from "react-freeze";
import type * as phone from "./CoveredList";

/** In a browser a covered screen has no size. Its list would measure every row as having no height, and draw them all. */
export const CoveredList: typeof phone.CoveredList = function CoveredList({ children }) {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  // A tab that another hides keeps its size, so only the screen that holds the tabs counts.
  const screen = navigation.getParent() ?? navigation;
  const watch = useCallback(
    (changed: () => void) => {
      // The screen above is drawn first, which is still before the list hears of its size.
      const soon = () => requestAnimationFrame(() => setTimeout(changed));
      const stops = [screen.addListener("focus", changed), screen.addListener("blur", soon)];
      return () => stops.forEach((stop) => stop());
    },
    [screen],
  );
  return <Freeze freeze={!useSyncExternalStore(watch, screen.isFocused)}>{children}</Freeze>;
};
