// Finds the user behind a bearer token. Company and role come from the database, so a removal holds at once.
import { AppError } from "@restoration/core/protocol/errors";
import { and, eq, lte, sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import { prepared } from "../database/prepared";
import type { SignedInUser } from "../http/caller";
import { memberships, signIns, users } from "./tables";
import { readAccessToken } from "./tokens";

const userQuery = prepared((db) =>
  db
    .select({
      userId: users.id,
      email: users.email,
      emailProven: users.emailProven,
      membership: { companyId: memberships.companyId, role: memberships.role },
    })
    .from(users)
    .leftJoin(memberships, eq(memberships.userId, users.id))
    .leftJoin(signIns, eq(signIns.id, sql.placeholder("signInId")))
    .where(
      and(
        eq(users.id, sql.placeholder("userId")),
        lte(users.epoch, sql.placeholder("epoch")),
        sql`${signIns.ended} is not true`,
      ),
    ),
);

/** A call meant for one company counts as a non-member's in any other. */
export async function identify(
  context: ServerContext,
  authorization: string | undefined,
  meantForCompany?: string | string[],
): Promise<SignedInUser> {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? "")?.[1];
  const claims = token && (await readAccessToken(context, token));
  if (!claims) throw new AppError("unauthorized");

  const [user] = await userQuery(context.db).execute({ ...claims });
  if (!user) throw new AppError("unauthorized");
  return meantForCompany && meantForCompany !== user.membership?.companyId ? { ...user, membership: null } : user;
}
