// The air at each visit. It states the figures and passes no verdict on them.
import { airLog, type AirEntry } from "../drying/airLog";
import { formatTime, formatFullDay } from "../drying/calendar";
import { gramsPerKilogram } from "../drying/psychrometrics";
import { formatFigure, fromCelsius, tempSymbols } from "../drying/units";
import { airPlaceLabels } from "../records/labels";
import { dotted, markup, typed } from "./markup";
import { noFigure, sectionHeading, subline, table } from "./parts";
import { chamberName, type ReportData } from "./reportData";

type Figure = [head: string, unit: string, of: (entry: AirEntry) => number | null];

export function airSection({ log, company: { tempUnit } }: ReportData) {
  const visits = airLog(log);
  if (visits.length === 0) return null;

  const degrees = (tempC: number | null) => (tempC === null ? null : fromCelsius(tempC, tempUnit));
  const figures: Figure[] = [
    ["Temp.", tempSymbols[tempUnit], ({ tempC }) => degrees(tempC)],
    ["RH", "%", ({ rhPct }) => rhPct],
    ["GPP", "gr/lb", ({ gpp }) => gpp],
  ];
  if (tempUnit === "C") figures.push(["Moisture", "g/kg", ({ gpp }) => (gpp === null ? null : gramsPerKilogram(gpp))]);
  figures.push(["Dew point", tempSymbols[tempUnit], ({ dewPointC }) => degrees(dewPointC)]);
  const hasOutlet = visits.some(({ entries }) => entries.some(({ place }) => place === "outlet"));
  if (hasOutlet) figures.push(["Depression", "GPP", ({ grainDepression }) => grainDepression]);

  const row = (entry: AirEntry) => [
    formatTime(entry.takenAt, log.job.timeZone),
    dotted(airPlaceLabels[entry.place], typed(chamberName(log, entry.chamberId))),
    ...figures.map(([head, , of]) => {
      const value = of(entry);
      if (value === null) return (head !== "Depression" || entry.place === "outlet") && noFigure;
      // Always one decimal, so that a column's points line up.
      return Number(formatFigure(value)).toFixed(1);
    }),
  ];
  const columns = figures.map(([head, unit]) => ({
    head: [head, subline(unit)],
    width: head.length > 8 ? 11 : 9,
    align: "right" as const,
  }));
  return markup`<section>${sectionHeading("Air log", "By visit")}
    ${table(
      [{ head: "Time", width: 11 }, { head: "Place" }, ...columns],
      visits.map(({ day, entries }) => ({
        title: formatFullDay(day),
        rows: entries.map(row),
      })),
    )}
    ${hasOutlet && markup`<p class="key">Grain depression is the chamber's GPP less the dehumidifier outlet's.</p>`}
  </section>`;
}
