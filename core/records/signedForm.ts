// A form as it was signed. It holds its own copy of all that was shown, and only voiding ever changes it.
import { z } from "zod";
import { defineEntity } from "./defineEntity";
import { captionText, instant, nameText, notesText, recordId, textUpTo } from "./fields";
import { limits } from "./limits";

export const formType = z.enum(["authorization", "certificate"]);
export type FormType = z.infer<typeof formType>;

export const formTitles: Record<FormType, string> = {
  authorization: "Work authorization",
  certificate: "Certificate of completion",
};

/** Lines of two cells with a tab between. As lists they would pass the number of values that a sync allows a change. */
const rows = textUpTo(limits.formListCharacters);

export const formContent = z.object({
  company: nameText,
  contact: notesText,
  facts: rows,
  /** What the log showed, in the app's words. */
  findings: notesText,
  lists: z.array(z.object({ heading: nameText, rows })).max(5),
  /** The company's words. */
  wording: notesText,
});
export type FormContent = z.infer<typeof formContent>;

/** An SVG path, or nothing. See signing/strokes.ts. */
const strokes = z
  .string()
  .max(limits.signatureCharacters, "This signature is too long")
  .regex(/^(M\d+ \d[Ml\d -]*)?$/, "That is not a signature");

const writable = {
  jobId: recordId,
  type: formType,
  content: formContent,
  /** The customer had the equipment taken out before drying was finished. */
  earlyRemoval: z.boolean(),
  /** What a certificate rests on, to tell when the log has moved on: each point's id and state. */
  pointStates: rows,
  equipmentOut: z.boolean(),
  signedAt: instant,
  customerName: nameText.min(1, "Enter the name of the person who signs"),
  customerStrokes: strokes,
  technicianName: nameText,
  technicianStrokes: strokes,
  /** The pages of a form that was signed on paper. */
  photoIds: z.array(recordId).max(limits.formPages),
  voidedAt: instant.nullable(),
  voidReason: captionText.min(1, "Say why it is void").nullable(),
};

export const signedFormEntity = defineEntity({
  name: "signedForm",
  noun: "signed form",
  writable,
  defaults: {
    earlyRemoval: false,
    pointStates: "",
    equipmentOut: false,
    customerStrokes: "",
    technicianName: "",
    technicianStrokes: "",
    photoIds: [],
    voidedAt: null,
    voidReason: null,
  },
  owned: { takenBy: recordId },
  parents: { jobId: "job" },
  list: { name: "signedForms", by: "signedAt" },
  times: { signedAt: "either", voidedAt: "stamped" },
  author: "takenBy",
  fixed: z.object(writable).keyof().options,
  neverDeleted: "A signed form can be voided, but not deleted",
  staysInJob: () => true,
  printsLarge: ({ photoIds }) => photoIds,
  problem(form) {
    if ((form.voidedAt === null) !== (form.voidReason === null)) {
      return { field: "voidReason", message: "Say why it is void" };
    }
    if (form.photoIds.length > 0) return null;
    if (!form.customerStrokes) return { field: "customerStrokes", message: "The customer has not signed" };
    const lacksTechnician = form.type === "certificate" && !(form.technicianStrokes && form.technicianName);
    return lacksTechnician ? { field: "technicianStrokes", message: "The technician has not signed" } : null;
  },
  title: ({ type }) => formTitles[type],
  wording: { customerName: "Signed by", signedAt: "Signed", voidedAt: "Voided", voidReason: "Reason" },
});

export type SignedForm = z.infer<typeof signedFormEntity.record>;

/** All that is printed of one that was signed on the screen. */
export const printedForm = signedFormEntity.fields.pick({
  type: true,
  content: true,
  signedAt: true,
  customerName: true,
  customerStrokes: true,
  technicianName: true,
  technicianStrokes: true,
});
export type PrintedForm = z.infer<typeof printedForm>;
