// The test store's own books. Nothing here refers to the app's tables: a store outlives a deleted company.
import type { NextOutcome, NotificationWay } from "@restoration/core/protocol/testStore";
import { bigint, bigserial, index, jsonb, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { TestPurchase } from "./lifecycle";

export const testPurchases = pgTable(
  "test_store_purchases",
  {
    id: uuid("id").primaryKey(),
    number: bigserial("number", { mode: "number" }),
    account: text("account").notNull(),
    /** Whose panel shows it, and whose clock it goes by. */
    companyId: uuid("company_id").notNull(),
    data: jsonb("data").$type<TestPurchase>().notNull(),
    /** In real time, when it was last refunded. */
    refundListedAt: timestamp("refund_listed_at", { withTimezone: true }),
  },
  (table) => [
    index("test_store_purchases_by_account").on(table.account),
    index("test_store_purchases_by_company").on(table.companyId),
  ],
);

export const testPanels = pgTable("test_store_panels", {
  companyId: uuid("company_id").primaryKey(),
  nextOutcome: text("next_outcome").$type<NextOutcome>().notNull().default("paid"),
  notifications: text("notifications").$type<NotificationWay>().notNull().default("once"),
  clockShifts: jsonb("clock_shifts").$type<{ from: string; offsetMs: number }[]>().notNull().default([]),
});

/** Notifications that have yet to be delivered. */
export const testNotifications = pgTable("test_store_notifications", {
  number: bigint("number", { mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
  companyId: uuid("company_id").notNull(),
  purchaseId: uuid("purchase_id").notNull(),
});
