// Fetches one file from the server, and hands it over only if it is whole.
import type { AddressParts, Endpoint } from "@restoration/core/protocol/endpoint";
import { AppError } from "@restoration/core/protocol/errors";
import { errorOfReply } from "@restoration/core/protocol/replies";
import type { ServiceBase } from "../ports";
import type { MediaPorts, TransferOptions } from "./ports";
import { withSilenceDeadline } from "./transfer";

export interface RemoteFile extends AddressParts {
  endpoint: Endpoint;
  /** A thumbnail has none. */
  sha256: string | null;
}

async function readBody({ body }: Response, onChunk: () => void) {
  const chunks: Uint8Array[] = [];
  const reader = body?.getReader();
  for (let next = await reader?.read(); next && !next.done; next = await reader?.read()) {
    chunks.push(next.value);
    onChunk();
  }
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export async function download(
  { api, clock, media }: Pick<ServiceBase, "api" | "clock"> & { media: MediaPorts },
  { endpoint, sha256, ...address }: RemoteFile,
  options: Pick<TransferOptions, "signal">,
) {
  const { status, type, bytes } = await api.transfer(endpoint, address, ({ url, ...request }) =>
    withSilenceDeadline(clock, options, async ({ signal, onProgress }) => {
      const response = await media.transfers.fetch(url, { ...request, signal });
      const bytes = await readBody(response, () => onProgress(0));
      return { status: response.status, type: response.headers.get("content-type"), bytes };
    }),
  );
  if (status !== 200) throw errorOfReply(status, new TextDecoder().decode(bytes));
  if (type !== endpoint.returns) throw new AppError("offline");
  if (sha256 && (await media.sha256(bytes)) !== sha256) throw new AppError("upload_damaged");
  return bytes;
}
