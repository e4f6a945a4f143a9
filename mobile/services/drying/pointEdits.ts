// Adding, changing, retiring and deleting a reading point.
import { describeContents } from "@restoration/core/drying/deletionLoss";
import { formatMoisture } from "@restoration/core/drying/units";
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import type { Edit } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { ReadingPoint } from "@restoration/core/records/readingPoint";
import { correctionEntry, differences, eventEntry, inChamber, type EditContext } from "../editContext";

export type PointDetails = Pick<ReadingPoint, "name" | "material" | "dryGoal" | "dryStandard">;
export type NewPoint = PointDetails & Pick<ReadingPoint, "chamberId" | "scale">;

export const pointTitle = (log: Pick<JobLog, "chambers">, point: Pick<ReadingPoint, "name" | "chamberId">) =>
  inChamber(log, point.name, point.chamberId);

export const addPoint = (context: EditContext, point: NewPoint, id = context.newId()): Edit[] => [
  { entity: "readingPoint", id, fields: point },
  eventEntry(
    context,
    "point",
    `Point added: ${pointTitle(context.log, point)}, dry goal ${formatMoisture(point.dryGoal, point.scale)}`,
  ),
];

export function changePoint(context: EditContext, point: ReadingPoint, wanted: Partial<PointDetails>): Edit[] {
  const fields = changedFields(point, wanted);
  if (isEmpty(fields)) return [];
  const altersFigure = fields.dryGoal !== undefined || (fields.dryStandard !== undefined && point.dryStandard !== null);
  const entry = altersFigure ? correctionEntry : eventEntry;
  return [
    { entity: "readingPoint", id: point.id, fields },
    entry(context, "point", `${pointTitle(context.log, point)} changed: ${differences(context, point, fields)}`),
  ];
}

export const retirePoint = (
  context: EditContext,
  point: ReadingPoint,
  fields: { retiredAt: string; retiredReason: string },
): Edit[] => [
  { entity: "readingPoint", id: point.id, fields },
  eventEntry(
    context,
    "point",
    `Point removed: ${pointTitle(context.log, point)}. ${fields.retiredReason}`,
    fields.retiredAt,
  ),
];

export const restorePoint = (context: EditContext, point: ReadingPoint): Edit[] => [
  { entity: "readingPoint", id: point.id, fields: { retiredAt: null, retiredReason: "" } },
  eventEntry(context, "point", `Point back in use: ${pointTitle(context.log, point)}`),
];

export function deletePoint(context: EditContext, point: ReadingPoint): Edit[] {
  const contents = describeContents(context.log, point.id);
  const text = `Point deleted: ${pointTitle(context.log, point)}`;
  return [
    { entity: "readingPoint", id: point.id, fields: { deletedAt: toInstant(context.now) } },
    contents ? correctionEntry(context, "point", `${text}, with ${contents}`) : eventEntry(context, "point", text),
  ];
}
