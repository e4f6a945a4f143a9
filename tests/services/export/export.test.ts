import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { get } from "node:http";
import { AppError } from "@restoration/core/protocol/errors";
import { createZip } from "@restoration/server/export/createZip";
import { signUpOwner } from "@restoration/server/testing/accounts";
import { startTestServer } from "@restoration/server/testing/testServer";
import { strFromU8, unzipSync } from "fflate";
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { exportJob } from "@/services/export/exportJob";
import { openDevice } from "../../support/device";
import { seedJob } from "../../support/sampleJob";
import { callOrThrow, changeOf, seedChanges, sha256Of } from "../../support/seedRecords";

let server, owner, jobId, photoIds, pointIds;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  owner = await signUpOwner(server, { tempUnit: "F" });
  ({ jobId, photoIds, pointIds } = await seedJob(server, owner, { photos: 2, clientName: "=../水" }));
});

const unlock = () => callOrThrow(server, `POST /jobs/${jobId}/unlock`, { as: owner, body: { source: "free" } });
const exported = async () => unzipSync(await callOrThrow(server, "GET /company/export", { as: owner }));
const named = (files, ending) => Object.keys(files).filter((name) => name.endsWith(ending));
const textOf = (files, ending) => strFromU8(files[named(files, ending)[0]]);
const deletion = (entity, id) => changeOf(entity, { deletedAt: new Date().toISOString() }, id);

async function storeReport(size) {
  const body = Buffer.concat([Buffer.from("%PDF-1.7\n"), randomBytes(size), Buffer.from("\n%%EOF\n")]);
  await unlock();
  await callOrThrow(server, `POST /jobs/${jobId}/report`, { as: owner, body, type: "application/pdf" });
  return body;
}

async function bytesOf(file) {
  const pieces = [];
  await file.write((piece) => pieces.push(piece));
  return Buffer.concat(pieces);
}

async function syncedPhone(options) {
  const device = await openDevice(server, owner, { idle: true, ...options });
  onTestFinished(() => device.close());
  await device.workspace.sync.runToEnd();
  return device;
}

test("the company's export needs no unlock, and holds all that is live and nothing else", async () => {
  const gone = await seedJob(server, owner);
  await seedJob(server, await signUpOwner(server), { clientName: "Another company's" });
  const unsent = changeOf("photo", { jobId, takenAt: new Date().toISOString(), width: 8, height: 6 });
  await seedChanges(server, owner, [unsent]);
  await seedChanges(server, owner, [deletion("job", gone.jobId), deletion("readingPoint", pointIds[0])]);

  const files = await exported();
  expect(named(files, "/job.csv")).toEqual([expect.stringMatching(/^jobs\/[\d-]+ =\.\. 水 \w{12}\/job\.csv$/)]);
  const { reading, photo } = JSON.parse(textOf(files, `${jobId.slice(-12)}/records.json`));
  expect(reading).toMatchObject(Array(3).fill({ pointId: pointIds[1], tempC: 22 }));
  expect(textOf(files, "/reading.csv")).toContain('71.6,"°F"');
  expect(textOf(files, "/reading.csv")).toMatch(/"#\d Subfloor"/);
  expect(textOf(files, "jobs.csv")).toContain('"Days between visits"');
  expect(textOf(files, "jobs.csv")).toContain(`"'=../水"`);
  expect(textOf(files, "/member.csv")).toContain(owner.email);
  const hashes = named(files, ".jpg").map((name) => sha256Of(files[name]));
  expect(hashes.sort()).toEqual(photo.flatMap(({ sha256 }) => sha256 ?? []).sort());
  expect(textOf(files, "/missing-files.csv")).toContain(unsent.id);
});

test("jobs past the first page are all there, once", async () => {
  const alike = Array.from({ length: 120 }, () => changeOf("job", { clientName: "Sample", address: "1 Example" }));
  await seedChanges(server, owner, alike);
  const files = await exported();
  expect(named(files, "/job.csv")).toHaveLength(121);
  expect(textOf(files, "jobs.csv").trim().split("\r\n")).toHaveLength(122);
});

test("a company has one export at a time, and a reader that hangs up frees it", async () => {
  const pdf = await storeReport(24 * 1024 * 1024);
  const request = get(`${server.url}/company/export`, { headers: { authorization: `Bearer ${owner.accessToken}` } });
  await once(request, "response");
  expect((await server.call("GET /company/export", { as: owner })).body.code).toBe("conflict");
  expect((await server.call("POST /sync", { as: owner, body: {} })).status).toBe(200);
  request.destroy();

  const files = await vi.waitFor(exported, 60_000);
  expect(named(files, ".pdf").map((name) => sha256Of(files[name]))).toEqual([sha256Of(pdf)]);
});

test("a ZIP that nobody reads stops taking files, however small they are", async () => {
  const stop = new AbortController();
  const zip = createZip(new Date(), stop.signal);
  let added = 0;
  const adding = (async () => {
    for (; added < 2_000; added++) await zip.add(`${added}.jpg`, ["x".repeat(1_000)]);
  })();
  for (let turn = 0; turn < 5_000; turn++) await new Promise(setImmediate);
  stop.abort();
  await expect(adding).rejects.toThrow("aborted");
  expect(added).toBeLessThan(200);
});

test("the phone saves the export, and says why when it is cut short or the phone is full", async () => {
  let isCut = false;
  const { workspace } = await syncedPhone({
    async fetch(url, init) {
      const reply = await fetch(url, init);
      return isCut && url.endsWith("/export") ? new Response((await reply.arrayBuffer()).slice(0, -30)) : reply;
    },
  });
  const { run, state } = workspace.companyExport;
  expect(named(unzipSync(await run("Sample", bytesOf)), ".jpg")).toHaveLength(2);

  isCut = true;
  await expect(run("Sample", bytesOf)).rejects.toMatchObject({ code: "upload_damaged" });
  isCut = false;
  const refuse = () => {
    throw new AppError("storage_full", "Full");
  };
  await expect(run("Sample", (file) => file.write(refuse))).rejects.toThrow("Full");
  expect(state.getState()).toEqual({ receivedBytes: null, failure: "Full" });
});

test("a job's files need the right to download, and are made offline from what the phone has", async () => {
  const device = await syncedPhone();
  const { workspace } = device;
  const accept = vi.fn(async () => true);
  await expect(exportJob(workspace, jobId, "Readings", accept)).rejects.toMatchObject({ code: "unlock_required" });
  await unlock();
  await workspace.sync.runToEnd();
  const photo = await workspace.records.find("photo", photoIds[0]);
  await workspace.photos.uriOf(photo, "full");
  device.online = false;

  const readings = await exportJob(workspace, jobId, "Readings", accept);
  expect(readings.fileName).toMatch(/^=\.\. 水 - Readings [\d-]+\.csv$/);
  expect((await bytesOf(readings)).toString().trim().split("\r\n")).toHaveLength(7);
  const photos = unzipSync(await bytesOf(await exportJob(workspace, jobId, "Photos", accept)));
  expect(accept).toHaveBeenCalledExactlyOnceWith(1);
  expect(Object.values(photos).map(sha256Of)).toEqual([photo.sha256]);
  expect(await exportJob(workspace, jobId, "Photos", async () => false)).toBeNull();
});
