import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { TestStoreSheet } from "@/components/billing/TestStoreSheet";
import { colors } from "@/constants/theme";
import { screenHistory } from "@/platform/links";
import { AirReadingFormScreen } from "@/screens/AirReadingFormScreen";
import { CheckScreen } from "@/screens/CheckScreen";
import { EquipmentRulesScreen } from "@/screens/EquipmentRulesScreen";
import { EquipmentScreen } from "@/screens/EquipmentScreen";
import { FinishJobScreen } from "@/screens/FinishJobScreen";
import { FormsScreen } from "@/screens/FormsScreen";
import { FormWordingScreen } from "@/screens/FormWordingScreen";
import { JobDetailScreen } from "@/screens/JobDetailScreen";
import { JobFormScreen } from "@/screens/JobFormScreen";
import { JobsScreen } from "@/screens/JobsScreen";
import { MembersScreen } from "@/screens/MembersScreen";
import { PaperFormScreen } from "@/screens/PaperFormScreen";
import { PhotoViewerScreen } from "@/screens/PhotoViewerScreen";
import { PointFormScreen } from "@/screens/PointFormScreen";
import { QuantitiesScreen } from "@/screens/QuantitiesScreen";
import { ReadingFormScreen } from "@/screens/ReadingFormScreen";
import { RoomScreen } from "@/screens/RoomScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";
import { SignedFormScreen } from "@/screens/SignedFormScreen";
import { SignFormScreen } from "@/screens/SignFormScreen";
import { SyncScreen } from "@/screens/SyncScreen";
import { TestStoreScreen } from "@/screens/TestStoreScreen";
import { TodayScreen } from "@/screens/TodayScreen";
import { UnlockScreen } from "@/screens/UnlockScreen";
import { VisitFormScreen } from "@/screens/VisitFormScreen";
import { VisitScreen } from "@/screens/VisitScreen";
import { WorkFormScreen } from "@/screens/WorkFormScreen";
import { WorkItemsScreen } from "@/screens/WorkItemsScreen";
import { WorkScreen } from "@/screens/WorkScreen";
import { ignoringClosedScreens } from "./ignoringClosedScreens";
import type { StackRoutes } from "./routes";

const Stack = createNativeStackNavigator<StackRoutes>();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
// From iOS 26 a swipe anywhere goes back. Where fingers slide on purpose, only one from the edge should.
const edgeSwipeOnly = { fullScreenGestureEnabled: false };
/** Only these screens load the gesture library. */
const withGestures = {
  options: edgeSwipeOnly,
  layout: ({ children }: { children: ReactNode }) => <GestureHandlerRootView>{children}</GestureHandlerRootView>,
};

export function AppNavigator() {
  return (
    <NavigationContainer theme={theme} linking={screenHistory} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} UNSTABLE_router={ignoringClosedScreens}>
        <Stack.Screen name="Jobs" getComponent={() => JobsScreen} />
        <Stack.Screen name="Today" getComponent={() => TodayScreen} />
        <Stack.Screen name="JobForm" getComponent={() => JobFormScreen} />
        <Stack.Screen name="JobDetail" getComponent={() => JobDetailScreen} />
        <Stack.Screen name="Check" getComponent={() => CheckScreen} />
        <Stack.Screen name="FinishJob" getComponent={() => FinishJobScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="FormWording" getComponent={() => FormWordingScreen} />
        <Stack.Screen name="Forms" getComponent={() => FormsScreen} />
        <Stack.Screen name="SignForm" getComponent={() => SignFormScreen} {...withGestures} />
        <Stack.Screen name="PaperForm" getComponent={() => PaperFormScreen} />
        <Stack.Screen name="SignedForm" getComponent={() => SignedFormScreen} />
        <Stack.Screen name="Members" getComponent={() => MembersScreen} />
        <Stack.Screen name="Work" getComponent={() => WorkScreen} />
        <Stack.Screen name="WorkForm" getComponent={() => WorkFormScreen} />
        <Stack.Screen name="WorkItems" getComponent={() => WorkItemsScreen} />
        <Stack.Screen name="Quantities" getComponent={() => QuantitiesScreen} />
        <Stack.Screen name="Equipment" getComponent={() => EquipmentScreen} />
        <Stack.Screen name="EquipmentRules" getComponent={() => EquipmentRulesScreen} />
        <Stack.Screen name="Sync" getComponent={() => SyncScreen} />
        <Stack.Screen name="Unlock" getComponent={() => UnlockScreen} />
        <Stack.Screen name="TestStore" getComponent={() => TestStoreScreen} />
        <Stack.Screen name="ReadingForm" getComponent={() => ReadingFormScreen} />
        <Stack.Screen name="AirReadingForm" getComponent={() => AirReadingFormScreen} />
        <Stack.Screen name="PointForm" getComponent={() => PointFormScreen} />
        <Stack.Screen name="Room" getComponent={() => RoomScreen} {...withGestures} />
        <Stack.Screen name="PhotoViewer" getComponent={() => PhotoViewerScreen} {...withGestures} />
        <Stack.Screen name="VisitForm" getComponent={() => VisitFormScreen} />
        <Stack.Screen name="Visit" getComponent={() => VisitScreen} options={edgeSwipeOnly} />
      </Stack.Navigator>
      <TestStoreSheet />
    </NavigationContainer>
  );
}
