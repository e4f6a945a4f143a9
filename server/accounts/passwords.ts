// Argon2id password hashes, and guessing held to the rate limit.
import { hash, verify } from "@node-rs/argon2";
import type { ServerContext } from "../context";
import { createTurns } from "../http/turns";
import { wrongPasswords, type Attempt } from "./attempts";

// A hash fills one of Node's four worker threads, which files and tokens need too.
const hashing = createTurns({ each: 1, all: 1, longestWaitMs: 10_000 });
/** Hashes that a sign-up or a mailed proof has already paid for share one line, which no guesser can join. */
const paidFor = "";

// Keyboards differ in how they encode an accented letter.
const normalised = (password: string) => password.normalize("NFKC");

export const hashPassword = (password: string) => hashing.run(paidFor, () => hash(normalised(password)));

/** Takes as long with no hash as with one, so that its time does not tell who has an account. */
export const matchesPassword = (passwordHash: string | null, password: string, from = paidFor) =>
  hashing.run(from, async () => {
    if (passwordHash) return verify(passwordHash, normalised(password));
    await hash(normalised(password));
    return false;
  });

export async function tryPassword(
  context: ServerContext,
  attempt: Attempt,
  passwordHash: string | null,
  typed: string,
) {
  const guesses = await wrongPasswords(context, attempt);
  await guesses.requireLeft();
  const matches = await matchesPassword(passwordHash, typed, attempt.from);
  // Guesses sent together all pass the first check, so the limit is applied again to each outcome.
  await (matches ? guesses.requireLeft() : guesses.count());
  return matches;
}
