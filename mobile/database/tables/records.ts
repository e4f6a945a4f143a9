// The phone's copy of the company's records, as the screens should show them.
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const localRecords = sqliteTable(
  "records",
  {
    id: text("id").primaryKey(),
    entity: text("entity").notNull(),
    jobId: text("job_id"),
    deleted: integer("deleted", { mode: "boolean" }).notNull(),
    /** The whole record as JSON, so that fields from a newer server are kept. */
    data: text("data").notNull(),
  },
  (table) => [index("records_by_job").on(table.jobId, table.entity)],
);
