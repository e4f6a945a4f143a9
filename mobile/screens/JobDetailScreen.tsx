import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { EstimateBanner } from "@/components/activity/EstimateBanner";
import { LockBanner } from "@/components/billing/LockBanner";
import { DisclaimerBanner } from "@/components/jobs/DisclaimerBanner";
import { MapPrefetch } from "@/components/rooms/MapPrefetch";
import { Header } from "@/components/shared/Header";
import { Loading } from "@/components/shared/Loading";
import { Page } from "@/components/shared/Page";
import { ArrivingBanner } from "@/components/sync/ArrivingBanner";
import { SyncIcon } from "@/components/sync/SyncIcon";
import { useMustClose } from "@/hooks/useJobDeletion";
import { OpenJobContext, useHeldJobLog } from "@/hooks/useJobLog";
import { JobTabs } from "@/navigation/JobTabs";
import type { ScreenProps } from "@/navigation/routes";

export function JobDetailScreen({ navigation, route }: ScreenProps<"JobDetail">) {
  const { jobId } = route.params;
  const { log, gone } = useHeldJobLog(jobId);
  const clientName = log?.job.clientName;
  const mustClose = useMustClose(gone);
  // A screen above may refuse to close, so it is tried again on coming back here.
  const focused = useIsFocused();

  useEffect(() => {
    if (mustClose) navigation.popTo("Jobs", { deleted: clientName ? { jobId, clientName } : undefined });
  }, [mustClose, focused, jobId, clientName, navigation]);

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
      <ArrivingBanner jobId={jobId} />
      {log && <LockBanner job={log.job} />}
      {log && <EstimateBanner log={log} />}
      {log && <MapPrefetch log={log} />}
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
