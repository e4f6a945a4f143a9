// The first page: who, where, what was lost, and the figures that an invoice rests on.
import { dayOf, formatDateTime, formatDay } from "../drying/calendar";
import { countDry, dryingOutcome, isDryingDone, pointStatuses, type PointStatus } from "../drying/dryStatus";
import { equipmentDaysBySize, equipmentUnits, totalDays, type EquipmentUnit } from "../drying/equipmentTime";
import { visitDays } from "../drying/progress";
import { chamberArea } from "../drying/roomSize";
import { formatArea } from "../drying/units";
import type { Fields } from "../records/defineEntity";
import { allKinds } from "../records/entities";
import type { Job } from "../records/job";
import { formatInterval } from "../records/job";
import { authorName, categoryLabels, memberOf, waterClassLabels } from "../records/labels";
import { asOfPrinting, dotted, markup, summaryPart, typed, type Content } from "./markup";
import { facts, noFigure, notRecorded, subline, table, unbroken } from "./parts";
import { reportPhotos } from "./photoOrder";
import { reportTitle, type ReportData } from "./reportData";
import { workInBrief } from "./workSections";

const masthead = ({ company, logo }: ReportData) => markup`<header>
  ${logo && markup`<img src="${logo}" alt="">`}
  <p class="company">${typed(company.name)}</p>
  <div class="contact"><p class="typed">${typed(company.address)}</p>
    <p>${dotted(typed(company.phone), typed(company.email))}</p></div></header>`;

/** Those that are not zero. */
export function keyFigures({ log, generatedAt }: ReportData) {
  const { dry, total } = countDry(pointStatuses(log));
  const units = equipmentUnits(log, generatedAt);
  const counts: [noun: string, count: number][] = [
    ["Visit day", visitDays(log).length],
    ["Moisture reading", log.readings.length],
    ["Equipment day", totalDays(units)],
    ["Photo", reportPhotos(log).length],
  ];
  return [
    ...(total > 0 ? [{ label: "Points at dry goal", value: `${dry} of ${total}` }] : []),
    ...counts
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => ({ label: `${noun}s`, value: count.toLocaleString("en-US") })),
  ];
}

function figureStrip(data: ReportData) {
  const cells = keyFigures(data).map(
    ({ label, value }) => markup`<p><b>${value}</b> ${value === "1" ? label.slice(0, -1) : label}</p>`,
  );
  // One figure alone is no summary.
  return cells.length > 1 && markup`<div class="figures">${cells}</div>`;
}

const changeList = ({ version }: ReportData) =>
  version?.since &&
  markup`<div class="changes"><h3>Changed since ${version.since.name}</h3>
    <p class="notes">${unbroken(version.since.changes.map(([label, text]) => markup`<b>${label}</b> ${typed(text)}`))}</p></div>`;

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
    ["Job number", typed(job.jobNumber)],
    ["Insurer", typed(job.insurer)],
    ["Claim number", typed(job.claimNumber) || notRecorded],
    ["Policy number", typed(job.policyNumber)],
    ["Adjuster", typed(job.adjuster)],
    ["Client contact", typed(job.clientContact)],
  ]);

/** Whoever recorded work on site. A note in Activity can come from the office. */
function technicians({ log, members }: ReportData) {
  const lists: Record<string, unknown> = log;
  const userIds = allKinds.flatMap(({ name, list, author }) =>
    list && author && name !== "activity" ? (lists[list.name] as Fields[]).map((record) => record[author]) : [],
  );
  const people = [...new Set(userIds)]
    .filter((userId) => typeof userId === "string")
    .map((userId) => [authorName(members, userId), memberOf(members, userId)?.certification ?? ""] as const);
  return [...new Map(people)]
    .sort(([left], [right]) => (left < right ? -1 : 1))
    .map(([name, certification]) => markup`${typed(name)} <span class="quiet">${typed(certification)}</span>`);
}

