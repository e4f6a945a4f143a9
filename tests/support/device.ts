// A phone in Node: the app's real session and services, on real SQLite, against a real server.
import { randomUUID } from "node:crypto";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openWorkspace } from "@/services/openWorkspace";
import { createSession } from "@/services/session/createSession";
import { systemClock } from "@/services/systemClock";
import { createNodeMedia } from "./nodeMedia";
import { createNodePrinting } from "./nodePrinting";
import { createSqliteFile } from "./nodeSqlite";

const never = () => new Promise(() => {});

/** Once the app is killed, no call through this port starts or answers. */
const whileAlive = (life, port) =>
  Object.fromEntries(
    Object.entries(port).map(([name, call]) => [
      name,
      (...args) => (life.killed ? never() : Promise.resolve(call(...args)).finally(() => life.killed && never())),
    ]),
  );

/**
 * Signs `account` in and opens its workspace. With `idle`, the loops are not started, and a test runs them itself.
 * `stored` is what an earlier install left: `{ sqlite, keychain, documents }`. `onOpened` sees each launch's workspace
 * before it starts. `inFront` has it wait for changes. `ports` replaces the clock, `fetch`, `random` or `newId`.
 */
export async function openDevice(
  server,
  account,
  { idle = false, inFront = false, stored, onOpened = () => {}, ...ports } = {},
) {
  const { clock = systemClock, fetch = globalThis.fetch, random = Math.random, newId = randomUUID } = ports;
  const sqliteFile = await createSqliteFile(stored?.sqlite);
  let keychain = stored?.keychain ?? null;
  let life;

  const device = {
    account,
    sqliteFile,
    /** The app's own folder. Move it between a kill and a launch, as iOS may. */
    folder: await mkdtemp(join(tmpdir(), "restoration-phone-")),
    online: true,
    keychain: () => keychain,
    /** What the app would have sent to its crash reporter. */
    errors: [],
    /** Called before each SQL statement; it may call `kill`. */
    beforeStatement: () => {},
    session: undefined,
    workspace: undefined,

    /** As the system would: at once, with no chance to finish anything. */
    kill() {
      life.killed = true;
      for (const cancel of life.timers) cancel();
    },

    async launch() {
      const own = (life = { killed: false, timers: new Set() });
      const reportError = (error) => own.killed || device.errors.push(error);
      const ownClock = {
        now: () => clock.now(),
        schedule(delayMs, task) {
          if (own.killed) return () => {};
          const cancel = clock.schedule(delayMs, () => own.timers.delete(cancel) && task());
          own.timers.add(cancel);
          return () => own.timers.delete(cancel) && cancel();
        },
      };
      const network = whileAlive(own, {
        fetch: (...args) => (device.online ? fetch(...args) : Promise.reject(new TypeError("Network request failed"))),
      });
      const vault = whileAlive(own, { read: () => keychain, write: (text) => void (keychain = text) });
      const connection = whileAlive(own, sqliteFile.open());
      const query = (sql, params) => (own.killed || device.beforeStatement(sql), connection.query(sql, params));

      const media = createNodeMedia({ folder: device.folder, ...network });
      media.files = whileAlive(own, media.files);

      const session = createSession({ baseUrl: server.url, ...network, vault, clock: ownClock, reportError });
      await session.load();
      if (!session.identity()) await session.signIn(account);
      const identity = session.identity();
      const api = session.apiFor(identity);
      const base = { identity, api, clock: ownClock, newId, random, reportError };
      const printing = createNodePrinting(base);
      const workspace = await openWorkspace({ ...base, media, printing, sqlite: { ...connection, query } });
      Object.assign(device, { session, workspace });
      onOpened(workspace, session);
      if (!idle) await workspace.start();
      if (inFront) workspace.sync.setInFront(true);
      return workspace;
    },

    restart() {
      device.kill();
      return device.launch();
    },

    async close() {
      if (!life.killed) await device.workspace.close();
      device.kill();
      sqliteFile.delete();
      await rm(device.folder, { recursive: true, force: true, maxRetries: 3 });
    },
  };
  if (stored) await cp(stored.documents, join(device.folder, "documents"), { recursive: true });
  await device.launch();
  return device;
}
