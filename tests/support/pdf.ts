// Reads a PDF as its recipient would: each page's words, where they stand, and its pictures.
import { getDocumentProxy, getResolvedPDFJS } from "unpdf";

const tidy = (text) => text.replace(/\s+/g, " ").trim();

async function withPdf(bytes, work) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages = await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
  return work(pages, pdf).finally(() => pdf.loadingTask.destroy());
}

async function readPage(page) {
  const { items } = await page.getTextContent();
  const [, , width, height] = page.view;
  const runs = items
    .filter(({ str }) => str.trim())
    .map(({ str, transform: [, , , , left, y], width }) => ({ text: str, left, right: left + width, y }));
  return { width, height, runs, text: tidy(items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join("")) };
}

/** Text has single spaces in place of line breaks and the gaps between cells. */
export const readPdf = (bytes) =>
  withPdf(bytes, async (pdfPages, pdf) => {
    const pages = await Promise.all(pdfPages.map(readPage));
    return { pages, text: pages.map(({ text }) => text).join(" "), info: (await pdf.getMetadata()).info };
  });

/** The pixel size of each picture drawn, in order. */
export const pictureSizes = (bytes) =>
  withPdf(bytes, async (pages) => {
    const { OPS } = await getResolvedPDFJS();
    const sizes = [];
    for (const page of pages) {
      const { fnArray, argsArray } = await page.getOperatorList();
      for (const [index, operator] of fnArray.entries()) {
        if (operator === OPS.paintImageXObject) sizes.push({ width: argsArray[index][1], height: argsArray[index][2] });
      }
    }
    return sizes;
  });
