import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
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
import type { StackRoutes } from "./routes";

const Stack = createNativeStackNavigator<StackRoutes>();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
// From iOS 26 a swipe anywhere goes back. Where fingers slide on purpose, only one from the edge should.
const edgeSwipeOnly = { fullScreenGestureEnabled: false };

export function AppNavigator() {
  return (
    <NavigationContainer theme={theme} linking={screenHistory} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Jobs" component={JobsScreen} />
        <Stack.Screen name="Today" component={TodayScreen} />
        <Stack.Screen name="JobForm" component={JobFormScreen} />
        <Stack.Screen name="JobDetail" component={JobDetailScreen} />
        <Stack.Screen name="Check" component={CheckScreen} />
        <Stack.Screen name="FinishJob" component={FinishJobScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="FormWording" component={FormWordingScreen} />
        <Stack.Screen name="Forms" component={FormsScreen} />
        <Stack.Screen name="SignForm" component={SignFormScreen} options={edgeSwipeOnly} />
        <Stack.Screen name="PaperForm" component={PaperFormScreen} />
        <Stack.Screen name="SignedForm" component={SignedFormScreen} />
        <Stack.Screen name="Members" component={MembersScreen} />
        <Stack.Screen name="Work" component={WorkScreen} />
        <Stack.Screen name="WorkForm" component={WorkFormScreen} />
        <Stack.Screen name="WorkItems" component={WorkItemsScreen} />
        <Stack.Screen name="Quantities" component={QuantitiesScreen} />
        <Stack.Screen name="Equipment" component={EquipmentScreen} />
        <Stack.Screen name="EquipmentRules" component={EquipmentRulesScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="Unlock" component={UnlockScreen} />
        <Stack.Screen name="TestStore" component={TestStoreScreen} />
        <Stack.Screen name="ReadingForm" component={ReadingFormScreen} />
        <Stack.Screen name="AirReadingForm" component={AirReadingFormScreen} />
        <Stack.Screen name="PointForm" component={PointFormScreen} />
        <Stack.Screen name="Room" component={RoomScreen} options={edgeSwipeOnly} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={edgeSwipeOnly} />
        <Stack.Screen name="VisitForm" component={VisitFormScreen} />
        <Stack.Screen name="Visit" component={VisitScreen} options={edgeSwipeOnly} />
      </Stack.Navigator>
      <TestStoreSheet />
    </NavigationContainer>
  );
}
