import { findGaps } from "@restoration/core/drying/gaps";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useMemo } from "react";
import { useCompany } from "@/hooks/useCompany";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useNow } from "@/hooks/useNow";
import { useIsArriving } from "@/hooks/useSyncState";
import { doubleBookingsQuery } from "@/services/live/queries";

/** Null while the job is still arriving, since part of a job has gaps that the whole has not. */
export function useGaps(log: JobLog) {
  const company = useCompany();
  const now = useNow();
  const isArriving = useIsArriving(log.job.id);
  const answer = useLiveQuery(doubleBookingsQuery(log.job.id));
  // The usual answer, none, must not run every check again.
  const bookings = answer?.length ? answer : undefined;
  return useMemo(
    () => (isArriving ? null : findGaps(log, company, now, bookings)),
    [isArriving, log, company, now, bookings],
  );
}
