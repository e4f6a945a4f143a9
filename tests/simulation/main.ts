// npm run simulate -- [--seeds 100] [--first 1] [--story]
import { parseArgs } from "node:util";
import { findPostgresPrograms, startPostgres } from "../support/postgres";
import { simulate } from "./simulate";

const { values } = parseArgs({
  options: {
    seeds: { type: "string", default: "100" },
    first: { type: "string", default: "1" },
    story: { type: "boolean", default: false },
  },
});
const [seeds, first] = [Number(values.seeds), Number(values.first)];
if (!(Number.isInteger(seeds) && seeds > 0 && Number.isInteger(first))) throw new Error("Give whole numbers of seeds");

// Real PostgreSQL where it is installed: only there do requests truly race. The test server reads this on import.
const postgres = findPostgresPrograms() && (await startPostgres());
if (postgres) process.env.TEST_DATABASE_URL = postgres.url;
const { startTestServer } = await import("@restoration/server/testing/testServer");

const server = await startTestServer();
const totals = {};
const failingSeeds = [];
for (let seed = first; seed < first + seeds; seed++) {
  try {
    for (const [what, count] of Object.entries(await simulate(server, seed)))
      totals[what] = (totals[what] ?? 0) + count;
    if (process.stdout.isTTY) process.stdout.write(`seed ${seed}\r`);
  } catch (error) {
    failingSeeds.push(seed);
    if (values.story) console.log(error.story?.join("\n"));
    console.log(`Seed ${seed} failed: ${error.stack}`);
  }
}
await server.close();
await postgres?.stop();
console.log(JSON.stringify({ database: postgres ? "PostgreSQL" : "embedded", seeds, failingSeeds, totals }));
process.exitCode = failingSeeds.length > 0 ? 1 : 0;
