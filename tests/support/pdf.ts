// Reads a PDF as its recipient would: each page's words, where they stand, and its pictures.
import { PDFDocument, PDFName } from "@cantoo/pdf-lib";
import { getDocumentProxy } from "unpdf";

const tidy = (text) => text.replace(/\s+/g, " ").trim();

async function readPage(page) {
  const { items } = await page.getTextContent();
  const [, , width, height] = page.view;
  const runs = items
    .filter(({ str }) => str.trim())
    .map(({ str, transform: [, , , , left, y], width }) => ({ text: str, left, right: left + width, y }));
  return { width, height, runs, text: tidy(items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join("")) };
}

/** Text has single spaces in place of line breaks and the gaps between cells. */
export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1).then(readPage)),
  );
  const { info } = await pdf.getMetadata();
  await pdf.loadingTask.destroy();
  return { pages, text: pages.map(({ text }) => text).join(" "), info };
}

/** Each different JPEG in the file, with its size in pixels. */
export async function photosIn(bytes) {
  const { context } = await PDFDocument.load(new Uint8Array(bytes));
  const entry = (stream, name) => stream.dict?.get(PDFName.of(name));
  return context
    .enumerateIndirectObjects()
    .filter(([, stream]) => entry(stream, "Filter") === PDFName.of("DCTDecode"))
    .map(([, stream]) => ({
      width: entry(stream, "Width").asNumber(),
      height: entry(stream, "Height").asNumber(),
      jpeg: stream.getContents(),
    }));
}
