// The visit's own keypad: large keys that never move, with Next under the thumb.
import { memo, useLayoutEffect, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import { useIsFocused } from "@react-navigation/native";
import { AppText } from "@/components/shared/AppText";
import { FooterBar } from "@/components/shared/FooterBar";
import { Icon } from "@/components/shared/Icon";
import { Touchable } from "@/components/shared/Touchable";
import { Delete } from "@/constants/icons";
import { colors, radius, sizes, space } from "@/constants/theme";
import { haptics } from "@/platform/haptics";
import { listenToKeys } from "@/platform/hardwareKeys";
import type { VisitRun } from "@/services/drying/visitRun";

const typingRows = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  ["-", "0", "."],
];
const spokenNames: Record<string, string> = { "-": "Minus", ".": "Decimal point" };

function pressHardwareKey(visit: VisitRun, key: string) {
  if (key === "Enter") visit.next();
  else if (key === "ArrowRight") visit.skip();
  else if (key === "ArrowLeft") visit.back();
  else if (key === "Backspace") visit.type("erase");
  else if (/^[\d.,-]$/.test(key)) visit.type(key === "," ? "." : key);
  else return false;
  return true;
}

interface Props {
  visit: VisitRun;
  /** Only a temperature can be below zero. */
  signed: boolean;
  canSkip: boolean;
  disabled: boolean;
}

export const Keypad = memo(function Keypad({ visit, signed, canSkip, disabled }: Props) {
  const listening = useIsFocused() && !disabled;
  // Before the paint, so that a key pressed the moment the keypad shows is heard.
  useLayoutEffect(
    () => (listening ? listenToKeys((key) => pressHardwareKey(visit, key)) : undefined),
    [visit, listening],
  );
  const height = Math.max(4 * sizes.target + 3 * space.sm, Math.min(296, useWindowDimensions().height * 0.35));

  return (
    <FooterBar>
      <View role="group" aria-label="Keypad" style={[styles.pad, { height }]}>
        <View style={styles.digits}>
          {typingRows.map((row) => (
            <View key={row[0]} style={styles.row}>
              {row.map((key) => (
                <Key
                  key={key}
                  label={spokenNames[key] ?? key}
                  disabled={disabled || (key === "-" && !signed)}
                  onPress={() => visit.type(key)}
                >
                  <AppText variant="display" maxFontSizeMultiplier={1.2} style={styles.digit}>
                    {key === "-" ? "−" : key}
                  </AppText>
                </Key>
              ))}
            </View>
          ))}
        </View>
        <View style={styles.commands}>
          <View style={styles.commands}>
            <Key label="Erase" disabled={disabled} onPress={() => visit.type("erase")}>
              <Icon icon={Delete} size={24} color={colors.text} />
            </Key>
            <Key label="Skip" disabled={disabled || !canSkip} onPress={visit.skip} style={styles.skip}>
              <AppText variant="strong" maxFontSizeMultiplier={1.2}>
                Skip
              </AppText>
            </Key>
          </View>
          <Key label="Next" disabled={disabled} onPress={visit.next} style={styles.next}>
            <AppText variant="heading" color="onPrimary" maxFontSizeMultiplier={1.2}>
              Next
            </AppText>
          </Key>
        </View>
      </View>
    </FooterBar>
  );
});

interface KeyProps {
  label: string;
  disabled: boolean;
  onPress: () => void;
  style?: ViewStyle;
  children: ReactNode;
}

function Key({ label, onPress, style, ...rest }: KeyProps) {
  const press = () => {
    haptics.tick();
    onPress();
  };
  return <Touchable aria-label={label} onPress={press} style={[styles.key, style]} {...rest} />;
}

const styles = StyleSheet.create({
  pad: { flexDirection: "row", gap: space.sm },
  row: { flex: 1, flexDirection: "row", gap: space.sm },
  digits: { flex: 2.7, gap: space.sm },
  commands: { flex: 1, gap: space.sm },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    backgroundColor: colors.neutralTint,
  },
  digit: { fontWeight: "500" },
  skip: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  next: { backgroundColor: colors.primary },
});
