// Makes and deletes companies.
import { randomUUID } from "node:crypto";
import type { createCompanyEndpoint } from "@restoration/core/protocol/accounts";
import type { ParsedRequestOf } from "@restoration/core/protocol/endpoint";
import { AppError } from "@restoration/core/protocol/errors";
import { companyEntity } from "@restoration/core/records/company";
import { toInstant } from "@restoration/core/records/fields";
import { eq, inArray } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";
import { queueCompanyFileRemoval } from "../media/removals";
import { removedCompanies } from "../media/tables";
import { createCompanyCounter, deleteCompanyData, inCompanyCommit, type CompanyCommit } from "../sync/companyCommit";
import { lockUser } from "./accounts";
import { addMember, rememberDepartures } from "./memberships";
import { formerMemberships, memberships, proofs } from "./tables";

type CompanyDetails = ParsedRequestOf<typeof createCompanyEndpoint>["body"];

export function createCompany(context: ServerContext, userId: string, details: CompanyDetails) {
  // Otherwise anyone who was once invited could start a company, and invite the world to it.
  if (!context.settings.openSignUp) throw new AppError("sign_up_closed");
  const id = randomUUID();
  const now = toInstant(context.now());
  const company = companyEntity.record.parse({
    ...companyEntity.defaults,
    ...details,
    entity: "company",
    id,
    companyId: id,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  });
  return context.db.transaction(async (tx) => {
    const { email } = await lockUser(tx, userId);
    await createCompanyCounter(context, tx, id);
    await inCompanyCommit(tx, id, async (commit) => {
      await commit.write([company]);
      await addMember(context, commit, { id: randomUUID(), userId, email, role: "owner" });
    });
    return company;
  });
}

export async function deleteCompany({ tx, companyId }: CompanyCommit) {
  const departing = await tx.select().from(memberships).where(eq(memberships.companyId, companyId));
  await rememberDepartures(tx, departing);
  await tx.update(formerMemberships).set({ companyDeleted: true }).where(eq(formerMemberships.companyId, companyId));
  const ids = departing.map(({ id }) => id);
  await tx.delete(proofs).where(inArray(proofs.invitationId, ids));
  await queueCompanyFileRemoval(tx, companyId);
  await deleteCompanyData(tx, companyId);
}

export const deletedAmong = async (db: Database, companyIds: string[]) =>
  (await db.select().from(removedCompanies).where(inArray(removedCompanies.id, companyIds))).map(({ id }) => id);
