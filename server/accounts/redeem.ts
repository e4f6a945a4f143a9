// Signs in whoever holds a mailed link or code, making the account if the address is new.
import { randomUUID } from "node:crypto";
import type { redeemEndpoint } from "@restoration/core/protocol/accounts";
import type { ParsedRequestOf } from "@restoration/core/protocol/endpoint";
import { AppError } from "@restoration/core/protocol/errors";
import { and, eq, isNull } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";
import { lockUser } from "./accounts";
import { findInvitation, findMembershipOf, joinCompany } from "./memberships";
import { hashPassword, matchesPassword } from "./passwords";
import { findProof, spendProof } from "./proofs";
import { acceptRefreshToken, beginSignIn } from "./signIns";
import { proofs, users, type User } from "./tables";
import { readToken } from "./tokens";

type Redemption = ParsedRequestOf<typeof redeemEndpoint>["body"];

/**
 * A new password cancels the old one and every sign-in. So does an address's first proof, unless it comes with the
 * password or a sign-in: whoever signed up may not have been the address's owner.
 */
async function cancelsCredentials(context: ServerContext, tx: Database, user: User, redemption: Redemption) {
  const { password, refreshToken } = redemption;
  if (password) return !(await matchesPassword(user.passwordHash, password));
  if (user.emailProven) return false;
  const claims = refreshToken && (await readToken(context, "refresh", refreshToken));
  return !(claims && (await acceptRefreshToken(context, tx, user, claims)));
}

export async function redeemProof(context: ServerContext, redemption: Redemption) {
  const { email, password } = redemption;
  const { tokenHash, invitationId } = await findProof(context, email, redemption.proof);

  const proven = await context.db.transaction(async (tx) => {
    await tx.insert(users).values({ id: randomUUID(), email }).onConflictDoNothing();
    const [user] = await tx.select().from(users).where(eq(users.email, email)).for("no key update");
    if (!user) throw new AppError("link_invalid");
    await spendProof(tx, tokenHash);

    const changes: Partial<User> = { emailProven: true };
    if (await cancelsCredentials(context, tx, user, redemption)) {
      changes.passwordHash = password ? await hashPassword(password) : null;
      changes.epoch = Math.max(context.now(), user.epoch + 1);
      await tx.delete(proofs).where(and(eq(proofs.email, email), isNull(proofs.invitationId)));
    }
    await tx.update(users).set(changes).where(eq(users.id, user.id));

    // Someone who has a company is asked first, in the app, because joining gives it up.
    const invitation = invitationId && (await findInvitation(tx, invitationId, email));
    if (invitation && !(await findMembershipOf(tx, user.id))) await joinCompany(context, tx, user.id, invitation);
    return lockUser(tx, user.id);
  });
  return beginSignIn(context, proven);
}
