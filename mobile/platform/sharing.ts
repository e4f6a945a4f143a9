// Hands a PDF to a folder that the user picks, or to the system's share sheet.
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { z } from "zod";
import type { Sharing } from "@/services/reports/ports";

const mimeType = "application/pdf";
const pickerCancelled = z.object({ code: z.enum(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"]) });

function freeName(folder: Directory, fileName: string) {
  const taken = new Set(folder.list().map((entry) => entry.name));
  let name = fileName;
  for (let copy = 2; taken.has(name); copy++) name = fileName.replace(/\.pdf$/, ` (${copy}).pdf`);
  return name;
}

export const sharing: Sharing = {
  async download({ fileName, bytes }) {
    try {
      const folder = await Directory.pickDirectoryAsync();
      folder.createFile(freeName(folder, fileName), mimeType).write(bytes);
      return true;
    } catch (error) {
      if (pickerCancelled.safeParse(error).success) return false;
      throw error;
    }
  },

  // The recipient sees the file's own name, so a named copy is shared. The other app may read it after the sheet
  // has closed, so it is left for the system to clear with the cache.
  async share({ fileName, bytes }) {
    const copy = new File(Paths.cache, "shared-reports", fileName);
    copy.create({ intermediates: true, overwrite: true });
    copy.write(bytes);
    await shareAsync(copy.uri, { mimeType, UTI: "com.adobe.pdf", dialogTitle: "Share the report" });
    return true;
  },
};
