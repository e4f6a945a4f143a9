// The step just left, with what was saved for it. Tapping it goes back to fix a slip.
import { StyleSheet, View } from "react-native";
import { DryBadge, dryStateOf } from "@/components/readings/DryBadge";
import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";
import { Touchable } from "@/components/shared/Touchable";
import { ChevronLeft } from "@/constants/icons";
import { colors, sizes, space } from "@/constants/theme";
import { enteredValues, hasDraft, previousStep, type VisitState } from "@/services/drying/visitState";
import { describeOutcome, describeValues, stepTitle } from "./describeStep";

export function PreviousStep({ state, onPress }: { state: VisitState; onPress: () => void }) {
  const step = previousStep(state);
  if (!step) return null;
  const values = enteredValues(state, step);
  const unsaved = state.unsaved.some((entry) => entry.step.key === step.key);
  const storing = !unsaved ? "Saved" : state.failure ? "Not saved:" : "Saving";
  const passed = hasDraft(state, step) ? describeOutcome(state, step) : "Skipped";
  const outcome = values ? `${storing} ${describeValues(step, values, state.tempUnit)}` : passed;
  return (
    <Touchable aria-label={`Previous: ${stepTitle(step)}. ${outcome}`} onPress={onPress} style={styles.strip}>
      <Icon icon={ChevronLeft} size={sizes.icon} color={colors.textSecondary} />
      <View style={styles.words}>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {stepTitle(step)}
        </AppText>
        <AppText variant="label" numberOfLines={1}>
          {outcome}
        </AppText>
      </View>
      {step.kind === "point" && values?.[0] !== undefined && <DryBadge state={dryStateOf(values[0], step.point)} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.gutter,
    paddingVertical: space.xs,
    backgroundColor: colors.neutralTint,
  },
  words: { flex: 1 },
});
