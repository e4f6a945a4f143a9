// One attempt to put one file on the server.
import { AppError } from "@restoration/core/protocol/errors";
import {
  deleteLogoEndpoint,
  postReportEndpoint,
  putLogoEndpoint,
  putPhotoEndpoint,
} from "@restoration/core/protocol/media";
import { parseReply } from "@restoration/core/protocol/replies";
import type { UploadRow } from "@/database/tables/uploads";
import type { ServiceBase } from "../ports";
import { pathOf } from "./paths";
import type { MediaPorts, TransferOptions } from "./ports";
import { withSilenceDeadline } from "./transfer";

type Dependencies = Pick<ServiceBase, "api" | "clock"> & { media: MediaPorts };

function callFor({ kind, id, jobId, sha256, madeAt }: UploadRow) {
  switch (kind) {
    case "photo":
      return { endpoint: putPhotoEndpoint, params: { id } };
    case "logo":
      return { endpoint: putLogoEndpoint, query: { sha256 } };
    case "report":
      return { endpoint: postReportEndpoint, params: { id: jobId }, query: { id, sha256, generatedAt: madeAt } };
  }
}

/** Resolves only on the server's own word that it has the file. */
export async function sendUpload({ api, clock, media }: Dependencies, row: UploadRow, options: TransferOptions) {
  if (row.sha256 === null) {
    await api.call(deleteLogoEndpoint, {}, options);
    return;
  }
  const path = pathOf(row);
  if (!(await media.files.uriOf(path))) throw new AppError("file_missing", "Its file is no longer on this phone");

  const { endpoint, ...address } = callFor(row);
  const { status, text } = await api.transfer(endpoint, address, (request) => {
    const typed = { ...request, headers: { ...request.headers, "content-type": endpoint.accepts[0] } };
    return withSilenceDeadline(clock, options, (watched) => media.transfers.upload(typed, path, watched));
  });
  parseReply(endpoint, status, text);
}
