// Streams a file, with headers that keep a browser from running, guessing at or sharing it.
import type { FileHandle } from "node:fs/promises";
import { finished, type Readable } from "node:stream";
import { AppError } from "@restoration/core/protocol/errors";
import type { FastifyReply } from "fastify";

/** Resolves when the reply is over, however it ends. Awaiting `reply` itself never does if its reader hangs up. */
export function sendStream(reply: FastifyReply, stream: Readable, type: string) {
  void reply
    .headers({
      "content-type": type,
      "content-disposition": "attachment",
      "content-security-policy": "default-src 'none'; sandbox",
      "x-content-type-options": "nosniff",
      "cache-control": "private, no-store",
    })
    .send(stream);
  return new Promise<void>((resolve) => finished(reply.raw, () => resolve()));
}

export async function sendFile(reply: FastifyReply, file: FileHandle | undefined, type: string) {
  if (!file) throw new AppError("file_missing");
  void reply.header("content-length", (await file.stat()).size);
  return sendStream(reply, file.createReadStream(), type);
}
