import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ArrowLeft } from "@/constants/icons";
import { colors, sizes, space } from "@/constants/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Round buttons at the right: `<IconButton onDark />`. */
  actions?: ReactNode;
  /** Search, tabs or progress, under the title. */
  children?: ReactNode;
}

export function Header({ title, subtitle, onBack, actions, children }: HeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.row}>
        {onBack && <IconButton onDark icon={ArrowLeft} label="Back" onPress={onBack} />}
        <View style={styles.titles}>
          <AppText role="heading" variant="title" color="onPrimary" numberOfLines={1}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" color="onPrimaryMuted" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.primary },
  row: {
    minHeight: sizes.target + 2 * space.md,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  titles: { flex: 1 },
  actions: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
