// What a removed member's phone does with its copy of the company.
import type { Member } from "@restoration/core/records/member";
import { eq } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import { countUnsent } from "../sync/countUnsent";
import { dropSyncedData } from "../sync/dropSyncedData";
import type { StoredWork } from "../sync/takeOverWork";
import { dropSyncedFiles } from "../uploads/createLocalFiles";
import type { Membership } from "./createWorkspaceHost";

/** Exactly as received, so that their seals hold. */
export async function readLiveMembers(db: Queries) {
  const rows = await db.select({ data: localRecords.data }).from(localRecords).where(eq(localRecords.entity, "member"));
  return rows.map(({ data }) => JSON.parse(data) as Member).filter(({ deletedAt }) => !deletedAt);
}

/**
 * Gives the count of unsent work, and closes the database. A server that knows only of a removal from before the user
 * rejoined has been restored, and this phone may hold the only copy of what it lost. So then nothing is dropped.
 */
export async function leaveCompany({ database, files }: StoredWork, left: Membership, removedAt: string | undefined) {
  try {
    const own = (await database.read(readLiveMembers)).filter(({ userId }) => userId === left.userId);
    if (!own.some(({ createdAt }) => removedAt && createdAt > removedAt)) {
      await dropSyncedData(database);
      await dropSyncedFiles(database, files, left.companyId);
    }
    return await database.read(countUnsent);
  } finally {
    await database.close();
  }
}
