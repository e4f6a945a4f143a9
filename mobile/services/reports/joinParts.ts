// Makes one PDF of a report's printed parts, with the footer and "Page x of y" on every page.
import { grayscale, ParseSpeeds, PDFDocument, StandardFonts } from "@cantoo/pdf-lib";
import { footerStrip, pageMargins } from "@restoration/core/report/paper";
import type { Bytes } from "../uploads/ports";

const numberSize = 7.5;
const numberBaseline = 16;
const footerGrey = 0.36;

const load = (bytes: Uint8Array) => PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fast, updateMetadata: false });

/**
 * The first sheet holds only the footer, typeset by the print engine, which can shape any script where pdf-lib
 * cannot. It is laid on each of the other pages and then dropped. `parts` is emptied, to free each one once it is read.
 */
export async function joinParts(parts: Uint8Array[], about: { title: string; author: string; at: Date }) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (let bytes = parts.shift(); bytes; bytes = parts.shift()) {
    const part = await load(bytes);
    for (const page of await pdf.copyPages(part, part.getPageIndices())) pdf.addPage(page);
  }
  const [footerSheet, ...pages] = pdf.getPages();
  if (!footerSheet || pages.length === 0) throw new Error("The print engine returned no pages");

  const { width, height } = footerSheet.getSize();
  const top = height - pageMargins.top;
  const footer = await pdf.embedPage(footerSheet, { left: 0, right: width, top, bottom: top - footerStrip.height });
  const font = await pdf.embedFont(StandardFonts.Helvetica);

  for (const [index, page] of pages.entries()) {
    const pageNumber = `Page ${index + 1} of ${pages.length}`;
    page.drawPage(footer, { x: 0, y: footerStrip.lift });
    page.drawText(pageNumber, {
      x: width - pageMargins.right - font.widthOfTextAtSize(pageNumber, numberSize),
      y: footerStrip.lift + numberBaseline,
      size: numberSize,
      font,
      color: grayscale(footerGrey),
    });
  }
  pdf.removePage(0);
  pdf.setTitle(about.title, { showInWindowTitleBar: true });
  pdf.setAuthor(about.author);
  pdf.setCreationDate(about.at);
  pdf.setModificationDate(about.at);
  const options = { useObjectStreams: false, updateFieldAppearances: false, objectsPerTick: ParseSpeeds.Fast };
  return (await pdf.save(options)) as Bytes;
}
