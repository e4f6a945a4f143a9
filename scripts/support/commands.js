// Runs other programs from the repository's root. Uses only Node, because it runs before anything is installed.
import { spawnSync } from "node:child_process";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("../..", import.meta.url));

export const toolEnvironment = {
  ...process.env,
  PATH: join(root, "node_modules", ".bin") + delimiter + process.env.PATH,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
};

/** Progress goes to standard error, so that a command's own result stays alone on standard output. */
export function announce(step) {
  console.error(`> ${step}`);
}

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** Runs a program to its end, and ends this script if it fails. */
export function runOrExit(program, args, { cwd = root, env, stdout = process.stderr } = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd,
    env: { ...toolEnvironment, ...env },
    stdio: ["ignore", stdout, "inherit"],
  });
  if (status !== 0) fail(`"${[program, ...args].join(" ")}" failed${error ? `: ${error.message}` : "."}`);
}
