// What a phone allows with no signal, as its clock runs on or is wound back.
import { dayMs, hourMs } from "@restoration/core/drying/calendar";
import { startTestServer } from "@restoration/server/testing/testServer";
import { afterAll, beforeAll, expect, test } from "vitest";
import { companyWithPhone } from "./ownerPhone";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const minuteMs = 60_000;

async function phoneAfter(arrange) {
  let aheadMs = 0;
  const clock = { now: () => Date.now() + aheadMs, schedule: () => () => {} };
  const { company, phone, jobId } = await companyWithPhone(server, { clock, idle: true });
  await arrange(company, jobId);
  await phone.sync();
  const job = await phone.job(jobId);
  const at = (offsetMs) => {
    aheadMs = offsetMs;
    const { access } = phone.device.workspace;
    return { ...access.forJob(job), report: access.reportBlocker(job)?.code ?? "yes", warning: access.clockWarning() };
  };
  return { company, phone, jobId, at };
}

const unlocked = (company, jobId) => company.unlock(jobId);
const subscribed = (company) => company.subscribe();

test.each([
  ["an unlocked job", unlocked],
  ["a subscription", subscribed],
])(
  "a cache that never expires, with %s: yes at 23:59, no at 24:01, no with the clock wound back",
  async (_, arrange) => {
    const { phone, at } = await phoneAfter(arrange);
    await phone.relaunch();
    expect(at(24 * hourMs - minuteMs).report).toBe("yes");
    expect(at(24 * hourMs + minuteMs)).toMatchObject({ report: "entitlement_stale", canEdit: true });
    expect(at(hourMs).report).toBe("entitlement_stale");

    await phone.device.workspace.database.read(async () => {});
    await phone.relaunch();
    expect(at(hourMs).report).toBe("entitlement_stale");
    await phone.sync();
    expect(at(hourMs).report).toBe("yes");
    expect(at(-hourMs).report).toBe("entitlement_stale");
  },
);

test("a subscription set to renew keeps capture open offline until the server says that it has lapsed", async () => {
  let subscription;
  const { company, phone, at } = await phoneAfter(async (company) => (subscription = await company.subscribe()));
  expect(at(45 * dayMs)).toMatchObject({ canEdit: true, canDownload: false, report: "entitlement_stale" });
  at(0);
  await company.act(subscription, "cancel");
  await company.advanceDays(45);
  await phone.sync();
  expect(at(0)).toMatchObject({ canEdit: false, report: "unlock_required", warning: null });
});

test("locks go by the later of the two clocks, and the phone says when they differ widely", async () => {
  const { company, phone, at } = await phoneAfter(unlocked);
  expect(at(0)).toMatchObject({ canEdit: true, daysLeft: 28, warning: null });
  at(29 * dayMs);
  await phone.sync();
  expect(at(29 * dayMs)).toMatchObject({ canEdit: false, report: "yes", warning: expect.stringContaining("ahead") });

  await company.advanceDays(29);
  at(-365 * dayMs);
  await phone.sync();
  expect(at(-365 * dayMs)).toMatchObject({ canEdit: false, report: "yes", warning: expect.stringContaining("behind") });
});

test("setting the clock back offline reopens no job, even after a restart, and a sync puts a wrong clock right", async () => {
  const { phone, at } = await phoneAfter(unlocked);
  expect(at(29 * dayMs).canEdit).toBe(false);
  expect(at(dayMs)).toMatchObject({ canEdit: false, warning: expect.stringContaining("set back") });
  await phone.device.workspace.database.read(async () => {});
  await phone.relaunch();
  expect(at(0).canEdit).toBe(false);
  await phone.sync();
  expect(at(0)).toMatchObject({ canEdit: true, daysLeft: 28, warning: null });
});

test("a slow reply does not bring back an entitlement that a newer one replaced", async () => {
  const { company, phone, at } = await phoneAfter(async () => {});
  const slow = await company.entitlement();
  await company.subscribe();
  await phone.sync();
  await phone.device.workspace.access.keep(slow);
  expect(at(0).canDownload).toBe(true);
});
