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
import { reconnect, workOn } from "./anyKindPart";
import { sampleChild, sampleDeletion } from "./sampleEdits";

const foldersOf = ({ server, owner }) => ({
  media: join(server.settings.dataDir, "media", owner.companyId),
  copy: join(server.settings.dataDir, "backup"),
});

const readBooks = ({ context: { db } }) => Promise.all([db.select().from(ledger), db.select().from(testPurchases)]);

const canBackUp = ({ backup, isRemoved }) => !backup && !isRemoved;

async function backUp(world) {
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
async function restore(world) {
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

/** Left to chance, a restored server would seldom refuse to take a row back. */
async function deleteOverLostWork(world) {
  const { dice, phones } = world;
  const alive = phones.filter(({ isAlive }) => isAlive);
  const adder = dice.pick(alive);
  const deleter = dice.pick(alive.filter((phone) => phone !== adder));
  const place =
    deleter && dice.pick(adder.held("entity in ('chamber', 'readingPoint') and not deleted order by rowid"));
  if (!place) return;
  const syncSoundly = (phone) => reconnect(world, Object.assign(phone, { soundCalls: 8 }));

  for (const { device } of phones) device.online = false;
  await syncSoundly(adder);
  await backUp(world);
  await workOn(world, adder, place.jobId, place, sampleChild);
  await syncSoundly(adder);
  adder.device.online = false;
  await restore(world);
  await workOn(world, deleter, place.jobId, place, sampleDeletion);
  for (const phone of new Set([deleter, ...phones])) await syncSoundly(phone);
}

export const restorePart = {
  events: {
    "the server is backed up": { weight: 1, isPossible: canBackUp, run: backUp },
    "the backup is put back": { weight: 6, isPossible: ({ backup }) => backup, run: restore },
    "a restore loses work, and its place is deleted": { weight: 3, isPossible: canBackUp, run: deleteOverLostWork },
  },
};
