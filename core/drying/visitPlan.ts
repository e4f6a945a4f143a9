// The order in which a visit reads a job.
import type { AirPlace } from "../records/airReading";
import type { Chamber } from "../records/chamber";
import type { JobLog } from "../records/jobLog";
import type { ReadingPoint } from "../records/readingPoint";
import { isRunning } from "./equipmentTime";

export type VisitStep =
  | { kind: "point"; key: string; chamber: Chamber; point: ReadingPoint }
  | { kind: "air"; key: string; chamber: Chamber | undefined; place: AirPlace };

const airStep = (place: AirPlace, chamber?: Chamber): VisitStep => ({
  kind: "air",
  key: `${place} ${chamber?.id ?? "site"}`,
  chamber,
  place,
});

/** Each chamber's air, the outlet of a dehumidifier running there, and its points; then the air to compare with. */
export function planVisit({
  chambers,
  points,
  equipment,
}: Pick<JobLog, "chambers" | "points" | "equipment">): VisitStep[] {
  const dehumidifiers = equipment.filter(({ type }) => type === "dehumidifier");
  const inChambers = chambers.flatMap((chamber) => [
    airStep("chamber", chamber),
    ...(dehumidifiers.some((unit) => unit.chamberId === chamber.id && isRunning(unit))
      ? [airStep("outlet", chamber)]
      : []),
    ...points
      .filter(({ chamberId, retiredAt }) => chamberId === chamber.id && retiredAt === null)
      .map((point): VisitStep => ({ kind: "point", key: point.id, chamber, point })),
  ]);
  // Equipment is often logged after the first readings, so a job with no dehumidifier yet is still asked for one outlet.
  return [
    ...inChambers,
    airStep("unaffected"),
    airStep("outside"),
    ...(dehumidifiers.length === 0 ? [airStep("outlet")] : []),
  ];
}
