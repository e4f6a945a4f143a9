// The signed forms, each from a new page and exactly as it was shown.
import { dayOf, formatDateTime, formatDay, zoneName } from "../drying/calendar";
import { formTitles, formType, type PrintedForm, type SignedForm } from "../records/signedForm";
import { splitRows } from "../signing/rows";
import { isOvertaken, overtakenNote, signersOf } from "../signing/standing";
import { padViewBox } from "../signing/strokes";
import { dotted, markup, typed, type Content } from "./markup";
import { facts, sectionHeading, subline, table } from "./parts";
import type { ReportData } from "./reportData";

const gap = markup`<p>Page not available.<br>Its photo was deleted, or was not on this device.</p>`;

const signedTime = ({ signedAt }: PrintedForm, timeZone: string) =>
  `${formatDateTime(signedAt, timeZone)} (${zoneName(timeZone)} time)`;

export function signedPage(form: PrintedForm, timeZone: string, note?: Content) {
  const { company, contact, findings, lists, wording, ...content } = form.content;
  const twoCells = (rows: string) => splitRows(rows).map(([label, value]): [string, Content] => [label, typed(value)]);
  const signatures = signersOf(form).map(
    ({ role, name, strokes }) => markup`<div><svg viewBox="${padViewBox}"><path d="${strokes}"/></svg>
      <p><b>${typed(name)}</b>, ${role.toLowerCase()}${subline(`${formTitles[form.type]} signed ${signedTime(form, timeZone)}`)}</p></div>`,
  );
  return markup`<div class="form">${sectionHeading(formTitles[form.type], formatDay(dayOf(form.signedAt, timeZone)))}
    ${note}<div class="gallery of-2">
      <div><p class="company">${typed(company)}</p><p class="typed quiet">${typed(contact)}</p></div>
      ${facts(twoCells(content.facts))}</div>
    ${findings && markup`<p class="findings typed">${findings}</p>`}
    ${lists.map(({ heading, rows }) =>
      table([{ head: heading }, { head: "" }], [{ rows: splitRows(rows).map((row) => row.map(typed)) }]),
    )}
    <p class="wording typed">${wording}</p><div class="signatures gallery of-2 whole">${signatures}</div></div>`;
}

export const paperPages = (form: SignedForm, timeZone: string, pictures: ReportData["pictures"], note?: Content) =>
  form.photoIds.map((id, index, { length }) => {
    const picture = pictures.get(id);
    const aside = dotted("Signed on paper", length > 1 && `sheet ${index + 1} of ${length}`);
    return markup`<div class="form">${sectionHeading(formTitles[form.type], aside)}
      ${subline(["Signed by ", typed(form.customerName), `, ${signedTime(form, timeZone)}`])}${index === 0 && note}
      <div class="frame">${picture ? markup`<img src="${picture}" alt="">` : gap}</div></div>`;
  });

/** One section for each type. A void form is owned up to in a line, and its text is left out. */
export const formSections = ({ log, pictures }: ReportData) =>
  formType.options.map((type) => {
    const { timeZone } = log.job;
    const forms = log.signedForms.filter((form) => form.type === type);
    const voided = forms.flatMap(({ customerName, signedAt, voidedAt, voidReason }) =>
      voidedAt
        ? markup`<p class="key">The form signed by ${typed(customerName)} on ${formatDateTime(signedAt, timeZone)} was voided
            on ${formatDateTime(voidedAt, timeZone)}: ${typed(voidReason ?? "")}</p>`
        : [],
    );
    const pages = forms
      .filter(({ voidedAt }) => voidedAt === null)
      .flatMap((form) => {
        const note = isOvertaken(form, log) && markup`<p class="overtaken">${overtakenNote}</p>`;
        return form.photoIds.length > 0 ? paperPages(form, timeZone, pictures, note) : signedPage(form, timeZone, note);
      });
    if (pages.length > 0) return [pages, voided];
    return voided.length > 0 && markup`<section>${sectionHeading(formTitles[type], "None stands")}${voided}</section>`;
  });
