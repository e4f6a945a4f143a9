// The point or air being read.
import type { VisitStep } from "@restoration/core/drying/visitPlan";
import type { JobLog } from "@restoration/core/records/jobLog";
import { StyleSheet, View } from "react-native";
import { DryBadge, dryStateOf } from "@/components/readings/DryBadge";
import { AppText } from "@/components/shared/AppText";
import { FigureStrip } from "@/components/shared/FigureStrip";
import { Notice } from "@/components/shared/Notice";
import { Row } from "@/components/shared/Row";
import { space } from "@/constants/theme";
import { useNow } from "@/hooks/useNow";
import { fieldsOf, type VisitState } from "@/services/drying/visitState";
import { stepTitle } from "./describeStep";
import { stepFigures } from "./stepFigures";
import { ValueBox } from "./ValueBox";

interface Props {
  log: JobLog;
  state: VisitState;
  step: VisitStep;
  onFocus: (field: number) => void;
}

export function StepView({ log, state, step, onFocus }: Props) {
  const now = useNow();
  const where = [step.chamber?.name ?? "Air to compare with", step.kind === "point" && step.point.material];
  const problem = state.withdrawn ? "This was deleted or retired during the visit. Tap Next to go on." : state.problem;
  return (
    <View style={styles.step}>
      <View aria-live="polite">
        <AppText variant="label" color="textSecondary" numberOfLines={1}>
          {where.filter(Boolean).join(" · ")}
        </AppText>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {stepTitle(step)}
        </AppText>
      </View>
      <Row>
        {fieldsOf(state, step).map((field, index) => (
          <ValueBox
            key={field.label}
            field={field}
            active={index === state.field}
            invalid={state.problem !== null}
            onPress={() => onFocus(index)}
            mark={
              step.kind === "point" && field.value !== null && <DryBadge state={dryStateOf(field.value, step.point)} />
            }
          />
        ))}
      </Row>
      <Notice tone="attention" message={problem} />
      <FigureStrip figures={stepFigures(log, state, step, now)} />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: space.sm },
});
