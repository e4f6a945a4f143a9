// Writes an export to the cache piece by piece, and hands it to the system's save-file dialog.
import { File, Paths } from "expo-file-system";
import { explainFullDisk, phoneIsFull } from "@/database/storageFailure";
import type * as jobExport from "@/services/export/exportJob";
import type { ExportedFile, SaveFile } from "@/services/export/ports";
import { saveThroughDialog } from "./sharing";

// eslint-disable-next-line @typescript-eslint/no-require-imports -- So that the app's start evaluates neither CSV nor ZIP code.
export const loadJobExport = async () => require("@/services/export/exportJob") as typeof jobExport;

async function fill(file: File, write: ExportedFile["write"]) {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  let size = 0;
  await write((bytes) => {
    try {
      handle.writeBytes(bytes);
    } catch (error) {
      throw explainFullDisk(error);
    }
    size += bytes.length;
  }).finally(() => handle.close());
  // A nearly full Android phone cuts a file and reports no error.
  if (file.size !== size) throw phoneIsFull();
}

export const saveFile: SaveFile = async ({ fileName, mimeType, write }) => {
  const file = new File(Paths.cache, "exports", fileName);
  try {
    await fill(file, write);
    return await saveThroughDialog(file.uri, fileName, mimeType);
  } catch (error) {
    throw explainFullDisk(error);
  } finally {
    if (file.exists) file.delete();
  }
};
