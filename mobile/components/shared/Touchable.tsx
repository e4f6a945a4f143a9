import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { colors, sizes } from "@/constants/theme";

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: a button unless given another role, large enough for a thumb, dimmed while pressed. */
export function Touchable({ style, onPress, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target, outlineColor: colors.progress },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
