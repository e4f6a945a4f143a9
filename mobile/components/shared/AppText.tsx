import { StyleSheet, Text, type TextProps } from "react-native";
import { colors, typography } from "@/constants/theme";
import { stylesOf } from "./stylesOf";

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: keyof typeof colors;
}

export function AppText({ variant = "body", color = "text", style, ...rest }: Props) {
  return <Text maxFontSizeMultiplier={2} style={[variants[variant], inks[color], style]} {...rest} />;
}

const variants = StyleSheet.create(typography);
const inks = stylesOf(colors, (color) => ({ color }));
