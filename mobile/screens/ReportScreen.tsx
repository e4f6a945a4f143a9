// The job's Report tab: the newest PDF, what to check before sending it, and earlier versions.
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import { JobExportCard } from "@/components/export/JobExportCard";
import { GapList } from "@/components/progress/GapList";
import { EarlierVersions } from "@/components/report/EarlierVersions";
import { LatestReport } from "@/components/report/LatestReport";
import { ReportPhotos } from "@/components/report/ReportPhotos";
import { ReportProgressBar } from "@/components/report/ReportProgressBar";
import { ReportViewer } from "@/components/report/ReportViewer";
import { describeFreshness } from "@/components/report/reportWords";
import { useFreshness } from "@/components/report/useFreshness";
import { useReportActions } from "@/components/report/useReportActions";
import { useReportVersions } from "@/components/report/useReportVersions";
import { BelowTheFold } from "@/components/shared/BelowTheFold";
import { Button } from "@/components/shared/Button";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { Row } from "@/components/shared/Row";
import { FileText, LockOpen } from "@/constants/icons";
import { space } from "@/constants/theme";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useOpenJob } from "@/hooks/useJobLog";
import type { JobTabProps } from "@/navigation/routes";
import type { Sharing } from "@/services/reports/ports";

const contents = "Readings, drying charts, the air log, equipment days and photos, in one PDF for the insurer.";

export function ReportScreen({ navigation, route }: JobTabProps<"Report">) {
  const log = useOpenJob();
  const { job } = log;
  const { canDownload } = useJobAccess(job);
  const versions = useReportVersions(log);
  const actions = useReportActions(job);
  const { run, busy, progress, error, news } = actions;
  /** With no id it shows the newest, whichever that becomes. */
  const [viewing, setViewing] = useState<{ id?: string }>();

  const generateAndDownload = useEffectEvent(() => {
    navigation.setParams({ generate: undefined });
    run("download");
  });
  const justUnlocked = route.params?.generate;
  useEffect(() => {
    if (justUnlocked) generateAndDownload();
  }, [justUnlocked]);

  const [latest, ...earlier] = versions;
  const viewed = viewing && versions.find(({ id }) => id === (viewing.id ?? id));
  const warning = describeFreshness(useFreshness(log, latest?.id), canDownload);
  const unlock = () => navigation.navigate("Unlock", { jobId: job.id });
  const button = (label: string, primary: boolean, way?: keyof Sharing) => (
    <Button
      compact
      label={label}
      variant={primary ? "primary" : "secondary"}
      disabled={busy}
      onPress={() => (canDownload || (way && latest) ? run(way) : unlock())}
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
            {button("Generate", canDownload && !latest)}
            {button("Download", false, "download")}
            {button("Share", latest !== undefined, "share")}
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
      <Notice tone="attention" message={progress ? null : warning} />
      {latest && (
        <LatestReport key={latest.id} version={latest} timeZone={job.timeZone} onOpen={() => setViewing({})} />
      )}
      <GapList log={log} title="Check before sending" inView={5} />
      <BelowTheFold>
        <ReportPhotos log={log} />
        <JobExportCard log={log} canDownload={canDownload} />
        <EarlierVersions versions={earlier} timeZone={job.timeZone} onOpen={({ id }) => setViewing({ id })} />
      </BelowTheFold>
      {viewed && (
        <ReportViewer
          {...{ job, warning, actions }}
          version={viewed}
          isEarlier={viewed !== latest}
          onClose={() => setViewing(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: space.xs } });
