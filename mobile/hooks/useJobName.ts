import { useQuery } from "@tanstack/react-query";
import { useWorkspace } from "./useWorkspace";

/** A job's client, without loading the rest of the job. */
export function useJobName(jobId: string | null) {
  const { records } = useWorkspace();
  return useQuery({
    queryKey: ["jobName", jobId],
    async queryFn() {
      if (!jobId) return null;
      const job = await records.find("job", jobId);
      return job && !job.deletedAt ? job.clientName : "Deleted job";
    },
  }).data;
}
