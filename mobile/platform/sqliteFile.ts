// One database file through expo-sqlite's asynchronous API, which is the same on the phone and in the browser.
import { openDatabaseAsync } from "expo-sqlite";
import type { SqliteConnection } from "@/database/LocalDatabase";

export type OpenSqlite = (name: string) => Promise<SqliteConnection>;

export const openSqliteFile: OpenSqlite = async (name) => {
  // A shared connection would be closed under whoever else had opened the same name.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing fails only if the statement did, and in a browser its error would hide the one that says why.
        await Promise.allSettled([statement.finalizeAsync()]);
      }
    },
    close: () => database.closeAsync(),
  };
};
