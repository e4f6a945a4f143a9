// Rate limits. The counts are in the database, so that they hold across server processes and restarts.
// An address's tries are counted for each caller, so that a stranger uses up only their own.
import { AppError } from "@restoration/core/protocol/errors";
import { limits } from "@restoration/core/records/limits";
import { and, eq, gt, sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import { keyedHash } from "./keyedHash";
import { attempts } from "./tables";

/** For one company, whatever the addresses, so that invitations cannot carry a mass mailing. */
const invitationsPerCompany = 50;
/** Past this many tries at one address from all callers together, each caller is allowed only a few. */
const underAttack = { from: 50, allowed: 2 };

/** `from` is the caller's network address. */
export interface Attempt {
  email: string;
  from: string;
}

async function readCount({ db, now }: ServerContext, key: string) {
  const [row] = await db
    .select()
    .from(attempts)
    .where(and(eq(attempts.key, key), gt(attempts.expiresAt, now())));
  return row?.count ?? 0;
}

/** Counts one attempt, and throws if it is one too many. */
async function count(context: ServerContext, key: string, allowed: number) {
  const now = context.now();
  const expiresAt = now + limits.attemptWindowMs;
  const running = gt(attempts.expiresAt, now);
  const [row] = await context.db
    .insert(attempts)
    .values({ key, count: 1, expiresAt })
    .onConflictDoUpdate({
      target: attempts.key,
      set: {
        count: sql`case when ${running} then ${attempts.count} + 1 else 1 end`,
        expiresAt: sql`case when ${running} then ${attempts.expiresAt} else ${expiresAt} end`,
      },
    })
    .returning();
  if (row && row.count > allowed) throw new AppError("rate_limited");
}

async function requireLeft(context: ServerContext, key: string, allowed: number) {
  if ((await readCount(context, key)) >= allowed) throw new AppError("rate_limited");
}

async function allowanceFor(context: ServerContext, kind: "wrongPassword" | "mail", { email, from }: Attempt) {
  const addressKey = keyedHash(context, kind, email);
  const isAttacked = (await readCount(context, addressKey)) >= underAttack.from;
  const allowed = isAttacked ? underAttack.allowed : limits.attemptsPerAddress;
  const key = addressKey + keyedHash(context, from);
  return {
    requireLeft: () => requireLeft(context, key, allowed),
    async count() {
      await count(context, key, allowed);
      await count(context, addressKey, Infinity);
    },
  };
}

export const wrongPasswords = (context: ServerContext, attempt: Attempt) =>
  allowanceFor(context, "wrongPassword", attempt);

/** Every caller's count for the address. Call it outside any transaction. */
export async function forgetWrongPasswords(context: ServerContext, email: string) {
  await context.db
    .delete(attempts)
    .where(sql`starts_with(${attempts.key}, ${keyedHash(context, "wrongPassword", email)})`);
}

const callerKey = (context: ServerContext, from: string) => keyedHash(context, "caller", from);

/** A sign-up and its mail count as one. */
export const countSignUp = (context: ServerContext, from: string) =>
  count(context, callerKey(context, from), context.settings.mailsPerCaller);

export async function countMail(context: ServerContext, attempt: Attempt) {
  const key = callerKey(context, attempt.from);
  // Asked first, so that a caller who is past the limit adds no row for each address that they name.
  await requireLeft(context, key, context.settings.mailsPerCaller);
  await (await allowanceFor(context, "mail", attempt)).count();
  await count(context, key, context.settings.mailsPerCaller);
}

export const countInvitation = (context: ServerContext, companyId: string) =>
  count(context, keyedHash(context, "invitation", companyId), invitationsPerCompany);
