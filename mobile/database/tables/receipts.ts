// Receipts that the server has honoured, kept in case it is restored from a backup older than they are.
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const keptReceipts = sqliteTable("receipts", {
  purchaseId: text("purchase_id").primaryKey(),
  store: text("store").notNull(),
  receipt: text("receipt").notNull(),
  jobId: text("job_id"),
  presentAgain: integer("present_again", { mode: "boolean" }).notNull(),
});
