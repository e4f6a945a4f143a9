// Uploads stream from disk in native code; `fetch` would first read the whole file into memory.
import { fetch } from "expo/fetch";
import { File } from "expo-file-system";
import type { FileStore, Transfers } from "@/services/uploads/ports";

export const createTransfers = (files: FileStore): Transfers => ({
  fetch,
  async upload({ url, method, headers }, path, { signal, onProgress }) {
    const uri = await files.uriOf(path);
    if (!uri) throw new Error("The file to upload is gone");
    const { status, body } = await new File(uri).upload(url, {
      httpMethod: method === "PUT" ? "PUT" : "POST",
      headers,
      // A background session on iOS waits in silence for a connection, or for a time of its own choosing.
      sessionType: "foreground",
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    return { status, text: body };
  },
});
