// Rate limits. The counts are in the database, so that they hold across server processes and restarts.
import { AppError } from "@restoration/core/protocol/errors";
import { limits } from "@restoration/core/records/limits";
import { and, eq, gt, gte, sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import { keyedHash } from "./keyedHash";
import { attempts } from "./tables";

const allowed = {
  wrongPassword: limits.attemptsPerAddress,
  mail: limits.attemptsPerAddress,
  /** For one company, whatever the addresses, so that invitations cannot carry a mass mailing. */
  invitation: 50,
};

type AttemptKind = keyof typeof allowed;

/** Counts one attempt, and throws if it is one too many. */
export async function countAttempt(context: ServerContext, kind: AttemptKind, subject: string) {
  const now = context.now();
  const expiresAt = now + limits.attemptWindowMs;
  const running = gt(attempts.expiresAt, now);
  const [row] = await context.db
    .insert(attempts)
    .values({ key: keyedHash(context, kind, subject), count: 1, expiresAt })
    .onConflictDoUpdate({
      target: attempts.key,
      set: {
        count: sql`case when ${running} then ${attempts.count} + 1 else 1 end`,
        expiresAt: sql`case when ${running} then ${attempts.expiresAt} else ${expiresAt} end`,
      },
    })
    .returning();
  if (row && row.count > allowed[kind]) throw new AppError("rate_limited");
}

export async function requireAttemptLeft(context: ServerContext, kind: AttemptKind, subject: string) {
  const key = keyedHash(context, kind, subject);
  const spent = and(eq(attempts.key, key), gt(attempts.expiresAt, context.now()), gte(attempts.count, allowed[kind]));
  if (await context.db.$count(attempts, spent)) throw new AppError("rate_limited");
}
