import { useIsFocused } from "@react-navigation/native";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useDeferredValue } from "react";
import { useGaps } from "@/components/progress/useGaps";
import { useIsDrawn } from "@/hooks/useIsDrawn";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { jobLogQuery } from "@/services/live/queries";
import { useDisclaimer } from "./DisclaimerBanner";

const mostHeld = 3;

/** Draws nothing. It reads a list's first jobs while the user looks at it, so that each opens with no wait. */
export function JobsPrefetch({ jobIds }: { jobIds: string[] }) {
  const [first, ...later] = jobIds.slice(0, mostHeld);
  return first && <Held key={first} jobId={first} later={later} />;
}

/** One at a time, so that a touch meanwhile waits for one at most. */
function Held({ jobId, later }: { jobId: string; later: string[] }) {
  const isFocused = useIsFocused();
  const answer = useLiveQuery(jobLogQuery(jobId), { inView: useIsDrawn() && isFocused });
  const log = useDeferredValue(answer?.view);
  return (
    <>
      {isFocused && log && <WorkedOut log={log} />}
      {answer && <JobsPrefetch jobIds={later} />}
    </>
  );
}

/** The check leaves most of Overview's arithmetic cached. The disclaimer would otherwise push it down a frame late. */
function WorkedOut({ log }: { log: JobLog }) {
  useGaps(log);
  useDisclaimer();
  return null;
}
