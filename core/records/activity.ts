import { z } from "zod";
import { defineEntity } from "./defineEntity";
import { instant, notesText, recordId } from "./fields";

export const activityEntity = defineEntity({
  name: "activity",
  noun: "activity entry",
  writable: {
    jobId: recordId,
    kind: z.enum(["created", "photo", "reading", "equipment", "note", "report", "unlock"]),
    text: notesText.min(1, "Write the note"),
    at: instant,
    /** A correction, or notes that lost to a colleague's later edit. Null for every other entry. */
    mark: z.enum(["correction", "replacedNotes"]).nullable(),
  },
  defaults: { mark: null },
  owned: { userId: recordId },
  parents: { jobId: "job" },
  list: { name: "activities", by: "at" },
  times: { at: "stamped" },
  author: "userId",
  passesLock: ({ kind }) => kind === "report",
  wording: { text: "Note" },
});

export type Activity = z.infer<typeof activityEntity.record>;
