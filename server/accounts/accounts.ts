// Reads a user's account.
import type { Account } from "@restoration/core/protocol/accounts";
import { AppError } from "@restoration/core/protocol/errors";
import { eq } from "drizzle-orm";
import type { Database } from "../database/openDatabase";
import { findRecord, listRecords } from "../sync/readRecords";
import { formerMemberships, memberships, users } from "./tables";

const selectUser = (db: Database, userId: string) => db.select().from(users).where(eq(users.id, userId));

function stillThere<Row>([row]: Row[]) {
  if (!row) throw new AppError("unauthorized");
  return row;
}

export const readUser = async (db: Database, userId: string) => stillThere(await selectUser(db, userId));

/** Changes to one account take turns. Take this lock before any company's. */
export const lockUser = async (tx: Database, userId: string) =>
  stillThere(await selectUser(tx, userId).for("no key update"));

export async function readCompanyName(db: Database, companyId: string) {
  return (await findRecord(db, companyId, "company", companyId))?.name ?? "";
}

async function readRemovals(db: Database, userId: string, companyIds: string[]) {
  const removals: Account["removedAt"] = {};
  for (const companyId of companyIds) {
    for (const { id, deletedAt, ...member } of await listRecords(db, companyId, "member", null)) {
      // The row under the user's own id only names their recovered work.
      const isRemoval = member.userId === userId && id !== userId && deletedAt !== null;
      if (isRemoval && deletedAt > (removals[companyId] ?? "")) removals[companyId] = deletedAt;
    }
  }
  return removals;
}

export async function describeAccount(db: Database, userId: string): Promise<Account> {
  const { email, emailProven, passwordHash } = await readUser(db, userId);
  const places = await db.select().from(memberships).where(eq(memberships.email, email));
  const former = await db.select().from(formerMemberships).where(eq(formerMemberships.userId, userId));
  const active = places.find((place) => place.userId === userId);
  const formerCompanyIds = former.map((row) => row.companyId);

  const invitations = [];
  for (const { id, companyId } of places.filter((place) => place.userId === null)) {
    invitations.push({ id, companyName: await readCompanyName(db, companyId) });
  }
  return {
    userId,
    email,
    emailProven,
    hasPassword: passwordHash !== null,
    membership: active ? { companyId: active.companyId, role: active.role } : null,
    formerCompanyIds,
    deletedCompanyIds: former.filter((row) => row.companyDeleted).map((row) => row.companyId),
    removedAt: await readRemovals(db, userId, formerCompanyIds),
    invitations,
  };
}
