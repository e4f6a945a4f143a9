// Run once for each release that changes a stored format: npx tsx tests/stored/capture.ts
// It keeps a server's data and a phone's, with unsent work, in a folder named for the version.
import assert from "node:assert/strict";
import { cp, mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { allKinds } from "@restoration/core/records/entities";
import { currentSchema, schemaVersion } from "@restoration/core/sync/schemaVersions";
import { addTechnician, signUpOwner } from "@restoration/server/testing/accounts";
import manifest from "../../package.json";
import { createDice, createUnique } from "../simulation/dice";
import { creatableKinds, sampleChange, sampleCreation, sampleDeletion } from "../simulation/sampleEdits";
import { openDevice } from "../support/device";
import { runPostgresProgram, startPostgres } from "../support/postgres";
import { sampleJpeg, seedJob } from "../support/sampleJob";
import { callOrThrow, pullRecords } from "../support/seedRecords";

const folder = join(import.meta.dirname, manifest.version);
// Fails if the version has been captured already: what a release stored is never rewritten.
await mkdir(folder);

const postgres = await startPostgres();
process.env.TEST_DATABASE_URL = postgres.url;
const { startTestServer } = await import("@restoration/server/testing/testServer");
const server = await startTestServer({ secret: "A made-up secret that only this sample data uses" });

const owner = await signUpOwner(server, { tempUnit: "F" });
await addTechnician(server, owner);
const { jobId, pointIds } = await seedJob(server, owner, { photos: 1, clientName: "Sample Müller 山田" });
const paidJob = await seedJob(server, owner, { days: 1 });

const device = await openDevice(server, owner, { idle: true });
const { sync, purchases, records, photos, media, newId } = device.workspace;

/** Each kind is made and then edited, and a chamber is deleted, so that field versions and a tombstone are stored too. */
async function addEveryKind() {
  const source = { dice: createDice("stored"), unique: createUnique(), newId, author: device.workspace.identity };
  const scene = async () => ({
    ...source,
    now: Date.now(),
    records: [...(await records.ofCompany()), ...(await records.ofJob(jobId))],
  });
  const deleted = { entity: "chamber", id: newId(), fields: { jobId, name: "Sample mistake" } };
  for (const kind of creatableKinds.filter(({ name }) => name !== "job")) {
    const made = sampleCreation(await scene(), kind);
    await records.save([made]);
    const changed = sampleChange(await scene(), await records.find(kind.name, made.id));
    if (changed) await records.save([changed]);
  }
  await records.save([deleted]);
  await records.save([sampleDeletion(await scene(), deleted)]);
  await sync.runToEnd();
}

await sync.runToEnd();
await purchases.unlock(jobId, "free");
purchases.testStore.state.subscribe(({ sheet }) => sheet?.answer(true));
await purchases.buy({ product: "jobUnlock", jobId: paidJob.jobId });
const pdf = { as: owner, type: "application/pdf", body: Buffer.from("%PDF-1.7\nSample report\n%%EOF\n") };
await callOrThrow(server, `POST /jobs/${jobId}/report`, pdf);
await sync.runToEnd();
await addEveryKind();

device.online = false;
await records.save([
  { entity: "job", id: jobId, fields: { notes: "Written with no signal" } },
  { entity: "reading", id: newId(), fields: { pointId: pointIds[0], value: 14.5, takenAt: new Date().toISOString() } },
]);
await photos.add(jobId, [await media.pick(await sampleJpeg(7, { width: 80, height: 60 }))]);
await photos.finishBatch();

const facts = {
  schemaVersion,
  schema: currentSchema(),
  capturedAt: Date.now(),
  secret: server.settings.secret,
  login: { email: owner.email, password: owner.password },
  keychain: device.keychain(),
  onServer: await pullRecords(server, owner),
  onPhone: await records.ofJob(jobId),
};
const lacking = allKinds.filter(({ name }) => !facts.onServer.some(({ entity }) => entity === name));
assert.deepEqual(
  lacking.map(({ name }) => name),
  [],
);
const dump = await runPostgresProgram("pg_dump", ["--no-owner", "--inserts", server.settings.databaseUrl]);
await writeFile(join(folder, "facts.json.gz"), gzipSync(JSON.stringify(facts)));
// Lines that start with a backslash are for psql alone, and the tests load this without it.
await writeFile(join(folder, "server.sql.gz"), gzipSync(dump.replace(/^\\.*$/gm, "")));
await writeFile(join(folder, "phone.sqlite.gz"), gzipSync(device.sqliteFile.toBytes()));
await cp(join(server.settings.dataDir, "media", owner.companyId), join(folder, "media", owner.companyId), {
  recursive: true,
});
await cp(join(device.folder, "documents"), join(folder, "documents"), { recursive: true });

await device.close();
await server.close();
await postgres.stop();
