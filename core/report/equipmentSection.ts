// Every placement of every unit, and the hours and days that they add up to.
import { formatDateTime, hourMs } from "../drying/calendar";
import {
  equipmentDayRule,
  equipmentDaysByType,
  placementSpan,
  roundHoursUp,
  type EquipmentUnit,
} from "../drying/equipmentTime";
import { countOf, equipmentLabels } from "../records/labels";
import { asOfPrinting, markup, typed, type Content } from "./markup";
import { noFigure, sectionHeading, table, type Column } from "./parts";
import { chamberName, type ReportData } from "./reportData";

const columns: Column[] = [
  { head: "Type", width: 14 },
  { head: "Identifier" },
  { head: "Chamber" },
  { head: "In", width: 20 },
  { head: "Out", width: 20 },
  { head: "Hours", width: 8, align: "right" },
  { head: "Days", width: 6, align: "right" },
];

const formatHours = (hours: number) => roundHoursUp(hours).toFixed(1);

/** "AM-2" comes before "AM-10". */
const sortKey = ({ latest }: EquipmentUnit) => latest.label.replace(/\d+/g, (digits) => digits.padStart(9, "0"));
const byLabel = (left: EquipmentUnit, right: EquipmentUnit) => sortKey(left).localeCompare(sortKey(right));

function unitRows(
  { placements, latest, running, hours, days }: EquipmentUnit,
  { log, generatedAt }: ReportData,
): Content[][] {
  const totals = [running ? asOfPrinting(formatHours(hours)) : formatHours(hours), markup`<b>${days}</b>`];
  const moved = placements.length > 1;
  const rows = placements.map((placement, index) => {
    const { from, until } = placementSpan(placement, generatedAt);
    const span = formatHours((until - from) / hourMs);
    return [
      index === 0 && equipmentLabels[latest.type],
      index === 0 && (typed(latest.label) || noFigure),
      typed(chamberName(log, placement.chamberId)),
      formatDateTime(from, log.job.timeZone),
      placement.removedAt === null ? markup`<b>Still running</b>` : formatDateTime(until, log.job.timeZone),
      ...(moved
        ? [markup`<span class="quiet">${placement.removedAt ? span : asOfPrinting(span)}</span>`, null]
        : totals),
    ];
  });
  return moved ? [...rows, [null, null, null, null, "This unit in all", ...totals]] : rows;
}

export function equipmentSection(data: ReportData, units: readonly EquipmentUnit[]) {
  if (units.length === 0) return null;
  const groups = equipmentDaysByType(units).flatMap(({ type, units: count, days }) => [
    ...units
      .filter(({ latest }) => latest.type === type)
      .sort(byLabel)
      .map((unit) => ({ rows: unitRows(unit, data) })),
    { total: true, rows: [[equipmentLabels[type], countOf(count, "unit"), null, null, null, null, days]] },
  ]);
  const running = units.some((unit) => unit.running);
  return markup`<section>${sectionHeading("Equipment", countOf(units.length, "unit"))}${table(columns, groups)}
    <p class="key">${equipmentDayRule}
      ${running && "A unit that is still running is counted up to the time this report was generated."}</p></section>`;
}
