import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, space } from "@/constants/theme";

export function Loading({ label = "Loading" }: { label?: string }) {
  return <ActivityIndicator aria-label={label} color={colors.progress} size="large" style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xxl },
});
