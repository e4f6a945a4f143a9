// Every page of one version, exactly as its recipient will see it.
import type { Job } from "@restoration/core/records/job";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/shared/Button";
import { IconButton } from "@/components/shared/IconButton";
import { Loading } from "@/components/shared/Loading";
import { Notice } from "@/components/shared/Notice";
import { Row } from "@/components/shared/Row";
import { Download, Share, ZoomIn, ZoomOut } from "@/constants/icons";
import { PdfView } from "@/platform/PdfView";
import type { Sharing } from "@/services/reports/ports";
import { versionName, type ReportVersion } from "@/services/reports/versions";
import { FullScreen } from "./FullScreen";
import { ReportProgressBar } from "./ReportProgressBar";
import { versionDetail } from "./reportWords";
import type { ReportActions } from "./useReportActions";
import { useReportPages } from "./useReportPages";

/** On a phone, this brings the report's text to about its size on paper. */
const readingZoom = 2.2;

interface Props {
  job: Job;
  version: ReportVersion;
  /** An earlier version is handed over as it is. The newest is brought up to date first. */
  isEarlier: boolean;
  /** Why the newest is out of date. */
  warning: string | null;
  actions: ReportActions;
  onClose: () => void;
}

export function ReportViewer({ job, version, isEarlier, warning, actions, onClose }: Props) {
  const [zoomed, setZoomed] = useState(false);
  const { busy, error, progress, news } = actions;
  const run = (way: keyof Sharing) => actions.run(way, isEarlier ? version : undefined);

  const zoom = zoomed ? { icon: ZoomOut, label: "Zoom out" } : { icon: ZoomIn, label: "Zoom in" };
  const button = { compact: true, disabled: busy, style: styles.button };
  return (
    <FullScreen
      title={versionName(version)}
      subtitle={versionDetail(version, job.timeZone)}
      onClose={onClose}
      actions={<IconButton onDark {...zoom} onPress={() => setZoomed(!zoomed)} />}
      footer={
        <>
          <Notice tone="attention" message={error ?? news} />
          {progress && <ReportProgressBar progress={progress} />}
          <Row>
            <Button {...button} variant="secondary" icon={Download} label="Download" onPress={() => run("download")} />
            <Button {...button} icon={Share} label="Share" onPress={() => run("share")} />
          </Row>
        </>
      }
    >
      <Notice strip tone="attention" message={isEarlier ? "This is an earlier version." : warning} />
      <Pages key={version.id} version={version} zoom={zoomed ? readingZoom : 1} />
    </FullScreen>
  );
}

function Pages({ version, zoom }: { version: ReportVersion; zoom: number }) {
  const { view, pageCount, failure, retry } = useReportPages(version);
  if (failure) return <Notice strip tone="attention" message={failure} action={retry} />;
  return (
    <View style={styles.pages}>
      <PdfView zoom={zoom} {...view} />
      {pageCount === undefined && <Loading />}
    </View>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 }, pages: { flex: 1 } });
