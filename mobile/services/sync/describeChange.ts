// One queued change in plain words, with all that was typed, so that a rejected one can be read before it is discarded.
import { formatArea, formatFigure, formatMoisture, formatTemperature } from "@restoration/core/drying/units";
import type { FindRecord } from "@restoration/core/records/applyEdit";
import type { Company } from "@restoration/core/records/company";
import type { SyncedRecord } from "@restoration/core/records/entities";
import { entityNouns } from "@restoration/core/records/entityNouns";
import { airPlaceLabels, equipmentLabels } from "@restoration/core/records/labels";
import { format } from "date-fns/format";
import { asShown, type QueueEntry } from "../records/changeQueue";

export type Units = Pick<Company, "tempUnit" | "lengthUnit">;

const fieldLabels: Record<string, string> = {
  clientName: "Client",
  clientContact: "Contact",
  lat: "Latitude",
  lng: "Longitude",
  tempC: "Temperature",
  rhPct: "Humidity",
  areaSqm: "Area",
  value: "Moisture",
  text: "Note",
  inReport: "In the report",
  tempUnit: "Temperature unit",
};

/** Told by the title, or of no use to a reader. */
const untoldFields = /Id$|^(sha256|width|height|kind|mark|at|takenAt|timeZone|scale|type|place|deletedAt)$/;

const labelOf = (field: string) =>
  fieldLabels[field] ??
  field
    .replace(/At$/, "")
    .replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`)
    .replace(/^./, (first) => first.toUpperCase());

export const formatMoment = (time: string | number) => format(new Date(time), "MMM d, h:mm a");

function nameOf(record: SyncedRecord | undefined, find: FindRecord): string | undefined {
  switch (record?.entity) {
    case "job":
      return record.clientName;
    case "chamber":
    case "readingPoint":
      return record.name;
    case "reading":
      return nameOf(find(record.pointId), find);
    case "airReading":
      return nameOf(find(record.chamberId ?? ""), find) ?? airPlaceLabels[record.place];
    case "equipment":
      return `${equipmentLabels[record.type]} ${record.label}`.trim();
    default:
      return undefined;
  }
}

export const nameOfRecord = (id: string | null, find: FindRecord) => nameOf(find(id ?? ""), find);

function valueOf(field: string, value: unknown, point: SyncedRecord | undefined, units: Units) {
  if (value === null || value === "") return "cleared";
  if (typeof value === "boolean") return value ? "yes" : "no";
  if (typeof value !== "number") return field.endsWith("At") ? formatMoment(String(value)) : String(value);
  if (field === "tempC") return formatTemperature(value, units.tempUnit);
  if (field === "areaSqm") return formatArea(value, units.lengthUnit);
  if (field === "rhPct") return `${formatFigure(value)} %`;
  return point?.entity === "readingPoint" ? formatMoisture(value, point.scale) : String(value);
}

export function describeChange({ sequence, change, creates }: QueueEntry, find: FindRecord, units: Units) {
  const { edit, madeAt } = asShown(change);
  const record = find(edit.id);
  const point = record?.entity === "reading" ? find(record.pointId) : record;
  const name = nameOf(record, find);
  const verb = creates ? "New" : edit.fields.deletedAt ? "Deleted" : "Edited";

  const told = Object.entries(edit.fields).filter(([field, value]) => {
    const goesWithoutSaying = creates && (value === null || value === "" || value === true || value === name);
    return !untoldFields.test(field) && !goesWithoutSaying;
  });
  return {
    sequence,
    entity: edit.entity,
    title: `${verb} ${entityNouns[edit.entity]}${name ? `: ${name}` : ""}`,
    content: told.map(([field, value]) => `${labelOf(field)}: ${valueOf(field, value, point, units)}`).join(" · "),
    madeAt,
    photo: record?.entity === "photo" ? record : undefined,
  };
}

export type DescribedChange = ReturnType<typeof describeChange>;
