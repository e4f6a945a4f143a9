import Plus from "lucide-react-native/icons/plus";
import { StyleSheet } from "react-native";
import { colors, radius, shadows, sizes, space } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";
import { AppText } from "./AppText";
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
    <Touchable style={[styles.pill, { bottom }]} {...rest}>
      <Plus size={sizes.icon} color={colors.onPrimary} strokeWidth={2.5} />
      <AppText variant="strong" color="onPrimary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: "absolute",
    right: space.gutter,
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.gutter,
    borderRadius: radius.pill,
    backgroundColor: colors.attention,
    boxShadow: shadows.floating,
  },
});
