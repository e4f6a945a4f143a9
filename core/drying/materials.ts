// The materials that a company has used, each as its latest point was set up.
import { foldForSearch } from "../input/searchText";
import { byTime, type JobLog } from "../records/jobLog";
import type { ReadingPoint } from "../records/readingPoint";

export type Material = Pick<ReadingPoint, "material" | "dryGoal" | "scale" | "meter" | "dryStandard">;

const mostOffered = 12;

/**
 * The most recent that match what was typed, by name. A job's own points come before other jobs', and only they give
 * a dry standard, which is a fact about one building.
 */
export function offeredMaterials(log: Pick<JobLog, "points">, companyPoints: readonly ReadingPoint[], typed = "") {
  const elsewhere = companyPoints.map((point) => ({ ...point, dryStandard: null })).sort(byTime("createdAt"));
  const latest = new Map<string, Material>();
  for (const { material, dryGoal, scale, meter, dryStandard } of [...elsewhere, ...log.points].reverse()) {
    const key = foldForSearch(material);
    if (key && !latest.has(key)) latest.set(key, { material, dryGoal, scale, meter, dryStandard });
  }
  const wanted = foldForSearch(typed.trim());
  const chosen = latest.get(wanted);
  const all = [...latest.values()];
  const recent = all.slice(0, mostOffered);
  // Picking one must not take the others away.
  const offered =
    chosen && recent.includes(chosen)
      ? recent
      : all.filter(({ material }) => foldForSearch(material).includes(wanted)).slice(0, mostOffered);
  return offered.sort((left, right) => left.material.localeCompare(right.material, "en"));
}
