// The operator's view of companies: who owns each, its size, its plan and when it last changed.
import type { Entitlement } from "@restoration/core/access/entitlement";
import { countOf } from "@restoration/core/records/labels";
import { formatBytes } from "@restoration/core/records/limits";
import { and, desc, eq, sql } from "drizzle-orm";
import { memberships } from "../accounts/tables";
import { readEntitlement } from "../billing/entitlement";
import type { ServerContext } from "../context";
import { measureStored } from "../media/mediaFolder";
import { findRecord } from "../sync/readRecords";
import { records } from "../sync/tables";

/** Users choose their names, and a control character in one could rewrite the operator's terminal. */
const printable = (text: string) => text.replace(/[\p{Cc}\p{Bidi_Control}]/gu, " ");

export function describePlan({ subscriptionActive, expiresAt, credits }: Entitlement) {
  const subscription = expiresAt && `${subscriptionActive ? "subscribed until" : "lapsed"} ${expiresAt.slice(0, 10)}`;
  return [subscription, credits > 0 && countOf(credits, "credit")].filter(Boolean).join(", ") || "free";
}

export async function describeCompany(context: ServerContext, companyId: string) {
  const { db } = context;
  const own = eq(records.companyId, companyId);
  const [lastChange] = await db
    .select({ at: sql<string>`data->>'updatedAt'` })
    .from(records)
    .where(own)
    .orderBy(desc(records.number))
    .limit(1);
  return {
    name: printable((await findRecord(db, companyId, "company", companyId))?.name ?? ""),
    members: await db.$count(memberships, and(eq(memberships.companyId, companyId), sql`user_id is not null`)),
    jobs: await db.$count(records, and(own, eq(records.entity, "job"), sql`data->>'deletedAt' is null`)),
    files: formatBytes(await measureStored(context, companyId)),
    plan: describePlan(await readEntitlement(context, db, companyId)),
    lastChange: lastChange?.at.slice(0, 16).replace("T", " "),
  };
}

export async function listCompanies(context: ServerContext) {
  const owners = await context.db
    .select()
    .from(memberships)
    .where(eq(memberships.role, "owner"))
    .orderBy(memberships.email);
  if (owners.length === 0) return "There are no companies yet.";

  const headings = ["OWNER", "MEMBERS", "JOBS", "FILES", "PLAN", "LAST CHANGE (UTC)", "ID", "COMPANY"];
  const rows = [headings];
  for (const { email, companyId } of owners) {
    const { name, members, jobs, files, plan, lastChange } = await describeCompany(context, companyId);
    rows.push([printable(email), members, jobs, files, plan, lastChange, companyId, name].map(String));
  }
  const widths = headings.map((_, column) => rows.reduce((width, row) => Math.max(width, row[column]?.length ?? 0), 0));
  const lineOf = (row: string[]) => row.map((cell, column) => cell.padEnd(widths[column] ?? 0)).join("  ");
  return rows.map((row) => lineOf(row).trimEnd()).join("\n");
}
