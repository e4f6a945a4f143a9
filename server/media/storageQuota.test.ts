import { randomBytes } from "node:crypto";
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from "vitest";
import { change, iso, sync } from "../sync/testing/syncCalls";
import { signUpOwner } from "../testing/accounts";
import { codeOf, customerFor } from "../testing/customer";
import { startTestServer } from "../testing/testServer";
import { announcePhoto, beginUpload, deleteRecord, eventually, filesUnder, plainImage } from "./testing/mediaCalls";

const megabyte = 1024 * 1024;

let server, jpeg;
beforeAll(async () => {
  server = await startTestServer({ storageQuota: { free: 2 * megabyte, paid: 4 * megabyte } });
  const start = await plainImage().jpeg().toBuffer();
  jpeg = Buffer.concat([start, Buffer.alloc(megabyte - start.length)]);
});
afterEach(() => (server.settings.diskReserve = undefined));
afterAll(() => server.close());

async function fullCompany() {
  const owner = await signUpOwner(server);
  const photos = [];
  while (photos.length < 5) photos.push(await announcePhoto(server, owner, jpeg));
  const putEach = async (...which) => {
    const codes = [];
    for (const index of which) codes.push(codeOf(await photos[index].put()));
    return codes;
  };
  expect(await putEach(0, 1, 2)).toEqual(["ok", "ok", "storage_full"]);
  return { owner, photos, putEach };
}

async function syncsReading(owner, { job }) {
  const chamber = change("chamber", { jobId: job.id, name: "Basement" });
  const point = change("readingPoint", { chamberId: chamber.id, name: "North wall", dryGoal: 15 });
  const reading = change("reading", { pointId: point.id, value: 30, takenAt: iso(Date.now()) });
  expect((await sync(server, owner, [chamber, point, reading])).row(reading)).toMatchObject({ value: 30 });
}

test("a company at its quota is told what to do, still syncs its readings, and holds up no other", async () => {
  const { owner, photos } = await fullCompany();
  expect(await photos[2].put()).toMatchObject({ status: 507, body: { message: expect.stringContaining("Subscribe") } });
  await syncsReading(owner, photos[2]);
  await fullCompany();
});

test("the quota holds after a restart, and for an upload that declares no length", async () => {
  const { owner, photos, putEach } = await fullCompany();
  await server.stop();
  await server.start();
  expect(await putEach(2)).toEqual(["storage_full"]);
  const { sending, reply } = beginUpload(server, `PUT ${photos[2].route}`, owner, jpeg);
  sending.end();
  expect((await reply).status).toBe(507);
  expect(filesUnder(server, owner.companyId)).toHaveLength(2);
});

test("deleting makes room, and so does paying", async () => {
  const { owner, photos, putEach } = await fullCompany();
  await deleteRecord(server, owner, photos[0].job);
  await eventually(async () => expect(await putEach(2)).toEqual(["ok"]));
  expect(await putEach(3)).toEqual(["storage_full"]);

  await customerFor(server, owner).buy(photos[1].job.id);
  expect(await putEach(3, 4)).toEqual(["ok", "ok"]);
  expect(codeOf(await (await announcePhoto(server, owner, jpeg)).put())).toBe("storage_full");
});

test("uploads leave the disk's reserve to the database, which goes on", async () => {
  const owner = await signUpOwner(server);
  const photo = await announcePhoto(server, owner, jpeg);
  server.settings.diskReserve = Number.MAX_SAFE_INTEGER;
  expect(await photo.put()).toMatchObject({ status: 507, body: { message: expect.stringContaining("disk is full") } });
  await syncsReading(owner, photo);
  expect((await server.call("GET /health")).status).toBe(200);
});

test("records have a quota of their own, past which only that company's changes wait", async () => {
  const usual = server.settings.recordQuota;
  onTestFinished(() => void (server.settings.recordQuota = usual));
  server.settings.recordQuota = { free: 100_000, paid: megabyte };
  const [company, other] = [customerFor(server, await signUpOwner(server)), await signUpOwner(server)];
  const jobId = await company.addJob();
  const longJob = () =>
    change("job", { clientName: "Long", address: "1 Example Street", notes: randomBytes(9_000).toString("hex") });
  const push = async () => codeOf(await company.call("POST /sync", { changes: [longJob()] }));
  const codes = [];
  while (codes.length < 7) codes.push(await push());
  expect(codes).toEqual(["ok", "ok", "ok", "ok", "ok", "ok", "storage_full"]);
  expect(await company.job(jobId)).toBeDefined();
  await customerFor(server, other).addJob();

  await company.buy(jobId);
  expect(await push()).toBe("ok");
});
