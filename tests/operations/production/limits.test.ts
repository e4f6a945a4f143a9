// Every limit that the server states, at its edge and far beyond, with the heap capped as on a small machine.
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { Readable } from "node:stream";
import { json } from "node:stream/consumers";
import { limits } from "@restoration/core/records/limits";
import { sampleEmail, signUpOwner } from "@restoration/server/testing/accounts";
import { realPostgresUrl } from "@restoration/server/testing/testDatabase";
import sharp from "sharp";
import { afterAll, afterEach, beforeAll, describe, expect, test } from "vitest";
import { sampleJpeg, seedJob } from "../../support/sampleJob";
import { callOrThrow, changeOf, pullRecords, seedChanges, sha256Of } from "../../support/seedRecords";
import { prepareDeployment } from "./deployment";

const paddedTo = (start, bytes) => Buffer.concat([start, Buffer.alloc(bytes - start.length, " ")]);
const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: "white" } });
const tooLarge = (limit) => ({ status: 413, body: { code: "too_large", message: expect.stringContaining(limit) } });
const repeated = (count, make) => Array.from({ length: count }, make);

describe.skipIf(!realPostgresUrl)("a production server with a 512 MB heap", () => {
  let deployment, server, owner, jobId;
  beforeAll(async () => {
    deployment = await prepareDeployment({ NODE_OPTIONS: "--max-old-space-size=512" });
    server = await deployment.serve();
    owner = await signUpOwner(server);
    ({ jobId } = await seedJob(server, owner));
    await callOrThrow(server, `POST /jobs/${jobId}/unlock`, { as: owner, body: { source: "free" } });
  });
  afterEach(() => callOrThrow(server, "GET /health"));
  afterAll(() => deployment.remove());

  const send = (route, body, type) => server.call(route, { as: owner, body, type });
  const sync = (changes) => send("POST /sync", { cursor: null, changes });
  const note = (text) => changeOf("activity", { jobId, kind: "note", text, at: new Date().toISOString() });

  /** Offers 4 GB with no declared length, and stops at the reply. */
  async function flood(route, type) {
    const [method, path] = route.split(" ");
    const headers = { authorization: `Bearer ${owner.accessToken}`, "content-type": type };
    const call = request(server.url + path, { method, headers });
    const megabyte = Buffer.alloc(1024 * 1024, " ");
    Readable.from(repeated(4096, () => megabyte)).pipe(call);
    const [reply] = await once(call, "response");
    const body = await json(reply);
    call.destroy();
    return { status: reply.statusCode, body };
  }

  async function photoRoute(bytes) {
    const fields = { jobId, takenAt: new Date().toISOString(), width: 8, height: 6, sha256: sha256Of(bytes) };
    const photo = changeOf("photo", fields);
    await seedChanges(server, owner, [photo]);
    return `/photos/${photo.id}`;
  }

  test.each([
    ["clientName", limits.nameCharacters],
    ["address", limits.captionCharacters],
    ["notes", limits.notesCharacters],
  ])("takes a %s of %i characters, and rejects a longer one alone", async (field, limit) => {
    const jobWith = (length) => changeOf("job", { clientName: "A", address: "B", [field]: "水".repeat(length) });
    const { body } = await sync([jobWith(limit + 1), jobWith(1_000_000), jobWith(limit)]);
    expect(body.results.map(({ outcome }) => outcome)).toEqual(["rejected", "rejected", "applied"]);
    expect(JSON.stringify(body.results[1])).toContain(limit.toLocaleString("en-US"));
  });

  test("takes 1,000 changes in a request, and no more", async () => {
    const { body } = await sync(repeated(limits.syncChanges, () => note("Visited")));
    expect(body.results.filter(({ outcome }) => outcome === "applied")).toHaveLength(limits.syncChanges);
    expect(await sync(repeated(limits.syncChanges + 1, () => note("Visited")))).toMatchObject(tooLarge("1,000"));
    expect(await sync(repeated(1_000_000, () => ({})))).toMatchObject(tooLarge("1,000"));
  });

  test("takes many requests of nearly 4 MB at once, hands them all back, and refuses more", async () => {
    const fullRequest = () => repeated(200, () => note(randomUUID().padEnd(limits.notesCharacters, "x")));
    const replies = await Promise.all(repeated(12, () => sync(fullRequest())));
    expect(replies.map(({ status }) => status)).toEqual(repeated(12, () => 200));
    const phones = await Promise.all(repeated(4, () => pullRecords(server, owner)));
    expect(phones[3].filter(({ text }) => text?.length === limits.notesCharacters)).toHaveLength(2400);
    expect(await flood("POST /sync", "application/json")).toMatchObject(tooLarge("4 MB"));
  });

  test("takes a photo of 15 MB, and no larger", async () => {
    const jpeg = await sampleJpeg(1);
    const [atLimit, over] = [0, 1].map((extra) => paddedTo(jpeg, limits.photoBytes + extra));
    expect((await send(`PUT ${await photoRoute(atLimit)}`, atLimit, "image/jpeg")).status).toBe(200);
    expect(await send(`PUT ${await photoRoute(over)}`, over, "image/jpeg")).toMatchObject(tooLarge("15 MB"));
    expect(await flood(`PUT ${await photoRoute(jpeg)}`, "image/jpeg")).toMatchObject(tooLarge("15 MB"));
  });

  test("takes a photo of 50 megapixels and makes its thumbnail, and refuses one of 4,000", async () => {
    const atLimit = await blank(10_000, 5_000).jpeg({ optimiseCoding: false }).toBuffer();
    const path = await photoRoute(atLimit);
    expect((await send(`PUT ${path}`, atLimit, "image/jpeg")).status).toBe(200);
    expect((await send(`GET ${path}/thumbnail`)).status).toBe(200);

    // The frame header follows its marker, length and precision with the height and the width.
    const over = await sampleJpeg(2);
    over.writeUInt32BE(0xfa00fa00, over.indexOf("ffc0", 0, "hex") + 5);
    expect(await send(`PUT ${await photoRoute(over)}`, over, "image/jpeg")).toMatchObject(tooLarge("50 megapixels"));
  });

  test("takes a logo of 5 MB, and no larger", async () => {
    const logo = paddedTo(await blank(600, 200).png().toBuffer(), limits.logoBytes);
    expect((await send("PUT /company/logo", logo, "image/png")).status).toBe(200);
    expect(await flood("PUT /company/logo", "image/png")).toMatchObject(tooLarge("5 MB"));
  });

  test("takes a PDF of 100 MB and gives it back, and no larger", async () => {
    const pdf = paddedTo(Buffer.from("%PDF-1.7\n"), limits.pdfBytes);
    expect((await send(`POST /jobs/${jobId}/report`, pdf, "application/pdf")).status).toBe(200);
    expect(sha256Of((await send(`GET /jobs/${jobId}/report`)).body)).toBe(sha256Of(pdf));
    expect(await flood(`POST /jobs/${jobId}/report`, "application/pdf")).toMatchObject(tooLarge("100 MB"));
  });

  test.each([
    ["POST /auth/signin", 401],
    ["POST /auth/magic-link", 200],
  ])("answers ten of 200 calls to %s for one address", async (route, usualStatus) => {
    const body = { email: sampleEmail(), password: "not the password" };
    const statuses = (await Promise.all(repeated(200, () => server.call(route, { body })))).map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([...repeated(10, () => usualStatus), ...repeated(190, () => 429)]);
  });
});
