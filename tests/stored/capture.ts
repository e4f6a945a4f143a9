// Run once for each release that changes a stored format: npx tsx tests/stored/capture.ts
// It keeps a server's data and a phone's, with unsent work, in a folder named for the version.
import { cp, mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { addTechnician, signUpOwner } from "@restoration/server/testing/accounts";
import manifest from "../../package.json";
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
await sync.runToEnd();
await purchases.unlock(jobId, "free");
purchases.testStore.state.subscribe(({ sheet }) => sheet?.answer(true));
await purchases.buy({ product: "jobUnlock", jobId: paidJob.jobId });
const pdf = { as: owner, type: "application/pdf", body: Buffer.from("%PDF-1.7\nSample report\n%%EOF\n") };
await callOrThrow(server, `POST /jobs/${jobId}/report`, pdf);
await sync.runToEnd();

device.online = false;
await records.save([
  { entity: "job", id: jobId, fields: { notes: "Written with no signal" } },
  { entity: "reading", id: newId(), fields: { pointId: pointIds[0], value: 14.5, takenAt: new Date().toISOString() } },
]);
await photos.add(jobId, [await media.pick(await sampleJpeg(7, { width: 80, height: 60 }))]);
await photos.finishBatch();

const facts = {
  capturedAt: Date.now(),
  secret: server.settings.secret,
  login: { email: owner.email, password: owner.password },
  keychain: device.keychain(),
  onServer: await pullRecords(server, owner),
  onPhone: await records.ofJob(jobId),
};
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
