// Runs every check, two at a time, and prints each one's output whole. Arguments choose checks by name.
import { Buffer } from "node:buffer";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { announce, fail, root, toolEnvironment } from "./support/commands.js";
import { ensureWebApp } from "./support/webApp.js";
import "./install.js";

// The longest come first, so that the two lanes end together.
const allChecks = [
  "test:acceptance",
  "test:unit",
  "test:postgres",
  "test:phone",
  "test:package",
  "check:native",
  "lint",
  "typecheck",
  "format:check",
];
const lanes = 2;

const waiting = process.argv.length > 2 ? process.argv.slice(2) : [...allChecks];
if (waiting.some((name) => !allChecks.includes(name))) fail(`The checks are: ${allChecks.join(", ")}`);
// Built first, because two checks use it and must not build it under each other.
if (waiting.includes("test:acceptance") || waiting.includes("test:package")) ensureWebApp();

async function runCheck(name) {
  announce(`Started ${name}`);
  const start = Date.now();
  const child = spawn("npm", ["run", "--silent", name], {
    cwd: root,
    env: toolEnvironment,
    stdio: ["ignore", "pipe", "pipe"],
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => output.push(chunk));
  const [status] = await once(child, "close");
  const summary = `${status === 0 ? "ok    " : "FAILED"} ${name} (${Math.round((Date.now() - start) / 1000)} s)`;
  const printed = Buffer.concat(output).toString().trim();
  console.log(`\n===== ${summary}\n${printed}`);
  // The runners end by naming what failed, and a log is often read from its end alone.
  const lastLines = printed.split("\n").slice(-8);
  return { passed: status === 0, summary: status === 0 ? summary : [summary, ...lastLines].join("\n") };
}

const results = [];
await Promise.all(
  Array.from({ length: lanes }, async () => {
    while (waiting.length > 0) results.push(await runCheck(waiting.shift()));
  }),
);

const failed = results.filter(({ passed }) => !passed).length;
for (const { summary } of results.sort((a, b) => b.passed - a.passed)) console.log(summary);
console.log(`checks: ${results.length - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
