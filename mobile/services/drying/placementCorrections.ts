// Correcting and deleting what was logged of a unit.
import { formatDateTime } from "@restoration/core/drying/calendar";
import type { Stay } from "@restoration/core/drying/stays";
import { findUnit, removedWith, unitHistories } from "@restoration/core/drying/unitHistory";
import { AppError } from "@restoration/core/protocol/errors";
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import type { Edit } from "@restoration/core/records/entities";
import { equipmentName, type Equipment, type UnitDetails } from "@restoration/core/records/equipment";
import type { EquipmentDayRule } from "@restoration/core/records/equipmentRules";
import { toInstant } from "@restoration/core/records/fields";
import { correctionEntry, differences, eventEntry, type EditContext } from "../editContext";
import { placementTitle } from "./equipmentEdits";
import { editRecord, sparedSince, writeStay, type Wanted } from "./stayEdits";

type Correctable = UnitDetails & Pick<Equipment, "placedAt" | "removedAt" | "roomId" | "pin">;
export type Correction = Partial<Correctable> & {
  /** A new removal time is this unit's alone, and not that of all that left with it. */
  alone?: boolean;
};

function locate({ log }: EditContext, id: string) {
  const units = unitHistories(log);
  const { placements = [] } = findUnit(units, id) ?? {};
  const index = placements.findIndex(({ records }) => records.some((record) => record.id === id));
  const placement = placements[index];
  if (!placement) throw new AppError("deleted", "This placement has been deleted");
  const next = placement.movedOut ? placements[index + 1] : undefined;
  const companions = removedWith(
    units.flatMap((unit) => unit.placements),
    placement,
  );
  return { placement, next, companions, stays: [...new Set(placements.map(({ stay }) => stay))] };
}

/** The time of a move is corrected from either side of it, and that of a Remove all from any of its units. */
export function correctPlacement(context: EditContext, { id }: { id: string }, { alone, ...wanted }: Correction) {
  const { placement, next, companions, stays } = locate(context, id);
  const fields = changedFields<Correctable>(placement, wanted);
  if (isEmpty(fields)) return [];
  const { placedAt, removedAt, roomId, pin, ...details } = fields;
  // A pin means nothing on another room's map.
  const spot = { roomId, pin: roomId === undefined ? pin : (wanted.pin ?? null) };
  const isRemoval = removedAt !== undefined && !next;
  const others = isRemoval && !alone ? companions : [];

  const stay: Stay = { ...placement.stay, ...(isRemoval && { removedAt }) };
  const partsFromOthers = isRemoval && (removedAt === null || (alone && companions.length > 0));
  const marks: Wanted = {
    ...(placedAt && stay.removedAt === null && sparedSince(context.log, placedAt)),
    ...(partsFromOthers && { inRemoveAll: false }),
  };
  const startOf = (record: Equipment) =>
    placement.records.includes(record) ? placedAt : (next?.records.includes(record) && removedAt) || undefined;
  const isRetimed = placedAt !== undefined || removedAt !== undefined;
  const edits = [
    ...stays.flatMap((each) =>
      each === placement.stay && isRetimed
        ? writeStay(stay, (record) => ({ ...details, ...marks, placedAt: startOf(record) }))
        : each.records.flatMap((record) => editRecord(record, details)),
    ),
    ...editRecord(placement.records[0], spot),
    ...others.flatMap((other) =>
      writeStay({ ...other.stay, removedAt: stay.removedAt }, () => (partsFromOthers ? { inRemoveAll: false } : {})),
    ),
  ];

  // Whatever is billed by a figure that was already given is printed as a correction.
  const altersBill = (["type", "kind", "capacity", "placedAt", "removedAt"] as const).some(
    (name) => name in fields && placement[name] !== null,
  );
  const changes = differences(context, placement, fields)
    .replace(/(^|; )placed from/, placement.movedIn ? "$1moved in from" : "$&")
    .replace(/(^|; )removed from/, next ? "$1moved out from" : "$&");
  if (!changes) return edits;
  const also = others.length > 0 ? `. The same removal holds for ${others.map(equipmentName).join(", ")}` : "";
  const text = `${placementTitle(context, placement)} changed: ${changes}${also}`;
  return [...edits, (altersBill ? correctionEntry : eventEntry)(context, "equipment", text)];
}

/** Without a move, the unit stays where it was before. */
export function deletePlacement(context: EditContext, { id }: { id: string }): Edit[] {
  const { placement } = locate(context, id);
  const { stay, movedIn, movedOut } = placement;
  const going = movedIn || movedOut ? placement.records : stay.records;
  const [first, ...rest] = stay.records.filter((record) => !going.includes(record));
  const time = formatDateTime(placement.placedAt, context.log.job.timeZone);
  const title = placementTitle(context, placement);
  return [
    ...(first ? writeStay({ ...stay, records: [first, ...rest] }) : []),
    ...going.flatMap((record) => editRecord(record, { deletedAt: toInstant(context.now) })),
    correctionEntry(
      context,
      "equipment",
      movedIn ? `Move deleted: ${title}, moved ${time}` : `Placement deleted: ${title}, placed ${time}`,
    ),
  ];
}

export function setDayRule(context: EditContext, equipmentDayRule: EquipmentDayRule): Edit[] {
  const { job } = context.log;
  if (equipmentDayRule === job.equipmentDayRule) return [];
  return [
    { entity: "job", id: job.id, fields: { equipmentDayRule } },
    correctionEntry(context, "equipment", `Counting changed: ${differences(context, job, { equipmentDayRule })}`),
  ];
}
