// Adding, changing and deleting a chamber.
import { formatArea } from "@restoration/core/drying/units";
import type { Chamber } from "@restoration/core/records/chamber";
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import type { Edit } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import { changeOf, correctionEntry, eventEntry, type EditContext } from "../editContext";

type ChamberDetails = Pick<Chamber, "name" | "areaSqm">;

export const addChamber = (context: EditContext, details: ChamberDetails, id = context.newId()): Edit[] => [
  { entity: "chamber", id, fields: { jobId: context.log.job.id, ...details } },
  eventEntry(context, "equipment", `Chamber added: ${details.name}`),
];

export function changeChamber(context: EditContext, chamber: Chamber, wanted: Partial<ChamberDetails>): Edit[] {
  const fields = changedFields(chamber, wanted);
  if (isEmpty(fields)) return [];
  const changes = [
    ...changeOf("name", chamber.name, fields.name, String),
    ...changeOf("area", chamber.areaSqm, fields.areaSqm, (area) => formatArea(area, context.company.lengthUnit)),
  ];
  return [
    { entity: "chamber", id: chamber.id, fields },
    eventEntry(context, "equipment", `Chamber ${chamber.name} changed: ${changes.join("; ")}`),
  ];
}

/** What a chamber's deletion takes with it: "2 points, 8 readings". Empty for an empty chamber. */
export function describeChamberContents(log: JobLog, { id }: Chamber) {
  const within = <Item extends { chamberId: string | null }>(items: Item[]) =>
    items.filter((item) => item.chamberId === id);
  const pointIds = new Set(within(log.points).map((point) => point.id));
  const counts = [
    [pointIds.size, "point"],
    [log.readings.filter(({ pointId }) => pointIds.has(pointId)).length, "reading"],
    [within(log.airReadings).length, "air reading"],
    [within(log.equipment).length, "equipment placement"],
  ] as const;
  return counts.flatMap(([count, noun]) => (count > 0 ? [countOf(count, noun)] : [])).join(", ");
}

export function deleteChamber(context: EditContext, chamber: Chamber): Edit[] {
  const contents = describeChamberContents(context.log, chamber);
  return [
    { entity: "chamber", id: chamber.id, fields: { deletedAt: toInstant(context.now) } },
    contents
      ? correctionEntry(context, "equipment", `Chamber deleted: ${chamber.name}, with ${contents}`)
      : eventEntry(context, "equipment", `Chamber deleted: ${chamber.name}`),
  ];
}
