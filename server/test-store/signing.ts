// Signs and checks the test store's receipts and notifications: JWS with ES256, under this deployment's own key.
import { createECDH, createPrivateKey, createPublicKey } from "node:crypto";
import { AppError } from "@restoration/core/protocol/errors";
import { errors, jwtVerify, SignJWT, type JWTPayload } from "jose";
import { keyedHash } from "../accounts/keyedHash";
import type { ServerContext } from "../context";

type Purpose = "receipt" | "notification";

/** Derived from the server's secret, so that every process has the same key and none is stored. */
function signingKey(context: ServerContext) {
  const d = keyedHash(context, "test store key");
  const curve = createECDH("prime256v1");
  curve.setPrivateKey(d, "base64url");
  const point = curve.getPublicKey();
  const [x, y] = [point.toString("base64url", 1, 33), point.toString("base64url", 33)];
  return createPrivateKey({ format: "jwk", key: { kty: "EC", crv: "P-256", d, x, y } });
}

export const sign = (context: ServerContext, purpose: Purpose, payload: JWTPayload) =>
  new SignJWT(payload).setProtectedHeader({ alg: "ES256" }).setAudience(purpose).sign(signingKey(context));

/** Base64 decoders overlook stray characters and spare bits, which would let some altered texts through. */
const isCanonical = (part: string) => Buffer.from(part, "base64url").toString("base64url") === part;

export async function readSigned(context: ServerContext, purpose: Purpose, signed: string) {
  if (!signed.split(".").every(isCanonical)) throw new AppError("receipt_refused");
  try {
    const key = createPublicKey(signingKey(context));
    return (await jwtVerify(signed, key, { algorithms: ["ES256"], audience: purpose })).payload;
  } catch (error) {
    throw error instanceof errors.JOSEError ? new AppError("receipt_refused") : error;
  }
}
