// What the signing screens accept.
import { z } from "zod";
import { pastTime } from "../drying/forms";
import { companyEntity } from "../records/company";
import { captionText, nameText } from "../records/fields";
import { limits } from "../records/limits";
import { signedFormEntity, type FormType } from "../records/signedForm";
import { isSignature } from "./strokes";

const { customerName, customerStrokes, voidReason, photoIds } = signedFormEntity.fields.shape;
const signature = customerStrokes.refine(isSignature, "Sign in the box");

export const signingForm = (type: FormType) =>
  z.object({
    customerName,
    customerStrokes: signature,
    technicianName: type === "certificate" ? nameText.min(1, "Enter the technician's name") : nameText,
    technicianStrokes: type === "certificate" ? signature : z.string(),
  });

export const endingForm = (notDry: number) =>
  z
    .object({ earlyRemoval: z.boolean(), reason: captionText })
    .refine(({ earlyRemoval, reason }) => earlyRemoval || reason || notDry === 0, {
      path: ["reason"],
      error: "Say why the work ends before every point is dry",
    });

export const paperForm = (now: number) =>
  z.object({
    photoIds: z
      .array(photoIds.element)
      .min(1, "Photograph the signed form")
      .max(limits.formPages, `A form has at most ${limits.formPages} pages`),
    customerName,
    signedAt: pastTime(now),
  });

export const voidingForm = z.object({ voidReason: voidReason.unwrap() });

export const wordingForm = companyEntity.fields.pick({
  authorizationWording: true,
  certificateWording: true,
  earlyRemovalWording: true,
});
