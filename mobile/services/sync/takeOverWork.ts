// Moves what this phone holds under a lost account or company into the open workspace: rows, queue and files.
// The rows arrive unverified, so sync hands them back as it does after any restore.
import { getTableColumns, gt } from "drizzle-orm";
import { z } from "zod";
import { deviceValue } from "@/database/deviceValue";
import type { LocalDatabase, Queries, Transaction } from "@/database/LocalDatabase";
import { localRecords, queuedChanges, unverifiedRecords } from "@/database/tables/records";
import { uploadRows } from "@/database/tables/uploads";
import type { Workspace } from "../openWorkspace";
import { isPending, readQueue } from "../records/changeQueue";
import { isAmong, parseRow } from "../records/localRows";
import { rebaseUnsentEdits } from "../records/rebaseUnsentEdits";
import { savedProgress } from "../records/syncProgress";
import type { Membership } from "../session/createWorkspaceHost";
import { folders } from "../uploads/paths";
import type { FileStore } from "../uploads/ports";

export interface StoredWork {
  database: LocalDatabase;
  files: FileStore;
}

/** So that a second try, after a crash among the files, does not queue the changes twice. */
const savedTakenOver = deviceValue("takenOver", z.array(z.string()));

const rowsAtATime = 500;

async function copyRecords({ records }: Workspace, tx: Transaction, from: Queries, lostCompanyId: string) {
  for (let after = ""; ;) {
    const { id } = localRecords;
    const page = await from.select().from(localRecords).where(gt(id, after)).orderBy(id).limit(rowsAtATime);
    const last = page.at(-1);
    if (!last) return;
    after = last.id;
    // What the server never had is built again from the queue, under the new user's name.
    const rows = page.filter((row) => row.serverCopy !== "null" && row.id !== lostCompanyId);
    if (rows.length === 0) continue;
    const ids = rows.map((row) => row.id);
    await tx.db.delete(localRecords).where(isAmong(id, ids));
    await tx.db.delete(unverifiedRecords).where(isAmong(unverifiedRecords.id, ids));
    await tx.db.insert(localRecords).values(rows);
    await tx.db.insert(unverifiedRecords).values(rows.map((row) => ({ id: row.id })));
    records.announce(
      tx,
      rows.map(({ data }) => parseRow(data)),
    );
  }
}

async function copyQueues({ identity, records }: Workspace, tx: Transaction, from: Queries, earlier: Membership) {
  const { sequence, ...columns } = getTableColumns(queuedChanges);
  const renamed = (text: string) => text.replaceAll(earlier.companyId, identity.companyId);
  for (const entry of await from.select(columns).from(queuedChanges).orderBy(sequence)) {
    await tx.db
      .insert(queuedChanges)
      .values({ ...entry, recordId: renamed(entry.recordId), change: renamed(entry.change) });
  }
  const edited = new Set((await readQueue(tx.db, isPending)).map(({ recordId }) => recordId));
  records.announce(tx, await rebaseUnsentEdits(tx.db, identity, [...edited]));

  // Those that are done too: only its row keeps a report's PDF on the phone, for a server that has lost it.
  for (const row of await from.select().from(uploadRows)) {
    await tx.db.insert(uploadRows).values(row).onConflictDoNothing();
  }
}

export function takeOverWork(workspace: Workspace, earlier: Membership, stored: StoredWork) {
  const { identity, database, sync, uploads } = workspace;
  const name = `${earlier.userId} ${earlier.companyId}`;

  async function copyDatabase(tx: Transaction, from: Queries) {
    const takenOver = (await savedTakenOver.read(tx.db)) ?? [];
    if (takenOver.includes(name)) return;
    await copyRecords(workspace, tx, from, earlier.companyId === identity.companyId ? "" : earlier.companyId);
    await copyQueues(workspace, tx, from, earlier);
    const progress = await savedProgress.read(tx.db);
    if (!progress) throw new Error("Work is taken over only after a first sync");
    await savedProgress.write(tx.db, {
      ...progress,
      cursor: null,
      backlog: undefined,
      pullComplete: false,
      recovering: true,
    });
    await savedTakenOver.write(tx.db, [...takenOver, name]);
  }

  return sync.betweenRuns(async () => {
    await stored.database.read((from) => database.write((tx) => copyDatabase(tx, from)));
    for (const folder of folders) {
      // One at a time, so that the phone needs room for only one more.
      for (const path of await stored.files.list(folder)) {
        const bytes = await stored.files.read(path);
        if (bytes) await uploads.keep({ [path]: bytes });
        await stored.files.remove(path);
      }
    }
  });
}
