// What the keypad is typing into.
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Row } from "@/components/shared/Row";
import { Touchable } from "@/components/shared/Touchable";
import { colors, radius, space, typography } from "@/constants/theme";
import type { VisitField } from "@/services/drying/visitState";

interface Props {
  field: VisitField;
  active: boolean;
  invalid: boolean;
  roomy: boolean;
  /** Beside another or a map, where a long number is set smaller to fit. */
  narrow: boolean;
  onPress: () => void;
  /** At the right. */
  mark?: ReactNode;
}

export function ValueBox({ field: { label, text, quantity }, active, invalid, roomy, narrow, onPress, mark }: Props) {
  return (
    <Touchable
      aria-label={`${label}: ${text || "empty"} ${quantity.unit}${active ? ", typing" : ""}`}
      onPress={onPress}
      style={[styles.box, roomy && styles.tall, active && (invalid ? styles.invalid : styles.active)]}
    >
      <View style={styles.words}>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {label}
        </AppText>
        <Row gap="xxs" style={styles.words}>
          <AppText
            variant="display"
            maxFontSizeMultiplier={1.3}
            style={[
              styles.value,
              roomy && !(narrow && text.length > 3) && styles.large,
              narrow && text.length > 4 && styles.long,
            ]}
          >
            {text}
          </AppText>
          <View style={[styles.caret, active && styles.caretShown]} />
          <AppText variant="label" color="textSecondary">
            {quantity.unit}
          </AppText>
        </Row>
      </View>
      <View style={narrow && styles.corner}>{mark}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.progress },
  invalid: { borderColor: colors.attention },
  corner: { position: "absolute", top: space.xs, right: space.xs },
  tall: { minHeight: 104 },
  words: { flexGrow: 1, flexShrink: 1, alignSelf: "stretch" },
  large: { fontSize: 52, lineHeight: 60 },
  value: { fontVariant: ["tabular-nums"] },
  long: { fontSize: typography.title.fontSize },
  caret: { width: 2, height: typography.display.lineHeight, marginRight: space.xs },
  caretShown: { backgroundColor: colors.progress },
});
