// Streams a request's body to a tempFile, checking its size, hash and type on the way.
import { createHash } from "node:crypto";
import type { FileHandle } from "node:fs/promises";
import { AppError } from "@restoration/core/protocol/errors";
import { formatBytes } from "@restoration/core/records/limits";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { FileKind } from "./fileKinds";
import { withTempFile, type TempFile } from "./mediaFolder";
import type { StorageQuota } from "./storageQuota";

declare module "fastify" {
  interface FastifyInstance {
    withRoom: StorageQuota;
  }
}

const longestSilenceMs = 2 * 60_000;
/** The network delivers 64 KB at a time, and each write costs a trip to another thread. */
const writeBytes = 512 * 1024;

/** Leaves every body of a plugin's routes unread, whatever type it claims: `receiveFile` judges the bytes. */
export function streamBodies(app: FastifyInstance) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", (_request, _body, done) => done(null));
}

async function* chunksOf({ raw }: FastifyRequest) {
  raw.setTimeout(longestSilenceMs);
  try {
    yield* raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>;
  } catch (cause) {
    throw new AppError("upload_damaged", undefined, { cause });
  } finally {
    // After a refusal the rest is dropped as it comes. Closing instead would cost the caller the reply.
    raw.resume();
  }
}

export async function receiveFile<Result>(
  request: FastifyRequest,
  { companyId, kind, expectedSha256 }: { companyId: string; kind: FileKind; expectedSha256?: string },
  take: (tempFile: TempFile, sha256: string) => Promise<Result>,
) {
  function checkSize(bytes: number) {
    if (bytes <= kind.maxBytes) return;
    throw new AppError("too_large", `That ${kind.noun} is over the limit of ${formatBytes(kind.maxBytes)}`);
  }
  const declaredBytes = Number(request.headers["content-length"] ?? 0);
  checkSize(declaredBytes);

  const hash = createHash("sha256");
  const start = Buffer.alloc(kind.signature.length);
  let sha256 = "";

  async function write(file: FileHandle, growTo: (bytes: number) => Promise<void>) {
    const unwritten: Buffer[] = [];
    let size = 0;
    let written = 0;
    async function writeOut() {
      await growTo(size);
      const chunks = unwritten.splice(0);
      const writing = file.writev(chunks);
      for (const chunk of chunks) hash.update(chunk);
      written += (await writing).bytesWritten;
      // A disk that fills in the middle of a write reports no error, only fewer bytes.
      if (written < size) throw Object.assign(new Error("A write was cut short"), { code: "ENOSPC" });
    }

    for await (const chunk of chunksOf(request)) {
      if (size < start.length) chunk.copy(start, size);
      checkSize((size += chunk.length));
      unwritten.push(chunk);
      if (size - written >= writeBytes) await writeOut();
    }
    await writeOut();
    sha256 = hash.digest("hex");
    if (expectedSha256 && sha256 !== expectedSha256) throw new AppError("upload_damaged");
    if (!start.equals(kind.signature)) {
      throw new AppError("unsupported_type", `A ${kind.noun} must be a ${kind.format} file`);
    }
    return size;
  }

  const { context, withRoom } = request.server;
  return withRoom(companyId, async (growTo) => {
    await growTo(declaredBytes);
    const steps = { write: (file: FileHandle) => write(file, growTo), inspect: kind.inspect };
    return withTempFile(context, steps, (tempFile) => take(tempFile, sha256));
  });
}
