import { listedItems } from "@restoration/core/work/workItems";
import { useMemo } from "react";
import { useCompanyRecords } from "@/hooks/useCompany";

export function useWorkItems() {
  const stored = useCompanyRecords("workItem");
  return useMemo(() => listedItems(stored), [stored]);
}
