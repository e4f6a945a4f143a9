// Signs that drying has stopped, or has gone on past its goal.
import type { JobLog } from "../records/jobLog";
import type { Reading } from "../records/reading";
import { countDry, isDryingDone, type PointStatus } from "./dryStatus";
import { groupBy } from "./groupBy";
import { isRunning, type Placement } from "./unitHistory";
import type { LoggedVisit } from "./visits";

/** Each wet point with its last reading at each of the last three visits that read it, newest first. */
export function wetTrends(statuses: readonly PointStatus[], visits: readonly LoggedVisit[]) {
  const byPoint = new Map<string, Reading[]>(
    statuses.flatMap(({ point, state }) => (state === "wet" ? [[point.id, []]] : [])),
  );
  for (const { readings } of byPoint.size > 0 ? visits : []) {
    const lastOfEach = new Map(readings.map((reading) => [reading.pointId, reading]));
    for (const [pointId, reading] of lastOfEach) byPoint.get(pointId)?.push(reading);
  }
  return statuses.flatMap(({ point }) => {
    const [latest, previous, earlier] = (byPoint.get(point.id) ?? []).reverse();
    if (!latest) return [];
    const isStalled = earlier !== undefined && latest.value >= earlier.value;
    const isRising = previous !== undefined && latest.value > previous.value;
    return { point, latest, previous, earlier, isStalled, isRising };
  });
}

/** The chambers with units running and nothing left to dry. One with no points goes by the whole job. */
export function dryButRunning(
  { chambers }: Pick<JobLog, "chambers">,
  statuses: readonly PointStatus[],
  placements: readonly Placement[],
) {
  const byChamber = groupBy(statuses, ({ point }) => point.chamberId);
  return chambers.flatMap((chamber) => {
    const count = countDry(byChamber.get(chamber.id) ?? statuses);
    const running = placements.filter((placement) => placement.chamberId === chamber.id && isRunning(placement));
    // Where every point was torn out, what lay behind them is being dried.
    return count.dry > 0 && isDryingDone(count) && running.length > 0 ? { chamber, running } : [];
  });
}
