// One database file through expo-sqlite's asynchronous API, which is the same on the phone and in the browser.
import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import type { SqliteConnection } from "@/database/LocalDatabase";

export type OpenSqlite = (name: string) => Promise<SqliteConnection>;

const statementsKept = 100;

/** Finalizing fails only if the statement did, and in a browser its error would hide the one that says why. */
const finalize = (statements: SQLiteStatement[]) => Promise.allSettled(statements.map((each) => each.finalizeAsync()));

export const openSqliteFile: OpenSqlite = async (name) => {
  // A shared connection would be closed under whoever else had opened the same name.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  // Preparing and finalizing are each a trip to another thread, so statements are kept, the last used first.
  const idle: { sql: string; statement: SQLiteStatement }[] = [];
  const finalizeFrom = (index: number) => finalize(idle.splice(index).map(({ statement }) => statement));

  function take(sql: string) {
    const index = idle.findIndex((each) => each.sql === sql);
    const [kept] = index < 0 ? [] : idle.splice(index, 1);
    return kept?.statement ?? database.prepareAsync(sql);
  }

  return {
    async query(sql, params) {
      const statement = await take(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        const rows = await result.getAllAsync();
        idle.unshift({ sql, statement });
        await finalizeFrom(statementsKept);
        return rows;
      } catch (error) {
        await finalize([statement]);
        throw error;
      }
    },
    async close() {
      await finalizeFrom(0);
      await database.closeAsync();
    },
  };
};
