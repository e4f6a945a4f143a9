import { messageFor } from "@restoration/core/protocol/errors";
import { useEffect, useState } from "react";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { ReportVersion } from "@/services/reports/versions";

const drawingFailed = "The preview could not be drawn here. Download or Share still gives the PDF.";

/** Feeds one version to a `PdfView`, and tells how far that has got. */
export function useReportPages(version: ReportVersion) {
  const { reports, sync } = useWorkspace();
  const [pageCount, setPageCount] = useState<number>();
  const [failure, setFailure] = useState<string>();
  // The signal is back, so a PDF that could not be fetched may be now.
  useEffect(
    () => sync.state.subscribe((now, before) => before.failure && !now.failure && setFailure(undefined)),
    [sync],
  );

  const view = {
    read: () =>
      reports.readBase64(version).catch((error: unknown) => {
        setFailure(messageFor(error));
        throw error;
      }),
    onOpened: async (count: number) => setPageCount(count),
    onFailed: async () => setFailure((earlier) => earlier ?? drawingFailed),
  };
  return { view, pageCount, failure, retry: { label: "Try again", onPress: () => setFailure(undefined) } };
}
