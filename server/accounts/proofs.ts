// Mailed links and codes, which prove that an address is its user's.
import { randomBytes, randomInt } from "node:crypto";
import { codeDigits } from "@restoration/core/protocol/accounts";
import { AppError } from "@restoration/core/protocol/errors";
import type { MailedLink } from "@restoration/core/protocol/mailedLink";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";
import { keyedHash } from "./keyedHash";
import { proofs } from "./tables";

const triesPerCode = 5;

export const proofLives: Record<MailedLink["reason"], { ms: number; words: string }> = {
  signIn: { ms: 15 * 60_000, words: "15 minutes" },
  reset: { ms: 15 * 60_000, words: "15 minutes" },
  confirm: { ms: 24 * 3_600_000, words: "24 hours" },
  invitation: { ms: 7 * 24 * 3_600_000, words: "7 days" },
};

export type Proof = MailedLink & { code: string };

/** Earlier proofs stay good: mail arrives late, and a stranger must not be able to cancel one by asking for another. */
export async function issueProof(
  context: ServerContext,
  reason: Proof["reason"],
  email: string,
  invitationId?: string,
) {
  const token = randomBytes(32).toString("base64url");
  const code = String(randomInt(10 ** codeDigits)).padStart(codeDigits, "0");
  await context.db.insert(proofs).values({
    email,
    reason,
    invitationId,
    tokenHash: keyedHash(context, "link", email, token),
    codeHash: keyedHash(context, "code", email, code),
    expiresAt: context.now() + proofLives[reason].ms,
  });
  return { reason, email, token, code };
}

/** Each typed code costs every open code of the address one try. That leaves their links good. */
export async function findProof(context: ServerContext, email: string, given: { token: string } | { code: string }) {
  const open = and(eq(proofs.email, email), gt(proofs.expiresAt, context.now()));
  const candidates =
    "token" in given
      ? await context.db.select().from(proofs).where(open)
      : await context.db
          .update(proofs)
          .set({ codeTries: sql`${proofs.codeTries} + 1` })
          .where(and(open, lt(proofs.codeTries, triesPerCode)))
          .returning();
  const hash =
    "token" in given ? keyedHash(context, "link", email, given.token) : keyedHash(context, "code", email, given.code);
  const proof = candidates.find(({ tokenHash, codeHash }) => tokenHash === hash || codeHash === hash);
  if (!proof) throw new AppError("link_invalid");
  return proof;
}

/** Spends every link and code of an address, so that no older mail stays a way in. Returns those that were left. */
export const spendProofs = (tx: Database, email: string) =>
  tx.delete(proofs).where(eq(proofs.email, email)).returning();
