import { eventually } from "@restoration/server/media/testing/mediaCalls";
import { expect, it } from "vitest";
import { photoPath } from "@/services/uploads/paths";
import { longestSilenceMs } from "@/services/uploads/transfer";
import { withPhotoCompany } from "./photoCompany";

const company = withPhotoCompany();

const passThrough = (_request, send) => send();
const states = (phone) => phone.unsent().map(({ state }) => state);

async function phoneWithSyncedRecords(count) {
  const phone = await company.openPhone();
  const photos = await phone.addPhotos(count);
  await phone.workspace.sync.runToEnd();
  return { phone, photos };
}

it("sends bytes only after their record, three at a time, and each once", async () => {
  const phone = await company.openPhone();
  const photos = await phone.addPhotos(5);
  await phone.workspace.uploads.runToEnd();
  expect(phone.network.transfers).toEqual([]);

  const held = [];
  phone.network.onTransfer = (_, send) => new Promise((resolve) => held.push(() => resolve(send())));
  const caughtUp = phone.catchUp();
  await eventually(() => expect(held).toHaveLength(3));
  expect(states(phone)).toEqual(["uploading", "uploading", "uploading", "pending", "pending"]);
  phone.network.onTransfer = passThrough;
  for (const release of held) release();
  await caughtUp;

  expect(phone.network.transfers).toHaveLength(5);
  expect(phone.workspace.uploads.state.getState()).toEqual({ unsent: [], arriving: [], progress: {} });
  await company.expectUploaded(photos);
});

it("time offline costs no attempt, and the queue drains by its own timer with no further edit", async () => {
  const { phone, photos } = await phoneWithSyncedRecords(3);
  phone.online = false;
  for (let tries = 0; tries < 20; tries++) await phone.workspace.uploads.runToEnd();
  await phone.workspace.uploads.start();
  expect(phone.unsent()).toMatchObject(Array(3).fill({ state: "pending", attempts: 0 }));

  phone.online = true;
  phone.clock.fire();
  await eventually(() => expect(phone.unsent()).toEqual([]));
  await company.expectUploaded(photos);
});

it("a file that keeps failing is shown, holds up no other, backs off to five minutes and is never given up", async () => {
  const { phone, photos } = await phoneWithSyncedRecords(4);
  const [stuck, ...others] = photos;
  phone.network.onTransfer = ({ url }, send) => (url.includes(stuck.id) ? Promise.reject(new Error("reset")) : send());
  await phone.workspace.uploads.start();
  for (let attempts = 1; attempts <= 12; attempts++) {
    await eventually(() => expect(phone.unsent()).toMatchObject([{ id: stuck.id, state: "failed", attempts }]));
    if (attempts < 12) phone.clock.fire();
  }
  await company.expectUploaded(others);
  expect(phone.clock.delays()).toEqual([expect.toSatisfy((delayMs) => delayMs >= 150_000 && delayMs <= 300_000)]);

  phone.network.onTransfer = passThrough;
  phone.workspace.uploads.retry(stuck.id);
  await eventually(() => expect(phone.unsent()).toEqual([]));
  await company.expectUploaded([stuck]);
});

it.each([
  ["a captive portal answers 200", () => Promise.resolve(new Response("<html>Sign in to the Wi-Fi</html>"))],
  ["something else answers 200 with JSON", () => Promise.resolve(Response.json({ ok: true }))],
  ["an upload is cut short", ({ body }, send) => send({ body: body.subarray(0, -100) })],
  ["a byte is flipped", ({ body }, send) => send({ body: body.map((byte, at) => byte ^ Number(at === 700)) })],
])("%s: nothing counts as done, and the retry arrives", async (_, fault) => {
  const { phone, photos } = await phoneWithSyncedRecords(1);
  phone.network.onTransfer = fault;
  await phone.catchUp();
  expect(states(phone)).toEqual(["failed"]);
  expect(await company.onServer("photo")).toMatchObject([{ remoteKey: null }]);

  phone.network.onTransfer = passThrough;
  await phone.catchUp();
  await company.expectUploaded(photos);
});

it("over the quota, photos are kept and say why, the rest are not sent in vain, and all arrive once there is room", async () => {
  const { phone, photos } = await phoneWithSyncedRecords(5);
  const { settings } = company.server;
  const usual = settings.storageQuota;
  settings.storageQuota = { free: 0, paid: 0 };
  await phone.workspace.uploads.runToEnd().finally(() => (settings.storageQuota = usual));
  expect(states(phone)).toEqual(["failed", "failed", "failed", "pending", "pending"]);
  expect(phone.unsent()[0].reason).toContain("storage is full");

  await phone.catchUp();
  await company.expectUploaded(photos);
});

it("an upload never ends: the deadline fires, but not while bytes keep moving", async () => {
  const { phone } = await phoneWithSyncedRecords(1);
  const { media, uploads } = phone.workspace;
  const { run, signal, onProgress } = await new Promise((started) => {
    const run = uploads.runToEnd();
    media.transfers.upload = (_request, _path, options) => new Promise(() => started({ run, ...options }));
  });
  onProgress(0.25);
  onProgress(0.5);
  expect(Object.values(uploads.state.getState().progress)).toEqual([0.5]);
  expect(phone.clock.delays()).toEqual([longestSilenceMs]);

  phone.clock.fire();
  await run;
  expect(signal.aborted).toBe(true);
  expect(states(phone)).toEqual(["failed"]);
});

it("killed mid-upload, the file is pending at the next start and arrives", async () => {
  const { phone, photos } = await phoneWithSyncedRecords(1);
  await new Promise((started) => {
    phone.network.onTransfer = () => new Promise(() => started(undefined));
    void phone.workspace.uploads.runToEnd();
  });
  await phone.restart();
  await eventually(() => expect(states(phone)).toEqual(["pending"]));

  phone.network.onTransfer = passThrough;
  await phone.catchUp();
  await company.expectUploaded(photos);
});

it("renews an expired token in the middle of the queue", async () => {
  const { phone, photos } = await phoneWithSyncedRecords(3);
  company.server.now = () => Date.now() + 3_600_000;
  await phone.workspace.uploads.runToEnd().finally(() => (company.server.now = Date.now));
  expect(phone.unsent()).toEqual([]);
  await company.expectUploaded(photos);
});

it("says so when a photo's file has gone from the phone", async () => {
  const { phone, photos } = await phoneWithSyncedRecords(1);
  await phone.workspace.media.files.remove(photoPath(photos[0]));
  await phone.catchUp();
  expect(phone.unsent()).toMatchObject([{ state: "failed", reason: "Its file is no longer on this phone" }]);
});
