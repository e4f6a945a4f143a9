import { open } from "node:fs/promises";
import { limits } from "@restoration/core/records/limits";
import sharp from "sharp";
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from "vitest";
import { edit, sync } from "../sync/testing/syncCalls";
import { addTechnician, signUpOwner } from "../testing/accounts";
import { startTestServer } from "../testing/testServer";
import {
  announcePhoto,
  beginUpload,
  eventually,
  filesUnder,
  hashOf,
  plainImage,
  samplePdf,
} from "./testing/mediaCalls";

let server, owner, jpeg;

beforeAll(async () => {
  server = await startTestServer();
  owner = await signUpOwner(server);
  jpeg = await plainImage().jpeg().toBuffer();
});
afterAll(() => server.close());
afterEach(async () => {
  vi.restoreAllMocks();
  await eventually(() => expect(filesUnder(server, "incoming")).toEqual([]));
});

describe("uploading a photo", () => {
  it("sets remoteKey, and takes the same bytes again without another change", async () => {
    const { put, remoteKey } = await announcePhoto(server, owner, jpeg);
    const first = await put();
    const { cursor } = await sync(server, owner);

    expect(first.body).toEqual({ remoteKey: await remoteKey() });
    expect((await put()).body).toEqual(first.body);
    expect((await sync(server, owner, [], { cursor })).rows).toEqual([]);
  });

  it("a cut upload does not count as done", async () => {
    const { route, job, remoteKey } = await announcePhoto(server, owner, jpeg, {});
    const { sending, isBeingWritten } = beginUpload(server, `PUT ${route}`, owner, jpeg.subarray(0, -9), jpeg.length);
    await isBeingWritten();
    sending.destroy();

    await eventually(() => expect(filesUnder(server, "incoming")).toEqual([]));
    expect(await remoteKey()).toBeNull();
    expect(filesUnder(server, owner.companyId, job.id)).toEqual([]);
  });

  it("refuses a flipped byte", async () => {
    const { put, remoteKey } = await announcePhoto(server, owner, jpeg);
    expect((await put(jpeg.map((byte, at) => (at === 900 ? byte ^ 1 : byte)))).body.code).toBe("upload_damaged");
    expect(await remoteKey()).toBeNull();
  });

  it("keeps the first bytes of a photo that was announced without a hash", async () => {
    const { put, route, photo } = await announcePhoto(server, owner, jpeg, {});
    await put();

    expect((await sync(server, owner)).row(photo).sha256).toBe(hashOf(jpeg));
    expect((await put(await plainImage(80, 60).jpeg().toBuffer())).status).toBe(422);
    expect((await server.call(`GET ${route}`, { as: owner })).body).toEqual(jpeg);
  });

  it("refuses a cut photo that was announced without a hash", async () => {
    const { put, remoteKey } = await announcePhoto(server, owner, jpeg, {});
    expect((await put(jpeg.subarray(0, -200))).body.code).toBe("upload_damaged");
    expect(await remoteKey()).toBeNull();
  });

  it("keeps a caption that was edited while the bytes came in", async () => {
    const { route, photo } = await announcePhoto(server, owner, jpeg);
    const upload = beginUpload(server, `PUT ${route}`, owner, jpeg.subarray(0, 1), jpeg.length);
    await upload.isBeingWritten();
    await sync(server, owner, [edit(photo, { caption: "Wet subfloor" })]);
    upload.sending.end(jpeg.subarray(1));

    const { body } = await upload.reply;
    expect((await sync(server, owner)).row(photo)).toMatchObject({ caption: "Wet subfloor", ...body });
  });

  it.each([
    ["an empty file", async () => Buffer.alloc(0), 415, "A photo must be a JPEG file"],
    ["a PDF", async () => samplePdf(), 415, "A photo must be a JPEG file"],
    ["a PNG", () => plainImage().png().toBuffer(), 415, "A photo must be a JPEG file"],
    ["a JPEG's first bytes alone", async () => jpeg.subarray(0, 20), 422, "cannot be read"],
    ["over 50 megapixels", () => plainImage(7_100, 7_100).jpeg({ optimiseCoding: false }).toBuffer(), 413, "50 mega"],
  ])("refuses %s", async (_, make, status, words) => {
    const { put, remoteKey } = await announcePhoto(server, owner, await make());
    expect(await put()).toMatchObject({ status, body: { message: expect.stringContaining(words) } });
    expect(await remoteKey()).toBeNull();
  });

  it.each([
    ["a declared size over the limit before the body is sent", 3, limits.photoBytes + 1],
    ["an undeclared size as soon as it passes the limit", limits.photoBytes + 1, undefined],
  ])("refuses %s", async (_, sentBytes, declared) => {
    const { route } = await announcePhoto(server, owner, jpeg);
    const { sending, reply } = beginUpload(server, `PUT ${route}`, owner, Buffer.alloc(sentBytes), declared);
    expect(await reply).toMatchObject({ status: 413, body: { message: "That photo is over the limit of 15 MB" } });
    sending.destroy();
  });

  it("says that the disk is full, saves nothing, and takes the photo once there is room", async () => {
    const { put, remoteKey } = await announcePhoto(server, owner, jpeg);
    const anyFile = await open(import.meta.filename);
    await anyFile.close();
    const full = Object.assign(new Error("no space left on device"), { code: "ENOSPC" });
    vi.spyOn(Object.getPrototypeOf(anyFile), "sync").mockRejectedValueOnce(full);

    expect(await put()).toMatchObject({ status: 507, body: { message: expect.stringContaining("disk is full") } });
    expect(await remoteKey()).toBeNull();
    expect((await put()).status).toBe(200);
  });
});

