import { mostUnitsAtOnce } from "@restoration/core/drying/equipmentForms";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { IconButton } from "@/components/shared/IconButton";
import { Row } from "@/components/shared/Row";
import { Minus, Plus } from "@/constants/icons";
import { colors, radius, space } from "@/constants/theme";

interface Props {
  count: number;
  least: number;
  onChange: (count: number) => void;
}

export function UnitCounter({ count, least, onChange }: Props) {
  return (
    <Row>
      <AppText variant="label" style={styles.label}>
        How many
      </AppText>
      <Row style={styles.counter}>
        <IconButton icon={Minus} label="One fewer" disabled={count <= least} onPress={() => onChange(count - 1)} />
        <AppText aria-live="polite" variant="figure" style={styles.count}>
          {count}
        </AppText>
        <IconButton
          icon={Plus}
          label="One more"
          disabled={count >= mostUnitsAtOnce}
          onPress={() => onChange(count + 1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  counter: { borderRadius: radius.field, backgroundColor: colors.neutralTint },
  count: { minWidth: space.xl, textAlign: "center" },
});
