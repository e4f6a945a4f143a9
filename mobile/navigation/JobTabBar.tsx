import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIconData } from "lucide-react-native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";
import { Touchable } from "@/components/shared/Touchable";
import { Camera, ClipboardList, Clock, Droplets, Fan, FileText } from "@/constants/icons";
import { colors, radius, shadows, sizes, space } from "@/constants/theme";
import type { JobTabRoutes } from "./routes";

const icons: Record<keyof JobTabRoutes, LucideIconData> = {
  Overview: ClipboardList,
  Photos: Camera,
  Readings: Droplets,
  Chambers: Fan,
  Activity: Clock,
  Report: FileText,
};

export function JobTabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.xs) }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab key={key} name={name} active={index === state.index} navigation={navigation} />
      ))}
    </View>
  );
}

type TabProps = { name: string; active: boolean } & Pick<BottomTabBarProps, "navigation">;

/** Each tab is as wide as its word needs: six equal ones would cut "Chambers" short on a small phone. */
const Tab = memo(function Tab({ name, active, navigation }: TabProps) {
  const icon = icons[name as keyof JobTabRoutes];
  const ink = active ? "progress" : "textSecondary";
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={name === "Chambers" ? "Chambers & Equipment" : name}
      onPress={() => navigation.navigate(name)}
      style={[styles.tab, active && styles.active]}
    >
      <Icon icon={icon} size={sizes.icon + space.xxs} color={colors[ink]} strokeWidth={active ? 2.25 : 1.75} />
      <AppText variant="caption" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.label}>
        {name}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: space.xxs,
    paddingTop: space.xs,
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: space.xxs,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  active: { backgroundColor: colors.progressTint },
  label: { fontWeight: "500", letterSpacing: -0.2 },
});
