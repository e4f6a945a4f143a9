// The point or air being read.
import type { VisitStep } from "@restoration/core/drying/visitPlan";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useEffect, useMemo } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { DryBadge, dryStateOf } from "@/components/readings/DryBadge";
import { AppText } from "@/components/shared/AppText";
import { FigureStrip } from "@/components/shared/FigureStrip";
import { Notice } from "@/components/shared/Notice";
import { Row } from "@/components/shared/Row";
import { colors, space } from "@/constants/theme";
import { haptics } from "@/platform/haptics";
import { fieldsOf, followingStep, type VisitState } from "@/services/drying/visitState";
import { inChamber } from "@/services/editContext";
import { stepPosition, stepTitle } from "./describeStep";
import { stepFigures } from "./stepFigures";
import { StepMap } from "./StepMap";
import { ValueBox } from "./ValueBox";

/** On a shorter screen the step is set small, so that it fits above the keypad. */
const roomyHeight = 740;

interface Props {
  log: JobLog;
  state: VisitState;
  step: VisitStep;
  onFocus: (field: number) => void;
  onYes: () => void;
}

export function StepView({ log, state, step, onFocus, onYes }: Props) {
  const { question } = state;
  const { width, height } = useWindowDimensions();
  const roomy = height >= roomyHeight;
  const { place, spot } = useMemo(() => stepPosition(log, step), [log, step]);
  const following = followingStep(state);
  const walkTo = following?.chamber === step.chamber ? null : (following?.chamber?.id ?? null);
  useEffect(() => {
    if (state.problem ?? question) haptics.failed();
  }, [state.problem, question]);
  const problem =
    state.leftPlan === "deleted" ? "This was deleted during the visit. Tap Next to go on." : state.problem;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.page}
      contentContainerStyle={[styles.step, roomy && styles.roomy]}
    >
      <Row gap="xs">
        <View style={[styles.entry, roomy && styles.roomyEntry]}>
          <View aria-live="polite">
            <AppText variant="label" color="textSecondary" numberOfLines={1}>
              {[place, state.leftPlan === "removed" && "Removed"].filter(Boolean).join(" · ")}
            </AppText>
            <AppText
              role="heading"
              variant={roomy && stepTitle(step).length <= (spot ? 12 : 20) ? "display" : "title"}
              numberOfLines={2}
            >
              {stepTitle(step)}
            </AppText>
          </View>
          <Row>
            {fieldsOf(state, step).map((field, index) => (
              <ValueBox
                key={field.label}
                {...{ field, roomy }}
                narrow={step.kind === "air" || spot !== undefined}
                active={index === state.field}
                invalid={state.problem !== null}
                onPress={() => onFocus(index)}
                mark={
                  step.kind === "point" &&
                  field.value !== null && <DryBadge state={dryStateOf(field.value, step.point)} />
                }
              />
            ))}
          </Row>
        </View>
        {spot && <StepMap {...spot} width={Math.min(width * 0.36, 190)} height={roomy ? 180 : 120} />}
      </Row>
      <Notice
        tone="attention"
        message={question?.message ?? problem}
        action={question ? { label: question.yes, onPress: onYes } : undefined}
      />
      <FigureStrip figures={stepFigures(log, state, step)} />
      {roomy && (
        <AppText variant="detail" color="textSecondary" numberOfLines={1} style={styles.following}>
          {following ? `Then: ${inChamber(log, stepTitle(following), walkTo)}` : "This is the last step"}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  step: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  roomy: { gap: space.md, paddingTop: space.gutter, paddingBottom: space.md },
  entry: { flex: 1, gap: space.sm },
  roomyEntry: { gap: space.md },
  following: { marginTop: "auto" },
});
