import { useEffect, useState } from "react";
import { LockBanner } from "@/components/billing/LockBanner";
import { DisclaimerBanner } from "@/components/jobs/DisclaimerBanner";
import { Header } from "@/components/shared/Header";
import { Loading } from "@/components/shared/Loading";
import { Page } from "@/components/shared/Page";
import { SyncIcon } from "@/components/sync/SyncIcon";
import { OpenJobContext, useJobLogState } from "@/hooks/useJobLog";
import { JobTabs } from "@/navigation/JobTabs";
import type { ScreenProps } from "@/navigation/routes";

export function JobDetailScreen({ navigation, route }: ScreenProps<"JobDetail">) {
  const { jobId } = route.params;
  const { log, gone } = useJobLogState(jobId);
  // Outlives the job, so that the list can say which one was deleted, here or by a colleague.
  const [clientName, setClientName] = useState<string>();
  if (log && log.job.clientName !== clientName) setClientName(log.job.clientName);

  useEffect(() => {
    if (gone) navigation.popTo("Jobs", { deletedClient: clientName });
  }, [gone, clientName, navigation]);

  return (
    <Page
      scroll={false}
      header={
        <Header
          title={clientName ?? "Job"}
          subtitle={log?.job.address}
          onBack={navigation.goBack}
          actions={<SyncIcon onDark jobId={jobId} />}
        />
      }
    >
      {log && <LockBanner job={log.job} />}
      <DisclaimerBanner />
      {log ? (
        <OpenJobContext key={jobId} value={log}>
          <JobTabs />
        </OpenJobContext>
      ) : (
        <Loading />
      )}
    </Page>
  );
}
