import type { JobStatus } from "@restoration/core/records/job";
import { useCallback, useState } from "react";
import { jobListQuery } from "@/services/live/queries";
import { useLastKnown, useLiveQuery } from "./useLiveQuery";

const jobsPerPage = 30;

/** Gives nothing until the first answer. After that, the last list stays until the next one is ready. */
export function useJobList(status: JobStatus, search: string) {
  const [wanted, setWanted] = useState({ status, search, limit: jobsPerPage });
  if (wanted.status !== status || wanted.search !== search) setWanted({ status, search, limit: jobsPerPage });
  const list = useLastKnown(useLiveQuery(jobListQuery(wanted.status, wanted.search, wanted.limit)));
  const loadMore = useCallback(() => {
    if (!list || list.jobs.length >= list.counts[list.status]) return;
    const limit = list.jobs.length + jobsPerPage;
    setWanted((now) => (now.status === list.status && now.search === list.search ? { ...now, limit } : now));
  }, [list]);
  return { list, loadMore };
}
