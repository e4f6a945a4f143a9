// How long each unit ran. Days are started 24-hour periods of its placements added up.
import { equipmentType, type Equipment, type EquipmentType } from "../records/equipment";
import { equipmentLabels } from "../records/labels";
import { dayMs, hourMs } from "./calendar";
import { groupBy } from "./groupBy";

export const equipmentDayRule =
  "Equipment days are started 24-hour periods. A unit's time in every chamber is added up before rounding.";

export interface EquipmentUnit {
  id: string;
  /** Oldest first. */
  placements: Equipment[];
  /** The last placement, whose type and label name the unit. */
  latest: Equipment;
  running: boolean;
  /** Unrounded. */
  hours: number;
  days: number;
}

export const unitIdOf = (placement: Equipment) => placement.unitId ?? placement.id;

export const isRunning = (placement: Equipment) => placement.removedAt === null;

/** "Air mover AM-3" */
export const equipmentName = ({ type, label }: Pick<Equipment, "type" | "label">) =>
  `${equipmentLabels[type]} ${label}`.trim();

/** A placement that was never removed runs until `now`. */
export function placementSpan({ placedAt, removedAt }: Equipment, now: number) {
  const from = Date.parse(placedAt);
  return { from, until: Math.max(from, removedAt === null ? now : Date.parse(removedAt)) };
}

/** Two phones can move one unit while offline. Time in which its placements overlap counts once. */
function runningMs(placements: readonly Equipment[], now: number) {
  let total = 0;
  let countedUntil = -Infinity;
  for (const placement of placements) {
    const { from, until } = placementSpan(placement, now);
    total += Math.max(0, until - Math.max(from, countedUntil));
    countedUntil = Math.max(countedUntil, until);
  }
  return total;
}

/** Takes a log's placements, oldest first. */
export const equipmentUnits = (equipment: readonly Equipment[], now: number): EquipmentUnit[] =>
  [...groupBy(equipment, unitIdOf)].map(([id, placements]) => {
    const elapsed = runningMs(placements, now);
    const running = placements.some(isRunning);
    const days = Math.max(Math.ceil(elapsed / dayMs), running ? 1 : 0);
    return { id, placements, latest: placements.at(-1) ?? placements[0], running, hours: elapsed / hourMs, days };
  });

/** To a tenth, upwards: a unit a minute into its second day must not read "24 hours, 2 days". */
export const roundHoursUp = (hours: number) => Math.ceil(Math.round(hours * hourMs) / (hourMs / 10)) / 10;

interface EquipmentTotal {
  type: EquipmentType;
  units: number;
  days: number;
}

/** Only the types that were used. */
export const equipmentDaysByType = (units: readonly EquipmentUnit[]): EquipmentTotal[] =>
  equipmentType.options.flatMap((type) => {
    const ofType = units.filter(({ latest }) => latest.type === type);
    return ofType.length ? [{ type, units: ofType.length, days: ofType.reduce((sum, { days }) => sum + days, 0) }] : [];
  });
