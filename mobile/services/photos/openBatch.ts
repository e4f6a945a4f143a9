// The photos being added now. It is stored, so that the app can carry on if it is killed behind the camera.
import { z } from "zod";
import { deviceValue } from "@/database/deviceValue";

const pickedImage = z.object({
  uri: z.string(),
  name: z.string(),
  exifTime: z.string().optional(),
  exifOffset: z.string().optional(),
});

const batchSchema = z.object({
  jobId: z.string(),
  savedIds: z.array(z.string()),
  /** When the last of them was saved, which is the time of the Activity entry. */
  savedAt: z.number(),
  /** Picked, and not yet saved. */
  waiting: z.array(pickedImage),
  /** What was open over the app. */
  away: z.enum(["camera", "library"]).nullable(),
  /** Since when. For a batch stored without it, no file is new enough. */
  awayAt: z.number().default(Number.MAX_SAFE_INTEGER),
  /** Launches that have found the first waiting image there. */
  recoveries: z.int(),
});

export type Batch = z.infer<typeof batchSchema>;

export const openBatch = deviceValue("photoBatch", batchSchema);
