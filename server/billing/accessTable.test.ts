// Every cell of the access table, as the HTTP API enforces it, on both sides of each boundary.
import { dayMs, hourMs } from "@restoration/core/drying/calendar";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { addTechnician } from "../testing/accounts";
import { codeOf, customerFor, newCustomer } from "../testing/customer";
import { startTestServer } from "../testing/testServer";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const start = Date.parse("2027-03-01T12:00:00Z");
const windowEnd = start + 672 * hourMs;
const periodEnd = start + 30 * dayMs;

let company;
beforeEach(async () => {
  server.now = () => start;
  company = await newCustomer(server);
});

async function rightsAt(time, jobId) {
  await company.setServerTime(time);
  return company.rights(jobId);
}

async function subscribeForOnePeriod() {
  const subscription = await company.subscribe();
  await company.act(subscription, "cancel");
}

describe("a job with no one-off unlock", () => {
  test("never subscribed: edit, however old it is", async () => {
    const jobId = await company.addJob();
    expect(await rightsAt(start, jobId)).toBe("edit");
    expect(await rightsAt(start + 80 * dayMs, jobId)).toBe("edit");
  });

  test("subscribed: edit and download from the first instant to the last, and then neither", async () => {
    const jobId = await company.addJob();
    await subscribeForOnePeriod();
    expect(await rightsAt(start - 1, jobId)).toBe("edit");
    expect(await rightsAt(start, jobId)).toBe("edit, download");
    expect(await rightsAt(periodEnd - 1, jobId)).toBe("edit, download");
    expect(await rightsAt(periodEnd, jobId)).toBe("neither");
  });

  test("lapsed: neither if created a millisecond before the lapse, edit if created at it", async () => {
    await subscribeForOnePeriod();
    await company.setServerTime(periodEnd - 1);
    const before = await company.addJob();
    await company.setServerTime(periodEnd);
    const after = await company.addJob();
    expect([await company.rights(before), await company.rights(after)]).toEqual(["neither", "edit"]);
  });

  test("lapsed: it may take a one-off unlock", async () => {
    const jobId = await company.addJob();
    await subscribeForOnePeriod();
    await company.setServerTime(periodEnd);
    expect(codeOf(await company.unlock(jobId))).toBe("ok");
    expect(await company.rights(jobId)).toBe("edit, download");
  });

  test("created between two subscriptions, it locks when the second lapses", async () => {
    await subscribeForOnePeriod();
    await company.setServerTime(periodEnd + dayMs);
    const jobId = await company.addJob();
    await subscribeForOnePeriod();
    expect(await rightsAt(periodEnd + 31 * dayMs - 1, jobId)).toBe("edit, download");
    expect(await rightsAt(periodEnd + 31 * dayMs, jobId)).toBe("neither");
  });

  test("a renewal leaves no gap", async () => {
    const jobId = await company.addJob();
    await company.subscribe();
    for (const time of [periodEnd - 1, periodEnd]) expect(await rightsAt(time, jobId)).toBe("edit, download");
  });
});

describe.each(["free", "purchase"])("a job with a %s unlock", (kind) => {
  let jobId;
  beforeEach(async () => {
    jobId = await company.addJob();
    await (kind === "free" ? company.unlock(jobId) : company.buy(jobId));
  });

  test("never subscribed: edit and download for 672 hours, and then download", async () => {
    expect(await rightsAt(start, jobId)).toBe("edit, download");
    expect(await rightsAt(windowEnd - 1, jobId)).toBe("edit, download");
    expect(await rightsAt(windowEnd, jobId)).toBe("download");
  });

  test("subscribed: edit and download on both sides of the 28 days, and download once it lapses", async () => {
    await subscribeForOnePeriod();
    for (const time of [windowEnd - 1, windowEnd, periodEnd - 1]) {
      expect(await rightsAt(time, jobId)).toBe("edit, download");
    }
    expect(await rightsAt(periodEnd, jobId)).toBe("download");
  });

  test("lapsed within the 28 days: edit and download until they end", async () => {
    const subscription = await company.subscribe();
    await company.setServerTime(start + dayMs);
    await company.act(subscription, "expire");
    for (const time of [start + dayMs, windowEnd - 1]) expect(await rightsAt(time, jobId)).toBe("edit, download");
    expect(await rightsAt(windowEnd, jobId)).toBe("download");
  });
});

describe("once a job is locked", () => {
  let jobId;
  beforeEach(async () => {
    jobId = await company.addJob();
    await subscribeForOnePeriod();
    await company.setServerTime(periodEnd + dayMs);
  });

  test("a change or a report is judged by when it was made, not when it arrived", async () => {
    const report = (time) => company.storeReport(jobId, `?generatedAt=${new Date(time).toISOString()}`);
    expect(await company.mayEdit(jobId, periodEnd - 1)).toBe(true);
    expect(await company.mayEdit(jobId, periodEnd)).toBe(false);
    expect(codeOf(await report(periodEnd - 1))).toBe("ok");
    expect(codeOf(await report(periodEnd))).toBe("unlock_required");
  });

  test("paying again lets in work that was made while it was locked", async () => {
    await company.subscribe();
    expect(await company.mayEdit(jobId, periodEnd + hourMs)).toBe(true);
  });

  test("it can still be archived and deleted, but not otherwise changed", async () => {
    await expect(company.send(company.change("job", { notes: "Late" }, jobId))).rejects.toThrow("job_locked");
    await company.send(company.change("job", { status: "archived" }, jobId));
    await company.deleteJob(jobId);
    expect((await company.job(jobId)).deletedAt).not.toBeNull();
  });

  test("it is locked for a technician too", async () => {
    const technician = customerFor(server, await addTechnician(server, company.owner));
    expect(await technician.rights(jobId)).toBe("neither");
  });
});

test("the company's clock moves its own locks, and no record's time, nor another company's locks", async () => {
  const neighbour = await newCustomer(server);
  const [jobId, theirs] = [await company.addJob(), await neighbour.addJob()];
  await company.unlock(jobId);
  await neighbour.unlock(theirs);
  await company.setServerTime(start + 1);
  await company.advanceDays(29);
  await server.stop();
  await server.start();

  expect([await company.rights(jobId), await neighbour.rights(theirs)]).toEqual(["download", "edit, download"]);
  const { body } = await company.call("POST /sync", { cursor: null, changes: [] });
  expect(Date.parse(body.serverTime)).toBe(start + 1);
  expect(Date.parse((await company.job(await company.addJob())).createdAt)).toBe(start + 1);
});
