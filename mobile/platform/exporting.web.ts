// Gathers an export in blobs, which a browser moves to its disk when they grow large, and downloads it.
import type * as phone from "./exporting";
import { downloadBlob } from "./sharing.web";

export const loadJobExport: typeof phone.loadJobExport = () => import("@/services/export/exportJob");

export const saveFile: typeof phone.saveFile = async ({ fileName, mimeType, write }) => {
  const parts: Blob[] = [];
  await write((bytes) => parts.push(new Blob([bytes.slice()])));
  return downloadBlob(new Blob(parts, { type: mimeType }), fileName);
};
