import { readFile } from "node:fs/promises";
import { photosIn, readPdf } from "../../support/pdf";

/** The PDF that `action` makes the browser download. */
export async function downloadedReport(page, action) {
  const [download] = await Promise.all([page.waitForEvent("download", { timeout: 120_000 }), action()]);
  const bytes = await readFile(await download.path());
  return { bytes, fileName: download.suggestedFilename(), photos: await photosIn(bytes), ...(await readPdf(bytes)) };
}
