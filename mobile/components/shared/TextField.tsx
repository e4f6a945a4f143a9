import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { colors, sizes, space, typography } from "@/constants/theme";
import { FieldFrame, type BoundFieldProps } from "./FieldFrame";

export interface TextFieldProps<Typed extends FieldValues, Valid>
  extends
    BoundFieldProps<Typed, Valid>,
    Omit<TextInputProps, "style" | "value" | "onChangeText" | "onFocus" | "onBlur"> {
  variant?: "filled" | "underlined";
  /** Inside the field, at the right. */
  trailing?: ReactNode;
}

export function TextField<Typed extends FieldValues, Valid>(props: TextFieldProps<Typed, Valid>) {
  const { control, name, label, hint, optional, style, variant = "filled", trailing, ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [focused, setFocused] = useState(false);

  return (
    <FieldFrame {...{ label, hint, optional, style, focused }} box={variant} error={error?.message}>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={error !== undefined}
        accessibilityHint={error?.message ?? hint}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        // The browser's input does not know `submitBehavior`, and would drop the keys that follow Enter.
        blurOnSubmit={input.submitBehavior === "submit" ? false : undefined}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        style={[bareInput, variant === "filled" && styles.filled, input.multiline && styles.multiline]}
        {...input}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The box around an input shows its focus, in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  filled: { paddingHorizontal: space.md },
  multiline: { minHeight: 112, maxHeight: 220, paddingVertical: space.md, textAlignVertical: "top" },
});

export const bareInput = styles.input;
