import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";
import { radius, space, tones, typography, type Tone } from "@/constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = "neutral", icon }: Props) {
  const { ink, tint } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon icon={icon} size={typography.caption.fontSize} color={ink} strokeWidth={2.5} />}
      <AppText variant="caption" style={[styles.label, { color: ink }]}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: "100%", paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.badge },
  label: { flexShrink: 1 },
});
