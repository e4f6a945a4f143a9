import type { LucideIconData } from "lucide-react-native";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { colors, radius, sizes, space } from "@/constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { stylesOf } from "./stylesOf";
import { Touchable } from "./Touchable";

const variants = {
  primary: { fill: "primary", edge: "primary", ink: "onPrimary" },
  secondary: { fill: "card", edge: "line", ink: "primary" },
  danger: { fill: "attentionTint", edge: "attentionTint", ink: "attention" },
  link: { fill: "clear", edge: "clear", ink: "progress" },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: LucideIconData;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** For a label that needs its row to make sense, such as "Remove". */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, variant = "primary", icon, busy, disabled, compact, style, ...rest }: Props) {
  const { ink } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, compact && styles.compact, looks[variant], style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} size={sizes.icon} color={colors[ink]} />
      )}
      <AppText variant={compact ? "label" : "strong"} color={ink} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const looks = stylesOf(variants, ({ fill, edge }) => ({ backgroundColor: colors[fill], borderColor: colors[edge] }));
const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: space.md },
  label: { flexShrink: 1, textAlign: "center" },
});
