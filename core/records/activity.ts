import { z } from "zod";
import { defineEntity, type Fields } from "./defineEntity";
import { instant, notesText, recordId } from "./fields";

export const activityEntity = defineEntity({
  name: "activity",
  noun: "activity entry",
  countedAs: ({ kind }) => (kind === "note" ? "note" : null),
  writable: {
    jobId: recordId,
    kind: z.enum(["created", "photo", "reading", "equipment", "note", "report", "unlock"]),
    text: notesText.min(1, "Write the note"),
    at: instant,
    /** A correction, or free text that lost to a colleague's later edit. Null for every other entry. */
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

/** An entry that the app wrote about other work, as against a note. */
export const isAutomatic = (entity: string, { kind = "note" }: Fields) => entity === "activity" && kind !== "note";
