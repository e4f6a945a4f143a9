import { sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import { signUpOwner } from "../testing/accounts";
import { startTestServer } from "../testing/testServer";
import { inCompanyCommit } from "./companyCommit";
import { findRecord } from "./readRecords";
import { siteChanges, sync } from "./testing/syncCalls";
import { UnitOfWork } from "./UnitOfWork";

test("a company that is newer than the statistics has its records found by their key", async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  async function companyWithReadings() {
    const [owner, site] = [await signUpOwner(server), siteChanges()];
    await sync(server, owner, [...site.all, ...Array.from({ length: 900 }, () => site.reading())]);
    return { companyId: owner.companyId, jobId: site.job.id };
  }
  await companyWithReadings();
  await server.context.db.execute(sql`analyze records`);
  const { companyId, jobId } = await companyWithReadings();

  await inCompanyCommit(server.context.db, companyId, async (commit) => {
    const probes = async () =>
      (await commit.tx.execute(sql`select pg_stat_get_xact_numscans('records_company_id_id_pk'::regclass)::int`))
        .rows[0].pg_stat_get_xact_numscans;
    const before = await probes();
    await new UnitOfWork(commit).load([jobId]);
    await findRecord(commit.tx, companyId, "job", jobId);
    expect((await probes()) - before).toBe(2);
  });
});
