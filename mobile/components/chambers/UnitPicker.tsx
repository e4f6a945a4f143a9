// The company's free units, to tick. Those in use, and the rest of a long list, are one tap further.
import type { CompanyUnit } from "@restoration/core/drying/companyUnits";
import { groupBy } from "@restoration/core/drying/groupBy";
import { billingSize } from "@restoration/core/drying/unitSize";
import { equipmentName } from "@restoration/core/records/equipment";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Icon } from "@/components/shared/Icon";
import { Row } from "@/components/shared/Row";
import { Touchable } from "@/components/shared/Touchable";
import { Check } from "@/constants/icons";
import { colors, radius, space, typography } from "@/constants/theme";
import { useCompany } from "@/hooks/useCompany";

const mostOfOneSize = 24;

interface Props {
  units: readonly CompanyUnit[];
  picked: readonly string[];
  onToggle: (key: string) => void;
}

export function UnitPicker({ units, picked, onToggle }: Props) {
  const { lengthUnit } = useCompany();
  const [showsAll, setShowsAll] = useState(false);
  const groups = [...groupBy(units, (unit) => billingSize(unit, lengthUnit).label)].map(([title, same]) => {
    const free = same.filter(({ running }) => running.length === 0).slice(0, mostOfOneSize);
    return { title, shown: same.filter((unit) => showsAll || free.includes(unit) || picked.includes(unit.key)) };
  });
  const hidden = units.length - groups.flatMap(({ shown }) => shown).length;

  return (
    <>
      <AppText role="heading" variant="heading">
        {showsAll ? "Your units" : hidden < units.length ? "Free units" : "No free units"}
      </AppText>
      {groups.map(
        ({ title, shown }) =>
          shown.length > 0 && (
            <View key={title} role="group" aria-label={title} style={styles.group}>
              <AppText variant="label" color="textSecondary">
                {title}
              </AppText>
              <Row wrap>
                {shown.map((unit) => (
                  <UnitChip key={unit.key} {...{ unit, onToggle }} isPicked={picked.includes(unit.key)} />
                ))}
              </Row>
            </View>
          ),
      )}
      {hidden > 0 && <Button compact variant="link" label={`Show ${hidden} more`} onPress={() => setShowsAll(true)} />}
    </>
  );
}

function UnitChip({ unit, isPicked, onToggle }: { unit: CompanyUnit; isPicked: boolean } & Pick<Props, "onToggle">) {
  const state = unit.running.length > 0 ? ", in use" : "";
  return (
    <Touchable
      role="checkbox"
      aria-checked={isPicked}
      aria-label={equipmentName(unit) + state}
      onPress={() => onToggle(unit.key)}
      style={[styles.chip, isPicked && styles.picked]}
    >
      {isPicked && (
        <Icon
          icon={Check}
          size={typography.caption.fontSize}
          strokeWidth={3}
          color={colors.onPrimary}
          style={styles.tick}
        />
      )}
      <AppText variant="label" color={isPicked ? "onPrimary" : "text"}>
        {unit.label + state}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  chip: {
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.neutralTint,
  },
  picked: { backgroundColor: colors.primary },
  // Out of the flow, so that no chip shifts under the thumb.
  tick: { position: "absolute", top: space.xxs, right: space.xxs },
});
