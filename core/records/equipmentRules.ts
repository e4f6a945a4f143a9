// What a company decides about equipment: how its days are counted, and the factors behind a suggestion.
import { z } from "zod";

export const equipmentDayRule = z.enum(["periods", "exact", "dates"]);
export type EquipmentDayRule = z.infer<typeof equipmentDayRule>;

export const dayRuleLabels: Record<EquipmentDayRule, string> = {
  periods: "Started 24-hour periods",
  exact: "Exact time",
  dates: "Calendar dates touched",
};

export const dayRuleWording = ["Equipment days", (rule: EquipmentDayRule) => dayRuleLabels[rule]] as const;
