import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import { ignoringClosedScreens } from "@/navigation/ignoringClosedScreens";

const Stack = createNativeStackNavigator();

test.each([
  ["goes back", (form) => form.goBack()],
  ["is replaced", (form) => form.replace("Jobs")],
])("a form that %s after its user has left closes no other screen", async (_name, onSaved) => {
  const app = createNavigationContainerRef();
  const screens = {};
  await render(
    <NavigationContainer ref={app}>
      <Stack.Navigator UNSTABLE_router={ignoringClosedScreens}>
        {["Jobs", "Job", "Form"].map((name) => (
          <Stack.Screen key={name} name={name}>
            {({ navigation }) => void (screens[name] = navigation)}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(() => screens.Jobs.navigate("Job"));
  await act(() => screens.Job.navigate("Form"));
  await act(() => screens.Form.goBack());
  await act(() => onSaved(screens.Form));
  expect(app.getRootState().routes.map(({ name }) => name)).toEqual(["Jobs", "Job"]);
});
