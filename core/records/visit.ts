// One round of readings. They link to it, so that they outlive its deletion and then group by day.
import type { z } from "zod";
import { formatShortDateTime } from "../drying/calendar";
import { defineEntity } from "./defineEntity";
import { captionText, instant, recordId } from "./fields";

export const visitEntity = defineEntity({
  name: "visit",
  noun: "visit",
  writable: {
    jobId: recordId,
    startedAt: instant,
    /** Null if it was never finished with Done, or was entered afterwards. */
    endedAt: instant.nullable(),
    note: captionText,
  },
  defaults: { endedAt: null, note: "" },
  owned: { visitedBy: recordId },
  parents: { jobId: "job" },
  list: { name: "visits", by: "startedAt" },
  times: { startedAt: "either", endedAt: "either" },
  freeText: ["note"],
  author: "visitedBy",
  title: ({ startedAt, createdAt }, { timeZone }) => formatShortDateTime(startedAt, { createdAt, timeZone }),
  wording: { startedAt: "Start", endedAt: "End", note: "Note" },
});

export type Visit = z.infer<typeof visitEntity.record>;
