import type { Quantity } from "@restoration/core/input/typedNumber";
import type { FieldValues } from "react-hook-form";
import { Platform, StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import { AppText } from "./AppText";
import { TextField, type TextFieldProps } from "./TextField";

interface Props<Typed extends FieldValues, Valid> extends TextFieldProps<Typed, Valid> {
  quantity: Pick<Quantity, "unit" | "range">;
}

// iOS's decimal pad has no minus sign.
const signedKeypad = Platform.OS === "android" ? "numeric" : "numbers-and-punctuation";

/** Holds the text as typed; the form's schema reads it. `trailing` replaces the unit, for a unit switch. */
export function NumberField<Typed extends FieldValues, Valid>({ quantity, ...field }: Props<Typed, Valid>) {
  return (
    <TextField
      keyboardType={quantity.range.min < 0 ? signedKeypad : "decimal-pad"}
      autoCorrect={false}
      autoComplete="off"
      selectTextOnFocus
      trailing={
        <AppText variant="label" color="textSecondary" style={styles.unit}>
          {quantity.unit}
        </AppText>
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: space.md },
});
