// Placing, moving, removing and correcting equipment.
import { formatDateTime } from "@restoration/core/drying/calendar";
import { equipmentName, unitIdOf } from "@restoration/core/drying/equipmentTime";
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import type { Edit } from "@restoration/core/records/entities";
import type { Equipment } from "@restoration/core/records/equipment";
import { toInstant } from "@restoration/core/records/fields";
import { countOf, equipmentLabels } from "@restoration/core/records/labels";
import { chamberNameIn, correctionEntry, differences, eventEntry, inChamber, type EditContext } from "../editContext";

type PlacementDetails = Pick<Equipment, "type" | "label" | "placedAt" | "removedAt">;
type NewUnits = Omit<PlacementDetails, "label"> & { chamberId: string; labels: readonly string[] };

const editOf = (id: string, fields: Extract<Edit, { entity: "equipment" }>["fields"]): Edit => ({
  entity: "equipment",
  id,
  fields,
});

const placementTitle = ({ log }: EditContext, placement: Equipment) =>
  inChamber(log, equipmentName(placement), placement.chamberId);

/** One unit for each label; a label may be empty. */
export function placeEquipment(context: EditContext, { labels, ...shared }: NewUnits): Edit[] {
  const named = labels.filter(Boolean).join(", ");
  const units = `${equipmentLabels[shared.type]}${labels.length > 1 ? ` × ${labels.length}` : ""}${named && ` (${named})`}`;
  return [
    ...labels.map((label) => editOf(context.newId(), { ...shared, label })),
    eventEntry(context, "equipment", `Placed: ${inChamber(context.log, units, shared.chamberId)}`, shared.placedAt),
  ];
}

/** A colleague's clock can be a little ahead, and nothing ends before it began. */
const notBeforePlacement = (time: string, { placedAt }: Equipment) => (time < placedAt ? placedAt : time);

/** The unit keeps its id, so that its hours go on adding up. */
export function moveEquipment(context: EditContext, placement: Equipment, chamberId: string, time: string): Edit[] {
  const { type, label } = placement;
  const movedAt = notBeforePlacement(time, placement);
  return [
    editOf(placement.id, { removedAt: movedAt }),
    editOf(context.newId(), { chamberId, type, label, placedAt: movedAt, unitId: unitIdOf(placement) }),
    eventEntry(
      context,
      "equipment",
      `Moved: ${placementTitle(context, placement)} to ${chamberNameIn(context.log, chamberId) ?? "another chamber"}`,
      movedAt,
    ),
  ];
}

export function removeEquipment(context: EditContext, placements: readonly Equipment[], time: string): Edit[] {
  const [first] = placements;
  if (!first) return [];
  const removed =
    placements.length === 1
      ? placementTitle(context, first)
      : `${countOf(placements.length, "unit")} (${placements.map(equipmentName).join(", ")})`;
  return [
    ...placements.map((placement) => editOf(placement.id, { removedAt: notBeforePlacement(time, placement) })),
    eventEntry(context, "equipment", `Removed: ${removed}`, time),
  ];
}

export function correctPlacement(
  context: EditContext,
  placement: Equipment,
  wanted: Partial<PlacementDetails>,
): Edit[] {
  const fields = changedFields(placement, wanted);
  if (isEmpty(fields)) return [];
  // Type and identifier belong to the unit, in whichever chambers it has stood.
  const elsewhere = context.log.equipment
    .filter((other) => other.id !== placement.id && unitIdOf(other) === unitIdOf(placement))
    .map((other) => editOf(other.id, changedFields(other, { type: fields.type, label: fields.label })))
    .filter((edit) => !isEmpty(edit.fields));
  const altersDays =
    (fields.type ?? fields.placedAt) !== undefined || (fields.removedAt !== undefined && placement.removedAt !== null);
  const entry = altersDays ? correctionEntry : eventEntry;
  return [
    editOf(placement.id, fields),
    ...elsewhere,
    entry(
      context,
      "equipment",
      `${placementTitle(context, placement)} changed: ${differences(context, placement, fields)}`,
    ),
  ];
}

export function deletePlacement(context: EditContext, placement: Equipment): Edit[] {
  const placed = formatDateTime(placement.placedAt, context.log.job.timeZone);
  return [
    editOf(placement.id, { deletedAt: toInstant(context.now) }),
    correctionEntry(context, "equipment", `Placement deleted: ${placementTitle(context, placement)}, placed ${placed}`),
  ];
}
