import type { LucideIconData } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { radius, space, tones, typography, type Tone } from "@/constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { inks, tints } from "./toneStyles";

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIconData;
}

export function Badge({ label, tone = "neutral", icon }: Props) {
  return (
    <View style={[styles.badge, tints[tone]]}>
      {icon && <Icon icon={icon} size={typography.caption.fontSize} color={tones[tone].ink} strokeWidth={2.5} />}
      <AppText variant="caption" style={[styles.label, inks[tone]]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
