import { once } from "node:events";
import { mkdir, readFile, rm, stat, writeFile } from "node:fs/promises";
import { createServer } from "node:net";
import { dirname, join } from "node:path";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { version } from "../../package.json";
import { freePort } from "../support/freePort";
import { scratchFolder, spawnCommand, startServerProcess } from "../support/serverProcess";

const outcomeOf = (args, env) => spawnCommand(args, { env }).ended;
const refusal = (text) => ({ status: 1, output: expect.stringContaining(text) });

test("--version prints the version, and --help the modes and settings", async () => {
  expect(await outcomeOf(["--version"])).toEqual({ status: 0, output: `${version}\n` });
  expect(await outcomeOf(["serve", "--help"])).toEqual({
    status: 0,
    output: expect.stringMatching(/trial[^]*serve[^]*DATABASE_URL[^]*TRUST_PROXY/),
  });
});

test("an unknown command is refused with the help", async () => {
  expect(await outcomeOf(["run"])).toEqual(refusal('"run" is not a command.\n\nUsage:'));
});

test.each([
  [["grant"], "Usage: restoration-job-reporting grant <email>"],
  [["grant", "pat@example.com"], "Say what to grant"],
  [["grant", "pat@example.com", "--months", "1.5"], "--months must be a whole number"],
  [["grant", "pat@example.com", "--weeks", "1"], "Unknown option '--weeks'"],
  [["companies"], "There is no database in"],
])("%j is refused with the reason", async (args, reason) => {
  expect(await outcomeOf(args, { DATA_DIR: "no-such-folder" })).toEqual(refusal(reason));
});

test("serve names each setting that it lacks", async () => {
  const missing = "DATABASE_URL is missing\nSMTP_URL is missing\nPUBLIC_URL is missing\nSECRET is missing";
  expect(await outcomeOf(["serve"])).toEqual(refusal(missing));
});

test("a database that does not answer is named, without its password", async () => {
  const folder = await scratchFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  const DATABASE_URL = `postgres://app:hunter2@127.0.0.1:${await freePort()}/app`;
  const outcome = await outcomeOf(["trial"], { DATABASE_URL, DATA_DIR: folder });
  expect(outcome).toEqual(refusal("Cannot open the database at DATABASE_URL: connect ECONNREFUSED"));
  expect(outcome.output).not.toMatch(/hunter2|\n\s+at /);
});

describe("a trial with its embedded database", () => {
  const account = { email: "pat@example.com", password: "a long sample password" };
  let server;
  beforeAll(async () => (server = await startServerProcess()));
  afterAll(() => server.close());

  test("keeps a second trial out of its folder", async () => {
    expect(await outcomeOf(["trial"], { DATA_DIR: server.dataDir, PORT: "0" })).toEqual(refusal("Another trial"));
    expect((await server.call("GET /health")).status).toBe(200);
  });

  test("starts again after being killed, with its accounts and its private secret", async () => {
    const secretFile = join(server.dataDir, "secret");
    const secret = await readFile(secretFile, "utf8");
    expect((await server.call("POST /auth/signup", { body: account })).status).toBe(200);
    await server.stop("SIGKILL");
    await server.start();

    expect((await server.call("POST /auth/signin", { body: account })).status).toBe(200);
    expect(await readFile(secretFile, "utf8")).toBe(secret);
    expect((await stat(secretFile)).mode & 0o077).toBe(0);
  });

  test("is backed up while stopped, and restored over a database that has no account", async () => {
    const { body: signedIn } = await server.call("POST /auth/signin", { body: account });
    const folder = await scratchFolder();
    onTestFinished(() => rm(folder, { recursive: true }));
    const run = (command) => outcomeOf([command, folder], { DATA_DIR: server.dataDir });
    const refresh = async () => (await server.call("POST /auth/refresh", { body: signedIn })).status;
    expect(await run("backup")).toEqual(refusal("Stop it first"));
    await server.stop();
    expect((await run("backup")).status).toBe(0);
    expect(await run("restore")).toEqual(refusal("has accounts in it"));

    await rm(server.dataDir, { recursive: true });
    await server.start();
    expect(await refresh()).toBe(503);
    await server.stop();
    const survivor = join(server.dataDir, "media", "newer-than-the-backup.jpg");
    await mkdir(dirname(survivor), { recursive: true }).then(() => writeFile(survivor, "photo"));
    expect((await run("restore")).status).toBe(0);
    expect(await readFile(survivor, "utf8")).toBe("photo");
    await server.start();
    expect(await refresh()).toBe(200);
  });

  test("stops cleanly on Ctrl+C, and says plainly when its port has been taken", async () => {
    expect((await server.stop("SIGINT")).status).toBe(0);
    const { port } = new URL(server.url);
    const other = createServer().listen(Number(port), "127.0.0.1");
    onTestFinished(() => void other.close());
    await once(other, "listening");
    expect(await outcomeOf(["trial"], { DATA_DIR: server.dataDir, PORT: port })).toEqual(
      refusal(`Port ${port} is in use.`),
    );
  });
});
