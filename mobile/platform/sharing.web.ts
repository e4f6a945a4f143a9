// Downloads a PDF, or shares it where the browser can share files.
import type { NamedPdf, Sharing } from "@/services/reports/ports";

// Safari starts reading the address only after the user has agreed to the download.
const addressLifeMs = 60_000;
/** A download shows no dialog and ends at once, so the second half of a double tap would start another. */
const doubleTapMs = 600;

const asFile = ({ fileName, bytes }: NamedPdf) => new File([bytes.slice()], fileName, { type: "application/pdf" });

export async function downloadBlob(blob: Blob, fileName: string) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), addressLifeMs);
  await new Promise((resolve) => setTimeout(resolve, doubleTapMs));
  return true;
}

const download = (pdf: NamedPdf) => downloadBlob(asFile(pdf), pdf.fileName);

async function share(pdf: NamedPdf) {
  const files = [asFile(pdf)];
  if (!navigator.canShare?.({ files })) return download(pdf);
  try {
    await navigator.share({ files });
    return true;
  } catch (error) {
    if (!(error instanceof DOMException)) throw error;
    // A browser refuses to share once the tap is a few seconds old, as it is after a slow fetch.
    return error.name === "AbortError" ? false : download(pdf);
  }
}

export const sharing: Sharing = { download, share };
