// One arrival of one unit in one chamber: from off site, or by a move. drying/unitHistory reads them as one history.
import { z } from "zod";
import { formatCapacity } from "../drying/unitSize";
import { defineEntity } from "./defineEntity";
import { instant, nameText, recordId } from "./fields";
import { dehumidifierLabels, equipmentLabels } from "./labels";
import { numberWithin, ranges } from "./measures";
import { pin } from "./pin";

export const equipmentType = z.enum(["dehumidifier", "air_mover", "air_scrubber", "heater", "other"]);
export type EquipmentType = z.infer<typeof equipmentType>;

export const dehumidifierKind = z.enum(["conventional", "lgr", "desiccant"]);
export type DehumidifierKind = z.infer<typeof dehumidifierKind>;

export const removalTooEarly = "The removal cannot be before the placement";

/** "Air mover AM-3" */
export const equipmentName = ({ type, label }: { type: EquipmentType; label: string }) =>
  `${equipmentLabels[type]} ${label}`.trim();

export const equipmentEntity = defineEntity({
  name: "equipment",
  noun: "equipment",
  countedAs: () => "equipment placement",
  writable: {
    chamberId: recordId,
    roomId: recordId.nullable(),
    pin: pin.nullable(),
    type: equipmentType,
    label: nameText,
    model: nameText,
    kind: dehumidifierKind.nullable(),
    /** A dehumidifier's rating: litres a day, or m³ an hour for a desiccant. */
    capacity: numberWithin(ranges.capacity).nullable(),
    placedAt: instant,
    /** When the unit left the site. */
    removedAt: instant.nullable(),
    /** Set with `removedAt` when the unit is taken out by itself. A later Remove all that had not heard leaves it be. */
    takenOutAt: instant.nullable(),
    /** The id of the placement that brought the unit on site; null in that one. */
    unitId: recordId.nullable(),
    /** Null from a client that writes a move in two halves, with its time as the earlier placement's `removedAt` too. */
    arrival: z.enum(["placed", "moved"]).nullable(),
    /** True where `removedAt` is a Remove all, and false where somebody said that a Remove all passed this unit by. */
    inRemoveAll: z.boolean().nullable(),
  },
  defaults: {
    roomId: null,
    pin: null,
    label: "",
    model: "",
    kind: null,
    capacity: null,
    removedAt: null,
    takenOutAt: null,
    unitId: null,
    arrival: null,
    inRemoveAll: null,
  },
  owned: { jobId: recordId },
  parents: { chamberId: "chamber" },
  links: { roomId: "room" },
  list: { name: "equipment", by: "placedAt" },
  times: { placedAt: "either", removedAt: "either", takenOutAt: "either" },
  // A second removal comes from a phone that still showed the unit, which had left at the first.
  toldTwice: ({ removedAt, takenOutAt, inRemoveAll }, fields) =>
    (fields.takenOutAt && takenOutAt) || (fields.inRemoveAll && inRemoveAll && removedAt !== takenOutAt)
      ? ["removedAt", "takenOutAt"]
      : [],
  problem: ({ placedAt, removedAt }) =>
    removedAt !== null && removedAt < placedAt ? { field: "removedAt", message: removalTooEarly } : null,
  title: equipmentName,
  wording: {
    type: ["Type", (type) => equipmentLabels[type]],
    label: "Identifier",
    model: "Model",
    kind: ["Kind", (kind) => dehumidifierLabels[kind]],
    capacity: ["Capacity", (capacity, { lengthUnit }, { kind }) => formatCapacity(capacity, kind, lengthUnit)],
    roomId: "Room",
    placedAt: "Placed",
    removedAt: "Removed",
  },
});

export type Equipment = z.infer<typeof equipmentEntity.record>;

/** What belongs to a unit, wherever it stands. */
export type UnitDetails = Pick<Equipment, "type" | "label" | "model" | "kind" | "capacity">;

export const detailsOf = ({ type, label, model, kind, capacity }: UnitDetails): UnitDetails => ({
  type,
  label,
  model,
  kind,
  capacity,
});
