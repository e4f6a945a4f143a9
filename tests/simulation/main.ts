// npm run simulate -- [--seeds 100] [--first 1] [--workers 4] [--story] [--bail]
import { fork } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";
import { findPostgresPrograms, startPostgres } from "../support/postgres";

const { values } = parseArgs({
  options: {
    seeds: { type: "string", default: "100" },
    first: { type: "string", default: "1" },
    workers: { type: "string", default: String(availableParallelism()) },
    bail: { type: "boolean", default: false },
    story: { type: "boolean", default: false },
  },
});
const [seeds, first, workers] = [values.seeds, values.first, values.workers].map(Number);
if (![seeds, first, workers].every((number) => Number.isInteger(number) && number > 0)) {
  throw new Error("Give --seeds, --first and --workers as whole numbers from 1");
}

// Real PostgreSQL where it is installed: only there do requests truly race. The workers inherit its address.
const postgres = !process.env.TEST_DATABASE_URL && findPostgresPrograms() ? await startPostgres() : undefined;
if (postgres) process.env.TEST_DATABASE_URL = postgres.url;

// A roomier young heap, since nearly all that a seed allocates is soon garbage.
const execArgv = [...process.execArgv, "--max-semi-space-size=64"];
const waiting = Array.from({ length: seeds }, (_, index) => first + index);
const totals = {};
const failingSeeds = [];
let [seedsRun, cpuSeconds] = [0, 0];

function note(seed, { counts = {}, cpuMs = 0, failure, story = [] }) {
  for (const [what, count] of Object.entries(counts)) totals[what] = (totals[what] ?? 0) + count;
  seedsRun++;
  cpuSeconds += cpuMs / 1000;
  if (process.stdout.isTTY) process.stdout.write(`seed ${seed}\r`);
  if (!failure) return;
  failingSeeds.push(seed);
  if (values.bail) waiting.length = 0;
  console.log([...(values.story ? story : []), `Seed ${seed} failed: ${failure}`].join("\n"));
}

/** A worker that crashes fails its seed, and is replaced. No seed is run twice. */
async function runWorker() {
  const worker = fork(new URL("worker.ts", import.meta.url), { execArgv });
  const exited = once(worker, "exit").then(([code]) => [{ failure: `Its worker ended with code ${code}` }]);
  while (waiting.length > 0 && worker.connected) {
    const seed = waiting.shift();
    worker.send(seed);
    const [outcome] = await Promise.race([once(worker, "message"), exited]);
    note(seed, outcome);
  }
  if (worker.connected) worker.disconnect();
  await exited;
}

async function keepWorking() {
  while (waiting.length > 0) await runWorker();
}

await Promise.all(Array.from({ length: workers }, keepWorking));
await postgres?.stop();
const database = process.env.TEST_DATABASE_URL ? "PostgreSQL" : "embedded";
const cpuSecondsPerSeed = Number((cpuSeconds / seedsRun).toFixed(2));
console.log(
  JSON.stringify({
    database,
    seeds: seedsRun,
    failingSeeds: failingSeeds.sort((a, b) => a - b),
    cpuSecondsPerSeed,
    totals,
  }),
);
process.exitCode = failingSeeds.length > 0 ? 1 : 0;
