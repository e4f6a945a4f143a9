// The first page: who, where, what was lost, and the figures that an invoice rests on.
import { dayOf, formatDay } from "../drying/calendar";
import { countDry, dryingOutcome, isDryingDone, type PointStatus } from "../drying/dryStatus";
import { equipmentDaysByType, type EquipmentUnit } from "../drying/equipmentTime";
import { visitDays } from "../drying/progress";
import { formatArea } from "../drying/units";
import type { Job } from "../records/job";
import { authorName, categoryLabels, equipmentLabels, waterClassLabels } from "../records/labels";
import { dotted, markup, typed, type Content } from "./markup";
import { facts, noFigure, notRecorded, subline, table } from "./parts";
import { reportPhotos } from "./photoOrder";
import { reportTitle, type ReportData } from "./reportData";

const masthead = ({ company, logo }: ReportData) => markup`<header>
  ${logo && markup`<img src="${logo}" alt="">`}
  <p class="company">${typed(company.name)}</p>
  <div class="contact"><p class="typed">${typed(company.address)}</p>
    <p>${dotted(typed(company.phone), typed(company.email))}</p></div></header>`;

function keyFigures({ log }: ReportData, statuses: PointStatus[], units: EquipmentUnit[]) {
  const { dry, total } = countDry(statuses);
  const figures: [noun: string, count: number][] = [
    ["Visit day", visitDays(log).length],
    ["Moisture reading", log.readings.length],
    ["Equipment day", units.reduce((sum, { days }) => sum + days, 0)],
    ["Photo", reportPhotos(log).length],
  ];
  const cell = (figure: string, label: string) => markup`<p><b>${figure}</b> ${label}</p>`;
  const cells = [
    ...(total > 0 ? [cell(`${dry} of ${total}`, "Points at dry goal")] : []),
    ...figures
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => cell(count.toLocaleString("en-US"), count === 1 ? noun : `${noun}s`)),
  ];
  // One figure alone is no summary.
  return cells.length > 1 && markup`<div class="figures">${cells}</div>`;
}

const panel = (title: string, content: Content) => markup`<div><h3>${title}</h3>${content}</div>`;
const sideBySide = (...panels: Content[]) => markup`<div class="gallery of-2 whole">${panels}</div>`;

const lossFacts = ({ lossDate, category, waterClass, cause }: Job) =>
  facts([
    ["Date of loss", lossDate ? formatDay(lossDate) : notRecorded],
    ["Category", category ? [`Category ${category}`, subline(categoryLabels[category])] : notRecorded],
    ["Class", waterClass ? [`Class ${waterClass}`, subline(waterClassLabels[waterClass])] : notRecorded],
    ["Cause", typed(cause)],
  ]);

const claimFacts = (job: Job) =>
  facts([
    ["Insurer", typed(job.insurer)],
    ["Claim number", typed(job.claimNumber) || notRecorded],
    ["Policy number", typed(job.policyNumber)],
    ["Adjuster", typed(job.adjuster)],
    ["Client contact", typed(job.clientContact)],
  ]);

function visitFacts({ log, members }: ReportData) {
  const days = visitDays(log);
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return null;
  const readers = new Set([...log.readings, ...log.airReadings].map(({ takenBy }) => takenBy));
  const names = new Set([...readers].map((userId) => authorName(members, userId)));
  return facts([
    ["First visit", formatDay(first)],
    ["Last visit", formatDay(last)],
    ["Readings by", [...names].map((name) => markup`<p>${typed(name)}</p>`)],
  ]);
}

function equipmentTotals(units: EquipmentUnit[]) {
  const rows = equipmentDaysByType(units).map((total) => [equipmentLabels[total.type], total.units, total.days]);
  const figure = { width: 20, align: "right" } as const;
  return table([{ head: "Equipment" }, { head: "Units", ...figure }, { head: "Days", ...figure }], [{ rows }]);
}

function chamberTotals({ log, company }: ReportData, statuses: PointStatus[]) {
  const rows = log.chambers.map(({ id, name, areaSqm }, index) => {
    const counted = statuses.filter(({ point }) => point.chamberId === id);
    const count = countDry(counted);
    const { dry, removed, total } = count;
    const dryTimes = counted.flatMap(({ point, drySince }) => point.retiredAt ?? drySince?.takenAt ?? []).sort();
    const lastToDry = isDryingDone(count) && dry > 0 && dryTimes.at(-1);
    return [
      index + 1,
      typed(name),
      areaSqm === null ? noFigure : formatArea(areaSqm, company.lengthUnit),
      total > 0 ? [`${dry} of ${total}`, subline(removed > 0 && `${removed} removed`)] : noFigure,
      lastToDry
        ? markup`<b class="dry">${formatDay(dayOf(lastToDry, log.job.timeZone))}</b>`
        : total > removed
          ? "Not yet"
          : noFigure,
    ];
  });
  const figure = { width: 17, align: "right" } as const;
  const heads = ["Area", "Points at goal", "All dry since"].map((head) => ({ head, ...figure }));
  return table([{ head: "No.", width: 6 }, { head: "Chamber" }, ...heads], [{ rows }]);
}

export function summaryPage(data: ReportData, statuses: PointStatus[], units: EquipmentUnit[]) {
  const { job, chambers } = data.log;
  const position = job.lat !== null && job.lng !== null && `GPS ${job.lat.toFixed(5)}, ${job.lng.toFixed(5)}`;
  const visits = visitFacts(data);
  return markup`${masthead(data)}
    <p class="kind">${dotted(reportTitle, formatDay(dayOf(data.generatedAt, job.timeZone)))}</p>
    <h1 class="${job.clientName.length > 60 && "long"}">${typed(job.clientName)}</h1>
    <p class="site typed">${typed(job.address)}</p>${subline(position)}
    ${keyFigures(data, statuses, units)}
    ${statuses.length > 0 && markup`<p class="outcome">${dryingOutcome(countDry(statuses))}.</p>`}
    ${sideBySide(panel("Loss", lossFacts(job)), panel("Claim", claimFacts(job)))}
    ${sideBySide(visits && panel("Visits", visits), units.length > 0 && markup`<div>${equipmentTotals(units)}</div>`)}
    ${chambers.length > 0 && chamberTotals(data, statuses)}
    ${job.notes && markup`<h3>Notes</h3><p class="notes typed">${job.notes}</p>`}`;
}
