import { formatShortDateTime, type JobCalendar } from "@restoration/core/drying/calendar";
import { tempSymbols } from "@restoration/core/drying/units";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Header } from "@/components/shared/Header";
import { IconButton } from "@/components/shared/IconButton";
import { ProgressBar } from "@/components/shared/ProgressBar";
import { Touchable } from "@/components/shared/Touchable";
import { ListChecks } from "@/constants/icons";
import { colors, radius, space } from "@/constants/theme";
import { currentStep, enteredValues, positionOf, type VisitState } from "@/services/drying/visitState";

interface Props {
  state: VisitState;
  job: JobCalendar;
  canEdit: boolean;
  onBack: () => void;
  onSwitchUnit: () => void;
  onListSteps: () => void;
}

export function VisitHeader({ state, job, canEdit, onBack, onSwitchUnit, onListSteps }: Props) {
  const { steps } = state;
  const step = currentStep(state);
  const unit = tempSymbols[state.tempUnit];
  const actions = (
    <>
      {step?.kind === "air" && (
        <Touchable aria-label={`${unit}: switch unit`} disabled={!canEdit} onPress={onSwitchUnit} style={styles.unit}>
          <AppText variant="strong" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {unit}
          </AppText>
        </Touchable>
      )}
      <IconButton onDark icon={ListChecks} label="All steps" disabled={!canEdit} onPress={onListSteps} />
    </>
  );
  return (
    <Header
      title={step ? `${positionOf(state) + 1} of ${steps.length}` : "End of visit"}
      subtitle={state.past && formatShortDateTime(state.past, job)}
      {...{ onBack, actions }}
    >
      <View style={styles.progress}>
        <ProgressBar
          onDark
          label="Steps read"
          fraction={steps.filter((each) => enteredValues(state, each)).length / steps.length}
        />
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  unit: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimaryFill,
  },
  progress: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
