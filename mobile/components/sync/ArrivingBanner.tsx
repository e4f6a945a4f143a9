import { useEffect } from "react";
import { Notice } from "@/components/shared/Notice";
import { CloudDownload } from "@/constants/icons";
import { useIsArriving, useSyncState } from "@/hooks/useSyncState";
import { useWorkspace } from "@/hooks/useWorkspace";

/** Over a job that the phone may hold only in part. While it shows, that job is fetched first. */
export function ArrivingBanner({ jobId }: { jobId: string }) {
  const { sync } = useWorkspace();
  const isArriving = useIsArriving(jobId);
  useEffect(() => (isArriving ? sync.fetchFirst(jobId) : undefined), [sync, jobId, isArriving]);
  const message = "This job is still arriving, so some of it may be missing here.";
  return <Notice strip tone="progress" icon={CloudDownload} message={isArriving ? message : null} />;
}

/** Over a screen that draws on many jobs. */
export function JobsArrivingBanner() {
  const isArriving = useSyncState((state) => !state.pullComplete);
  const message = "Jobs are still arriving, active ones first, so some may be missing here.";
  return <Notice strip tone="progress" icon={CloudDownload} message={isArriving ? message : null} />;
}
