// What companies set out to buy, what the stores say they bought, and the ledger of payments.
import type { ProductId, SubscriptionStatus } from "@restoration/core/protocol/billing";
import { and, eq } from "drizzle-orm";
import { index, integer, pgTable, primaryKey, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { companyCounters } from "../sync/tables";

const time = (name: string) => timestamp(name, { withTimezone: true });
const company = () =>
  uuid("company_id")
    .notNull()
    .references(() => companyCounters.companyId, { onDelete: "cascade" });

/** Kept for good, because a payment can be approved days later. */
export const purchaseIntents = pgTable(
  "purchase_intents",
  {
    accountToken: uuid("account_token").primaryKey(),
    companyId: company(),
    userId: uuid("user_id").notNull(),
    deviceId: uuid("device_id").notNull(),
    /** Null for the subscription. */
    jobId: uuid("job_id"),
    /** Until then, no other device may start the same purchase. Null once it is paid or called off. */
    reservedUntil: time("reserved_until"),
  },
  (table) => [index("purchase_intents_by_company").on(table.companyId)],
);

/** One job unlock, or one subscription through all its renewals, as its store last described it. */
export const storePurchases = pgTable(
  "store_purchases",
  {
    store: text("store").notNull(),
    id: text("id").notNull(),
    companyId: company(),
    userId: uuid("user_id").notNull(),
    revision: integer("revision").notNull(),
    subscription: text("subscription").$type<SubscriptionStatus>(),
    /** When to ask the store again, in case a notification is lost. Null when there is nothing to wait for. */
    checkAt: time("check_at"),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.id] }),
    index("store_purchases_by_company").on(table.companyId, table.checkAt),
    index("store_purchases_by_check").on(table.checkAt),
  ],
);

/** One row a payment, and the row is its grant: a period, a job's unlock, or with neither a credit. */
export const ledger = pgTable(
  "ledger",
  {
    store: text("store").notNull(),
    transactionId: text("transaction_id").notNull(),
    purchaseId: text("purchase_id").notNull(),
    companyId: company(),
    product: text("product").$type<ProductId>().notNull(),
    paidAt: time("paid_at").notNull(),
    until: time("until"),
    jobId: uuid("job_id"),
    refundedAt: time("refunded_at"),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.transactionId] }),
    index("ledger_by_company").on(table.companyId, table.jobId),
  ],
);

export const paymentNamed = (store: string, transactionId: string) =>
  and(eq(ledger.store, store), eq(ledger.transactionId, transactionId));

/** Unlocks that phones handed back after a restore from backup, each until a payment stands behind it. */
export const recoveredUnlocks = pgTable(
  "recovered_unlocks",
  { companyId: company(), jobId: uuid("job_id").notNull(), unlockedAt: time("unlocked_at").notNull() },
  (table) => [primaryKey({ columns: [table.companyId, table.jobId] })],
);

export const recoveredUnlockOf = (companyId: string, jobId: string) =>
  and(eq(recoveredUnlocks.companyId, companyId), eq(recoveredUnlocks.jobId, jobId));

/** How far each store's list of refunds has been read. */
export const refundMarks = pgTable("refund_marks", {
  store: text("store").primaryKey(),
  readUntil: time("read_until").notNull(),
});
