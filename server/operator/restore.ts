// Puts a backup into a database that has no account, whether or not a server has been started on it.
import { existsSync } from "node:fs";
import { mkdtemp, rename, rm } from "node:fs/promises";
import { join, resolve } from "node:path";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { users } from "../accounts/tables";
import { migrationsFolder, openDatabase } from "../database/openDatabase";
import { claimDataFolder, prepareDataFolder } from "../launch/dataFolder";
import type { Variables } from "../launch/environment";
import { LaunchError } from "../launch/LaunchError";
import { backupFiles } from "./backUp";
import { runOnDatabase, runProgram } from "./runProgram";
import { holdsRows, withPostgres } from "./withPostgres";

type Backup = ReturnType<typeof backupFiles>;

/** GNU tar would put a folder in place of a link to the media disk, and so hide the files that are still there. */
const keepLinks = process.platform === "linux" ? ["--keep-directory-symlink"] : [];

const inUse = (advice: string) => new LaunchError(`The database has accounts in it, and was left alone. ${advice}`);

/** By name, so that nothing else in the database is touched. */
function ownTables() {
  const statements = readMigrationFiles({ migrationsFolder }).flatMap(({ sql }) => sql);
  return statements.flatMap((statement) => /CREATE TABLE ("\w+")/.exec(statement)?.[1] ?? []);
}

async function restorePostgres({ dump, files }: Backup, databaseUrl: string, dataDir: string) {
  if (!existsSync(dump)) throw new LaunchError("This backup is of an embedded database. Unset DATABASE_URL.");
  await runProgram("pg_restore", ["--list", dump]);
  await withPostgres(databaseUrl, async (client) => {
    if (await holdsRows(client, "users")) throw inUse("Set DATABASE_URL to an empty one.");
    // The files go first, so that a restore cut short can simply be run again.
    await runProgram("tar", ["-xf", files, "-C", dataDir, ...keepLinks]);
    await client.query(`drop table if exists ${ownTables().join()}; drop schema if exists drizzle cascade`);
  });
  await runOnDatabase("pg_restore", ["--no-owner", "--single-transaction", dump], databaseUrl);
}

async function restoreEmbedded({ dump, files }: Backup, dataDir: string) {
  if (existsSync(dump)) throw new LaunchError("This backup is of PostgreSQL. Set DATABASE_URL to an empty database.");
  await claimDataFolder(dataDir);
  if (existsSync(join(dataDir, "database"))) {
    const { db, close } = await openDatabase({ dataDir }, console.error);
    const accounts = await db.$count(users).finally(close);
    if (accounts > 0) throw inUse("Set DATA_DIR to an empty folder.");
  }

  // Half a database must never be where a trial would open it, so it is unpacked aside and moved in last.
  const unpacked = await mkdtemp(join(dataDir, "restoring-"));
  try {
    await runProgram("tar", ["-xf", files, "-C", unpacked, "./database"]);
    await runProgram("tar", ["-xf", files, "-C", dataDir, "--exclude=./database", ...keepLinks]);
    await rm(join(dataDir, "database"), { recursive: true, force: true });
    await rename(join(unpacked, "database"), join(dataDir, "database"));
  } finally {
    await rm(unpacked, { recursive: true });
  }
}

export async function restore({ DATABASE_URL, DATA_DIR }: Variables, given: string) {
  const [backup, dataDir] = [backupFiles(resolve(given)), resolve(DATA_DIR)];
  if (!existsSync(backup.files)) throw new LaunchError(`That is not a whole backup: ${backup.files} is missing.`);
  prepareDataFolder(dataDir);
  await (DATABASE_URL ? restorePostgres(backup, DATABASE_URL, dataDir) : restoreEmbedded(backup, dataDir));
  // Neither tar nor a rename flushes.
  await runProgram("sync", []);
  return `Restored. Start the server with the same SECRET, and phones send back what the backup lacks.
Grants made after the backup must be made again.`;
}
