import { offeredMaterials } from "@restoration/core/drying/materials";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useMemo } from "react";
import { usedMaterialsQuery } from "@/services/live/queries";
import { useLiveQuery } from "./useLiveQuery";

/** The materials to pick from, narrowed by what has been typed. */
export function useMaterials({ points }: JobLog, typed?: string) {
  const used = useLiveQuery(usedMaterialsQuery);
  return useMemo(() => offeredMaterials({ points }, used ?? [], typed), [points, used, typed]);
}
