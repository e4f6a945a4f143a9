// The browser lets only one tab use the databases, so this tab claims them first.
import { AppError } from "@restoration/core/protocol/errors";
import { openSqliteFile, type OpenSqlite } from "./sqliteFile";

/** Long enough for the page before a reload to let go. */
const lockWaitMs = 2_000;

let claim: Promise<void> | undefined;

/** Held until the tab closes, because expo-sqlite's worker keeps its files open that long. */
const claimDatabases = () =>
  new Promise<void>((claimed, refuse) => {
    const hold = () => new Promise(() => claimed());
    navigator.locks.request("databases", { signal: AbortSignal.timeout(lockWaitMs) }, hold).catch((cause: unknown) => {
      claim = undefined;
      refuse(new AppError("conflict", "The app is open in another tab. Close that tab, then try again", { cause }));
    });
  });

export const openSqlite: OpenSqlite = async (name) => {
  if (!isSecureContext) throw new AppError("unavailable", "Open the app at an https address, or at localhost");
  await (claim ??= claimDatabases());
  return openSqliteFile(name);
};
