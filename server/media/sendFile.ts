// Streams a stored file, with headers that keep a browser from running, guessing at or sharing it.
import type { FileHandle } from "node:fs/promises";
import { AppError } from "@restoration/core/protocol/errors";
import type { FastifyReply } from "fastify";

export async function sendFile(reply: FastifyReply, file: FileHandle | undefined, type: string) {
  if (!file) throw new AppError("file_missing");
  return reply
    .headers({
      "content-type": type,
      "content-length": (await file.stat()).size,
      "content-disposition": "attachment",
      "content-security-policy": "default-src 'none'; sandbox",
      "x-content-type-options": "nosniff",
      "cache-control": "private, no-store",
    })
    .send(file.createReadStream());
}
