// `npm run test:postgres`: runs tests on a throwaway PostgreSQL server. Arguments pass to Vitest.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { announce, root, toolEnvironment } from "./support/commands.js";
import { enableTypeScript } from "./support/dependencies.js";

await enableTypeScript();
const { parseCLI } = await import("vitest/node");
const { ensureChromium, ensurePostgres } = await import("./support/systemPackages.js");
const { startPostgres } = await import("../tests/support/postgres.ts");
ensureChromium();
ensurePostgres();

const args = process.argv.slice(2);
const namesTests = parseCLI(["vitest", "run", ...args]).filter.length > 0;
const usualTests = ["server/", "tests/simulation/", "tests/operations/production/", "tests/stored/"];

announce("Starting a throwaway PostgreSQL server");
const postgres = await startPostgres();
const vitest = spawn("vitest", ["run", ...(namesTests ? [] : usualTests), ...args], {
  cwd: root,
  env: { ...toolEnvironment, TEST_DATABASE_URL: postgres.url },
  stdio: "inherit",
});
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => vitest.kill(signal));
const [status] = await once(vitest, "exit").finally(() => postgres.stop());
process.exitCode = status ?? 1;
