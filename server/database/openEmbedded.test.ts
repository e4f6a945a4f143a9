import { fstatSync, fsyncSync } from "node:fs";
import { mkdtemp, readdir, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { expect, onTestFinished, test, vi } from "vitest";
import { openDatabase } from "./openDatabase";

vi.mock("node:fs", async (original) => ({ ...(await original()), fsyncSync: vi.fn() }));

test("the embedded database flushes its files when it is made, and its log before a commit returns", async () => {
  const flushed = new Set();
  fsyncSync.mockImplementation((descriptor) => flushed.add(fstatSync(descriptor).ino));
  const dataDir = await mkdtemp(join(tmpdir(), "restoration-test-"));
  const { db, close } = await openDatabase({ dataDir }, vi.fn());
  onTestFinished(() => close().then(() => rm(dataDir, { recursive: true })));
  const wasFlushed = async (...path) => flushed.has((await stat(join(dataDir, "database", ...path))).ino);
  expect([await wasFlushed(), await wasFlushed("PG_VERSION")]).toEqual([true, true]);

  flushed.clear();
  await db.execute(sql`insert into refund_marks values ('test', now())`);
  const logs = await readdir(join(dataDir, "database", "pg_wal"));
  expect(await Promise.all(logs.map((name) => wasFlushed("pg_wal", name)))).toContain(true);
});
