import { mkdir, rm, utimes, writeFile } from "node:fs/promises";
import { afterAll, beforeAll, beforeEach, expect, it, vi } from "vitest";
import { buildServer } from "../app";
import { openContext } from "../context";
import { signUpOwner } from "../testing/accounts";
import { callServer } from "../testing/callServer";
import { realPostgresUrl } from "../testing/testDatabase";
import { startTestServer } from "../testing/testServer";
import { storedPath, sweepTempFiles } from "./mediaFolder";
import { queueCompanyFileRemoval, removeQueuedFiles } from "./removals";
import { fileRemovals } from "./tables";
import {
  announcePhoto,
  beginUpload,
  deleteRecord,
  eventually,
  filesUnder,
  plainImage,
  samplePdf,
} from "./testing/mediaCalls";

vi.mock("node:fs/promises", async (original) => {
  const files = await original();
  return { ...files, rm: vi.fn(files.rm) };
});

let server, owner, jpeg;

beforeAll(async () => {
  server = await startTestServer();
  jpeg = await plainImage().jpeg().toBuffer();
});
beforeEach(async () => {
  rm.mockReset();
  server.now = Date.now;
  owner = await signUpOwner(server);
});
afterAll(() => server.close());

async function jobWithFiles() {
  const site = await announcePhoto(server, owner, jpeg);
  await site.put();
  await server.call(`GET ${site.route}/thumbnail`, { as: owner });
  await server.call(`POST /jobs/${site.job.id}/unlock`, { as: owner, body: { source: "free" } });
  await server.call(`POST /jobs/${site.job.id}/report`, { as: owner, body: samplePdf(), type: "application/pdf" });
  return site;
}

const companyFiles = () => filesUnder(server, owner.companyId);
const leavesNoFile = () => eventually(() => expect(companyFiles()).toEqual([]));

it("removes a deleted job's photos, thumbnails and PDFs, and no other job's", async () => {
  const { job, put, route } = await jobWithFiles();
  const other = await announcePhoto(server, owner, jpeg);
  await other.put();
  expect(companyFiles()).toHaveLength(4);
  await deleteRecord(server, owner, job);

  await eventually(() => expect(companyFiles()).toEqual([`${other.photo.id}.jpg`]));
  expect((await put()).status).toBe(410);
  expect((await server.call(`GET ${route}`, { as: owner })).status).toBe(410);
});

it("removes a deleted photo and its thumbnail", async () => {
  const { photo, put } = await jobWithFiles();
  await deleteRecord(server, owner, photo);
  await eventually(() => expect(companyFiles()).toEqual([expect.stringMatching(/\.pdf$/)]));
  expect((await put()).status).toBe(410);
});

it("removes a whole company's files", async () => {
  await jobWithFiles();
  await queueCompanyFileRemoval(server.context.db, owner.companyId);
  await leavesNoFile();
});

it("keeps no byte of an upload that was in flight when its job was deleted", async () => {
  const { job, route } = await announcePhoto(server, owner, jpeg);
  const upload = beginUpload(server, `PUT ${route}`, owner, jpeg.subarray(0, 500), jpeg.length);
  await upload.isBeingWritten();
  await deleteRecord(server, owner, job);
  await removeQueuedFiles(server.context, expect.unreachable);
  upload.sending.end(jpeg.subarray(500));

  expect((await upload.reply).status).toBe(410);
  expect([...companyFiles(), ...filesUnder(server, "incoming")]).toEqual([]);
});

it("retries a removal that failed, across a restart, without holding up the others", async () => {
  const [stuck, free] = [await announcePhoto(server, owner, jpeg), await announcePhoto(server, owner, jpeg)];
  await Promise.all([stuck.put(), free.put()]);
  const remove = rm.getMockImplementation();
  rm.mockImplementation((path, options) =>
    path.endsWith(stuck.job.id) ? Promise.reject(new Error("The disk is busy")) : remove(path, options),
  );
  await deleteRecord(server, owner, stuck.job);
  await deleteRecord(server, owner, free.job);
  await eventually(() => expect(companyFiles()).toEqual([`${stuck.photo.id}.jpg`]));

  await server.stop();
  rm.mockReset();
  server.now = () => Date.now() + 2 * 60_000;
  await server.start();
  await leavesNoFile();
  await eventually(async () => expect(await server.context.db.$count(fileRemovals)).toBe(0));
});

it("sweeps abandoned temp files, and leaves those that another process is writing", async () => {
  const tempFile = (name) => storedPath(server.context, `incoming/${name}`);
  const anHourAgo = new Date(Date.now() - 3_600_000);
  await mkdir(tempFile(""), { recursive: true });
  await Promise.all([writeFile(tempFile("abandoned"), "half"), writeFile(tempFile("in-use"), "half")]);
  await utimes(tempFile("abandoned"), anHourAgo, anHourAgo);

  await eventually(() => expect(filesUnder(server, "incoming")).toEqual(["in-use"]));
  await sweepTempFiles(server.context, Infinity);
  expect(filesUnder(server, "incoming")).toEqual([]);
});

it.runIf(realPostgresUrl)("two servers share one folder, and uploads racing a deletion leave nothing", async () => {
  const context = await openContext(server.settings, { output: { write: () => undefined } });
  const second = await buildServer(context);
  const url = await second.listen({ host: "127.0.0.1", port: 0 });
  const onSecond = (method, route, body) =>
    callServer(url, `${method} ${route}`, { as: owner, body, type: "image/jpeg" });
  try {
    const shared = await announcePhoto(server, owner, jpeg);
    await Promise.all([shared.put(), onSecond("PUT", shared.route, jpeg)]);
    expect((await onSecond("GET", shared.route)).body).toEqual(jpeg);
    await deleteRecord(server, owner, shared.job);

    for (let round = 0; round < 20; round++) {
      const { job, route, put } = await announcePhoto(server, owner, jpeg);
      const [one, other] = await Promise.all([put(), onSecond("PUT", route, jpeg), deleteRecord(server, owner, job)]);
      expect([200, 410]).toEqual(expect.arrayContaining([one.status, other.status]));
    }
    await leavesNoFile();
  } finally {
    await second.close();
    await context.close();
  }
});
