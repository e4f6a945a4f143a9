// The browser lets only one tab use the databases, so this tab claims them first.
import { AppError } from "@restoration/core/protocol/errors";
import { deleteDatabaseAsync } from "expo-sqlite";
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
  const connection = await openSqliteFile(name);
  // In a private window each page read or written is a call to another process, so few large ones are much quicker.
  for (const pragma of ["pragma page_size = 32768", "pragma cache_size = -32768"]) await connection.query(pragma, []);
  const [[version] = []] = await connection.query("pragma user_version", []);
  if (version !== 0) return connection;
  try {
    // The browser's SQLite has room for six files. A sixth database would leave none for anybody's journal.
    await connection.query("pragma user_version = 0", []);
    return connection;
  } catch (cause) {
    await connection.close();
    await deleteDatabaseAsync(name);
    throw new AppError(
      "storage_full",
      "This browser has no room for another account. Use a private window or another browser",
      { cause },
    );
  }
};
