// Decoding an image takes a worker thread and can take much memory, so images take turns.
import { AppError } from "@restoration/core/protocol/errors";
import sharp, { type Metadata } from "sharp";
import { createTurns } from "../http/turns";
import { unreadableImage } from "./fileKinds";

/** Well above what the app sends, so that its photos never wait behind a huge one. */
const usualPixels = 8_000_000;
const mostDecodingBytes = 160 * 1024 * 1024;

const usual = createTurns({ each: 1, all: 1, longestWaitMs: 20_000 });
const huge = createTurns({ each: 1, all: 1, longestWaitMs: 20_000 });

/** A progressive JPEG is held whole, at two bytes a sample. Any other is read a few lines at a time. */
function decodingBytes({ isProgressive, width, height, channels, chromaSubsampling }: Metadata) {
  // The library reports every kind of subsampling as 4:2:0, the usual one.
  const samples = channels === 3 && chromaSubsampling === "4:2:0" ? 1.5 : channels;
  return isProgressive ? width * height * samples * 2 : 0;
}

/** Waits for the company's turn to decode the image at `path`. */
export async function inDecodingTurn<Result>(companyId: string, path: string, decode: () => Promise<Result>) {
  const image = await sharp(path)
    .metadata()
    .catch((error: unknown) => Promise.reject(unreadableImage(error)));
  if (decodingBytes(image) > mostDecodingBytes) {
    throw new AppError("too_large", "That progressive JPEG is too large to decode. Save it smaller, or as baseline");
  }
  return (image.width * image.height > usualPixels ? huge : usual).run(companyId, decode);
}
