import type { LucideIconData } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { radius, tones, type Tone } from "@/constants/theme";
import { Icon } from "./Icon";
import { tints } from "./toneStyles";

interface Props {
  icon: LucideIconData;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = "neutral", size = 40 }: Props) {
  return (
    <View aria-hidden style={[styles.circle, tints[tone], { width: size, height: size }]}>
      <Icon icon={icon} size={size / 2} color={tones[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
