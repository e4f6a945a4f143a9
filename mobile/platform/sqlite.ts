import { diskPragmas } from "@/database/diskPragmas";
import { openSqliteFile, type OpenSqlite } from "./sqliteFile";

export const openSqlite: OpenSqlite = async (name) => {
  const connection = await openSqliteFile(name);
  for (const pragma of diskPragmas) await connection.query(pragma, []);
  return connection;
};
