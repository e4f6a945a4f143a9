import { StyleSheet, View } from "react-native";
import { Plus } from "@/constants/icons";
import { colors, radius, shadows, sizes, space } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** The pill that floats over a list. Give it to `Page` as `floating`. */
export function AddButton({ label, ...rest }: Props) {
  const bottom = useBottomInset() + space.lg;
  return (
    <View style={[styles.backing, { bottom }]}>
      <Touchable style={styles.pill} {...rest}>
        <Icon icon={Plus} size={sizes.icon} color={colors.onPrimary} strokeWidth={2.5} />
        <AppText variant="strong" color="onPrimary">
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The pill is see-through while pressed or disabled, and the list must not show through its label.
  backing: {
    position: "absolute",
    right: space.gutter,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  pill: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.gutter,
    borderRadius: radius.pill,
    backgroundColor: colors.attention,
  },
});
