import { jobQuery } from "@/services/live/queries";
import { useLiveQuery } from "./useLiveQuery";

/** A job's client, without loading the rest of the job. */
export function useJobName(jobId: string | null) {
  const job = useLiveQuery(jobQuery(jobId));
  if (!jobId || job === undefined) return null;
  return job && !job.deletedAt ? job.clientName : "Deleted job";
}
