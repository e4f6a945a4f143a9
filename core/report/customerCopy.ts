// One signed form as a document of its own. It holds nothing of the job but what the customer signed.
import { formatDateTime } from "../drying/calendar";
import type { LengthUnit } from "../records/measures";
import { formTitles, type PrintedForm } from "../records/signedForm";
import { documentFor } from "./document";
import { signedPage } from "./formSections";
import { dotted, markup, sourceOf, typed, type Content } from "./markup";
import { paperFor } from "./paper";

interface Copy {
  form: PrintedForm;
  timeZone: string;
  lengthUnit: LengthUnit;
}

/** Like a report, it starts with a footer sheet. `pages` are for a form that was signed on paper. */
export function renderCustomerCopy({ form, timeZone, lengthUnit }: Copy, pages: Content = signedPage(form, timeZone)) {
  const paper = paperFor(lengthUnit);
  const title = formTitles[form.type];
  const about = `Customer's copy · Signed ${formatDateTime(form.signedAt, timeZone)}`;
  const body = markup`<div class="footer-sheet"><p><bdi class="job">${title}</bdi></p>
    <p>${dotted(typed(form.content.company), about)}</p></div>${pages}`;
  return { paper, title, html: documentFor(title, paper, `${title} · ${about}`)(sourceOf(body)) };
}
