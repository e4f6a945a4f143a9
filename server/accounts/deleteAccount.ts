// Deletes an account. An owner's company goes with it; a technician's work stays, without their address.
import { AppError } from "@restoration/core/protocol/errors";
import { eq, inArray } from "drizzle-orm";
import type { ServerContext } from "../context";
import { inCompanyCommit, type CompanyCommit } from "../sync/companyCommit";
import { listRecords } from "../sync/readRecords";
import { companyCounters } from "../sync/tables";
import { lockUser, readUser } from "./accounts";
import { deleteCompany } from "./companies";
import { editMemberRecord, findMembershipOf, removeMember } from "./memberships";
import { tryPassword } from "./passwords";
import { formerMemberships, proofs, users } from "./tables";

async function blankAddress(context: ServerContext, commit: CompanyCommit, userId: string) {
  for (const member of await listRecords(commit.tx, commit.companyId, "member", null)) {
    if (member.userId === userId) await editMemberRecord(context, commit, member.id, { email: "" });
  }
}

export async function deleteAccount(context: ServerContext, userId: string, password: string, from: string) {
  const { email, passwordHash } = await readUser(context.db, userId);
  if (passwordHash && !(await tryPassword(context, { email, from }, passwordHash, password))) {
    throw new AppError("wrong_password");
  }

  await context.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const membership = await findMembershipOf(tx, userId);
    if (membership) {
      await inCompanyCommit(tx, membership.companyId, (commit) =>
        membership.role === "owner" ? deleteCompany(commit) : removeMember(context, commit, membership.id),
      );
    }

    const { companyId } = formerMemberships;
    const left = tx.select({ companyId }).from(formerMemberships).where(eq(formerMemberships.userId, userId));
    for (const company of await tx.select().from(companyCounters).where(inArray(companyCounters.companyId, left))) {
      await inCompanyCommit(tx, company.companyId, (commit) => blankAddress(context, commit, userId));
    }
    await tx.delete(proofs).where(eq(proofs.email, email));
    await tx.delete(users).where(eq(users.id, userId));
  });
}
