import { startTestServer } from "@restoration/server/testing/testServer";
import { afterAll, beforeAll, expect, test } from "vitest";
import { simulate } from "./simulate";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

test.each([1, 2, 3, 4, 5])("seed %i loses no record, file or payment", { timeout: 300_000 }, async (seed) => {
  const counts = await simulate(server, seed);
  expect(counts.saves).toBeGreaterThan(10);
  expect(counts["lost reply"]).toBeGreaterThan(0);
});
