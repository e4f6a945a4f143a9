// The ways to sign in and out.
import { randomUUID } from "node:crypto";
import {
  magicLinkEndpoint,
  redeemEndpoint,
  refreshEndpoint,
  signInEndpoint,
  signOutEndpoint,
  signUpEndpoint,
} from "@restoration/core/protocol/accounts";
import { AppError } from "@restoration/core/protocol/errors";
import { eq } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { addRoute } from "../http/addRoute";
import { sendMail } from "../mail/mailer";
import { countMail, countSignUp } from "./attempts";
import { hashPassword, tryPassword } from "./passwords";
import { confirmMail, signInMail } from "./proofMail";
import { issueProof } from "./proofs";
import { redeemProof } from "./redeem";
import { beginSignIn, endSignIn, refreshSignIn } from "./signIns";
import { users } from "./tables";

export async function signInRoutes(app: FastifyInstance) {
  const { context } = app;
  const { db, settings } = context;
  const logUnsent = (err: unknown) => app.log.warn({ err }, "confirmation_not_sent");

  addRoute(app, signUpEndpoint, async ({ body: { email, password }, from }) => {
    await countSignUp(context, from);
    const values = { id: randomUUID(), email, passwordHash: await hashPassword(password) };
    const [user] = await db.insert(users).values(values).onConflictDoNothing().returning();
    if (!user) throw new AppError("email_taken");

    // Sign-up does not depend on mail: the user can ask for another proof when one is needed.
    const proof = await issueProof(context, "confirm", email).catch(logUnsent);
    if (proof) sendMail(context, confirmMail(settings, proof)).catch(logUnsent);
    return beginSignIn(context, user);
  });

  addRoute(app, signInEndpoint, async ({ body: { email, password }, from }) => {
    const [user] = await db.select().from(users).where(eq(users.email, email));
    const matches = await tryPassword(context, { email, from }, user?.passwordHash ?? null, password);
    if (!user || !matches) throw new AppError("wrong_credentials");
    return beginSignIn(context, user);
  });

  // It never looks for the account, so neither its reply nor its time can tell whether there is one.
  addRoute(app, magicLinkEndpoint, async ({ body: { email, reason }, from }) => {
    await countMail(context, { email, from });
    const mailFor = reason === "confirm" ? confirmMail : signInMail;
    return sendMail(context, mailFor(settings, await issueProof(context, reason, email)));
  });

  addRoute(app, redeemEndpoint, ({ body }) => redeemProof(context, body));
  addRoute(app, refreshEndpoint, ({ body }) => refreshSignIn(context, body.refreshToken));
  addRoute(app, signOutEndpoint, ({ body }) => endSignIn(context, body.refreshToken));
}
