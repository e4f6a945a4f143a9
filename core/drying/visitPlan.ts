// The order in which a visit reads a job.
import type { AirPlace } from "../records/airReading";
import type { Chamber } from "../records/chamber";
import type { JobLog } from "../records/jobLog";
import type { ReadingPoint } from "../records/readingPoint";
import { dehumidifiersIn, dehumidifiersOf, type Dehumidifier } from "./outlets";
import { pointName, pointsInOrder } from "./points";

export type VisitStep =
  | { kind: "point"; key: string; chamber: Chamber; point: ReadingPoint; name: string }
  | { kind: "air"; key: string; chamber: Chamber | undefined; place: AirPlace; unit: Dehumidifier | undefined };

export const airStepKey = (place: AirPlace, chamberId?: string | null, unitId?: string | null) =>
  [place, chamberId ?? "site", unitId].filter(Boolean).join(" ");

const airStep = (place: AirPlace, chamber?: Chamber, unit?: Dehumidifier): VisitStep => ({
  kind: "air",
  key: airStepKey(place, chamber?.id, unit?.id),
  chamber,
  place,
  unit,
});

/**
 * Each chamber's air, the outlet of each dehumidifier running there, and its points; then the air to compare with.
 * A visit entered afterwards passes its time, and gets the units and points of then.
 */
export function planVisit(log: JobLog, past?: string): VisitStep[] {
  const dehumidifiers = dehumidifiersOf(log);
  const points = pointsInOrder(log);
  const isInUse = ({ retiredAt }: ReadingPoint) => retiredAt === null || (past !== undefined && past <= retiredAt);
  const inChambers = log.chambers.flatMap((chamber) => [
    airStep("chamber", chamber),
    ...dehumidifiersIn(dehumidifiers, chamber.id, past).map((unit) => airStep("outlet", chamber, unit)),
    ...points
      .filter((point) => point.chamberId === chamber.id && isInUse(point))
      .map((point): VisitStep => ({ kind: "point", key: point.id, chamber, point, name: pointName(log, point) })),
  ]);
  // Equipment is often logged after the first readings, so a job with no dehumidifier yet is still asked for one outlet.
  return [
    ...inChambers,
    airStep("unaffected"),
    airStep("outside"),
    ...(dehumidifiers.length === 0 ? [airStep("outlet")] : []),
  ];
}
