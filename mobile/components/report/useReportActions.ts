import { useFocusEffect } from "@react-navigation/native";
import type { Job } from "@restoration/core/records/job";
import { useCallback, useState } from "react";
import { useStore } from "zustand";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { useAction } from "@/hooks/useAction";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { MissingPictures } from "@/services/reports/gatherPictures";
import type { Sharing } from "@/services/reports/ports";
import type { ReportFile } from "@/services/reports/versions";
import { dialogOpened, missingQuestion, outdatedQuestion } from "./reportWords";

const verbs = { download: "Download", share: "Share" };

export function useReportActions(job: Job) {
  const { reports } = useWorkspace();
  const confirm = useConfirm();
  const [news, setNews] = useState<string | null>(null);
  useFocusEffect(
    useCallback(
      () => () => {
        setNews(null);
        reports.dismissFailure();
      },
      [reports],
    ),
  );

  const acceptMissing = (missing: MissingPictures) => confirm(missingQuestion(missing));
  const current = (way: keyof Sharing) =>
    reports.current(job.id, {
      acceptMissing,
      acceptOutdated: (freshness, { message }) => confirm(outdatedQuestion(freshness, message, verbs[way])),
    });

  /** With no way it only generates. An `earlier` version is handed over as it is. */
  const { run, busy } = useAction(async (way?: keyof Sharing, earlier?: ReportFile) => {
    setNews(null);
    const outcome = earlier ?? (await (way ? current(way) : reports.generate(job.id, acceptMissing)));
    if (outcome === "printDialog") setNews(dialogOpened);
    if (typeof outcome === "string") return false;
    return way ? reports.handOver(way, job, outcome) : true;
  });
  const progress = useStore(reports.state, ({ making }) => (making?.jobId === job.id ? making : null));
  const error = useStore(reports.state, ({ failed }) => (failed?.jobId === job.id ? failed.message : null));
  return { run, busy: busy || progress !== null, progress, news, error };
}

export type ReportActions = ReturnType<typeof useReportActions>;
