import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";
import { buildServer } from "../app";
import { databaseTrouble } from "../database/databaseTrouble";
import { startTestServer } from "../testing/testServer";
import { describeForLog } from "./errorReplies";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

test("health answers while the database does", async () => {
  expect(await server.call("GET /health")).toMatchObject({ status: 200, body: { status: "ok" } });
});

test("health fails while the database refuses writes", async () => {
  const { db } = server.context;
  await db.execute(sql`alter table attempts add constraint no_writes check (false) not valid`);
  expect(await server.call("GET /health")).toMatchObject({ status: 503, body: { code: "unavailable" } });
  await db.execute(sql`alter table attempts drop constraint no_writes`);
  expect((await server.call("GET /health")).status).toBe(200);
});

test("health fails while no file can be written", async () => {
  const incoming = join(server.settings.dataDir, "media", "incoming");
  await rm(incoming, { recursive: true, force: true });
  await writeFile(incoming, "");
  expect((await server.call("GET /health")).body.message).toBe("The data folder cannot be written to");
  await rm(incoming);
  expect((await server.call("GET /health")).status).toBe(200);
});

test.each([
  ["a full disk", "53100", 507],
  ["a read-only database", "25006", 503],
  ["a statement's timeout", "57014", 503],
  ["a broken constraint", "23505", undefined],
])("%s, SQLSTATE %s, is answered as trouble with status %s", async (_, state, status) => {
  const raise = sql.raw(`do $$ begin raise exception using errcode = '${state}'; end $$`);
  expect(databaseTrouble(await server.context.db.execute(raise).catch((error) => error))?.status).toBe(status);
});

test("the operator is told once of a proxy that was not declared", async () => {
  const warnings = () => server.printed.filter((line) => line.includes("TRUST_PROXY"));
  expect(warnings()).toEqual([]);
  for (const client of ["192.0.2.1", "192.0.2.2"]) {
    await server.call("GET /health", { headers: { "x-forwarded-for": client } });
  }
  expect(warnings()).toEqual([expect.stringContaining("A proxy at 127.0.0.1")]);
});

test.each([
  [false, 1],
  ["loopback", 0],
])(
  "with an https address and TRUST_PROXY %s, the operator gets %i warnings at the start",
  async (trustProxy, count) => {
    const printed = [];
    const settings = { ...server.settings, publicUrl: "https://reports.example.com", trustProxy };
    const app = await buildServer({ ...server.context, settings, output: { write: (text) => printed.push(text) } });
    await app.close();
    expect(printed.filter((line) => line.includes("TRUST_PROXY"))).toHaveLength(count);
  },
);

test("the OpenAPI document lists the routes", async () => {
  const { body } = await server.call("GET /openapi.json");
  expect(Object.keys(body.paths)).toContain("/health");
});

test("an unknown or malformed address gets an error from the catalogue", async () => {
  expect(await server.call("GET /nowhere")).toMatchObject({ status: 404, body: { code: "not_found" } });
  expect(await server.call("GET /photos/%zz")).toMatchObject({ status: 400, body: { code: "invalid" } });
});

test("a failed query is logged with its code and place, and none of its values", async () => {
  const error = await server.context.db.execute(sql`select ${"Sample Client\n    at home"}::int`).catch((e) => e);
  expect(error.message).toContain("Sample Client");
  const logged = describeForLog(error);
  expect(logged).toMatchObject({ message: "22P02", stack: expect.stringContaining("at ") });
  expect(JSON.stringify(logged)).not.toMatch(/Sample Client|at home/);
});
