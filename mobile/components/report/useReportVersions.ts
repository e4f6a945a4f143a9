import type { JobLog } from "@restoration/core/records/jobLog";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useWorkspace } from "@/hooks/useWorkspace";
import { listVersions } from "@/services/reports/versions";

/** Newest first, with those that this phone has yet to upload. */
export function useReportVersions({ job, reports }: JobLog) {
  const queued = useStore(
    useWorkspace().uploads.state,
    useShallow(({ unsent, arriving }) =>
      [...unsent, ...arriving].filter(({ kind, jobId }) => kind === "report" && jobId === job.id),
    ),
  );
  return listVersions(
    reports,
    queued.map(({ id, madeAt, sha256 }) => ({ id, jobId: job.id, generatedAt: madeAt, sha256 })),
  );
}
