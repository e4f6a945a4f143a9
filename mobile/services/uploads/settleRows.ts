// What records say about the queue: which files have arrived, which are no longer wanted, and which have lost their job.
import { Refusal } from "@restoration/core/records/applyEdit";
import { photoEntity } from "@restoration/core/records/photo";
import { eq } from "drizzle-orm";
import type { Queries, Transaction } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import type { ServiceBase } from "../ports";
import { selectRows } from "../records/localRows";
import { savedDeviceId, savedProgress } from "../records/syncProgress";
import type { SyncService } from "../sync/createSyncService";
import { companyLogoHash, dropRows, updateRows, type UploadEntry } from "./uploadEntries";

/** Only then does a missing record mean that there is none. */
async function holdsEveryRecord(db: Queries) {
  const progress = await savedProgress.read(db);
  return progress !== undefined && progress.pullComplete && !progress.recovering;
}

/** Gives the entries that stay. A report's or the logo's row outlives its upload, to be sent again after a restore. */
export async function dropUnwanted(db: Queries, entries: UploadEntry[], companyId: string) {
  const isWhole = await holdsEveryRecord(db);
  const logoHash = await companyLogoHash(db, companyId);
  const isUnwanted = ({ row, deleted, jobDeleted, storedKey }: UploadEntry) =>
    ({
      photo: deleted === null ? isWhole : deleted || jobDeleted || storedKey !== null,
      report: jobDeleted,
      logo: isWhole && row.state === "done" && row.pullsUnseen === null && row.sha256 !== logoHash,
    })[row.kind];
  await dropRows(db, entries.filter(isUnwanted));
  return entries.filter((entry) => !isUnwanted(entry));
}

/**
 * The first whole pull after an upload may have been asked for before it. If the second does not show the file
 * either, the server has lost it in a restore that this phone's cursor was too old to notice.
 */
export async function confirmArrivals(db: Queries, open: UploadEntry[], companyId: string) {
  const sent = open.filter(({ row }) => row.state === "done");
  if (sent.length === 0 || !(await holdsEveryRecord(db))) return;
  const logoHash = await companyLogoHash(db, companyId);
  const groups: Record<"arrived" | "unseen" | "lost", UploadEntry[]> = { arrived: [], unseen: [], lost: [] };
  for (const entry of sent) {
    const { kind, sha256, pullsUnseen } = entry.row;
    const hasArrived = { photo: false, report: entry.storedKey !== null, logo: sha256 === logoHash }[kind];
    groups[hasArrived ? "arrived" : pullsUnseen === 0 ? "unseen" : "lost"].push(entry);
  }
  await updateRows(db, groups.arrived, { pullsUnseen: null });
  await updateRows(db, groups.unseen, { pullsUnseen: 1 });
  await updateRows(db, groups.lost, { state: "pending", pullsUnseen: null });
}

/** A photo whose record had synced but whose bytes had not, under a job that a colleague deleted, is unsent work. */
export async function rejectStranded(
  { sync, newId }: Pick<ServiceBase, "newId"> & { sync: SyncService },
  tx: Transaction,
  open: UploadEntry[],
) {
  const deviceId = await savedDeviceId.read(tx.db);
  for (const { row, deleted, storedKey, isUnsynced, jobDeleted, jobDeletedBy } of open) {
    const isDeletedElsewhere = jobDeleted && jobDeletedBy !== deviceId;
    const isOnlyHere = row.kind === "photo" && row.state !== "done" && storedKey === null;
    if (!isDeletedElsewhere || !isOnlyHere || deleted !== false || isUnsynced) continue;
    const [photo] = await selectRows(tx.db, eq(localRecords.id, row.id));
    const fields = photoEntity.fields.parse(photo);
    const refusal = new Refusal("deleted", "The job has been deleted", fields.jobId);
    await sync.addRejected(tx, { entity: "photo", id: newId(), fields }, fields.jobId, refusal);
  }
}
