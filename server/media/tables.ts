// Files and folders whose records are gone, until they are gone from the disk too.
import { bigserial, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

/** It refers to no company, because it has to outlive one. */
export const fileRemovals = pgTable("file_removals", {
  id: bigserial("id", { mode: "number" }).primaryKey(),
  key: text("key").notNull(),
  failedAt: timestamp("failed_at", { withTimezone: true }),
});

/** Kept, so that files which were out of reach at the deletion are still removed. A company that is merely unknown keeps its files. */
export const removedCompanies = pgTable("removed_companies", { id: uuid("id").primaryKey() });
