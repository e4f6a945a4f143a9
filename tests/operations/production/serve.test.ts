import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { signUpOwner } from "@restoration/server/testing/accounts";
import { realPostgresUrl } from "@restoration/server/testing/testDatabase";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { runPostgresProgram } from "../../support/postgres";
import { seedJob } from "../../support/sampleJob";
import { changeOf, pullRecords } from "../../support/seedRecords";
import { prepareDeployment } from "./deployment";

describe.skipIf(!realPostgresUrl)("two production servers started together on an empty database", () => {
  let deployment, first, second, owner;
  beforeAll(async () => {
    deployment = await prepareDeployment({ TRUST_PROXY: "loopback" });
    [first, second] = await Promise.all([deployment.serve(), deployment.serve()]);
    owner = await signUpOwner(first);
  });
  afterAll(() => deployment.remove());

  test("apply each migration once", async () => {
    const query = "select count(*) - count(distinct hash) from drizzle.__drizzle_migrations";
    expect(await runPostgresProgram("psql", ["-Atc", query, deployment.env.DATABASE_URL])).toBe("0");
  });

  test("act as one, and grant the free unlock", async () => {
    const { jobId, photoIds } = await seedJob(first, owner, { photos: 1 });
    expect((await second.call(`GET /photos/${photoIds[0]}`, { as: owner })).status).toBe(200);
    const unlocked = await second.call(`POST /jobs/${jobId}/unlock`, { as: owner, body: { source: "free" } });
    expect(unlocked.body.unlock).toMatchObject({ jobId, unlockType: "free" });
  });

  test("have no test store, test clock or printing", async () => {
    const { body } = await first.call("GET /openapi.json");
    expect(Object.keys(body.paths).filter((path) => /test-store|print/.test(path))).toEqual([]);
    expect((await first.call("POST /test-store/panel", { as: owner, body: { advanceHours: 1 } })).status).toBe(404);
  });

  test("send mail with links to the public address, and print none of it", async () => {
    await first.call("POST /auth/magic-link", { body: { email: owner.email } });
    await vi.waitFor(() => expect(deployment.mails.length).toBeGreaterThan(1), 30_000);
    expect(deployment.mails.at(-1).text).toContain("https://reports.example.com/");
    expect(first.printed.join("")).not.toContain(owner.email);
  });

  test("answer a request in flight at SIGTERM, take no new one, and then exit", async () => {
    const job = changeOf("job", { clientName: "Sample Client", address: "2 Example Street" });
    const slowCall = request(`${first.url}/sync`, {
      method: "POST",
      headers: {
        authorization: `Bearer ${owner.accessToken}`,
        "content-type": "application/json",
        expect: "100-continue",
      },
    });
    await once(slowCall, "continue");

    const stopped = first.stop("SIGTERM");
    await vi.waitFor(() => expect(first.call("GET /health")).rejects.toThrow(), 20_000);
    const [reply] = await once(slowCall.end(JSON.stringify({ cursor: null, changes: [job] })), "response");

    expect(await json(reply)).toMatchObject({ results: [{ outcome: "applied" }] });
    expect((await stopped).status).toBe(0);
    expect(await pullRecords(second, owner)).toContainEqual(expect.objectContaining({ id: job.id }));
  });
});
