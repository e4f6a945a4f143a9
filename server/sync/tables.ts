// Every synced record, and the counter that orders one company's changes.
import type { EntityName, SyncedRecord } from "@restoration/core/records/entities";
import { sql, type Placeholder } from "drizzle-orm";
import { bigint, index, json, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

/** One row a company. Deleting it deletes everything that refers to it. */
export const companyCounters = pgTable("company_counters", {
  companyId: uuid("company_id").primaryKey(),
  lastNumber: bigint("last_number", { mode: "number" }).notNull().default(0),
});

const companyId = () =>
  uuid("company_id")
    .notNull()
    .references(() => companyCounters.companyId, { onDelete: "cascade" });

/** What the company's rows are sealed with. It never leaves the server. */
export const sealKeys = pgTable("seal_keys", {
  companyId: companyId().primaryKey(),
  key: text("key").notNull(),
});

/** Companies that a restore lost, whose sealed rows this company takes as its own. */
export const lostCompanies = pgTable(
  "lost_companies",
  { companyId: companyId(), lostId: uuid("lost_id").notNull() },
  (table) => [primaryKey({ columns: [table.companyId, table.lostId] })],
);

/** A random tag for each value that the counter has stood at. After a restore the numbers repeat; the tags do not. */
export const commits = pgTable(
  "commits",
  {
    companyId: companyId(),
    number: bigint("number", { mode: "number" }).notNull(),
    tag: text("tag").notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.number] })],
);

/** What the server remembers of one record and never sends. */
export interface RecordHistory {
  /** Change ids, by outcome, so that a retry changes nothing. */
  applied?: string[];
  superseded?: string[];
  /** Those of the applied in which some field lost. */
  partlySuperseded?: string[];
  /** Where in the company's order, and when, each device's latest work on it arrived. */
  arrivals?: Record<string, [number: number, at: number]>;
  /** Its deletion was judged here, and not handed back after a restore. */
  isDeletedHere?: boolean;
  /** The revisions of its free text that it has held, and the newest that came back from a phone after a restore. */
  notesHeld?: number[];
  notesRecovered?: number;
}

export const isActiveJob = sql`entity = 'job' and gone is null and data ->> 'status' in ('open', 'drying')`;

export const records = pgTable(
  "records",
  {
    // No foreign key: checking one for each row slows a bulk write. `deleteCompanyData` removes these itself.
    companyId: uuid("company_id").notNull(),
    id: uuid("id").notNull(),
    entity: text("entity").$type<EntityName>().notNull(),
    jobId: uuid("job_id"),
    number: bigint("number", { mode: "number" }).notNull(),
    // Not jsonb: the text is sent on as it is, and its seal covers the order of its keys.
    data: json("data").$type<SyncedRecord>().notNull(),
    history: json("history").$type<RecordHistory>(),
    /** Pages carry a tombstone for a deleted record, and nothing for one hidden under it. */
    gone: text("gone", { enum: ["deleted", "hidden"] }),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    uniqueIndex("records_in_order").on(table.companyId, table.number),
    index("records_by_job").on(table.companyId, table.jobId, table.entity),
    index("active_jobs").on(table.companyId, table.number).where(isActiveJob),
  ],
);

/**
 * The subquery hides which company it is. The planner takes one that is newer than its statistics to have no rows, so
 * that any index will do, and then reads all of the company's for each id.
 */
export const inCompany = (id: string | Placeholder) => sql`${records.companyId} = (select ${id}::uuid)`;
