// Files and folders whose records are gone, until they are gone from the disk too.
import { bigserial, pgTable, text, timestamp } from "drizzle-orm/pg-core";

/** It refers to no company, because it has to outlive one. */
export const fileRemovals = pgTable("file_removals", {
  id: bigserial("id", { mode: "number" }).primaryKey(),
  key: text("key").notNull(),
  failedAt: timestamp("failed_at", { withTimezone: true }),
});
