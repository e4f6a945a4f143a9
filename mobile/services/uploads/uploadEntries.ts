// Reads the queue's rows beside the records that they belong to.
import { logoHashIn } from "@restoration/core/protocol/media";
import { jobFileKinds } from "@restoration/core/records/entities";
import { and, eq, isNotNull, ne, not, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import type { Queries } from "@/database/LocalDatabase";
import { prepared } from "@/database/prepared";
import { localRecords, queuedChanges, unverifiedRecords } from "@/database/tables/records";
import { uploadRows, type UploadRow } from "@/database/tables/uploads";
import { isAmong } from "../records/localRows";
import { pathOf, logoPath, photoPath, thumbnailPath } from "./paths";

const jobs = alias(localRecords, "jobs");
const field = (name: string) => sql<string | null>`${localRecords.data} ->> ${name}`;
/** Set once the server has a job's file. */
const storedKey = sql<string | null>`coalesce(${sql.join(
  jobFileKinds.map(({ file }) => field(file?.keyField ?? "")),
  sql`, `,
)})`;
/** A deletion made here counts once the server, which may refuse it, agrees. */
const isDeletedOnServer = ({ serverCopy, data }: Record<"serverCopy" | "data", SQLWrapper>) =>
  sql`(coalesce(${serverCopy}, ${data}) ->> 'deletedAt' is not null)`;
const isOpen = or(ne(uploadRows.state, "done"), isNotNull(uploadRows.pullsUnseen));

const entriesQuery = (where?: SQL) =>
  prepared((db) =>
    db
      .select({
        row: uploadRows,
        deleted: localRecords.deleted,
        storedKey,
        isUnsynced: sql`${localRecords.serverCopy} is 'null' or ${jobs.serverCopy} is 'null'`.mapWith(Boolean),
        jobDeleted: sql`${isDeletedOnServer(jobs)}`.mapWith(Boolean),
        jobDeletedBy: sql<string | null>`${jobs.data} ->> '$.stamps.deletedAt.by'`,
        isJobDeletionUnsent: sql`${jobs.deleted} is 1 and not ${isDeletedOnServer(jobs)}`.mapWith(Boolean),
      })
      .from(uploadRows)
      .leftJoin(localRecords, eq(localRecords.id, uploadRows.id))
      .leftJoin(jobs, eq(jobs.id, uploadRows.jobId))
      .where(where)
      .orderBy(uploadRows.madeAt, uploadRows.id),
  );

const entriesQueries = { open: entriesQuery(isOpen), all: entriesQuery() };

/** Open rows are those unsent, or sent and not yet seen in a pull. A `deleted` is null where the record is missing. */
export const readUploadEntries = (db: Queries, which: "open" | "all") => entriesQueries[which](db).all();

export type UploadEntry = Awaited<ReturnType<typeof readUploadEntries>>[number];

const idsOf = (entries: readonly UploadEntry[]) => entries.map(({ row }) => row.id);

export async function dropRows(db: Queries, entries: readonly UploadEntry[]) {
  if (entries.length > 0) await db.delete(uploadRows).where(isAmong(uploadRows.id, idsOf(entries)));
}

const given = (name: keyof UploadRow) => sql`${sql.placeholder(name)}`;

const outcomeQuery = prepared((db) =>
  db
    .update(uploadRows)
    .set({
      state: given("state"),
      attempts: given("attempts"),
      reason: given("reason"),
      pullsUnseen: given("pullsUnseen"),
    })
    .where(eq(uploadRows.id, given("id"))),
);

export const saveOutcome = (db: Queries, row: UploadRow) => outcomeQuery(db).run(row);

export async function updateRows(db: Queries, entries: readonly UploadEntry[], values: Partial<UploadRow>) {
  if (entries.length > 0)
    await db
      .update(uploadRows)
      .set(values)
      .where(isAmong(uploadRows.id, idsOf(entries)));
}

/** From the index, or SQLite would read every reading of every job, while a save waited for its turn. */
const rowsWithFile = sql`select rowid from ${localRecords} indexed by records_by_job
  where ${isAmong(
    localRecords.entity,
    jobFileKinds.map(({ name }) => name),
  )}`;

/** The records with a file that no deletion hides. */
export const keptFiles = (db: Queries) =>
  db
    .select({
      id: localRecords.id,
      entity: localRecords.entity,
      jobId: localRecords.jobId,
      sha256: field("sha256"),
      generatedAt: field("generatedAt"),
      storedKey,
      /** Null unless its job is finished, and the server knows that. */
      finishedAt: sql<
        string | null
      >`case when ${jobs.listStatus} in ('completed', 'archived') and ${jobs.serverCopy} is null
        then max(${jobs.data} ->> 'updatedAt', ${field("createdAt")}) end`,
    })
    .from(localRecords)
    .leftJoin(jobs, eq(jobs.id, localRecords.jobId))
    .where(
      and(
        sql`${localRecords}.rowid in (${rowsWithFile})`,
        or(eq(localRecords.deleted, false), not(isDeletedOnServer(localRecords))),
        sql`(${jobs.deleted} is not 1 or not ${isDeletedOnServer(jobs)})`,
      ),
    );

export async function companyLogoHash(db: Queries, companyId: string) {
  const [company] = await db
    .select({ logoUrl: field("logoUrl") })
    .from(localRecords)
    .where(eq(localRecords.id, companyId));
  return logoHashIn(company?.logoUrl ?? null);
}

/**
 * Every file that a record, an upload or an unsent change refers to. A rejected photo has only its change.
 * Of a job finished before `lettingGoBefore`, the full-size photos that the server has are not wanted.
 */
export async function wantedPaths(db: Queries, companyId: string, lettingGoBefore = "") {
  const unsentPhotos = await db
    .select({ id: queuedChanges.recordId, sha256: sql<string | null>`${queuedChanges.change} ->> '$.fields.sha256'` })
    .from(queuedChanges)
    .where(eq(queuedChanges.entity, "photo"));
  // Even under a deleted job: those that a restored server will not take back are about to become rejected work.
  const unverifiedPhotos = await db
    .select({ id: localRecords.id, sha256: field("sha256") })
    .from(unverifiedRecords)
    .crossJoin(localRecords)
    .where(and(eq(localRecords.id, unverifiedRecords.id), eq(localRecords.entity, "photo")));
  const rows = await db.select().from(uploadRows);
  const logoHash = await companyLogoHash(db, companyId);

  const kept = (await keptFiles(db)).filter(({ entity }) => entity === "photo");
  const unsent = [...unsentPhotos, ...unverifiedPhotos, ...rows.filter(({ kind }) => kind === "photo")];
  const inUse = kept.filter(({ storedKey, finishedAt }) => !storedKey || !finishedAt || finishedAt >= lettingGoBefore);
  return new Set([
    ...[...kept, ...unsent].map(thumbnailPath),
    ...[...inUse, ...unsent].map(photoPath),
    ...rows.map(pathOf),
    ...(logoHash ? [logoPath(logoHash)] : []),
  ]);
}
