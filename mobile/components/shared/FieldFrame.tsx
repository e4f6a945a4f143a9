import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, radius, space } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { AppText } from "./AppText";
import { RevealFieldContext } from "./FieldScrolling";

/** What every field takes: its place in a react-hook-form form, and its words. */
export interface BoundFieldProps<Typed extends FieldValues, Valid> {
  control: Control<Typed, unknown, Valid>;
  name: FieldPath<Typed>;
  label: string;
  hint?: string;
  optional?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface Props extends Omit<BoundFieldProps<FieldValues, unknown>, "control" | "name"> {
  error?: string;
  /** The box around the input. A choice draws its own. */
  box?: "filled" | "underlined";
  focused?: boolean;
  /** For a field with no input to focus: the form "focuses" its first error, which scrolls it into view. */
  ref?: Ref<{ focus(): void }>;
  children: ReactNode;
}

export function FieldFrame({ label, hint, optional, error, box, focused, style, ref, children }: Props) {
  const frame = useRef<View>(null);
  const reveal = use(RevealFieldContext);
  useImperativeHandle(ref, () => ({ focus: () => frame.current && reveal?.(frame.current) }), [reveal]);
  useAnnouncement(error && `${label}: ${error}`);
  const note = error ?? hint;
  return (
    <View ref={frame} style={[styles.field, style]}>
      <AppText variant="label">
        {label}
        {optional && (
          <AppText variant="detail" color="textSecondary" style={styles.optional}>
            {" (optional)"}
          </AppText>
        )}
      </AppText>
      <View style={box && [styles.box, styles[box], focused && styles.focused, error !== undefined && styles.invalid]}>
        {children}
      </View>
      {note ? (
        <AppText
          role={error ? "alert" : undefined}
          aria-live="polite"
          variant="detail"
          color={error ? "attention" : "textSecondary"}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs + space.xxs },
  optional: { fontWeight: "400" },
  box: { flexDirection: "row", alignItems: "center" },
  filled: { borderWidth: 1, borderColor: colors.line, borderRadius: radius.field, backgroundColor: colors.page },
  underlined: { borderBottomWidth: 1.5, borderColor: colors.fieldLine },
  focused: { borderColor: colors.progress },
  invalid: { borderColor: colors.attention },
});
