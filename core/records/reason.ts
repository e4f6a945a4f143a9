// Why something that a reviewer would query was left as it is. It is printed with the notes.
import { z } from "zod";
import { defineEntity } from "./defineEntity";
import { instant, nameText, notesText, recordId } from "./fields";

const mostFacts = 2000;

export const reasonEntity = defineEntity({
  name: "reason",
  noun: "reason",
  writable: {
    jobId: recordId,
    /** The keys of the facts that it explains. Any other fact is still asked about. */
    facts: z.array(nameText).max(mostFacts, "Give a reason for fewer at a time"),
    /** Those facts in words, as they stood then. */
    about: notesText,
    text: nameText.min(1, "Enter the reason"),
    givenAt: instant,
  },
  defaults: {},
  owned: { givenBy: recordId },
  parents: { jobId: "job" },
  list: { name: "reasons", by: "givenAt" },
  times: { givenAt: "stamped" },
  freeText: ["text"],
  author: "givenBy",
  staysInJob: () => true,
  wording: { about: "About", text: "Reason" },
});

export type Reason = z.infer<typeof reasonEntity.record>;
