// One sign-in's life: begun, refreshed and ended.
import { randomUUID } from "node:crypto";
import type { SignedIn } from "@restoration/core/protocol/accounts";
import { AppError } from "@restoration/core/protocol/errors";
import { and, eq, lte, not, sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";
import { describeAccount, lockUser } from "./accounts";
import { deletedUsers, signIns, users, type User } from "./tables";
import { issueTokens, readToken, tokenLifeMs, type TokenClaims } from "./tokens";

export async function beginSignIn(context: ServerContext, user: User): Promise<SignedIn> {
  const claims = { userId: user.id, signInId: randomUUID(), generation: 0, epoch: user.epoch };
  return { ...(await issueTokens(context, claims)), account: await describeAccount(context.db, user.id) };
}

/** Notes the use of a refresh token. False if its sign-in has ended or its successor has been used. */
export async function acceptRefreshToken(context: ServerContext, tx: Database, user: User, claims: TokenClaims) {
  const { userId, signInId, generation, epoch } = claims;
  if (userId !== user.id || epoch < user.epoch) return false;
  // Only a restored database is behind a token. Its password is one that the user has since replaced.
  if (epoch > user.epoch) await tx.update(users).set({ epoch, passwordHash: null }).where(eq(users.id, userId));

  const used = { generation, expiresAt: context.now() + tokenLifeMs.refresh };
  const accepted = await tx
    .insert(signIns)
    .values({ id: signInId, userId, ended: false, ...used })
    .onConflictDoUpdate({
      target: signIns.id,
      set: used,
      setWhere: and(not(signIns.ended), lte(signIns.generation, generation)),
    })
    .returning({ id: signIns.id });
  return accepted.length > 0;
}

/** A database that has never had an account may be waiting for its backup, and a refusal would sign every phone out. */
async function requireUsedDatabase({ db }: ServerContext) {
  for (const table of [users, deletedUsers])
    if (
      (
        await db
          .select({ found: sql`1` })
          .from(table)
          .limit(1)
      ).length > 0
    )
      return;
  throw new AppError("unavailable", "The server's database is empty. Tell whoever runs the server");
}

export async function refreshSignIn(context: ServerContext, refreshToken: string) {
  await requireUsedDatabase(context);
  const claims = await readToken(context, "refresh", refreshToken);
  if (!claims) throw new AppError("unauthorized");
  await context.db.transaction(async (tx) => {
    const user = await lockUser(tx, claims.userId);
    if (!(await acceptRefreshToken(context, tx, user, claims))) throw new AppError("unauthorized");
  });
  return issueTokens(context, { ...claims, generation: claims.generation + 1 });
}

export async function endSignIn(context: ServerContext, refreshToken: string) {
  const claims = await readToken(context, "refresh", refreshToken);
  if (!claims) throw new AppError("unauthorized");
  await context.db.transaction(async (tx) => {
    const { id: userId } = await lockUser(tx, claims.userId);
    const end = { ended: true, expiresAt: context.now() + tokenLifeMs.refresh };
    await tx
      .insert(signIns)
      .values({ id: claims.signInId, userId, generation: claims.generation, ...end })
      .onConflictDoUpdate({ target: signIns.id, set: end });
  });
}
