// Signs in whoever holds a mailed link or code, making the account if the address is new.
import { randomUUID } from "node:crypto";
import type { redeemEndpoint } from "@restoration/core/protocol/accounts";
import type { ParsedRequestOf } from "@restoration/core/protocol/endpoint";
import { AppError } from "@restoration/core/protocol/errors";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";
import { leadsToAccount } from "./admission";
import { forgetWrongPasswords, type Attempt } from "./attempts";
import { findInvitation, findMembershipOf, joinCompany } from "./memberships";
import { hashPassword, matchesPassword, tryPassword } from "./passwords";
import { findProof, issueProof, spendProofs } from "./proofs";
import { acceptRefreshToken, beginSignIn } from "./signIns";
import { users, type StoredProof, type User } from "./tables";
import { readToken } from "./tokens";

type Redemption = ParsedRequestOf<typeof redeemEndpoint>["body"];

/** With a confirmation, an invitation or a first sign-in, the account's own password only shows who is asking. */
const changesPassword = ({ reason, invitationId }: StoredProof, user: User) =>
  reason === "reset" || (reason === "signIn" && !invitationId && user.emailProven);

/**
 * A change of password cancels the old one and every sign-in, even if the two are the same. So does an address's first
 * proof, unless it comes with the password or a sign-in: whoever signed up may not have been the address's owner.
 */
async function cancelsCredentials(
  context: ServerContext,
  tx: Database,
  user: User,
  proof: StoredProof,
  { password, refreshToken }: Redemption,
) {
  if (password) return changesPassword(proof, user) || !(await matchesPassword(user.passwordHash, password));
  if (user.emailProven) return false;
  const claims = refreshToken && (await readToken(context, "refresh", refreshToken));
  return !(claims && (await acceptRefreshToken(context, tx, user, claims)));
}

async function invitationOf(tx: Database, { invitationId, email }: StoredProof) {
  if (!invitationId) return undefined;
  const invitation = await findInvitation(tx, invitationId, email);
  if (invitation) return invitation;
  throw new AppError("link_invalid", "That invitation has been withdrawn. Ask the company's owner for a new one");
}

/** The proof's user, new if need be, locked and with every proof spent. */
async function claimUser(context: ServerContext, tx: Database, { reason, email, tokenHash }: StoredProof) {
  if (!(await leadsToAccount(context, tx, reason, email))) throw new AppError("link_invalid");
  await tx.insert(users).values({ id: randomUUID(), email }).onConflictDoNothing();
  const [user] = await tx.select().from(users).where(eq(users.email, email)).for("no key update");
  const spent = await spendProofs(tx, email);
  if (!user || !spent.some((proof) => proof.tokenHash === tokenHash)) throw new AppError("link_invalid");
  return user;
}

/** A confirmation asks for the password that there is, so another is a slip, and must not become the new one. */
async function refuseMistyped(context: ServerContext, attempt: Attempt, password: string) {
  const [user] = await context.db.select().from(users).where(eq(users.email, attempt.email));
  if (!user?.passwordHash || (await tryPassword(context, attempt, user.passwordHash, password))) return;
  throw new AppError("wrong_password", "That is not the password you signed up with. Try again, or leave it empty");
}

export async function redeemProof(context: ServerContext, redemption: Redemption, from: string) {
  const { email, password } = redemption;
  const proof = await findProof(context, email, redemption.proof);
  if (password && proof.reason === "confirm") await refuseMistyped(context, { email, from }, password);

  const { user, lostPassword, invitationId } = await context.db.transaction(async (tx) => {
    const invitation = await invitationOf(tx, proof);
    const before = await claimUser(context, tx, proof);
    const changes: Partial<User> = { emailProven: true };
    if (await cancelsCredentials(context, tx, before, proof, redemption)) {
      changes.passwordHash = password ? await hashPassword(password) : null;
      changes.epoch = Math.max(context.now(), before.epoch + 1);
    }
    await tx.update(users).set(changes).where(eq(users.id, before.id));

    // Someone who has a company is asked first, in the app, because joining gives it up.
    const mustAsk = invitation && (await findMembershipOf(tx, before.id));
    if (invitation && !mustAsk) await joinCompany(context, tx, before.id, invitation);
    return {
      user: { ...before, ...changes },
      lostPassword: before.passwordHash !== null && changes.passwordHash === null,
      invitationId: mustAsk && invitation.id,
    };
  });

  if (password) await forgetWrongPasswords(context, email);
  const passwordToken = lostPassword ? (await issueProof(context, "reset", email)).token : undefined;
  return { ...(await beginSignIn(context, user)), passwordToken, invitationId };
}
