// What the command prints for --help and once it is running.
import type { Settings } from "../settings";
import { findChromium } from "./chromium";
import type { Command } from "./commands";
import { variableHelp } from "./environment";

export const usageOf = (name: string, { argument, optionsHelp }: Command) =>
  [name, argument, optionsHelp].filter(Boolean).join(" ");

export const helpText = (commands: Record<string, Command>) => `Usage: restoration-job-reporting <command>

${Object.entries(commands)
  .map(([name, command]) => `  ${usageOf(name, command)}\n      ${command.summary}`)
  .join("\n")}
  --help, --version

Settings are environment variables, with defaults in brackets:

${variableHelp.map(({ name, description }) => `  ${name.padEnd(18)}${description}`).join("\n")}`;

interface Running {
  settings: Settings;
  address: string;
  metricsAddress?: string;
}

export function readyText({ settings, address, metricsAddress }: Running) {
  const { mode, dataDir, smtpUrl, testStore, browserPrinting } = settings;
  return [
    `Ready at ${address}`,
    `Data is kept in ${dataDir}.`,
    metricsAddress && `Metrics are at ${metricsAddress}/metrics`,
    !smtpUrl && "Mail is printed here and not sent.",
    testStore && mode === "production" && "Warning: TEST_STORE is on, so anyone can unlock jobs without paying.",
    browserPrinting && !findChromium() && "No Chromium was found, so reports open in the browser's print dialog.",
    mode === "trial" && "This is a trial: purchases cost nothing. Ctrl+C stops it.",
  ]
    .filter(Boolean)
    .join("\n");
}
