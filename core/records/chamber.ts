import type { z } from "zod";
import { defineEntity } from "./defineEntity";
import { nameText, recordId } from "./fields";
import { numberWithin, ranges } from "./measures";

export const chamberEntity = defineEntity({
  name: "chamber",
  writable: {
    jobId: recordId,
    name: nameText.min(1, "Enter the chamber's name"),
    areaSqm: numberWithin(ranges.areaSqm, "m²").nullable(),
  },
  defaults: { areaSqm: null },
  owned: {},
});

export type Chamber = z.infer<typeof chamberEntity.record>;
