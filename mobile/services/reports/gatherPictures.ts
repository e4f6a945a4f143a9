// The logo and the photos' printed copies, fetched first where this phone lacks them.
import { AppError, hasCode } from "@restoration/core/protocol/errors";
import type { JobLog } from "@restoration/core/records/jobLog";
import { createPhotoBudget, largePrintOf } from "@restoration/core/report/photoBudget";
import { largePhotos, reportPhotos } from "@restoration/core/report/photoOrder";
import type { PhotoLibrary } from "../photos/createPhotoLibrary";

/** What could not be had, and so would be missing from the report. */
export interface MissingPictures {
  photos: number;
  logo: boolean;
}

export type ReportProgress =
  { step: "checking" | "printing" | "saving" } | { step: "fetching" | "sizing"; done: number; total: number };

export async function gatherPictures(library: PhotoLibrary, log: JobLog, tell: (progress: ReportProgress) => void) {
  const large = largePhotos(log);
  const photos = [...large, ...reportPhotos(log)];
  const logo = await library.logo.dataUri().catch((error: unknown) => {
    if (!(error instanceof AppError) || hasCode(error, "storage_full")) throw error;
    return undefined;
  });
  const absent = new Set(await library.fetchMissing(photos, (done, total) => tell({ step: "fetching", done, total })));
  const present = photos.slice(large.length).filter((photo) => !absent.has(photo));

  const pictures = new Map<string, string>();
  for (const photo of large) {
    const { longSide, quality } = largePrintOf(log, photo.id);
    const copy = await library.printCopy(photo, longSide, quality);
    if (copy) pictures.set(photo.id, copy);
  }
  const fitToBudget = createPhotoBudget(log, present.length, logo ?? null, pictures);
  for (const [index, photo] of present.entries()) {
    tell({ step: "sizing", done: index + 1, total: present.length });
    const copy = await fitToBudget(({ longSide, quality }) => library.printCopy(photo, longSide, quality));
    if (copy) pictures.set(photo.id, copy);
  }
  const gaps = photos.map(({ id }) => id).filter((id) => !pictures.has(id));
  const missing: MissingPictures = { photos: gaps.length, logo: logo === undefined };
  return { logo: logo ?? null, pictures, gaps, missing };
}
