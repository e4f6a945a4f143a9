// A phone with one job on it, whose clock a test sets and whose sync a test runs.
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { signUpOwner } from "@restoration/server/testing/accounts";
import { startTestServer } from "@restoration/server/testing/testServer";
import { afterAll, afterEach, beforeAll } from "vitest";
import { openVisit } from "@/services/drying/visitRun";
import { systemClock } from "@/services/systemClock";
import { openDevice } from "../../support/device";
import { seedJob } from "../../support/sampleJob";

/** Call once at the top of a test file. */
export function dryingPhones() {
  let server;
  const devices = [];
  beforeAll(async () => void (server = await startTestServer()));
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.close())));
  afterAll(() => server.close());

  return async function openPhone(shape) {
    const owner = await signUpOwner(server, { tempUnit: "F", lengthUnit: "ft" });
    const { jobId } = await seedJob(server, owner, shape);
    const clock = { ...systemClock, aheadMs: 0, now: () => Date.now() + clock.aheadMs };
    const device = await openDevice(server, owner, { idle: true, clock });
    devices.push(device);
    await device.workspace.sync.runToEnd();

    const company = await device.workspace.records.find("company", owner.companyId);
    const log = async () => assembleJobLog(await device.workspace.records.ofJob(jobId));
    return {
      device,
      clock,
      log,
      visited: async () => ({ log: await log(), company }),
      openVisit: async (pastId) => openVisit(device.workspace, { log: await log(), company }, pastId),
      /** Saves what `build(context, log)` gives, and returns the log after it. */
      async save(build) {
        const context = { log: await log(), company, now: clock.now(), newId: device.workspace.newId };
        await device.workspace.records.save(build(context, context.log));
        return log();
      },
    };
  };
}

export const correctionsIn = ({ activities }) =>
  activities.filter(({ mark }) => mark === "correction").map(({ text }) => text);
