// What deleting a record would take from a job, in words, for the warning and for Activity.
import { countRecords, recordsUnder } from "../records/deletion";
import type { SyncedRecord } from "../records/entities";
import { equipmentName } from "../records/equipment";
import type { JobLog } from "../records/jobLog";
import { countOf } from "../records/labels";
import { equipmentUnits, totalDays } from "./equipmentTime";
import { unitHistories } from "./unitHistory";

const recordsUnderIn = (log: JobLog, id: string) => recordsUnder([id], Object.values(log).flat() as SyncedRecord[]);

/** "2 points, 8 readings". Empty when nothing lies under the record. */
export const describeContents = (log: JobLog, id: string) => countRecords(recordsUnderIn(log, id));

/** A move goes with the chamber that it led to. The unit was still on site, so its hours fall to the chamber before. */
export function describeUndoneMoves(log: JobLog, chamberId: string) {
  const moved = unitHistories(log).filter(({ placements }) =>
    placements.some((placement) => placement.chamberId === chamberId && placement.movedIn),
  );
  return moved.length > 0
    ? `Counted in the chamber before, as if never moved: ${moved.map(equipmentName).join(", ")}.`
    : "";
}

/** Sentences that name all that goes with the record. A unit that also stood elsewhere keeps its days there. */
export function describeLoss(log: JobLog, id: string, now: number) {
  const under = recordsUnderIn(log, id);
  const goneIds = new Set([id, ...under.map((record) => record.id)]);
  const staying = log.equipment.filter((placement) => !goneIds.has(placement.id));
  const days = totalDays(equipmentUnits(log, now)) - totalDays(equipmentUnits({ ...log, equipment: staying }, now));
  const contents = countRecords(under);
  return [
    contents && `Deleted with it: ${contents}.`,
    days > 0 && `${countOf(days, "equipment day")} will be lost.`,
    describeUndoneMoves(log, id),
  ]
    .filter(Boolean)
    .join(" ");
}
