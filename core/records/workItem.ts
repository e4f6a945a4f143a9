// An entry that the owner added to the list of work, or their version of a shipped one, which has that one's id.
import { z } from "zod";
import { workUnitLabels } from "../work/workUnits";
import { defineEntity } from "./defineEntity";
import { nameText } from "./fields";

export const workCategory = z.enum(["extraction", "tear_out", "antimicrobial", "containment", "labour", "other"]);
export type WorkCategory = z.infer<typeof workCategory>;

export const workCategoryLabels: Record<WorkCategory, string> = {
  extraction: "Extraction",
  tear_out: "Tear-out",
  antimicrobial: "Antimicrobial",
  containment: "Containment",
  labour: "Labour",
  other: "Other",
};

export const workUnit = z.enum(["area", "length", "hours", "each"]);
export type WorkUnit = z.infer<typeof workUnit>;

/** What logged work copies from its item, so that editing the list never alters it. */
export const itemFields = {
  name: nameText.min(1, "Enter the item's name"),
  category: workCategory,
  unit: workUnit,
  /** From the company's estimating program. */
  code: nameText,
};
export type ItemDetails = z.infer<z.ZodObject<typeof itemFields>>;

export const itemWording = {
  name: "Item",
  category: ["Kind of work", (category: WorkCategory) => workCategoryLabels[category]],
  unit: ["Measured in", (unit: WorkUnit) => workUnitLabels[unit]],
  code: "Code",
} as const;

export const workItemEntity = defineEntity({
  name: "workItem",
  noun: "work item",
  // Hidden and not deleted, since a deletion is final and a shipped item's id could never be used again.
  writable: { ...itemFields, hidden: z.boolean() },
  defaults: { category: "other", code: "", hidden: false },
  owned: {},
  writtenBy: "owner",
  passesLock: () => true,
  title: ({ name }) => name,
  wording: { ...itemWording, hidden: "Hidden" },
});

export type WorkItem = z.infer<typeof workItemEntity.record>;
