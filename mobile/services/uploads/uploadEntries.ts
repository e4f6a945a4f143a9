// Reads the queue's rows beside the records that they belong to.
import { logoHashIn } from "@restoration/core/protocol/media";
import { and, eq, isNotNull, ne, or, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords, queuedChanges } from "@/database/tables/records";
import { uploadRows, type UploadRow } from "@/database/tables/uploads";
import { isAmong } from "../records/localRows";
import { pathOf, logoPath, photoPath, thumbnailPath } from "./paths";

const jobs = alias(localRecords, "jobs");
const field = (name: "remoteKey" | "sha256" | "logoUrl") => sql<string | null>`${localRecords.data} ->> ${name}`;
const isOpen = or(ne(uploadRows.state, "done"), isNotNull(uploadRows.pullsUnseen));

/** Open rows are those unsent, or sent and not yet seen in a pull. A `deleted` is null where the record is missing. */
export const readUploadEntries = (db: Queries, which: "open" | "all") =>
  db
    .select({
      row: uploadRows,
      deleted: localRecords.deleted,
      remoteKey: field("remoteKey"),
      isUnsynced: sql`${localRecords.serverCopy} is 'null' or ${jobs.serverCopy} is 'null'`.mapWith(Boolean),
      jobDeleted: jobs.deleted,
      isJobDeletionUnsent: sql`${jobs.serverCopy} is not null and ${jobs.serverCopy} ->> 'deletedAt' is null`.mapWith(
        Boolean,
      ),
    })
    .from(uploadRows)
    .leftJoin(localRecords, eq(localRecords.id, uploadRows.id))
    .leftJoin(jobs, eq(jobs.id, uploadRows.jobId))
    .where(which === "open" ? isOpen : undefined)
    .orderBy(uploadRows.madeAt, uploadRows.id);

export type UploadEntry = Awaited<ReturnType<typeof readUploadEntries>>[number];

const idsOf = (entries: readonly UploadEntry[]) => entries.map(({ row }) => row.id);

export async function dropRows(db: Queries, entries: readonly UploadEntry[]) {
  if (entries.length > 0) await db.delete(uploadRows).where(isAmong(uploadRows.id, idsOf(entries)));
}

export async function updateRows(db: Queries, entries: readonly UploadEntry[], values: Partial<UploadRow>) {
  if (entries.length > 0)
    await db
      .update(uploadRows)
      .set(values)
      .where(isAmong(uploadRows.id, idsOf(entries)));
}

/** The photos that no deletion hides. One deleted here still counts until the server, which may refuse, agrees. */
export const keptPhotos = (db: Queries) =>
  db
    .select({
      id: localRecords.id,
      jobId: localRecords.jobId,
      sha256: field("sha256"),
      remoteKey: field("remoteKey"),
    })
    .from(localRecords)
    .leftJoin(jobs, eq(jobs.id, localRecords.jobId))
    .where(
      and(
        eq(localRecords.entity, "photo"),
        or(eq(localRecords.deleted, false), isNotNull(localRecords.serverCopy)),
        sql`${jobs.deleted} is not 1`,
      ),
    );

export async function companyLogoHash(db: Queries, companyId: string) {
  const [company] = await db
    .select({ logoUrl: field("logoUrl") })
    .from(localRecords)
    .where(eq(localRecords.id, companyId));
  return logoHashIn(company?.logoUrl ?? null);
}

/** Every file that a record, an upload or an unsent change refers to. A rejected photo has only its change. */
export async function wantedPaths(db: Queries, companyId: string) {
  const unsentPhotos = await db
    .select({ id: queuedChanges.recordId, sha256: sql<string | null>`${queuedChanges.change} ->> '$.fields.sha256'` })
    .from(queuedChanges)
    .where(eq(queuedChanges.entity, "photo"));
  const rows = await db.select().from(uploadRows);
  const logoHash = await companyLogoHash(db, companyId);

  const photos = [...(await keptPhotos(db)), ...unsentPhotos, ...rows.filter(({ kind }) => kind === "photo")];
  return new Set([
    ...photos.flatMap((photo) => [photoPath(photo), thumbnailPath(photo)]),
    ...rows.map(pathOf),
    ...(logoHash ? [logoPath(logoHash)] : []),
  ]);
}
