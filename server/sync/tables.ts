// Every synced record, and the counter that orders one company's changes.
import type { EntityName, SyncedRecord } from "@restoration/core/records/entities";
import { bigint, index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

/** One row a company. Deleting it deletes everything that refers to it. */
export const companyCounters = pgTable("company_counters", {
  companyId: uuid("company_id").primaryKey(),
  lastNumber: bigint("last_number", { mode: "number" }).notNull().default(0),
});

export const records = pgTable(
  "records",
  {
    companyId: uuid("company_id")
      .notNull()
      .references(() => companyCounters.companyId, { onDelete: "cascade" }),
    id: uuid("id").notNull(),
    entity: text("entity").$type<EntityName>().notNull(),
    jobId: uuid("job_id"),
    number: bigint("number", { mode: "number" }).notNull(),
    data: jsonb("data").$type<SyncedRecord>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    uniqueIndex("records_in_order").on(table.companyId, table.number),
    index("records_by_job").on(table.companyId, table.jobId, table.entity),
  ],
);
