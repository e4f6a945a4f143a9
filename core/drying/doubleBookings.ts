// Units that are logged on two jobs at once, and so billed on both.
import { unitKeyOf } from "../input/identifier";
import type { JobLog } from "../records/jobLog";
import { groupBy } from "./groupBy";
import { toMinute } from "./stays";
import { unitHistories } from "./unitHistory";

const staysOn = (log: JobLog) =>
  unitHistories(log).flatMap((unit) =>
    unit.placements
      .filter(({ movedIn }) => !movedIn)
      .map(({ id, placedAt, stay: { removedAt } }) => ({
        ...{ id, unit, job: log.job, key: unitKeyOf(unit) },
        from: toMinute(placedAt),
        until: removedAt === null ? Infinity : toMinute(removedAt),
      })),
  );

/** The logs need only their chambers and equipment. */
export function doubleBookings(log: JobLog, otherJobs: readonly JobLog[]) {
  const elsewhere = groupBy(otherJobs.flatMap(staysOn), ({ key }) => key);
  return staysOn(log).flatMap((here) =>
    ((here.key && elsewhere.get(here.key)) || []).flatMap((there) => {
      const from = Math.max(here.from, there.from);
      const overlaps = from < Math.min(here.until, there.until);
      return overlaps ? { key: `${here.id} ${there.id}`, unit: here.unit, otherJob: there.job, from } : [];
    }),
  );
}

export type DoubleBooking = ReturnType<typeof doubleBookings>[number];
