import { LockBanner } from "@/components/billing/LockBanner";
import { GapList } from "@/components/progress/GapList";
import { JobScreen } from "@/components/readings/JobScreen";
import { Header } from "@/components/shared/Header";
import { Page } from "@/components/shared/Page";
import type { ScreenProps } from "@/navigation/routes";

const title = "Check before leaving";

export function CheckScreen({ navigation, route }: ScreenProps<"Check">) {
  return (
    <JobScreen jobId={route.params.jobId} title={title}>
      {(log) => (
        <Page
          header={
            <>
              <Header title={title} subtitle={log.job.clientName} onBack={navigation.goBack} />
              <LockBanner job={log.job} />
            </>
          }
        >
          <GapList log={log} />
        </Page>
      )}
    </JobScreen>
  );
}
