// A ZIP that is made as fast as its reader takes it: adding a file ends only when that file has been read.
import { PassThrough, type Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { ZipFile } from "yazl";

export type Zip = ReturnType<typeof createZip>;

export function createZip(mtime: Date, signal: AbortSignal) {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  zip.on("error", (error: Error) => output.destroy(error));
  // The library keeps every entry's callback until the end, so all share one that holds no file of its own.
  const waiting: Readable[] = [];
  const takeNext = (give: (error: null, stream: Readable) => void) => give(null, waiting.shift() as Readable);

  return {
    output,
    async add(path: string, content: Iterable<string> | AsyncIterable<string | Buffer>) {
      // With no buffer, so that even a small file waits for its turn.
      const entry = new PassThrough({ highWaterMark: 0 });
      waiting.push(entry);
      zip.addReadStreamLazy(path, { mtime, compress: /\.(csv|json)$/.test(path) }, takeNext);
      await pipeline(content, entry, { signal });
    },
    end: () => zip.end(),
  };
}
