// The real record store on real SQLite, with no server: all that the job services need.
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { randomUUID } from "node:crypto";
import { jobEntity } from "@restoration/core/records/job";
import { sampleRecord, sampleUserId } from "@restoration/core/testing/sampleRecords";
import { onTestFinished } from "vitest";
import { LocalDatabase } from "@/database/LocalDatabase";
import { addJob, jobDetails } from "@/services/jobs/jobEdits";
import { createRecordStore } from "@/services/records/createRecordStore";
import { writeServerRows } from "@/services/records/localRows";
import { systemClock } from "@/services/systemClock";
import { createSqliteFile } from "../../../support/nodeSqlite";

export const detailsOf = (fields) =>
  jobDetails.parse({ ...jobEntity.defaults, clientName: "Sample Client", address: "1 Example Street", ...fields });

export async function openLocalJobs() {
  const file = await createSqliteFile();
  onTestFinished(file.delete);
  const connection = file.open();
  const statements = [];
  const database = await LocalDatabase.open({
    ...connection,
    query: (sql, params) => (statements.push({ sql, params }), connection.query(sql, params)),
  });
  const company = sampleRecord("company");
  await database.write(({ db }) => writeServerRows(db, [company]));

  const identity = { userId: sampleUserId, companyId: company.id, role: "owner" };
  const base = {
    identity,
    database,
    clock: systemClock,
    newId: randomUUID,
    reportError: (error) => Promise.reject(error),
  };
  const records = createRecordStore(base);
  const context = () => ({ company, now: Date.now(), newId: randomUUID });
  const logOf = async (jobId) => assembleJobLog(await records.ofJob(jobId));
  return {
    file,
    statements,
    database,
    records,
    logOf,
    save: async (jobId, build, ...details) =>
      records.save(build({ ...context(), log: await logOf(jobId) }, ...details)),
    company,
    async addJob(fields) {
      const id = randomUUID();
      await records.save(addJob(context(), { ...detailsOf(fields), timeZone: "UTC" }, id));
      return id;
    },
  };
}
