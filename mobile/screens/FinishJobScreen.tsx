// The steps that end a job, in order. Each is read from the log, so the flow can be left and taken up again.
import { finishSteps, type FinishStep } from "@restoration/core/drying/finishing";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { LockBanner } from "@/components/billing/LockBanner";
import { DepartureSheet } from "@/components/chambers/DepartureSheet";
import { useSetStatus } from "@/components/jobs/useSetStatus";
import { CheckRow } from "@/components/progress/LeavingCard";
import { JobScreen } from "@/components/readings/JobScreen";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { Header } from "@/components/shared/Header";
import { ListRow } from "@/components/shared/ListRow";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { Row } from "@/components/shared/Row";
import { Check, Droplets, Fan, FileText, Flag, Signature } from "@/constants/icons";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useNow } from "@/hooks/useNow";
import type { ScreenProps } from "@/navigation/routes";

const stepLooks = {
  readings: { icon: Droplets, title: "Last readings", action: "Take readings" },
  equipment: { icon: Fan, title: "Equipment out", action: "Take all out" },
  certificate: { icon: Signature, title: "Certificate", action: "Sign certificate" },
  status: { icon: Flag, title: "Completed", action: "Mark completed" },
  report: { icon: FileText, title: "Report", action: "Open report" },
};

export function FinishJobScreen({ navigation, route }: ScreenProps<"FinishJob">) {
  return (
    <JobScreen jobId={route.params.jobId} title="Finish job" needsWholeJob>
      {(log) => <Steps {...{ log, navigation }} />}
    </JobScreen>
  );
}

function Steps({ log, navigation }: Pick<ScreenProps<"FinishJob">, "navigation"> & { log: JobLog }) {
  const jobId = log.job.id;
  const { canEdit } = useJobAccess(log.job);
  const now = useNow();
  const steps = useMemo(() => finishSteps(log, now), [log, now]);
  const [skipped, setSkipped] = useState<FinishStep[]>([]);
  const [removing, setRemoving] = useState(false);
  const setStatus = useSetStatus(log);
  const current = steps.find(({ step, isDone }) => !isDone && !skipped.includes(step))?.step ?? "report";
  const isOpen = (step: FinishStep) => canEdit || step === "report";

  const actions: Record<FinishStep, () => void> = {
    readings: () => navigation.navigate("Visit", { jobId }),
    equipment: () => setRemoving(true),
    certificate: () => navigation.navigate("SignForm", { jobId, type: "certificate" }),
    status: () => setStatus.run("completed"),
    report: () => navigation.popTo("JobDetail", { jobId, screen: "Report" }),
  };
  const skip = () => (current === "report" ? navigation.goBack() : setSkipped([...skipped, current]));

  return (
    <Page
      header={
        <>
          <Header title="Finish job" subtitle={log.job.clientName} onBack={navigation.goBack} />
          <LockBanner job={log.job} />
        </>
      }
      footer={
        <>
          <Notice tone="attention" message={setStatus.error} />
          <Row>
            <Button variant="secondary" label="Skip" onPress={skip} />
            <Button
              label={stepLooks[current].action}
              disabled={!isOpen(current)}
              onPress={actions[current]}
              style={styles.action}
            />
          </Row>
          {current === "certificate" && canEdit && (
            <Button
              compact
              variant="link"
              label="It was signed on paper"
              onPress={() => navigation.navigate("PaperForm", { jobId, type: "certificate" })}
            />
          )}
        </>
      }
    >
      <Card>
        {steps.map(({ step, isDone, detail }, index) => {
          const state = isDone ? "Done" : step === current ? "Next" : skipped.includes(step) && "Skipped";
          return (
            <ListRow
              key={step}
              icon={isDone ? Check : stepLooks[step].icon}
              tone={isDone ? "progress" : step === current ? "attention" : "neutral"}
              title={`${index + 1}. ${stepLooks[step].title}`}
              detail={state ? `${state} · ${detail}` : detail}
              onPress={!isDone && isOpen(step) ? actions[step] : undefined}
            />
          );
        })}
      </Card>
      <Card>
        <CheckRow log={log} />
      </Card>
      {removing && <DepartureSheet log={log} onClose={() => setRemoving(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
