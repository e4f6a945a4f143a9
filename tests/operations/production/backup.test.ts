// Runs the backup and restore commands of docs/server.md, as they are written, under working phones.
import { execFile } from "node:child_process";
import { readFile, rm } from "node:fs/promises";
import { delimiter } from "node:path";
import { promisify } from "node:util";
import { signUpOwner } from "@restoration/server/testing/accounts";
import { realPostgresUrl } from "@restoration/server/testing/testDatabase";
import { expect, onTestFinished, test, vi } from "vitest";
import { openDevice } from "../../support/device";
import { findPostgresPrograms, runPostgresProgram } from "../../support/postgres";
import { sampleJpeg, seedJob } from "../../support/sampleJob";
import { pullRecords, sha256Of } from "../../support/seedRecords";
import { scratchFolder } from "../../support/serverProcess";
import { prepareDeployment } from "./deployment";

async function followManual(heading, settings) {
  const manual = await readFile(new URL("../../../docs/server.md", import.meta.url), "utf8");
  const [, commands] = /```sh\n([^]*?)```/.exec(manual.split(`\n## ${heading}\n`)[1]);
  const PATH = findPostgresPrograms() + delimiter + process.env.PATH;
  await promisify(execFile)("sh", ["-ec", commands], { env: { ...settings, PATH } });
}

async function loseEverything({ DATABASE_URL, DATA_DIR }) {
  const database = ["--maintenance-db", realPostgresUrl, new URL(DATABASE_URL).pathname.slice(1)];
  await runPostgresProgram("dropdb", database);
  await runPostgresProgram("createdb", database);
  await rm(DATA_DIR, { recursive: true });
}

const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 200 });

test.skipIf(!realPostgresUrl)("after a restore, phones send back what the backup lacked", async () => {
  const deployment = await prepareDeployment();
  const settings = { ...deployment.env, BACKUP: await scratchFolder() };
  onTestFinished(() => rm(settings.BACKUP, { recursive: true }).then(deployment.remove));
  const server = await deployment.serve();
  const owner = await signUpOwner(server);
  const kept = await seedJob(server, owner, { photos: 1 });
  const doomed = await seedJob(server, owner, { photos: 1, clientName: "Deleted Later" });
  const phones = [await openDevice(server, owner), await openDevice(server, owner)];
  onTestFinished(() => Promise.all(phones.map((phone) => phone.close())));
  const [first, second] = phones.map(({ workspace }) => workspace);
  const syncAll = () => Promise.all([first.sync.runToEnd(), second.sync.runToEnd()]);

  async function serverHoldings() {
    const rows = (await pullRecords(server, owner)).filter(({ deletedAt }) => !deletedAt);
    const holdings = {};
    for (const { id, entity, value, clientName, sha256, remoteKey } of rows) {
      holdings[id] = { entity, value, clientName };
      if (entity !== "photo") continue;
      const file = await server.call(`GET /photos/${id}`, { as: owner });
      holdings[id].whole = remoteKey !== null && file.status === 200 && sha256Of(file.body) === sha256;
    }
    return holdings;
  }

  await syncAll();
  const atBackup = await serverHoldings();
  await followManual("Back up", settings);

  const now = new Date().toISOString();
  await first.records.save([
    { entity: "job", id: kept.jobId, fields: { clientName: "Renamed Later" } },
    { entity: "job", id: doomed.jobId, fields: { deletedAt: now } },
    { entity: "reading", id: first.newId(), fields: { pointId: kept.pointIds[0], value: 13.5, takenAt: now } },
  ]);
  await second.photos.add(kept.jobId, [await second.media.pick(await sampleJpeg(7))]);
  await syncAll();
  const beforeLoss = await eventually(async () => {
    const holdings = await serverHoldings();
    expect(Object.values(holdings).filter(({ whole }) => whole)).toHaveLength(2);
    expect(holdings[doomed.jobId]).toBeUndefined();
    return holdings;
  });
  await syncAll();

  for (const phone of phones) phone.online = false;
  await server.stop();
  await loseEverything(settings);
  await followManual("Restore", settings);
  await server.start();
  expect(await serverHoldings()).toEqual(atBackup);

  for (const phone of phones) phone.online = true;
  for (const workspace of [first, second]) workspace.wake();
  await eventually(async () => expect(await serverHoldings()).toEqual(beforeLoss));
  await eventually(async () =>
    expect((await server.call(`GET /photos/${doomed.photoIds[0]}`, { as: owner })).status).toBe(410),
  );
  expect(phones.flatMap(({ errors }) => errors)).toEqual([]);
});
