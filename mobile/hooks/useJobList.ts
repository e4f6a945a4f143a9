import type { JobStatus } from "@restoration/core/records/job";
import { useCallback, useMemo, useState } from "react";
import { byStatus } from "@/services/jobs/jobList";
import { jobListQuery } from "@/services/live/queries";
import { useLastKnown, useLiveQuery } from "./useLiveQuery";

const jobsPerPage = 30;
const firstPages = byStatus(() => jobsPerPage);

/** What the list asks for when it opens. */
export const openingListQuery = jobListQuery("", firstPages);

/**
 * Gives nothing until the first answer. After that, the last list stays until the next one is ready.
 * Until a status is chosen it is Open, or Drying if that is where all the active jobs were first found.
 */
export function useJobList(search: string, chosen?: JobStatus) {
  const [wanted, setWanted] = useState({ search, limits: firstPages });
  if (wanted.search !== search) setWanted({ search, limits: firstPages });
  const tabs = useLastKnown(useLiveQuery(jobListQuery(wanted.search, wanted.limits)));

  const [opening, setOpening] = useState<JobStatus>();
  const firstActive = (["open", "drying"] as const).find((active) => tabs?.counts[active]);
  if (!opening && firstActive) setOpening(firstActive);
  const status = chosen ?? opening ?? "open";

  const list = useMemo(() => tabs && { ...tabs, status, jobs: tabs.jobs[status] }, [tabs, status]);
  const loadMore = useCallback(() => {
    if (!list || list.jobs.length >= list.counts[list.status]) return;
    const limit = list.jobs.length + jobsPerPage;
    setWanted((now) =>
      now.search === list.search ? { ...now, limits: { ...now.limits, [list.status]: limit } } : now,
    );
  }, [list]);
  return { status, list, loadMore };
}

export type ListedJobs = NonNullable<ReturnType<typeof useJobList>["list"]>;
