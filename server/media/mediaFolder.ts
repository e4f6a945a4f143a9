// The files on disk. Each is written and flushed under a random name, then renamed: it is there whole or not at all.
import { createHash, randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, stat, type FileHandle } from "node:fs/promises";
import { dirname, join } from "node:path";
import pLimit from "p-limit";
import type { ServerContext } from "../context";
import { serverDiskFull } from "../database/databaseTrouble";

type Located = Pick<ServerContext, "settings">;

export interface TempFile {
  path: string;
  /**
   * Call it inside the company's commit, so that a deletion either comes first or finds the file. `meanwhile` runs
   * while the new name is being flushed, which shortens the time that the lock is held.
   */
  storeAs(key: string, meanwhile?: () => Promise<void>): Promise<void>;
}

/** Longer than any upload may stay silent, so another process's upload is never taken for abandoned. */
const abandonedAfterMs = 10 * 60_000;
const tempFilesKey = "incoming";

export const storedPath = ({ settings }: Located, key: string) => join(settings.dataDir, "media", key);

const isSystemError = (error: unknown, ...codes: string[]) =>
  error instanceof Error && "code" in error && codes.includes(String(error.code));

async function unlessMissing<Result>(work: Promise<Result>) {
  try {
    return await work;
  } catch (error) {
    if (isSystemError(error, "ENOENT")) return undefined;
    throw error;
  }
}

/** A new or removed name survives a power cut only once its folder is flushed. Windows cannot flush a folder. */
async function flushFolder(path: string) {
  if (process.platform === "win32") return;
  const folder = await open(path, "r");
  await folder.sync().finally(() => folder.close());
}

const inLongFlushTurn = pLimit(1);

/** A large file's flush fills one of Node's four worker threads for long, and every request needs those. */
const flushFile = (file: FileHandle, bytes: number) =>
  bytes > 4 * 1024 * 1024 ? inLongFlushTurn(() => file.sync()) : file.sync();

/** Runs `create`, making the folder of `path` first if it turns out to be missing. */
async function inFolderOf<Result>(path: string, create: () => Promise<Result>) {
  try {
    return await create();
  } catch (error) {
    if (!isSystemError(error, "ENOENT")) throw error;
    const highestMade = (await mkdir(dirname(path), { recursive: true, mode: 0o700 })) ?? path;
    for (let made = dirname(path); made.length >= highestMade.length; made = dirname(made)) {
      await flushFolder(dirname(made));
    }
    return create();
  }
}

/** Writes a temp file and hands it to `take`. Unless `take` stores it, nothing is left behind. */
export async function withTempFile<Result>(
  context: Located,
  { write, inspect }: { write(file: FileHandle): Promise<number | void>; inspect?(path: string): Promise<void> },
  take: (tempFile: TempFile) => Promise<Result>,
) {
  const path = storedPath(context, `${tempFilesKey}/${randomUUID()}`);
  let stored = false;
  async function storeAs(key: string, meanwhile?: () => Promise<void>) {
    const target = storedPath(context, key);
    await inFolderOf(target, () => rename(path, target));
    stored = true;
    await Promise.all([flushFolder(dirname(target)), meanwhile?.()]);
  }

  try {
    const file = await inFolderOf(path, () => open(path, "wx", 0o600));
    await write(file)
      .then((bytes) => Promise.all([flushFile(file, bytes ?? 0), inspect?.(path)]))
      .finally(() => file.close());
    return await take({ path, storeAs });
  } catch (error) {
    if (!isSystemError(error, "ENOSPC", "EDQUOT")) throw error;
    throw serverDiskFull(error);
  } finally {
    if (!stored) await rm(path, { force: true });
  }
}

export const openStored = (context: Located, key: string) => unlessMissing(open(storedPath(context, key), "r"));

export const listStored = async (context: Located, folderKey: string) =>
  ((await unlessMissing(readdir(storedPath(context, folderKey)))) ?? []).map((name) => `${folderKey}/${name}`);

export async function hashStored(context: Located, key: string) {
  const file = await openStored(context, key);
  if (!file) return undefined;
  const hash = createHash("sha256");
  for await (const chunk of file.createReadStream()) hash.update(chunk as Buffer);
  return hash.digest("hex");
}

export async function removeStored(context: Located, key: string) {
  const path = storedPath(context, key);
  await rm(path, { recursive: true, force: true });
  await unlessMissing(flushFolder(dirname(path)));
}

/** The bytes of every file in a folder and below it. */
export async function measureStored(context: Located, key: string): Promise<number> {
  // Uploads wait for this, so it looks at several files at once, but not so many that it holds up their flushes.
  const inTurn = pLimit(16);
  const folder = storedPath(context, key);
  const entries = (await unlessMissing(readdir(folder, { withFileTypes: true }))) ?? [];
  const files = await Promise.all(
    entries
      .filter((entry) => !entry.isDirectory())
      .map(({ name }) => unlessMissing(inTurn(() => stat(join(folder, name))))),
  );
  let bytes = files.reduce((sum, file) => sum + (file?.size ?? 0), 0);
  for (const entry of entries) if (entry.isDirectory()) bytes += await measureStored(context, `${key}/${entry.name}`);
  return bytes;
}

/** Removes what a killed process left half written. File times are the system's, so `now` is too. */
export async function sweepTempFiles(context: Located, now = Date.now()) {
  const incoming = storedPath(context, tempFilesKey);
  for (const name of (await unlessMissing(readdir(incoming))) ?? []) {
    const path = join(incoming, name);
    const file = await unlessMissing(stat(path));
    if (file && now - file.mtimeMs > abandonedAfterMs) await rm(path, { force: true });
  }
}
