// An owner's phone that pays in the test store, with a network that a test can interfere with.
import { newCustomer } from "@restoration/server/testing/customer";
import { onTestFinished, expect, vi } from "vitest";
import { openDevice } from "../../support/device";

export const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 20 });

/** Answers each payment sheet with `phone.confirms`, and passes each call through `phone.intercept(route, send)`. */
export async function openPhone(server, account, ports = {}) {
  const controls = { confirms: true, sheetsShown: 0, intercept: (_route, send) => send() };
  const interceptedFetch = (url, request) =>
    controls.intercept(`${request.method} ${new URL(url).pathname}`, () => fetch(url, request));
  const device = await openDevice(server, account, { ...ports, fetch: interceptedFetch });
  onTestFinished(async () => {
    await device.close();
    expect(device.errors).toEqual([]);
  });

  const answerSheets = () =>
    device.workspace.purchases.testStore.state.subscribe(({ sheet }) => {
      if (!sheet) return;
      controls.sheetsShown++;
      if (controls.confirms !== undefined) sheet.answer(controls.confirms);
    });
  answerSheets();

  return Object.assign(controls, {
    device,
    buy: (jobId) => device.workspace.purchases.buy(jobId ? { product: "jobUnlock", jobId } : { product: "monthly" }),
    job: (jobId) => device.workspace.records.find("job", jobId),
    sync: () => device.workspace.sync.runToEnd(),
    payments: () => device.workspace.purchases.state.getState(),
    untilUnlocked: (jobId) => eventually(async () => expect((await controls.job(jobId)).unlockType).toBe("purchase")),
    async relaunch() {
      await device.restart();
      answerSheets();
    },
  });
}

/** The store sends no notifications, so that every grant is the phone's doing. */
export async function companyWithPhone(server, ports) {
  const company = await newCustomer(server, { notifications: "never" });
  const jobId = await company.addJob();
  return { company, jobId, phone: await openPhone(server, company.owner, ports) };
}

export const networkFailure = () => Promise.reject(new TypeError("Network request failed"));
