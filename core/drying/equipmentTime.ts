// How long each unit ran, to the minute, and the days that this makes by the job's rule.
import { equipmentType } from "../records/equipment";
import type { EquipmentDayRule } from "../records/equipmentRules";
import type { JobLog } from "../records/jobLog";
import type { LengthUnit } from "../records/measures";
import { addDays, dayMs, dayOf, daysBetween, daysFromTo, hourMs } from "./calendar";
import { groupBy } from "./groupBy";
import { toMinute } from "./stays";
import { unitHistories, type Placement, type UnitHistory } from "./unitHistory";
import { billingSize } from "./unitSize";

const addedUp = "A unit's time in every chamber is added up before rounding.";

export const dayRuleSentences: Record<EquipmentDayRule, string> = {
  periods: `Equipment days are started 24-hour periods. ${addedUp}`,
  exact: `Equipment days are the exact time run, to a hundredth of a day. ${addedUp}`,
  dates: "Equipment days are the calendar dates on which a unit ran. Each date counts once for each unit.",
};

export interface EquipmentUnit extends UnitHistory {
  /** Unrounded. */
  hours: number;
  days: number;
}

/** A placement that was never removed runs until `now`. */
export function placementSpan({ placedAt, removedAt }: Placement, now: number) {
  const from = toMinute(placedAt);
  return { from, until: Math.max(from, toMinute(removedAt ?? now)) };
}

/** The first and last date of each stretch, with no date in two. A unit removed on the stroke of midnight did not run on the new day. */
function dateRanges(placements: readonly Placement[], timeZone: string, now: number) {
  const ranges: [first: string, last: string][] = [];
  for (const { from, until } of placements.map((each) => placementSpan(each, now)).sort((a, b) => a.from - b.from)) {
    const [placed, last] = [dayOf(from, timeZone), dayOf(Math.max(from, until - 1), timeZone)];
    const listed = ranges.at(-1)?.[1] ?? "";
    if (last > listed) ranges.push([listed >= placed ? addDays(listed, 1) : placed, last]);
  }
  return ranges;
}

/** The dates up to today on which any of these placements ran, oldest first. */
export function datesRunning(placements: readonly Placement[], timeZone: string, now: number) {
  const today = dayOf(now, timeZone);
  return dateRanges(placements, timeZone, now).flatMap(([first, last]) =>
    daysFromTo(first, last < today ? last : today),
  );
}

const toHundredth = (days: number) => Math.round(days * 100) / 100;

export function equipmentUnits(log: Pick<JobLog, "job" | "equipment">, now: number): EquipmentUnit[] {
  const { equipmentDayRule, timeZone } = log.job;
  return unitHistories(log).map((unit) => {
    const elapsed = unit.placements
      .map((placement) => placementSpan(placement, now))
      .reduce((sum, { from, until }) => sum + until - from, 0);
    const daysBy = {
      periods: () => Math.max(Math.ceil(elapsed / dayMs), unit.running ? 1 : 0),
      exact: () => toHundredth(elapsed / dayMs),
      dates: () =>
        dateRanges(unit.placements, timeZone, now).reduce((sum, range) => sum + daysBetween(...range) + 1, 0),
    };
    return { ...unit, hours: elapsed / hourMs, days: daysBy[equipmentDayRule]() };
  });
}

/** To a tenth, upwards: a unit a minute into its second day must not read "24 hours, 2 days". */
export const roundHoursUp = (hours: number) => Math.ceil(Math.round(hours * hourMs) / (hourMs / 10)) / 10;

export const totalDays = (units: readonly EquipmentUnit[]) =>
  toHundredth(units.reduce((sum, { days }) => sum + days, 0));

/** One entry for each billing size that was used, by type and then from small to large. */
export const equipmentDaysBySize = (units: readonly EquipmentUnit[], lengthUnit: LengthUnit) =>
  [...groupBy(units, (unit) => billingSize(unit, lengthUnit).label).values()]
    .map((same) => ({ ...billingSize(same[0], lengthUnit), type: same[0].type, units: same, days: totalDays(same) }))
    .sort(
      (left, right) =>
        equipmentType.options.indexOf(left.type) - equipmentType.options.indexOf(right.type) || left.rank - right.rank,
    );
