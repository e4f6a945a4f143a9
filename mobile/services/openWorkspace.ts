// Everything that one user in one company works with, put together and started.
import { LocalDatabase, type SqliteConnection } from "@/database/LocalDatabase";
import type { ServiceBase } from "./ports";
import type { RecordStore } from "./records/RecordStore";

export interface WorkspacePorts extends Omit<ServiceBase, "database"> {
  sqlite: SqliteConnection;
}

export type Workspace = ServiceBase & { records: RecordStore; close(): Promise<void> };

export async function openWorkspace({ sqlite, ...ports }: WorkspacePorts) {
  const database = await LocalDatabase.open(sqlite);
  return { ...ports, database, close: () => database.close() };
}
