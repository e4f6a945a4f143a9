import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, shadows, space } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";

export function FooterBar({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomInset() + space.md;
  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
});
