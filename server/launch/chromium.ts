// Finds a Chromium or Chrome that is already on this machine.
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const programNames = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];
const macPrograms = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

/** The program named by CHROMIUM_PATH, or else the first one found on the PATH or in /Applications. */
export function findChromium(environment: NodeJS.ProcessEnv = process.env): string | undefined {
  if (environment.CHROMIUM_PATH) return environment.CHROMIUM_PATH;
  const folders = environment.PATH?.split(delimiter) ?? [];
  const onPath = programNames.flatMap((name) => folders.map((folder) => join(folder, name)));
  return [...onPath, ...macPrograms].find((program) => existsSync(program));
}
