// Which addresses may have an account.
import { eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/openDatabase";
import type { Proof } from "./proofs";
import { memberships, users } from "./tables";

export const maySignUp = async ({ settings }: ServerContext, db: Database, email: string) =>
  settings.openSignUp || (await db.$count(memberships, eq(memberships.email, email))) > 0;

/** A reset makes no account: whoever asks for one believes that they have one, and would find it empty. */
export async function leadsToAccount(context: ServerContext, db: Database, reason: Proof["reason"], email: string) {
  const exists = (await db.$count(users, eq(users.email, email))) > 0;
  return (reason !== "reset" && (await maySignUp(context, db, email))) || exists;
}
