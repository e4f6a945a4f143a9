import { moistureQuantity, readTypedNumber } from "@restoration/core/input/typedNumber";
import type { MoistureScale } from "@restoration/core/records/measures";
import { useFormContext, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { NumberField } from "@/components/shared/NumberField";
import { Row } from "@/components/shared/Row";
import { space } from "@/constants/theme";
import { DryBadge, dryStateOf } from "./DryBadge";

/** The value, marked wet or dry as it is typed. */
export function MoistureField({ hint }: { hint?: string }) {
  const { control } = useFormContext<{ value: string; dryGoal: string; scale: MoistureScale }>();
  const [typedValue, typedGoal, scale] = useWatch({ control, name: ["value", "dryGoal", "scale"] });
  const quantity = moistureQuantity(scale);
  const { value = null } = readTypedNumber(typedValue, quantity);
  const { value: dryGoal = null } = readTypedNumber(typedGoal, quantity);
  const trailing = (
    <Row aria-live="polite" style={styles.trailing}>
      {value !== null && dryGoal !== null && <DryBadge state={dryStateOf(value, { dryGoal })} />}
      <AppText variant="label" color="textSecondary">
        {quantity.unit}
      </AppText>
    </Row>
  );
  return <NumberField {...{ control, quantity, trailing, hint }} name="value" label="Moisture value" />;
}

const styles = StyleSheet.create({
  trailing: { paddingRight: space.md },
});
