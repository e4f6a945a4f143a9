// The edits behind the two forms that can make a chamber or a point on the way.
import { newRecord } from "@restoration/core/drying/forms";
import { standInName } from "@restoration/core/drying/points";
import { AppError } from "@restoration/core/protocol/errors";
import type { Edit } from "@restoration/core/records/entities";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { EditContext } from "../editContext";
import { addChamber } from "./chamberEdits";
import { addPoint, changePoint, type NewPoint, type PointDetails } from "./pointEdits";
import { addReading, type ReadingDetails } from "./readingEdits";

export function livePoint({ points }: JobLog, pointId: string) {
  const point = points.find(({ id }) => id === pointId);
  if (!point) throw new AppError("deleted", "That point has been deleted. Choose another");
  return point;
}

/** `chamberName` is used when `chamberId` is `newRecord`. */
export type PlacedPoint = NewPoint & { chamberName: string };

export function addPlacedPoint(context: EditContext, { chamberName, ...point }: PlacedPoint) {
  const isNewChamber = point.chamberId === newRecord;
  if (!isNewChamber && !context.log.chambers.some(({ id }) => id === point.chamberId)) {
    throw new AppError("deleted", "That chamber has been deleted. Choose another");
  }
  const chamberId = isNewChamber ? context.newId() : point.chamberId;
  const id = context.newId();
  const edits = [
    ...(isNewChamber ? addChamber(context, { name: chamberName, areaSqm: null }, chamberId) : []),
    ...addPoint(context, { ...point, chamberId }, id),
  ];
  return { edits, point: { ...point, id, chamberId, name: point.name || standInName(point.material) } };
}

export function addReadingAtNewPoint(context: EditContext, newPoint: PlacedPoint, details: ReadingDetails): Edit[] {
  const { edits, point } = addPlacedPoint(context, newPoint);
  return [...edits, ...addReading(context, point, details)];
}

export function addReadingAtPoint(
  context: EditContext,
  pointId: string,
  pointChanges: Partial<PointDetails>,
  details: ReadingDetails,
): Edit[] {
  const point = livePoint(context.log, pointId);
  return [...changePoint(context, point, pointChanges), ...addReading(context, point, details)];
}
