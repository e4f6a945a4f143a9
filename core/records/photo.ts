import { z } from "zod";
import { defineEntity } from "./defineEntity";
import { captionText, instant, recordId, sha256Hex } from "./fields";

export const photoEntity = defineEntity({
  name: "photo",
  writable: {
    jobId: recordId,
    chamberId: recordId.nullable(),
    caption: captionText,
    takenAt: instant,
    width: z.int().positive(),
    height: z.int().positive(),
    sha256: sha256Hex.nullable(),
    inReport: z.boolean(),
  },
  defaults: { chamberId: null, caption: "", sha256: null, inReport: true },
  owned: { remoteKey: z.string().nullable() },
});

export type Photo = z.infer<typeof photoEntity.record>;
