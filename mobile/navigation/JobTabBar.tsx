import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import Camera from "lucide-react-native/icons/camera";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Clock from "lucide-react-native/icons/clock";
import Droplets from "lucide-react-native/icons/droplets";
import Fan from "lucide-react-native/icons/fan";
import FileText from "lucide-react-native/icons/file-text";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";
import { Touchable } from "@/components/shared/Touchable";
import { colors, radius, shadows, sizes, space } from "@/constants/theme";
import type { JobTabRoutes } from "./routes";

const icons: Record<keyof JobTabRoutes, LucideIcon> = {
  Overview: ClipboardList,
  Photos: Camera,
  Readings: Droplets,
  Chambers: Fan,
  Activity: Clock,
  Report: FileText,
};

/** Each tab is as wide as its word needs: six equal ones would cut "Chambers" short on a small phone. */
export function JobTabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.xs) }]}>
      {state.routes.map(({ key, name }, index) => {
        const icon = icons[name as keyof JobTabRoutes];
        const active = index === state.index;
        const ink = active ? "progress" : "textSecondary";
        return (
          <Touchable
            key={key}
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
      })}
    </View>
  );
}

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
