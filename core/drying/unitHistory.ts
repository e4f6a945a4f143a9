// Where each of a job's units stood, and when: in one place at a time.
import { detailsOf, type Equipment, type UnitDetails } from "../records/equipment";
import type { JobLog } from "../records/jobLog";
import { staysByUnit, toMinute, unitIdOf, type Some, type Stay } from "./stays";

/** A unit's time in one chamber. Its `removedAt` is when it left that chamber. */
export interface Placement extends Equipment {
  movedIn: boolean;
  movedOut: boolean;
  /** More than one where two phones told the same thing. */
  records: Some<Equipment>;
  stay: Stay;
}

export interface UnitHistory extends UnitDetails {
  /** It lasts through moves and corrections. Look a stored one up with `findUnit`. */
  id: string;
  /** Oldest first. */
  placements: Placement[];
  latest: Placement;
  running: boolean;
}

export const isRunning = ({ removedAt }: Pick<Placement, "removedAt">) => removedAt === null;

function placementsOf(stay: Stay, details: UnitDetails): Placement[] {
  const [first, ...moves] = stay.records;
  const end = stay.removedAt;
  const stops: Some<Equipment>[] = [[first]];
  for (const move of moves) {
    // Off site means off site: a move that another phone dated after the removal did not happen.
    if (end !== null && toMinute(move.placedAt) > toMinute(end)) continue;
    const last = stops.at(-1);
    if (last?.[0].chamberId === move.chamberId) last.push(move);
    else stops.push([move]);
  }
  const timeOf = (index: number) =>
    stops.slice(0, index + 1).reduce((latest, [{ placedAt }]) => (placedAt > latest ? placedAt : latest), "");
  return stops.map((records, index) => {
    const movedOut = index < stops.length - 1;
    const times = { placedAt: timeOf(index), removedAt: movedOut ? timeOf(index + 1) : end };
    return { ...records[0], ...details, ...times, movedIn: index > 0, movedOut, records, stay };
  });
}

/** In the order of their first arrival. */
export const unitHistories = ({ equipment }: Pick<JobLog, "equipment">): UnitHistory[] =>
  staysByUnit(equipment).flatMap(({ id, records, stays }) => {
    // A move's copy of the details may predate another phone's correction.
    const details = detailsOf(records.findLast(({ arrival }) => arrival !== "moved") ?? records[0]);
    const placements = stays.flatMap((stay) => placementsOf(stay, details));
    const latest = placements.at(-1);
    return latest ? { id, ...details, placements, latest, running: isRunning(latest) } : [];
  });

/** By any id that the unit has had, on any phone, or by that of any of its records. */
export const findUnit = <Unit extends Pick<UnitHistory, "placements">>(units: readonly Unit[], id: string | null) =>
  units.find(({ placements }) =>
    placements.some(({ stay }) => stay.records.some((record) => record.id === id || unitIdOf(record) === id)),
  );

export const allPlacements = (log: Pick<JobLog, "equipment">) =>
  unitHistories(log).flatMap(({ placements }) => placements);

/** The other units' placements that left the site in the same minute as this one. */
export const removedWith = (placements: readonly Placement[], { id, removedAt, movedOut }: Placement) =>
  removedAt === null || movedOut
    ? []
    : placements.filter(
        (other) =>
          other.id !== id && !other.movedOut && other.removedAt && toMinute(other.removedAt) === toMinute(removedAt),
      );
