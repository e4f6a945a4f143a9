import { StyleSheet, View } from "react-native";
import { colors, radius, space, tones, type Tone } from "@/constants/theme";
import { AppText } from "./AppText";

export interface Figure {
  caption: string;
  value: string;
  tone?: Tone;
}

/** An inset strip of values, each under its caption. It wraps on a narrow screen. */
export function FigureStrip({ figures }: { figures: Figure[] }) {
  return (
    <View style={styles.strip}>
      {figures.map(({ caption, value, tone }) => (
        <View key={caption} accessible style={styles.cell}>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
          <AppText variant="figure" style={tone && { color: tones[tone].ink }}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.lg,
    rowGap: space.md,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  cell: { flexGrow: 1, maxWidth: "100%", gap: space.xxs },
});
