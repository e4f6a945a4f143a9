// Only XMLHttpRequest reports an upload's progress in a browser.
import type * as phone from "./transfers";

export const createTransfers: typeof phone.createTransfers = (files) => ({
  fetch: (url, init) => fetch(url, init),
  async upload({ url, method, headers }, path, { signal, onProgress }) {
    const bytes = await files.read(path);
    if (!bytes) throw new Error("The file to upload is gone");
    signal.throwIfAborted();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open(method, url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, text: request.responseText });
      request.onerror = request.onabort = () => reject(new Error("The upload did not finish"));
      signal.addEventListener("abort", () => request.abort());
      request.send(new Blob([bytes]));
    });
  },
});
