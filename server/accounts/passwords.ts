// Argon2id password hashes, and guessing held to the rate limit.
import { hash, verify } from "@node-rs/argon2";
import type { ServerContext } from "../context";
import { countAttempt, requireAttemptLeft } from "./attempts";

// Keyboards differ in how they encode an accented letter.
const normalised = (password: string) => password.normalize("NFKC");

export const hashPassword = (password: string) => hash(normalised(password));

/** Takes as long with no hash as with one, so that its time does not tell who has an account. */
export async function matchesPassword(passwordHash: string | null, password: string) {
  if (passwordHash) return verify(passwordHash, normalised(password));
  await hashPassword(password);
  return false;
}

export async function tryPassword(context: ServerContext, email: string, passwordHash: string | null, typed: string) {
  await requireAttemptLeft(context, "wrongPassword", email);
  const matches = await matchesPassword(passwordHash, typed);
  // Guesses sent together all pass the first check, so the limit is applied again to each outcome.
  await (matches ? requireAttemptLeft : countAttempt)(context, "wrongPassword", email);
  return matches;
}
