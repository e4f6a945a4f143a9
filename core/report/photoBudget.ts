// Sizes the photos' printed copies so that the report fits in an e-mail: 10 MB for each 200, sharper when few.
import type { JobLog } from "../records/jobLog";

const budgetBytes = 10_000_000;
const photosPerBudget = 200;

interface PrintSize {
  longSide: number;
  quality: number;
}

/** Sharpest first, each with about the bytes that a detailed photo takes at that size. */
const sizes = [
  { longSide: 1600, quality: 0.8, bytes: 400_000 },
  { longSide: 1280, quality: 0.75, bytes: 230_000 },
  { longSide: 1100, quality: 0.7, bytes: 150_000 },
  { longSide: 960, quality: 0.62, bytes: 100_000 },
  { longSide: 840, quality: 0.55, bytes: 70_000 },
  { longSide: 740, quality: 0.5, bytes: 52_000 },
  { longSide: 660, quality: 0.45, bytes: 40_000 },
  { longSide: 600, quality: 0.38, bytes: 30_000 },
  { longSide: 600, quality: 0.25, bytes: 22_000 },
  { longSide: 600, quality: 0.12, bytes: 13_000 },
] as const;
const smallest = sizes[9];

/** For a map or a paper form, whose handwriting must read across a page however many photos there are. */
export const largePrint: PrintSize = { longSide: 1600, quality: 0.7 };

const bytesOf = (dataUri?: string | null) => ((dataUri?.length ?? 0) * 3) / 4;

/** A generous guess at what the fonts, tables, charts and logo take. */
function bytesBesidePhotos({ job, readings, airReadings, photos }: JobLog, logo: string | null) {
  // Each different character is embedded once, which counts for notes in Chinese or Japanese.
  const fonts = 550_000 + 600 * new Set(job.notes).size;
  return fonts + 250 * (readings.length + airReadings.length) + 1_000 * photos.length + 2 * bytesOf(logo);
}

/**
 * Gives a function that makes one photo's copy. What a plain photo leaves unspent goes to those after it, and each
 * copy's size is guessed from the ones before, so that most photos are encoded only once.
 */
export function createPhotoBudget(log: JobLog, photoCount: number, logo: string | null, large: string[] = []) {
  let bytesLeft = budgetBytes * Math.max(1, photoCount / photosPerBudget) - bytesBesidePhotos(log, logo);
  for (const copy of large) bytesLeft -= bytesOf(copy);
  let photosLeft = photoCount;
  /** How these photos' bytes compare with the table's. */
  let detail = 1;

  return async (encode: (size: PrintSize) => Promise<string | undefined>) => {
    const share = bytesLeft / photosLeft;
    // One busy photo may borrow from the many still to come.
    const ceiling = Math.min(1.5 * share, share * (1 + (photosLeft - 1) / 20));
    const sharpestWithin = (ratio: number) => sizes.find(({ bytes }) => bytes * ratio <= share) ?? smallest;

    let size = sharpestWithin(detail);
    let copy = await encode(size);
    while (bytesOf(copy) > ceiling && size !== smallest) {
      size = sharpestWithin(bytesOf(copy) / size.bytes);
      copy = await encode(size);
    }
    if (copy) detail = 0.7 * detail + (0.3 * bytesOf(copy)) / size.bytes;
    bytesLeft -= bytesOf(copy);
    photosLeft--;
    return copy;
  };
}
