import { z } from "zod";
import { defineEntity, type Fields } from "./defineEntity";
import { editionSchema } from "./edition";
import { instant, nameText, notesText, recordId } from "./fields";

/** Never add one: version 1 cannot draw an entry of a kind that it does not know. Add a topic. */
const entryKind = z.enum(["created", "photo", "reading", "equipment", "note", "report", "unlock"]);

/** What an entry can be about, each with the kind under which it is stored. */
export const entryTopics = {
  created: "created",
  job: "created",
  status: "created",
  zone: "created",
  clock: "created",
  form: "created",
  photo: "photo",
  reading: "reading",
  point: "reading",
  visit: "reading",
  equipment: "equipment",
  work: "equipment",
  note: "note",
  report: "report",
  unlock: "unlock",
} as const satisfies Record<string, z.infer<typeof entryKind>>;

export type EntryTopic = keyof typeof entryTopics;

export const activityEntity = defineEntity({
  name: "activity",
  noun: "activity entry",
  countedAs: ({ kind }) => (kind === "note" ? "note" : null),
  writable: {
    jobId: recordId,
    kind: entryKind,
    /** Null where the kind says it all. */
    topic: nameText.nullable(),
    text: notesText.min(1, "Write the note"),
    /** When it happened. `createdAt` is when it was entered. */
    at: instant,
    /**
     * A correction; a change to what an insurer pays against; free text that lost to a colleague's later edit; or a
     * note that stays inside the company. Version 1 prints no note that has a mark, so it keeps that one inside too.
     */
    mark: z.enum(["correction", "claimChange", "replacedNotes", "internal"]).nullable(),
    /** For a report's entry: the claim changes that the report already held. */
    heldChanges: z.array(recordId),
    /** For a report's entry. */
    edition: editionSchema.nullable(),
  },
  defaults: { topic: null, mark: null, heldChanges: [], edition: null, estimatedTimes: [] },
  owned: {
    userId: recordId,
    /** Times that the server could only guess. The entry is deleted once a person has confirmed them. */
    estimatedTimes: z.array(z.object({ id: recordId, field: z.string(), at: instant })),
  },
  parents: { jobId: "job" },
  list: { name: "activities", by: "at" },
  times: { at: "stamped" },
  author: "userId",
  staysInJob: ({ kind }) => kind === "created" || kind === "report" || kind === "unlock",
  freeText: ["text"],
  // A locked job can be archived.
  passesLock: ({ kind, topic, mark }) => kind === "report" || (kind === "created" && topic === "status" && !mark),
  wording: { text: "Note" },
});

export type Activity = z.infer<typeof activityEntity.record>;

/** An entry that the app wrote about other work, as against a note. */
export const isAutomatic = (entity: string, { kind = "note" }: Fields) => entity === "activity" && kind !== "note";

/** One that a person wrote, and may change. */
export const isNote = ({ kind, mark }: Activity) => kind === "note" && (mark === null || mark === "internal");

export function topicOf({ kind, topic, text }: Pick<Activity, "kind" | "topic" | "text">): EntryTopic {
  if (topic !== null && Object.hasOwn(entryTopics, topic)) return topic as EntryTopic;
  // Version 1 stored no topic, and filed points and visits under readings.
  if (kind !== "reading") return kind;
  if (text.startsWith("Visit ")) return "visit";
  return /^Point (added|retired|back in use|deleted): | changed: /.test(text) ? "point" : kind;
}
