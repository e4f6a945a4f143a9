// Adding, changing, moving, retiring and deleting a reading point.
import { describeContents } from "@restoration/core/drying/deletionLoss";
import {
  nextPointNumber,
  orderOf,
  pointName,
  pointNumbers,
  pointsBeside,
  standInName,
  typedName,
} from "@restoration/core/drying/points";
import { formatMoisture } from "@restoration/core/drying/units";
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import type { Edit } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { ReadingPoint } from "@restoration/core/records/readingPoint";
import { correctionEntry, differences, eventEntry, inChamber, type EditContext } from "../editContext";

export type PointDetails = Pick<ReadingPoint, "name" | "material" | "dryGoal" | "dryStandard"> &
  Partial<Pick<ReadingPoint, "meter" | "roomId" | "pin">>;
export type NewPoint = PointDetails & Pick<ReadingPoint, "chamberId" | "scale">;

/** "North wall in Basement" */
export function pointTitle(log: JobLog, point: Pick<ReadingPoint, "id" | "name" | "material" | "chamberId">) {
  return inChamber(log, pointName(log, point), point.chamberId);
}

export function addPoint(context: EditContext, point: NewPoint, id = context.newId()): Edit[] {
  const fields = { ...point, name: point.name || standInName(point.material), number: nextPointNumber(context.log) };
  const goal = formatMoisture(point.dryGoal, point.scale);
  return [
    { entity: "readingPoint", id, fields },
    eventEntry(context, "point", `Point added: ${pointTitle(context.log, { ...fields, id })}, dry goal ${goal}`),
  ];
}

/** What a point leaves behind when it changes room or chamber. */
function departure({ log, now }: EditContext, point: ReadingPoint, { chamberId, roomId }: Partial<ReadingPoint>) {
  if (chamberId === undefined) return roomId === undefined ? {} : { pin: null };
  // A reading can lie ahead of this phone's clock.
  const times = log.readings.filter(({ pointId }) => pointId === point.id).map(({ takenAt }) => Date.parse(takenAt));
  const left = { chamberId: point.chamberId, untilMs: Math.round(Math.max(now, ...times)) };
  return { pin: null, roomId: roomId ?? null, formerChambers: [...point.formerChambers, left] };
}

export function changePoint(
  context: EditContext,
  point: ReadingPoint,
  wanted: Partial<Omit<NewPoint, "scale" | "pin">>,
): Edit[] {
  const name = (wanted.name ?? typedName(point)) || standInName(wanted.material ?? point.material);
  const told = changedFields<ReadingPoint>(point, { ...wanted, name });
  if (isEmpty(told)) return [];
  const altersFigure = told.dryGoal !== undefined || (told.dryStandard !== undefined && point.dryStandard !== null);
  const entry = altersFigure ? correctionEntry : eventEntry;
  return [
    { entity: "readingPoint", id: point.id, fields: { ...told, ...departure(context, point, told) } },
    entry(context, "point", `${pointTitle(context.log, point)} changed: ${differences(context, point, told)}`),
  ];
}

/** The room goes with the pin, so that it cannot land on the map of one to which a colleague has moved the point. */
export const pinPoint = ({ id }: ReadingPoint, place: Pick<ReadingPoint, "roomId" | "pin">): Edit[] => [
  { entity: "readingPoint", id, fields: place },
];

/** Moves a point one place in the walk through its room. Only it is written, so a colleague's reordering stands. */
export function reorderPoint({ log }: EditContext, point: ReadingPoint, step: -1 | 1): Edit[] {
  const walk = pointsBeside(log, point);
  const index = walk.findIndex(({ id }) => id === point.id);
  const [passed, beyond] = [walk[index + step], walk[index + 2 * step]].map((other) => other && orderOf(log, other));
  if (passed === undefined) return [];
  const order = beyond === undefined || beyond === passed ? passed + step / 2 : (passed + beyond) / 2;
  return [{ entity: "readingPoint", id: point.id, fields: { order } }];
}

/** Stores the numbers that are only worked out, where deleting these points would shift them. */
export function keepNumbers(log: JobLog, isGoing: (point: ReadingPoint) => boolean): Edit[] {
  const points = log.points.filter((point) => !isGoing(point));
  const [before, after] = [pointNumbers(log), pointNumbers({ points })];
  if (points.every(({ id }) => before.get(id) === after.get(id))) return [];
  return points
    .filter(({ id, number }) => number !== before.get(id))
    .map(({ id }) => ({ entity: "readingPoint", id, fields: { number: before.get(id) } }));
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
    ...keepNumbers(context.log, ({ id }) => id === point.id),
  ];
}
