// What one version of a report was built from. It travels in the report's Activity entry.
import { z } from "zod";
import { limits } from "./limits";
import { captionText, nameText, recordId } from "./fields";

/** The summary's figures by name, and a hash of each titled part of what is printed. */
export const outlineSchema = z.object({
  figures: z.array(z.object({ label: nameText, value: nameText })).max(20),
  parts: z.array(z.object({ title: captionText, hash: nameText })).max(1_000),
});
export type Outline = z.infer<typeof outlineSchema>;

export const editionSchema = outlineSchema.extend({
  reportId: recordId,
  /** As printed. Two phones that are offline can both print the same one. */
  number: z.int().positive(),
  /** The pictures that could not be had: photos by id, and the logo by the company's. */
  gaps: z.array(recordId).max(2 * limits.reportPhotos),
});
export type Edition = z.infer<typeof editionSchema>;
