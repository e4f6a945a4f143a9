// Writes a unit's stay on site so that all of its records tell one story.
import { removeAllTimeOf, removeAllTimes, toMinute, unitIdOf, type Stay } from "@restoration/core/drying/stays";
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import type { Edit, FieldsOf } from "@restoration/core/records/entities";
import type { Equipment } from "@restoration/core/records/equipment";
import type { JobLog } from "@restoration/core/records/jobLog";

export type Wanted = FieldsOf<"equipment">;

export function editRecord(record: Equipment, wanted: Wanted): Edit[] {
  const fields = changedFields<Wanted>(record, wanted);
  return isEmpty(fields) ? [] : [{ entity: "equipment", id: record.id, fields }];
}

/** A colleague's clock can be a little ahead, and nothing ends before it began. */
export const notBefore = (time: string, { placedAt }: { placedAt: string }) => (time < placedAt ? placedAt : time);

/** For a unit that is said to be running since before a Remove all, which would otherwise take it. */
export const sparedSince = ({ equipment }: JobLog, placedAt: string): Wanted =>
  removeAllTimes(equipment).some((time) => time > placedAt) ? { inRemoveAll: false } : {};

/**
 * Every record carries the removal, so that it outlives the deletion of a move or of a chamber.
 * A move that came in two halves becomes one fact. `wantedOf` gives what else changes in each record.
 */
export function writeStay({ records, removedAt }: Stay, wantedOf: (record: Equipment) => Wanted = () => ({})) {
  const wasTakenOut = records.some(({ takenOutAt }) => takenOutAt !== null);
  return records.flatMap((record, index) => {
    const wanted = wantedOf(record);
    const placedAt = wanted.placedAt ?? record.placedAt;
    const hasLeft = removedAt !== null && (index === 0 || toMinute(removedAt) >= toMinute(placedAt));
    const end = hasLeft ? notBefore(removedAt, { placedAt }) : null;
    // Other units may end by a later Remove all that only this record tells of.
    const tellsOfOthers = wasTakenOut && end !== null && end < (removeAllTimeOf(record) ?? "");
    return editRecord(record, {
      ...(index > 0 && { arrival: "moved", unitId: unitIdOf(records[0]) }),
      ...(!tellsOfOthers && { removedAt: end }),
      ...(wasTakenOut && { takenOutAt: end }),
      ...wanted,
    });
  });
}
