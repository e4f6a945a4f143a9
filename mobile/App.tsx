import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardProvider } from "@/platform/keyboard";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmProvider } from "@/components/shared/ConfirmDialog";
import { ErrorBoundary } from "@/components/shared/ErrorBoundary";
import { QueryProvider } from "@/components/shared/QueryProvider";
import { colors, sizes } from "@/constants/theme";
import { MemberApp } from "@/navigation/MemberApp";
import { SessionGate } from "@/navigation/SessionGate";
import { reportError } from "@/platform/crashReports";
import { reloadIfPickerLost } from "@/platform/imagePicker";

export function App() {
  useEffect(() => void reloadIfPickerLost().catch(reportError), []);
  return (
    <SafeAreaProvider style={styles.window}>
      <KeyboardProvider>
        <StatusBar style="light" />
        <View style={styles.column}>
          <ErrorBoundary wayBack="Start again">
            <QueryProvider>
              <ConfirmProvider>
                <SessionGate>
                  <MemberApp />
                </SessionGate>
              </ConfirmProvider>
            </QueryProvider>
          </ErrorBoundary>
        </View>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.primary },
  column: { flex: 1, width: "100%", maxWidth: sizes.column, alignSelf: "center" },
});
