// Opens the database for a server or for an operator's command, or says plainly why it cannot.
import { openContext } from "../context";
import type { Settings } from "../settings";
import { claimDataFolder } from "./dataFolder";
import type { Variables } from "./environment";
import { cannotOpenDatabase } from "./LaunchError";
import { resolveSettings } from "./resolveSettings";

export async function openServerData(mode: Settings["mode"], variables: Variables) {
  const settings = resolveSettings(mode, variables);
  if (!settings.databaseUrl) await claimDataFolder(settings.dataDir);
  return openContext(settings).catch((error: unknown) => {
    throw cannotOpenDatabase(settings.databaseUrl ? "at DATABASE_URL" : `in ${settings.dataDir}`, error);
  });
}
