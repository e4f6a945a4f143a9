// The company's units, as learnt from the identifiers on its jobs, and where each is.
import { byIdentifier, foldIdentifier, unitKeyOf } from "../input/identifier";
import { detailsOf, equipmentType, type Equipment, type UnitDetails } from "../records/equipment";
import type { JobLog } from "../records/jobLog";
import type { RetiredUnit } from "../records/retiredUnit";
import { groupBy } from "./groupBy";
import { toMinute } from "./stays";
import { allPlacements, isRunning, type Placement } from "./unitHistory";

export interface Whereabouts {
  /** It holds the job's chambers and equipment, and nothing else. */
  log: JobLog;
  placement: Placement;
}

export interface CompanyUnit extends UnitDetails {
  key: string;
  /** Newest first. Empty for a free unit; two means that somebody did not take it out. */
  running: Whereabouts[];
  /** Its latest placement's job, and when it came and left. */
  last: { job: JobLog["job"]; placedAt: string; removedAt: string | null };
}

export const byTypeAndIdentifier = (left: UnitDetails, right: UnitDetails) =>
  equipmentType.options.indexOf(left.type) - equipmentType.options.indexOf(right.type) || byIdentifier(left, right);

/** Takes each unit's latest record, and a log of that record's job and of every job on which a unit may be running. */
export function companyUnits(latest: readonly Equipment[], logs: readonly JobLog[]): CompanyUnit[] {
  const jobs = new Map(logs.map(({ job }) => [job.id, job]));
  const placed = logs.flatMap((log) => allPlacements(log).map((placement) => ({ log, placement })));
  placed.sort((left, right) => toMinute(right.placement.placedAt) - toMinute(left.placement.placedAt));
  const byKey = groupBy(placed, ({ placement }) => unitKeyOf(placement));
  return latest
    .flatMap((record) => {
      const [key, job] = [unitKeyOf(record), jobs.get(record.jobId)];
      if (!key || !job) return [];
      const places = byKey.get(key) ?? [];
      const last = places.find(({ placement }) => placement.stay.records.some(({ id }) => id === record.id));
      const removedAt = last ? last.placement.stay.removedAt : record.removedAt;
      const running = places.filter(({ placement }) => isRunning(placement));
      return {
        ...detailsOf(last?.placement ?? record),
        key,
        running,
        last: { job, placedAt: record.placedAt, removedAt },
      };
    })
    .sort(byTypeAndIdentifier);
}

/** Without those that were retired. One that is running, or has been placed since, is back in service. */
export function inService(units: readonly CompanyUnit[], retired: readonly RetiredUnit[]) {
  const byKey = groupBy(retired, unitKeyOf);
  return units.filter(
    ({ key, running, last }) =>
      running.length > 0 || !byKey.get(key)?.some(({ retiredAt }) => retiredAt >= last.placedAt),
  );
}

/**
 * The unit that an identifier stands for. It is of another type where the type was probably left unchosen, but never
 * for a bare number, since each type may be numbered from 1.
 */
export function likelyUnit({ type, label }: Pick<UnitDetails, "type" | "label">, known: readonly CompanyUnit[]) {
  const folded = foldIdentifier(label);
  const same = known.filter((unit) => foldIdentifier(unit.label) === folded);
  return same.find((unit) => unit.type === type) ?? (/\p{L}/u.test(folded) ? same[0] : undefined);
}

/** A known unit keeps its spelling, and whatever of its model and size was not typed again. */
export function asRemembered(typed: UnitDetails, known: readonly CompanyUnit[]): UnitDetails {
  const key = unitKeyOf(typed);
  const unit = known.find((each) => each.key === key);
  if (!unit) return typed;
  const kind = typed.kind ?? unit.kind;
  const isSameMeasure = (kind === "desiccant") === (unit.kind === "desiccant");
  const capacity = typed.capacity ?? (isSameMeasure ? unit.capacity : null);
  return { type: unit.type, label: unit.label, model: typed.model || unit.model, kind, capacity };
}

/** Where these units are logged as running during a stay that ends at `removedAt`, or has not ended. */
export function runningElsewhere(
  units: readonly UnitDetails[],
  known: readonly CompanyUnit[],
  removedAt: string | null,
) {
  const keys = new Set(units.map(unitKeyOf));
  return known
    .flatMap(({ key, running }) => (keys.has(key) ? running : []))
    .filter(({ placement }) => removedAt === null || toMinute(removedAt) > toMinute(placement.placedAt));
}
