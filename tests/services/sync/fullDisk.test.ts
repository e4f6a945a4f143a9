// SQLite's own SQLITE_FULL, from a database that may not grow.
import { expect, test } from "vitest";
import { LocalDatabase } from "@/database/LocalDatabase";
import { deviceValues } from "@/database/tables/deviceValues";
import { createSqliteFile } from "../../support/nodeSqlite";

test("a write to a full disk says so and leaves nothing, and the same write works once there is room", async () => {
  const file = await createSqliteFile();
  const database = await LocalDatabase.open(file.open());
  let commits = 0;
  const save = () =>
    database.write(async (tx) => {
      tx.afterCommit(() => commits++);
      await tx.db.insert(deviceValues).values({ name: "small", value: 1 });
      await tx.db.insert(deviceValues).values({ name: "large", value: "x".repeat(100_000) });
    });
  const names = () => file.run("select name from device_values order by name").flat();

  file.run("pragma max_page_count = 1");
  await expect(save()).rejects.toMatchObject({ code: "storage_full", message: expect.stringContaining("is full") });
  expect([names(), commits]).toEqual([[], 0]);

  file.run("pragma max_page_count = 100000");
  await save();
  expect([names(), commits]).toEqual([["large", "small"], 1]);
});
