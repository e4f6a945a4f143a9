// Hands a PDF to the system's save-file dialog, or to its share sheet.
import { errorCodes, isErrorWithCode, saveDocuments } from "@react-native-documents/picker";
import { AppError } from "@restoration/core/protocol/errors";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { explainFullDisk } from "@/database/storageFailure";
import type { NamedPdf, Sharing } from "@/services/reports/ports";
import { sharedReports } from "./files";
import { writeWhole } from "./wholeFiles";

const mimeType = "application/pdf";

/**
 * The share sheet and iOS's dialog use the file's own name. Another app may read it after the sheet has closed, so it
 * is left for the system to clear with the cache, or to be erased with the account.
 */
function namedCopy({ fileName, bytes }: NamedPdf) {
  const copy = new File(sharedReports(), fileName);
  writeWhole(copy, bytes);
  return copy.uri;
}

/** Resolves to false if the user calls it off. */
export async function saveThroughDialog(uri: string, fileName: string, mimeType: string) {
  try {
    const [{ error }] = await saveDocuments({ sourceUris: [uri], fileName, mimeType, copy: true });
    if (error) throw new AppError("unavailable", "It could not be saved there. Choose another place", { cause: error });
    return true;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return false;
    throw explainFullDisk(error);
  }
}

export const sharing: Sharing = {
  download: async (pdf) => saveThroughDialog(namedCopy(pdf), pdf.fileName, mimeType),

  async share(pdf) {
    await shareAsync(namedCopy(pdf), { mimeType, UTI: "com.adobe.pdf", dialogTitle: "Share the PDF" });
    return true;
  },
};
