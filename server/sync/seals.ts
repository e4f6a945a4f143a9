// Every row carries a seal, so that after a restore a phone can hand it back, author and all, but cannot alter it.
import { hash, timingSafeEqual } from "node:crypto";
import type { Row } from "@restoration/core/sync/fieldVersions";
import { keyedHash } from "../accounts/keyedHash";
import type { ServerContext } from "../context";

const sealLength = 16;

/** Not random, so that the rows of a company that a restore has lost can still be checked. */
export const sealKeyFor = (context: ServerContext, companyId: string) => keyedHash(context, "seals", companyId);

/** The row as JSON, with its seal as the last key. */
export function sealedText(row: Row, key: string) {
  const text = JSON.stringify("seal" in row ? { ...row, seal: undefined } : row);
  // BLAKE2 is safe with the key simply in front, and one call costs a fraction of an HMAC object.
  const seal = hash("blake2b512", key + text, "base64url").slice(0, sealLength);
  return `${text.slice(0, -1)},"seal":"${seal}"}`;
}

export function isSealed(row: Row, key: string) {
  try {
    const given = Buffer.from(JSON.stringify(row));
    const expected = Buffer.from(sealedText(row, key));
    return given.length === expected.length && timingSafeEqual(given, expected);
  } catch (error) {
    // Nested too deeply to write out, which no row of ours is.
    if (error instanceof RangeError) return false;
    throw error;
  }
}
