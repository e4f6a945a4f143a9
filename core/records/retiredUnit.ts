// The owner's word that a unit has left the company. It is apart from the unit's jobs, which may be locked.
import { z } from "zod";
import { defineEntity } from "./defineEntity";
import { equipmentName, equipmentType } from "./equipment";
import { instant, nameText } from "./fields";
import { equipmentLabels } from "./labels";

export const retiredUnitEntity = defineEntity({
  name: "retiredUnit",
  noun: "retired unit",
  writable: { type: equipmentType, label: nameText, retiredAt: instant },
  defaults: {},
  owned: {},
  writtenBy: "owner",
  times: { retiredAt: "stamped" },
  passesLock: () => true,
  title: equipmentName,
  wording: { type: ["Type", (type) => equipmentLabels[type]], label: "Identifier", retiredAt: "Retired" },
});

export type RetiredUnit = z.infer<typeof retiredUnitEntity.record>;
