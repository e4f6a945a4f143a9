// One placement of one unit in one chamber. Moving a unit ends one placement and starts another.
import { z } from "zod";
import { defineEntity } from "./defineEntity";
import { instant, nameText, recordId } from "./fields";

export const equipmentType = z.enum(["dehumidifier", "air_mover", "air_scrubber", "heater", "other"]);

export const equipmentEntity = defineEntity({
  name: "equipment",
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
});

export type Equipment = z.infer<typeof equipmentEntity.record>;
export type EquipmentType = Equipment["type"];
