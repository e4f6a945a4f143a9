import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { radius, tones, type Tone } from "@/constants/theme";
import { Icon } from "./Icon";

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = "neutral", size = 40 }: Props) {
  const { ink, tint } = tones[tone];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <Icon icon={icon} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
