// What an HTTP reply means. One that is not in our server's words, such as a hotel's sign-in page, is being offline.
import { z } from "zod";
import type { Endpoint, ReplyOf } from "./endpoint";
import { AppError, errorReply, isErrorCode } from "./errors";

const emptyReply = z.strictObject({});

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

/** The server's own refusal. A proxy's says nothing about the request, its size apart. */
export function errorOfReply(status: number, text: string) {
  const { data } = errorReply.safeParse(jsonIn(text));
  const refusal = data && isErrorCode(data.code) ? new AppError(data.code, data.message, data) : null;
  return refusal?.status === status ? refusal : new AppError(status === 413 ? "too_large" : "offline");
}

/** The endpoint's JSON reply, or else throws what went wrong. */
export function parseReply<Described extends Endpoint>(
  { reply = emptyReply }: Described,
  status: number,
  text: string,
) {
  if (status !== 200) throw errorOfReply(status, text);
  const parsed = reply.safeParse(jsonIn(text));
  if (!parsed.success) throw new AppError("offline");
  return parsed.data as ReplyOf<Described>;
}
