// Changing and deleting photos. Adding one also keeps its files: see savePhoto.
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import type { Edit, FieldsOf } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import { photoTime, type Photo } from "@restoration/core/records/photo";
import { filingOf, type Filing } from "@restoration/core/report/photoOrder";
import { correctionEntry, type EditContext } from "../editContext";

type PhotoDetails = Pick<FieldsOf<"photo">, "caption" | "inReport" | keyof Filing>;

/** Pass only what was edited, so that a colleague's changes to the rest stand. */
export const changePhoto = (id: string, fields: PhotoDetails, startedFrom?: PhotoDetails): Edit[] => [
  { entity: "photo", id, fields, startedFrom },
];

/** What the photos have in common. A field on which they differ is left out. */
export function sharedFiling(log: JobLog, photos: readonly Photo[]): Partial<Filing> {
  const [first, ...others] = photos.map((photo) => filingOf(log, photo));
  const isShared = (name: string) =>
    others.every((each) => each[name as keyof Filing] === first?.[name as keyof Filing]);
  return Object.fromEntries(Object.entries(first ?? {}).filter(([name]) => isShared(name)));
}

/** Each photo keeps what `wanted` leaves out. A place is written whole, so that two phones cannot mix halves of one. */
export const refilePhotos = (log: JobLog, photos: readonly Photo[], wanted: Partial<Filing>): Edit[] =>
  photos.flatMap((photo) => {
    const filed = filingOf(log, photo);
    const { stage, ...moved } = changedFields(filed, wanted);
    const place = !isEmpty(moved) && { ...filed, ...moved };
    return stage === undefined && !place ? [] : changePhoto(photo.id, { ...place, stage });
  });

/** The insurer is told that the time is a person's word, and not the camera's. */
export function setPhotoTime(context: EditContext, photo: Photo, takenAt: string): Edit[] {
  if (takenAt === photo.takenAt && !photo.undated) return [];
  const fields = { takenAt, undated: false };
  const [before, after] = [photo, { ...photo, ...fields }].map((each) => photoTime(each, context.log.job));
  return [
    { entity: "photo", id: photo.id, fields, picked: ["takenAt"] },
    correctionEntry(
      context,
      "photo",
      `Photo${photo.caption && ` “${photo.caption}”`}: time set by hand to ${after}. It read: ${before}`,
    ),
  ];
}

export const deletePhoto = ({ now }: Pick<EditContext, "now">, id: string): Edit[] => [
  { entity: "photo", id, fields: { deletedAt: toInstant(now) } },
];
