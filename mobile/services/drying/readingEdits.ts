// Adding, correcting and deleting moisture readings and air readings.
import { readingsSharingAir } from "@restoration/core/drying/airLog";
import { formatDateTime } from "@restoration/core/drying/calendar";
import { airPlaceName, dehumidifiersOf } from "@restoration/core/drying/outlets";
import { chamberOfReading } from "@restoration/core/drying/points";
import { formatHumidity, formatMoisture, formatTemperature } from "@restoration/core/drying/units";
import { visitIdAt } from "@restoration/core/drying/visits";
import type { AirReading } from "@restoration/core/records/airReading";
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import type { Edit } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { airPlaceLabels } from "@restoration/core/records/labels";
import type { Reading } from "@restoration/core/records/reading";
import type { ReadingPoint } from "@restoration/core/records/readingPoint";
import { correctionEntry, differences, eventEntry, inChamber, type EditContext } from "../editContext";
import { pointTitle } from "./pointEdits";

type AirFigures = Pick<Reading, "tempC" | "rhPct" | "takenAt">;
export type ReadingDetails = AirFigures & Pick<Reading, "value">;
type AirDetails = Pick<AirReading, "place" | "chamberId" | "tempC" | "rhPct" | "takenAt"> &
  Partial<Pick<AirReading, "unitId">>;
type ReadPoint = Pick<ReadingPoint, "id" | "name" | "material" | "chamberId" | "scale">;

const timeAt = ({ log }: EditContext, time: string) => formatDateTime(time, log.job.timeZone);

/** A reading whose time falls in a visit belongs to it. */
function withVisit<Details extends { takenAt?: string }>({ log }: EditContext, details: Details) {
  const visitId = details.takenAt && visitIdAt(log, details.takenAt);
  return visitId ? { ...details, visitId } : details;
}

export const addReading = (context: EditContext, point: ReadPoint, details: ReadingDetails): Edit[] => [
  { entity: "reading", id: context.newId(), fields: { pointId: point.id, ...withVisit(context, details) } },
  eventEntry(
    context,
    "reading",
    `Reading at ${pointTitle(context.log, point)}: ${formatMoisture(details.value, point.scale)}`,
    details.takenAt,
  ),
];

const readingTitle = (context: EditContext, point: ReadPoint, reading: Reading) =>
  `Reading of ${timeAt(context, reading.takenAt)} at ${pointTitle(context.log, point)}`;

export function correctReading(
  context: EditContext,
  point: ReadPoint,
  reading: Reading,
  wanted: Partial<ReadingDetails>,
): Edit[] {
  const fields = changedFields(reading, wanted);
  if (isEmpty(fields)) return [];
  return [
    { entity: "reading", id: reading.id, fields: withVisit(context, fields) },
    correctionEntry(
      context,
      "reading",
      `${readingTitle(context, point, reading)} corrected: ${differences(context, reading, fields)}`,
    ),
  ];
}

export const deleteReading = (context: EditContext, point: ReadPoint, reading: Reading): Edit[] => [
  { entity: "reading", id: reading.id, fields: { deletedAt: toInstant(context.now) } },
  correctionEntry(
    context,
    "reading",
    `${readingTitle(context, point, reading)} deleted: it was ${formatMoisture(reading.value, point.scale)}`,
  ),
];

/** For the air that was entered with moisture readings, whose values stay. Null for both figures deletes it. */
export function correctReadingAir(
  context: EditContext,
  reading: Reading,
  wanted: Partial<Omit<AirFigures, "takenAt">>,
): Edit[] {
  const { log } = context;
  const fields = changedFields(reading, wanted);
  if (isEmpty(fields)) return [];
  const chamberId = chamberOfReading(log)(reading);
  const title = `${inChamber(log, airPlaceLabels.chamber, chamberId)}, ${timeAt(context, reading.takenAt)}`;
  return [
    ...readingsSharingAir(log, reading).map(({ id }): Edit => ({ entity: "reading", id, fields })),
    correctionEntry(context, "reading", `${title}, corrected: ${differences(context, reading, fields)}`),
  ];
}

const airTitle = ({ log }: EditContext, { place, chamberId, unitId }: AirDetails) =>
  inChamber(log, airPlaceName({ place, unit: dehumidifiersOf(log).find(({ id }) => id === unitId) }), chamberId);

const airFigures = ({ company }: EditContext, { tempC, rhPct }: AirDetails) =>
  `${formatTemperature(tempC, company.tempUnit)}, ${formatHumidity(rhPct)} RH`;

/** "North wall in Basement: 41 % WME" */
export function describeTaken(context: EditContext, taken: Reading | AirReading) {
  if (taken.entity === "airReading") return `${airTitle(context, taken)}: ${airFigures(context, taken)}`;
  const point = context.log.points.find(({ id }) => id === taken.pointId);
  return point ? `${pointTitle(context.log, point)}: ${formatMoisture(taken.value, point.scale)}` : String(taken.value);
}

export const addAirReading = (context: EditContext, details: AirDetails): Edit[] => [
  { entity: "airReading", id: context.newId(), fields: { jobId: context.log.job.id, ...withVisit(context, details) } },
  eventEntry(context, "reading", `${airTitle(context, details)}: ${airFigures(context, details)}`, details.takenAt),
];

export function correctAirReading(context: EditContext, reading: AirReading, wanted: Partial<AirDetails>): Edit[] {
  const fields = changedFields(reading, wanted);
  if (isEmpty(fields)) return [];
  const title = `${airTitle(context, reading)}, ${timeAt(context, reading.takenAt)}`;
  return [
    { entity: "airReading", id: reading.id, fields: withVisit(context, fields) },
    correctionEntry(context, "reading", `${title}, corrected: ${differences(context, reading, fields)}`),
  ];
}

export const deleteAirReading = (context: EditContext, reading: AirReading): Edit[] => [
  { entity: "airReading", id: reading.id, fields: { deletedAt: toInstant(context.now) } },
  correctionEntry(
    context,
    "reading",
    `${airTitle(context, reading)}, ${timeAt(context, reading.takenAt)}, deleted: it was ${airFigures(context, reading)}`,
  ),
];
