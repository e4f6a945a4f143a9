// Access and refresh tokens. Both are signed, so one issued after a backup still holds when that backup is restored.
import { subtle, type webcrypto } from "node:crypto";
import type { TokenPair } from "@restoration/core/protocol/accounts";
import { errors, jwtVerify, SignJWT } from "jose";
import type { ServerContext } from "../context";
import { keyedHash } from "./keyedHash";

export const tokenLifeMs = { access: 15 * 60_000, refresh: 90 * 24 * 3_600_000 };

type TokenKind = keyof typeof tokenLifeMs;

export interface TokenClaims {
  userId: string;
  signInId: string;
  /** How many refreshes lie between the sign-in and this token. */
  generation: number;
  epoch: number;
}

// Importing the key costs more than checking a token with it.
const keys = new WeakMap<ServerContext, Promise<webcrypto.CryptoKey>>();

function keyOf(context: ServerContext) {
  const importKey = (bytes: Buffer<ArrayBuffer>) =>
    subtle.importKey("raw", bytes, { name: "HMAC", hash: "SHA-256" }, false, ["sign", "verify"]);
  const key = keys.get(context) ?? importKey(Buffer.from(keyedHash(context, "tokens"), "base64url"));
  keys.set(context, key);
  return key;
}

export async function issueTokens(context: ServerContext, claims: TokenClaims): Promise<TokenPair> {
  const { userId, signInId, generation, epoch } = claims;
  const sign = async (kind: TokenKind) =>
    new SignJWT({ userId, signInId, generation, epoch })
      .setProtectedHeader({ alg: "HS256" })
      .setAudience(kind)
      .setExpirationTime(new Date(context.now() + tokenLifeMs[kind]))
      .sign(await keyOf(context));
  return { accessToken: await sign("access"), refreshToken: await sign("refresh") };
}

async function verifyToken(context: ServerContext, kind: TokenKind, token: string, clockTolerance: number) {
  try {
    const checks = { algorithms: ["HS256"], audience: kind, currentDate: new Date(context.now()), clockTolerance };
    return (await jwtVerify<TokenClaims>(token, await keyOf(context), checks)).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

/** Null unless this server signed it, for this use, and it has not expired. */
export const readToken = (context: ServerContext, kind: TokenKind, token: string): Promise<TokenClaims | null> =>
  verifyToken(context, kind, token, 0);

const mostRemembered = 5_000;
const verified = new WeakMap<ServerContext, Map<string, TokenClaims & { exp?: number }>>();

/** As `readToken`. One token comes with many requests, and checking its signature is a trip to another thread. */
export async function readAccessToken(context: ServerContext, token: string): Promise<TokenClaims | null> {
  const remembered = verified.get(context) ?? new Map<string, TokenClaims & { exp?: number }>();
  verified.set(context, remembered);
  const known = remembered.get(token);
  if (known?.exp && context.now() < known.exp * 1000) return known;
  const claims = await readToken(context, "access", token);
  if (remembered.size >= mostRemembered) remembered.clear();
  if (claims) remembered.set(token, claims);
  return claims;
}

/** The user that this server gave a refresh token to, however long ago. It proves no sign-in. */
export const readHolder = async (context: ServerContext, refreshToken: string) =>
  (await verifyToken(context, "refresh", refreshToken, Number.MAX_SAFE_INTEGER))?.userId;
