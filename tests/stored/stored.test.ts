// What each release stored, opened by today's code.
import { readdirSync, readFileSync } from "node:fs";
import { cp } from "node:fs/promises";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { earlierSchemas } from "@restoration/core/sync/earlierSchemas";
import { currentSchema } from "@restoration/core/sync/schemaVersions";
import { startTestServer } from "@restoration/server/testing/testServer";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { openDevice } from "../support/device";
import { callOrThrow, pullRecords, sha256Of } from "../support/seedRecords";

const versions = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));

describe.each(versions)("what version %s stored", (version) => {
  const folder = join(import.meta.dirname, version);
  const unzip = (name) => gunzipSync(readFileSync(join(folder, `${name}.gz`)));
  const { capturedAt, secret, login, keychain, onServer, onPhone, schema, schemaVersion } = JSON.parse(
    unzip("facts.json"),
  );
  const clock = { now: () => capturedAt + 60_000, schedule: () => () => {} };
  let server;
  let owner;

  beforeAll(async () => {
    server = await startTestServer({ secret });
    server.now = clock.now;
    // Or its start-up check of the files would meet the records before their files are there.
    await server.app.close();
    const client = server.context.db.$client;
    const script = `drop schema public, drizzle cascade; create schema public; ${unzip("server.sql")}`;
    await (client.exec ? client.exec(script) : client.query(script));
    await server.stop();
    await cp(join(folder, "media"), join(server.settings.dataDir, "media"), { recursive: true });
    await server.start();
    owner = await callOrThrow(server, "POST /auth/signin", { body: login });
  });
  afterAll(() => server.close());

  async function expectFilesWhole(records) {
    const files = records.filter(({ entity }) => entity === "photo" || entity === "report");
    for (const { entity, id, jobId, sha256 } of files) {
      const route = entity === "photo" ? `GET /photos/${id}` : `GET /jobs/${jobId}/report`;
      expect(sha256Of(await callOrThrow(server, route, { as: owner }))).toBe(sha256);
    }
    return files.length;
  }

  // Version 1.0.0 kept no schema.
  test.runIf(schema)("its schema is still on record, so a newer phone knows what its server can take", () => {
    expect(earlierSchemas[schemaVersion - 1] ?? currentSchema()).toEqual(schema);
  });

  test("the server has every record, unlock and file", async () => {
    const records = await pullRecords(server, owner);
    expect(records).toMatchObject(onServer.map(({ seal: _seal, ...record }) => record));
    expect(records.flatMap(({ unlockType }) => unlockType ?? []).sort()).toEqual(["free", "purchase"]);
    expect(await expectFilesWhole(records)).toBe(2);
  });

  test("the phone is still signed in, shows its job, and sends the work that was waiting", async () => {
    const stored = { keychain, sqlite: unzip("phone.sqlite"), documents: join(folder, "documents") };
    // With no password, only the stored sign-in can open it.
    const device = await openDevice(server, { email: login.email }, { idle: true, clock, stored });
    const { records, sync, uploads } = device.workspace;
    const job = onPhone.find(({ entity }) => entity === "job");
    expect(await records.ofJob(job.id)).toMatchObject(onPhone);

    await sync.runToEnd();
    await uploads.runToEnd();
    const arrived = await pullRecords(server, owner);
    expect(arrived.find(({ id }) => id === job.id).notes).toBe("Written with no signal");
    expect(arrived.filter(({ value }) => value === 14.5)).toHaveLength(1);
    expect(await expectFilesWhole(arrived)).toBe(3);
    expect(device.errors).toEqual([]);
    await device.close();
  });
});
