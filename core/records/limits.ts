// The stated limits, shared so that a form refuses whatever the server would.
const megabyte = 1024 * 1024;

export const limits = {
  nameCharacters: 200,
  captionCharacters: 1_000,
  notesCharacters: 20_000,
  /** About 2,500 points of a finger's path. */
  signatureCharacters: 12_000,
  formListCharacters: 100_000,
  formPages: 10,
  syncChanges: 1_000,
  syncBytes: 4 * megabyte,
  /** The stored records that one sync's changes name, with those that they belong to. */
  namedRecordBytes: 6 * megabyte,
  photoBytes: 15 * megabyte,
  photoPixels: 50_000_000,
  logoBytes: 5 * megabyte,
  pdfBytes: 100 * megabyte,
  reportPhotos: 500,
  attemptsPerAddress: 10,
  attemptWindowMs: 15 * 60_000,
} as const;

/** "15 MB", "1.2 GB". */
export function formatBytes(bytes: number) {
  if (bytes > 0 && bytes < megabyte) return `${Math.ceil(bytes / 1024)} KB`;
  const megabytes = bytes / megabyte;
  return megabytes < 1024 ? `${Number(megabytes.toFixed(1))} MB` : `${Number((megabytes / 1024).toFixed(1))} GB`;
}
