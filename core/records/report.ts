// One uploaded PDF. The upload makes the record, so a device writes none of it.
import { z } from "zod";
import { defineEntity } from "./defineEntity";
import { instant, recordId, sha256Hex } from "./fields";

export const reportEntity = defineEntity({
  name: "report",
  noun: "report",
  writable: {},
  defaults: {},
  owned: {
    jobId: recordId,
    storageKey: z.string().nullable(),
    sha256: sha256Hex,
    generatedAt: instant,
    version: z.int(),
  },
  writtenBy: "server",
  parents: { jobId: "job" },
  list: { name: "reports", by: "generatedAt" },
  file: { kind: "report", extension: "pdf", keyField: "storageKey" },
});

export type Report = z.infer<typeof reportEntity.record>;
