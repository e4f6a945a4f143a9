// Prints a signed form for the customer, who is owed it whether or not the job is unlocked.
import { AppError } from "@restoration/core/protocol/errors";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { LengthUnit } from "@restoration/core/records/measures";
import type { SignedForm } from "@restoration/core/records/signedForm";
import { renderCustomerCopy } from "@restoration/core/report/customerCopy";
import { reportFileName } from "@restoration/core/report/fileName";
import { paperPages } from "@restoration/core/report/formSections";
import { largePrint } from "@restoration/core/report/photoBudget";
import type { PhotoLibrary } from "../photos/createPhotoLibrary";
import type { PrintingPorts } from "../reports/ports";

interface Dependencies {
  photos: PhotoLibrary;
  printing: PrintingPorts;
}

async function picturesOf(library: PhotoLibrary, log: JobLog, { photoIds }: SignedForm) {
  const pages = log.photos.filter(({ id }) => photoIds.includes(id));
  await library.fetchMissing(pages);
  const pictures = new Map<string, string>();
  for (const page of pages) {
    const picture = await library.printCopy(page, largePrint.longSide, largePrint.quality);
    if (!picture) throw new AppError("offline", "A page of this form is not on this phone yet. Sync, and try again");
    pictures.set(page.id, picture);
  }
  return pictures;
}

/** Resolves to false if the user calls it off. */
export async function shareCopy({ photos, printing }: Dependencies, log: JobLog, form: SignedForm, unit: LengthUnit) {
  const { job } = log;
  const copy = { form, timeZone: job.timeZone, lengthUnit: unit };
  const isOnPaper = form.photoIds.length > 0;
  const pages = isOnPaper ? paperPages(form, job.timeZone, await picturesOf(photos, log, form)) : undefined;
  const { html, paper, title } = renderCustomerCopy(copy, pages);

  const printed = await printing.printer.print({
    html,
    paper,
    onServer: isOnPaper ? null : copy,
    wholeReport: () => html,
  });
  if (!printed) return true;
  const about = { title, author: form.content.company, at: new Date(form.signedAt) };
  const bytes = await printing.joinParts([printed], about);
  return printing.sharing.share({ fileName: reportFileName(job, form.signedAt, title), bytes });
}
