import type { JobLog } from "@restoration/core/records/jobLog";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useWorkspace } from "@/hooks/useWorkspace";
import { listVersions, reportsQueued } from "@/services/reports/versions";

/** Newest first, with those that this phone has yet to upload. */
export function useReportVersions(log: JobLog) {
  const queued = useStore(
    useWorkspace().uploads.state,
    useShallow((uploads) => reportsQueued(uploads, log.job.id)),
  );
  return useMemo(() => listVersions(log, queued), [log, queued]);
}
