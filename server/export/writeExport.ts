// What a company's export holds. One job is in memory at a time, and files are streamed from the disk.
import { groupBy } from "@restoration/core/drying/groupBy";
import { pointLabel } from "@restoration/core/drying/points";
import { byteOrderMark, csvFile, csvLines } from "@restoration/core/export/csv";
import { jobFolderName, photoFileNames } from "@restoration/core/export/fileNames";
import { describedFields, recordTable, shownRecords, type TableContext } from "@restoration/core/export/recordTable";
import { AppError } from "@restoration/core/protocol/errors";
import type { Company } from "@restoration/core/records/company";
import { wordingContext } from "@restoration/core/records/describeRecord";
import { kindOf, type SyncedRecord } from "@restoration/core/records/entities";
import { assembleJobLog, type JobLog } from "@restoration/core/records/jobLog";
import { reportFileName } from "@restoration/core/report/fileName";
import type { ServerContext } from "../context";
import { openStored } from "../media/mediaFolder";
import { fileKey, logoKey } from "../media/storageKeys";
import { findRecord } from "../sync/readRecords";
import type { Zip } from "./createZip";
import { liveJobs, recordsOf } from "./readJobs";

const byKind = (records: SyncedRecord[]) => [...groupBy(records, ({ entity }) => entity)];

async function addRecords(
  zip: Zip,
  folder: string,
  stored: SyncedRecord[],
  shown: SyncedRecord[],
  context: TableContext,
) {
  const lists = byKind(stored).map(([entity, own]) => [
    entity,
    own.map((record) => describedFields(kindOf(entity), record)),
  ]);
  await zip.add(`${folder}/records.json`, [JSON.stringify(Object.fromEntries(lists), null, 1)]);
  for (const [entity, own] of byKind(shown)) {
    const { heads, rowOf } = recordTable(kindOf(entity));
    await zip.add(`${folder}/${entity}.csv`, [csvFile([heads, ...own.map((record) => rowOf(record, context))])]);
  }
}

/** False if the server does not have the file. */
async function addStored(context: ServerContext, zip: Zip, path: string, key: string) {
  const file = await openStored(context, key);
  if (file) await zip.add(path, file.createReadStream()).finally(() => file.close());
  return file !== undefined;
}

/** Gives each file's place in the job's folder, by its record's id. */
async function addFiles(context: ServerContext, zip: Zip, folder: string, log: JobLog) {
  const photoNames = photoFileNames(log);
  const files = [
    ...log.photos.map((record) => ({ record, name: `photos/${photoNames.get(record.id)}` })),
    ...log.reports.map((record, index) => ({
      record,
      name: `reports/${index + 1} ${reportFileName(log.job, record.generatedAt)}`,
    })),
  ];
  const added = new Map<string, string>();
  const missing: string[][] = [];
  for (const { record, name } of files) {
    if (await addStored(context, zip, `${folder}/${name}`, fileKey(record))) added.set(record.id, name);
    else missing.push([name, record.id]);
  }
  if (missing.length > 0)
    await zip.add(`${folder}/missing-files.csv`, [csvFile([["Not on the server", "Id"], ...missing])]);
  return added;
}

export async function writeExport(context: ServerContext, company: Company, zip: Zip) {
  const { db } = context;
  const ofCompany = await recordsOf(db, company.id, null);
  const members = ofCompany.filter((record) => record.entity === "member");
  function tableContext(records: SyncedRecord[], timeZone: string): TableContext {
    const byId = new Map([...ofCompany, ...records].map((record) => [record.id, record]));
    return { ...wordingContext((id) => byId.get(id), { ...company, timeZone }), members };
  }

  const live = ofCompany.filter(({ deletedAt }) => !deletedAt);
  await addRecords(zip, "company", live, live, tableContext([], "UTC"));
  if (company.logoUrl) await addStored(context, zip, "company/logo.png", logoKey(company.id));

  async function* jobLines() {
    const { heads, rowOf } = recordTable(kindOf("job"));
    yield byteOrderMark + csvLines([[...heads, "Folder"]]);
    for await (const job of liveJobs(db, company.id)) {
      yield csvLines([[...rowOf(job, tableContext([], job.timeZone)), `jobs/${jobFolderName(job)}`]]);
    }
  }
  await zip.add("jobs.csv", jobLines());

  for await (const { id } of liveJobs(db, company.id)) {
    const log = assembleJobLog(await recordsOf(db, company.id, id));
    if (!log) continue;
    const folder = `jobs/${jobFolderName(log.job)}`;
    const records: SyncedRecord[] = Object.values(log).flat();
    const fileNames = await addFiles(context, zip, folder, log);
    const words = tableContext(records, log.job.timeZone);
    // Points may share a name, such as their material's.
    const points = new Map<string | null, string>(log.points.map((point) => [point.id, pointLabel(log, point)]));
    const titleOf = (id: string | null) => points.get(id) ?? words.titleOf(id);
    await addRecords(zip, folder, records, shownRecords(log), { ...words, titleOf, fileNames });
  }
  // A company deleted meanwhile merely runs out of jobs, and its export would pass for whole.
  if (!(await findRecord(db, company.id, "company", company.id))) throw new AppError("deleted");
  zip.end();
}
