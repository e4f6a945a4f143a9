// The phone's files, transfers and image codecs in Node: a real folder, a given `fetch`, and sharp.
import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import sharp from "sharp";

/**
 * Files live in `<folder>/documents` and picked images in `<folder>/cache`, which a test may purge. `folder` may be
 * a function, or a new one at each launch, to move the app. Uploads reach `fetch` with their bytes as `body`.
 */
export function createNodeMedia({ folder, fetch = globalThis.fetch }) {
  const inApp = (...parts) => join(typeof folder === "function" ? folder() : folder, ...parts);
  const stored = (path = "") => inApp("documents", path);
  const readIfThere = async (path) => (existsSync(path) ? new Uint8Array(await readFile(path)) : undefined);
  let picks = 0;

  async function writeWhole(path, bytes) {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(`${path}.tempFile`, bytes);
    await rename(`${path}.tempFile`, path);
  }

  const render = (bytes) => async (rendition) => {
    const { longSide, format, quality } = rendition;
    const resized = sharp(bytes, { autoOrient: true }).resize(longSide, longSide, {
      fit: "inside",
      withoutEnlargement: true,
    });
    const encoded =
      format === "png"
        ? resized.png()
        : resized.flatten({ background: "white" }).jpeg({ quality: Math.round(quality * 100) });
    const { data, info } = await encoded.toBuffer({ resolveWithObject: true });
    return { bytes: new Uint8Array(data), width: info.width, height: info.height };
  };

  return {
    files: {
      write: (path, bytes) => writeWhole(stored(path), bytes),
      read: (path) => readIfThere(stored(path)),
      uriOf: async (path) => (existsSync(stored(path)) ? stored(path) : undefined),
      list: async (name) => (existsSync(stored(name)) ? await readdir(stored(name)) : []).map((it) => `${name}/${it}`),
      async bytesUsed() {
        const names = existsSync(stored()) ? await readdir(stored(), { recursive: true }) : [];
        const entries = await Promise.all(names.map((name) => stat(stored(name))));
        return entries.reduce((bytes, entry) => bytes + (entry.isFile() ? entry.size : 0), 0);
      },
      remove: (path) => rm(stored(path), { force: true }),
      eraseAll: () => rm(stored(), { recursive: true, force: true }),
    },

    transfers: {
      fetch: (url, init) => fetch(url, init),
      async upload({ url, method, headers }, path, { signal, onProgress }) {
        const response = await fetch(url, { method, headers, signal, body: await readFile(stored(path)) });
        onProgress(1);
        return { status: response.status, text: await response.text() };
      },
    },

    images: {
      async decode(uri) {
        const bytes = await readFile(uri);
        await sharp(bytes).metadata();
        return { render: render(bytes), release: () => undefined };
      },
      peek: async (uri) => (await readIfThere(uri))?.subarray(0, 16),
    },

    /** Replace these to play the user. */
    sources: {
      mayUseCamera: async () => true,
      takePhoto: async () => [],
      pickFromLibrary: async () => [],
      takeInterrupted: async () => [],
      release: () => undefined,
    },

    sha256: async (bytes) => createHash("sha256").update(bytes).digest("hex"),

    /** Puts an image in the cache as the picker would, for `photos.add(jobId, [picked])`. */
    async pick(bytes, details = {}) {
      const name = `sample-${++picks}.jpg`;
      const uri = inApp("cache", `${createHash("sha256").update(bytes).digest("hex")}-${name}`);
      await writeWhole(uri, bytes);
      return { uri, name, ...details };
    },
  };
}
