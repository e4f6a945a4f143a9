// The operator's commands, logs and metrics, beside a production server.
import { existsSync } from "node:fs";
import { join } from "node:path";
import { signUpOwner, signUpUser } from "@restoration/server/testing/accounts";
import { codeOf, customerFor } from "@restoration/server/testing/customer";
import { realPostgresUrl } from "@restoration/server/testing/testDatabase";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { seedJob } from "../../support/sampleJob";
import { spawnCommand } from "../../support/serverProcess";
import { prepareDeployment } from "./deployment";

describe.skipIf(!realPostgresUrl)("an operator of a running server", () => {
  let deployment, server;
  beforeAll(async () => {
    deployment = await prepareDeployment({ TRUST_PROXY: "loopback", LOG_LEVEL: "info", METRICS_PORT: "0" });
    server = await deployment.serve();
  });
  afterAll(() => deployment.remove());

  const run = (...args) => spawnCommand(args, { env: deployment.env }).ended;
  const ending = (status, text) => ({ status, output: expect.stringMatching(text) });

  test("grants credits and months, and sees them in the list of companies", async () => {
    const owner = await signUpOwner(server, { name: "Sample \u009b2J Drying" });
    const company = customerFor(server, owner);
    const { jobId } = await seedJob(server, owner, { photos: 1 });
    expect(await run("grant", ` ${owner.email.toUpperCase()} `, "--credits", "2")).toEqual(ending(0, "2 credits"));
    expect(codeOf(await company.unlock(jobId, "credit"))).toBe("ok");

    expect((await run("grant", owner.email, "--months=3")).status).toBe(0);
    expect(await company.rights(await company.addJob())).toBe("edit, download");
    const until = (await company.entitlement()).expiresAt.slice(0, 10);
    const { output } = await run("companies");
    const line = output.split("\n").find((text) => text.startsWith(owner.email));
    expect(line.split(/ {2,}/).slice(0, 7)).toEqual([
      owner.email,
      "1",
      "2",
      expect.stringMatching(/^\d+ KB$/),
      `subscribed until ${until}, 1 credit`,
      expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d$/),
      owner.companyId,
    ]);
    expect(line).toMatch(/Sample +2J Drying$/);
  });

  test("is told why a grant cannot be made", async () => {
    const { email } = await signUpUser(server);
    expect(await run("grant", email, "--months", "1")).toEqual(ending(1, "owns no company"));
    expect(await run("grant", "nobody@example.com", "--months", "1")).toEqual(ending(1, "No account has"));
  });

  test("removes an account only with --yes, and its company and files with it", async () => {
    const [owner, other] = [await signUpOwner(server), await signUpOwner(server)];
    await seedJob(server, owner, { photos: 1 });
    const files = join(server.dataDir, "media", owner.companyId);
    const accountStatus = async (as) => (await server.call("GET /purchases", { as })).status;

    expect(await run("remove-account", owner.email)).toEqual(ending(1, "would remove .* with 1 job .* Add --yes"));
    expect([await accountStatus(owner), existsSync(files)]).toEqual([200, true]);
    expect((await run("remove-account", owner.email, "--yes")).status).toBe(0);
    expect([await accountStatus(owner), await accountStatus(other)]).toEqual([401, 200]);
    await vi.waitFor(() => expect(existsSync(files)).toBe(false), 20_000);
  });

  test("finds the caller's address, company and user in the log, and no content", async () => {
    const owner = await signUpOwner(server);
    const { jobId } = await seedJob(server, owner, { clientName: "Private Name" });
    const headers = { authorization: `Bearer ${owner.accessToken}`, "x-forwarded-for": "192.0.2.7" };
    await fetch(`${server.url}/jobs/${jobId}/report?private`, { headers });

    const log = () => server.printed.join("");
    await vi.waitFor(() => expect(log()).toMatch(/192\.0\.2\.7.*\n/));
    const lines = log().match(/^.*192\.0\.2\.7.*$/gm);
    const { userId, companyId } = owner;
    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
      { address: "192.0.2.7", userId, companyId, method: "GET", route: "/jobs/:id/report", status: 403 },
    ]);
    expect(log()).not.toMatch(/private|@example/i);
  });

  test("reads metrics by route on their own loopback port, and not on the public one", async () => {
    await server.call("GET /health");
    const [address] = /http:\/\/127\.0\.0\.1:\d+\/metrics/.exec(server.printed.join(""));
    const text = await (await fetch(address)).text();
    expect(text).toContain('http_request_duration_seconds_count{method="GET",route="/health",status="200"} 1');
    expect(text).toContain("process_resident_memory_bytes");
    expect((await server.call("GET /metrics")).status).toBe(404);
  });
});