describe("downloading a photo", () => {
  it("gives a colleague the same bytes, under headers that stop a browser running or sharing them", async () => {
    const { put, route } = await announcePhoto(server, owner, jpeg);
    const technician = await addTechnician(server, owner);
    expect((await server.call(`GET ${route}`, { as: technician })).body.code).toBe("file_missing");
    await put();

    const { body, headers } = await server.call(`GET ${route}`, { as: technician });
    expect(body).toEqual(jpeg);
    expect(Object.fromEntries(headers)).toMatchObject({
      "content-type": "image/jpeg",
      "x-content-type-options": "nosniff",
      "content-security-policy": "default-src 'none'; sandbox",
      "cache-control": "private, no-store",
    });
  });

  it("makes an upright thumbnail, once", async () => {
    const sideways = await plainImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { put, route, job } = await announcePhoto(server, owner, sideways);
    await put();
    const replies = await Promise.all([1, 2, 3].map(() => server.call(`GET ${route}/thumbnail`, { as: owner })));

    for (const { body } of replies) expect(await sharp(body).metadata()).toMatchObject({ width: 300, height: 400 });
    expect(filesUnder(server, owner.companyId, job.id)).toHaveLength(2);
  });
});

it("replaces and removes the logo, and tells phones by logoUrl", async () => {
  const logoUrl = async () => (await sync(server, owner)).row({ id: owner.companyId }).logoUrl;
  const put = (body, query = "") => server.call(`PUT /company/logo${query}`, { as: owner, body, type: "image/png" });
  const [first, second] = await Promise.all(
    ["red", "blue"].map((colour) => plainImage(60, 60, colour).png().toBuffer()),
  );

  await put(first);
  expect((await put(second, `?sha256=${hashOf(first)}`)).body.code).toBe("upload_damaged");
  expect((await put(Buffer.alloc(limits.logoBytes + 1))).body.message).toContain("5 MB");
  expect(await logoUrl()).toContain(hashOf(first));
  await put(second);
  expect((await server.call(`GET ${await logoUrl()}`, { as: owner })).body).toEqual(second);

  await server.call("DELETE /company/logo", { as: owner });
  expect(await logoUrl()).toBeNull();
  expect(filesUnder(server, owner.companyId)).not.toContain("logo.png");
});
