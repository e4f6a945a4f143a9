// Logging, correcting and deleting work, and changing the company's list of it.
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import type { Edit, FieldsOf } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import type { Work } from "@restoration/core/records/work";
import type { ItemDetails, WorkItem } from "@restoration/core/records/workItem";
import { filingOf } from "@restoration/core/report/photoOrder";
import { formatQuantity } from "@restoration/core/work/workUnits";
import { correctionEntry, differences, eventEntry, type EditContext } from "../editContext";
import { refilePhotos } from "../photos/photoEdits";

type WorkDetails = Omit<FieldsOf<"work">, "jobId" | "deletedAt">;
type NewWork = WorkDetails & ItemDetails & Pick<Work, "quantity" | "performedAt">;

function describe({ log, company }: EditContext, work: NewWork) {
  const room = log.rooms.find(({ id }) => id === work.roomId);
  return `${work.name}, ${formatQuantity(work, company.lengthUnit)}${room ? ` in ${room.name}` : ""}`;
}

/** A photo that is filed nowhere, as one taken on the spot is, goes where its work is. */
function fileWorkPhotos({ log }: EditContext, work: NewWork) {
  const { chamberId = null, roomId = null, pointId = null } = work;
  const unfiled = log.photos.filter((photo) => work.photoIds?.includes(photo.id) && !filingOf(log, photo).chamberId);
  return refilePhotos(log, unfiled, { chamberId, roomId, pointId });
}

export const addWork = (context: EditContext, work: NewWork): Edit[] => [
  { entity: "work", id: context.newId(), fields: { jobId: context.log.job.id, ...work } },
  eventEntry(context, "work", `Work logged: ${describe(context, work)}`, work.performedAt),
  ...fileWorkPhotos(context, work),
];

const billedFields = ["name", "unit", "quantity", "performedAt", "afterHours"];

/** A change to what is billed is printed as a correction. `seenNote` is the note that the typing began with. */
export function changeWork(context: EditContext, work: Work, wanted: WorkDetails, seenNote = work.note): Edit[] {
  const fields = changedFields<WorkDetails>(work, wanted);
  if (isEmpty(fields)) return [];
  const entry = billedFields.some((name) => name in fields) ? correctionEntry : eventEntry;
  // A quantity means nothing without its unit, so the two travel together and a colleague's edit cannot part them.
  const measured = ("quantity" in fields || "unit" in fields) && {
    quantity: fields.quantity ?? work.quantity,
    unit: fields.unit ?? work.unit,
  };
  const item = measured && {
    name: fields.name ?? work.name,
    code: fields.code ?? work.code,
    category: fields.category ?? work.category,
  };
  return [
    { entity: "work", id: work.id, fields: { ...fields, ...item, ...measured }, startedFrom: { note: seenNote } },
    entry(context, "work", `${work.name} changed: ${differences(context, work, fields)}`),
    ...(fields.photoIds ? fileWorkPhotos(context, { ...work, ...fields }) : []),
  ];
}

export const deleteWork = (context: EditContext, work: Work): Edit[] => [
  { entity: "work", id: work.id, fields: { deletedAt: toInstant(context.now) } },
  correctionEntry(context, "work", `Work deleted: ${describe(context, work)}`),
];

/** A shipped item has no record until its first change, which must then give every field. */
export function saveWorkItem(id: string, stored: WorkItem | undefined, wanted: FieldsOf<"workItem">): Edit[] {
  const fields = stored ? changedFields<FieldsOf<"workItem">>(stored, wanted) : wanted;
  return isEmpty(fields) ? [] : [{ entity: "workItem", id, fields }];
}
