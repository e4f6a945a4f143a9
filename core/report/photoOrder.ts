// Where each photo is filed, and the one order and numbering that the app and the report share.
import { groupBy } from "../drying/groupBy";
import { pointLabel, roomOf } from "../drying/points";
import type { Fields } from "../records/defineEntity";
import { allKinds } from "../records/entities";
import type { JobLog } from "../records/jobLog";
import { photoStage, type Photo } from "../records/photo";

export interface PhotoGroup {
  /** Null for the photos that are filed nowhere. */
  id: string | null;
  name: string;
  photos: Photo[];
}

/** The photos that another record prints large, such as a map or a paper form. */
export function largePhotos(log: JobLog) {
  const lists: Record<string, unknown> = log;
  const ids = new Set(
    allKinds.flatMap(({ list, printsLarge }) =>
      list && printsLarge ? (lists[list.name] as Fields[]).flatMap(printsLarge) : [],
    ),
  );
  return log.photos.filter(({ id }) => ids.has(id));
}

export type Filing = Pick<Photo, "stage" | "chamberId" | "roomId" | "pointId">;

/** A photo of a point is wherever that point is, also after the point has moved. */
function placeOf(log: JobLog, photo: Photo) {
  const point = photo.pointId ? log.points.find(({ id }) => id === photo.pointId) : undefined;
  const chamberId = point?.chamberId ?? photo.chamberId ?? log.rooms.find(({ id }) => id === photo.roomId)?.chamberId;
  const chamber = log.chambers.find(({ id }) => id === chamberId);
  const room = chamber && ((point && roomOf(log, point)) ?? roomOf(log, { ...photo, chamberId: chamber.id }));
  return { chamber, room, point };
}

export function filingOf(log: JobLog, photo: Photo): Filing {
  const { chamber, room } = placeOf(log, photo);
  return { stage: photo.stage, chamberId: chamber?.id ?? null, roomId: room?.id ?? null, pointId: photo.pointId };
}

/** A chamber is often named after its main room. */
const joinNames = (...names: (string | undefined)[]) => [...new Set(names)].filter(Boolean).join(" · ");

/** "Basement · Laundry · #3 North wall". Empty for a photo that is filed nowhere. */
export function placeName(log: JobLog, photo: Photo) {
  const { chamber, room, point } = placeOf(log, photo);
  return joinNames(chamber?.name, room?.name, point && pointLabel(log, point));
}

const stageRank = ({ stage }: Photo) => (stage ? photoStage.options.indexOf(stage) : photoStage.options.length);

/** Every photo: by room, then stage, then time. A chamber's own photos follow its rooms'. */
export function photoGroups(log: JobLog): PhotoGroup[] {
  const byStage = [...log.photos].sort((left, right) => stageRank(left) - stageRank(right));
  const byPlace = groupBy(byStage, (photo) => {
    const { chamber, room } = placeOf(log, photo);
    return (room ?? chamber)?.id ?? null;
  });
  const places = log.chambers.flatMap((chamber) => [
    ...log.rooms
      .filter(({ chamberId }) => chamberId === chamber.id)
      .map(({ id, name }) => ({ id, name: joinNames(chamber.name, name) })),
    chamber,
  ]);
  return [...places, { id: null, name: "General" }].flatMap(({ id, name }) => {
    const photos = byPlace.get(id);
    return photos ? [{ id, name, photos }] : [];
  });
}

/** What the report's Photos section holds, in its order. */
export function reportPhotos(log: JobLog) {
  const large = new Set(largePhotos(log));
  return photoGroups(log).flatMap(({ photos }) => photos.filter((photo) => photo.inReport && !large.has(photo)));
}

/** By id. A photo that is left out of the report, or printed large, has no number. */
export const photoNumbers = (log: JobLog) => new Map(reportPhotos(log).map(({ id }, index) => [id, index + 1]));
