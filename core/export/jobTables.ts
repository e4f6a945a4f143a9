// A job's quantities and readings, as rows for a spreadsheet in the company's units and the site's time.
import { meetsGoal } from "../drying/dryStatus";
import { chamberOfReading, pointNumbers, roomOf } from "../drying/points";
import { findUnit, unitHistories } from "../drying/unitHistory";
import { formatFigure, fromCelsius, moistureSymbols, tempSymbols } from "../drying/units";
import type { AirReading } from "../records/airReading";
import { byTime } from "../records/jobLog";
import { airPlaceLabels, authorName } from "../records/labels";
import type { Reading } from "../records/reading";
import { chamberName, type ReportData } from "../report/reportData";
import { citeMap } from "../work/citations";
import { quantities } from "../work/quantities";
import { flagCell, timeCell, type Cell } from "./csv";

type JobData = Pick<ReportData, "log" | "company" | "members" | "generatedAt">;

/** Marked, since a spreadsheet would take "1-3" or "1, 2" for a date or a number. */
const numberList = (numbers: number[]) => numbers.map((number) => `#${number}`).join(" ");

export const quantitiesTable = ({ log, company, generatedAt }: JobData): Cell[][] => [
  ["Group", "Code", "Item", "Detail", "Quantity", "Unit", "Dates", "Rooms", "Points", "Photos"],
  ...quantities(log, company, generatedAt).map((row) => [
    ...[row.group, row.code, row.name, row.detail, row.quantity, row.unit],
    ...[row.dates.join(", "), row.rooms.join(", "), numberList(row.points)],
    [numberList(row.photos), ...row.maps.map(citeMap)].filter(Boolean).join(", "),
  ]),
];

const toTenth = (value: number | null) => (value === null ? null : Number(formatFigure(value)));

/** Moisture and air together, oldest first. */
export function readingsTable({ log, company: { tempUnit }, members }: JobData): Cell[][] {
  const { timeZone } = log.job;
  const points = new Map(log.points.map((point) => [point.id, point]));
  const chamberIdOf = chamberOfReading(log);
  const units = unitHistories(log);

  function ownCells(reading: Reading | AirReading): Cell[] {
    if (reading.entity === "airReading") {
      const place = `${airPlaceLabels[reading.place]} ${findUnit(units, reading.unitId)?.label ?? ""}`.trim();
      return ["Air", chamberName(log, reading.chamberId), null, null, place, ...Array<Cell>(6).fill(null)];
    }
    const point = points.get(reading.pointId);
    if (!point) throw new Error("A job's log holds a reading without its point");
    const chamberId = chamberIdOf(reading);
    const room = chamberId === point.chamberId ? roomOf(log, point) : undefined;
    return [
      ...["Moisture", chamberName(log, chamberId), room?.name, pointNumbers(log).get(point.id), point.name],
      ...[point.material, point.meter, reading.value, moistureSymbols[point.scale], point.dryGoal],
      flagCell(meetsGoal(reading.value, point)),
    ];
  }

  return [
    [
      ...["Time", "Time zone", "Kind", "Chamber", "Room", "Point", "Place", "Material", "Meter", "Moisture", "Scale"],
      ...["Dry goal", "At goal", `Temperature (${tempSymbols[tempUnit]})`, "Humidity (%)", "GPP", "Taken by"],
    ],
    ...[...log.readings, ...log.airReadings].sort(byTime("takenAt")).map((reading) => {
      const { takenAt, tempC, rhPct, gpp, takenBy } = reading;
      const air = [tempC === null ? null : fromCelsius(tempC, tempUnit), rhPct, gpp].map(toTenth);
      return [timeCell(takenAt, timeZone), timeZone, ...ownCells(reading), ...air, authorName(members, takenBy)];
    }),
  ];
}
