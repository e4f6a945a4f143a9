// The ways to sign in and out.
import { randomUUID } from "node:crypto";
import {
  accountFateEndpoint,
  deletedCompaniesEndpoint,
  magicLinkEndpoint,
  redeemEndpoint,
  refreshEndpoint,
  signInEndpoint,
  signOutEndpoint,
  signUpEndpoint,
} from "@restoration/core/protocol/accounts";
import { AppError } from "@restoration/core/protocol/errors";
import { policiesEndpoint } from "@restoration/core/protocol/service";
import { eq } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { addRoute } from "../http/addRoute";
import { sendMail } from "../mail/mailer";
import { countMail, countSignUp } from "./attempts";
import { leadsToAccount, maySignUp } from "./admission";
import { deletedAmong } from "./companies";
import { wasDeleted } from "./deleteAccount";
import { hashPassword, tryPassword } from "./passwords";
import { noAccountMail, requestedMail } from "./proofMail";
import { issueProof } from "./proofs";
import { redeemProof } from "./redeem";
import { beginSignIn, endSignIn, refreshSignIn } from "./signIns";
import { users } from "./tables";

export async function signInRoutes(app: FastifyInstance) {
  const { context } = app;
  const { db, settings } = context;

  addRoute(app, policiesEndpoint, async () => ({ openSignUp: settings.openSignUp, privacyUrl: settings.privacyUrl }));

  addRoute(app, signUpEndpoint, async ({ body: { email, password }, from, request }) => {
    const logUnsent = (err: unknown) => request.log.warn({ err }, "confirmation_not_sent");
    await countSignUp(context, from);
    if (!(await maySignUp(context, db, email))) throw new AppError("sign_up_closed");
    const values = { id: randomUUID(), email, passwordHash: await hashPassword(password) };
    const [user] = await db.insert(users).values(values).onConflictDoNothing().returning();
    if (!user) throw new AppError("email_taken");

    // Sign-up does not depend on mail: the user can ask for another proof when one is needed.
    const proof = await issueProof(context, "confirm", email).catch(logUnsent);
    if (proof) sendMail(context, requestedMail(settings, proof, "confirm")).catch(logUnsent);
    return beginSignIn(context, user);
  });

  addRoute(app, signInEndpoint, async ({ body: { email, password }, from }) => {
    const [user] = await db.select().from(users).where(eq(users.email, email));
    const matches = await tryPassword(context, { email, from }, user?.passwordHash ?? null, password);
    if (!user || !matches) throw new AppError("wrong_credentials");
    return beginSignIn(context, user);
  });

  // The work and the reply are the same with or without an account. Only the mail tells which.
  addRoute(app, magicLinkEndpoint, async ({ body: { email, reason }, from }) => {
    await countMail(context, { email, from });
    const proof = await issueProof(context, reason, email);
    const isOfUse = await leadsToAccount(context, db, reason, email);
    return sendMail(context, isOfUse ? requestedMail(settings, proof, reason) : noAccountMail(settings, email));
  });

  addRoute(app, redeemEndpoint, ({ body, from }) => redeemProof(context, body, from));
  addRoute(app, refreshEndpoint, ({ body }) => refreshSignIn(context, body.refreshToken));
  addRoute(app, accountFateEndpoint, async ({ body }) => ({ deleted: await wasDeleted(context, body.refreshToken) }));
  addRoute(app, deletedCompaniesEndpoint, async ({ body }) => ({
    deletedIds: await deletedAmong(db, body.companyIds),
  }));
  addRoute(app, signOutEndpoint, ({ body }) => endSignIn(context, body.refreshToken));
}
