// A person's answer about times that the server could only guess.
import { formatDateTime } from "@restoration/core/drying/calendar";
import type { Estimate } from "@restoration/core/drying/estimatedTimes";
import { groupBy } from "@restoration/core/drying/groupBy";
import type { Edit } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { correctionEntry, eventEntry, type EditContext } from "../editContext";

/** Moves all of them together, so that the first falls at `firstAt`. */
export function settleEstimate(
  context: EditContext,
  { entry, times, first, work, span }: Estimate,
  firstAt: string,
): Edit[] {
  const answered: Edit = { entity: "activity", id: entry.id, fields: { deletedAt: toInstant(context.now) } };
  const shiftMs = Date.parse(firstAt) - Date.parse(first);
  if (shiftMs === 0) return [answered, eventEntry(context, "clock", `Estimated times confirmed: ${work}, ${span}`)];

  const moves = [...groupBy(times, ({ record }) => record)].map(([{ entity, id }, own]) => {
    const fields = Object.fromEntries(own.map(({ field, at }) => [field, toInstant(Date.parse(at) + shiftMs)]));
    return { entity, id, fields, picked: Object.keys(fields) } as Edit;
  });
  const start = formatDateTime(firstAt, context.log.job.timeZone);
  const text = `Times corrected for a wrong clock: ${work}, estimated at ${span}, moved together to begin ${start}`;
  return [...moves, correctionEntry(context, "clock", text), answered];
}
