// Whatever a request holds of its company's share comes back, however its caller leaves.
import { once } from "node:events";
import { connect } from "node:net";
import { afterAll, beforeAll, expect, test } from "vitest";
import { announcePhoto, eventually, plainImage } from "../media/testing/mediaCalls";
import { signUpOwner } from "../testing/accounts";
import { startTestServer } from "../testing/testServer";

let server, owner;
beforeAll(async () => {
  server = await startTestServer();
  owner = await signUpOwner(server);
});
afterAll(() => server.close());

const largeSync = Buffer.from("{}".padEnd(40_000));
const head = (route, length = 0) =>
  `${route} HTTP/1.1\r\nhost: localhost\r\nauthorization: Bearer ${owner.accessToken}\r\n` +
  `content-type: application/json\r\ncontent-length: ${length}\r\n\r\n`;

async function sendAndHangUp(text, isReady = async () => {}) {
  const arrived = once(server.app.server, "request");
  const socket = connect(new URL(server.url).port, "127.0.0.1");
  socket.write(text);
  await arrived;
  await isReady(socket);
  socket.destroy();
}

test("in the middle of a large body, or before its reply", async () => {
  for (const sent of [100, 100, 100, largeSync.length, largeSync.length, largeSync.length]) {
    await sendAndHangUp(head("POST /sync", largeSync.length) + largeSync.subarray(0, sent));
  }
  expect((await server.call("POST /sync", { as: owner, body: largeSync })).status).toBe(200);
});

test("with requests queued behind a download that it never reads", async () => {
  const jpeg = Buffer.concat([await plainImage().jpeg().toBuffer(), Buffer.alloc(14 * 1024 * 1024)]);
  const { put, route } = await announcePhoto(server, owner, jpeg);
  await put();
  const queued = head(`GET ${route}`).repeat(20) + head("POST /sync", largeSync.length) + largeSync;
  for (let round = 0; round < 3; round++) {
    await sendAndHangUp(queued, (socket) => eventually(() => expect(socket.readableLength).toBeGreaterThan(0)));
  }
  expect((await server.call(`GET ${route}`, { as: owner })).status).toBe(200);
  expect((await server.call("POST /sync", { as: owner, body: largeSync })).status).toBe(200);
});

test("in the middle of a download, more often than a company has turns for files", async () => {
  const jpeg = Buffer.concat([await plainImage().jpeg().toBuffer(), Buffer.alloc(14 * 1024 * 1024)]);
  const { put, route } = await announcePhoto(server, owner, jpeg);
  await put();
  for (let round = 0; round < 17; round++)
    await sendAndHangUp(head(`GET ${route}`), (socket) => once(socket, "readable"));
  expect((await server.call(`GET ${route}`, { as: owner })).status).toBe(200);
});
