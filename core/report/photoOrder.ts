// Where each photo is filed, and the one order and numbering that the app and the report share.
import { groupBy } from "../drying/groupBy";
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

export type Filing = Pick<Photo, "stage" | "chamberId" | "pointId">;

/** A photo of a point is wherever that point is, also after the point has moved. */
export function filingOf({ points }: JobLog, { stage, chamberId, pointId }: Photo): Filing {
  const point = pointId ? points.find(({ id }) => id === pointId) : undefined;
  return { stage, pointId, chamberId: point?.chamberId ?? chamberId };
}

/** "Basement · North wall". Empty for a photo that is filed nowhere. */
export function placeName(log: JobLog, photo: Photo) {
  const { chamberId, pointId } = filingOf(log, photo);
  const names = [
    log.chambers.find(({ id }) => id === chamberId)?.name,
    log.points.find(({ id }) => id === pointId)?.name,
  ];
  return names.filter(Boolean).join(" · ");
}

const stageRank = ({ stage }: Photo) => (stage ? photoStage.options.indexOf(stage) : photoStage.options.length);

/** Every photo: by place, then stage, then time. */
export function photoGroups(log: JobLog): PhotoGroup[] {
  const { chambers, photos } = log;
  const placeOf = (photo: Photo) => filingOf(log, photo).chamberId;
  const byPlace = groupBy(
    [...photos].sort((left, right) => stageRank(left) - stageRank(right)),
    placeOf,
  );
  return [...chambers, { id: null, name: "General" }].flatMap(({ id, name }) => {
    const filed = byPlace.get(id);
    return filed ? [{ id, name, photos: filed }] : [];
  });
}

/** What the report's Photos section holds, in its order. */
export function reportPhotos(log: JobLog) {
  const large = new Set(largePhotos(log));
  return photoGroups(log).flatMap(({ photos }) => photos.filter((photo) => photo.inReport && !large.has(photo)));
}

/** By id. A photo that is left out of the report, or printed large, has no number. */
export const photoNumbers = (log: JobLog) => new Map(reportPhotos(log).map(({ id }, index) => [id, index + 1]));
