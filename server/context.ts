// What every route is handed.
import { openDatabase, type OpenDatabase } from "./database/openDatabase";
import type { Settings } from "./settings";

export interface ServerContext extends OpenDatabase {
  settings: Settings;
  now(): number;
  /** Where the log, and trial mode's mail, are written. */
  output: { write(text: string): void };
}

export async function openContext(
  settings: Settings,
  { now = Date.now, output = process.stdout }: Partial<Pick<ServerContext, "now" | "output">> = {},
): Promise<ServerContext> {
  const onIdleError = () => output.write("Lost a connection to the database; the next request opens another.\n");
  return { settings, now, output, ...(await openDatabase(settings, onIdleError)) };
}
