// Deletes an account. An owner's company goes with it; a technician's work stays, without their name or address.
import { AppError } from "@restoration/core/protocol/errors";
import { eq, inArray } from "drizzle-orm";
import type { ServerContext } from "../context";
import { inCompanyCommit, type CompanyCommit } from "../sync/companyCommit";
import { listRecords } from "../sync/readRecords";
import { companyCounters } from "../sync/tables";
import { lockUser, readUser } from "./accounts";
import { deleteCompany } from "./companies";
import { keyedHash } from "./keyedHash";
import { editMemberRecord, findMembershipOf, removeMember } from "./memberships";
import { tryPassword } from "./passwords";
import { spendProofs } from "./proofs";
import { deletedUsers, formerMemberships, users } from "./tables";
import { readHolder } from "./tokens";

const hashOfId = (context: ServerContext, userId: string) => keyedHash(context, "deletedUser", userId);

/** By address too: work from before a restore can name the same person under an earlier id. */
async function forgetPerson(context: ServerContext, commit: CompanyCommit, userId: string, email: string) {
  for (const member of await listRecords(commit.tx, commit.companyId, "member", null)) {
    const isTheirs = member.userId === userId || (member.deletedAt !== null && member.email === email);
    if (isTheirs) await editMemberRecord(context, commit, member.id, { email: "", name: "", certification: "" });
  }
}

export async function deleteAccount(context: ServerContext, userId: string, password: string, from: string) {
  const { email, passwordHash } = await readUser(context.db, userId);
  if (passwordHash && !(await tryPassword(context, { email, from }, passwordHash, password))) {
    throw new AppError("wrong_password");
  }
  await removeAccount(context, userId);
}

export async function removeAccount(context: ServerContext, userId: string) {
  await context.db.transaction(async (tx) => {
    const { email } = await lockUser(tx, userId);
    const membership = await findMembershipOf(tx, userId);
    if (membership) {
      await inCompanyCommit(tx, membership.companyId, (commit) =>
        membership.role === "owner" ? deleteCompany(commit) : removeMember(context, commit, membership.id),
      );
    }

    const { companyId } = formerMemberships;
    const left = tx.select({ companyId }).from(formerMemberships).where(eq(formerMemberships.userId, userId));
    for (const company of await tx.select().from(companyCounters).where(inArray(companyCounters.companyId, left))) {
      await inCompanyCommit(tx, company.companyId, (commit) => forgetPerson(context, commit, userId, email));
    }
    await spendProofs(tx, email);
    await tx
      .insert(deletedUsers)
      .values({ idHash: hashOfId(context, userId) })
      .onConflictDoNothing();
    await tx.delete(users).where(eq(users.id, userId));
  });
}

/** Phones erase their data on this answer, so it rests on a record of the deletion and never on the user's absence. */
export async function wasDeleted(context: ServerContext, refreshToken: string) {
  const userId = await readHolder(context, refreshToken);
  if (!userId) return false;
  return (await context.db.$count(deletedUsers, eq(deletedUsers.idHash, hashOfId(context, userId)))) > 0;
}
