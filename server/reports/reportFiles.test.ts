import { randomUUID } from "node:crypto";
import { limits } from "@restoration/core/records/limits";
import { afterAll, beforeAll, beforeEach, expect, it } from "vitest";
import { announcePhoto, beginUpload, deleteRecord, hashOf, samplePdf } from "../media/testing/mediaCalls";
import { dayMs, iso, minuteMs, sync } from "../sync/testing/syncCalls";
import { signUpOwner } from "../testing/accounts";
import { startTestServer } from "../testing/testServer";

let server, owner, job;

const call = (route, body) => server.call(route, { as: owner, body });
const unlock = () => call(`POST /jobs/${job.id}/unlock`, { source: "free" });
const get = (query = "") => call(`GET /jobs/${job.id}/report${query}`);
const post = (body, query = {}) =>
  server.call(`POST /jobs/${job.id}/report?${new URLSearchParams(query)}`, {
    as: owner,
    body,
    type: "application/pdf",
  });
const reports = async () => (await sync(server, owner)).rows.filter(({ entity }) => entity === "report");

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.now = Date.now;
  owner = await signUpOwner(server);
  ({ job } = await announcePhoto(server, owner, "never sent"));
});
afterAll(() => server.close());

it("neither takes nor gives the report of a job that is not unlocked", async () => {
  expect((await post(samplePdf())).body.code).toBe("unlock_required");
  expect((await get()).body.code).toBe("unlock_required");
});

it("makes the record from the bytes alone, and no second version from a retry", async () => {
  await unlock();
  expect((await get()).status).toBe(404);
  const { body } = await post(samplePdf());

  expect((await post(samplePdf())).body).toEqual(body);
  expect(await reports()).toMatchObject([{ ...body, jobId: job.id, version: 1, sha256: hashOf(samplePdf()) }]);
  expect((await get()).body).toEqual(samplePdf());
});

it("gives reports sent at once, each of them twice, a version each", async () => {
  await unlock();
  const uploads = Array.from({ length: 6 }, (_, index) => [samplePdf(index), { id: randomUUID() }]);
  await Promise.all([...uploads, ...uploads].map((upload) => post(...upload)));
  expect((await reports()).map(({ version }) => version).sort()).toEqual([1, 2, 3, 4, 5, 6]);
});

it("serves the report generated last, whatever the order of arrival, and any other by its id", async () => {
  await unlock();
  const id = randomUUID();
  await post(samplePdf("later"), { generatedAt: iso(Date.now() - minuteMs) });
  await post(samplePdf("earlier"), { id, generatedAt: iso(Date.now() - dayMs) });

  expect((await get()).body).toEqual(samplePdf("later"));
  expect((await get(`?id=${id}`)).body).toEqual(samplePdf("earlier"));
});

it("does not let a report from a fast clock stay the newest", async () => {
  await unlock();
  await post(samplePdf("next year"), { generatedAt: iso(Date.now() + 365 * dayMs) });
  server.now = () => Date.now() + minuteMs;
  await post(samplePdf("now"));
  expect((await get()).body).toEqual(samplePdf("now"));
});

it("takes a report that was generated before the subscription ended, and not one from after", async () => {
  const intent = await call("POST /purchases/intents", { order: { product: "monthly" }, deviceId: randomUUID() });
  const bought = await call("POST /test-store/purchases", { account: owner.email, product: "monthly", ...intent.body });
  await call("POST /purchases/verify", { receipt: bought.body.receipt });
  const generatedAt = iso(Date.now() + minuteMs);
  server.now = () => Date.now() + 2 * minuteMs;
  await call(`POST /test-store/purchases/${bought.body.purchaseId}/actions`, { action: "expire" });
  server.now = () => Date.now() + 3 * minuteMs;

  expect((await post(samplePdf("in time"), { generatedAt })).status).toBe(200);
  expect((await post(samplePdf("too late"))).body.code).toBe("unlock_required");
  expect((await get()).body.code).toBe("unlock_required");
});

it("refuses wrong bytes, a taken id, too large a file and a deleted job, and records nothing", async () => {
  await unlock();
  expect((await post(samplePdf(), { sha256: hashOf("other") })).body.code).toBe("upload_damaged");
  expect((await post(Buffer.from("<html>"))).body.message).toBe("A report must be a PDF file");
  expect((await post(samplePdf(), { id: job.id })).status).toBe(409);
  const huge = beginUpload(server, `POST /jobs/${job.id}/report`, owner, "%PDF-", limits.pdfBytes + 1);
  expect((await huge.reply).body.message).toBe("That report is over the limit of 100 MB");
  huge.sending.destroy();
  expect(await reports()).toEqual([]);

  await deleteRecord(server, owner, job);
  expect((await post(samplePdf())).status).toBe(410);
});
