// Runs tar, pg_dump and pg_restore, and turns their failures into words for the operator.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { codeOf, LaunchError } from "../launch/LaunchError";

export async function runProgram(name: string, args: string[], { env = {}, alsoAccepted = 0 } = {}) {
  const child = spawn(name, args, { env: { ...process.env, ...env }, stdio: ["ignore", "ignore", "pipe"] });
  const [complaint] = await Promise.all([text(child.stderr), once(child, "close")]).catch((error: unknown) => {
    throw new LaunchError(`Cannot run ${name} (${codeOf(error)}). Install it, and put it on the PATH.`);
  });
  if (child.exitCode !== 0 && child.exitCode !== alsoAccepted) {
    throw new LaunchError(`${name} failed:\n${complaint.trim()}`);
  }
}

/** The password goes in the environment, because every user of a machine can read a program's arguments. */
export function runOnDatabase(name: string, args: string[], databaseUrl: string) {
  const [, start = databaseUrl, password, end = ""] = /^(\w+:\/\/[^:/]*):([^/]*)(@.*)$/.exec(databaseUrl) ?? [];
  const env = password ? { PGPASSWORD: decodeURIComponent(password) } : {};
  return runProgram(name, ["--no-password", `--dbname=${start}${end}`, ...args], { env });
}
