// Keeps the queue's rows true to the records: a photo that the server lacks is queued by whichever phone holds it.
import { logoHashIn } from "@restoration/core/protocol/media";
import { and, eq, inArray, isNotNull, ne, or, sql, type Column } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import type { Queries } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import { uploadRows } from "@/database/tables/uploads";

const jobs = alias(localRecords, "jobs");
const field = (data: Column, name: string) => sql<string | null>`json_extract(${data}, ${`$.${name}`})`;
const isOpen = or(ne(uploadRows.state, "done"), isNotNull(uploadRows.pullsUnseen));

/** Rows that are unsent, or sent and not yet seen in a pull, oldest first, each with what became of its records. */
export const rowsWithRecords = (db: Queries, which: "open" | "all") =>
  db
    .select({
      row: uploadRows,
      deleted: localRecords.deleted,
      jobDeleted: jobs.deleted,
      remoteKey: field(localRecords.data, "remoteKey"),
    })
    .from(uploadRows)
    .leftJoin(localRecords, eq(localRecords.id, uploadRows.id))
    .leftJoin(jobs, eq(jobs.id, uploadRows.jobId))
    .where(which === "open" ? isOpen : undefined)
    .orderBy(uploadRows.madeAt, uploadRows.id);

export type LedgerEntry = Awaited<ReturnType<typeof rowsWithRecords>>[number];

/** Every photo that no deletion hides. One whose job has not arrived yet is live. */
export const livePhotos = (db: Queries) =>
  db
    .select({
      id: localRecords.id,
      jobId: localRecords.jobId,
      sha256: field(localRecords.data, "sha256"),
      remoteKey: field(localRecords.data, "remoteKey"),
    })
    .from(localRecords)
    .leftJoin(jobs, eq(jobs.id, localRecords.jobId))
    .where(and(eq(localRecords.entity, "photo"), eq(localRecords.deleted, false), sql`${jobs.deleted} is not 1`));

export async function companyLogoHash(db: Queries, companyId: string) {
  const logoUrl = field(localRecords.data, "logoUrl");
  const [company] = await db.select({ logoUrl }).from(localRecords).where(eq(localRecords.id, companyId));
  return logoHashIn(company?.logoUrl ?? null);
}

const withIds = (entries: readonly LedgerEntry[]) =>
  inArray(
    uploadRows.id,
    entries.map(({ row }) => row.id),
  );

export async function dropRows(db: Queries, entries: readonly LedgerEntry[]) {
  if (entries.length > 0) await db.delete(uploadRows).where(withIds(entries));
}

async function updateRows(db: Queries, entries: LedgerEntry[], values: Partial<LedgerEntry["row"]>) {
  if (entries.length > 0) await db.update(uploadRows).set(values).where(withIds(entries));
}

/**
 * After a whole pull. The first since an upload may have been asked for before it, but if a second does not show the
 * file either, the server has lost it in a restore that this phone's cursor was too old to notice.
 */
export async function confirmArrivals(db: Queries, open: LedgerEntry[], companyId: string) {
  const logoHash = open.some(({ row }) => row.kind === "logo") ? await companyLogoHash(db, companyId) : null;
  const hasArrived = ({ row, deleted, remoteKey }: LedgerEntry) =>
    ({ photo: remoteKey !== null, report: deleted !== null, logo: row.sha256 === logoHash })[row.kind];

  const sent = open.filter(({ row }) => row.state === "done");
  const arrived = sent.filter(hasArrived);
  const unseen = sent.filter((entry) => !hasArrived(entry));
  const isPhoto = ({ row }: LedgerEntry) => row.kind === "photo";
  const isOverdue = ({ row }: LedgerEntry) => row.pullsUnseen !== 0;
  const not = (test: typeof isPhoto) => (entry: LedgerEntry) => !test(entry);

  // A photo's record says all that its row did. A report's or logo's row stays, to send it again after a restore.
  await dropRows(db, arrived.filter(isPhoto));
  await updateRows(db, arrived.filter(not(isPhoto)), { pullsUnseen: null });
  await updateRows(db, unseen.filter(not(isOverdue)), { pullsUnseen: 1 });
  await updateRows(db, unseen.filter(isOverdue), { state: "pending", pullsUnseen: null });
}

export async function requeueSent(db: Queries) {
  await db.update(uploadRows).set({ state: "pending", pullsUnseen: null }).where(eq(uploadRows.state, "done"));
}
