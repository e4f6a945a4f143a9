#!/usr/bin/env node
// The restoration-job-reporting command.
import { version } from "../package.json";
import { readVariables } from "./launch/environment";
import { LaunchError } from "./launch/LaunchError";
import { helpText, readyText } from "./launch/messages";
import type { Settings } from "./settings";

// The same path leads there from the packed command, dist/cli.js.
const webFolder = new URL("../mobile/dist", import.meta.url);

async function runUntilSignalled(mode: Settings["mode"]) {
  const variables = readVariables(mode, process.env);
  // Heard from the start, so that a signal never interrupts the making of the database. Repeats are ignored
  // because npm passes on the Ctrl+C that the terminal has already sent.
  const signalled = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  console.log("Opening the database");
  const { launchServer } = await import("./launch/launchServer");
  const server = await launchServer(mode, variables, webFolder);
  console.log(readyText(server.settings, server.address));

  await signalled;
  console.log("Stopping, once the requests in flight are answered");
  await server.stop();
}

async function runCommand(args: string[]) {
  if (args.includes("--help") || args.includes("-h")) return console.log(helpText);
  if (args.includes("--version") || args.includes("-v")) return console.log(version);
  const command = args.join(" ");
  if (command === "trial") return runUntilSignalled("trial");
  if (command === "serve") return runUntilSignalled("production");
  throw new LaunchError(`${command ? `"${command}" is not a command.` : "Choose trial or serve."}\n\n${helpText}`);
}

try {
  await runCommand(process.argv.slice(2));
  process.exit(0);
} catch (error) {
  console.error(error instanceof LaunchError ? error.message : error);
  process.exit(1);
}
