import type { Job } from "@restoration/core/records/job";
import { countOf } from "@restoration/core/records/labels";
import { useState } from "react";
import { useStore } from "zustand";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { useAction } from "@/hooks/useAction";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { MissingPictures } from "@/services/reports/gatherPictures";
import type { Sharing } from "@/services/reports/ports";
import type { ReportFile } from "@/services/reports/versions";

const dialogOpened =
  "The server did not print this report, so your browser's print dialog opened. " +
  "Choose Save as PDF there. That copy is not kept with the job.";

const describeMissing = ({ photos, logo }: MissingPictures) =>
  [
    photos > 0 &&
      `${countOf(photos, "photo is", "photos are")} not on this phone and could not be downloaded. ` +
        "You may be offline, or a colleague's phone has yet to upload. The report will mark each gap.",
    logo && "The company's logo could not be downloaded, and will be left out.",
  ]
    .filter(Boolean)
    .join("\n\n");

interface Request {
  /** Without one, a new report is generated first. */
  report?: ReportFile;
  way?: keyof Sharing;
}

export function useReportActions(job: Job) {
  const { reports } = useWorkspace();
  const confirm = useConfirm();
  const [news, setNews] = useState<string | null>(null);

  const acceptMissing = (missing: MissingPictures) =>
    confirm({ title: "Some pictures are missing", message: describeMissing(missing), confirmLabel: "Generate anyway" });

  const { run, busy, error } = useAction(async ({ report, way }: Request) => {
    setNews(null);
    const outcome = report ?? (await reports.generate(job.id, acceptMissing));
    if (outcome === "printDialog") setNews(dialogOpened);
    if (typeof outcome === "string") return false;
    return way ? reports.handOver(way, job, outcome) : true;
  });
  const progress = useStore(reports.state, ({ making }) => (making?.jobId === job.id ? making : null));
  const failure = useStore(reports.state, ({ failed }) => (failed?.jobId === job.id ? failed.message : null));
  return { run, busy: busy || progress !== null, progress, news, error: error ?? failure };
}
