// A backup is a folder with database.dump and files.tar. The embedded database is among the files, and has no dump.
import { existsSync } from "node:fs";
import { mkdir, open, readdir, rename, rm } from "node:fs/promises";
import { join, resolve, sep } from "node:path";
import { claimDataFolder, requireEmbeddedDatabase } from "../launch/dataFolder";
import type { Variables } from "../launch/environment";
import { codeOf, LaunchError } from "../launch/LaunchError";
import { lacksMostFiles } from "./lacksMostFiles";
import { runOnDatabase, runProgram } from "./runProgram";

export const backupFiles = (folder: string) => ({
  dump: join(folder, "database.dump"),
  files: join(folder, "files.tar"),
});

/** GNU tar ends with 1 when a photo arrived while it read, which does the backup no harm. */
const filesChanged = process.platform === "linux" ? 1 : 0;

async function makeEmptyFolder(folder: string) {
  const held = await mkdir(folder, { recursive: true })
    .then(() => readdir(folder))
    .catch((error: unknown) => {
      throw new LaunchError(`Cannot write in ${folder} (${codeOf(error)}).`);
    });
  if (held.length > 0) throw new LaunchError(`${folder} is not empty. Name a new folder for each backup.`);
}

async function flush(path: string) {
  const file = await open(path, "r");
  await file.sync().finally(() => file.close());
}

export async function backUp({ DATABASE_URL, DATA_DIR }: Variables, given: string) {
  const [folder, dataDir] = [resolve(given), resolve(DATA_DIR)];
  if ((folder + sep).startsWith(dataDir + sep)) throw new LaunchError(`Choose a folder outside ${dataDir}.`);
  const notThere = `The server's photos and PDFs are not in ${dataDir}. Mount its disk, or set DATA_DIR as the server has it.`;
  if (DATABASE_URL) {
    if (!existsSync(dataDir)) throw new LaunchError(notThere);
  } else {
    requireEmbeddedDatabase(dataDir);
    await claimDataFolder(dataDir);
  }
  await makeEmptyFolder(folder);

  const { dump, files } = backupFiles(folder);
  // It takes its name last, so that a backup cut short cannot be restored.
  const partial = `${files}.partial`;
  try {
    // The database goes first, so that the files include every one that it names.
    if (DATABASE_URL) await runOnDatabase("pg_dump", ["--format=custom", `--file=${dump}`], DATABASE_URL);
    // Without -h, a media folder that is a link to another disk would be saved as only the link.
    await runProgram("tar", ["-chf", partial, "-C", dataDir, "--exclude=incoming", "."], {
      alsoAccepted: filesChanged,
    });
    for (const name of await readdir(folder)) await flush(join(folder, name));
    await rename(partial, files);
    await flush(folder);
  } catch (error) {
    for (const path of [dump, partial]) await rm(path, { force: true });
    throw error;
  }
  // The backup is kept, because if the files are lost for good its records are all the more needed.
  if (DATABASE_URL && (await lacksMostFiles(DATABASE_URL, dataDir))) {
    throw new LaunchError(`${notThere} The backup in ${folder} has the database, but lacks most files.`);
  }
  return `Backed up to ${folder}.${existsSync(join(dataDir, "secret")) ? "" : " Keep SECRET somewhere safe too."}`;
}
