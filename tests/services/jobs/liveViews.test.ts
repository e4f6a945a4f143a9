import { randomUUID } from "node:crypto";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { expect, onTestFinished, test, vi } from "vitest";
import { addNote, deleteJob, setJobStatus } from "@/services/jobs/jobEdits";
import { liveJobLog, liveRoster } from "@/services/jobs/liveViews";
import { openLocalJobs } from "./testing/localJobs";

async function watch(live) {
  const listener = vi.fn();
  const stop = live.subscribe(listener);
  onTestFinished(stop);
  await vi.waitUntil(() => listener.mock.calls.length > 0, { interval: 1, timeout: 30_000 });
  listener.mockClear();
  return { listener, stop, view: () => live.getSnapshot().view };
}

const chamberOf = (jobId) => ({ entity: "chamber", id: randomUUID(), fields: { jobId, name: "Basement" } });

test("a save reaches the log with no second read, and lists that it did not touch stay the same objects", async () => {
  const { records, addJob } = await openLocalJobs();
  const jobId = await addJob();
  await records.save([chamberOf(jobId)]);
  const { view } = await watch(liveJobLog(records, jobId));
  const before = view();
  const read = vi.spyOn(records, "ofJob");

  await records.save(addNote({ log: before, now: Date.now(), newId: randomUUID }, "Sample note"));

  expect(read).not.toHaveBeenCalled();
  expect(view()).toEqual(assembleJobLog(await records.ofJob(jobId)));
  expect(view().activities).toHaveLength(2);
  expect(view().chambers).toBe(before.chambers);
  expect(view().job).toBe(before.job);
});

test("another job's saves wake nobody", async () => {
  const { records, save, addJob } = await openLocalJobs();
  const { listener } = await watch(liveJobLog(records, await addJob()));
  await save(await addJob(), addNote, "Sample note");

  expect(listener).not.toHaveBeenCalled();
});

test("a save that overtakes the first read is not undone by it", async () => {
  const { records, save, addJob } = await openLocalJobs();
  const jobId = await addJob();
  async function slowRead(id) {
    const stale = await records.ofJob(id);
    await save(id, setJobStatus, "drying");
    return stale;
  }
  const { view } = await watch(liveJobLog({ ...records, ofJob: slowRead }, jobId));

  expect(view().job.status).toBe("drying");
});

test("a deleted job is loaded, with no log", async () => {
  const { records, save, addJob } = await openLocalJobs();
  const jobId = await addJob();
  const live = liveJobLog(records, jobId);
  await watch(live);
  await save(jobId, deleteJob);

  expect(live.getSnapshot()).toEqual({ loaded: true, view: undefined });
});

test("a failed read is handed on, and the next subscriber reads afresh", async () => {
  const { records, addJob } = await openLocalJobs();
  const live = liveJobLog(records, await addJob());
  const failure = new Error("Disk I/O error");
  vi.spyOn(records, "ofJob").mockRejectedValueOnce(failure);
  const first = await watch(live);
  expect(live.getSnapshot().failure).toBe(failure);

  first.stop();
  expect((await watch(live)).view().job.clientName).toBe("Sample Client");
});

test("the company's units follow a change", async () => {
  const { records, company } = await openLocalJobs();
  const { view } = await watch(liveRoster(records, company.id));
  await records.save([{ entity: "company", id: company.id, fields: { tempUnit: "F" } }]);

  expect(view().company.tempUnit).toBe("F");
});
