import { StatusBar } from "expo-status-bar";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmProvider } from "@/components/shared/ConfirmDialog";
import { Header } from "@/components/shared/Header";

export function App() {
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <ConfirmProvider>
          <StatusBar style="light" />
          <Header title="Jobs" />
        </ConfirmProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
