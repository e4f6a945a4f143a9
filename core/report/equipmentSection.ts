// Every placement of every unit, the hours and days that they add up to, and what ran on each day.
import { addDays, formatShortDateTime, formatWeekday, hourMs } from "../drying/calendar";
import {
  datesRunning,
  dayRuleSentences,
  equipmentDaysBySize,
  placementSpan,
  roundHoursUp,
  type EquipmentUnit,
} from "../drying/equipmentTime";
import { groupBy } from "../drying/groupBy";
import { roomOf } from "../drying/points";
import { isRunning } from "../drying/unitHistory";
import { describeSize } from "../drying/unitSize";
import { byIdentifier } from "../input/identifier";
import { equipmentType } from "../records/equipment";
import { countOf, equipmentLabels } from "../records/labels";
import { asOfPrinting, markup, typed, type Content } from "./markup";
import { noFigure, sectionHeading, subline, table, type Column } from "./parts";
import { chamberName, type ReportData } from "./reportData";

const columns: Column[] = [
  { head: "Type and size", width: 18 },
  { head: "Identifier", width: 16 },
  { head: "Chamber and room" },
  { head: "In", width: 15 },
  { head: "Out", width: 15 },
  { head: "Hours", width: 7, align: "right" },
  { head: "Days", width: 6, align: "right" },
];

function formatHours(hours: number, isRising: boolean) {
  const figure = roundHoursUp(hours).toFixed(1);
  return isRising ? asOfPrinting(figure) : figure;
}

function unitRows(unit: EquipmentUnit, { log, company, generatedAt }: ReportData): Content[][] {
  const { placements, type, label, model, running } = unit;
  const totals = [formatHours(unit.hours, running), markup`<b>${unit.days}</b>`];
  const moved = placements.length > 1;
  const rows = placements.map((placement, index) => {
    const { from, until } = placementSpan(placement, generatedAt);
    const hours = formatHours((until - from) / hourMs, isRunning(placement));
    return [
      index === 0 && [equipmentLabels[type], subline(describeSize(unit, company.lengthUnit))],
      index === 0 && [typed(label) || noFigure, subline(typed(model))],
      [typed(chamberName(log, placement.chamberId)), subline(typed(roomOf(log, placement)?.name ?? ""))],
      formatShortDateTime(from, log.job),
      isRunning(placement) ? markup`<b>Still running</b>` : formatShortDateTime(until, log.job),
      ...(moved ? [markup`<span class="quiet">${hours}</span>`, null] : totals),
    ];
  });
  return moved ? [...rows, [null, null, null, null, "This unit in all", ...totals]] : rows;
}

/** Past a fortnight, neighbouring days with the same counts share a row. */
const mostSingleDays = 14;

function runningEachDay({ log: { job }, generatedAt }: ReportData, units: readonly EquipmentUnit[]) {
  const types = equipmentType.options.filter((type) => units.some((unit) => unit.type === type));
  const unitDays = units.flatMap(({ type, placements }) =>
    datesRunning(placements, job.timeZone, generatedAt).map((day) => ({ day, type })),
  );
  const days = [...groupBy(unitDays, ({ day }) => day)].sort(([left], [right]) => (left < right ? -1 : 1));
  const stretches: { first: string; last: string; counts: number[] }[] = [];
  for (const [day, ran] of days) {
    const counts = types.map((type) => ran.filter((each) => each.type === type).length);
    const held = stretches.at(-1);
    const isSameAgain = held && addDays(held.last, 1) === day && String(held.counts) === String(counts);
    if (isSameAgain && days.length > mostSingleDays) held.last = day;
    else stretches.push({ first: day, last: day, counts });
  }
  const rows = stretches.map(({ first, last, counts }) => [
    first === last ? formatWeekday(first, job) : `${formatWeekday(first, job)} to ${formatWeekday(last, job)}`,
    ...counts.map((count) => count || noFigure),
  ]);
  const heads = types.map((type): Column => ({ head: equipmentLabels[type], align: "center" }));
  return markup`<div class="whole"><h3>Units running on each day <span class="quiet">For any part of it.</span></h3>
    ${table([{ head: "Date", width: 34 }, ...heads], [{ rows }])}</div>`;
}

export function equipmentSection(data: ReportData, units: readonly EquipmentUnit[]) {
  if (units.length === 0) return null;
  const groups = equipmentDaysBySize(units, data.company.lengthUnit).flatMap((size) => [
    ...[...size.units].sort(byIdentifier).map((unit) => ({ rows: unitRows(unit, data) })),
    { total: true, rows: [[size.label, countOf(size.units.length, "unit"), null, null, null, size.days]] },
  ]);
  const running = units.some((unit) => unit.running);
  return markup`<section>${sectionHeading("Equipment", countOf(units.length, "unit"))}${table(columns, groups)}
    <p class="key">${dayRuleSentences[data.log.job.equipmentDayRule]}
      ${running && "A unit that is still running is counted up to the time this report was generated."}</p>
    ${runningEachDay(data, units)}</section>`;
}
