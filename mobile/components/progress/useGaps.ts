import { findGaps } from "@restoration/core/drying/gaps";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useMemo } from "react";
import { useCompany } from "@/hooks/useCompany";
import { useNow } from "@/hooks/useNow";

export function useGaps(log: JobLog) {
  const company = useCompany();
  const now = useNow();
  return useMemo(() => findGaps(log, company, now), [log, company, now]);
}
