// A throwaway PostgreSQL server on loopback, run from the programs installed on this machine.
import { execFile, execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";
import { freePort } from "./freePort";

const debianHome = "/usr/lib/postgresql";

export function findPostgresPrograms() {
  const versions = existsSync(debianHome) ? readdirSync(debianHome).sort((a, b) => Number(b) - Number(a)) : [];
  const folders = [
    ...versions.map((version) => join(debianHome, version, "bin")),
    ...process.env.PATH.split(delimiter),
  ];
  return folders.find((folder) => existsSync(join(folder, "initdb")));
}

/** Runs one of PostgreSQL's programs, such as psql or pg_dump, and returns what it printed. */
export async function runPostgresProgram(name, args, options = {}) {
  const { stdout } = await promisify(execFile)(join(findPostgresPrograms(), name), args, options);
  return String(stdout).trim();
}

// PostgreSQL refuses to run as root.
function unprivilegedUser() {
  if (process.getuid() !== 0) return undefined;
  const id = (flag) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: id("-u"), gid: id("-g") };
}

/** `fsync` is off for tests, which never cut the power, and on for benchmarks. */
export async function startPostgres({ fsync = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), "restoration-postgres-"));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const asUser = { ...user, cwd: folder };
  const layout = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"];
  await runPostgresProgram("initdb", ["--pgdata", folder, ...layout], asUser);

  const port = await freePort();
  const settings = { port, fsync, listen_addresses: "127.0.0.1", unix_socket_directories: "", max_connections: 300 };
  const flags = Object.entries(settings).map(([name, value]) => `--${name}=${value}`);
  let child;
  let exited;

  async function start() {
    child = spawn(join(findPostgresPrograms(), "postgres"), ["-D", folder, ...flags], {
      ...asUser,
      stdio: ["ignore", "ignore", "pipe"],
    });
    exited = once(child, "exit");
    let log = "";
    await new Promise((resolve, reject) => {
      child.stderr.on("data", (text) => {
        log = log.slice(-2000) + text;
        if (log.includes("ready to accept connections")) resolve(undefined);
      });
      exited.then(() => reject(new Error(`PostgreSQL did not start:\n${log}`)), reject);
    });
  }

  // SIGQUIT stops it with no checkpoint, as a crash would, so the next start must recover from its log.
  const quit = () => child.kill("SIGQUIT");
  process.once("exit", quit);
  await start();

  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  return {
    url,
    async crashAndRestart() {
      quit();
      await exited;
      await start();
    },
    async stop() {
      process.off("exit", quit);
      quit();
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
