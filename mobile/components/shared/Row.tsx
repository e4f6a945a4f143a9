import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "@/constants/theme";

interface Props extends ViewProps {
  gap?: keyof typeof space;
  wrap?: boolean;
}

/** Lays its children side by side, centred on one line. */
export function Row({ gap = "sm", wrap, style, ...rest }: Props) {
  return <View style={[styles.row, { gap: space[gap] }, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
});
