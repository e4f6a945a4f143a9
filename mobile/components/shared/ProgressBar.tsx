import { StyleSheet, View } from "react-native";
import { colors, radius } from "@/constants/theme";

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onDark?: boolean;
}

export function ProgressBar({ label, fraction, onDark }: Props) {
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction || 0)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, onDark && styles.trackOnDark]}
    >
      <View style={[styles.fill, onDark && styles.fillOnDark, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: "hidden", borderRadius: radius.pill, backgroundColor: colors.neutralTint },
  trackOnDark: { backgroundColor: colors.onPrimaryFill },
  fill: { height: "100%", borderRadius: radius.pill, backgroundColor: colors.progress },
  fillOnDark: { backgroundColor: colors.onPrimaryAccent },
});
