import type { JobStatus } from "@restoration/core/records/job";
import { keepPreviousData, useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { countJobs, jobsPerPage, pageOfJobs } from "@/services/jobs/jobList";
import { useWorkspace } from "./useWorkspace";

const everyList = { queryKey: ["jobList"] };

/** Gives nothing until the first answer. After that, the last list stays until the next one is ready. */
export function useJobList(status: JobStatus, search: string) {
  const { database, records } = useWorkspace();
  const client = useQueryClient();
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: [...everyList.queryKey, status, search],
    queryFn: ({ pageParam }) =>
      database.read(async (db) => ({
        status,
        search,
        jobs: await pageOfJobs(db, status, search, pageParam),
        counts: await countJobs(db, search),
      })),
    initialPageParam: 0,
    getNextPageParam: ({ counts }, _pages, offset) =>
      offset + jobsPerPage < counts[status] ? offset + jobsPerPage : null,
    placeholderData: keepPreviousData,
    gcTime: 0,
    throwOnError: true,
  });

  useEffect(
    () =>
      records.subscribe((changed) => {
        if (!changed.some(({ entity }) => entity === "job")) return;
        // Invalidating alone would let a first read that is already under way stand.
        void client.cancelQueries(everyList).then(() => client.invalidateQueries(everyList));
      }),
    [records, client],
  );

  const list = useMemo(
    () => data?.pages[0] && { ...data.pages[0], jobs: data.pages.flatMap(({ jobs }) => jobs) },
    [data],
  );
  const loadMore = () => {
    if (hasNextPage && !isFetching) void fetchNextPage();
  };
  return { list, loadMore };
}
