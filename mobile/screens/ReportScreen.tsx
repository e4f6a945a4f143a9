// The job's Report tab: the newest PDF, what to check before sending it, and earlier versions.
import FileText from "lucide-react-native/icons/file-text";
import LockOpen from "lucide-react-native/icons/lock-open";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import { GapList } from "@/components/progress/GapList";
import { EarlierVersions } from "@/components/report/EarlierVersions";
import { LatestReport } from "@/components/report/LatestReport";
import { ReportPhotos } from "@/components/report/ReportPhotos";
import { ReportProgressBar } from "@/components/report/ReportProgressBar";
import { ReportViewer } from "@/components/report/ReportViewer";
import { useReportActions } from "@/components/report/useReportActions";
import { useReportVersions } from "@/components/report/useReportVersions";
import { Button } from "@/components/shared/Button";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { Row } from "@/components/shared/Row";
import { space } from "@/constants/theme";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useOpenJob } from "@/hooks/useJobLog";
import type { JobTabProps } from "@/navigation/routes";
import { changedSince } from "@/services/reports/versions";

const contents = "Readings, drying charts, the air log, equipment days and photos, in one PDF for the insurer.";

export function ReportScreen({ navigation, route }: JobTabProps<"Report">) {
  const log = useOpenJob();
  const { job } = log;
  const { canDownload } = useJobAccess(job);
  const versions = useReportVersions(log);
  const { run, busy, progress, error, news } = useReportActions(job);
  const [viewedId, setViewedId] = useState<string>();

  const generateAndDownload = useEffectEvent(() => {
    navigation.setParams({ generate: undefined });
    run({ way: "download" });
  });
  const justUnlocked = route.params?.generate;
  useEffect(() => {
    if (justUnlocked) generateAndDownload();
  }, [justUnlocked]);

  const [latest, ...earlier] = versions;
  const viewed = versions.find(({ id }) => id === viewedId);
  const outdated = latest !== undefined && changedSince(latest, log);
  const unlock = () => navigation.navigate("Unlock", { jobId: job.id });
  const button = (label: string, primary: boolean, request: Parameters<typeof run>[0]) => (
    <Button
      compact
      label={label}
      variant={primary ? "primary" : "secondary"}
      disabled={busy}
      onPress={() => (canDownload || request.report ? run(request) : unlock())}
      style={styles.button}
    />
  );

  return (
    <Page
      footer={
        <>
          <Notice tone="attention" message={error} />
          {progress && <ReportProgressBar progress={progress} />}
          <Row>
            {button("Generate", canDownload && (!latest || outdated), {})}
            {button("Download", false, { report: latest, way: "download" })}
            {button("Share", latest !== undefined && !outdated, { report: latest, way: "share" })}
          </Row>
        </>
      }
    >
      <Notice message={news} />
      {!canDownload && (
        <EmptyMessage icon={FileText} title="Unlock this job to get its report" message={contents}>
          <Button icon={LockOpen} label="Unlock report" onPress={unlock} />
        </EmptyMessage>
      )}
      {canDownload && !latest && (
        <EmptyMessage
          icon={FileText}
          title={busy ? "Making the report" : "No report yet"}
          message={busy ? contents : `${contents} Tap Generate to make it.`}
        />
      )}
      {canDownload && outdated && !progress && (
        <Notice tone="attention" message="The job has changed since this report. Generate it again before sending." />
      )}
      {latest && (
        <LatestReport key={latest.id} version={latest} timeZone={job.timeZone} onOpen={() => setViewedId(latest.id)} />
      )}
      <GapList log={log} />
      <ReportPhotos log={log} />
      <EarlierVersions versions={earlier} timeZone={job.timeZone} onOpen={({ id }) => setViewedId(id)} />
      {viewed && <ReportViewer job={job} version={viewed} onClose={() => setViewedId(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: space.xs } });
