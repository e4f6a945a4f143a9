// The operator backs the server up, and some time later puts that backup back.
import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { cp, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { isDeepStrictEqual } from "node:util";
import { backUpDatabase } from "@restoration/server/testing/backup";
import { removeQueuedFiles } from "@restoration/server/media/removals";
import { ledger } from "@restoration/server/billing/tables";
import { testPurchases } from "@restoration/server/test-store/tables";

const foldersOf = ({ server, owner }) => ({
  media: join(server.settings.dataDir, "media", owner.companyId),
  copy: join(server.settings.dataDir, "backup"),
});

const readBooks = ({ context: { db } }) => Promise.all([db.select().from(ledger), db.select().from(testPurchases)]);

export const canBackUp = ({ backup, isRemoved }) => !backup && !isRemoved;

export async function backUp(world) {
  const { media, copy } = foldersOf(world);
  // Or the server would remove them while they were being copied.
  await removeQueuedFiles(world.server.context, assert.ifError);
  await rm(copy, { recursive: true, force: true });
  if (existsSync(media)) await cp(media, copy, { recursive: true });
  world.backup = { restore: await backUpDatabase(world.server), books: await readBooks(world.server) };
}

/**
 * The test store's books are in the same database, and would be rolled back as no real store's are. So nobody buys
 * while a backup is held, and one that a purchase under way has overtaken is not used.
 */
export async function restore(world) {
  const { server, backup, time } = world;
  world.backup = undefined;
  if (!isDeepStrictEqual(await readBooks(server), backup.books)) return;
  const { media, copy } = foldersOf(world);
  await backup.restore();
  await rm(media, { recursive: true, force: true });
  if (existsSync(copy)) await rename(copy, media);
  world.restoredAt.push(time.now());
  world.tally("restore from backup");
}

export const restorePart = {
  events: {
    "the server is backed up": { weight: 1, isPossible: canBackUp, run: backUp },
    "the backup is put back": { weight: 6, isPossible: ({ backup }) => backup, run: restore },
  },
};
