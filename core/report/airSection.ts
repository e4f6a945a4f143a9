// The air at each visit: a chamber's own, and the rest. It states the figures and passes no verdict on them.
import { airLog, type AirEntry } from "../drying/airLog";
import { dayOf, formatFullDay, formatTime, formatWeekday } from "../drying/calendar";
import { airPlaceName } from "../drying/outlets";
import { gramsPerKilogram } from "../drying/psychrometrics";
import { formatFigure, fromCelsius, tempSymbols } from "../drying/units";
import { dotted, markup, typed } from "./markup";
import { noFigure, sectionHeading, subline, table } from "./parts";
import { chamberName, type ReportData } from "./reportData";

type Figure = [head: string, unit: string, of: (entry: AirEntry) => number | null];

function airColumns({ company: { tempUnit } }: ReportData, hasOutlet: boolean) {
  const degrees = (tempC: number | null) => (tempC === null ? null : fromCelsius(tempC, tempUnit));
  const figures: Figure[] = [
    ["Temp.", tempSymbols[tempUnit], ({ tempC }) => degrees(tempC)],
    ["RH", "%", ({ rhPct }) => rhPct],
    ["GPP", "gr/lb", ({ gpp }) => gpp],
  ];
  if (tempUnit === "C") figures.push(["Moisture", "g/kg", ({ gpp }) => (gpp === null ? null : gramsPerKilogram(gpp))]);
  figures.push(["Dew point", tempSymbols[tempUnit], ({ dewPointC }) => degrees(dewPointC)]);
  if (hasOutlet) figures.push(["Depression", "GPP", ({ grainDepression }) => grainDepression]);

  return {
    columns: figures.map(([head, unit]) => ({
      head: [head, subline(unit)],
      width: head.length > 8 ? 11 : 9,
      align: "right" as const,
    })),
    cellsOf: (entry: AirEntry) =>
      figures.map(([head, , of]) => {
        const value = of(entry);
        if (value === null) return (head !== "Depression" || entry.place === "outlet") && noFigure;
        // Always one decimal, so that a column's points line up.
        return Number(formatFigure(value)).toFixed(1);
      }),
  };
}

/** Beside the day of a visit that passed midnight, "12:05 AM" alone would read as a day too early. */
const timeIn = (visitDay: string, { takenAt }: AirEntry, timeZone: string) =>
  formatTime(takenAt, timeZone) + (dayOf(takenAt, timeZone) > visitDay ? " next day" : "");

const isChamberAir = ({ place, chamberId }: AirEntry) => place === "chamber" && chamberId !== null;

export function chamberAir(data: ReportData, visits: ReturnType<typeof airLog>, chamberId: string, number: number) {
  const { job } = data.log;
  const { columns, cellsOf } = airColumns(data, false);
  const rows = visits.flatMap(({ day, entries }) =>
    entries
      .filter((entry) => isChamberAir(entry) && entry.chamberId === chamberId)
      .map((entry) => [formatWeekday(day, job), timeIn(day, entry, job.timeZone), ...cellsOf(entry)]),
  );
  if (rows.length === 0) return null;
  return markup`<h3>Chamber ${number} air</h3>${table([{ head: [subline(`Chamber ${number}`), "Visit"], width: 23 }, { head: "Time" }, ...columns], [{ rows }])}`;
}

export function airSection(data: ReportData) {
  const { log } = data;
  const { timeZone } = log.job;
  const visits = airLog(log)
    .map((visit) => ({ ...visit, entries: visit.entries.filter((entry) => !isChamberAir(entry)) }))
    .filter(({ entries }) => entries.length > 0);
  if (visits.length === 0) return null;

  const hasOutlet = visits.some(({ entries }) => entries.some(({ place }) => place === "outlet"));
  const { columns, cellsOf } = airColumns(data, hasOutlet);
  const groups = visits.map(({ day, record, startedAt, entries }) => ({
    title: dotted(formatFullDay(day), record && `Visit of ${formatTime(startedAt, timeZone)}`),
    rows: entries.map((entry) => [
      formatTime(entry.takenAt, timeZone),
      dotted(typed(airPlaceName(entry)), typed(chamberName(log, entry.chamberId))),
      ...cellsOf(entry),
    ]),
  }));
  return markup`<section>${sectionHeading("Air log", "By visit")}
    ${table([{ head: "Time", width: 11 }, { head: "Place" }, ...columns], groups)}
    ${hasOutlet && markup`<p class="key">Grain depression is the chamber's GPP at that visit less the dehumidifier outlet's, before either is rounded.</p>`}
  </section>`;
}
