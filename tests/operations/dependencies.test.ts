import { mkdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { missingPackages } from "../../scripts/support/dependencies.js";
import { scratchFolder } from "../support/serverProcess";

test("only a package that npm would install, and that is absent or outdated, counts as missing", async () => {
  const folder = await scratchFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  const writeLock = (file, packages) => {
    const entries = Object.entries(packages).map(([name, entry]) => [`node_modules/${name}`, entry]);
    return writeFile(join(folder, file), JSON.stringify({ packages: { "": {}, ...Object.fromEntries(entries) } }));
  };
  const one = { version: "1.0.0" };
  await writeLock("package-lock.json", {
    present: one,
    outdated: { version: "2.0.0" },
    deleted: one,
    otherPlatform: { ...one, optional: true },
    leftOver: { ...one, extraneous: true },
  });
  expect(missingPackages(folder)).toHaveLength(3);

  for (const name of ["present", "outdated"]) await mkdir(join(folder, "node_modules", name), { recursive: true });
  await writeLock("node_modules/.package-lock.json", { present: one, outdated: one, deleted: one });
  expect(missingPackages(folder)).toEqual(["node_modules/outdated", "node_modules/deleted"]);
});
