// The work performed, entry by entry, and the quantities that it and the equipment add up to.
import { formatShortDateTime } from "../drying/calendar";
import { dayRuleSentences } from "../drying/equipmentTime";
import { groupBy } from "../drying/groupBy";
import { authorName } from "../records/labels";
import { citeDates, citeMap, citeNumbers, formatTotal } from "../work/citations";
import { quantities, workEvidence, workQuantities, type Evidence } from "../work/quantities";
import { formatQuantity } from "../work/workUnits";
import { dotted, markup, summaryPart, typed, type Content } from "./markup";
import { noFigure, sectionHeading, subline, table, unbroken, type Column } from "./parts";
import type { ReportData } from "./reportData";

const evidenceColumns: Column[] = [
  { head: "Rooms", width: 22 },
  { head: "Points", width: 8 },
  { head: "Photos", width: 8 },
];
const quantityColumn: Column = { head: "Quantity", width: 12 };

const codeOf = ({ code }: { code: string }) => code && markup`<span class="quiet"> · ${typed(code)}</span>`;

const evidenceCells = ({ rooms, points, photos, maps }: Evidence): Content[] => [
  rooms.length > 0 ? rooms.map((name, index) => [index > 0 && ", ", typed(name)]) : noFigure,
  citeNumbers(points) || noFigure,
  photos.length + maps.length > 0 ? [citeNumbers(photos), maps.map((room) => subline(typed(citeMap(room))))] : noFigure,
];

export function workSection({ log, company, members }: ReportData) {
  if (log.work.length === 0) return null;
  const { job } = log;
  const evidenceOf = workEvidence(log);
  const rows = log.work.map((entry) => [
    [formatShortDateTime(entry.performedAt, job), subline(entry.afterHours && "After hours")],
    [
      typed(entry.name),
      codeOf(entry),
      subline(typed(authorName(members, entry.loggedBy))),
      entry.note && markup`<p class="typed">${entry.note}</p>`,
    ],
    formatQuantity(entry, company.lengthUnit),
    ...evidenceCells(evidenceOf([entry])),
  ]);
  const columns = [{ head: "When", width: 16 }, { head: "Work" }, quantityColumn, ...evidenceColumns];
  return markup`<section>${sectionHeading("Work performed")}${table(columns, [{ rows }])}</section>`;
}

export function quantitiesSection({ log, company, generatedAt }: ReportData) {
  const byGroup = groupBy(quantities(log, company, generatedAt), ({ group }) => group);
  if (byGroup.size === 0) return null;
  const groups = [...byGroup].map(([title, rows]) => ({
    title,
    rows: rows.map((row) => [
      [typed(row.name), codeOf(row), subline(row.detail && unbroken(row.detail.split(/(?<=[,:]) /).map(typed)))],
      markup`<b>${formatTotal(row)}</b>`,
      citeDates(row.dates, log.job),
      ...evidenceCells(row),
    ]),
  }));
  const columns = [{ head: "Item" }, quantityColumn, { head: "Dates", width: 14 }, ...evidenceColumns];
  const key =
    byGroup.has("Equipment") &&
    markup`<p class="key">${dayRuleSentences[log.job.equipmentDayRule]}
      Equipment cites the points, and the photos of drying, where it stood.</p>`;
  return markup`<section>${sectionHeading("Quantities")}${table(columns, groups)}${key}</section>`;
}

/** The summary has its own table of equipment days. */
export function workInBrief({ log, company }: ReportData) {
  const items = workQuantities(log, company).map((row) => [
    typed(row.name),
    row.detail && ` (${row.detail.toLowerCase()})`,
    markup` <b>${formatTotal(row).replace(" ", "\u00A0")}</b>`,
  ]);
  return summaryPart("Work", items.length > 0 && markup`<h3>Work</h3><p class="notes">${dotted(...items)}</p>`);
}
