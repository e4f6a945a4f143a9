import type { z } from "zod";
import { defineEntity } from "./defineEntity";
import { instant, nameText, recordId } from "./fields";
import { moistureScale, moistureValue } from "./measures";

export const readingPointEntity = defineEntity({
  name: "readingPoint",
  writable: {
    chamberId: recordId,
    name: nameText.min(1, "Enter the point's name"),
    material: nameText,
    dryGoal: moistureValue,
    /** Left out, it is the company's. */
    scale: moistureScale,
    /** What the same material reads where it never got wet. */
    dryStandard: moistureValue.nullable(),
    /** When the material was torn out. */
    retiredAt: instant.nullable(),
  },
  defaults: { material: "", dryStandard: null, retiredAt: null },
  owned: { jobId: recordId },
});

export type ReadingPoint = z.infer<typeof readingPointEntity.record>;
