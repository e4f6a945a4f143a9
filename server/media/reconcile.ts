// Makes records say what the disk holds, both ways. A record whose file is gone loses its key, so that a phone that
// has the file sends it again. Every step is undone when the file reappears, as after a folder that was not mounted.
import { logoHashIn } from "@restoration/core/protocol/media";
import type { Fields } from "@restoration/core/records/defineEntity";
import { jobFileKinds, jobIdOf, kindOf, withDefaults, type SyncedRecord } from "@restoration/core/records/entities";
import { recordId } from "@restoration/core/records/fields";
import { and, eq, inArray } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import type { Database } from "../database/openDatabase";
import { inCompanyCommit } from "../sync/companyCommit";
import { findRecord } from "../sync/readRecords";
import { companyCounters, records } from "../sync/tables";
import { hashStored, listStored, openStored, removeStored } from "./mediaFolder";
import { keysOf } from "./removals";
import { fileKey, jobKey, logoKey } from "./storageKeys";
import { removedCompanies } from "./tables";

type Server = Pick<FastifyInstance, "context" | "log">;
type FileRecord = SyncedRecord & Fields & { jobId: string };

const kindsWithFile = jobFileKinds.map(({ name }) => name);
const keyFieldOf = ({ entity }: SyncedRecord) => kindOf(entity).file?.keyField ?? "";

async function readFileRecords(db: Database, companyId: string, jobId: string) {
  const rows = await db
    .select({ data: records.data })
    .from(records)
    .where(and(eq(records.companyId, companyId), eq(records.jobId, jobId), inArray(records.entity, kindsWithFile)));
  return rows.map(({ data }) => withDefaults(data) as FileRecord);
}

async function readJobFiles({ context }: Server, db: Database, companyId: string, jobId: string) {
  const held = await readFileRecords(db, companyId, jobId);
  const stored = new Set(await listStored(context, jobKey(companyId, jobId)));
  const live = held.filter(({ deletedAt }) => !deletedAt);
  return {
    lost: live.filter((record) => record[keyFieldOf(record)] && !stored.has(fileKey(record))),
    unclaimed: live.filter((record) => !record[keyFieldOf(record)] && stored.has(fileKey(record))),
    leftOver: held.flatMap((record) => (record.deletedAt ? keysOf(record) : [])).filter((key) => stored.has(key)),
  };
}

/** Gives the number of files that it found missing. */
async function reconcileJob(server: Server, companyId: string, jobId: string) {
  const { context, log } = server;
  const job = await findRecord(context.db, companyId, "job", jobId);
  if (job?.deletedAt) await removeStored(context, jobKey(companyId, jobId));
  if (!job || job.deletedAt) return 0;

  const seen = await readJobFiles(server, context.db, companyId, jobId);
  for (const key of seen.leftOver) await removeStored(context, key);
  const whole = new Set<string>();
  for (const record of seen.unclaimed) {
    const sha256 = await hashStored(context, fileKey(record));
    if (sha256 && sha256 === (record.sha256 ?? sha256)) whole.add(record.id);
  }
  if (seen.lost.length + whole.size === 0) return 0;

  // Looked at again under the lock, because an upload or a deletion may have been under way.
  return inCompanyCommit(context.db, companyId, async ({ tx, write }) => {
    if ((await findRecord(tx, companyId, "job", jobId))?.deletedAt) return 0;
    const { lost, unclaimed } = await readJobFiles(server, tx, companyId, jobId);
    const found = unclaimed.filter(({ id }) => whole.has(id));
    const withKey = (record: FileRecord, key: string | null) => ({ ...record, [keyFieldOf(record)]: key });
    await write([...lost.map((each) => withKey(each, null)), ...found.map((each) => withKey(each, fileKey(each)))]);
    for (const record of lost)
      log.warn({ key: fileKey(record) }, "A file is missing from the disk; phones are asked for it");
    for (const record of found) log.warn({ key: fileKey(record) }, "A file was found on the disk, and is served again");
    return lost.length;
  });
}

export async function reconcileLogo({ context, log }: Server, companyId: string) {
  const misdescribed = async (db: Database) => {
    const company = await findRecord(db, companyId, "company", companyId);
    if (!company) return undefined;
    const named = logoHashIn(company.logoUrl);
    const logoLost = named !== null && named !== (await hashStored(context, logoKey(companyId)));
    return logoLost === company.logoLost ? undefined : { ...company, logoLost };
  };
  if (!(await misdescribed(context.db))) return 0;
  return inCompanyCommit(context.db, companyId, async ({ tx, write }) => {
    const company = await misdescribed(tx);
    if (!company) return 0;
    await write([company]);
    log.warn({ key: logoKey(companyId) }, `The logo ${company.logoLost ? "is missing from" : "was found on"} the disk`);
    return Number(company.logoLost);
  });
}

/** Every company, a job at a time. One that fails is logged and holds up no other. */
export async function reconcileEverything(server: Server, signal?: AbortSignal) {
  const { context, log } = server;
  const { db } = context;
  for (const { id } of await db.select().from(removedCompanies)) await removeStored(context, id);
  let lost = 0;
  for (const { companyId } of await db.select().from(companyCounters)) {
    if (signal?.aborted) break;
    try {
      lost += await reconcileLogo(server, companyId);
      const jobs = await db
        .selectDistinct({ jobId: records.jobId })
        .from(records)
        .where(and(eq(records.companyId, companyId), inArray(records.entity, kindsWithFile)));
      for (const { jobId } of jobs) if (jobId && !signal?.aborted) lost += await reconcileJob(server, companyId, jobId);
    } catch (err) {
      log.error({ err, companyId }, "A company's files could not be checked against its records");
    }
  }
  return lost;
}

/** Rows handed back after a restore come without their keys, though their files may have survived. */
export async function reconcileRecovered(server: Server, companyId: string, rows: readonly SyncedRecord[]) {
  const named = rows.filter(({ entity }) => kindsWithFile.includes(entity)).map(jobIdOf);
  for (const jobId of new Set(named)) {
    if (jobId && recordId.safeParse(jobId).success) await reconcileJob(server, companyId, jobId);
  }
}

/** A request for a file is also when a loss, or a survival, is soonest noticed. */
export async function openFileOf(server: Server, record: FileRecord) {
  const { context } = server;
  const file = record[keyFieldOf(record)] ? await openStored(context, fileKey(record)) : undefined;
  if (file) return file;
  await reconcileJob(server, record.companyId, record.jobId);
  const current: Fields | undefined = await findRecord(context.db, record.companyId, record.entity, record.id);
  return current?.[keyFieldOf(record)] ? openStored(context, fileKey(record)) : undefined;
}

/** For a download. A file that was damaged in place loses its key, as a missing one does, and stays on the disk. */
export async function openWholeFileOf(server: Server, record: FileRecord) {
  const { context, log } = server;
  const { companyId, entity, id } = record;
  const sha256 = record.sha256 && record[keyFieldOf(record)] && (await hashStored(context, fileKey(record)));
  if (!sha256 || sha256 === record.sha256) return openFileOf(server, record);

  log.warn({ key: fileKey(record) }, "A file is damaged on the disk; phones are asked for it");
  const noKey = { [keyFieldOf(record)]: null };
  await inCompanyCommit(context.db, companyId, async ({ tx, write }) => {
    const current = await findRecord(tx, companyId, entity, id);
    if (current && !current.deletedAt) await write([{ ...current, ...noKey }]);
  });
  // A whole copy may have been uploaded meanwhile.
  return openFileOf(server, { ...record, ...noKey });
}
