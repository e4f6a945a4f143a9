// A job's quantities, readings or photos as a file, made on the phone under the same right as its report.
import { dayOf } from "@restoration/core/drying/calendar";
import { csvFile } from "@restoration/core/export/csv";
import { exportFileName, photoFileNames } from "@restoration/core/export/fileNames";
import { quantitiesTable, readingsTable } from "@restoration/core/export/jobTables";
import { AppError } from "@restoration/core/protocol/errors";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { Photo } from "@restoration/core/records/photo";
import { strToU8, Zip, ZipPassThrough } from "fflate";
import type { PhotoLibrary } from "../photos/createPhotoLibrary";
import { readReportable, type ReportSources } from "../reports/readReportable";
import { syncBriefly } from "../sync/syncBriefly";
import { photoPath } from "../uploads/paths";
import type { MediaPorts } from "../uploads/ports";
import type { ExportedFile } from "./ports";

export type JobExport = "Quantities" | "Readings" | "Photos";
type Sources = ReportSources & { photos: PhotoLibrary; media: MediaPorts };

const tables = { Quantities: quantitiesTable, Readings: readingsTable };
/** The library writes no ZIP64, so it stops short of 4 GB. */
const mostZipBytes = 4e9;

const zipOf =
  ({ media }: Sources, log: JobLog, photos: Photo[]): ExportedFile["write"] =>
  async (append) => {
    const names = photoFileNames(log);
    const pieces: Uint8Array[] = [];
    const zip = new Zip((error, piece) => {
      if (error) throw error;
      pieces.push(piece);
    });
    let size = 0;
    for (const photo of photos) {
      const bytes = await media.files.read(photoPath(photo));
      if (!bytes) throw new AppError("file_missing", "A photo left this phone during the export. Try again");
      size += bytes.length;
      if (size > mostZipBytes) throw new AppError("too_large", "These photos pass 4 GB. Use the company's export");
      const entry = new ZipPassThrough(names.get(photo.id) ?? photo.id);
      zip.add(entry);
      entry.push(bytes, true);
      // Outside the library's callback, where a full disk's error would be caught and lost.
      pieces.splice(0).forEach((piece) => append(piece));
    }
    zip.end();
    pieces.forEach((piece) => append(piece));
  };

/** Null if some photos cannot be had, and the user will not go without them. */
export async function exportJob(
  sources: Sources,
  jobId: string,
  what: JobExport,
  acceptMissing: (count: number) => Promise<boolean>,
): Promise<ExportedFile | null> {
  await syncBriefly(sources, jobId);
  const { data, obstacle } = await readReportable(sources, jobId);
  // Only the PDF limits the number of photos.
  if (obstacle && obstacle.code !== "too_large") throw obstacle;
  const { log } = data;
  const named = (extension: string) =>
    exportFileName(log.job.clientName, what, dayOf(data.generatedAt, log.job.timeZone), extension);

  if (what !== "Photos") {
    const bytes = strToU8(csvFile(tables[what](data)));
    return { fileName: named("csv"), mimeType: "text/csv", write: async (append) => append(bytes) };
  }
  const missing = new Set(await sources.photos.fetchMissing(log.photos));
  const photos = log.photos.filter((photo) => !missing.has(photo));
  if (photos.length === 0)
    throw new AppError("file_missing", "None of the photos is on this phone. Connect and try again");
  if (missing.size > 0 && !(await acceptMissing(missing.size))) return null;
  return { fileName: named("zip"), mimeType: "application/zip", write: zipOf(sources, log, photos) };
}
