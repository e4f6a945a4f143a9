// Version 1.0.0 kept sending what it had deleted.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { startTestServer } from "@restoration/server/testing/testServer";
import { afterAll, beforeAll, expect, test } from "vitest";
import { callOrThrow, pullRecords } from "../support/seedRecords";

const unzip = (name) => gunzipSync(readFileSync(join(import.meta.dirname, "1.0.0", `${name}.gz`)));
const { capturedAt, secret, login, onServer } = JSON.parse(unzip("facts.json"));
const deletedAt = new Date(capturedAt).toISOString();
const reading = onServer.find(({ entity }) => entity === "reading");
const point = onServer.find(({ id }) => id === reading.pointId);

let server;
beforeAll(async () => void (server = await startTestServer({ secret })));
afterAll(() => server.close());

test.each([
  ["job", reading.jobId, (row) => row.jobId === reading.jobId],
  ["chamber", point.chamberId, (row) => row.entity !== "photo" && row.chamberId === point.chamberId],
  ["point", point.id, (row) => row.pointId === point.id],
])("a %s that it deleted comes as a tombstone, even to a device that had read it", async (_, id, isUnder) => {
  server.now = () => capturedAt + 60_000;
  // Or its start-up check of the files would meet the records before their files are there.
  await server.app.close();
  const client = server.context.db.$client;
  const script = `drop schema public, drizzle cascade; create schema public; ${unzip("server.sql")};
    update public.records set data = (data::jsonb || '{"deletedAt": "${deletedAt}"}')::json where id = '${id}'`;
  await (client.exec ? client.exec(script) : client.query(script));
  const [{ number, tag }] = (await client.query("select * from public.commits order by number desc limit 1")).rows;
  await server.stop();
  await server.start();
  const owner = await callOrThrow(server, "POST /auth/signin", { body: login });

  const all = await pullRecords(server, owner);
  expect(onServer.some(isUnder)).toBe(true);
  expect(all.filter((row) => isUnder(row) || row.id === reading.id)).toEqual([]);
  const next = await callOrThrow(server, "POST /sync", { as: owner, body: { cursor: `${number}.${number}.${tag}` } });
  const tombstone = next.rows.find((row) => row.id === id);
  expect([next.restored, tombstone.deletedAt, tombstone.name ?? tombstone.clientName]).toEqual([
    false,
    deletedAt,
    undefined,
  ]);
});
