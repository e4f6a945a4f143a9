// Invitations: mailing one, and accepting one.
import { randomUUID } from "node:crypto";
import { AppError } from "@restoration/core/protocol/errors";
import { and, eq, isNull, sql } from "drizzle-orm";
import { readEntitlement } from "../billing/entitlement";
import type { ServerContext } from "../context";
import type { CompanyMember } from "../http/caller";
import { sendMail } from "../mail/mailer";
import { inCompanyCommit, type CompanyCommit } from "../sync/companyCommit";
import { records } from "../sync/tables";
import { lockUser, readCompanyName } from "./accounts";
import { countInvitation, countMail } from "./attempts";
import { deleteCompany } from "./companies";
import { addMember, findInvitation, findMembershipOf, joinCompany } from "./memberships";
import { invitationMail } from "./proofMail";
import { issueProof, spendProofs } from "./proofs";
import { memberships, type Membership } from "./tables";

async function mailInvitation(context: ServerContext, owner: CompanyMember, id: string, email: string, from: string) {
  await countInvitation(context, owner.companyId);
  await countMail(context, { email, from });
  const proof = await issueProof(context, "invitation", email, id);
  const companyName = await readCompanyName(context.db, owner.companyId);
  return sendMail(context, invitationMail(context.settings, proof, companyName, owner.email));
}

export async function invite(context: ServerContext, owner: CompanyMember, email: string, from: string) {
  // Whoever proves the address later gets this company, and must not find a stranger's technician in it.
  if (!owner.emailProven) throw new AppError("proof_required");
  const samePerson = and(eq(memberships.companyId, owner.companyId), eq(memberships.email, email));
  if (await context.db.$count(memberships, samePerson)) throw new AppError("already_invited");

  // The mail goes first, so that when it fails nothing is left behind and the owner can simply try again.
  const id = randomUUID();
  const receipt = await mailInvitation(context, owner, id, email, from);
  const member = await inCompanyCommit(context.db, owner.companyId, (commit) =>
    addMember(context, commit, { id, email, userId: null, role: "technician" }),
  );
  return { ...receipt, member };
}

export async function resendInvitation(context: ServerContext, owner: CompanyMember, id: string, from: string) {
  const open = and(eq(memberships.id, id), eq(memberships.companyId, owner.companyId), isNull(memberships.userId));
  const [invitation] = await context.db.select().from(memberships).where(open);
  if (!invitation) throw new AppError("not_found", "That invitation has been accepted or withdrawn");
  return mailInvitation(context, owner, id, invitation.email, from);
}

/** Null for a company that its owner can give up without anyone losing anything. */
async function reasonToStay(context: ServerContext, { tx, companyId }: CompanyCommit, { role }: Membership) {
  if (role !== "owner") return "You already belong to a company. Ask its owner to remove you first";
  const isLiveJob = and(eq(records.entity, "job"), sql`${records.data} ->> 'deletedAt' is null`);
  if (await tx.$count(records, and(eq(records.companyId, companyId), isLiveJob))) {
    return "Your own company has jobs, so it cannot be given up. Ask to be invited at another address";
  }
  if ((await tx.$count(memberships, eq(memberships.companyId, companyId))) > 1) {
    return "Your own company has other members or open invitations. Remove them first";
  }
  const { subscriptionActive, willRenew, credits } = await readEntitlement(context, tx, companyId);
  if (subscriptionActive || willRenew || credits > 0) {
    return "Your own company has a subscription or an unused unlock, which would be lost. Ask to be invited at another address";
  }
  return null;
}

export const acceptInvitation = (context: ServerContext, userId: string, id: string) =>
  context.db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    const current = await findMembershipOf(tx, userId);
    if (current?.id === id) return;
    const invitation = await findInvitation(tx, id, user.email);
    if (!invitation) throw new AppError("not_found", "That invitation has been withdrawn");
    if (!user.emailProven) throw new AppError("proof_required");

    if (current) {
      await inCompanyCommit(tx, current.companyId, async (commit) => {
        const reason = await reasonToStay(context, commit, current);
        if (reason) throw new AppError("has_company", reason);
        await deleteCompany(commit);
      });
    }
    await joinCompany(context, tx, userId, invitation);
    await spendProofs(tx, user.email);
  });
