// The phone's copy of the company's records, and the changes that it has yet to send.
import type { RefusalCode } from "@restoration/core/records/applyEdit";
import type { EntityName } from "@restoration/core/records/entities";
import { sql } from "drizzle-orm";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** A query must spell these exactly as their index does. */
export const pointsByMaterial = {
  material: sql`lower(data ->> '$.material')`,
  madeAt: sql`(data ->> '$.createdAt')`,
  where: sql`entity = 'readingPoint' and not deleted`,
};

export const localRecords = sqliteTable(
  "records",
  {
    id: text("id").primaryKey(),
    entity: text("entity").notNull(),
    jobId: text("job_id"),
    deleted: integer("deleted", { mode: "boolean" }).notNull(),
    /** The record as screens show it, with unsent edits laid on top. JSON, so that a newer server's fields are kept. */
    data: text("data").notNull(),
    /** Null while `data` is the server's own row. Under unsent edits it is that row, or "null" if there is none yet. */
    serverCopy: text("server_copy"),
    listStatus: text("list_status"),
    listOrder: text("list_order"),
    listText: text("list_text"),
    unitKey: text("unit_key"),
    unitOrder: text("unit_order"),
  },
  (table) => [
    index("records_by_job").on(table.jobId, table.entity),
    index("points_by_material").on(pointsByMaterial.material, pointsByMaterial.madeAt).where(pointsByMaterial.where),
    index("jobs_list")
      .on(table.listStatus, table.listOrder, table.listText)
      .where(sql`list_status is not null`),
    index("records_by_unit")
      .on(table.unitKey, table.unitOrder)
      .where(sql`unit_key is not null`),
  ],
);

export const queuedChanges = sqliteTable(
  "queued_changes",
  {
    sequence: integer("sequence").primaryKey({ autoIncrement: true }),
    recordId: text("record_id").notNull(),
    entity: text("entity").$type<EntityName>().notNull(),
    jobId: text("job_id"),
    creates: integer("creates", { mode: "boolean" }).notNull(),
    /** An automatic Activity entry, which is not counted beside the work that it describes. */
    automatic: integer("automatic", { mode: "boolean" }).notNull(),
    /** The `Change` as JSON, less its sequence. It is never rewritten. */
    change: text("change").notNull(),
    /** Set while the change stands rejected. */
    refusalCode: text("refusal_code").$type<RefusalCode>(),
    refusalReason: text("refusal_reason"),
    causeId: text("cause_id"),
  },
  (table) => [
    index("queued_by_record").on(table.recordId),
    index("queued_counts").on(table.jobId, table.refusalCode, table.automatic, table.creates, table.entity),
    index("queued_rejected")
      .on(table.refusalCode, table.causeId)
      .where(sql`refusal_code is not null`),
  ],
);

/** After the server is restored from a backup: the records that it has not yet shown that it still has. */
export const unverifiedRecords = sqliteTable("doubted_records", {
  id: text("id").primaryKey(),
  offered: integer("offered", { mode: "boolean" }).notNull().default(false),
});
