#!/usr/bin/env node
// The restoration-job-reporting command.
import { parseArgs } from "node:util";
import { version } from "../package.json";
import { commands, type Command } from "./launch/commands";
import { LaunchError } from "./launch/LaunchError";
import { helpText, usageOf } from "./launch/messages";

// The same path leads there from the packed command, dist/cli.js.
const webFolder = new URL("../mobile/dist", import.meta.url);

function readArguments(name: string, command: Command, args: string[]) {
  const usage = `Usage: restoration-job-reporting ${usageOf(name, command)}`;
  try {
    const { positionals, values } = parseArgs({ args, options: command.options, allowPositionals: true });
    const argument = positionals[0] ?? "";
    if (command.argument ? argument && positionals.length === 1 : positionals.length === 0) {
      return { argument, options: values };
    }
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
    throw new LaunchError(`${error.message.split(/\.\s/)[0]}.\n${usage}`);
  }
  throw new LaunchError(usage);
}

async function runCommand(args: string[]) {
  if (args.includes("--help") || args.includes("-h")) return helpText(commands);
  if (args.includes("--version") || args.includes("-v")) return version;
  const [name = "", ...rest] = args;
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (command) return command.run({ ...readArguments(name, command, rest), webFolder });
  throw new LaunchError(`${name ? `"${name}" is not a command.` : "Choose a command."}\n\n${helpText(commands)}`);
}

// Whatever a command writes, from a backup to the embedded database, holds clients' details.
process.umask(0o077);
try {
  // A long list is lost if the process ends before a pipe has taken it.
  process.stdout.write(`${await runCommand(process.argv.slice(2))}\n`, () => process.exit(0));
} catch (error) {
  console.error(error instanceof LaunchError ? error.message : error);
  process.exit(1);
}
