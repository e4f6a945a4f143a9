// The files that this phone owes the server, kept apart from their records.
import { fileKinds } from "@restoration/core/records/defineEntity";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const uploadRows = sqliteTable("uploads", {
  /** A photo's or report's own id. */
  id: text("id").primaryKey(),
  kind: text("kind", { enum: fileKinds }).notNull(),
  jobId: text("job_id"),
  /** Null only for a logo that is being removed. */
  sha256: text("sha256"),
  /** When a report was generated; for the others, when they were queued. */
  madeAt: text("made_at").notNull(),
  /** "uploading" is never stored, so it cannot outlive the app. */
  state: text("state", { enum: ["pending", "failed", "done"] }).notNull(),
  attempts: integer("attempts").notNull().default(0),
  reason: text("reason"),
  /** Whole pulls since it was sent that did not show it on the server. Null once one has. */
  pullsUnseen: integer("pulls_unseen"),
});

export type UploadRow = typeof uploadRows.$inferSelect;
