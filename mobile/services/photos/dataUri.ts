import type { Rendition } from "../uploads/ports";

/** Few enough arguments for any engine's stack. */
const sliceBytes = 8_192;

export function toBase64(bytes: Uint8Array) {
  let binary = "";
  for (let start = 0; start < bytes.length; start += sliceBytes) {
    binary += Reflect.apply(String.fromCharCode, null, bytes.subarray(start, start + sliceBytes));
  }
  return btoa(binary);
}

export const dataUri = (format: Rendition["format"], bytes: Uint8Array) =>
  `data:image/${format};base64,${toBase64(bytes)}`;
