// An operator's grants, and what a restore from backup makes of unlocks.
import { dayMs } from "@restoration/core/drying/calendar";
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { backUpDatabase } from "../testing/backup";
import { codeOf, newCustomer } from "../testing/customer";
import { startTestServer } from "../testing/testServer";
import { hasPaid } from "./entitlement";
import { grant } from "./grants";

let server, company, jobId;
const give = (amounts) => grant(server.context, company.owner.companyId, amounts);
const credits = async () => (await company.entitlement()).credits;
const datesOf = ({ unlockType, unlockedAt, editUntil }) => ({ unlockType, unlockedAt, editUntil });
const handBack = (...recovered) => company.call("POST /sync", { cursor: null, changes: [], recovered });

function useServer(settings) {
  beforeAll(async () => (server = await startTestServer(settings)));
  afterAll(() => server.close());
  afterEach(() => (server.now = Date.now));
  beforeEach(async () => {
    company = await newCustomer(server);
    jobId = await company.addJob();
  });
}

describe("where no store is on", () => {
  useServer({ testStore: false });

  test("a granted credit unlocks one job, for its own company alone", async () => {
    const other = await newCustomer(server);
    await give({ credits: 1 });
    const paid = ({ owner }) => hasPaid(server.context, server.context.db, owner.companyId);
    expect([await paid(company), await paid(other)]).toEqual([true, false]);
    expect(codeOf(await other.unlock(await other.addJob(), "credit"))).toBe("no_credit");

    expect(codeOf(await company.unlock(jobId, "credit"))).toBe("ok");
    expect(await company.rights(jobId)).toBe("edit, download");
    expect(codeOf(await company.unlock(await company.addJob(), "credit"))).toBe("no_credit");
    expect(await company.overview()).toMatchObject({
      entitlement: { hasStore: false },
      payments: [{ jobId, granted: true }],
      billingContact: "whoever runs app.example.com",
    });
  });

  test("granted months are calendar months, follow on from each other, and end", async () => {
    server.now = () => Date.parse("2040-01-31T12:00:00Z");
    company = await newCustomer(server);
    jobId = await company.addJob();
    expect((await give({ months: 1 })).expiresAt).toBe("2040-02-29T12:00:00.000Z");
    expect(await give({ months: 1 })).toMatchObject({ expiresAt: "2040-03-29T12:00:00.000Z", willRenew: false });
    await company.setServerTime(Date.parse("2040-03-29T11:59:00Z"));
    expect(await company.rights(jobId)).toBe("edit, download");
    await company.setServerTime(Date.parse("2040-03-29T12:00:00Z"));
    expect(await company.rights(jobId)).toBe("neither");
  });

  test("a credit spent since the backup stays spent, and its job keeps its dates", async () => {
    await give({ credits: 2 });
    const restore = await backUpDatabase(server);
    await company.unlock(jobId, "credit");
    const row = await company.job(jobId);
    await restore();
    await company.setServerTime(Date.now() + 10 * dayMs);

    await handBack(row, row);
    await handBack(row);
    expect(datesOf(await company.job(jobId))).toEqual(datesOf(row));
    expect(await credits()).toBe(1);
  });

  test("a credit stays spent on a job that was deleted since", async () => {
    await give({ credits: 1 });
    const restore = await backUpDatabase(server);
    await company.unlock(jobId, "credit");
    await company.deleteJob(jobId);
    const tombstone = await company.job(jobId);
    await restore();
    await handBack(tombstone);
    expect(await credits()).toBe(0);
  });

  test("a lost grant, made again, goes to the job that had spent it", async () => {
    const restore = await backUpDatabase(server);
    await give({ credits: 2 });
    await company.unlock(jobId, "credit");
    const row = await company.job(jobId);
    await restore();
    await handBack(row);
    expect(await company.rights(jobId)).toBe("edit");

    expect((await give({ credits: 2 })).credits).toBe(1);
    expect(datesOf(await company.job(jobId))).toEqual(datesOf(row));
  });
});

describe("with a store", () => {
  useServer();

  test.each([
    ["row, then receipt", true, true],
    ["row, then a receipt that names no job", true, false],
    ["receipt, then row", false, true],
  ])("a purchase newer than the backup keeps its dates: %s", async (_, rowFirst, namesJob) => {
    const restore = await backUpDatabase(server);
    const { receipt } = await company.buy(jobId);
    const row = await company.job(jobId);
    await restore();
    await company.setServerTime(Date.now() + 10 * dayMs);

    const steps = [() => handBack(row), () => company.verify(receipt, namesJob ? jobId : null)];
    for (const step of rowFirst ? steps : steps.toReversed()) await step();
    expect(datesOf(await company.job(jobId))).toEqual(datesOf(row));
    expect(await credits()).toBe(0);
  });

  test("an old row neither revives a refunded unlock nor takes a credit for it", async () => {
    const sale = await company.buy(jobId);
    const row = await company.job(jobId);
    await company.act(sale, "refund");
    await company.verify(sale.receipt);
    await give({ credits: 1 });
    await handBack(row);
    expect([await company.rights(jobId), await credits()]).toEqual(["edit", 1]);
  });
});
