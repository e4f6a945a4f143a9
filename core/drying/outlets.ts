// The dehumidifiers whose outlets are read, and what each is called.
import type { JobLog } from "../records/jobLog";
import { airPlaceLabels } from "../records/labels";
import type { AirPlace } from "../records/airReading";
import { findUnit, unitHistories, type Placement } from "./unitHistory";

export interface Dehumidifier {
  id: string;
  /** Its identifier. One that has none is numbered, if the job has several. */
  name: string;
  placements: Placement[];
}

export function dehumidifiersOf(log: JobLog): Dehumidifier[] {
  const units = unitHistories(log).filter(({ latest }) => latest.type === "dehumidifier");
  return units.map(({ id, latest, placements }, index) => ({
    id,
    name: latest.label || (units.length > 1 ? `no. ${index + 1}` : ""),
    placements,
  }));
}

/** Those that stood in the chamber at a time, or that still do. */
export function dehumidifiersIn(units: readonly Dehumidifier[], chamberId: string | null, time?: string) {
  const isThere = ({ placedAt, removedAt }: Placement) =>
    time === undefined ? removedAt === null : placedAt <= time && time <= (removedAt ?? time);
  return units.filter(({ placements }) => placements.some((each) => each.chamberId === chamberId && isThere(each)));
}

/** An outlet reading that names no unit is that of the only one that stood there. */
export function outletUnit(
  units: readonly Dehumidifier[],
  { unitId, chamberId, takenAt }: { unitId: string | null; chamberId: string | null; takenAt: string },
) {
  if (unitId !== null) return findUnit(units, unitId);
  const [only, another] = dehumidifiersIn(units, chamberId, takenAt);
  return another ? undefined : only;
}

/** "Dehumidifier outlet DH-04", "Outside" */
export const airPlaceName = ({ place, unit }: { place: AirPlace; unit: Dehumidifier | undefined }) =>
  `${airPlaceLabels[place]} ${unit?.name ?? ""}`.trim();
