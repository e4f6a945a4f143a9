import { Text, type TextProps } from "react-native";
import { colors, typography } from "@/constants/theme";

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: keyof typeof colors;
}

export function AppText({ variant = "body", color = "text", style, ...rest }: Props) {
  return <Text maxFontSizeMultiplier={2} style={[typography[variant], { color: colors[color] }, style]} {...rest} />;
}
