// Job data in, self-contained HTML out.
import { formatDateTime } from "../drying/calendar";
import { pointStatuses } from "../drying/dryStatus";
import { equipmentUnits } from "../drying/equipmentTime";
import { airSection } from "./airSection";
import { chamberSections } from "./chamberSections";
import { aboutSection, activitySection, notesSection } from "./closingSections";
import { cutIntoParts } from "./cutIntoParts";
import { documentFor } from "./document";
import { equipmentSection } from "./equipmentSection";
import { formSections } from "./formSections";
import { asOfPrinting, dotted, markup, sourceOf, typed } from "./markup";
import { paperFor } from "./paper";
import { photoSection } from "./photoSection";
import { reportTitle, type ReportData } from "./reportData";
import { summaryPage } from "./summaryPage";
import { visitSection } from "./visitSection";
import { quantitiesSection, workSection } from "./workSections";

/** Printed, its first sheet holds only the footer, which is then drawn on the other pages. */
export function renderReport(data: ReportData) {
  const { log, company, generatedAt, version } = data;
  const { clientName, claimNumber, jobNumber, address, timeZone } = log.job;
  const statuses = pointStatuses(log);
  const units = equipmentUnits(log, generatedAt);
  const paper = paperFor(company.lengthUnit);
  const title = `${reportTitle}: ${clientName}`;
  const generated = [`Generated ${formatDateTime(generatedAt, timeZone)}`, version?.name].filter(Boolean).join(" · ");
  const reference = claimNumber ? ["Claim ", typed(claimNumber)] : typed(address);

  const documentOf = documentFor(title, paper, `${clientName} · ${generated}`);
  const footerSheet = markup`<div class="footer-sheet">
    <p>${dotted(markup`<bdi class="job">${clientName}</bdi>`, jobNumber && ["Job ", typed(jobNumber)], reference)}</p>
    <p>${dotted(typed(company.name), generated)}</p></div>`;

  const sections = [
    markup`${asOfPrinting(footerSheet)}<div class="summary">${summaryPage(data, statuses, units)}</div>`,
    chamberSections(data, statuses),
    visitSection(data),
    airSection(data),
    equipmentSection(data, units),
    workSection(data),
    quantitiesSection(data),
    photoSection(data),
    notesSection(data),
    activitySection(data),
    aboutSection(data),
    ...formSections(data),
  ];

  return {
    paper,
    title,
    /** The summary first. */
    sections,
    /** Documents to print one after another, each built when it is asked for. */
    parts: () => cutIntoParts(sections, documentOf),
    /** The whole report as one document, of any size. */
    get html() {
      return documentOf(sourceOf(sections));
    },
  };
}
