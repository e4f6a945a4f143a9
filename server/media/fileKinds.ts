// What the server takes as a photo, a logo and a report.
import { AppError } from "@restoration/core/protocol/errors";
import { limits } from "@restoration/core/records/limits";
import sharp from "sharp";

export interface FileKind {
  noun: string;
  format: string;
  /** The bytes that such a file starts with. */
  signature: Buffer;
  maxBytes: number;
  inspect?(path: string): Promise<void>;
}

export const unreadableImage = (cause: unknown) =>
  new AppError("file_unreadable", "That image cannot be read", { cause });

/** Reads only the header, so an image that would be huge once decoded costs nothing to refuse. */
async function inspectImage(path: string) {
  const { width, height } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch((error: unknown) => Promise.reject(unreadableImage(error)));
  if (width * height > limits.photoPixels) {
    throw new AppError("too_large", `That image is over the limit of ${limits.photoPixels / 1e6} megapixels`);
  }
}

/** For a file that has no hash to be checked against: a cut one fails to decode. */
export async function requireWholeImage(path: string) {
  await sharp(path, { failOn: "truncated" })
    .resize(8)
    .toBuffer()
    .catch((cause: unknown) => Promise.reject(new AppError("upload_damaged", undefined, { cause })));
}

export const photoKind: FileKind = {
  noun: "photo",
  format: "JPEG",
  signature: Buffer.from("ffd8ff", "hex"),
  maxBytes: limits.photoBytes,
  inspect: inspectImage,
};

export const logoKind: FileKind = {
  noun: "logo",
  format: "PNG",
  signature: Buffer.from("89504e47", "hex"),
  maxBytes: limits.logoBytes,
  inspect: inspectImage,
};

export const reportKind: FileKind = {
  noun: "report",
  format: "PDF",
  signature: Buffer.from("%PDF-"),
  maxBytes: limits.pdfBytes,
};
