// One placement of one unit in one chamber. Moving a unit ends one placement and starts another.
import { z } from "zod";
import { defineEntity } from "./defineEntity";
import { instant, nameText, recordId } from "./fields";
import { equipmentLabels } from "./labels";

export const equipmentType = z.enum(["dehumidifier", "air_mover", "air_scrubber", "heater", "other"]);
export type EquipmentType = z.infer<typeof equipmentType>;

export function placementProblem({ placedAt, removedAt }: { placedAt: string; removedAt: string | null }) {
  if (removedAt === null || removedAt >= placedAt) return null;
  return { field: "removedAt", message: "The removal cannot be before the placement" };
}

export const equipmentEntity = defineEntity({
  name: "equipment",
  noun: "equipment",
  countedAs: () => "equipment placement",
  writable: {
    chamberId: recordId,
    type: equipmentType,
    label: nameText,
    placedAt: instant,
    removedAt: instant.nullable(),
    /** The id of the unit's first placement; null in that first one. */
    unitId: recordId.nullable(),
  },
  defaults: { label: "", removedAt: null, unitId: null },
  owned: { jobId: recordId },
  parents: { chamberId: "chamber" },
  list: { name: "equipment", by: "placedAt" },
  times: { placedAt: "either", removedAt: "either" },
  problem: placementProblem,
  title: ({ type, label }) => `${equipmentLabels[type]} ${label}`.trim(),
  wording: {
    type: ["Type", (type) => equipmentLabels[type]],
    label: "Identifier",
    placedAt: "Placed",
    removedAt: "Removed",
  },
});

export type Equipment = z.infer<typeof equipmentEntity.record>;
