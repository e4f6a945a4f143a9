import type { LucideIconData } from "lucide-react-native";
import { StyleSheet } from "react-native";
import { colors, radius, sizes } from "@/constants/theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: LucideIconData;
  label: string;
  onPress: () => void;
  /** The header's round translucent button. */
  onDark?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onDark, ...rest }: Props) {
  return (
    <Touchable aria-label={label} style={[styles.button, onDark && styles.onDark]} {...rest}>
      <Icon icon={icon} size={sizes.icon} color={onDark ? colors.onPrimary : colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  onDark: { backgroundColor: colors.onPrimaryFill },
});