function visitFacts(data: ReportData) {
  const { firstContactAt, arrivedAt, timeZone } = data.log.job;
  const days = visitDays(data.log);
  const [first, last] = [days[0], days.at(-1)];
  const entries: [string, Content][] = [
    ["First contact", firstContactAt && formatDateTime(firstContactAt, timeZone)],
    ["Arrival", arrivedAt && formatDateTime(arrivedAt, timeZone)],
    ["Visits planned", data.log.job.visitIntervalDays > 1 && formatInterval(data.log.job.visitIntervalDays)],
    ["First visit", first && formatDay(first)],
    ["Last visit", last && formatDay(last)],
  ];
  return entries.some(([, value]) => value) && facts(entries);
}

function equipmentTotals({ company }: ReportData, units: EquipmentUnit[]) {
  const rows = equipmentDaysBySize(units, company.lengthUnit).map((size) => [size.label, size.units.length, size.days]);
  const figure = { width: 20, align: "right" } as const;
  return table([{ head: "Equipment" }, { head: "Units", ...figure }, { head: "Days", ...figure }], [{ rows }]);
}

function chamberTotals({ log, company }: ReportData, statuses: PointStatus[]) {
  const rows = log.chambers.map((chamber, index) => {
    const { id, name } = chamber;
    const areaSqm = chamberArea(log, chamber);
    const counted = statuses.filter(({ point }) => point.chamberId === id);
    const count = countDry(counted);
    const { dry, removed, total } = count;
    const dryTimes = counted.flatMap(({ point, drySince }) => point.retiredAt ?? drySince?.takenAt ?? []).sort();
    const lastToDry = isDryingDone(count) && dry > 0 && dryTimes.at(-1);
    return [
      index + 1,
      typed(name),
      areaSqm === null ? noFigure : formatArea(areaSqm, company.lengthUnit),
      total > 0
        ? [`${dry} of ${total}`, removed > 0 && markup`<span class="quiet">, ${removed} removed</span>`]
        : noFigure,
      lastToDry
        ? markup`<b class="dry">${formatDay(dayOf(lastToDry, log.job.timeZone))}</b>`
        : total > removed
          ? "Not yet"
          : noFigure,
    ];
  });
  const figure = { width: 20, align: "right" } as const;
  const heads = ["Area", "Points at goal", "All dry since"].map((head) => ({ head, ...figure }));
  return table([{ head: "No.", width: 6 }, { head: "Chamber" }, ...heads], [{ rows }]);
}

export function summaryPage(data: ReportData, statuses: PointStatus[], units: EquipmentUnit[]) {
  const { job, chambers } = data.log;
  const position = job.lat !== null && job.lng !== null && `GPS ${job.lat.toFixed(5)}, ${job.lng.toFixed(5)}`;
  const visits = visitFacts(data);
  const people = technicians(data);
  return markup`${summaryPart("Company details", masthead(data))}
    <p class="kind">${asOfPrinting(dotted(reportTitle, formatDay(dayOf(data.generatedAt, job.timeZone)), data.version?.name))}</p>
    ${summaryPart("Client", markup`<h1 class="${job.clientName.length > 60 && "long"}">${typed(job.clientName)}</h1>`)}
    ${summaryPart("Site", markup`<p class="site typed">${typed(job.address)}</p>${subline(position)}`)}
    ${figureStrip(data)}
    ${statuses.length > 0 && markup`<p class="outcome">${dryingOutcome(countDry(statuses))}.</p>`}
    ${changeList(data)}
    ${sideBySide(panel("Loss", lossFacts(job)), panel("Claim", claimFacts(job)))}
    ${sideBySide(visits && panel("Visits", visits), units.length > 0 && markup`<div>${equipmentTotals(data, units)}</div>`)}
    ${facts([["Technicians", people.length > 0 && unbroken(people)]])}
    ${chambers.length > 0 && chamberTotals(data, statuses)}
    ${workInBrief(data)}`;
}
