// Short ways to put files on a test server and to look in its media folder.
import { createHash } from "node:crypto";
import { existsSync, readdirSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import sharp from "sharp";
import { expect, vi } from "vitest";
import { change, edit, iso, sync } from "../../sync/testing/syncCalls";

export const hashOf = (bytes) => createHash("sha256").update(bytes).digest("hex");

export const plainImage = (width = 800, height = 600, background = "teal") =>
  sharp({ create: { width, height, channels: 3, background } });

export const samplePdf = (text = "sample") => Buffer.from(`%PDF-1.7\n% ${text}\n%%EOF\n`);

/** A job with one photo whose record has synced and whose bytes have not. */
export async function announcePhoto(server, as, bytes, fields = { sha256: hashOf(bytes) }) {
  const job = change("job", { clientName: "Sample Client", address: "1 Example Street" });
  const photo = change("photo", { jobId: job.id, takenAt: iso(Date.now()), width: 800, height: 600, ...fields });
  await sync(server, as, [job, photo]);
  return {
    job,
    photo,
    route: `/photos/${photo.id}`,
    put: (body = bytes) => server.call(`PUT /photos/${photo.id}`, { as, body, type: "image/jpeg" }),
    remoteKey: async () => (await sync(server, as)).row(photo).remoteKey,
  };
}

export const deleteRecord = (server, as, record) => sync(server, as, [edit(record, { deletedAt: iso(Date.now()) })]);

export function filesUnder({ settings }, ...key) {
  const folder = join(settings.dataDir, "media", ...key);
  if (!existsSync(folder)) return [];
  const entries = readdirSync(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

export const eventually = (check) => vi.waitFor(check, { timeout: 60_000 });

/** Starts an upload and sends only `first`; the test decides what becomes of the rest. */
export function beginUpload(server, route, as, first, length) {
  const [method, path] = route.split(" ");
  const headers = { authorization: `Bearer ${as.accessToken}`, "content-type": "application/octet-stream" };
  const sending = request(server.url + path, {
    method,
    headers: { ...headers, ...(length && { "content-length": length }) },
  });
  const reply = new Promise((resolve) => {
    sending.on("error", (error) => resolve({ error }));
    sending.on("response", async (response) => {
      resolve({ status: response.statusCode, body: JSON.parse(Buffer.concat(await response.toArray())) });
    });
  });
  sending.write(first);
  const isBeingWritten = () => eventually(() => expect(filesUnder(server, "incoming")).toHaveLength(1));
  return { sending, reply, isBeingWritten };
}
