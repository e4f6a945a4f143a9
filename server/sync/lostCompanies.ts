// A company made after the backup is lost in a restore. Its owner's next company takes its rows from the phones.
import type { earlierWorkEndpoint } from "@restoration/core/protocol/earlierWork";
import type { ParsedRequestOf } from "@restoration/core/protocol/endpoint";
import { AppError } from "@restoration/core/protocol/errors";
import type { Row } from "@restoration/core/sync/fieldVersions";
import { and, eq } from "drizzle-orm";
import { memberships, users } from "../accounts/tables";
import type { ServerContext } from "../context";
import type { CompanyMember } from "../http/caller";
import { removedCompanies } from "../media/tables";
import type { SyncCommit } from "./companyCommit";
import { isSealed, sealKeyFor } from "./seals";
import { companyCounters, lostCompanies } from "./tables";

type Claim = ParsedRequestOf<typeof earlierWorkEndpoint>["body"];

const isLost = async ({ db }: ServerContext, companyId: string) =>
  !(await db.$count(companyCounters, eq(companyCounters.companyId, companyId))) &&
  !(await db.$count(removedCompanies, eq(removedCompanies.id, companyId)));

async function provenOwnerOf({ db }: ServerContext, companyId: string) {
  const [owner] = await db
    .select({ email: users.email })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.companyId, companyId), eq(memberships.role, "owner"), eq(users.emailProven, true)));
  return owner?.email;
}

/** It does in the very same company, and in one whose owner has proved the address of a lost company's owner. */
export async function belongsHere(context: ServerContext, caller: CompanyMember, { email, companyId, owners }: Claim) {
  if (email !== caller.email) return false;
  if (companyId !== caller.companyId && !(await isLost(context, companyId))) return false;
  if (!caller.emailProven) throw new AppError("proof_required");
  if (companyId === caller.companyId) return true;

  const [owner] = owners;
  if (owner?.entity !== "member" || owner.role !== "owner" || owner.companyId !== companyId) return false;
  if (owner.email !== (await provenOwnerOf(context, caller.companyId))) return false;
  // Without the seal the phone's rows are not taken at their word, but its user can still send them as new work.
  if (isSealed(owner, sealKeyFor(context, companyId))) {
    await context.db
      .insert(lostCompanies)
      .values({ companyId: caller.companyId, lostId: companyId })
      .onConflictDoNothing();
  }
  return true;
}

/** The rows whose seals are this company's or a lost company's that it succeeds, all as this company's. */
export async function genuineAmong(
  context: ServerContext,
  { tx, companyId, sealKey }: SyncCommit,
  rows: readonly Row[],
) {
  const hasForeign = rows.some((row) => row.companyId !== companyId);
  const lost = hasForeign ? await tx.select().from(lostCompanies).where(eq(lostCompanies.companyId, companyId)) : [];
  const lostKeys = new Map(lost.map(({ lostId }) => [lostId, sealKeyFor(context, lostId)]));
  return rows.flatMap((row): Row | Row[] => {
    const lostKey = lostKeys.get(row.companyId);
    if (!lostKey) return isSealed(row, sealKey) ? row : [];
    return row.id !== row.companyId && isSealed(row, lostKey) ? { ...row, companyId } : [];
  });
}
