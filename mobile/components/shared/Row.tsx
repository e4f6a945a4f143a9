import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "@/constants/theme";
import { stylesOf } from "./stylesOf";

interface Props extends ViewProps {
  gap?: keyof typeof space;
  wrap?: boolean;
}

/** Lays its children side by side, centred on one line. */
export function Row({ gap = "sm", wrap, style, ...rest }: Props) {
  return <View style={[styles.row, gaps[gap], wrap && styles.wrap, style]} {...rest} />;
}

const gaps = stylesOf(space, (gap) => ({ gap }));
const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
});
