// Backs up and restores under working phones: by the command, and by the shell steps of docs/server.md as written.
import { execFile } from "node:child_process";
import { mkdir, readdir, readFile, rm, stat, symlink } from "node:fs/promises";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";
import { signUpOwner } from "@restoration/server/testing/accounts";
import { realPostgresUrl } from "@restoration/server/testing/testDatabase";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { openDevice } from "../../support/device";
import { findPostgresPrograms, runPostgresProgram } from "../../support/postgres";
import { sampleJpeg, seedJob } from "../../support/sampleJob";
import { pullRecords, sha256Of } from "../../support/seedRecords";
import { scratchFolder, spawnCommand } from "../../support/serverProcess";
import { prepareDeployment } from "./deployment";

const PATH = findPostgresPrograms() + delimiter + process.env.PATH;
const headings = { backup: "Back up", restore: "Restore" };

async function followManual(command, settings) {
  const manual = await readFile(new URL("../../../docs/server.md", import.meta.url), "utf8");
  const [, commands] = /```sh\n([^]*?)```/.exec(manual.split(`\n## ${headings[command]}\n`)[1]);
  await promisify(execFile)("sh", ["-ec", commands], { env: { ...settings, PATH } });
}

const tryCommand = (command, { BACKUP, ...env }) => spawnCommand([command, BACKUP], { env: { ...env, PATH } }).ended;
const runCommand = async (command, settings) =>
  expect(await tryCommand(command, settings)).toMatchObject({ status: 0 });

async function loseEverything({ DATABASE_URL, DATA_DIR }) {
  const database = ["--maintenance-db", realPostgresUrl, new URL(DATABASE_URL).pathname.slice(1)];
  await runPostgresProgram("dropdb", database);
  await runPostgresProgram("createdb", database);
  await rm(DATA_DIR, { recursive: true });
}

const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 200 });

test.skipIf(!realPostgresUrl).each([
  ["the shell steps", followManual],
  ["the command", runCommand],
])("after a start on the empty database and a restore by %s, phones send back what was lost", async (_, perform) => {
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
  await perform("backup", settings);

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
  await server.start();
  const { refreshToken } = owner;
  expect((await server.call("POST /auth/refresh", { body: { refreshToken } })).status).toBe(503);
  await server.stop();
  await perform("restore", settings);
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

describe.skipIf(!realPostgresUrl)("the commands", () => {
  test("write files that only the operator can read, and overwrite neither a backup nor accounts", async () => {
    const deployment = await prepareDeployment();
    const scratch = await scratchFolder();
    onTestFinished(() => rm(scratch, { recursive: true }).then(deployment.remove));
    const settings = { ...deployment.env, BACKUP: join(scratch, "monday") };
    const server = await deployment.serve();
    const owner = await signUpOwner(server);
    await seedJob(server, owner, { photos: 1 });
    const refused = async (command, changes) => {
      const { status, output } = await tryCommand(command, { ...settings, ...changes });
      return status === 1 && output;
    };

    expect(await refused("backup", { BACKUP: join(server.dataDir, "backup") })).toMatch("outside");
    expect(await refused("backup", { DATA_DIR: join(scratch, "elsewhere") })).toMatch("photos and PDFs are not in");
    expect(await refused("restore")).toMatch("not a whole backup");
    await runCommand("backup", settings);
    const modeOf = async (name) => (await stat(join(settings.BACKUP, name))).mode & 0o777;
    expect(await Promise.all([".", ...(await readdir(settings.BACKUP))].map(modeOf))).toEqual([0o700, 0o600, 0o600]);

    expect(await refused("backup")).toMatch("is not empty");
    expect(await refused("restore")).toMatch("has accounts in it");
    expect((await server.call("GET /purchases", { as: owner })).status).toBe(200);
  });

  test("follow a media folder that is a link, and say so when its disk is not mounted", async () => {
    const deployment = await prepareDeployment();
    const scratch = await scratchFolder();
    onTestFinished(() => rm(scratch, { recursive: true }).then(deployment.remove));
    const settings = { ...deployment.env, BACKUP: join(scratch, "monday") };
    const [media, disk] = [join(settings.DATA_DIR, "media"), join(scratch, "disk")];
    await mkdir(disk);
    await symlink(disk, media);
    const server = await deployment.serve();
    const owner = await signUpOwner(server);
    const { jobId, photoIds } = await seedJob(server, owner, { photos: 1 });
    await server.stop();
    await runCommand("backup", settings);

    await rm(disk, { recursive: true });
    await mkdir(disk);
    expect(await tryCommand("backup", { ...settings, BACKUP: join(scratch, "tuesday") })).toEqual({
      status: 1,
      output: expect.stringContaining("lacks most files"),
    });

    await loseEverything(settings);
    await mkdir(settings.DATA_DIR);
    await symlink(disk, media);
    await runCommand("restore", settings);
    expect(await readdir(join(disk, owner.companyId, jobId))).toEqual([`${photoIds[0]}.jpg`]);
  });
});
