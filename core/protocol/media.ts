// Calls that carry a file: photos, the company's logo and report PDFs.
import { z } from "zod";
import { instant, recordId, sha256Hex } from "../records/fields";
import { defineEndpoint } from "./endpoint";

export const thumbnailLongSide = 400;

const byId = z.object({ id: recordId });

export const putPhotoEndpoint = defineEndpoint({
  method: "PUT",
  path: "/photos/:id",
  summary: "Stores a synced photo's JPEG, which must match the record's sha256. The same bytes again succeed",
  caller: "member",
  params: byId,
  accepts: ["image/jpeg"],
  reply: z.object({ remoteKey: z.string() }),
});

export const getPhotoEndpoint = defineEndpoint({
  method: "GET",
  path: "/photos/:id",
  summary: "A photo, byte for byte as it was uploaded",
  caller: "member",
  params: byId,
  returns: "image/jpeg",
});

export const getThumbnailEndpoint = defineEndpoint({
  method: "GET",
  path: "/photos/:id/thumbnail",
  summary: `A photo at ${thumbnailLongSide} pixels on its long side`,
  caller: "member",
  params: byId,
  returns: "image/jpeg",
});

export const putLogoEndpoint = defineEndpoint({
  method: "PUT",
  path: "/company/logo",
  summary: "Replaces the company's logo",
  caller: "owner",
  query: z.object({ sha256: sha256Hex.optional() }),
  accepts: ["image/png"],
  reply: z.object({ logoUrl: z.string() }),
});

export const getLogoEndpoint = defineEndpoint({
  method: "GET",
  path: "/company/logo",
  summary: "The company's logo",
  caller: "member",
  returns: "image/png",
});

export const deleteLogoEndpoint = defineEndpoint({
  method: "DELETE",
  path: "/company/logo",
  summary: "Removes the company's logo",
  caller: "owner",
  reply: z.object({ logoUrl: z.null() }),
});

/** A logo's address ends in its hash, so that phones see it change and can check what they download. */
export const logoUrlFor = (sha256: string) => `${getLogoEndpoint.path}?sha256=${sha256}`;
export const logoHashIn = (logoUrl: string | null) => logoUrl?.split("=")[1] ?? null;

export const postReportEndpoint = defineEndpoint({
  method: "POST",
  path: "/jobs/:id/report",
  summary: "Stores a report's PDF and gives it the job's next version. Sending it again makes no second version",
  caller: "member",
  params: byId,
  query: z.object({ id: recordId, sha256: sha256Hex, generatedAt: instant }).partial(),
  accepts: ["application/pdf"],
  reply: z.object({ storageKey: z.string() }),
});

export const getReportEndpoint = defineEndpoint({
  method: "GET",
  path: "/jobs/:id/report",
  summary: "The job's report that was generated last, or the one with the given id",
  caller: "member",
  params: byId,
  query: byId.partial(),
  returns: "application/pdf",
});
