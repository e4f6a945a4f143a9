// The folder that a server keeps its files in: making it, a trial's secret, and keeping a second trial out.
import { createHash, randomBytes } from "node:crypto";
import { once } from "node:events";
import * as fs from "node:fs";
import { connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { codeOf, LaunchError } from "./LaunchError";

export function prepareDataFolder(folder: string) {
  try {
    fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
    fs.accessSync(folder, fs.constants.W_OK);
  } catch (error) {
    throw new LaunchError(`Cannot write in ${folder} (${codeOf(error)}). Set DATA_DIR to a folder that you own.`);
  }
}

/** So that a command run in the wrong place, or with no DATABASE_URL, does not make a new database and use that. */
export function requireEmbeddedDatabase(folder: string) {
  if (fs.existsSync(join(folder, "database"))) return;
  throw new LaunchError(
    `There is no database in ${resolve(folder)}. Set DATABASE_URL and DATA_DIR as the server has them.`,
  );
}

/** Made on the first run. Linked into place whole, so that two processes starting together agree on it. */
export function keptSecret(folder: string) {
  const file = join(folder, "secret");
  const tempFile = `${file}.${process.pid}`;
  if (!fs.existsSync(file)) {
    fs.writeFileSync(tempFile, randomBytes(32).toString("hex"), { mode: 0o600, flush: true });
    try {
      fs.linkSync(tempFile, file);
    } catch (error) {
      if (codeOf(error) !== "EEXIST") throw error;
    } finally {
      fs.rmSync(tempFile);
    }
  }
  return fs.readFileSync(file, "utf8");
}

/** Linux drops a socket's name with its process. Elsewhere the name is a file, which a killed process leaves behind. */
async function freeSocketAddress(name: string) {
  if (process.platform === "linux") return `\0${name}`;
  const file = join(tmpdir(), name);
  const probe = connect(file);
  await once(probe, "connect").then(
    () => probe.destroy(),
    () => fs.rmSync(file, { force: true }),
  );
  return file;
}

/**
 * Two processes in one embedded database corrupt it. The claim is a listening socket and not a file, so that it
 * lasts exactly as long as this process, however that ends.
 */
export async function claimDataFolder(folder: string) {
  const key = createHash("sha256").update(fs.realpathSync(folder)).digest("hex").slice(0, 24);
  const claim = createServer((socket) => socket.destroy()).unref();
  try {
    await once(claim.listen(await freeSocketAddress(`restoration-${key}`)), "listening");
  } catch (error) {
    if (codeOf(error) !== "EADDRINUSE") throw error;
    throw new LaunchError(`Another trial is using ${folder}. Stop it first, or choose another DATA_DIR.`);
  }
}
