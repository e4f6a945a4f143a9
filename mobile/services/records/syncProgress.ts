// Where this phone's sync stands. It is saved in the same transaction as the rows that it accounts for.
import { backlogSchema } from "@restoration/core/protocol/sync";
import { z } from "zod";
import { deviceValue } from "@/database/deviceValue";

const progressSchema = z.object({
  cursor: z.string().nullable(),
  pullComplete: z.boolean(),
  backlog: backlogSchema.optional(),
  /** The server was restored from a backup, and this phone has yet to hand back all that it lost. */
  recovering: z.boolean(),
  serverVersion: z.int().default(1),
  clock: z.object({ serverTime: z.number(), offsetMs: z.number() }),
  /** By the phone's clock. */
  lastSuccessAt: z.number().nullable(),
});

export type SyncProgress = z.infer<typeof progressSchema>;

export const savedProgress = deviceValue("syncProgress", progressSchema);
export const savedDeviceId = deviceValue("deviceId", z.string());
