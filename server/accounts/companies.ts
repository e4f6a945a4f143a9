// Makes and deletes companies.
import { randomUUID } from "node:crypto";
import type { createCompanyEndpoint } from "@restoration/core/protocol/accounts";
import type { ParsedRequestOf } from "@restoration/core/protocol/endpoint";
import { companyEntity } from "@restoration/core/records/company";
import { toInstant } from "@restoration/core/records/fields";
import { eq, inArray } from "drizzle-orm";
import type { ServerContext } from "../context";
import { queueCompanyFileRemoval } from "../media/removals";
import { createCompanyCounter, deleteCompanyData, inCompanyCommit, type CompanyCommit } from "../sync/companyCommit";
import { lockUser } from "./accounts";
import { addMember, rememberDepartures } from "./memberships";
import { memberships, proofs } from "./tables";

type CompanyDetails = ParsedRequestOf<typeof createCompanyEndpoint>["body"];

export function createCompany(context: ServerContext, userId: string, details: CompanyDetails) {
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
    await createCompanyCounter(tx, id);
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
  const ids = departing.map(({ id }) => id);
  await tx.delete(proofs).where(inArray(proofs.invitationId, ids));
  await queueCompanyFileRemoval(tx, companyId);
  await deleteCompanyData(tx, companyId);
}
