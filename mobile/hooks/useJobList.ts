import type { JobStatus } from "@restoration/core/records/job";
import { useState } from "react";
import { jobListQuery } from "@/services/live/queries";
import { useLastKnown, useLiveQuery } from "./useLiveQuery";

const jobsPerPage = 30;

/** Gives nothing until the first answer. After that, the last list stays until the next one is ready. */
export function useJobList(status: JobStatus, search: string) {
  const [wanted, setWanted] = useState({ status, search, limit: jobsPerPage });
  if (wanted.status !== status || wanted.search !== search) setWanted({ status, search, limit: jobsPerPage });
  const list = useLiveQuery(jobListQuery(wanted.status, wanted.search, wanted.limit));
  const loadMore = () => {
    if (list && wanted.limit < list.counts[status]) setWanted({ ...wanted, limit: wanted.limit + jobsPerPage });
  };
  return { list: useLastKnown(list), loadMore };
}
