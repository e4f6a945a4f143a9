// Users, the companies that they belong to, and what signing in has to remember. Times are in milliseconds.
import type { MailedLink } from "@restoration/core/protocol/mailedLink";
import type { Member } from "@restoration/core/records/member";
import { bigint, boolean, index, integer, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { companyCounters } from "../sync/tables";

const time = (name: string) => bigint(name, { mode: "number" }).notNull();

export const users = pgTable("users", {
  id: uuid("id").primaryKey(),
  email: text("email").notNull().unique(),
  emailProven: boolean("email_proven").notNull().default(false),
  passwordHash: text("password_hash"),
  /** When every sign-in was last cancelled. Tokens carry it, and those that carry an earlier one are void. */
  epoch: time("epoch").default(0),
});

const userId = () => uuid("user_id").references(() => users.id, { onDelete: "cascade" });

/** Who has access now, and who is invited (no user yet). Each row has a synced member record with the same id. */
export const memberships = pgTable(
  "memberships",
  {
    id: uuid("id").primaryKey(),
    companyId: uuid("company_id")
      .notNull()
      .references(() => companyCounters.companyId, { onDelete: "cascade" }),
    email: text("email").notNull(),
    userId: userId().unique(),
    role: text("role").$type<Member["role"]>().notNull(),
  },
  (table) => [unique().on(table.companyId, table.email), index("memberships_by_email").on(table.email)],
);

/** Outlives the company, so that a phone can tell "removed" from "unknown to a restored server". */
export const formerMemberships = pgTable(
  "former_memberships",
  {
    userId: userId().notNull(),
    companyId: uuid("company_id").notNull(),
    companyDeleted: boolean("company_deleted").notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.userId, table.companyId] })],
);

/** Keyed hashes of deleted users' ids, so that a phone can tell "deleted" from "unknown to a restored server". */
export const deletedUsers = pgTable("deleted_users", { idHash: text("id_hash").primaryKey() });

/** What limits a sign-in's signed tokens. A sign-in with no row here has neither been refreshed nor ended. */
export const signIns = pgTable(
  "sign_ins",
  {
    id: uuid("id").primaryKey(),
    userId: userId().notNull(),
    /** Of the newest refresh token that has been used. */
    generation: integer("generation").notNull(),
    ended: boolean("ended").notNull(),
    expiresAt: time("expires_at"),
  },
  (table) => [index("sign_ins_by_user").on(table.userId)],
);

/** One mailed link and its code. */
export const proofs = pgTable(
  "proofs",
  {
    tokenHash: text("token_hash").primaryKey(),
    codeHash: text("code_hash").notNull(),
    email: text("email").notNull(),
    reason: text("reason").$type<MailedLink["reason"]>().notNull().default("signIn"),
    invitationId: uuid("invitation_id"),
    codeTries: integer("code_tries").notNull().default(0),
    expiresAt: time("expires_at"),
  },
  (table) => [index("proofs_by_email").on(table.email)],
);

export const attempts = pgTable("attempts", {
  key: text("key").primaryKey(),
  count: integer("count").notNull(),
  expiresAt: time("expires_at"),
});

export type User = typeof users.$inferSelect;
export type StoredProof = typeof proofs.$inferSelect;
export type Membership = typeof memberships.$inferSelect;
