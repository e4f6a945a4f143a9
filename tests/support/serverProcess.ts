// The server's command in a process of its own, as an operator runs it.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { variableHelp } from "@restoration/server/launch/environment";
import { callServer } from "@restoration/server/testing/callServer";
import { freePort } from "./freePort";

const root = fileURLToPath(new URL("../..", import.meta.url));
// `npm run test:package` names the command that it installed, so that the same tests run against that.
const installed = process.env.INSTALLED_COMMAND;
const [program, ...leading] = installed ? [installed] : [process.execPath, "--import", "tsx", "server/cli.ts"];
const cwd = installed ? dirname(installed) : root;

export const scratchFolder = () => mkdtemp(join(tmpdir(), "restoration-"));

/** Settings come only from `env`, so that a DATABASE_URL in the developer's shell is never touched. */
export function spawnCommand(args, { env = {}, printed = [] } = {}) {
  const ownSettings = variableHelp.map(({ name }) => name).filter((name) => name !== "CHROMIUM_PATH");
  const cleared = Object.fromEntries(ownSettings.map((name) => [name, undefined]));
  const child = spawn(program, [...leading, ...args], { cwd, env: { ...process.env, ...cleared, ...env } });
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding("utf8").on("data", (text) => printed.push(text));

  const kill = () => child.kill("SIGKILL");
  process.on("exit", kill);
  const ended = once(child, "close").then(([status]) => {
    process.off("exit", kill);
    return { status, output: printed.join("") };
  });
  return { child, ended };
}

/** Has the `url`, `printed` and `call` of the in-process test server, so the same helpers work on both. */
export async function startServerProcess({ mode = "trial", env = {} } = {}) {
  const dataDir = env.DATA_DIR ?? (await scratchFolder());
  const port = env.PORT ?? (await freePort());
  let running;

  const server = {
    url: `http://127.0.0.1:${port}`,
    dataDir,
    printed: [],
    pid: 0,

    async start() {
      // Every test user comes from one address.
      const settings = { MAILS_PER_CALLER: "1000000", ...env, DATA_DIR: dataDir, PORT: port };
      running = spawnCommand([mode], { env: settings, printed: server.printed });
      server.pid = running.child.pid;
      await new Promise((resolve, reject) => {
        running.child.stdout.on("data", (text) => text.includes("Ready at") && resolve(undefined));
        running.ended.then(({ output }) => reject(new Error(`The server did not start:\n${output}`)), reject);
      });
    },

    /** Keeps the data, for a later `start` on the same port. */
    stop(signal = "SIGTERM") {
      running.child.kill(signal);
      return running.ended;
    },

    async close() {
      await server.stop();
      if (!env.DATA_DIR) await rm(dataDir, { recursive: true, force: true });
    },

    call: (route, request) => callServer(server.url, route, request),
  };
  await server.start();
  return server;
}
