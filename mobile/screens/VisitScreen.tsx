// The daily visit: each chamber's air, then its points, on one keypad.
import { usePreventRemove } from "@react-navigation/native";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { LockBanner } from "@/components/billing/LockBanner";
import { JobScreen } from "@/components/readings/JobScreen";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { Header } from "@/components/shared/Header";
import { Loading } from "@/components/shared/Loading";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { DoneButton } from "@/components/visit/DoneButton";
import { Keypad } from "@/components/visit/Keypad";
import { PreviousStep } from "@/components/visit/PreviousStep";
import { StepsSheet } from "@/components/visit/StepsSheet";
import { StepView } from "@/components/visit/StepView";
import { VisitHeader } from "@/components/visit/VisitHeader";
import { VisitSummary } from "@/components/visit/VisitSummary";
import { useAction } from "@/hooks/useAction";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useVisit } from "@/hooks/useVisit";
import type { ScreenProps } from "@/navigation/routes";
import type { VisitRun } from "@/services/drying/visitRun";
import { currentStep, hasDraft } from "@/services/drying/visitState";

type Props = Pick<ScreenProps<"Visit">, "navigation"> & { log: JobLog };

export function VisitScreen({ navigation, route }: ScreenProps<"Visit">) {
  return (
    <JobScreen jobId={route.params.jobId} title="Visit">
      {(log) => <OpeningVisit {...{ log, navigation }} pastId={route.params.pastId} />}
    </JobScreen>
  );
}

function OpeningVisit({ pastId, ...props }: Props & { pastId: string | undefined }) {
  const visit = useVisit(props.log, pastId);
  if (visit) return <RunningVisit {...props} visit={visit} />;
  return (
    <Page header={<Header title="Visit" onBack={props.navigation.goBack} />}>
      <Loading />
    </Page>
  );
}

function RunningVisit({ log, navigation, visit }: Props & { visit: VisitRun }) {
  const state = useStore(visit.state);
  const { canEdit } = useJobAccess(log.job);
  const [listing, setListing] = useState(false);
  const confirm = useConfirm();
  const { steps, failure, unsaved } = state;
  const step = currentStep(state);

  const finish = useAction(async () => {
    const title = "Finish without the value that you typed but did not enter?";
    const leavesTyping = steps.some((each) => hasDraft(state, each));
    if (leavesTyping && !(await confirm({ title, confirmLabel: "Finish", danger: true }))) return false;
    await visit.finish(canEdit);
    return navigation.goBack();
  });

  usePreventRemove(failure !== null && unsaved.length > 0, ({ data }) => {
    const title = `Leave with ${countOf(unsaved.length, "reading")} not saved?`;
    void confirm({ title, confirmLabel: "Leave", cancelLabel: "Stay", danger: true }).then(
      (leave) => leave && navigation.dispatch(data.action),
    );
  });

  return (
    <View style={styles.screen}>
      <VisitHeader
        {...{ state, canEdit }}
        job={log.job}
        onBack={navigation.goBack}
        onSwitchUnit={visit.switchUnit}
        onListSteps={() => setListing(true)}
      />
      {!canEdit && <LockBanner job={log.job} />}
      <Notice
        strip
        tone="attention"
        message={failure}
        action={{ label: "Try again", onPress: () => void visit.flush() }}
      />
      <Notice
        strip
        tone="progress"
        message={state.restarted ? "This is a new visit. The last one was left for too long." : null}
      />
      <PreviousStep state={state} onPress={visit.back} />
      <Notice strip tone="attention" message={finish.error} />
      {step ? (
        <>
          <StepView {...{ log, state, step }} onFocus={visit.focus} onYes={visit.answerYes} />
          <Keypad
            visit={visit}
            signed={step.kind === "air" && state.field === 0}
            canSkip={!state.justSkipped}
            disabled={!canEdit || failure !== null}
          />
        </>
      ) : (
        <Page footer={<DoneButton busy={finish.busy} onPress={finish.run} />}>
          <VisitSummary {...{ log, state }} onGoTo={visit.goTo} />
        </Page>
      )}
      {listing && (
        <StepsSheet
          state={state}
          onClose={() => setListing(false)}
          onChoose={(stepKey) => {
            setListing(false);
            visit.goTo(stepKey);
          }}
          onAddPoint={() => {
            setListing(false);
            navigation.navigate("PointForm", { jobId: log.job.id, chamberId: step?.chamber?.id });
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
