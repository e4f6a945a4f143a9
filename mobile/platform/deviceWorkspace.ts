// A workspace on this device's own database, files and printer.
import { deleteDatabaseAsync } from "expo-sqlite";
import { LocalDatabase } from "@/database/LocalDatabase";
import { openWorkspace, type Workspace } from "@/services/openWorkspace";
import type { Api, Identity } from "@/services/ports";
import type { Membership } from "@/services/session/createWorkspaceHost";
import { systemClock } from "@/services/systemClock";
import { reportError } from "./crashReports";
import { openFileStore } from "./files";
import { newId } from "./ids";
import { createMediaPorts } from "./mediaPorts";
import { createPrintingPorts } from "./printingPorts";
import { openSqlite } from "./sqlite";
import { isInFront, onWakeSignal } from "./wakeSignals";

/** The ids are shortened because SQLite in the browser takes paths of at most 64 characters. */
const databaseName = ({ userId, companyId }: Membership) => `${userId.slice(-12)}${companyId.slice(-12)}.db`;

export async function openDeviceWorkspace(identity: Identity, api: Api): Promise<Workspace> {
  const sqlite = await openSqlite(databaseName(identity));
  const workspace = await openWorkspace({
    identity,
    api,
    sqlite,
    media: createMediaPorts(identity),
    printing: createPrintingPorts({ api, clock: systemClock }),
    clock: systemClock,
    newId,
    random: Math.random,
    reportError,
  });
  const tellSync = () => workspace.sync.setInFront(isInFront());
  // Before the start, or it would cost a second sync.
  tellSync();
  await workspace.start();
  const stopWaking = onWakeSignal(() => {
    tellSync();
    workspace.wake();
  }, tellSync);
  return {
    ...workspace,
    close() {
      stopWaking();
      return workspace.close();
    },
  };
}

/** Its database and files alone, with no services. */
export const openStoredWork = async (membership: Membership) => ({
  database: await LocalDatabase.open(await openSqlite(databaseName(membership))),
  files: openFileStore(membership),
});

export async function eraseDeviceWorkspace(membership: Membership) {
  await openFileStore(membership).eraseAll();
  // Opening it first makes it exist: deleting a missing database is an error.
  await (await openSqlite(databaseName(membership))).close();
  await deleteDatabaseAsync(databaseName(membership));
}
