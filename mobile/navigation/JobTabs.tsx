import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { memo, use, useState, type ReactNode } from "react";
import { OpenJobContext, useOpenJob } from "@/hooks/useJobLog";
import { PreloadedRowsContext } from "@/hooks/usePreloadedRows";
import { ActivityScreen } from "@/screens/ActivityScreen";
import { ChambersScreen } from "@/screens/ChambersScreen";
import { OverviewScreen } from "@/screens/OverviewScreen";
import { PhotosScreen } from "@/screens/PhotosScreen";
import { ReadingsScreen } from "@/screens/ReadingsScreen";
import { ReportScreen } from "@/screens/ReportScreen";
import { JobTabBar } from "./JobTabBar";
import type { JobTabRoutes } from "./routes";
import { RowsByTabContext, TabPreloader } from "./TabPreloader";

const Tabs = createBottomTabNavigator<JobTabRoutes>();

export const JobTabs = memo(function JobTabs() {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <StillWhileHidden tab={route.name}>{children}</StillWhileHidden>}
      layout={(props) => <TabPreloader {...props} />}
      tabBar={(props) => <JobTabBar {...props} />}
    >
      <Tabs.Screen name="Overview" getComponent={() => OverviewScreen} />
      <Tabs.Screen name="Photos" getComponent={() => PhotosScreen} />
      <Tabs.Screen name="Readings" getComponent={() => ReadingsScreen} />
      <Tabs.Screen name="Chambers" getComponent={() => ChambersScreen} />
      <Tabs.Screen name="Activity" getComponent={() => ActivityScreen} />
      <Tabs.Screen name="Report" getComponent={() => ReportScreen} />
    </Tabs.Navigator>
  );
});

/** A hidden tab keeps the log that it last showed, so that a save redraws one screen and not six. */
function StillWhileHidden({ tab, children }: { tab: keyof JobTabRoutes; children: ReactNode }) {
  const current = useOpenJob();
  const [shown, setShown] = useState(current);
  const isFocused = useIsFocused();
  const { [tab]: preloadedRows = 0 } = use(RowsByTabContext);
  if (isFocused && shown !== current) setShown(current);
  return (
    <PreloadedRowsContext value={preloadedRows}>
      <OpenJobContext value={shown}>{children}</OpenJobContext>
    </PreloadedRowsContext>
  );
}
