import type { z } from "zod";
import { formatArea } from "../drying/units";
import { defineEntity } from "./defineEntity";
import { nameText, recordId } from "./fields";
import { numberWithin, ranges } from "./measures";

export const chamberEntity = defineEntity({
  name: "chamber",
  noun: "chamber",
  writable: {
    jobId: recordId,
    name: nameText.min(1, "Enter the chamber's name"),
    areaSqm: numberWithin(ranges.areaSqm, "m²").nullable(),
  },
  defaults: { areaSqm: null },
  owned: {},
  parents: { jobId: "job" },
  list: { name: "chambers", by: "createdAt" },
  samePlace: ["name"],
  title: ({ name }) => name,
  wording: { name: "Name", areaSqm: ["Area", (area, { lengthUnit }) => formatArea(area, lengthUnit)] },
});

export type Chamber = z.infer<typeof chamberEntity.record>;
