// A job's points as people meet them: numbered, in walking order, and each in its place.
import type { JobLog } from "../records/jobLog";
import type { Reading } from "../records/reading";
import type { ReadingPoint } from "../records/readingPoint";
import { cached } from "./cached";

type Points = Pick<JobLog, "points">;

/**
 * Each point's number, by id. Of two that phones gave one number, the older keeps it and the other takes the next that
 * is free. A point from version 1.0.0 has none, and follows the point made before it.
 */
export const pointNumbers = ({ points }: Points) => numbersOf(points);

const numbersOf = cached((points: ReadingPoint[]): ReadonlyMap<string, number> => {
  const holders = new Map<number, string>();
  for (const { id, number } of points) if (number !== null && !holders.has(number)) holders.set(number, id);
  const numbers = new Map<string, number>();
  let previous = 0;
  for (const { id, number: stored } of points) {
    let number = stored ?? previous + 1;
    while ((holders.get(number) ?? id) !== id) number++;
    holders.set(number, id);
    numbers.set(id, (previous = number));
  }
  return numbers;
});

export const nextPointNumber = (log: Points) => Math.max(0, ...pointNumbers(log).values()) + 1;

/** What a point with no typed name is called. It is stored, since version 1.0.0 needs a name. */
export const standInName = (material: string) => material || "Point";
export const typedName = ({ name, material }: Pick<ReadingPoint, "name" | "material">) =>
  name === standInName(material) ? "" : name;

/** "#3 North wall" */
export const pointLabel = (log: Points, { id, name }: Pick<ReadingPoint, "id" | "name">) =>
  `#${pointNumbers(log).get(id) ?? nextPointNumber(log)} ${name}`;

/** For a sentence or a control. A name that was not typed tells no two points apart, so it has the number too. */
export const pointName = (log: Points, point: Pick<ReadingPoint, "id" | "name" | "material">) =>
  typedName(point) || pointLabel(log, point);

/** Its material, unless that is its name. */
export const materialBeside = ({ name, material }: ReadingPoint) => (name === material ? "" : material);

/** The room of a point or a placement. Two phones' edits can leave it naming one in another chamber, which is none. */
export const roomOf = ({ rooms }: Pick<JobLog, "rooms">, placed: { chamberId: string; roomId: string | null }) =>
  rooms.find(({ id, chamberId }) => id === placed.roomId && chamberId === placed.chamberId);

export const orderOf = (log: Points, { id, order }: ReadingPoint) => order ?? pointNumbers(log).get(id) ?? 0;

/** Room by room, with those in no room last. */
export function pointsInOrder({ points, rooms = [] }: Points & Partial<Pick<JobLog, "rooms">>) {
  const keyed = points.map((point) => {
    const room = roomOf({ rooms }, point);
    return { point, room: room ? rooms.indexOf(room) : rooms.length, order: orderOf({ points }, point) };
  });
  return keyed.sort((left, right) => left.room - right.room || left.order - right.order).map(({ point }) => point);
}

/** The points of the same room, or of the same chamber and no room, in order. */
export const pointsBeside = (log: Pick<JobLog, "points" | "rooms">, point: ReadingPoint) =>
  pointsInOrder(log).filter(
    (other) => other.chamberId === point.chamberId && roomOf(log, other) === roomOf(log, point),
  );

/** Finds the chamber in which a reading's point was when it was taken. Null if that chamber has been deleted. */
export function chamberOfReading({ points, chambers }: Pick<JobLog, "points" | "chambers">) {
  const byId = new Map(points.map((point) => [point.id, point]));
  return ({ pointId, takenAt }: Pick<Reading, "pointId" | "takenAt">) => {
    const point = byId.get(pointId);
    const then = point?.formerChambers.find(({ untilMs }) => Date.parse(takenAt) <= untilMs) ?? point;
    return chambers.find(({ id }) => id === then?.chamberId)?.id ?? null;
  };
}
