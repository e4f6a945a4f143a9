// What the command prints for --help and once it is running.
import type { Settings } from "../settings";
import { findChromium } from "./chromium";
import { neededInProduction, variableHelp } from "./environment";

export const helpText = `Usage: restoration-job-reporting <trial | serve>

  trial      Try the product with no set-up: embedded database, test store, mail printed here.
  serve      Run it for a company. Needs ${neededInProduction.join(", ")}.
  --help     Show this text.
  --version  Show the version.

Settings are environment variables, with defaults in brackets:

${variableHelp.map(({ name, description }) => `  ${name.padEnd(18)}${description}`).join("\n")}`;

export function readyText({ mode, dataDir, smtpUrl, testStore, browserPrinting }: Settings, address: string) {
  return [
    `Ready at ${address}`,
    `Data is kept in ${dataDir}.`,
    !smtpUrl && "Mail is printed here and not sent.",
    testStore && mode === "production" && "Warning: TEST_STORE is on, so anyone can unlock jobs without paying.",
    browserPrinting && !findChromium() && "No Chromium was found, so reports open in the browser's print dialog.",
    mode === "trial" && "This is a trial: purchases cost nothing. Ctrl+C stops it.",
  ]
    .filter(Boolean)
    .join("\n");
}
