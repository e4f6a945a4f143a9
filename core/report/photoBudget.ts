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

/** For a paper form, whose handwriting must read across a page however many photos there are. */
export const largePrint: PrintSize = { longSide: 1600, quality: 0.7 };
/** What the maps' photos share. Their pins are vectors, and stay sharp at any size. */
const mapsBytes = 1_200_000;

const mapPhotoIds = ({ rooms }: JobLog) => rooms.flatMap(({ mapPhotoId }) => mapPhotoId ?? []);
const sharpestUnder = (share: number, detail = 1) => sizes.find(({ bytes }) => bytes * detail <= share) ?? smallest;

/** The size for a photo that is printed large. */
export function largePrintOf(log: JobLog, photoId: string): PrintSize {
  const maps = mapPhotoIds(log);
  return maps.includes(photoId) ? sharpestUnder(mapsBytes / maps.length) : largePrint;
}

const bytesOf = (dataUri?: string | null) => ((dataUri?.length ?? 0) * 3) / 4;

/** A generous guess at what the fonts, tables, charts, maps, large pictures and logo take. */
function bytesBesidePhotos(log: JobLog, logo: string | null, large: ReadonlyMap<string, string>) {
  const { job, readings, airReadings, photos, points, rooms } = log;
  // Each different character is embedded once, which counts for notes in Chinese or Japanese.
  const fonts = 550_000 + 600 * new Set(job.notes).size;
  const maps = 2_000 * rooms.length + 1_000 * points.filter(({ pin }) => pin).length;
  // A map is drawn twice, and not every print engine is known to store its photo once.
  const pictures = [logo, logo, ...large.values(), ...mapPhotoIds(log).map((id) => large.get(id))];
  const rows = 250 * (readings.length + airReadings.length) + 1_000 * photos.length;
  return fonts + rows + maps + pictures.reduce((sum, picture) => sum + bytesOf(picture), 0);
}

/**
 * Gives a function that makes one photo's copy. What a plain photo leaves unspent goes to those after it, and each
 * copy's size is guessed from the ones before, so that most photos are encoded only once.
 */
export function createPhotoBudget(
  log: JobLog,
  photoCount: number,
  logo: string | null,
  large = new Map<string, string>(),
) {
  let bytesLeft = budgetBytes * Math.max(1, photoCount / photosPerBudget) - bytesBesidePhotos(log, logo, large);
  let photosLeft = photoCount;
  /** How these photos' bytes compare with the table's. */
  let detail = 1;

  return async (encode: (size: PrintSize) => Promise<string | undefined>) => {
    const share = bytesLeft / photosLeft;
    // One busy photo may borrow from the many still to come.
    const ceiling = Math.min(1.5 * share, share * (1 + (photosLeft - 1) / 20));

    let size = sharpestUnder(share, detail);
    let copy = await encode(size);
    while (bytesOf(copy) > ceiling && size !== smallest) {
      size = sharpestUnder(share, bytesOf(copy) / size.bytes);
      copy = await encode(size);
    }
    if (copy) detail = 0.7 * detail + (0.3 * bytesOf(copy)) / size.bytes;
    bytesLeft -= bytesOf(copy);
    photosLeft--;
    return copy;
  };
}
