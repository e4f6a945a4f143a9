import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestServer } from "../testing/testServer";
import { describeForLog } from "./errorReplies";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

test("health answers while the database does", async () => {
  expect(await server.call("GET /health")).toMatchObject({ status: 200, body: { status: "ok" } });
});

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
