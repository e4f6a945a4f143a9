import { StyleSheet, View } from "react-native";
import { Check } from "@/constants/icons";
import { colors, radius, sizes, space } from "@/constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** Explains the option. Only the list shows it. */
  detail?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Segments for two to four short options, chips for many, a list for options that need explaining. */
  variant?: "segments" | "chips" | "list";
  disabled?: boolean;
}

export function Choice<Value>({ label, options, value, onChange, variant = "segments", disabled }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={groups[variant]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const filled = chosen && variant !== "list";
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.option, styles[variant], chosen && (filled ? styles.filled : styles.outlined)]}
          >
            <View style={variant === "list" ? styles.listWords : styles.words}>
              <AppText variant="label" color={filled ? "onPrimary" : "text"}>
                {option.label}
              </AppText>
              {variant === "list" && option.detail ? (
                <AppText variant="detail" color="textSecondary">
                  {option.detail}
                </AppText>
              ) : null}
            </View>
            {variant === "list" && (
              <Icon icon={Check} size={sizes.icon} color={chosen ? colors.progress : colors.clear} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const groups = StyleSheet.create({
  segments: { flexDirection: "row", flexWrap: "wrap", borderRadius: radius.field, backgroundColor: colors.neutralTint },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  list: { gap: space.sm },
});

const styles = StyleSheet.create({
  option: { flexDirection: "row", alignItems: "center", justifyContent: "center", borderRadius: radius.field },
  segments: { flexGrow: 1, paddingHorizontal: space.xs, paddingVertical: space.sm },
  chips: {
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sheet + space.xxs,
    backgroundColor: colors.neutralTint,
  },
  list: { gap: space.sm, padding: space.md, borderWidth: 1, borderColor: colors.line },
  filled: { backgroundColor: colors.primary },
  outlined: { borderColor: colors.progress, backgroundColor: colors.progressTint },
  words: { flexShrink: 1 },
  listWords: { flex: 1 },
});
