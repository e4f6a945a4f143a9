import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Row } from "@/components/shared/Row";
import { space } from "@/constants/theme";

interface Props {
  name: string;
  figure: string;
  /** Each line's parts. Empty parts and lines are left out. */
  lines: (string | false)[][];
}

export function QuantityLine({ name, figure, lines }: Props) {
  const texts = lines.map((parts) => parts.filter(Boolean).join(" · ")).filter(Boolean);
  return (
    <View style={styles.line}>
      <Row style={styles.top}>
        <AppText variant="strong" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="figure">{figure}</AppText>
      </Row>
      {texts.length > 0 && (
        <AppText variant="detail" color="textSecondary">
          {texts.join("\n")}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { gap: space.xxs }, top: { alignItems: "flex-start" }, name: { flex: 1 } });
