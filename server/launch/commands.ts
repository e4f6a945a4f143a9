// Every command, with its arguments and help. Each loads its code when it runs, so that --help is quick.
import { existsSync } from "node:fs";
import { join } from "node:path";
import type { ParseArgsConfig } from "node:util";
import type { ServerContext } from "../context";
import type { Settings } from "../settings";
import { requireEmbeddedDatabase } from "./dataFolder";
import { neededInProduction, readVariables } from "./environment";
import { LaunchError } from "./LaunchError";
import { readyText } from "./messages";

interface Call {
  argument: string;
  options: Record<string, unknown>;
  webFolder: URL;
}

export interface Command {
  summary: string;
  argument?: string;
  options?: ParseArgsConfig["options"];
  optionsHelp?: string;
  /** Gives what to print at the end. */
  run(call: Call): Promise<string>;
}

async function runUntilSignalled(mode: Settings["mode"], webFolder: URL) {
  const variables = readVariables(mode, process.env);
  // Heard from the start, so that a signal never interrupts the making of the database. Repeats are ignored
  // because npm passes on the Ctrl+C that the terminal has already sent.
  const signalled = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  console.log("Opening the database");
  const { launchServer } = await import("./launchServer");
  const server = await launchServer(mode, variables, webFolder);
  console.log(readyText(server));

  await signalled;
  console.log("Stopping, once the requests in flight are answered");
  await server.stop();
  return "Stopped";
}

/** Only a server sends mail and makes links, so the other commands need neither setting. */
const operatorVariables = () => readVariables("trial", process.env);

async function onDatabase(work: (context: ServerContext) => Promise<string>) {
  const variables = operatorVariables();
  const { DATABASE_URL, DATA_DIR, SECRET } = variables;
  if (!DATABASE_URL) requireEmbeddedDatabase(DATA_DIR);
  const isTrial = !DATABASE_URL || (!SECRET && existsSync(join(DATA_DIR, "secret")));
  if (!isTrial && !SECRET) throw new LaunchError("SECRET is missing. Use the same settings as the server.");
  const { openServerData } = await import("./openServerData");
  const context = await openServerData(isTrial ? "trial" : "production", variables);
  return work(context).finally(context.close);
}

function amount(options: Call["options"], name: string, most: number) {
  const text = options[name];
  if (text === undefined) return 0;
  if (/^[1-9]\d*$/.test(String(text)) && Number(text) <= most) return Number(text);
  throw new LaunchError(`--${name} must be a whole number from 1 to ${most}.`);
}

export const commands: Record<string, Command> = {
  trial: {
    summary: "Try the product with no set-up: embedded database, test store, mail printed here.",
    run: ({ webFolder }) => runUntilSignalled("trial", webFolder),
  },
  serve: {
    summary: `Run it for a company. Needs ${neededInProduction.join(", ")}.`,
    run: ({ webFolder }) => runUntilSignalled("production", webFolder),
  },
  companies: {
    summary: "List each company with its owner, size, plan and last change.",
    run: async () => onDatabase((await import("../operator/companies")).listCompanies),
  },
  grant: {
    summary: "Give an owner's company months of subscription, or credits that each unlock a job.",
    argument: "<email>",
    options: { months: { type: "string" }, credits: { type: "string" } },
    optionsHelp: "[--months N] [--credits N]",
    async run({ argument, options }) {
      const amounts = { months: amount(options, "months", 1_200), credits: amount(options, "credits", 1_000) };
      if (amounts.months + amounts.credits === 0)
        throw new LaunchError("Say what to grant: --months N or --credits N.");
      const { grantToOwner } = await import("../operator/accountCommands");
      return onDatabase((context) => grantToOwner(context, argument, amounts));
    },
  },
  "remove-account": {
    summary: "Delete an account, and an owner's company with it. Without --yes, only say what would go.",
    argument: "<email>",
    options: { yes: { type: "boolean" } },
    optionsHelp: "[--yes]",
    async run({ argument, options }) {
      const { removeByAddress } = await import("../operator/accountCommands");
      return onDatabase((context) => removeByAddress(context, argument, { confirmed: options.yes === true }));
    },
  },
  backup: {
    summary: "Copy the database and the files into a new folder that only you can read.",
    argument: "<folder>",
    run: async ({ argument }) => (await import("../operator/backUp")).backUp(operatorVariables(), argument),
  },
  restore: {
    summary: "Put a backup into a database that has no accounts.",
    argument: "<folder>",
    run: async ({ argument }) => (await import("../operator/restore")).restore(operatorVariables(), argument),
  },
};
