import { z } from "zod";
import { defineEntity, touchesOnly } from "./defineEntity";
import { captionText, instant, recordId, sha256Hex } from "./fields";

export const photoEntity = defineEntity({
  name: "photo",
  noun: "photo",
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
  defaults: { chamberId: null, caption: "", sha256: null, inReport: true, remoteKey: null },
  owned: { remoteKey: z.string().nullable() },
  parents: { jobId: "job" },
  links: { chamberId: "chamber" },
  list: { name: "photos", by: "takenAt" },
  times: { takenAt: "stamped" },
  freeText: ["caption"],
  fixed: ["sha256"],
  file: { kind: "photo", extension: "jpg", keyField: "remoteKey" },
  passesLock: (fields) => touchesOnly(fields, "inReport"),
  wording: { caption: "Caption", chamberId: "Chamber", inReport: "In the report" },
});

export type Photo = z.infer<typeof photoEntity.record>;
