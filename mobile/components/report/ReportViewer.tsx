// Every page of one version, exactly as its recipient will see it.
import { formatDateTime } from "@restoration/core/drying/calendar";
import type { Job } from "@restoration/core/records/job";
import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share-2";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/shared/Button";
import { IconButton } from "@/components/shared/IconButton";
import { Loading } from "@/components/shared/Loading";
import { Notice } from "@/components/shared/Notice";
import { Row } from "@/components/shared/Row";
import { useAction } from "@/hooks/useAction";
import { useWorkspace } from "@/hooks/useWorkspace";
import { PdfView } from "@/platform/PdfView";
import type { Sharing } from "@/services/reports/ports";
import { versionName, type ReportVersion } from "@/services/reports/versions";
import { FullScreen } from "./FullScreen";
import { useReportPages } from "./useReportPages";

/** On a phone, this brings the report's text to about its size on paper. */
const readingZoom = 2.2;

interface Props {
  job: Job;
  version: ReportVersion;
  onClose: () => void;
}

export function ReportViewer({ job, version, onClose }: Props) {
  const { reports } = useWorkspace();
  const { view, pageCount, failure, retry } = useReportPages(version);
  const [zoomed, setZoomed] = useState(false);
  const { run, busy, error } = useAction((way: keyof Sharing) => reports.handOver(way, job, version));

  const zoom = zoomed ? { icon: ZoomOut, label: "Zoom out" } : { icon: ZoomIn, label: "Zoom in" };
  const button = { compact: true, disabled: busy, style: styles.button };
  return (
    <FullScreen
      title={versionName(version)}
      subtitle={formatDateTime(version.generatedAt, job.timeZone)}
      onClose={onClose}
      actions={<IconButton onDark {...zoom} onPress={() => setZoomed(!zoomed)} />}
      footer={
        <>
          <Notice tone="attention" message={error} />
          <Row>
            <Button {...button} variant="secondary" icon={Download} label="Download" onPress={() => run("download")} />
            <Button {...button} icon={Share} label="Share" onPress={() => run("share")} />
          </Row>
        </>
      }
    >
      <Notice strip tone="attention" message={failure} action={retry} />
      {!failure && <PdfView zoom={zoomed ? readingZoom : 1} {...view} />}
      {!failure && pageCount === undefined && <Loading />}
    </FullScreen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
