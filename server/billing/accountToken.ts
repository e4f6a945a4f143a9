// The UUID that a store keeps with a purchase. Half of it signs the other half for one company, so that a receipt
// still proves whose it is after a restore from backup has lost the intent.
import { randomUUID } from "node:crypto";
import { keyedHash } from "../accounts/keyedHash";
import type { ServerContext } from "../context";

/** Up to and including the UUID's version and variant digits. */
const randomLength = 20;

function signed(context: ServerContext, companyId: string, token: string) {
  const random = token.slice(0, randomLength);
  const mark = Buffer.from(keyedHash(context, "account token", companyId, random), "base64url").toString("hex");
  return `${random}${mark.slice(0, 3)}-${mark.slice(3, 15)}`;
}

export const newAccountToken = (context: ServerContext, companyId: string) => signed(context, companyId, randomUUID());

export const wasIssuedTo = (context: ServerContext, companyId: string, token: string) =>
  signed(context, companyId, token) === token;
