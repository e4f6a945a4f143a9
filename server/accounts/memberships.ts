// Changes who belongs to a company. Each change writes the membership and its synced member record together.
import { AppError } from "@restoration/core/protocol/errors";
import { toInstant } from "@restoration/core/records/fields";
import type { Member } from "@restoration/core/records/member";
import { and, eq, isNull } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";
import { inCompanyCommit, type CompanyCommit } from "../sync/companyCommit";
import { findRecord } from "../sync/readRecords";
import { formerMemberships, memberships, type Membership } from "./tables";

export async function findMembershipOf(db: Database, userId: string): Promise<Membership | undefined> {
  return (await db.select().from(memberships).where(eq(memberships.userId, userId)))[0];
}

export async function findInvitation(db: Database, id: string, email: string): Promise<Membership | undefined> {
  const open = and(eq(memberships.id, id), eq(memberships.email, email), isNull(memberships.userId));
  return (await db.select().from(memberships).where(open))[0];
}

export async function editMemberRecord(
  context: ServerContext,
  commit: CompanyCommit,
  id: string,
  edit: Partial<Member>,
) {
  const member = await findRecord(commit.tx, commit.companyId, "member", id);
  if (member) await commit.write([{ ...member, ...edit, updatedAt: toInstant(context.now()) }]);
}

export async function setProfile(
  context: ServerContext,
  commit: CompanyCommit,
  userId: string,
  profile: Pick<Member, "name" | "certification">,
) {
  const membership = await findMembershipOf(commit.tx, userId);
  if (membership?.companyId !== commit.companyId) throw new AppError("no_company");
  await editMemberRecord(context, commit, membership.id, profile);
}

/** With no user, the member is an invitation. */
export async function addMember(context: ServerContext, commit: CompanyCommit, place: Omit<Membership, "companyId">) {
  const membership = { ...place, companyId: commit.companyId };
  const added = await commit.tx.insert(memberships).values(membership).onConflictDoNothing().returning();
  if (added.length === 0) throw new AppError(place.userId ? "has_company" : "already_invited");

  const now = toInstant(context.now());
  const status = place.userId ? "active" : "invited";
  const member: Member = {
    entity: "member",
    ...membership,
    name: "",
    certification: "",
    status,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  };
  await commit.write([member]);
  return member;
}

export const joinCompany = (context: ServerContext, tx: Database, userId: string, { id, companyId }: Membership) =>
  inCompanyCommit(tx, companyId, async (commit) => {
    const joined = await commit.tx.update(memberships).set({ userId }).where(eq(memberships.id, id)).returning();
    if (joined.length === 0) throw new AppError("not_found", "That invitation has been withdrawn");
    await editMemberRecord(context, commit, id, { userId, status: "active" });
  });

export async function rememberDepartures(tx: Database, departed: readonly Membership[]) {
  const rows = departed.flatMap(({ userId, companyId }) => (userId ? [{ userId, companyId }] : []));
  if (rows.length > 0) await tx.insert(formerMemberships).values(rows).onConflictDoNothing();
}

/** The caller writes the member's record. */
export async function endMembership(commit: CompanyCommit, id: string) {
  const ofCompany = and(eq(memberships.id, id), eq(memberships.companyId, commit.companyId));
  const [removed] = await commit.tx.delete(memberships).where(ofCompany).returning();
  if (!removed) throw new AppError("not_found", "That person is no longer a member");
  if (removed.role === "owner") throw new AppError("conflict", "The owner cannot be removed");

  await rememberDepartures(commit.tx, [removed]);
  return removed;
}

/** The record stays, deleted, so that the member's work keeps their name. An invitation has no work to name. */
export async function removeMember(context: ServerContext, commit: CompanyCommit, id: string) {
  const removed = await endMembership(commit, id);
  const email = removed.userId ? removed.email : "";
  await editMemberRecord(context, commit, id, { email, deletedAt: toInstant(context.now()) });
}
