// Adding, correcting and deleting moisture readings and air readings.
import { formatDateTime } from "@restoration/core/drying/calendar";
import { formatHumidity, formatMoisture, formatTemperature } from "@restoration/core/drying/units";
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
type AirDetails = Pick<AirReading, "place" | "chamberId" | "tempC" | "rhPct" | "takenAt">;
type ReadPoint = Pick<ReadingPoint, "id" | "name" | "chamberId" | "scale">;

const timeAt = ({ log }: EditContext, time: string) => formatDateTime(time, log.job.timeZone);

export const addReading = (context: EditContext, point: ReadPoint, details: ReadingDetails): Edit[] => [
  { entity: "reading", id: context.newId(), fields: { pointId: point.id, ...details } },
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
    { entity: "reading", id: reading.id, fields },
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

const airTitle = ({ log }: EditContext, { place, chamberId }: AirDetails) =>
  inChamber(log, airPlaceLabels[place], chamberId);

const airFigures = ({ company }: EditContext, { tempC, rhPct }: AirDetails) =>
  `${formatTemperature(tempC, company.tempUnit)}, ${formatHumidity(rhPct)} RH`;

export const addAirReading = (context: EditContext, details: AirDetails): Edit[] => [
  { entity: "airReading", id: context.newId(), fields: { jobId: context.log.job.id, ...details } },
  eventEntry(context, "reading", `${airTitle(context, details)}: ${airFigures(context, details)}`, details.takenAt),
];

export function correctAirReading(context: EditContext, reading: AirReading, wanted: Partial<AirDetails>): Edit[] {
  const fields = changedFields(reading, wanted);
  if (isEmpty(fields)) return [];
  const title = `${airTitle(context, reading)}, ${timeAt(context, reading.takenAt)}`;
  return [
    { entity: "airReading", id: reading.id, fields },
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
